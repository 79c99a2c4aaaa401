import { afterAll, expect, onTestFinished, test } from "vitest";
import { listenAs } from "@/test/server/inbox/socket";
import { makeEstate, signUp } from "@/test/support/estate";
import { startProxy } from "@/test/support/operations/proxy";
import { installRelease } from "@/test/support/operations/release";

const release = await installRelease();
afterAll(release.remove);

async function start(settings?: Record<string, string>) {
  const server = await release.start(settings);
  onTestFinished(async () => void (await server.kill("SIGKILL")));
  const health = async () => (await fetch(`${server.url}/health`).catch(() => null))?.status;
  return { ...server, health, listen: async () => server.url };
}

async function proxyTo(url: string) {
  const proxy = await startProxy(url, 5432);
  onTestFinished(proxy.close);
  return proxy;
}

test("on SIGTERM a request in flight finishes, and then the process ends", async () => {
  const server = await start();
  const { guard, resident, makePass } = await makeEstate(server);
  const feed = await listenAs(server, resident);
  const pass = await makePass();
  const blocker = await release.pool.connect();
  onTestFinished(() => blocker.release(true));
  await blocker.query("begin; select from passes for update");
  const checkIn = guard.api.checkIn({ passId: pass.id, visitorId: pass.visitors[0].id });
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect.poll(() => release.query(waiting)).not.toEqual([]);

  const stopped = server.kill("SIGTERM");
  await expect.poll(server.health).toBeUndefined();
  await feed.closed;
  await blocker.query("commit");

  expect((await checkIn).visitors[0].checkedInAt).not.toBeNull();
  expect(await stopped).toEqual({ code: 0, output: expect.stringContaining('"Stopped"') });
});

test.each(["cut", "silence"] as const)(
  "with the database away (%s) requests get 503, and pool, listener and jobs recover",
  async (fault) => {
    const database = await proxyTo(release.environment.DATABASE_URL);
    const server = await start({ DATABASE_URL: database.url });
    const { admin, resident, communityId, makePass } = await makeEstate(server);
    const feed = await listenAs(server, resident);

    database[fault]();
    const away = { status: 503, message: "No connection – try again", retryAfterSeconds: 1 };
    await expect(makePass()).rejects.toMatchObject(away);
    await expect.poll(() => server.lines.join()).toContain("The database is away");
    await expect(resident.api.getMe()).rejects.toMatchObject(away);
    expect(await server.health()).toBe(503);

    database.restore();
    await expect.poll(server.health).toBe(200);
    await expect.poll(() => feed.heard("ready").length).toBeGreaterThan(1);
    // For a moment longer, a socket may be told to catch up in place of the news itself.
    const update = { communityId, title: "Back again", body: "All is well." };
    await expect
      .poll(() => admin.api.postUpdate(update).then(feed.updates))
      .toContain(update.title);
    const { email } = await signUp(server, "Nia Late");
    expect((await release.mailbox.waitForMail(email)).subject).toContain("Gatelight");
  },
);

test("mail waits out a mail server that is down, and fails no request", async () => {
  const smtp = await proxyTo(release.mailbox.smtpUrl);
  smtp.cut();
  const server = await start({ SMTP_URL: smtp.url });

  const { email } = await signUp(server, "Nia Patient");
  await expect.poll(() => server.lines.join()).toContain("Mail was not sent");
  smtp.restore();

  await release.mailbox.waitForMail(email);
  expect(server.lines.join()).not.toContain(email);
});

test("the pause between tries stays short, however long an outage lasts", async () => {
  await release.query(`select graphile_worker.reschedule_jobs(array[id], attempts => 20)
    from graphile_worker.add_job('often_failed', run_at => now() + interval '6 hours')`);
  await start();

  const soon = `select from graphile_worker.jobs
    where task_identifier = 'often_failed' and run_at < now() + interval '1 minute'`;
  await expect.poll(() => release.query(soon)).toHaveLength(1);
});

test("when a process is killed, another takes over its mail and has sockets catch up", async () => {
  const smtp = await proxyTo(release.mailbox.smtpUrl);
  smtp.silence();
  await release.query("delete from outbox");
  const doomed = await start({ SMTP_URL: smtp.url });
  const person = await signUp(doomed, "Nia Orphan");
  const locked = "select from graphile_worker.jobs where locked_at > now() - interval '3 seconds'";
  await expect.poll(() => release.query(locked)).not.toEqual([]);
  const survivor = await start();
  const feed = await listenAs(survivor, person);
  const watchers = `select from pg_stat_activity where datname = current_database()
    and application_name = 'gatelight watch' and state = 'idle' and query <> ''`;
  await expect.poll(() => release.query(watchers)).toHaveLength(2);

  await doomed.kill("SIGKILL");

  await release.mailbox.waitForMail(person.email);
  await expect.poll(() => feed.heard("ready").length).toBeGreaterThan(1);
});

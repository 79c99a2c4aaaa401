import { expect, test } from "vitest";
import { loadSample } from "@/dev/sample";
import { DAY } from "@/domain/common/time";
import { jobs } from "@/server/src/subjects";
import { PASSWORD } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

/** The security record, and what people made. Every other table must empty by itself. */
const KEPT = `audit_events audit_heads bans communities community_updates identities invitations
  key_checks kysely_migration kysely_migration_lock mail_choices memberships passes passwords
  regular_days regulars stays users`.split(/\s+/);

const server = await serverForFile();

async function passingRows(): Promise<string[]> {
  const tables = await server.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> all($1)",
    [KEPT],
  );
  const each = tables.map(({ tablename }) => `select '${tablename}' as name from ${tablename}`);
  return (await server.query(each.join(" union "))).map(({ name }) => name);
}

test("the schedule clears all that is spent, and keeps the security record", async () => {
  const { resident, guard } = await loadSample(server, { days: 1 });
  const anyone = server.client();
  await resident.api.registerDevice({ platform: "ios", token: "t" }, { idempotencyKey: "k" });
  await anyone.requestPasswordReset({ email: resident.email });
  await anyone.signIn({ email: resident.email, password: PASSWORD, deviceSecret: "d".repeat(32) });
  await expect(anyone.signIn({ email: guard.email, password: "a wrong guess" })).rejects.toThrow();
  expect(await passingRows()).toEqual(
    expect.arrayContaining(["access_tokens", "challenges", "counters", "outbox", "retry_records"]),
  );
  const record = await server.query("select id from audit_events");

  // Twice, since the first round's expiries make notifications of their own.
  for (let round = 0; round < 2; round++) {
    server.clock.advance(400 * DAY);
    for (const { name, schedule } of jobs) if (schedule) await server.runJob(name);
  }

  expect(await passingRows()).toEqual([]);
  expect(await server.query("select id from audit_events")).toEqual(expect.arrayContaining(record));
});

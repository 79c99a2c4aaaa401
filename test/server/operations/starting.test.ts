import { afterAll, expect, onTestFinished, test } from "vitest";
import { installRelease } from "@/test/support/operations/release";
import { startProxy } from "@/test/support/operations/proxy";
import { newKey } from "@/test/support/server";

const release = await installRelease();
afterAll(release.remove);
const together = await Promise.all([release.start(), release.start()]);

test("two processes that start together on an empty database both serve", async () => {
  for (const { url } of together) expect((await fetch(`${url}/health`)).status).toBe(200);
});

test("a release database starts with nobody in it", async () => {
  expect(await release.query("select id from users")).toEqual([]);
});

test("an older server refuses a newer schema", async () => {
  await release.query("insert into kysely_migration values ('9999-future', '2099-01-01')");
  onTestFinished(async () => {
    await release.query("delete from kysely_migration where name = '9999-future'");
  });

  await expect(release.start()).rejects.toThrow(
    /^Exit 1: .* newer Gatelight\. Upgrade this server\.$/,
  );
});

test.each([
  [{ DATA_KEYS: "" }, /DATA_KEYS is not set/],
  [{ DATA_KEYS: `one:${newKey()}` }, /"one" of DATA_KEYS is not the one/],
  [{ DATA_KEYS: `two:${newKey()}` }, /"one" of DATA_KEYS is missing/],
  [{ LOOKUP_KEY: newKey() }, /LOOKUP_KEY is not the one/],
  [{ PORT: new URL(together[0].url).port }, /EADDRINUSE.*PORT/],
])("a start that can't succeed says why in one line (%#)", async (settings, reason) => {
  const starting = release.start(settings);

  await expect(starting).rejects.toThrow(reason);
  await expect(starting).rejects.toThrow(/^Exit 1: .*$/);
});

test("a start with the database away names the setting", async () => {
  const proxy = await startProxy(release.environment.DATABASE_URL, 5432);
  onTestFinished(proxy.close);
  proxy.cut();

  await expect(release.start({ DATABASE_URL: proxy.url })).rejects.toThrow(
    /^Exit 1: .*DATABASE_URL.*$/,
  );
});

test("the operator's entry lists its commands, runs one, and refuses an unknown one", async () => {
  expect(await release.operator()).toEqual({
    code: 0,
    output: expect.stringContaining("rotate-keys"),
  });
  expect(await release.operator("verify-record")).toMatchObject({ code: 0 });
  expect(await release.operator("dance")).toEqual({
    code: 1,
    output: expect.stringContaining('no command "dance"'),
  });
});

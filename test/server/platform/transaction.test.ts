import { expect, test } from "vitest";
import { wrongState } from "@/domain/api/refusal";
import { DAY, HOUR } from "@/domain/common/time";
import { contextOf } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import { refund, spend } from "@/server/src/platform/limits";
import { queueMessages } from "@/server/src/platform/outbox";
import { newId } from "@/server/src/platform/random";
import { once } from "@/server/src/platform/retries";
import { KeptRefusal, transact } from "@/server/src/platform/transaction";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
await server.query("create table marks (name text primary key)");
const MARK = statement("mark", "insert into marks values ($1)");
const ctx = () => contextOf(server.platform);
const marked = async (name: string) =>
  (await server.query("select from marks where name = $1", [name])).length === 1;

test("a statement that was sent without waiting still fails its transaction", async () => {
  const writing = transact(ctx(), async (tx) => {
    tx.send(MARK, ["twice"]);
    tx.send(MARK, ["twice"]);
    tx.send(statement("first-used-after-a-failure", "select 1"));
  });
  await expect(writing).rejects.toMatchObject({ code: "23505" });
  expect(await marked("twice")).toBe(false);
  const again = transact(ctx(), (tx) =>
    tx.run(statement("first-used-after-a-failure", "select 1")),
  );
  expect(await again).toHaveLength(1);
});

test("a refusal undoes the writes, unless it asks to keep them", async () => {
  const refusal = wrongState("no", "No");
  const refuse = (name: string, error: Error) =>
    transact(ctx(), async (tx) => {
      tx.send(MARK, [name]);
      throw error;
    });
  await expect(refuse("undone", refusal)).rejects.toBe(refusal);
  await expect(refuse("kept", new KeptRefusal(refusal))).rejects.toBe(refusal);
  expect([await marked("undone"), await marked("kept")]).toEqual([false, true]);
});

test("hints go out after a commit and never after a rollback", async () => {
  const heard: unknown[] = [];
  await server.platform.bus.listen((hints) => heard.push(...hints));
  const [lost, sent] = [newId(), newId()];
  await transact(ctx(), async (tx) => {
    tx.hints.push({ kind: "access", userId: lost });
    throw new Error("stop");
  }).catch(() => undefined);
  await transact(ctx(), async (tx) => tx.hints.push({ kind: "access", userId: sent }));
  await expect.poll(() => heard).toEqual([{ kind: "access", userId: sent }]);
});

test("a write runs once for its key, also when the repeats arrive together", async () => {
  const attempt = { userId: newId(), idempotencyKey: "k", route: "POST /x", body: "{}" };
  let runs = 0;
  const write = (changes = {}) =>
    once(ctx(), { ...attempt, ...changes }, async (tx) => {
      await tx.run(MARK, [newId()]);
      return { run: ++runs };
    });
  expect(await Promise.all([write(), write(), write()])).toEqual(Array(3).fill({ run: 1 }));
  await expect(write({ body: "[]" })).rejects.toMatchObject({ status: 409 });
  await expect(write({ route: "POST /y" })).rejects.toMatchObject({ status: 409 });
  expect(await write({ userId: newId() })).toEqual({ run: 2 });
  server.clock.advance(DAY);
  expect(await write()).toEqual({ run: 3 });
});

test("a kept refusal leaves its key free, and a repeat of a success keeps nothing", async () => {
  const attempt = { userId: newId(), idempotencyKey: "k", route: "POST /x", body: "{}" };
  const refusal = wrongState("no", "No");
  const refuse = (name: string) =>
    once(ctx(), attempt, async (tx) => {
      tx.send(MARK, [name]);
      throw new KeptRefusal(refusal);
    });
  await expect(refuse("first try")).rejects.toBe(refusal);
  expect(await once(ctx(), attempt, async () => "done")).toBe("done");
  expect(await refuse("repeat")).toBe("done");
  expect([await marked("first try"), await marked("repeat")]).toEqual([true, false]);
});

test("a limit refuses past its count, says when to try again, and opens again", async () => {
  const limit = { name: "tries", most: 2, windowMs: HOUR, message: "Too many tries" };
  await spend(ctx(), limit, "ana");
  await refund(ctx(), limit, "ana");
  await spend(ctx(), limit, "ana");
  await spend(ctx(), limit, "ana");
  await expect(spend(ctx(), limit, "ana")).rejects.toMatchObject({
    status: 429,
    message: "Too many tries. Try again in 60 minutes.",
  });
  server.clock.advance(HOUR);
  await expect(spend(ctx(), limit, "ana")).resolves.toBeUndefined();
});

test("queued mail is sent once, with users' text kept as text", async () => {
  const mail = { to: "ana@example.com", subject: "Hi", heading: "<b>Ana</b>", paragraphs: ["One"] };
  await transact(ctx(), (tx) => queueMessages(tx, [{ mail, userIds: [] }]));
  await server.drainJobs();
  await server.drainJobs();
  expect(server.mails).toHaveLength(1);
  expect(server.mails[0].text).toContain("<b>Ana</b>");
  expect(server.mails[0].html).toContain("&lt;b&gt;Ana&lt;/b&gt;");
  expect(await server.query("select from outbox")).toEqual([]);
});

import { expect, onTestFinished, test } from "vitest";
import { throwawayDatabase } from "@/dev/database";
import { DAY, MINUTE } from "@/domain/common/time";
import { contextOf } from "@/server/src/platform/context";
import { transact } from "@/server/src/platform/transaction";
import { audit } from "@/server/src/record/audit";
import { EVENTS_PER_STEP } from "@/server/src/record/verify";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { newKey, startServer } from "@/test/support/server";
import { arrive, asOwner, readExport } from "./support";

const server = await serverForFile();

/** An estate with 14 events, and the means to change them behind the server's back. */
async function recordedEstate() {
  const estate = await makeEstate(server);
  const { admin, communityId } = estate;
  for (const name of ["Ana Cruz", "Luis Díaz", "Femi Ade"]) {
    server.clock.advance(MINUTE);
    await (await arrive(estate, { name })).leave();
  }
  return {
    ...estate,
    verify: (head?: string) => admin.api.verifyRecord({ communityId, head }),
    exportHead: async () => readExport(await admin.api.exportWholeRecord({ communityId })).head,
    tamper: (statements: string) =>
      asOwner(server, statements.replaceAll("where", `where community_id = '${communityId}' and`)),
  };
}

const cutAfter = (seq: number) => `
  delete from audit_events where seq > ${seq};
  update audit_heads set (seq, chain_hash) =
    (select seq, chain_hash from audit_events where seq = ${seq}) where true`;

/** Gives rows new numbers, in two steps so that no two share one on the way. */
const renumber = (to: string, which: string) => `
  update audit_events set seq = -(${to}) where ${which};
  update audit_events set seq = -seq where seq < 0`;

test("an untouched record verifies", async () => {
  const { verify } = await recordedEstate();
  expect(await verify()).toEqual({ checked: 14, total: 14, tampering: null, nextCursor: null });
});

test("the database refuses to change the record unless its trigger is switched off", async () => {
  await expect(server.query("delete from audit_events")).rejects.toThrow("append-only");
});

test.each([
  "at = at + interval '1 hour'",
  "at = 'infinity'",
  "action = 'check_out'",
  "actor_id = null",
  "pass_id = gen_random_uuid()",
  "subject_id = gen_random_uuid()",
  "id = gen_random_uuid()",
  "detail = 'not even JSON'",
  "chain_hash = sha256(chain_hash)",
])("an event with %s is named as altered", async (change) => {
  const { tamper, verify, admin, communityId } = await recordedEstate();
  await tamper(`update audit_events set ${change} where seq in (7, 10)`);
  expect(await verify()).toMatchObject({ checked: 6, tampering: { kind: "altered", seq: 7 } });
  expect((await admin.api.searchRecord({ communityId })).items.length).toBeGreaterThan(10);
});

test.each([
  ["the first", "delete from audit_events where seq = 1", 1],
  ["one in the middle", "delete from audit_events where seq = 7", 7],
  ["the last", "delete from audit_events where seq = 14", 14],
  ["all", "delete from audit_events where true", 1],
  [
    "all, and the head",
    "delete from audit_events where true; delete from audit_heads where true",
    1,
  ],
  [
    "two, with the gap closed",
    `delete from audit_events where seq in (7, 8); ${renumber("seq - 2", "seq > 8")}`,
    7,
  ],
])("deleting %s is named as a removal", async (_, statements, seq) => {
  const { tamper, verify } = await recordedEstate();
  await tamper(statements);
  expect((await verify()).tampering).toMatchObject({ kind: "removed", seq });
});

test.each([
  ["swapping neighbours", renumber("15 - seq", "seq in (7, 8)")],
  ["swapping distant events", renumber("20 - seq", "seq in (7, 13)")],
  ["moving one to the end", renumber("99", "seq = 7")],
  ["rotating a stretch", renumber("case seq when 7 then 14 else seq - 1 end", "seq >= 7")],
])("%s is named as a reordering", async (_, statements) => {
  const { tamper, verify } = await recordedEstate();
  await tamper(statements);
  expect((await verify()).tampering).toMatchObject({ kind: "reordered", seq: 7 });
});

test("an export's head shows a cut tail, also once the record has grown past it", async () => {
  const estate = await recordedEstate();
  const { tamper, verify } = estate;
  const head = await estate.exportHead();
  expect((await verify(head)).tampering).toBeNull();

  await tamper(cutAfter(13));
  expect((await verify()).tampering).toBeNull();
  expect((await verify(head)).tampering).toMatchObject({ kind: "cut", seq: 15 });
  await (await arrive(estate, { name: "Later Visitor" })).leave();
  expect((await verify(head)).tampering).toMatchObject({ kind: "cut", seq: 15 });
});

test("a mistyped head, or another community's, is refused and not taken for tampering", async () => {
  const [ours, theirs] = [await recordedEstate(), await recordedEstate()];
  for (const head of [await theirs.exportHead(), `9${await ours.exportHead()}`, "nonsense"]) {
    await expect(ours.verify(head)).rejects.toMatchObject({
      status: 422,
      fields: { head: expect.any(String) },
    });
  }
});

test("a long record is verified in steps, and by the operator in one go", async () => {
  const { admin, communityId, tamper, verify } = await recordedEstate();
  await transact(contextOf(server.platform), async (tx) => {
    for (let count = 0; count < EVENTS_PER_STEP; count++) {
      audit(tx, { communityId, action: "entry_refused", actorId: admin.id });
    }
  });
  const total = EVENTS_PER_STEP + 14;
  const first = await verify();
  expect(first).toMatchObject({ checked: EVENTS_PER_STEP, total, tampering: null });
  expect(await admin.api.verifyRecord({ communityId, cursor: first.nextCursor! })).toMatchObject({
    checked: total,
    nextCursor: null,
  });
  expect(await server.runCommand("verify-record", communityId)).toContain(
    `${total} events checked`,
  );

  await tamper(`delete from audit_events where seq = ${EVENTS_PER_STEP + 1}`);
  expect(await admin.api.verifyRecord({ communityId, cursor: first.nextCursor! })).toMatchObject({
    tampering: { kind: "removed", seq: EVENTS_PER_STEP + 1 },
  });
  await expect(server.runCommand("verify-record", communityId)).rejects.toThrow(
    `${communityId}: Event ${EVENTS_PER_STEP + 1} was removed`,
  );
});

test("the chain survives a purge and a rotation of the data keys", async () => {
  const database = await throwawayDatabase("test");
  onTestFinished(() => database.drop());
  const before = await startServer({ environment: { DATABASE_URL: database.url } });
  const estate = await makeEstate(before);
  const { admin, resident, guard, communityId } = estate;
  await arrive(estate, { name: "Ana Cruz", vehiclePlate: "LND 482 KJ" });
  const { head } = readExport(await admin.api.exportWholeRecord({ communityId }));
  await resident.api.requestDeletion();
  await guard.api.requestDeletion();
  before.clock.advance(8 * DAY);
  await before.runJob("purge_accounts");
  const { accessToken } = await admin.tokens();
  await before.close();

  const DATA_KEYS = `two:${newKey()},${before.environment.DATA_KEYS}`;
  const after = await startServer({
    environment: { ...before.environment, DATA_KEYS },
    clock: before.clock,
  });
  onTestFinished(() => after.close());
  await after.runCommand("rotate-keys");
  const api = after.client(() => accessToken);
  expect(await api.verifyRecord({ communityId, head })).toMatchObject({ tampering: null });
  expect((await api.searchRecord({ communityId, kinds: ["entry"] })).items).toMatchObject([
    {
      people: [{ name: "Ana Cruz", vehiclePlate: "LND 482 KJ" }],
      unitLabel: "B-12",
      hostName: "Deleted user",
      actorName: "Deleted user",
    },
  ]);
  expect(await api.exportWholeRecord({ communityId })).not.toMatch(/Rosa|Gideon/);
});

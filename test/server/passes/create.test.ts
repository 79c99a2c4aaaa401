import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import { draftedPass } from "@/domain/passes/create";
import { requireHost } from "@/server/src/communities/access";
import { insertPass } from "@/server/src/passes/store";
import { contextOf } from "@/server/src/platform/context";
import { transact } from "@/server/src/platform/transaction";
import { makeEstate, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const { clock } = server;
const estate = await makeEstate(server);
const { admin, resident, guard, makePass, draft, communityId } = estate;

const problemsOf = (changes: object) =>
  makePass(changes).then(
    () => ({}),
    (refusal) => refusal.fields,
  );
const named = (count: number) => Array.from({ length: count }, (_, n) => ({ name: `Guest ${n}` }));

test("a pass is approved at once, with a code, a link and an audit event", async () => {
  const pass = await makePass({
    visitors: [{ name: " Ana  Cruz ", phone: "0803 123 4567", vehiclePlate: "LND-482-KJ" }],
  });
  expect(pass).toMatchObject({
    status: "approved",
    origin: "resident",
    version: 1,
    unitLabel: "B-12",
  });
  expect(pass.visitors).toMatchObject([
    { name: "Ana Cruz", phone: "+2348031234567", canEnter: true },
  ]);
  expect(pass.code).toMatch(/^[2-9A-HJKMNP-TV-Z]{8}$/);
  expect(pass.link).toMatch(/^https:\/\/gate\.example\.com\/v\/[\w-]{22}$/);
  expect(
    await server.query("select action, actor_id from audit_events where pass_id = $1", [pass.id]),
  ).toEqual([{ action: "pass_created", actor_id: resident.id }]);
});

test("any approved member hosts, and nobody else", async () => {
  expect((await makePass({}, admin)).hostUserId).toBe(admin.id);
  expect((await makePass({}, guard)).code).toBeDefined();
  const stranger = await signUp(server, "Sam Stranger");
  await expect(makePass({}, stranger)).rejects.toMatchObject({ status: 403 });
  await stranger.api.joinCommunity({ inviteCode: estate.community.inviteCode, unitLabel: "C-1" });
  await expect(makePass({}, stranger)).rejects.toMatchObject({ status: 403 });
});

test("a pass keeps the unit that its host had when it was made", async () => {
  const mover = await estate.addMember("Musa Mover", "resident", "A-1");
  const { id: passId } = await makePass({ startAt: clock.in(HOUR) }, mover);
  await admin.api.changeMembership({ membershipId: mover.membershipId, unitLabel: "A-2" });
  expect((await mover.api.editPass({ passId, purpose: "Dinner" })).unitLabel).toBe("A-1");
  expect((await makePass({}, mover)).unitLabel).toBe("A-2");
});

test("the start is at most 5 minutes ago, and the end at most 720 hours after it", async () => {
  expect(await problemsOf({ startAt: clock.in(-5 * MINUTE) })).toEqual({});
  expect(await problemsOf({ startAt: clock.in(-5 * MINUTE - 1) })).toHaveProperty("startAt");
  expect(await problemsOf({ endAt: clock.in(0) })).toEqual({
    endAt: "The end must be after the start",
  });
  expect(await problemsOf({ endAt: clock.in(30 * DAY) })).toEqual({});
  expect(await problemsOf({ endAt: clock.in(30 * DAY + 1) })).toHaveProperty("endAt");
});

test("a time with any offset is stored in UTC, and one with none is refused", async () => {
  const pass = await makePass({
    startAt: "2027-03-02T18:00+01:00",
    endAt: "2027-03-02T18:00:00-05:00",
  });
  expect([pass.startAt, pass.endAt]).toEqual([
    "2027-03-02T17:00:00.000Z",
    "2027-03-02T23:00:00.000Z",
  ]);
  expect(await problemsOf({ endAt: "2027-03-02T18:00" })).toHaveProperty("endAt");
});

test("a pass holds 1 to 20 visitors", async () => {
  expect(await problemsOf({ visitors: [] })).toHaveProperty("visitors");
  expect(await problemsOf({ visitors: named(20) })).toEqual({});
  expect(await problemsOf({ visitors: named(21) })).toHaveProperty("visitors");
});

test("of 30,000 empty visitors, no more than the first few are read", async () => {
  const problems = await problemsOf({ visitors: Array.from({ length: 30_000 }, () => ({})) });
  expect(problems.visitors).toBe("A pass holds at most 20 visitors");
  expect(Object.keys(problems).length).toBeLessThan(25);
});

test("names are unique whatever their case, width, spacing and invisible characters", async () => {
  const names = ["José Díaz", "Jose Diaz", "JOSE\u0301  DÍAZ", "Ｊｏｓｅ Di\u200daz"];
  expect(Object.keys(await problemsOf({ visitors: names.map((name) => ({ name })) }))).toEqual([
    "visitors[2].name",
    "visitors[3].name",
  ]);
});

test("each faulty field is named", async () => {
  const problems = await problemsOf({ purpose: "Hi", visitType: "spy", visitors: [{ name: "A" }] });
  expect(Object.keys(problems).sort()).toEqual(["purpose", "visitType", "visitors[0].name"]);
  const visitors = [{ name: "Ana" }, { name: "Luis", phone: "12" }];
  expect(Object.keys(await problemsOf({ visitors }))).toEqual(["visitors[1].phone"]);
});

test("a code that is taken is drawn again", async () => {
  const taken = (await makePass()).code!;
  const draws = [taken, taken, "K7M29XQP"];
  const pass = await transact(contextOf(server.platform), async (tx) => {
    const host = await requireHost(tx, communityId, resident.id);
    return insertPass(tx, draftedPass(host, draft(), randomUUID), () => draws.shift()!);
  });
  expect(pass.code).toBe("K7M29XQP");
});

test("who sees what of a pass", async () => {
  const visitors = [{ name: "Ana Cruz", phone: "+2348031234567", vehiclePlate: "AB 123" }];
  const made = await makePass({ visitors });
  const passId = made.id;
  await admin.api.revokePass({ passId, reason: "Road works" });

  const whole = { code: made.code, link: made.link, rejectReason: "Road works", visitors };
  expect(await resident.api.getPass({ passId })).toMatchObject(whole);
  expect(await admin.api.getPass({ passId })).toMatchObject(whole);

  const forGuard = await guard.api.getPass({ passId });
  expect(forGuard).toMatchObject({
    hostName: "Rosa Mendes",
    rejectReason: null,
    visitors: [{ name: "Ana Cruz", phone: null, vehiclePlate: "AB 123" }],
  });
  expect([forGuard.code, forGuard.link]).toEqual([undefined, undefined]);

  for (const other of [await estate.addMember("Nia Neighbour"), (await makeEstate(server)).admin]) {
    await expect(other.api.getPass({ passId })).rejects.toMatchObject({ status: 404 });
    await expect(other.api.getPassTimeline({ passId })).rejects.toMatchObject({ status: 404 });
    await expect(other.api.cancelPass({ passId })).rejects.toMatchObject({ status: 404 });
  }
});

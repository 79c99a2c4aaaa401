import { describe, expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/common/time";
import { makeEstate, type Person } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const { clock } = server;
const open = await makeEstate(server);
const strict = await makeEstate(server, { requiresPassApproval: true });
const { admin, resident, guard, communityId } = strict;

const toldOf = async (person: Person, passId: string) =>
  (await person.api.listNotifications()).items.filter(({ refId }) => refId === passId);
const storyOf = async (person: Person, passId: string) =>
  (await person.api.getPassTimeline({ passId })).items.map(({ text }) => text);
const refused = (call: Promise<unknown>, refusal: object) =>
  expect(call).rejects.toMatchObject(refusal);
const walkIn = () =>
  guard.api.createWalkIn({
    communityId,
    hostUserId: resident.id,
    visitorName: "Wale",
    purpose: "Parcel",
  });

describe("approval", () => {
  test("admins are asked, and the host hears the answer", async () => {
    const { id: passId, status } = await strict.makePass();
    expect(status).toBe("pending");
    expect(await toldOf(admin, passId)).toMatchObject([
      {
        type: "pass_request",
        body: expect.stringContaining("Rosa Mendes (B-12) invites Ana María Cruz"),
      },
    ]);
    expect(await toldOf(guard, passId)).toEqual([]);

    const approved = await admin.api.approvePass({ passId, version: 1 });
    expect(approved).toMatchObject({ status: "approved", decidedBy: admin.id });
    expect(await toldOf(resident, passId)).toMatchObject([{ type: "pass_approved" }]);
    await refused(admin.api.rejectPass({ passId, reason: "Late" }), { status: 409 });
  });

  test("a rejection needs a reason, which the host reads", async () => {
    const { id: passId } = await strict.makePass();
    await refused(admin.api.rejectPass({ passId, reason: " " }), { status: 422 });
    await admin.api.rejectPass({ passId, reason: "No parking" });
    expect(await resident.api.getPass({ passId })).toMatchObject({
      status: "rejected",
      rejectReason: "No parking",
    });
    expect(await toldOf(resident, passId)).toMatchObject([
      { type: "pass_rejected", body: expect.stringContaining("No parking") },
    ]);
  });

  test("only an admin decides, also on their own pass", async () => {
    const { id: passId } = await strict.makePass();
    for (const { api } of [resident, guard]) {
      await refused(api.approvePass({ passId, version: 1 }), { status: 403 });
      await refused(api.rejectPass({ passId, reason: "No" }), { status: 403 });
    }
    const own = await strict.makePass({}, admin);
    await admin.api.approvePass({ passId: own.id, version: 1 });
    expect((await admin.api.getPassTimeline({ passId: own.id })).items).toMatchObject([
      { text: "Created and sent for approval", actorName: "Amara Okafor", at: clock.in(0) },
      { text: "Approved", actorName: "Amara Okafor" },
    ]);
  });

  test("a version from before an edit is refused", async () => {
    const { id: passId } = await strict.makePass();
    await resident.api.editPass({ passId, visitors: [{ name: "Somebody Else" }] });
    await refused(admin.api.approvePass({ passId, version: 1 }), {
      status: 409,
      code: "stale_version",
    });
    expect((await admin.api.approvePass({ passId, version: 2 })).status).toBe("approved");
  });

  test("of an approval and a rejection at once, one wins", async () => {
    const { id: passId } = await strict.makePass();
    const outcomes = await Promise.allSettled([
      admin.api.approvePass({ passId, version: 1 }),
      admin.api.rejectPass({ passId, reason: "No" }),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
    expect(await toldOf(resident, passId)).toHaveLength(1);
  });

  test("a walk-in is neither decided by admins nor edited", async () => {
    const { id: passId } = await walkIn();
    await refused(admin.api.approvePass({ passId, version: 1 }), { code: "walk_in" });
    await refused(admin.api.rejectPass({ passId, reason: "No" }), { code: "walk_in" });
    await refused(resident.api.editPass({ passId, purpose: "Dinner" }), { code: "walk_in" });
    const { items } = await admin.api.listPendingPasses({ communityId });
    expect(items.map(({ id }) => id)).not.toContain(passId);
  });
});

describe("editing", () => {
  test("changes what is sent, and never the code, link or community", async () => {
    const pass = await open.makePass({ startAt: clock.in(HOUR) });
    const edit = { passId: pass.id, purpose: "Dinner", communityId, code: "AAAAAAAA" };
    expect(await open.resident.api.editPass(edit)).toEqual({
      ...pass,
      purpose: "Dinner",
      version: 2,
    });
    await refused(open.admin.api.editPass(edit), { status: 403 });
  });

  test("sends an approved pass back to pending where approval is required", async () => {
    const { id: passId } = await strict.makePass({ startAt: clock.in(HOUR) });
    await admin.api.approvePass({ passId, version: 1 });
    const edited = await resident.api.editPass({ passId, purpose: "Dinner" });
    expect(edited).toMatchObject({ status: "pending", decidedBy: null });
    expect(await toldOf(admin, passId)).toHaveLength(2);
  });

  test("ends when an approved pass starts", async () => {
    const { id: passId } = await open.makePass();
    await refused(open.resident.api.editPass({ passId, purpose: "Dinner" }), {
      status: 409,
      code: "started",
    });
  });

  test("holds the start to the five-minute rule only if it changes", async () => {
    const { id: passId, startAt } = await strict.makePass();
    clock.advance(HOUR);
    const same = startAt.replace("Z", "+00:00");
    expect((await resident.api.editPass({ passId, startAt: same })).startAt).toBe(startAt);
    await refused(resident.api.editPass({ passId, startAt: clock.in(-6 * MINUTE) }), {
      fields: { startAt: "The start can't be in the past" },
    });
    await refused(resident.api.editPass({ passId, startAt: clock.in(5 * HOUR) }), {
      fields: { endAt: "The end must be after the start" },
    });
  });

  test("keeps a visitor's id only while their name and plate stay the same", async () => {
    const visitors = [{ name: "Ana", vehiclePlate: "AB 123" }, { name: "Luis" }, { name: "Eva" }];
    const pass = await strict.makePass({ visitors });
    const edited = await resident.api.editPass({
      passId: pass.id,
      visitors: [
        { name: "Eve" },
        { name: "Luis", vehiclePlate: "ZZ 9" },
        { name: "ana", vehiclePlate: "ab-123", phone: "+2348031234567" },
      ],
    });
    const oldIds = pass.visitors.map(({ id }) => id);
    expect(edited.visitors.map(({ id }) => oldIds.indexOf(id))).toEqual([-1, -1, 0]);
  });
});

describe("ending", () => {
  test("only the host cancels, and once", async () => {
    const { id: passId } = await strict.makePass();
    await refused(admin.api.cancelPass({ passId }), { status: 403 });
    expect((await resident.api.cancelPass({ passId })).status).toBe("cancelled");
    await refused(resident.api.cancelPass({ passId }), { status: 409 });
    await refused(admin.api.approvePass({ passId, version: 1 }), { code: "pass_cancelled" });
  });

  test("an admin revokes an approved pass with a reason, and the host is told", async () => {
    const { id: passId } = await strict.makePass();
    await refused(admin.api.revokePass({ passId, reason: "Noise" }), { status: 409 });
    await admin.api.approvePass({ passId, version: 1 });
    await refused(guard.api.revokePass({ passId, reason: "Noise" }), { status: 403 });
    const revoked = await admin.api.revokePass({ passId, reason: "Noise" });
    expect(revoked).toMatchObject({ status: "cancelled", rejectReason: "Noise" });
    expect((await toldOf(resident, passId))[0]).toMatchObject({ type: "pass_revoked" });
  });

  test("a removed host's open passes are cancelled, and stay in their history", async () => {
    const host = await open.addMember("Lena Leaving", "resident", "D-4");
    const over = await open.makePass({ endAt: clock.in(MINUTE) }, host);
    const running = await open.makePass({}, host);
    clock.advance(2 * MINUTE);
    await open.admin.api.removeMembership({ membershipId: host.membershipId });
    expect((await host.api.listPasses({ when: "past" })).items).toMatchObject([
      { id: running.id, status: "cancelled" },
      { id: over.id, status: "expired" },
    ]);
    expect((await host.api.searchPasses({ when: "past", query: "ana" })).items).toHaveLength(2);
    expect(await storyOf(host, running.id)).toEqual(["Created", "Cancelled: membership ended"]);
  });

  test("a pass has expired by the clock before the job runs", async () => {
    const { id: passId } = await strict.makePass();
    clock.advance(4 * HOUR);
    expect((await resident.api.getPass({ passId })).status).toBe("expired");
    await refused(admin.api.approvePass({ passId, version: 1 }), { code: "pass_expired" });
    await refused(resident.api.editPass({ passId, endAt: clock.in(HOUR) }), {
      code: "pass_expired",
    });
    expect((await admin.api.listPendingPasses({ communityId })).items).toEqual([]);
  });

  test("the job expires every batch, each pass once, however many runs overlap", async () => {
    const due = await Promise.all(Array.from({ length: 120 }, () => open.makePass()));
    const running = await open.makePass({ endAt: clock.in(4 * HOUR + 1) });
    clock.advance(4 * HOUR);
    await Promise.all([server.runJob("expire_passes"), server.runJob("expire_passes")]);
    await server.runJob("expire_passes");
    const counts = await server.query(
      `select p.status, count(*)::int as passes, count(e.id)::int as events from passes p
       left join audit_events e on e.pass_id = p.id and e.action = 'pass_expired'
       where p.id = any($1) group by 1 order by 1`,
      [[...due, running].map(({ id }) => id)],
    );
    expect(counts).toEqual([
      { status: "approved", passes: 1, events: 0 },
      { status: "expired", passes: 120, events: 120 },
    ]);
  });

  test("guards hear of a walk-in that expired unanswered, and not of one that was used", async () => {
    const [ignored, confirmed] = [await walkIn(), await walkIn()];
    await resident.api.confirmWalkIn({ passId: confirmed.id });
    clock.advance(3 * HOUR);
    await server.runJob("expire_passes");
    expect(await toldOf(guard, ignored.id)).toMatchObject([{ type: "visit_unanswered" }]);
    expect(await toldOf(guard, confirmed.id)).toMatchObject([{ type: "visit_confirmed" }]);
  });
});

test("the timeline tells guards and admins of a ban, and never the host", async () => {
  const visitors = [{ name: "Ana Cruz" }, { name: "Victor Vandal" }];
  const pass = await open.makePass({ visitors });
  const [ana, victor] = pass.visitors.map(({ id }) => ({ passId: pass.id, visitorId: id }));
  await open.admin.api.addBan({
    communityId: open.communityId,
    name: "Victor Vandal",
    reason: "Theft",
  });
  await open.guard.api.checkIn(ana);
  await refused(open.guard.api.checkIn(victor), { status: 409 });
  await open.guard.api.checkOut(ana);

  expect(await storyOf(open.resident, pass.id)).toEqual([
    "Created",
    "Ana Cruz checked in",
    "Ana Cruz checked out",
  ]);
  expect(await storyOf(open.admin, pass.id)).toContain(
    "Victor Vandal refused at the gate: on the ban list",
  );
});

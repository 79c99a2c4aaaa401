import { expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/common/time";
import { makeEstate, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { askAbout, toldOf } from "./support";

const server = await serverForFile();

test("a walk-in is a pending pass, of which its host is told and no admin is", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const pass = await askAbout(estate, { vehiclePlate: "LND 482 KJ" });
  expect(pass).toMatchObject({
    origin: "walk_in",
    status: "pending",
    unitLabel: "B-12",
    endAt: server.clock.in(30 * MINUTE),
    visitors: [{ name: "Tunde Bakare", vehiclePlate: "LND 482 KJ", canEnter: false }],
  });
  expect(pass.code).toBeUndefined();
  expect(await toldOf(estate.resident, "walk_in")).toMatchObject([
    { refId: pass.id, title: "Tunde Bakare is at the gate" },
  ]);
  expect(await toldOf(estate.admin, "pass_request")).toEqual([]);
});

test("confirming approves it where approval is required, and gives two hours to enter", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const colleague = await estate.addMember("Nkechi Obi", "guard");
  const { id: passId, visitors } = await askAbout(estate);
  server.clock.advance(30 * MINUTE - 1);
  expect(await estate.resident.api.confirmWalkIn({ passId })).toMatchObject({
    status: "approved",
    decidedBy: estate.resident.id,
    endAt: server.clock.in(2 * HOUR),
  });
  for (const guard of [estate.guard, colleague]) {
    expect(await toldOf(guard, "visit_confirmed")).toMatchObject([
      { refId: passId, body: "Rosa Mendes (B-12) confirmed Tunde Bakare." },
    ]);
  }
  expect(await toldOf(estate.admin, "visit_confirmed")).toEqual([]);

  server.clock.advance(2 * HOUR - 1);
  const admitted = await estate.guard.api.checkIn({ passId, visitorId: visitors[0]!.id });
  expect(admitted.visitors[0]!.checkedInAt).toBe(server.clock.in(0));
});

test("declining rejects it, and tells the guards and the admin who sent it", async () => {
  const estate = await makeEstate(server);
  const { id: passId } = await askAbout(estate, {}, estate.admin);
  expect(await estate.resident.api.declineWalkIn({ passId })).toMatchObject({ status: "rejected" });
  expect(await toldOf(estate.guard, "visit_declined")).toHaveLength(1);
  expect(await toldOf(estate.admin, "visit_declined")).toHaveLength(1);
  await expect(estate.resident.api.confirmWalkIn({ passId })).rejects.toMatchObject({
    status: 409,
    code: "walk_in_declined",
  });
});

test("only the named host answers", async () => {
  const estate = await makeEstate(server);
  const housemate = await estate.addMember("Luis Mendes", "resident", "B-12");
  const { id: passId } = await askAbout(estate);
  for (const answer of ["confirmWalkIn", "declineWalkIn"] as const) {
    await expect(housemate.api[answer]({ passId })).rejects.toMatchObject({ status: 404 });
    await expect(estate.guard.api[answer]({ passId })).rejects.toMatchObject({ status: 403 });
    await expect(estate.admin.api[answer]({ passId })).rejects.toMatchObject({ status: 403 });
  }
});

test("a host cannot approve their own pending pass by confirming it", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const { id: passId } = await estate.makePass();
  const refused = { status: 409, code: "not_walk_in" };
  await expect(estate.resident.api.confirmWalkIn({ passId })).rejects.toMatchObject(refused);
  await expect(estate.guard.api.closeWalkIn({ passId })).rejects.toMatchObject(refused);
});

test("the host must be an approved member, and not the guard", async () => {
  const estate = await makeEstate(server);
  const waiting = await signUp(server, "Pending Person");
  await waiting.api.joinCommunity({ inviteCode: estate.community.inviteCode });
  const elsewhere = (await makeEstate(server)).resident;
  for (const { id } of [estate.guard, waiting, elsewhere]) {
    await expect(askAbout(estate, { hostUserId: id })).rejects.toMatchObject({
      status: 422,
      fields: { hostUserId: expect.any(String) },
    });
  }
});

test("after 30 minutes it can't be answered, job or no job, and the job tells guards once", async () => {
  const estate = await makeEstate(server);
  const { id: passId } = await askAbout(estate);
  const unused = await askAbout(estate, { visitorName: "Never Came" });
  await estate.resident.api.confirmWalkIn({ passId: unused.id });
  server.clock.advance(30 * MINUTE);
  await expect(estate.resident.api.confirmWalkIn({ passId })).rejects.toMatchObject({
    status: 409,
    message: "This request has expired",
  });
  expect((await estate.resident.api.listMyWalkIns()).items).toEqual([]);

  await server.runJob("expire_passes");
  server.clock.advance(2 * HOUR);
  await server.runJob("expire_passes");
  expect(await toldOf(estate.guard, "visit_unanswered")).toMatchObject([{ refId: passId }]);
});

test("of a confirmation, a decline and a close at once, one wins", async () => {
  const estate = await makeEstate(server);
  const { id: passId } = await askAbout(estate);
  const outcomes = await Promise.allSettled([
    estate.resident.api.confirmWalkIn({ passId }),
    estate.resident.api.declineWalkIn({ passId }),
    estate.guard.api.closeWalkIn({ passId }),
  ]);
  expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  expect(await server.query("select from audit_events where pass_id = $1", [passId])).toHaveLength(
    2,
  );
});

test("a host sees what waits for them in each of their communities", async () => {
  const [home, other] = [await makeEstate(server), await makeEstate(server)];
  await other.addMember(home.resident, "resident", "7");
  const first = await askAbout(home);
  const second = await askAbout(other, { hostUserId: home.resident.id });
  await askAbout(other);
  const { items } = await home.resident.api.listMyWalkIns();
  expect(items.map(({ id }) => id)).toEqual([first.id, second.id]);
});

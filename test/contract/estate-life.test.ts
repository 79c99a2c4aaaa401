import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import type { Pass } from "@/domain/passes/types";
import { TIME_TO_ANSWER } from "@/domain/walk-ins/rules";
import { sentTo } from "@/test/server/accounts/support";
import { type Estate, makeEstate, signUp } from "@/test/support/estate";
import { makeCleaner } from "@/test/support/regulars";
import { expectRefusal, type Twin, twinsForFile } from "./support";

const { onBoth } = await twinsForFile();

const firstOn = ({ id, visitors }: Pass) => ({
  passId: id,
  visitorId: visitors[0]!.id,
  visitorIds: [visitors[0]!.id],
});

/** Reads each list and count, so that all that a story left behind is compared. */
async function readEverything({ admin, guard, resident, communityId }: Estate) {
  const here = { communityId };
  for (const { api } of [admin, guard, resident]) {
    await api.listNotifications();
    await api.countRequests();
    await api.listMyMemberships();
  }
  for (const when of ["current", "past", undefined] as const) {
    await resident.api.listPasses({ when });
    await admin.api.searchPasses({ ...here, when, scope: "community", query: "ana" });
  }
  for (const name of ["listPastVisitors", "listMyWalkIns", "listRegulars"] as const)
    await resident.api[name](here);
  for (const name of ["countAtGate", "listInside", "listWalkIns", "listBans"] as const)
    await guard.api[name](here);
  await guard.api.searchGate({ ...here, query: "b12" });
  for (const name of [
    "listMembers",
    "countMembers",
    "listPendingPasses",
    "listPendingRegulars",
    "searchRegulars",
    "listInvitations",
    "getRosterProgress",
    "searchRecord",
    "searchStays",
    "listGateWorkers",
    "getOverview",
    "exportWholeRecord",
    "verifyRecord",
  ] as const)
    await admin.api[name](here);
  await admin.api.listMembers({ ...here, status: "pending" });
  await admin.api.searchRecord({ ...here, kinds: ["entry", "refusal"], actorId: guard.id });
}

function story(
  title: string,
  play: (estate: Estate, backend: Twin) => Promise<void>,
  settings?: object,
) {
  test(
    title,
    onBoth(async (backend) => {
      const estate = await makeEstate(backend, settings);
      await play(estate, backend);
      await readEverything(estate);
    }),
  );
}

story("a regular comes, is paused, resumes and comes the next day", async (estate, { clock }) => {
  const { guard, resident, communityId } = estate;
  const { id: regularId, code } = await makeCleaner(estate, { days: [1, 2, 3, 4, 5, 6, 7] });
  const scan = () => guard.api.verifyCode({ communityId, code });
  await guard.api.checkIn(firstOn((await scan()).pass!));
  clock.advance(HOUR);
  await resident.api.pauseRegular({ regularId });
  const pausedCard = firstOn((await scan()).pass!);
  await expectRefusal(guard.api.checkIn(pausedCard), 409, "cancelled");
  await resident.api.resumeRegular({ regularId });
  await expectRefusal(guard.api.checkIn(pausedCard), 409, "stale_card");
  clock.advance(DAY);
  expect(await scan()).toMatchObject({ verdict: "valid", regular: { openStay: {} } });
  const visits = await resident.api.listRegularVisits({ regularId, month: "2027-03" });
  expect(visits.items).toHaveLength(1);
});

story("a key gives its first answer again, and refuses another request", async (estate) => {
  const { resident, guard, draft } = estate;
  const key = { idempotencyKey: "first try" };
  await expectRefusal(resident.api.createPass(draft({ purpose: "" }), key), 422);
  const pass = await resident.api.createPass(draft(), key);
  expect(await resident.api.createPass(draft(), key)).toEqual(pass);
  await expectRefusal(resident.api.createPass(draft({ purpose: "Tea" }), key), 409, "key_reused");

  const admitted = await guard.api.checkIn(firstOn(pass), key);
  expect(await guard.api.checkIn(firstOn(pass), key)).toEqual(admitted);
  await expectRefusal(guard.api.checkIn(firstOn(pass)), 409, "already_inside");
});

story(
  "a pass meets each verdict",
  async ({ admin, guard, resident, communityId, makePass }, backend) => {
    const verdictOn = async ({ code }: Pass) =>
      (await guard.api.verifyCode({ communityId, code })).verdict;
    const pass = await makePass({ startAt: backend.clock.in(HOUR) });
    const [rejected, cancelled] = [await makePass(), await makePass()];
    await makePass({ endAt: backend.clock.in(DAY) });
    await admin.api.rejectPass({ passId: rejected.id, reason: "No parking" });
    await resident.api.cancelPass({ passId: cancelled.id });
    expect([await verdictOn(rejected), await verdictOn(cancelled)]).toEqual([
      "rejected",
      "cancelled",
    ]);

    const passId = pass.id;
    expect(await verdictOn(pass)).toBe("pending_approval");
    await resident.api.editPass({ passId, purpose: "Dinner" });
    await expectRefusal(admin.api.approvePass({ passId, version: 1 }), 409, "stale_version");
    await admin.api.approvePass({ passId, version: 2 });
    expect(await verdictOn(pass)).toBe("not_yet_valid");
    backend.clock.advance(HOUR);
    expect(await verdictOn(pass)).toBe("valid");
    await guard.api.checkIn({ ...firstOn(pass), via: "scan" });
    backend.clock.advance(3 * HOUR);
    expect(await verdictOn(pass)).toBe("expired");
    await backend.runJob("expire_passes");
    await resident.api.getPassTimeline({ passId });
  },
  { requiresPassApproval: true },
);

story(
  "a visitor enters once, and a check-in is undone only at first",
  async ({ guard, makePass }, { clock }) => {
    const ana = firstOn(await makePass());
    await expectRefusal(guard.api.checkOut(ana), 409, "not_checked_in");
    await guard.api.checkIn(ana);
    await guard.api.undoCheckIn(ana);
    await guard.api.checkIn(ana);
    clock.advance(3 * MINUTE);
    await expectRefusal(guard.api.undoCheckIn(ana), 409, "undo_too_late");
    await guard.api.checkOut(ana);
    await expectRefusal(guard.api.checkIn(ana), 409, "already_used");
  },
);

story(
  "a ban stops a visitor until they are cleared",
  async ({ admin, guard, communityId, makePass }) => {
    const ana = { ...firstOn(await makePass()), communityId };
    const ban = await admin.api.addBan({ communityId, name: "Ana Cruz", reason: "Theft" });
    await guard.api.verifyPass(ana);
    await expectRefusal(guard.api.checkIn(ana), 409, "banned");
    await admin.api.clearNamesake({ ...ana, banId: ban.id });
    await guard.api.checkIn(ana);
  },
);

story(
  "walk-ins go unanswered, are confirmed, and wait",
  async ({ admin, guard, resident, communityId, addMember }, backend) => {
    await addMember("Nadia Haddad", "resident", "B-12");
    const visit = { communityId, visitorName: "Tunde Bakare", purpose: "Parcel" };
    const ask = async (hostUserId = resident.id) =>
      firstOn(await guard.api.createWalkIn({ ...visit, hostUserId }));
    await expectRefusal(ask(guard.id), 422);
    const unanswered = await ask();
    backend.clock.advance(TIME_TO_ANSWER);
    await backend.runJob("expire_passes");
    await expectRefusal(resident.api.confirmWalkIn(unanswered), 409, "walk_in_unanswered");

    await resident.api.confirmWalkIn(await ask());
    await expectRefusal(guard.api.askAnotherHost({ ...(await ask()), hostUserId: admin.id }), 422);
  },
);

story("a removed member's passes end, and the last admin stays", async (estate) => {
  const { admin, resident, makePass } = estate;
  await makePass();
  await makeCleaner(estate, { from: "00:00", to: "00:01" });
  await admin.api.removeMembership({ membershipId: resident.membershipId });
  await expectRefusal(makePass(), 403);
  const [own] = (await admin.api.listMyMemberships()).items;
  await expectRefusal(admin.api.leaveCommunity({ membershipId: own!.id }), 409, "last_admin");
});

story(
  "a party is split into passes, and a long list into pages",
  async ({ resident, draft, makePass }) => {
    const visitors = Array.from({ length: 45 }, (_, at) => ({ name: `Guest ${at}` }));
    expect((await resident.api.createParty(draft({ visitors }))).items).toHaveLength(3);
    for (let count = 0; count < 48; count++) await makePass();
    const { nextCursor } = await resident.api.listPasses();
    const rest = await resident.api.listPasses({ cursor: nextCursor! });
    expect(rest).toMatchObject({ items: [{}], nextCursor: null });
  },
);

story(
  "an invitation admits its own person, holds another, and expires",
  async ({ admin, communityId, addMember }, backend) => {
    const people = ["Ada Obi", "Ben Eze", "Cleo Park", "Dayo Cole"];
    const rows = people.map((name, at) => `A-${at},${name},invited${at}@example.com`);
    const bytes = Buffer.from(["Unit,Name,E-mail", ...rows, "A-9,No Address,"].join("\n"));
    await admin.api.previewRoster({ communityId, file: { type: "text/csv", bytes } });
    await admin.api.importRoster({ communityId, file: { type: "text/csv", bytes } });
    async function accept(at: number, name = people[at]!) {
      const [mail] = await sentTo(backend, `invited${at}@example.com`);
      return (await signUp(backend, name)).api.acceptInvitation({
        secret: /#([\w-]+)/.exec(mail!)![1],
      });
    }
    expect((await accept(0)).status).toBe("approved");
    expect((await accept(1, "Someone Else")).status).toBe("pending");
    await expectRefusal(accept(0), 409, "invitation_used");
    await addMember("Dayo Cole", "resident", "A-3");
    await expectRefusal(accept(3), 409, "invitation_used");
    backend.clock.advance(14 * DAY);
    await expectRefusal(accept(2), 409, "invitation_expired");
  },
);

story(
  "a demoted admin loses their notices, and a regular follows a new time zone",
  async (estate) => {
    const { admin, communityId } = estate;
    const { api, membershipId } = await estate.addMember("Rupert Greaves", "admin");
    await estate.addMember("Nadia Haddad");
    await admin.api.changeMembership({ membershipId, role: "resident" });
    const { items } = await api.listNotifications();
    expect(items.map(({ type }) => type)).not.toContain("membership_request");

    await makeCleaner(estate, { days: [1, 2, 3, 4, 5, 6, 7], from: "00:00", to: "23:59" });
    await admin.api.updateCommunity({ communityId, timeZone: "Europe/London" });
  },
);

import { beforeEach, expect, test } from "vitest";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { CLEANER, makeCleaner } from "@/test/support/regulars";
import { START } from "@/test/support/server";

/* What a change to a regular does to the day on which it is made. It is Monday, 10:00 in Lagos. */

const server = await serverForFile();
beforeEach(() => server.clock.set(START));

async function withCleaner(settings = {}, changes = {}) {
  const estate = await makeEstate(server, settings);
  const { id: regularId, code } = await makeCleaner(estate, changes);
  const { communityId, guard } = estate;
  const host = estate.resident.api;
  const scan = () => guard.api.verifyCode({ communityId, code });
  return {
    ...estate,
    regularId,
    scan,
    async admit() {
      const { pass } = await scan();
      const stay = { passId: pass.id, visitorId: pass.visitors[0].id };
      await guard.api.checkIn(stay);
      return stay;
    },
    edit: (edit: object = {}) => host.editRegular({ regularId, ...CLEANER, ...edit }),
    pauseAndResume: () =>
      host.pauseRegular({ regularId }).then(() => host.resumeRegular({ regularId })),
    inside: async () => (await guard.api.listInside({ communityId })).items,
  };
}

test("a pause or an edit gives no second entry on one day", async () => {
  const { admit, guard, edit, pauseAndResume } = await withCleaner();
  await guard.api.checkOut(await admit());
  const withCar = { visitor: { ...CLEANER.visitor, vehiclePlate: "KJA-123" }, to: "20:00" };
  for (const change of [() => edit(withCar), pauseAndResume, edit]) {
    await change();
    await expect(admit()).rejects.toMatchObject({ status: 409 });
  }
  server.clock.set("2027-03-02T09:00+01:00");
  await expect(admit()).resolves.toBeDefined();
});

test("where re-entry is allowed, they come back after a pause, but are never inside twice", async () => {
  const { admit, guard, pauseAndResume, inside } = await withCleaner({ allowsReentry: true });
  await guard.api.checkOut(await admit());
  await pauseAndResume();
  await admit();
  await pauseAndResume();
  await expect(admit()).rejects.toMatchObject({ status: 409 });
  expect(await inside()).toHaveLength(1);
});

test("an edit makes no overstay of someone who is at work, and an ending does", async () => {
  const { admit, admin, resident, regularId, edit, inside } = await withCleaner({
    requiresPassApproval: true,
  });
  await admin.api.approveRegular({ regularId, version: 1 });
  await admit();
  await edit({ until: "2027-06-30" });
  await admin.api.approveRegular({ regularId, version: 2 });
  expect(await inside()).toMatchObject([{ overstay: false, passStatus: "approved" }]);
  await resident.api.endRegular({ regularId });
  expect(await inside()).toMatchObject([{ overstay: true, passStatus: "cancelled" }]);
});

test("someone who takes over a regular's code comes in on the same day", async () => {
  const { admit, guard, edit, inside } = await withCleaner();
  await guard.api.checkOut(await admit());
  await edit({ visitor: { name: "Grace Eze" } });
  await admit();
  expect(await inside()).toMatchObject([{ visitorName: "Grace Eze" }]);
});

test.each([false, true])(
  "hours that are moved after the old ones have passed hold today (expiry job run: %s)",
  async (jobRan) => {
    const { scan, edit } = await withCleaner({}, { to: "12:00" });
    server.clock.set("2027-03-01T13:00+01:00");
    if (jobRan) await server.runJob("expire_passes");
    await edit({ from: "13:00" });
    expect((await scan()).verdict).toBe("valid");
  },
);

test("hours follow the community to a new time zone at once", async () => {
  const { scan, admin, guard, communityId } = await withCleaner();
  await admin.api.updateCommunity({ communityId, timeZone: "America/New_York" });
  const { items } = await guard.api.searchGate({ communityId, query: "blessing" });
  expect(items).toMatchObject([{ startAt: "2027-03-01T13:00:00.000Z" }]);
  expect((await scan()).verdict).toBe("not_yet_valid");
  server.clock.set("2027-03-01T16:00-05:00");
  expect((await scan()).verdict).toBe("valid");
});

test("a check-in from the card of a regular that isn't running is refused with its verdict", async () => {
  const { admit, scan, admin, resident, regularId, communityId, addMember } = await withCleaner({
    requiresPassApproval: true,
  });
  await expect(admit()).rejects.toMatchObject({ status: 409, code: "pending_approval" });

  const { pass } = await scan();
  const card = { passId: pass.id, visitorId: pass.visitors[0].id };
  await admin.api.approveRegular({ regularId, version: 1 });
  await expect(admin.api.checkIn(card)).rejects.toMatchObject({ status: 409, code: "stale_card" });

  await resident.api.endRegular({ regularId });
  await expect(admin.api.checkIn(card)).rejects.toMatchObject({ status: 409, code: "cancelled" });
  const { items } = await admin.api.searchRecord({ communityId, kinds: ["refusal"] });
  expect(items[0]).toMatchObject({ actorId: admin.id, people: [CLEANER.visitor] });
  const neighbour = await addMember("Nkem Obi", "resident", "C-1");
  await expect(neighbour.api.checkIn(card)).rejects.toMatchObject({ status: 404 });
});

import { expect, test } from "vitest";
import { MINUTE } from "@/domain/common/time";
import { type Estate, makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { askAbout, toldOf } from "./support";

const server = await serverForFile();

const onShow = async ({ guard, communityId }: Estate) =>
  (await guard.api.listWalkIns({ communityId })).items;

test("the guard gets the host's phone and the rest of the unit only while it waits", async () => {
  const estate = await makeEstate(server);
  await estate.resident.api.updateMe({ phone: "+2348031234567" });
  const housemate = await estate.addMember("Luis Mendes", "resident", "b12");
  await estate.addMember("Next Door", "resident", "B-1-2");
  const { id: passId } = await askAbout(estate);
  expect(await onShow(estate)).toMatchObject([
    {
      id: passId,
      hostPhone: "+2348031234567",
      housemates: [{ userId: housemate.id, fullName: "Luis Mendes" }],
    },
  ]);
  server.clock.advance(30 * MINUTE);
  expect(await onShow(estate)).toMatchObject([
    { status: "expired", hostPhone: null, housemates: [] },
  ]);
});

test("a confirmed one stays listed until the visitor is in, a declined one for ten minutes", async () => {
  const estate = await makeEstate(server);
  const [confirmed, declined] = [await askAbout(estate), await askAbout(estate)];
  await estate.makePass();
  await estate.resident.api.confirmWalkIn({ passId: confirmed.id });
  await estate.resident.api.declineWalkIn({ passId: declined.id });
  expect(await onShow(estate)).toMatchObject([{ id: declined.id }, { id: confirmed.id }]);
  server.clock.advance(10 * MINUTE);
  expect(await onShow(estate)).toMatchObject([{ id: confirmed.id, hostPhone: null }]);
  await estate.guard.api.checkIn({ passId: confirmed.id, visitorId: confirmed.visitors[0]!.id });
  expect(await onShow(estate)).toEqual([]);
});

test("any guard can close a request, and its host is told", async () => {
  const estate = await makeEstate(server);
  const nextShift = await estate.addMember("Nkechi Obi", "guard");
  const { id: passId } = await askAbout(estate);
  await expect(estate.resident.api.closeWalkIn({ passId })).rejects.toMatchObject({ status: 403 });
  expect(await nextShift.api.closeWalkIn({ passId })).toMatchObject({ status: "cancelled" });
  expect(await toldOf(estate.resident, "walk_in_closed")).toHaveLength(1);
  await expect(estate.resident.api.confirmWalkIn({ passId })).rejects.toMatchObject({
    code: "walk_in_closed",
  });
});

test("asking another member of the unit closes the first request and starts a new one", async () => {
  const estate = await makeEstate(server);
  const housemate = await estate.addMember("Luis Mendes", "resident", "B-12");
  const { id: passId } = await askAbout(estate, { vehiclePlate: "LND 482 KJ" });
  server.clock.advance(5 * MINUTE);
  const second = await estate.guard.api.askAnotherHost({ passId, hostUserId: housemate.id });
  expect(second).toMatchObject({
    hostUserId: housemate.id,
    status: "pending",
    purpose: "Parcel delivery",
    endAt: server.clock.in(30 * MINUTE),
    visitors: [{ name: "Tunde Bakare", vehiclePlate: "LND 482 KJ" }],
  });
  expect(await estate.resident.api.getPass({ passId })).toMatchObject({ status: "cancelled" });
  expect(await toldOf(housemate, "walk_in")).toMatchObject([{ refId: second.id }]);
});

test("asking someone of another unit is refused, and leaves the request waiting", async () => {
  const estate = await makeEstate(server);
  const neighbour = await estate.addMember("Next Door", "resident", "B-13");
  const { id: passId } = await askAbout(estate);
  await expect(
    estate.guard.api.askAnotherHost({ passId, hostUserId: neighbour.id }),
  ).rejects.toMatchObject({ status: 422 });
  expect(await onShow(estate)).toMatchObject([{ id: passId, status: "pending" }]);
});

test("a banned walk-in is flagged, reported and kept out, whatever the host says", async () => {
  const estate = await makeEstate(server);
  const { admin, guard, resident, communityId } = estate;
  await admin.api.addBan({ communityId, name: "bakare tunde", reason: "Theft" });
  const { id: passId, visitors } = await askAbout(estate);
  expect(visitors[0]!.ban).toMatchObject({ reason: "Theft" });
  expect(await toldOf(admin, "ban_match")).toMatchObject([{ refId: passId }]);

  expect(JSON.stringify(await resident.api.listMyWalkIns())).not.toContain("Theft");
  expect(JSON.stringify(await resident.api.confirmWalkIn({ passId }))).not.toContain("Theft");
  await expect(guard.api.checkIn({ passId, visitorId: visitors[0]!.id })).rejects.toMatchObject({
    status: 409,
    code: "banned",
  });
});

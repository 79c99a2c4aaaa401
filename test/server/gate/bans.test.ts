import { expect, test } from "vitest";
import { serverForFile } from "@/test/support/file-server";
import { makeGatehouse, named, visitorOf } from "./gatehouse";

const server = await serverForFile();
const reason = "Forced the barrier";

test("a banned plate blocks that visitor alone, on a pass made before the ban", async () => {
  const { makePass, verify, admin, guard, communityId, events } = await makeGatehouse(server);
  const visitors = [{ name: "Kay Stone", vehiclePlate: "LND 900 XY" }, { name: "Ada Obi" }];
  const pass = await makePass({ visitors });
  await admin.api.addBan({ communityId, vehiclePlate: "lnd-900xy", reason });

  expect(await verify(pass.code)).toMatchObject({
    verdict: "valid",
    pass: {
      visitors: [
        { canEnter: false, refusal: "banned", ban: { matchedBy: "plate", reason } },
        { canEnter: true },
      ],
    },
  });
  await expect(guard.api.checkIn(visitorOf(pass))).rejects.toMatchObject({
    status: 409,
    code: "banned",
  });
  await guard.api.checkIn(visitorOf(pass, 1));
  expect(await events("entry_refused")).toMatchObject(
    Array(2).fill({ subjectId: pass.visitors[0]!.id, detail: { reason: "banned" } }),
  );
});

test("a name matches whatever its accents, order and middle names, but not in part", async () => {
  const { makePass, verify, admin, communityId } = await makeGatehouse(server);
  await admin.api.addBan({ communityId, name: "José Díaz", reason });
  const pass = await makePass(named("DIAZ, Jose Luis", "Josefa Díaz", "José Cruz"));
  const { visitors } = (await verify(pass.code)).pass!;
  expect(visitors.map(({ refusal }) => refusal)).toEqual(["banned", null, null]);
});

test("admins hear of a match once, however often it is scanned, and the host never", async () => {
  const { makePass, verify, admin, resident, communityId, inbox } = await makeGatehouse(server);
  await admin.api.addBan({ communityId, name: "Ana Cruz", reason });
  const pass = await makePass();
  expect(await inbox(admin, "ban_match")).toEqual([]);
  await Promise.all([verify(pass.code), verify(pass.code), verify(pass.code)]);

  expect(await inbox(admin, "ban_match")).toMatchObject([
    { refId: pass.id, body: expect.stringContaining("Ana María Cruz") },
  ]);
  expect(await inbox(resident, "ban_match")).toEqual([]);
  const [visitor] = (await resident.api.getPass({ passId: pass.id })).visitors;
  expect(visitor).toMatchObject({ canEnter: true });
  expect(visitor).not.toHaveProperty("ban");
});

test("a ban holds for a walk-in whom the host has confirmed", async () => {
  const { admin, guard, resident, communityId, inbox } = await makeGatehouse(server);
  const request = { communityId, hostUserId: resident.id, purpose: "Parcel" };
  const pass = await guard.api.createWalkIn({ ...request, visitorName: "Kay Stone" });
  await admin.api.addBan({ communityId, name: "Kay Stone", reason });
  await resident.api.confirmWalkIn({ passId: pass.id });

  await expect(guard.api.checkIn(visitorOf(pass))).rejects.toMatchObject({ code: "banned" });
  expect(await inbox(admin, "ban_match")).toHaveLength(1);
});

test("an admin clears one namesake, and the ban holds for anyone else", async () => {
  const { makePass, admin, guard, communityId, events } = await makeGatehouse(server);
  const terms = { communityId, name: "Ana Cruz", vehiclePlate: "LND 900", reason };
  const ban = { communityId, banId: (await admin.api.addBan(terms)).id };
  const namesake = visitorOf(await makePass());
  const another = visitorOf(await makePass());
  const driver = await makePass({ visitors: [{ name: "Ana Cruz", vehiclePlate: "LND900" }] });

  await expect(guard.api.clearNamesake({ ...ban, ...namesake })).rejects.toMatchObject({
    status: 403,
  });
  await admin.api.clearNamesake({ ...ban, ...namesake });
  await guard.api.checkIn(namesake);
  await expect(guard.api.checkIn(another)).rejects.toMatchObject({ code: "banned" });
  await expect(admin.api.clearNamesake({ ...ban, ...visitorOf(driver) })).rejects.toMatchObject({
    code: "plate_banned",
  });
  expect(await events("namesake_cleared")).toMatchObject([{ subjectId: namesake.visitorId }]);
  expect((await admin.api.listBans({ communityId })).items[0]?.namesakesCleared).toBe(1);
});

test("a ban holds in its own community only, until it is lifted", async () => {
  const { makePass, admin, guard, communityId, events } = await makeGatehouse(server);
  const other = await makeGatehouse(server);
  const { id: banId } = await admin.api.addBan({ communityId, name: "Ana Cruz", reason });
  await other.guard.api.checkIn(visitorOf(await other.makePass()));
  await expect(
    other.admin.api.liftBan({ communityId: other.communityId, banId }),
  ).rejects.toMatchObject({ status: 404 });

  await admin.api.liftBan({ communityId, banId });
  await guard.api.checkIn(visitorOf(await makePass()));
  expect((await admin.api.listBans({ communityId })).items).toEqual([]);
  expect(await events("ban_added", "ban_lifted")).toMatchObject(
    Array(2).fill({ actorId: admin.id, subjectId: banId }),
  );
});

test("admins keep the list, guards read it, and residents never see it", async () => {
  const { admin, guard, resident, communityId } = await makeGatehouse(server);
  const terms = { communityId, name: "Kay Stone", reason };
  const ban = await admin.api.addBan(terms);

  expect(ban).toMatchObject({ ...terms, vehiclePlate: null, createdByName: "Amara Okafor" });
  expect((await guard.api.listBans({ communityId })).items).toEqual([ban]);
  await expect(guard.api.addBan(terms)).rejects.toMatchObject({ status: 403 });
  await expect(resident.api.listBans({ communityId })).rejects.toMatchObject({ status: 403 });
});

test("a ban needs a reason and something to match", async () => {
  const { admin, communityId } = await makeGatehouse(server);
  const faults = {
    name: { name: " ", reason },
    vehiclePlate: { vehiclePlate: "--", reason },
    reason: { name: "Kay Stone" },
  };
  for (const [field, terms] of Object.entries(faults)) {
    await expect(admin.api.addBan({ communityId, ...terms })).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  }
});

import { describe, expect, it } from "vitest";
import { makeEstate, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { askToJoin, inboxOf, membershipOf, recordOf } from "./helpers";

const server = await serverForFile();
const LAST_ADMIN = { status: 409, code: "last_admin" };

describe("a change of role or unit", () => {
  it("holds from the next request, and leaves earlier passes their unit", async () => {
    const { admin, resident, communityId, makePass } = await makeEstate(server);
    const earlier = await makePass();
    const search = () => resident.api.searchDirectory({ communityId, query: "rosa" });
    await expect(search()).rejects.toMatchObject({ status: 403 });
    await admin.api.changeMembership({
      membershipId: resident.membershipId,
      role: "guard",
      unitLabel: "C-3",
    });
    expect((await search()).items).toMatchObject([{ unitLabel: "C-3" }]);
    expect(await resident.api.getPass({ passId: earlier.id })).toMatchObject({ unitLabel: "B-12" });
    expect((await inboxOf(resident))[0]?.body).toBe(
      "At Jacaranda Court you are now a guard, unit C-3.",
    );
  });
});

describe("the end of a membership", () => {
  it.each(["removed", "left"])("cancels open passes for good once the host has %s", async (how) => {
    const { admin, resident, communityId, makePass, addMember } = await makeEstate(server);
    const { membershipId } = resident;
    const passId = (await makePass()).id;
    await (how === "left"
      ? resident.api.leaveCommunity({ membershipId })
      : admin.api.removeMembership({ membershipId }));
    expect((await recordOf(server, communityId)).slice(-2)).toMatchObject([
      { action: `membership_${how}` },
      { action: "pass_cancelled" },
    ]);
    expect((await inboxOf(resident))[0]?.type === "membership_removed").toBe(how === "removed");
    await expect(makePass()).rejects.toMatchObject({ status: 403 });
    expect(await resident.api.getPass({ passId })).toMatchObject({ status: "cancelled" });
    await addMember(resident);
    expect(await resident.api.getPass({ passId })).toMatchObject({ status: "cancelled" });
  });

  it("leaves no pass open that was being made at that moment", async () => {
    const { admin, resident, makePass, addMember } = await makeEstate(server);
    for (let round = 0; round < 10; round++) {
      await Promise.allSettled([
        makePass(),
        makePass(),
        admin.api.removeMembership({ membershipId: resident.membershipId }),
        makePass(),
        makePass(),
      ]);
      expect(
        await server.query(
          "select id from passes where host_user_id = $1 and status <> 'cancelled'",
          [resident.id],
        ),
      ).toEqual([]);
      await addMember(resident);
    }
  });

  it("brings a former admin back as a pending resident", async () => {
    const { community, addMember } = await makeEstate(server);
    const { api, membershipId } = await addMember("Second Admin", "admin");
    await api.leaveCommunity({ membershipId });
    expect(await api.joinCommunity({ inviteCode: community.inviteCode })).toMatchObject({
      role: "resident",
      status: "pending",
    });
  });

  it("can't be asked for someone else", async () => {
    const { guard, resident } = await makeEstate(server);
    await expect(
      guard.api.leaveCommunity({ membershipId: resident.membershipId }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe("the last admin", () => {
  it("can't leave, be removed or be demoted, but can change unit", async () => {
    const { admin } = await makeEstate(server);
    const membershipId = (await membershipOf(admin)).id;
    await expect(admin.api.leaveCommunity({ membershipId })).rejects.toMatchObject(LAST_ADMIN);
    await expect(admin.api.removeMembership({ membershipId })).rejects.toMatchObject(LAST_ADMIN);
    await expect(admin.api.changeMembership({ membershipId, role: "guard" })).rejects.toMatchObject(
      LAST_ADMIN,
    );
    expect(await admin.api.changeMembership({ membershipId, unitLabel: "A-1" })).toMatchObject({
      role: "admin",
      unitLabel: "A-1",
    });
  });

  it.each(["leave", "remove", "demote"])("remains when two admins %s at once", async (act) => {
    for (let round = 0; round < 3; round++) {
      const { admin, communityId, addMember } = await makeEstate(server);
      const first = { ...admin, membershipId: (await membershipOf(admin)).id };
      const second = await addMember("Second Admin", "admin");
      const strike = ({ api, membershipId: own }: typeof first, { membershipId }: typeof first) => {
        if (act === "leave") return api.leaveCommunity({ membershipId: own });
        return act === "remove"
          ? api.removeMembership({ membershipId })
          : api.changeMembership({ membershipId, role: "resident" });
      };
      await Promise.allSettled([strike(first, second), strike(second, first)]);
      expect(
        await server.query(
          "select id from memberships where community_id = $1 and role = 'admin' and status = 'approved'",
          [communityId],
        ),
      ).toHaveLength(1);
    }
  });

  it("may delete their data; the gate works on, and the operator appoints a successor", async () => {
    const { admin, resident, guard, communityId, makePass } = await makeEstate(server);
    const { code } = await makePass();
    await admin.api.requestDeletion();
    expect(await guard.api.verifyCode({ communityId, code })).toMatchObject({ verdict: "valid" });
    expect(await server.runCommand("list-adminless")).toBe(`${communityId}  Jacaranda Court`);

    await expect(server.runCommand("appoint-admin", communityId, admin.email)).rejects.toThrow(
      "being deleted",
    );
    await expect(server.runCommand("appoint-admin", "nowhere", resident.email)).rejects.toThrow(
      "No community",
    );
    await server.runCommand("appoint-admin", communityId, resident.email.toUpperCase());
    expect(await membershipOf(resident)).toMatchObject({ role: "admin", unitLabel: "B-12" });
    expect((await recordOf(server, communityId)).at(-1)).toMatchObject({
      action: "membership_changed",
      actor_id: null,
    });
  });
});

describe("finding members", async () => {
  const estate = await makeEstate(server);
  const { admin, guard, communityId, addMember } = estate;
  for (let flat = 100; flat < 152; flat++)
    await addMember(`Neighbour ${flat}`, "resident", `A-${flat}`);
  const contact = { phone: "+2348031234567", contactEmail: "ana@example.com" };
  const ana = await addMember(await signUp(server, "Ana María Díaz", contact), "resident", "A-1");
  await askToJoin(server, estate, "Pending Díaz", "A-2");

  it("gives an admin every member once, page by page", async () => {
    const first = await admin.api.listMembers({ communityId });
    const second = await admin.api.listMembers({ communityId, cursor: first.nextCursor! });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(56);
    expect([first.items.length, second.items.length, second.nextCursor]).toEqual([50, 6, null]);
    expect(await admin.api.countMembers({ communityId })).toEqual({
      resident: 54,
      guard: 1,
      admin: 1,
      pending: 1,
    });
    expect((await admin.api.listMembers({ communityId, role: "guard" })).items).toMatchObject([
      { userId: guard.id },
    ]);
    expect((await admin.api.listMembers({ communityId, status: "pending" })).items).toMatchObject([
      { fullName: "Pending Díaz" },
    ]);
  });

  it.each(["dí", "diaz", "diaz ana", "a1 maria"])(
    "finds %j: with contacts for an admin, name and unit for a guard",
    async (query) => {
      expect((await admin.api.listMembers({ communityId, query })).items).toMatchObject([contact]);
      expect((await guard.api.searchDirectory({ communityId, query })).items).toEqual([
        { userId: ana.id, fullName: "Ana María Díaz", unitLabel: "A-1" },
      ]);
    },
  );

  it("puts the typed unit before the many that start like it", async () => {
    const { items } = await guard.api.searchDirectory({ communityId, query: "a 1" });
    expect([items.length, items[0]?.userId]).toEqual([20, ana.id]);
  });

  it.each(["", "  ", "%", undefined])("shows a guard nobody for %j", async (query) => {
    expect((await guard.api.searchDirectory({ communityId, query })).items).toEqual([]);
  });
});

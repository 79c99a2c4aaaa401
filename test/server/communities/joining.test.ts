import { describe, expect, it } from "vitest";
import { HOUR } from "@/domain/common/time";
import { makeEstate, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { askToJoin, inboxOf, recordOf } from "./helpers";

const server = await serverForFile();

describe("a new community", () => {
  it("makes its creator admin, with approval off and the country of its zone", async () => {
    const { admin, community } = await makeEstate(server);
    expect(community).toMatchObject({
      country: "NG",
      requiresPassApproval: false,
      allowsReentry: false,
    });
    expect(community.inviteCode).toMatch(/^[2-9A-HJKMNP-TV-Z]{8}$/);
    expect((await admin.api.listMyMemberships()).items).toMatchObject([
      { role: "admin", status: "approved", community },
    ]);
  });

  it("names each faulty field", async () => {
    const { api } = await signUp(server, "Amara Okafor");
    const refusal = await api
      .createCommunity({ name: " ", address: "", timeZone: "Mars/Olympus" })
      .catch((error) => error);
    expect(Object.keys(refusal.fields).sort()).toEqual(["address", "name", "timeZone"]);
  });

  it("shows its invite code to admins only", async () => {
    const estate = await makeEstate(server);
    const { person, membership } = await askToJoin(server, estate, "Nia Adeyemi");
    const seen = [estate.resident, estate.guard, person].map(({ api }) => api.listMyMemberships());
    expect(JSON.stringify([membership, await Promise.all(seen)])).not.toContain(
      estate.community.inviteCode,
    );
  });
});

describe("joining", () => {
  it("makes a pending resident whatever the code's case and spacing, and tells the admins", async () => {
    const { admin, community } = await makeEstate(server);
    const person = await signUp(server, "Nia Adeyemi");
    const inviteCode = ` ${community.inviteCode!.toLowerCase().replace(/^..../, "$& - ")}`;
    const membership = await person.api.joinCommunity({ inviteCode, unitLabel: "007" });
    expect(membership).toMatchObject({ status: "pending", role: "resident", unitLabel: "007" });
    expect((await inboxOf(admin))[0]).toMatchObject({
      type: "membership_request",
      refId: membership.id,
      body: "Nia Adeyemi asks to join Jacaranda Court as a resident, unit 007.",
    });
  });

  it("answers a current member with 409 and changes nothing", async () => {
    const { guard, community } = await makeEstate(server);
    const before = await guard.api.listMyMemberships();
    await expect(
      guard.api.joinCommunity({ inviteCode: community.inviteCode, unitLabel: "Z-9" }),
    ).rejects.toMatchObject({ status: 409 });
    expect(await guard.api.listMyMemberships()).toEqual(before);
  });

  it("makes one membership of simultaneous requests", async () => {
    const { community } = await makeEstate(server);
    const { api } = await signUp(server, "Nia Adeyemi");
    const join = () =>
      api.joinCommunity({ inviteCode: community.inviteCode }).then(
        () => 200,
        ({ status }) => status,
      );
    expect((await Promise.all([join(), join(), join()])).sort()).toEqual([200, 409, 409]);
  });

  it("allows ten wrong codes an hour, even when they come at once", async () => {
    const { community } = await makeEstate(server);
    const { api } = await signUp(server, "Nia Adeyemi");
    const guesses = Array.from({ length: 14 }, () =>
      api.joinCommunity({ inviteCode: "AAAAAAAA" }).catch(({ status }) => status),
    );
    expect((await Promise.all(guesses)).filter((status) => status === 422)).toHaveLength(10);
    const join = () => api.joinCommunity({ inviteCode: community.inviteCode });
    await expect(join()).rejects.toMatchObject({ status: 429, retryAfterSeconds: 3600 });
    server.clock.advance(HOUR);
    expect(await join()).toMatchObject({ status: "pending" });
  });

  it("takes only the new code after a rotation", async () => {
    const { admin, community, communityId } = await makeEstate(server);
    const { inviteCode } = await admin.api.rotateInviteCode({ communityId });
    expect((await recordOf(server, communityId)).at(-1)).toMatchObject({
      action: "invite_code_rotated",
    });
    const { api } = await signUp(server, "Nia Adeyemi");
    await expect(api.joinCommunity({ inviteCode: community.inviteCode })).rejects.toMatchObject({
      status: 422,
    });
    expect(await api.joinCommunity({ inviteCode })).toMatchObject({ communityId });
  });
});

describe("deciding", () => {
  it("approves with the admin's role and unit, once, and tells the member", async () => {
    const estate = await makeEstate(server);
    const { person, membershipId } = await askToJoin(server, estate, "Nia Adeyemi", "typo");
    const approve = () =>
      estate.admin.api.approveMembership({ membershipId, role: "guard", unitLabel: "" });
    expect(await approve()).toMatchObject({ status: "approved", role: "guard", unitLabel: "" });
    await expect(approve()).rejects.toMatchObject({ status: 409 });
    expect(await inboxOf(person)).toMatchObject([{ type: "membership_approved" }]);
    expect((await recordOf(server, estate.communityId)).slice(-2)).toMatchObject([
      { action: "membership_requested", actor_id: person.id, subject_id: membershipId },
      { action: "membership_approved", actor_id: estate.admin.id, subject_id: membershipId },
    ]);
  });

  it("lets nobody but the community's admin decide", async () => {
    const [estate, other] = [await makeEstate(server), await makeEstate(server)];
    const { person, membershipId } = await askToJoin(server, estate, "Nia Adeyemi");
    await expect(person.api.approveMembership({ membershipId })).rejects.toMatchObject({
      status: 403,
    });
    for (const { api } of [estate.guard, estate.resident, other.admin]) {
      await expect(api.approveMembership({ membershipId })).rejects.toMatchObject({ status: 404 });
    }
  });

  it("lets someone who was rejected ask again", async () => {
    const estate = await makeEstate(server);
    const { person, membershipId } = await askToJoin(server, estate, "Nia Adeyemi");
    await estate.admin.api.rejectMembership({ membershipId });
    expect(await inboxOf(person)).toMatchObject([{ type: "membership_rejected" }]);
    expect(
      await person.api.joinCommunity({ inviteCode: estate.community.inviteCode }),
    ).toMatchObject({ id: membershipId, status: "pending" });
  });

  it.each(["approved", "rejected"] as const)(
    "marks many as %s, and skips what isn't its own to decide",
    async (decision) => {
      const [estate, other] = [await makeEstate(server), await makeEstate(server)];
      const ours = [
        await askToJoin(server, estate, "Nia Adeyemi", "A-1"),
        await askToJoin(server, estate, "Tom Reed", "A-2"),
      ];
      const theirs = await askToJoin(server, other, "Lena Park");
      const membershipIds = [...ours, theirs, estate.resident].map(
        ({ membershipId }) => membershipId,
      );
      expect(
        await estate.admin.api.decideMemberships({
          communityId: estate.communityId,
          decision,
          membershipIds,
        }),
      ).toEqual({ decided: 2, skipped: 2 });
      for (const { person } of ours) {
        expect(await inboxOf(person)).toMatchObject([{ type: `membership_${decision}` }]);
      }
      expect((await theirs.person.api.listMyMemberships()).items).toMatchObject([
        { status: "pending" },
      ]);
    },
  );
});

describe("settings", () => {
  it("change only what is sent, and leave existing passes alone", async () => {
    const { admin, resident, community, communityId, makePass } = await makeEstate(server);
    const earlier = await makePass();
    const changes = { requiresPassApproval: true, timeZone: "Europe/London" };
    expect(await admin.api.updateCommunity({ communityId, ...changes })).toEqual({
      ...community,
      ...changes,
      country: "GB",
    });
    const { action, detail } = (await recordOf(server, communityId)).at(-1);
    expect([action, JSON.parse(detail).fields]).toEqual(["settings_changed", Object.keys(changes)]);
    expect(await resident.api.getPass({ passId: earlier.id })).toMatchObject({
      status: "approved",
    });
    expect(await makePass()).toMatchObject({ status: "pending" });
  });

  it.each(["name", "address", "timeZone"])("refuse a blank %s", async (field) => {
    const { admin, communityId } = await makeEstate(server);
    await expect(admin.api.updateCommunity({ communityId, [field]: " " })).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  });
});

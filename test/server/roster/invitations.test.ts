import { describe, expect, it } from "vitest";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import { askToJoin } from "@/test/server/communities/helpers";
import { signUp } from "@/test/support/estate";
import { NIA, serverWithRosters } from "./support";

const { server, sent, estateWith } = await serverWithRosters();

describe("accepting", () => {
  it("makes one approved resident of the unit, however many try the link", async () => {
    const { secret, waiting } = await estateWith(NIA);
    const people = [await signUp(server, "Adeyemi Nia"), await signUp(server, "Nia O. Adeyemi")];
    expect(JSON.stringify(await people[0]!.api.readInvitation({ secret }))).not.toContain(
      "Adeyemi",
    );
    const answers = await Promise.all(
      people.map(({ api }) => api.acceptInvitation({ secret }).catch((error) => error)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([409, "approved"]);
    expect(answers).toContainEqual(expect.objectContaining({ role: "resident", unitLabel: "A-1" }));
    expect(await waiting()).toEqual([]);
    expect(server.logLines.join()).not.toContain(secret);
  });

  it.each([
    ["guard", "Nia Adeyemi"],
    ["admin", "Nia Adeyemi"],
    ["resident", "Femi Adeyemi"],
  ])("leaves a %s named %s waiting for approval", async (role, fullName) => {
    const { api, communityId, secret } = await estateWith(`${NIA},,${role}`);
    const membership = await (await signUp(server, fullName)).api.acceptInvitation({ secret });
    expect([membership.status, membership.community.inviteCode]).toEqual(["pending", undefined]);
    expect((await api.listMembers({ communityId, status: "pending" })).items).toMatchObject([
      { role, fullName, invitedAs: "Nia Adeyemi" },
    ]);
  });

  it("works for 14 days, and a new import then renews it", async () => {
    const { secret, importRows, progress } = await estateWith(NIA);
    const { api } = await signUp(server, "Nia Adeyemi");
    server.clock.advance(14 * DAY - 1);
    expect(await api.readInvitation({ secret })).toMatchObject({
      communityName: "Jacaranda Court",
    });
    server.clock.advance(1);
    await expect(api.acceptInvitation({ secret })).rejects.toMatchObject({
      code: "invitation_expired",
    });
    expect(await progress()).toMatchObject({ expired: 1 });
    await importRows(NIA);
    expect(await api.acceptInvitation({ secret: (await sent())[0]?.secret })).toMatchObject({
      status: "approved",
    });
  });

  it("is not used up by someone who is a member already", async () => {
    const { resident, secret, waiting } = await estateWith(NIA);
    await expect(resident.api.acceptInvitation({ secret })).rejects.toMatchObject({
      code: "already_member",
    });
    expect(await waiting()).toHaveLength(1);
  });

  it("undoes no removal, and neither does another import", async () => {
    const { api, addMember, community, importRows, secret } = await estateWith(NIA);
    const nia = await addMember("Nia Adeyemi", "resident", "C-4");
    await api.removeMembership({ membershipId: nia.membershipId });
    await nia.api.joinCommunity({ inviteCode: community.inviteCode });
    expect(await nia.api.acceptInvitation({ secret })).toMatchObject({ status: "pending" });
    await api.rejectMembership({ membershipId: nia.membershipId });
    expect(await importRows(NIA)).toMatchObject({ invite: 0 });
  });

  it("stays used when a former member's later request is rejected", async () => {
    const { api, community, importRows, progress, secret } = await estateWith(NIA);
    const nia = await signUp(server, "Nia Adeyemi");
    const { id: membershipId } = await nia.api.acceptInvitation({ secret });
    await api.removeMembership({ membershipId });
    server.clock.advance(MINUTE);
    await nia.api.joinCommunity({ inviteCode: community.inviteCode });
    await api.rejectMembership({ membershipId });
    expect(await progress()).toMatchObject({ accepted: 1, withdrawn: 0 });
    expect(await importRows("A-1,Nia Adeyemi,nia@work.example")).toMatchObject({ invite: 0 });
  });

  it("is not needed by someone who joins with the invite code", async () => {
    const estate = await estateWith(NIA);
    const { membershipId } = await askToJoin(server, estate, "Nia Adeyemi", "a1");
    await estate.api.approveMembership({ membershipId });
    expect(await estate.progress()).toMatchObject({ sent: 0, accepted: 1 });
  });

  it("is not needed by those who are approved together", async () => {
    const others = ["A-2,Tom Reed,tom@example.com", "A-3,Lena Park,lena@example.com"];
    const estate = await estateWith(NIA, ...others);
    const requests = [
      await askToJoin(server, estate, "Nia Adeyemi", "a1"),
      await askToJoin(server, estate, "Lena Park", "A-3"),
    ];
    await estate.api.decideMemberships({
      communityId: estate.communityId,
      membershipIds: requests.map(({ membershipId }) => membershipId),
      decision: "approved",
    });
    expect(await estate.waiting()).toMatchObject([{ fullName: "Tom Reed" }]);
  });

  it.each(["is rejected", "withdraws"])(
    "by a stranger who then %s leaves the person free to be invited",
    async (ending) => {
      const { api, importRows, progress, secret } = await estateWith(
        "A-1,Nia Adeyemi,nai@example.com",
      );
      const stranger = await signUp(server, "Nai Smith");
      const { id: membershipId } = await stranger.api.acceptInvitation({ secret });
      if (ending === "withdraws") await stranger.api.leaveCommunity({ membershipId });
      else await api.rejectMembership({ membershipId });
      expect(await progress()).toMatchObject({ accepted: 0, withdrawn: 1 });
      await expect(stranger.api.acceptInvitation({ secret })).rejects.toMatchObject({
        status: 404,
      });

      expect(await importRows(NIA)).toMatchObject({ invite: 1, joined: 0 });
      const [corrected] = await sent();
      await stranger.api.requestDeletion();
      server.clock.advance(7 * DAY);
      await server.runJob("purge_accounts");
      const nia = await signUp(server, "Nia Adeyemi");
      expect(await nia.api.acceptInvitation({ secret: corrected?.secret })).toMatchObject({
        status: "approved",
      });
    },
  );
});

describe("an admin", () => {
  it("resends a new link, a minute apart and five times an hour", async () => {
    const { api, first, secret } = await estateWith(NIA);
    await expect(api.resendInvitation(first)).rejects.toMatchObject({
      status: 429,
      retryAfterSeconds: 60,
    });
    for (let again = 0; again < 4; again++) {
      server.clock.advance(MINUTE);
      await api.resendInvitation(first);
      expect(await sent()).toHaveLength(1);
    }
    server.clock.advance(MINUTE);
    await expect(api.resendInvitation(first)).rejects.toMatchObject({ status: 429 });
    await expect(api.readInvitation({ secret })).rejects.toMatchObject({ status: 404 });
  });

  it("withdraws an invitation, which only a resend brings back", async () => {
    const { api, first, secret, importRows } = await estateWith(NIA);
    const nia = await signUp(server, "Nia Adeyemi");
    await api.withdrawInvitation(first);
    await expect(nia.api.acceptInvitation({ secret })).rejects.toMatchObject({ status: 404 });
    expect(await importRows(NIA)).toMatchObject({ invite: 0, withdrawn: 1 });
    server.clock.advance(HOUR);
    await api.resendInvitation(first);
    expect(await nia.api.acceptInvitation({ secret: (await sent())[0]?.secret })).toMatchObject({
      status: "approved",
    });
  });

  it("can't touch another community's invitation", async () => {
    const { first } = await estateWith(NIA);
    const { api, communityId } = await estateWith();
    await expect(api.withdrawInvitation({ ...first, communityId })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe("a roster forgets", () => {
  it("someone who never joined, 90 days after their link expired", async () => {
    const { waiting } = await estateWith(NIA);
    server.clock.advance(104 * DAY);
    await server.runJob("tend_invitations");
    expect(await waiting()).toEqual([]);
  });

  it("a deleted user, in every community", async () => {
    const nia = await signUp(server, "Nia Adeyemi");
    await server.query("update identities set confirmed_at = now() where user_id = $1", [nia.id]);
    const [joined, ignored] = [
      await estateWith(NIA),
      await estateWith(`9,Nia Adeyemi,${nia.email}`),
    ];
    await nia.api.acceptInvitation({ secret: joined.secret });
    await nia.api.requestDeletion();
    server.clock.advance(7 * DAY);
    await server.runJob("purge_accounts");
    expect([(await joined.progress()).accepted, await ignored.waiting()]).toEqual([0, []]);
  });
});

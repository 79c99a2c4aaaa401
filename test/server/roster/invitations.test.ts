import { beforeEach, describe, expect, it, vi } from "vitest";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import { SendFailure } from "@/server/src/platform/senders";
import { askToJoin, membershipOf, recordOf } from "@/test/server/communities/helpers";
import { makeEstate, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { csv, HEADER } from "./files";

const server = await serverForFile({
  environment: { SMS_URL: "https://sms.example.com", SMS_COUNTRIES: "NG", SMS_DAILY_CAP: "2" },
});
const NIA = "A-1,Nia Adeyemi,nia@example.com";

// Each test starts with fresh sending limits.
beforeEach(() => server.clock.advance(DAY));

/** Works the queue, and gives the invitations that it sent. */
async function sent() {
  await server.drainJobs();
  return [...server.mails.splice(0), ...server.texts.splice(0)].flatMap((message) => {
    const secret = /https:\/\/gate\.example\.com\/app\/invitation#([\w-]{22})/.exec(
      message.text,
    )?.[1];
    return secret ? [{ ...message, secret }] : [];
  });
}

async function estateWith(...rows: string[]) {
  const estate = await makeEstate(server);
  const {
    communityId,
    admin: { api },
  } = estate;
  const importRows = (...lines: string[]) =>
    api.importRoster({ communityId, file: csv(HEADER, ...lines) });
  const waiting = async (query?: string) =>
    (await api.listInvitations({ communityId, query })).items;
  const progress = () => api.getRosterProgress({ communityId });
  if (rows.length > 0) await importRows(...rows);
  const messages = await sent();
  const first = { communityId, invitationId: (await waiting())[0]?.id };
  return {
    ...estate,
    api,
    importRows,
    waiting,
    progress,
    messages,
    first,
    secret: messages[0]?.secret,
  };
}

describe("importing", () => {
  it("changes nothing until it is confirmed", async () => {
    const { api, communityId, waiting } = await estateWith();
    const before = await recordOf(server, communityId);
    await api.previewRoster({ communityId, file: csv(HEADER, NIA) });
    expect([await waiting(), await sent(), await recordOf(server, communityId)]).toEqual([
      [],
      [],
      before,
    ]);
  });

  it("invites by e-mail, or else by SMS within the allowed countries, and shows progress", async () => {
    const { importRows, progress, waiting, communityId } = await estateWith();
    expect(
      await importRows(
        `${NIA},08031234567`,
        "A-2,Tom Reed,,08051234567",
        "A-3,Lena Park,,+447400123456",
      ),
    ).toMatchObject({ invite: 2, skipped: 1 });
    expect(await progress()).toMatchObject({ queued: 2, sent: 0 });
    const messages = await sent();
    expect(messages.map(({ to }) => to)).toEqual(["nia@example.com", "+2348051234567"]);
    expect(JSON.stringify(messages)).not.toMatch(/Adeyemi|Tom Reed|Okafor/);
    expect(await progress()).toMatchObject({ queued: 0, sent: 2 });
    expect(await waiting("reed")).toMatchObject([{ unitLabel: "A-2", state: "sent" }]);
    expect(JSON.stringify(await waiting())).not.toContain(messages[0]?.secret);
    expect((await recordOf(server, communityId)).at(-1)).toMatchObject({
      action: "roster_imported",
    });
  });

  it("duplicates nobody and changes no member, also when run twice at once", async () => {
    const { importRows, resident, guard } = await estateWith();
    const before = [await membershipOf(resident), await membershipOf(guard)];
    const rows = [
      NIA,
      "b12,Mrs Rosa Mendes,other@example.com,,admin",
      `Z-9,Gideon Bello,${guard.email}`,
    ];
    await Promise.all([importRows(...rows), importRows(...rows)]);
    expect(await importRows(...rows)).toMatchObject({ invite: 0, invited: 1, joined: 2 });
    expect(await sent()).toHaveLength(1);
    expect([await membershipOf(resident), await membershipOf(guard)]).toEqual(before);
  });

  it("knows a member by their profile's phone or e-mail, and one with no unit by name", async () => {
    const { importRows, resident } = await estateWith();
    await resident.api.updateMe({ phone: "+2348071234567", contactEmail: "rosa@example.org" });
    for (const row of [
      "Flat 12B,Rosa Mendes,new@example.com,08071234567",
      "Flat 12B,R. Mendes,rosa@example.org",
      ",Gideon Bello,gideon@example.org,,guard",
    ]) {
      expect(await importRows(row)).toMatchObject({ invite: 0, joined: 1 });
    }
    expect(await importRows("C-3,Tom Reed,rosa@example.org")).toMatchObject({ skipped: 1 });
  });

  it("gives a shared address one invitation, in whatever order the rows come", async () => {
    const rows = [
      NIA,
      "A-1,Femi Adeyemi,nia@example.com,08031234567",
      "A-1,Dayo Adeyemi,nia@example.com",
    ];
    const { importRows, messages } = await estateWith(...rows);
    expect(messages.map(({ to }) => to)).toEqual(["nia@example.com", "+2348031234567"]);
    expect(await importRows(...rows.reverse())).toMatchObject({
      invite: 0,
      invited: 2,
      skipped: 1,
    });
  });

  it("corrects a unit quietly, and a mistyped address with a new link", async () => {
    const { importRows, waiting, secret } = await estateWith("A-7,Nia Adeyemi,nai@example.com");
    expect(await importRows("A-1,Nia Adeyemi,nai@example.com")).toMatchObject({ update: 1 });
    expect(await sent()).toEqual([]);
    await importRows(NIA);
    expect(await sent()).toMatchObject([{ to: "nia@example.com" }]);
    expect(await waiting()).toMatchObject([{ unitLabel: "A-1", sentTo: "nia@example.com" }]);
    const stranger = await signUp(server, "Nai Smith");
    await expect(stranger.api.acceptInvitation({ secret })).rejects.toMatchObject({ status: 404 });
  });

  it("holds texts past the daily cap until the next day", async () => {
    const { messages, progress } = await estateWith(
      ...[1, 2, 3].map((home) => `${home},Person ${home},,0803123456${home}`),
    );
    expect([messages.length, (await progress()).held]).toEqual([2, 1]);
    server.clock.advance(DAY);
    await server.runJob("tend_invitations");
    expect([(await sent()).length, (await progress()).sent]).toEqual([1, 3]);
  });

  it("shows an address that the mail server refuses for good", async () => {
    const { importRows, waiting } = await estateWith();
    await importRows(NIA);
    vi.spyOn(server.platform.senders, "mail").mockRejectedValueOnce(new SendFailure("550", true));
    expect(await sent()).toEqual([]);
    expect(await waiting()).toMatchObject([{ state: "refused" }]);
  });
});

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

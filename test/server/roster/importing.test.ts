import { describe, expect, it, vi } from "vitest";
import { DAY } from "@/domain/common/time";
import { SendFailure } from "@/server/src/platform/senders";
import { membershipOf, recordOf } from "@/test/server/communities/helpers";
import { signUp } from "@/test/support/estate";
import { csv, HEADER } from "./files";
import { NIA, serverWithRosters } from "./support";

const { server, sent, estateWith } = await serverWithRosters();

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

  it("invites a new person at the address of one who joined and left", async () => {
    const { importRows, secret } = await estateWith("A-1,Nia Adeyemi,flat1@example.com");
    const { api } = await signUp(server, "Nia Adeyemi");
    await api.leaveCommunity({ membershipId: (await api.acceptInvitation({ secret })).id });
    const successor = "A-1,Tom Reed,flat1@example.com";
    expect(await importRows(successor)).toMatchObject({ invite: 1, joined: 0 });
    expect(await importRows(successor)).toMatchObject({ invite: 0, invited: 1 });
    expect(await sent()).toMatchObject([{ to: "flat1@example.com" }]);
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

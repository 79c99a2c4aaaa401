import { describe, expect, onTestFinished, test } from "vitest";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import { makeEstate, PASSWORD } from "@/test/support/estate";
import { startServer } from "@/test/support/server";
import {
  codeSentTo,
  everythingSealed,
  refusalOf,
  sentTo,
  signUpConfirmed,
  statusOf,
  WITH_SMS,
} from "./support";

const SIGN_IN_PHONE = "+447400555123";
const PROFILE = {
  phone: "+61491570156",
  contactEmail: "zenobia@example.org",
  address: { unit: "Loft 9", street: "3 Quince Walk", city: "Ballarat" },
};

/** An estate in which Zenobia lives, with one pass that was used and one that is still to come. */
async function household() {
  const server = await startServer({ environment: WITH_SMS });
  onTestFinished(() => server.close());
  const estate = await makeEstate(server);
  const person = await signUpConfirmed(server, "Zenobia Quarrington", PROFILE);
  const host = await estate.addMember(person, "resident", "C-7");
  await host.api.offerPhone({ phone: SIGN_IN_PHONE, password: PASSWORD });
  await host.api.confirmPhone({ code: await codeSentTo(server, SIGN_IN_PHONE) });
  await host.api.registerDevice({ platform: "android", token: "zenobias-push-token" });

  const used = await estate.makePass(
    { visitors: [{ name: "Tom Reed", vehiclePlate: "KJA 482" }] },
    host,
  );
  await estate.guard.api.checkIn({ passId: used.id, visitorId: used.visitors[0]!.id });
  server.clock.advance(5 * HOUR);
  const open = await estate.makePass({}, host);
  const signIn = async () => {
    const signedIn = await server.client().signIn({ email: host.email, password: PASSWORD });
    return { ...signedIn, api: server.client(() => signedIn.accessToken) };
  };
  return { server, estate, host, used, open, signIn };
}

describe("a deletion request", () => {
  test("at once ends sign-ins, device tokens, memberships and open passes", async () => {
    const { server, estate, host, open, signIn } = await household();
    const otherDevice = await signIn();
    expect(await host.api.requestDeletion()).toEqual({ deletionRequestedAt: server.clock.in(0) });

    expect(await statusOf(host.api.getMe())).toBe(401);
    expect(await statusOf(server.client().refresh(otherDevice))).toBe(401);
    expect(await server.query("select from device_tokens")).toEqual([]);
    const { items } = await estate.admin.api.listMembers({ communityId: estate.communityId });
    expect(items.map(({ userId }) => userId)).not.toContain(host.id);
    expect((await estate.admin.api.getPass({ passId: open.id })).status).toBe("cancelled");
    expect((await sentTo(server, host.email)).at(-1)).toContain("will be deleted in 7 days");
  });

  test("is not refused to a last admin, and the gate keeps working", async () => {
    const { estate, open } = await household();
    await estate.admin.api.requestDeletion();
    const visitor = { passId: open.id, visitorId: open.visitors[0]!.id };
    expect(await statusOf(estate.guard.api.checkIn(visitor))).toBe(200);
  });

  test("leaves a sign-in that can only keep the account, which revives nothing", async () => {
    const { server, host, open, signIn } = await household();
    const { deletionRequestedAt } = await host.api.requestDeletion();
    server.clock.advance(6 * DAY);
    const { api, user } = await signIn();
    expect(user.deletionRequestedAt).toBe(deletionRequestedAt);
    expect((await refusalOf(api.listMyMemberships())).code).toBe("deletion_requested");

    expect((await api.keepAccount()).deletionRequestedAt).toBeNull();
    expect((await api.listMyMemberships()).items).toMatchObject([{ status: "removed" }]);
    expect((await api.getPass({ passId: open.id })).status).toBe("cancelled");
    server.clock.advance(2 * DAY);
    await server.runJob("purge_accounts");
    expect((await signIn()).user.fullName).toBe(host.fullName);
  });

  test("keeps its date when it is made again", async () => {
    const { server, host, signIn } = await household();
    const first = await host.api.requestDeletion();
    server.clock.advance(DAY);
    expect(await (await signIn()).api.requestDeletion()).toEqual(first);
  });
});

describe("the purge", () => {
  test("comes after 7 days, and frees the address", async () => {
    const { server, host, signIn } = await household();
    await host.api.requestDeletion();
    server.clock.advance(7 * DAY - 1);
    await server.runJob("purge_accounts");
    const { api } = await signIn();

    server.clock.advance(1);
    await Promise.all([server.runJob("purge_accounts"), server.runJob("purge_accounts")]);
    expect(await statusOf(api.keepAccount())).toBe(401);
    expect(await statusOf(signIn())).toBe(401);
    const again = await server.client().signUp({ email: host.email, password: PASSWORD });
    expect(again.user.id).not.toBe(host.id);
  });

  test("leaves nothing of the user that decrypts, and their passes as Deleted user", async () => {
    const { server, estate, host, used } = await household();
    await host.api.updateMe(PROFILE, { idempotencyKey: "own record" });
    await host.api.requestDeletion();
    server.clock.advance(7 * DAY - MINUTE);
    // Unsent mail, live codes and a guard's stored answer all hold something of theirs.
    await server.client().requestPasswordReset({ email: host.email });
    await server.client().requestPhoneCode({ phone: SIGN_IN_PHONE });
    const visitor = { passId: used.id, visitorId: used.visitors[0]!.id };
    const checkOut = () => estate.guard.api.checkOut(visitor, { idempotencyKey: "late exit" });
    expect((await checkOut()).hostName).toBe(host.fullName);

    const details = new RegExp(
      `zenobia|quarrington|${host.email}|491570156|7400555123|Loft 9|Quince|Ballarat`,
      "i",
    );
    const traces = async () =>
      (await everythingSealed(server)).filter((text) => details.test(text));
    const tables = (await traces()).map((text) => text.split(".")[0]);
    expect(tables).toEqual(
      expect.arrayContaining(["challenges", "identities", "outbox", "retry_records", "users"]),
    );

    server.clock.advance(MINUTE);
    await server.runJob("purge_accounts");
    expect(await traces()).toEqual([]);
    expect((await checkOut()).hostName).toBe("Deleted user");
    expect(await estate.admin.api.getPass({ passId: used.id })).toMatchObject({
      hostName: "Deleted user",
      unitLabel: "C-7",
      startAt: used.startAt,
      visitors: [{ name: "Tom Reed", vehiclePlate: "KJA 482", checkedInAt: expect.any(String) }],
    });
    const inbox = JSON.stringify(await estate.admin.api.listNotifications());
    expect(inbox).toContain("Deleted user");
    expect(inbox).not.toMatch(details);
    await expect(server.runCommand("verify-record")).resolves.toBeTypeOf("string");
  });
});

test("the download holds all of the user's data, and nobody else's passes", async () => {
  const { estate, host, used } = await household();
  await estate.makePass({ purpose: "A neighbour's party" });
  for (let pass = 0; pass < 60; pass++) await estate.makePass({}, host);
  await host.api.createRegular({
    ...estate.draft(),
    visitor: { name: "Grace Udo" },
    days: [5],
    from: "08:00",
    to: "12:00",
    until: "2027-06-01",
  });

  const text = await host.api.downloadMyData();
  const file = JSON.parse(text);
  expect(file).toMatchObject({
    user: { ...PROFILE, fullName: host.fullName, signInEmail: host.email },
    memberships: [{ unitLabel: "C-7" }],
    regulars: [{ visitor: { name: "Grace Udo" } }],
    mailChoices: { kinds: expect.any(Array) },
    signIns: [{ current: true }],
    notifications: [{ type: "check_in" }, { type: "membership_approved" }],
  });
  expect(file.passes).toHaveLength(62);
  expect(file.passes.at(-1).id).toBe(used.id);
  expect(text).not.toMatch(new RegExp(`neighbour|argon2|${estate.community.inviteCode}`));
});

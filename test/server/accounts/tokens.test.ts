import { describe, expect, test } from "vitest";
import type { Tokens } from "@/domain/accounts/types";
import { DAY, MINUTE } from "@/domain/common/time";
import { PASSWORD } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { newEmail, statusOf } from "./support";

const server = await serverForFile();
const anyone = server.client();
const holding = (tokens: Tokens) => server.client(() => tokens.accessToken);

async function twoDevices() {
  const credentials = { email: newEmail(), password: PASSWORD, deviceSecret: "d".repeat(43) };
  return [await anyone.signUp(credentials), await anyone.signIn(credentials)] as const;
}

describe("tokens", () => {
  test("have 256 bits, and neither stands in for the other", async () => {
    const [{ accessToken, refreshToken }] = await twoDevices();
    expect(Buffer.from(accessToken, "base64url")).toHaveLength(32);
    expect(Buffer.from(refreshToken, "base64url")).toHaveLength(32);
    expect(await statusOf(server.client(() => refreshToken).getMe())).toBe(401);
    expect(await statusOf(anyone.refresh({ refreshToken: accessToken }))).toBe(401);
  });

  test("give access for 15 minutes", async () => {
    const [tokens] = await twoDevices();
    server.clock.advance(15 * MINUTE - 1);
    expect(await statusOf(holding(tokens).getMe())).toBe(200);
    server.clock.advance(1);
    expect(await statusOf(holding(tokens).getMe())).toBe(401);
  });

  test("end with their sign-in after 30 days, however lately refreshed", async () => {
    const [first] = await twoDevices();
    server.clock.advance(30 * DAY - MINUTE);
    const last = await anyone.refresh(first);
    server.clock.advance(MINUTE);
    expect(await statusOf(holding(last).getMe())).toBe(401);
    expect(await statusOf(anyone.refresh(last))).toBe(401);
  });
});

describe("refresh", () => {
  test("the reply is lost and the app retries: still signed in", async () => {
    const [first] = await twoDevices();
    await anyone.refresh(first);
    await anyone.refresh(first);
    const kept = await anyone.refresh(first);
    expect(kept.refreshToken).not.toBe(first.refreshToken);
    expect(await statusOf(holding(await anyone.refresh(kept)).getMe())).toBe(200);
  });

  test("of two replies that cross, either can be kept", async () => {
    const [first] = await twoDevices();
    const [early] = await Promise.all([anyone.refresh(first), anyone.refresh(first)]);
    expect(await statusOf(anyone.refresh(early))).toBe(200);
  });

  test("reuse after the successor was used ends that sign-in, and no other", async () => {
    const [first, otherDevice] = await twoDevices();
    const third = await anyone.refresh(await anyone.refresh(first));
    expect(await statusOf(anyone.refresh(first))).toBe(401);
    expect(await statusOf(holding(third).getMe())).toBe(401);
    expect(await statusOf(anyone.refresh(third))).toBe(401);
    expect(await statusOf(holding(otherDevice).getMe())).toBe(200);
  });

  test("a copy that was traded beside the original ends the sign-in", async () => {
    const [first] = await twoDevices();
    const [owners, copy] = [await anyone.refresh(first), await anyone.refresh(first)];
    const copysNext = await anyone.refresh(copy);
    expect(await statusOf(anyone.refresh(owners))).toBe(401);
    expect(await statusOf(holding(copysNext).getMe())).toBe(401);
  });
});

describe("devices", () => {
  test("signing out ends both tokens of this device alone", async () => {
    const [here, there] = await twoDevices();
    await holding(here).signOut();
    expect(await statusOf(holding(here).getMe())).toBe(401);
    expect(await statusOf(anyone.refresh(here))).toBe(401);
    expect(await statusOf(holding(there).getMe())).toBe(200);
  });

  test("are listed newest first, and each can be ended by its owner only", async () => {
    const [here, there] = await twoDevices();
    const [stranger] = await twoDevices();
    const { items } = await holding(here).listSignIns();
    expect(items.map(({ current }) => current)).toEqual([false, true]);

    const signInId = items[0]!.id;
    expect(await statusOf(holding(stranger).endSignIn({ signInId }))).toBe(404);
    await holding(here).endSignIn({ signInId });
    expect(await statusOf(holding(there).getMe())).toBe(401);
  });

  test("all the others can be ended at once", async () => {
    const [here] = await twoDevices();
    await holding(here).endOtherSignIns();
    expect((await holding(here).listSignIns()).items).toMatchObject([{ current: true }]);
  });
});

test("the sweep clears what is spent, and nothing that still works", async () => {
  await twoDevices();
  await statusOf(anyone.signIn({ email: newEmail(), password: "wrong" }));
  server.clock.advance(366 * DAY);
  const fresh = await anyone.signUp({ email: newEmail(), password: PASSWORD });
  await server.runJob("sweep_accounts");

  const left = {
    sign_ins: 1,
    access_tokens: 1,
    refresh_tokens: 1,
    challenges: 1,
    known_devices: 0,
    password_guesses: 0,
  };
  for (const [table, rows] of Object.entries(left)) {
    expect(await server.query(`select from ${table}`), table).toHaveLength(rows);
  }
  expect(await statusOf(holding(fresh).getMe())).toBe(200);
});

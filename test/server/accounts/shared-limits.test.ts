import { expect, test } from "vitest";
import { HOUR } from "@/domain/common/time";
import { ADDRESS_LIMITS } from "@/server/src/accounts/address-limits";
import { contextOf } from "@/server/src/platform/context";
import { type Limit, spend } from "@/server/src/platform/limits";
import { PASSWORD } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import type { TestServer } from "@/test/support/server";
import { codeSentTo, newEmail, newPhone, statusOf, unlike, WITH_SMS } from "./support";

const first = await serverForFile({ environment: WITH_SMS });
const behindProxy = await serverForFile({
  environment: { ...first.environment, TRUSTED_PROXIES: "127.0.0.1" },
  clock: first.clock,
});
const inTurn = (turn: number) => (turn % 2 ? first : behindProxy).client();

async function exhaust(limit: Limit) {
  first.clock.advance(HOUR);
  const ctx = contextOf(first.platform);
  for (let count = 0; count < limit.most; count++) await spend(ctx, limit, "127.0.0.1");
}

test("two servers count wrong passwords together", async () => {
  const statuses = [];
  for (let turn = 0; turn < 12; turn++) {
    statuses.push(await statusOf(inTurn(turn).signIn({ email: "a@example.com", password: "x" })));
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test("two servers count sent codes and tries together", async () => {
  const phone = newPhone();
  const { challengeId } = await inTurn(0).requestPhoneCode({ phone });
  expect(await statusOf(inTurn(1).requestPhoneCode({ phone }))).toBe(429);

  const code = await codeSentTo(first, phone);
  for (let turn = 0; turn < 5; turn++) {
    await statusOf(inTurn(turn).verifyPhoneCode({ challengeId, code: unlike(code) }));
  }
  expect(await statusOf(inTurn(1).verifyPhoneCode({ challengeId, code }))).toBe(422);
});

test("300 honest sign-ups in an hour from one address pass, each with its code", async () => {
  first.clock.advance(HOUR);
  for (let round = 0; round < 30; round++) {
    await Promise.all(
      Array.from({ length: 10 }, (_, turn) =>
        inTurn(turn).signUp({ email: newEmail(), password: PASSWORD }),
      ),
    );
  }
  await first.drainJobs();
  expect(first.mails).toHaveLength(300);
}, 120_000);

test("an address has a limit, and only a configured proxy can name another", async () => {
  await exhaust(ADDRESS_LIMITS.signUps);
  const forwardedBy = async ({ app }: TestServer) => {
    const reply = await app.inject({
      method: "POST",
      url: "/auth/signup",
      headers: { "x-forwarded-for": "203.0.113.9" },
      payload: { email: newEmail(), password: PASSWORD },
    });
    return reply.statusCode;
  };
  expect(await forwardedBy(first)).toBe(429);
  expect(await forwardedBy(behindProxy)).toBe(200);
});

test("wrong passwords from the estate's Wi-Fi don't lock out the gate's phone", async () => {
  await exhaust(ADDRESS_LIMITS.wrongPasswords);
  const guard = { email: newEmail(), password: PASSWORD };
  const onGatePhone = { ...guard, deviceSecret: "g".repeat(43) };
  await first.client().signUp(onGatePhone);
  expect(await statusOf(first.client().signIn(guard))).toBe(429);
  expect(await statusOf(first.client().signIn(onGatePhone))).toBe(200);
});

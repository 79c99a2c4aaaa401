import { describe, expect, onTestFinished, test } from "vitest";
import { DAY, HOUR, MINUTE, SECOND } from "@/domain/common/time";
import { signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { startServer } from "@/test/support/server";
import {
  codeSentTo,
  newPhone,
  refusalOf,
  sentTo,
  signInByPhone,
  statusOf,
  unlike,
  WITH_SMS,
} from "./support";

const server = await serverForFile({ environment: WITH_SMS });
const anyone = server.client();

async function challenge(phone = newPhone()) {
  const { challengeId } = await anyone.requestPhoneCode({ phone });
  return { challengeId, code: await codeSentTo(server, phone) };
}

async function miss(times: number, { challengeId, code }: { challengeId: string; code: string }) {
  for (let attempt = 0; attempt < times; attempt++) {
    const refusal = await refusalOf(anyone.verifyPhoneCode({ challengeId, code: unlike(code) }));
    expect(refusal.fields).toEqual({ code: "That code is not right" });
  }
}

async function clientOf(environment: Record<string, string>) {
  const other = await startServer({ environment, clock: server.clock });
  onTestFinished(() => other.close());
  return other.client();
}

describe("signing in by phone", () => {
  test("a request gives no tokens, and answers alike for a known and a new number", async () => {
    const known = newPhone();
    await signInByPhone(server, known);
    for (const phone of [known, newPhone()]) {
      expect(await anyone.requestPhoneCode({ phone })).toEqual({ challengeId: expect.any(String) });
      expect(await codeSentTo(server, phone)).toMatch(/^\d{6}$/);
    }
  });

  test("+61 0491 570 156 and +61491570156 are one account", async () => {
    const first = await signInByPhone(server, "+61491570156", "+61 0491 570 156");
    const second = await signInByPhone(server, "+61491570156");
    expect(second.user).toMatchObject({ id: first.user.id, signInPhone: "+61491570156" });
  });

  test("never merges with an account whose profile has the number", async () => {
    const phone = newPhone();
    const { id } = await signUp(server, "Rosa Mendes", { phone });
    expect((await signInByPhone(server, phone)).user.id).not.toBe(id);
  });

  test("a number that can't exist is refused", async () => {
    const refusal = await refusalOf(anyone.requestPhoneCode({ phone: "+44 12" }));
    expect(refusal.fields).toHaveProperty("phone");
  });
});

describe("a one-time code", () => {
  test.each([" ", "-"])("pasted with %j in its middle is read without it", async (gap) => {
    const { challengeId, code } = await challenge();
    const pasted = code.slice(0, 3) + gap + code.slice(3);
    expect(await statusOf(anyone.verifyPhoneCode({ challengeId, code: pasted }))).toBe(200);
  });

  test("works once, also when it is sent twice at once", async () => {
    const sent = await challenge();
    const statuses = await Promise.all([1, 2].map(() => statusOf(anyone.verifyPhoneCode(sent))));
    expect(statuses.sort()).toEqual([200, 422]);
  });

  test("works for five minutes", async () => {
    const [inTime, late] = [await challenge(), await challenge()];
    server.clock.advance(5 * MINUTE - 1);
    expect(await statusOf(anyone.verifyPhoneCode(inTime))).toBe(200);
    server.clock.advance(1);
    expect((await refusalOf(anyone.verifyPhoneCode(late))).message).toMatch(/no longer works/);
  });

  test("gives way to a newer one", async () => {
    const phone = newPhone();
    const old = await challenge(phone);
    server.clock.advance(MINUTE);
    await challenge(phone);
    expect(await statusOf(anyone.verifyPhoneCode(old))).toBe(422);
  });

  test("has five tries", async () => {
    const [lucky, unlucky] = [await challenge(), await challenge()];
    await miss(4, lucky);
    expect(await statusOf(anyone.verifyPhoneCode(lucky))).toBe(200);
    await miss(5, unlucky);
    expect(await statusOf(anyone.verifyPhoneCode(unlucky))).toBe(422);
  });

  test("shares ten tries an hour with the recipient's other codes", async () => {
    const phone = newPhone();
    for (const tries of [5, 5]) {
      await miss(tries, await challenge(phone));
      server.clock.advance(MINUTE);
    }
    const refusal = await refusalOf(anyone.verifyPhoneCode(await challenge(phone)));
    expect(refusal.message).toBe("Too many wrong codes. Try again in 58 minutes.");
    server.clock.advance(58 * MINUTE);
    expect(await statusOf(anyone.verifyPhoneCode(await challenge(phone)))).toBe(200);
  });
});

describe("sending codes", () => {
  test("keeps them 60 seconds apart and to five an hour, not counting refusals", async () => {
    const phone = newPhone();
    for (let sent = 1; sent < 5; sent++) {
      await anyone.requestPhoneCode({ phone });
      server.clock.advance(59 * SECOND);
      const refusal = await refusalOf(anyone.requestPhoneCode({ phone }));
      expect(refusal).toMatchObject({ status: 429, retryAfterSeconds: 1 });
      server.clock.advance(SECOND);
    }
    await anyone.requestPhoneCode({ phone });
    server.clock.advance(MINUTE);
    expect((await refusalOf(anyone.requestPhoneCode({ phone }))).message).toMatch(/in 55 minutes/);
    expect(await sentTo(server, phone)).toHaveLength(5);
    server.clock.advance(HOUR);
    expect(await statusOf(anyone.requestPhoneCode({ phone }))).toBe(200);
  });

  test("keeps to the daily cap and the countries of the settings", async () => {
    const api = await clientOf({ ...WITH_SMS, SMS_DAILY_CAP: "2", SMS_COUNTRIES: "GB,NG" });
    const request = (phone = newPhone()) => statusOf(api.requestPhoneCode({ phone }));
    expect(await api.getSignInOptions()).toEqual({
      phoneSignIn: true,
      phoneCountries: [
        { code: "NG", name: "Nigeria", callingCode: "+234" },
        { code: "GB", name: "United Kingdom", callingCode: "+44" },
      ],
    });
    expect(await request("+61491570156")).toBe(422);
    expect([await request(), await request(), await request()]).toEqual([200, 200, 429]);
    server.clock.advance(DAY);
    expect(await request()).toBe(200);
  });

  test("is not offered where no SMS service is set", async () => {
    const api = await clientOf({});
    expect((await api.getSignInOptions()).phoneSignIn).toBe(false);
    expect(await statusOf(api.requestPhoneCode({ phone: newPhone() }))).toBe(409);
  });
});

import { describe, expect, test } from "vitest";
import { DAY, MINUTE } from "@/domain/common/time";
import { networkOf } from "@/server/src/accounts/address-limits";
import { MOST_PASSWORD_REQUESTS, queued } from "@/server/src/accounts/passwords";
import { PASSWORD, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { newEmail, OTHER_PASSWORD, refusalOf, sentTo, signUpConfirmed, statusOf } from "./support";

const server = await serverForFile();
const anyone = server.client();
const GATE_PHONE = "g".repeat(43);

async function guessWrong(times: number, email: string, deviceSecret?: string) {
  for (let guess = 0; guess < times; guess++) {
    expect(await statusOf(anyone.signIn({ email, password: "wrong", deviceSecret }))).toBe(401);
  }
}

describe("choosing a password", () => {
  test.each(["elephant tub", "ünïcödé 合言葉 🗝️🗝️", "482916305718", `${"🦉".repeat(120)} at dusk`])(
    "takes %j, with no rules of composition",
    async (password) => {
      expect(await statusOf(anyone.signUp({ email: newEmail(), password }))).toBe(200);
    },
  );

  test.each([
    ["elephanttub", /at least 12/],
    ["🦉🦊🐝🐢🦀🐙", /at least 12/],
    [`${"long ".repeat(25)}tail`, /at most 128/],
    ["password1234", /too common/],
    ["Password123456!", /too common/],
    ["qwertyuiop12", /too common/],
    ["123456789012", /too common/],
    ["iloveyouiloveyou", /too common/],
    ["aaaaaaaaaaaaa", /too common/],
    ["Gatelight2027", /too common/],
    [" ".repeat(12), /too common/],
  ])("refuses %j", async (password, reason) => {
    const refusal = await refusalOf(anyone.signUp({ email: newEmail(), password }));
    expect(refusal.fields?.password).toMatch(reason);
  });

  test("stores Argon2id with 19 MiB, two passes and one lane", async () => {
    const { id } = await signUp(server, "Rosa Mendes");
    const [{ sealed }] = await server.query("select sealed from passwords where user_id = $1", [
      id,
    ]);
    expect(server.platform.vault.open(sealed)).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe("signing in", () => {
  test("ignores the address's case and spaces, and how a keyboard spells an accent", async () => {
    const password = "café on the corner";
    const { user } = await anyone.signUp({ email: " Ana@Example.com", password });
    const again = { email: "ANA@example.COM ", password: password.normalize("NFD") };
    expect((await anyone.signIn(again)).user).toEqual(user);
    expect(user).toMatchObject({ signInEmail: "ana@example.com", fullName: "" });
  });

  test("an address has one account, also when two sign up at once", async () => {
    const credentials = { email: newEmail(), password: PASSWORD };
    const statuses = await Promise.all([1, 2, 3].map(() => statusOf(anyone.signUp(credentials))));
    expect(statuses.sort()).toEqual([200, 409, 409]);
  });

  test("answers alike for an unknown address and a wrong password, back-off included", async () => {
    const { email } = await signUp(server, "Rosa Mendes");
    const unknown = newEmail();
    const answerFor = async (email: string) => {
      const refusal = await refusalOf(anyone.signIn({ email, password: "wrong" }));
      return [refusal.status, refusal.toBody()];
    };
    for (let guess = 0; guess < 11; guess++) {
      expect(await answerFor(unknown)).toEqual(await answerFor(email));
    }
  });
});

describe("guessing", () => {
  test("backs off from the tenth wrong password, for 1 to 15 minutes", async () => {
    const { email } = await signUp(server, "Rosa Mendes");
    await guessWrong(9, email);
    for (const minutes of [1, 2, 4, 8, 15, 15]) {
      await guessWrong(1, email);
      expect(await refusalOf(anyone.signIn({ email, password: PASSWORD }))).toMatchObject({
        status: 429,
        retryAfterSeconds: minutes * 60,
        message: expect.stringContaining(`Try again in ${minutes} minute`),
      });
      server.clock.advance(minutes * MINUTE);
    }
    await anyone.signIn({ email, password: PASSWORD });
    await guessWrong(10, email);
  });

  test("forgets wrong passwords after a day", async () => {
    const email = newEmail();
    await guessWrong(10, email);
    server.clock.advance(DAY);
    await guessWrong(10, email);
  });

  test("lets only ten of many parallel guesses through", async () => {
    const { email } = await signUp(server, "Rosa Mendes");
    const statuses = await Promise.all(
      Array.from({ length: 30 }, () => statusOf(anyone.signIn({ email, password: "wrong" }))),
    );
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);
  });

  test("spares a device that signed in before, also after it signed out", async () => {
    const guard = { email: newEmail(), password: PASSWORD };
    const { accessToken } = await anyone.signUp({ ...guard, deviceSecret: GATE_PHONE });
    await server.client(() => accessToken).signOut();
    await guessWrong(10, guard.email);

    expect(await statusOf(anyone.signIn({ ...guard, deviceSecret: GATE_PHONE }))).toBe(200);
    expect(await statusOf(anyone.signIn({ ...guard, deviceSecret: "n".repeat(43) }))).toBe(429);
  });

  test("a device is known only to the accounts that used it, and has its own back-off", async () => {
    const guard = { email: newEmail(), password: PASSWORD, deviceSecret: GATE_PHONE };
    await anyone.signUp(guard);
    const other = await signUp(server, "Rosa Mendes");
    await guessWrong(10, other.email);
    expect(await statusOf(anyone.signIn({ ...guard, email: other.email }))).toBe(429);

    await guessWrong(10, guard.email, GATE_PHONE);
    expect(await statusOf(anyone.signIn(guard))).toBe(429);
  });
});

describe("changing the password", () => {
  test("needs the current one, and backs off like a sign-in", async () => {
    const { api } = await signUp(server, "Rosa Mendes");
    const change = { currentPassword: "wrong", password: OTHER_PASSWORD };
    for (let guess = 0; guess < 10; guess++) {
      expect((await refusalOf(api.changePassword(change))).fields).toHaveProperty(
        "currentPassword",
      );
    }
    expect(await statusOf(api.changePassword(change))).toBe(429);
  });

  test("ends the other sign-ins and tells the owner", async () => {
    const { api, email } = await signUpConfirmed(server, "Rosa Mendes");
    const other = await anyone.signIn({ email, password: PASSWORD });
    await api.changePassword({ currentPassword: PASSWORD, password: OTHER_PASSWORD });

    expect(await statusOf(api.getMe())).toBe(200);
    expect(await statusOf(anyone.refresh(other))).toBe(401);
    expect(await statusOf(anyone.signIn({ email, password: PASSWORD }))).toBe(401);
    expect(await statusOf(anyone.signIn({ email, password: OTHER_PASSWORD }))).toBe(200);
    expect((await sentTo(server, email)).at(-1)).toContain("Your password was changed");
  });

  test("leaves no retry record, whose quick hash would cover the passwords", async () => {
    const { api, id } = await signUp(server, "Rosa Mendes");
    const change = { currentPassword: PASSWORD, password: OTHER_PASSWORD };
    await api.changePassword(change, { idempotencyKey: "one" });
    expect(await server.query("select from retry_records where user_id = $1", [id])).toEqual([]);
  });
});

test("a full queue refuses at once, holds up nothing else, and recovers", async () => {
  const { api, email } = await signUp(server, "Gideon Bello");
  let finish = () => {};
  const held = new Promise<void>((resolve) => (finish = resolve));
  const flood = Array.from(
    { length: MOST_PASSWORD_REQUESTS },
    queued(() => held),
  );

  const refusal = await refusalOf(anyone.signIn({ email, password: PASSWORD }));
  expect(refusal).toMatchObject({ status: 429, retryAfterSeconds: 5 });
  expect(await statusOf(api.getMe())).toBe(200);

  finish();
  await Promise.all(flood);
  expect(await statusOf(anyone.signIn({ email, password: PASSWORD }))).toBe(200);
});

test.each([
  ["203.0.113.9", "203.0.113.9"],
  ["::ffff:203.0.113.9", "203.0.113.9"],
  ["2001:db8:1:2:3:4:5:6", "2001:db8:1:2"],
  ["2001:0DB8::7", "2001:db8:0:0"],
  ["::1", "0:0:0:0"],
])("%s counts as the network %s", (address, network) => {
  expect(networkOf(address)).toBe(network);
});

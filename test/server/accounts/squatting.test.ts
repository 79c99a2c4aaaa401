import { expect, test } from "vitest";
import { PASSWORD, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { resetFor } from "./reset-code";
import {
  codeSentTo,
  newEmail,
  newPhone,
  OTHER_PASSWORD,
  signUpConfirmed,
  statusOf,
  unlike,
  WITH_SMS,
} from "./support";

/* Somebody signed up with an address that isn't theirs, by a slip or on purpose. */

const server = await serverForFile({ environment: WITH_SMS });
const anyone = server.client();

async function withAddressTakenBack() {
  const squatter = await signUp(server, "Sam Squatter");
  const { email } = squatter;
  const { user } = await anyone.resetPassword({
    ...(await resetFor(server, email)),
    newAccount: true,
  });
  return { squatter, email, owner: user };
}

test("whoever reads the address's mail gets an account of their own, and nothing of the other", async () => {
  const { squatter, email, owner } = await withAddressTakenBack();
  expect(owner).toMatchObject({ fullName: "", signInEmail: email, signInEmailConfirmed: true });
  expect(owner.id).not.toBe(squatter.id);
  expect((await anyone.signIn({ email, password: OTHER_PASSWORD })).user.id).toBe(owner.id);
  expect((await anyone.resetPassword(await resetFor(server, email))).user.id).toBe(owner.id);
});

test("it takes the right code, and never parts an account from a confirmed address", async () => {
  const guess = await resetFor(server, (await signUp(server, "Sam Squatter")).email);
  const wrong = { ...guess, code: unlike(guess.code), newAccount: true };
  expect(await statusOf(anyone.resetPassword(wrong))).toBe(422);

  const { id, email } = await signUpConfirmed(server, "Rosa Mendes");
  const { user } = await anyone.resetPassword({
    ...(await resetFor(server, email)),
    newAccount: true,
  });
  expect(user.id).toBe(id);
});

test("someone who only mistyped still signs in to their account, and corrects its address", async () => {
  const { squatter, email, owner } = await withAddressTakenBack();
  const { user } = await anyone.signIn({ email, password: PASSWORD });
  expect(user).toMatchObject({ id: squatter.id, signInEmailConfirmed: false });

  const right = newEmail();
  await squatter.api.offerEmail({ email: right, password: PASSWORD });
  await squatter.api.confirmEmail({ code: await codeSentTo(server, right) });
  expect(await statusOf(anyone.signIn({ email, password: PASSWORD }))).toBe(401);
  expect((await anyone.signIn({ email, password: OTHER_PASSWORD })).user.id).toBe(owner.id);
});

test("signing in to the other account buys no more guesses at the owner's password", async () => {
  const { email } = await withAddressTakenBack();
  const own = { email, password: PASSWORD, deviceSecret: "d".repeat(32) };
  for (let guess = 0; guess < 10; guess++) {
    await anyone.signIn(own);
    await statusOf(anyone.signIn({ ...own, password: `guess ${guess}` }));
  }
  expect(await statusOf(anyone.signIn({ ...own, password: OTHER_PASSWORD }))).toBe(429);
});

test("the owner can also move an account that they have to the address", async () => {
  const { email } = await signUp(server, "Sam Squatter");
  const { api, id } = await signUpConfirmed(server, "Rosa Mendes");
  await api.offerEmail({ email, password: PASSWORD });
  const user = await api.confirmEmail({ code: await codeSentTo(server, email) });
  expect(user).toMatchObject({ signInEmail: email, signInEmailConfirmed: true });
  // Both accounts have this password.
  expect((await anyone.signIn({ email, password: PASSWORD })).user.id).toBe(id);
});

test("an account made in the owner's name leaves its maker no way in once the owner resets it", async () => {
  const { api, email } = await signUp(server, "Rosa Mendes");
  const phone = newPhone();
  await api.offerPhone({ phone, password: PASSWORD });
  await api.confirmPhone({ code: await codeSentTo(server, phone) });
  const { user } = await anyone.resetPassword({
    ...(await resetFor(server, email)),
    fullName: "Rosa Mendes",
  });
  expect(user.signInPhone).toBeNull();
});

test("a sign-in number that was itself the reset's proof is kept", async () => {
  const phone = newPhone();
  const { api, email } = await signUp(server, "Rosa Mendes", { phone });
  await api.offerPhone({ phone, password: PASSWORD });
  await api.confirmPhone({ code: await codeSentTo(server, phone) });
  const { user } = await anyone.resetPassword({ ...(await resetFor(server, email)), phone });
  expect(user.signInPhone).toBe(phone);
});

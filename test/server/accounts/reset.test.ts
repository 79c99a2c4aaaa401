import { describe, expect, test } from "vitest";
import { MINUTE } from "@/domain/common/time";
import { PASSWORD, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { resetFor } from "./reset-code";
import {
  codeSentTo,
  newEmail,
  newPhone,
  OTHER_PASSWORD,
  refusalOf,
  sentTo,
  signUpConfirmed,
  statusOf,
  unlike,
  WITH_SMS,
} from "./support";

const server = await serverForFile({ environment: WITH_SMS });
const anyone = server.client();

describe("a reset", () => {
  test("takes eight digits once, signs in, and ends every other sign-in", async () => {
    const { api, email, id } = await signUpConfirmed(server, "Rosa Mendes");
    const reset = await resetFor(server, email);
    expect(reset.code).toMatch(/^\d{8}$/);
    expect((await anyone.resetPassword(reset)).user.id).toBe(id);

    expect(await statusOf(anyone.resetPassword(reset))).toBe(422);
    expect(await statusOf(api.getMe())).toBe(401);
    expect(await statusOf(anyone.signIn({ email, password: PASSWORD }))).toBe(401);
    expect(await statusOf(anyone.signIn(reset))).toBe(200);
  });

  test.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 422],
  ])("after %i ms gets %i", async (wait, status) => {
    const reset = await resetFor(server, (await signUpConfirmed(server, "Rosa Mendes")).email);
    server.clock.advance(wait);
    expect(await statusOf(anyone.resetPassword(reset))).toBe(status);
  });

  test("answers alike at every step for an address with no account, which gets no mail", async () => {
    const { email } = await signUpConfirmed(server, "Rosa Mendes");
    const unknown = newEmail();
    const answersFor = async (email: string) => {
      const guess = { email, code: "00000000", password: OTHER_PASSWORD };
      const answers: unknown[] = [await anyone.requestPasswordReset({ email })];
      answers.push((await refusalOf(anyone.requestPasswordReset({ email }))).toBody());
      for (let attempt = 0; attempt < 6; attempt++) {
        answers.push((await refusalOf(anyone.resetPassword(guess))).toBody());
      }
      return answers;
    };
    expect(await answersFor(unknown)).toEqual(await answersFor(email));
    expect(await sentTo(server, unknown)).toEqual([]);
  });

  test("keeps its code when the new password is refused, and lifts the back-off", async () => {
    const { email } = await signUpConfirmed(server, "Rosa Mendes");
    const reset = await resetFor(server, email);
    for (let guess = 0; guess < 10; guess++) {
      await statusOf(anyone.signIn({ email, password: "wrong" }));
      expect(await statusOf(anyone.resetPassword({ ...reset, password: "password1234" }))).toBe(
        422,
      );
    }
    await anyone.resetPassword(reset);
    expect(await statusOf(anyone.signIn(reset))).toBe(200);
  });

  test("dies when the password or the address is changed meanwhile", async () => {
    const { api, email } = await signUpConfirmed(server, "Rosa Mendes");
    const first = await resetFor(server, email);
    await api.changePassword({ currentPassword: PASSWORD, password: PASSWORD });
    expect(await statusOf(anyone.resetPassword(first))).toBe(422);

    await server.drainJobs();
    const second = await resetFor(server, email);
    const moved = newEmail();
    await api.offerEmail({ email: moved, password: PASSWORD });
    await api.confirmEmail({ code: await codeSentTo(server, moved) });
    expect(await statusOf(anyone.resetPassword(second))).toBe(422);
  });
});

describe("a reset through an unconfirmed address", () => {
  test("also asks for the profile's phone, but only of one who has the code", async () => {
    const { email } = await signUp(server, "Rosa Mendes", { phone: "+61491570156" });
    const reset = await resetFor(server, email);
    const blind = await refusalOf(anyone.resetPassword({ ...reset, code: unlike(reset.code) }));
    expect(Object.keys(blind.fields ?? {})).toEqual(["code"]);

    const asked = await refusalOf(anyone.resetPassword({ ...reset, fullName: "Rosa Mendes" }));
    expect(asked).toMatchObject({ code: "proof_needed", fields: { phone: expect.any(String) } });
    const { user } = await anyone.resetPassword({ ...reset, phone: "0491 570 156" });
    expect(user.signInEmailConfirmed).toBe(true);
  });

  test("asks for the full name where the profile has no phone", async () => {
    const reset = await resetFor(server, (await signUp(server, "José Díaz")).email);
    expect((await refusalOf(anyone.resetPassword(reset))).fields).toHaveProperty("fullName");
    expect(await statusOf(anyone.resetPassword({ ...reset, fullName: "José" }))).toBe(422);
    expect(await statusOf(anyone.resetPassword({ ...reset, fullName: "jose  diaz" }))).toBe(200);
  });

  test("counts a stranger's guesses against the code", async () => {
    const reset = await resetFor(server, (await signUp(server, "Rosa Mendes")).email);
    for (const fullName of ["Ann Lee", "Bo Lee", "Cy Lee", "Di Lee", "Ed Lee", "Rosa Mendes"]) {
      expect(await statusOf(anyone.resetPassword({ ...reset, fullName }))).toBe(422);
    }
  });

  test("leaves whoever made an empty account no way back into it", async () => {
    const [email, phone] = [newEmail(), newPhone()];
    const { accessToken } = await anyone.signUp({ email, password: PASSWORD });
    const squatter = server.client(() => accessToken);
    await squatter.offerPhone({ phone, password: PASSWORD });
    await squatter.confirmPhone({ code: await codeSentTo(server, phone) });
    expect((await anyone.resetPassword(await resetFor(server, email))).user.signInPhone).toBeNull();
  });
});

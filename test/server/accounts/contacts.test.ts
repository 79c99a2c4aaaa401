import { describe, expect, test } from "vitest";
import { MINUTE } from "@/domain/common/time";
import { confirmedContacts } from "@/server/src/accounts/contacts";
import { contextOf } from "@/server/src/platform/context";
import { PASSWORD, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import {
  codeSentTo,
  newEmail,
  newPhone,
  refusalOf,
  sentTo,
  signInByPhone,
  signUpConfirmed,
  statusOf,
  WITH_SMS,
} from "./support";

const server = await serverForFile({ environment: WITH_SMS });
const password = PASSWORD;
const signInAs = (email: string) => statusOf(server.client().signIn({ email, password }));
const reachable = async (id: string) =>
  (await confirmedContacts(contextOf(server.platform), [id])).get(id);

describe("the sign-in address", () => {
  test("is confirmed by the code that sign-up mails", async () => {
    const { api, email, id } = await signUp(server, "Rosa Mendes");
    expect((await api.getMe()).signInEmailConfirmed).toBe(false);
    expect(await reachable(id)).toBeUndefined();

    const user = await api.confirmEmail({ code: await codeSentTo(server, email) });
    expect(user.signInEmailConfirmed).toBe(true);
    expect(await reachable(id)).toEqual({ email });
    expect(await statusOf(api.resendEmailCode())).toBe(409);
  });

  test("gets codes and nothing else until then, not even a name", async () => {
    const { api, email } = await signUp(server, "Rosa Mendes");
    server.clock.advance(MINUTE);
    await api.resendEmailCode();
    server.clock.advance(MINUTE);
    await server.client().requestPasswordReset({ email });
    await api.changePassword({ currentPassword: password, password: `${password} again` });
    await api.requestDeletion();

    expect(await sentTo(server, email)).toEqual(Array(3).fill(expect.stringMatching(/\d{6}/)));
    expect(JSON.stringify(server.mails)).not.toMatch(/Rosa|Mendes/);
  });

  test("is not confirmed by another account's code", async () => {
    const [rosa, ana] = [await signUp(server, "Rosa Mendes"), await signUp(server, "Ana Cruz")];
    const code = await codeSentTo(server, ana.email);
    expect(await statusOf(rosa.api.confirmEmail({ code }))).toBe(422);
  });

  test("is corrected with the password and a code to the new address", async () => {
    const { api, email: mistyped } = await signUp(server, "Rosa Mendes");
    const email = newEmail();
    expect(await statusOf(api.offerEmail({ email, password: "wrong" }))).toBe(422);
    await api.offerEmail({ email, password });
    expect([await signInAs(mistyped), await signInAs(email)]).toEqual([200, 401]);

    await api.confirmEmail({ code: await codeSentTo(server, email) });
    expect([await signInAs(mistyped), await signInAs(email)]).toEqual([401, 200]);
    expect(await sentTo(server, mistyped)).toHaveLength(1);
  });

  test("that was confirmed is told when another takes its place", async () => {
    const { api, email: old } = await signUpConfirmed(server, "Rosa Mendes");
    const email = newEmail();
    await api.offerEmail({ email, password });
    await api.confirmEmail({ code: await codeSentTo(server, email) });
    expect((await sentTo(server, old)).at(-1)).toContain("Your sign-in address was changed");
  });

  test("can't be another account's, which shows only to one who reads its mail", async () => {
    const { email } = await signUpConfirmed(server, "Ana Cruz");
    const rosa = await signUp(server, "Rosa Mendes");
    await rosa.api.offerEmail({ email, password });
    const code = await codeSentTo(server, email);
    expect((await refusalOf(rosa.api.confirmEmail({ code }))).code).toBe("email_taken");
    expect((await rosa.api.getMe()).signInEmail).toBe(rosa.email);
  });

  test("doesn't hold up a sign-up when no code may be sent to it", async () => {
    const email = newEmail();
    await server.client().requestPasswordReset({ email });
    expect(await statusOf(server.client().signUp({ email, password }))).toBe(200);
  });
});

describe("a second way to sign in", () => {
  test("an e-mail account adds a phone with its password, and can remove it", async () => {
    const { api, id, email } = await signUpConfirmed(server, "Rosa Mendes");
    const phone = newPhone();
    expect((await refusalOf(api.offerPhone({ phone }))).fields).toHaveProperty("password");
    await api.offerPhone({ phone, password });
    const user = await api.confirmPhone({ code: await codeSentTo(server, phone) });
    expect(user).toMatchObject({ signInPhone: phone, phone: "" });
    expect(await reachable(id)).toEqual({ email, phone });

    server.clock.advance(MINUTE);
    const byPhone = await signInByPhone(server, phone);
    expect(byPhone.user.id).toBe(id);
    expect((await api.removePhone({ password })).signInPhone).toBeNull();
    expect(await statusOf(byPhone.api.getMe())).toBe(401);
  });

  test("a phone account adds an address and its first password", async () => {
    const { api, user } = await signInByPhone(server, newPhone());
    const email = newEmail();
    for (const weak of ["short", "password1234"]) {
      expect(await statusOf(api.offerEmail({ email, password: weak }))).toBe(422);
    }
    await api.offerEmail({ email, password });
    await api.confirmEmail({ code: await codeSentTo(server, email) });
    expect((await server.client().signIn({ email, password })).user.id).toBe(user.id);
  });

  test("the only way in can't be removed", async () => {
    const { api } = await signInByPhone(server, newPhone());
    expect(await statusOf(api.removePhone({ password }))).toBe(422);
  });

  test("a number that has an account is not merged into another", async () => {
    const phone = newPhone();
    await signInByPhone(server, phone);
    const { api } = await signUp(server, "Rosa Mendes");
    await api.offerPhone({ phone, password });
    const code = await codeSentTo(server, phone);
    expect((await refusalOf(api.confirmPhone({ code }))).code).toBe("phone_taken");
  });
});

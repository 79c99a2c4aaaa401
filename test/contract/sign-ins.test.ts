import { expect, test } from "vitest";
import { ACCESS_TOKEN_MS, SIGN_IN_MS } from "@/domain/accounts/sign-ins";
import { MINUTE } from "@/domain/common/time";
import {
  codeSentTo,
  newEmail,
  newPhone,
  OTHER_PASSWORD,
  sentTo,
  signInByPhone,
  unlike,
} from "@/test/server/accounts/support";
import { makeEstate, PASSWORD as password, signUp } from "@/test/support/estate";
import { expectRefusal, twinsForFile } from "./support";

const { onBoth } = await twinsForFile();

test(
  "an access token expires, a refresh renews it, and a stale refresh ends the sign-in",
  onBoth(async (backend) => {
    const anyone = backend.client();
    const readWith = ({ accessToken }: { accessToken: string }) =>
      backend.client(() => accessToken).getMe();
    const first = await anyone.signUp({ email: newEmail(), password });
    backend.clock.advance(ACCESS_TOKEN_MS - 1);
    await readWith(first);
    backend.clock.advance(1);
    await expectRefusal(readWith(first), 401);

    await anyone.refresh(first);
    const afterLostReply = await anyone.refresh(first);
    const latest = await anyone.refresh(afterLostReply);
    await readWith(latest);
    await expectRefusal(anyone.refresh(first), 401);
    await expectRefusal(readWith(latest), 401);
  }),
);

test(
  "a sign-in runs out",
  onBoth(async (backend) => {
    const tokens = await backend.client().signUp({ email: newEmail(), password });
    backend.clock.advance(SIGN_IN_MS);
    await expectRefusal(backend.client().refresh(tokens), 401);
  }),
);

test(
  "a taken address, a common password and a wrong password are refused",
  onBoth(async (backend) => {
    const { api, email } = await signUp(backend, "Rosa Mendes");
    await expectRefusal(api.signUp({ email, password }), 409, "email_taken");
    await expectRefusal(api.signUp({ email: newEmail(), password: "password1234" }), 422);
    await expectRefusal(api.signIn({ email, password: OTHER_PASSWORD }), 401, "wrong_credentials");
    await expectRefusal(api.signIn({ email: newEmail(), password }), 401, "wrong_credentials");
    await expectRefusal(api.offerPhone({ phone: newPhone() }), 422);
  }),
);

test(
  "a texted code can be wrong, late, or for a country that gets none",
  onBoth(async (backend) => {
    const [anyone, phone] = [backend.client(), newPhone()];
    await expectRefusal(anyone.requestPhoneCode({ phone: "+33612345678" }), 422);
    const { challengeId } = await anyone.requestPhoneCode({ phone });
    const code = await codeSentTo(backend, phone);
    await expectRefusal(anyone.verifyPhoneCode({ challengeId, code: unlike(code) }), 422);
    backend.clock.advance(5 * MINUTE);
    await expectRefusal(anyone.verifyPhoneCode({ challengeId, code }), 422);
  }),
);

test(
  "a phone's account gains an address and its first password",
  onBoth(async (backend) => {
    const { api, user } = await signInByPhone(backend, newPhone());
    const email = newEmail();
    await expectRefusal(api.resendEmailCode(), 409);
    await expectRefusal(api.offerEmail({ email, password: "short" }), 422);
    await api.offerEmail({ email, password });
    await api.confirmEmail({ code: await codeSentTo(backend, email) });
    expect((await api.signIn({ email, password })).user.id).toBe(user.id);
  }),
);

test(
  "a reset of an unconfirmed address needs the profile's name, and signs others out",
  onBoth(async (backend) => {
    const { api, email, fullName } = await signUp(backend, "Rosa Mendes");
    const unknown = newEmail();
    backend.clock.advance(MINUTE);
    await api.requestPasswordReset({ email: unknown });
    expect(await sentTo(backend, unknown)).toEqual([]);

    await api.requestPasswordReset({ email });
    const reset = { email, code: await codeSentTo(backend, email), password: OTHER_PASSWORD };
    await expectRefusal(api.resetPassword(reset), 422, "proof_needed");
    await api.resetPassword({ ...reset, fullName });
    await expectRefusal(api.getMe(), 401);
  }),
);

test(
  "an account that is being deleted loses its passes, and can only be kept",
  onBoth(async (backend) => {
    const { admin, resident, makePass } = await makeEstate(backend);
    const { id: passId } = await makePass();
    await resident.api.requestDeletion();
    expect((await admin.api.getPass({ passId })).status).toBe("cancelled");

    const { accessToken } = await backend.client().signIn({ email: resident.email, password });
    const api = backend.client(() => accessToken);
    await expectRefusal(api.listMyMemberships(), 403, "deletion_requested");
    await api.keepAccount();
    expect((await api.listMyMemberships()).items).toMatchObject([{ status: "removed" }]);
  }),
);

test(
  "an address's owner takes it from an account that never confirmed it",
  onBoth(async (backend) => {
    const { api, email, id } = await signUp(backend, "Rosa Mendes");
    backend.clock.advance(MINUTE);
    await api.requestPasswordReset({ email });
    const owner = { email, password: OTHER_PASSWORD };
    await api.resetPassword({ ...owner, code: await codeSentTo(backend, email), newAccount: true });
    expect((await api.signIn(owner)).user.id).not.toBe(id);
    expect((await api.signIn({ email, password })).user.id).toBe(id);
  }),
);

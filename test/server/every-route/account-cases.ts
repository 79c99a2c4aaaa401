import type { accountRoutes } from "@/domain/accounts/routes";
import {
  codeSentTo,
  newEmail,
  newPhone,
  OTHER_PASSWORD,
  signUpConfirmed,
} from "@/test/server/accounts/support";
import { PASSWORD as password } from "@/test/support/estate";
import { ALONE, ANYONE, type Case, SIGNED_IN } from "./answers";

const deviceSecret = "a-device-secret-of-the-right-length";
const address = { unit: "Loft Nine", street: "3 Quince Walk", city: "Ballarat" };

export const ACCOUNT_CASES: Record<keyof typeof accountRoutes, Case> = {
  getSignInOptions: [ANYONE],
  signUp: [ANYONE, () => ({ email: newEmail(), password, deviceSecret })],
  signIn: [ANYONE, (_, { email }) => ({ email, password, deviceSecret }), ALONE],
  requestPhoneCode: [ANYONE, () => ({ phone: newPhone() })],
  verifyPhoneCode: [
    ANYONE,
    async ({ server }) => {
      const phone = newPhone();
      const { challengeId } = await server.client().requestPhoneCode({ phone });
      return { challengeId, code: await codeSentTo(server, phone) };
    },
  ],
  requestPasswordReset: [ANYONE, () => ({ email: newEmail() })],
  resetPassword: [
    ANYONE,
    async ({ server }) => {
      const { email } = await signUpConfirmed(server, "Farid Mansour");
      await server.client().requestPasswordReset({ email });
      return { email, code: await codeSentTo(server, email), password: OTHER_PASSWORD };
    },
  ],
  refresh: [ANYONE, (_, { api, email }) => api.signIn({ email, password })],
  signOut: [SIGNED_IN, undefined, ALONE],
  changePassword: [
    SIGNED_IN,
    () => ({ currentPassword: password, password: OTHER_PASSWORD }),
    ALONE,
  ],
  resendEmailCode: [SIGNED_IN, undefined, ALONE],
  offerEmail: [SIGNED_IN, () => ({ email: newEmail(), password }), ALONE],
  confirmEmail: [
    SIGNED_IN,
    async ({ server }, { email }) => ({ code: await codeSentTo(server, email) }),
    ALONE,
  ],
  offerPhone: [SIGNED_IN, () => ({ phone: newPhone(), password }), ALONE],
  confirmPhone: [
    SIGNED_IN,
    async ({ server }, { api }) => {
      const phone = newPhone();
      await api.offerPhone({ phone, password });
      return { code: await codeSentTo(server, phone) };
    },
  ],
  removePhone: [SIGNED_IN, () => ({ password }), ALONE],
  getMe: [SIGNED_IN],
  updateMe: [SIGNED_IN, () => ({ phone: newPhone(), contactEmail: newEmail(), address })],
  listSignIns: [SIGNED_IN],
  endSignIn: [
    SIGNED_IN,
    async (_, { api, email }) => {
      await api.signIn({ email, password });
      return { signInId: (await api.listSignIns()).items.find(({ current }) => !current)!.id };
    },
  ],
  endOtherSignIns: [SIGNED_IN],
  downloadMyData: [SIGNED_IN],
  requestDeletion: [SIGNED_IN, undefined, ALONE],
  keepAccount: [SIGNED_IN],
};

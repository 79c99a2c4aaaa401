import type { accountRoutes } from "@/domain/accounts/routes";
import type { Subject } from "@/server/src/platform/subject";
import {
  confirmContact,
  offerEmail,
  offerPhone,
  removePhone,
  resendEmailCode,
} from "./contact-changes";
import { keepAccount, requestDeletion } from "./deletion";
import { endOtherSignIns, endSignIn, listSignIns, signOut } from "./devices";
import { downloadMyData } from "./download";
import { signIn, signUp } from "./email-sign-in";
import { newKey, rotateKeys } from "./key-commands";
import { signInOptions } from "./options";
import { changePassword, requestPasswordReset, resetPassword } from "./password-changes";
import { queued } from "./passwords";
import { requestPhoneCode, verifyPhoneCode } from "./phone-sign-in";
import { purgeAccounts } from "./purge";
import { refresh } from "./sign-ins";
import { sweepAccounts } from "./sweep";
import { readUser, updateMe } from "./users";

export const accountSubject: Subject<typeof accountRoutes> = {
  handlers: {
    getSignInOptions: async (ctx) => signInOptions(ctx),
    signUp: queued(signUp),
    signIn: queued(signIn),
    requestPhoneCode,
    verifyPhoneCode,
    requestPasswordReset,
    resetPassword: queued(resetPassword),
    refresh,
    signOut,
    changePassword: queued(changePassword),
    resendEmailCode,
    offerEmail: queued(offerEmail),
    confirmEmail: (ctx, { code }) => confirmContact(ctx, "email", code),
    offerPhone: queued(offerPhone),
    confirmPhone: (ctx, { code }) => confirmContact(ctx, "phone", code),
    removePhone: queued(removePhone),
    getMe: (ctx) => readUser(ctx, ctx.caller.userId),
    updateMe,
    listSignIns,
    endSignIn,
    endOtherSignIns,
    downloadMyData,
    requestDeletion,
    keepAccount,
  },
  jobs: [purgeAccounts, sweepAccounts],
  commands: [newKey, rotateKeys],
};

import { answers, type Done, type Page } from "@/domain/api/route";
import {
  cursor,
  email,
  exactText,
  fields,
  flag,
  id,
  optionalLine,
  phone,
} from "@/domain/common/fields";
import type { Instant } from "@/domain/common/time";
import { oneTimeCode } from "./codes";
import { deviceSecret, newPassword, typedPassword } from "./passwords";
import { profileChanges } from "./profile";
import type { DeviceSignIn, SignedIn, SignInOptions, Tokens, User } from "./types";

const signInEmail = email().required("Enter your e-mail address");
const signInPhone = phone().required("Enter your phone number");
const ownPassword = typedPassword().required("Enter your password");

export const accountRoutes = {
  getSignInOptions: answers<SignInOptions>().to({
    method: "GET",
    path: "/auth/options",
    summary: "Learn whether phone sign-in is offered, and where",
    access: "anyone",
  }),
  signUp: answers<SignedIn>().to({
    method: "POST",
    path: "/auth/signup",
    summary: "Make an account, and mail a code that confirms its address",
    access: "anyone",
    input: fields({ email: signInEmail, password: newPassword(), deviceSecret: deviceSecret() }),
  }),
  signIn: answers<SignedIn>().to({
    method: "POST",
    path: "/auth/signin",
    summary: "Sign in by e-mail and password",
    access: "anyone",
    input: fields({ email: signInEmail, password: ownPassword, deviceSecret: deviceSecret() }),
  }),
  requestPhoneCode: answers<{ challengeId: string }>().to({
    method: "POST",
    path: "/auth/otp/request",
    summary: "Text a sign-in code",
    access: "anyone",
    input: fields({ phone: signInPhone }),
  }),
  verifyPhoneCode: answers<SignedIn>().to({
    method: "POST",
    path: "/auth/otp/verify",
    summary: "Sign in with a texted code. A new number gets a new account",
    access: "anyone",
    input: fields({
      challengeId: id().required("Ask for a code first"),
      code: oneTimeCode("sign_in"),
      deviceSecret: deviceSecret(),
    }),
  }),
  requestPasswordReset: answers<Done>().to({
    method: "POST",
    path: "/auth/reset/request",
    summary: "Mail a reset code, if the address has an account",
    access: "anyone",
    input: fields({ email: signInEmail }),
  }),
  resetPassword: answers<SignedIn>().to({
    method: "POST",
    path: "/auth/reset",
    summary:
      "Set a password with a reset code. An unconfirmed address also needs the profile's phone or name, or else newAccount",
    access: "anyone",
    input: fields({
      email: signInEmail,
      code: oneTimeCode("reset"),
      password: newPassword(),
      phone: optionalLine(40),
      fullName: optionalLine(80),
      /** The unconfirmed account is somebody else's: make the caller a new one. */
      newAccount: flag(),
      deviceSecret: deviceSecret(),
    }),
  }),
  refresh: answers<Tokens>().to({
    method: "POST",
    path: "/auth/refresh",
    summary: "Trade a refresh token for new tokens",
    access: "anyone",
    input: fields({ refreshToken: exactText().required("Send the refresh token").max(200) }),
  }),
  signOut: answers<Done>().to({
    method: "POST",
    path: "/auth/signout",
    summary: "End this sign-in",
    access: "account",
  }),
  changePassword: answers<Done>().to({
    method: "POST",
    path: "/auth/password",
    summary: "Change the password, and end the caller's other sign-ins",
    access: "user",
    input: fields({ currentPassword: ownPassword, password: newPassword() }),
  }),
  resendEmailCode: answers<Done>().to({
    method: "POST",
    path: "/auth/email/resend",
    summary: "Mail another code to the unconfirmed sign-in address",
    access: "user",
  }),
  offerEmail: answers<Done>().to({
    method: "POST",
    path: "/auth/email",
    summary:
      "Mail a code to a new sign-in address. The password is the account's own, or its first",
    access: "user",
    input: fields({ email: signInEmail, password: ownPassword }),
  }),
  confirmEmail: answers<User>().to({
    method: "POST",
    path: "/auth/email/confirm",
    summary: "Make the address that got this code the confirmed sign-in address",
    access: "user",
    input: fields({ code: oneTimeCode("confirm_email") }),
  }),
  offerPhone: answers<Done>().to({
    method: "POST",
    path: "/auth/phone",
    summary: "Text a code to a new sign-in number. It needs the password, if there is one",
    access: "user",
    input: fields({ phone: signInPhone, password: typedPassword() }),
  }),
  confirmPhone: answers<User>().to({
    method: "POST",
    path: "/auth/phone/confirm",
    summary: "Make the number that got this code the sign-in number",
    access: "user",
    input: fields({ code: oneTimeCode("confirm_phone") }),
  }),
  removePhone: answers<User>().to({
    method: "POST",
    path: "/auth/phone/remove",
    summary: "Stop signing in by phone, and end the caller's other sign-ins",
    access: "user",
    input: fields({ password: ownPassword }),
  }),
  getMe: answers<User>().to({
    method: "GET",
    path: "/me",
    summary: "Read the caller's profile",
    access: "account",
  }),
  updateMe: answers<User>().to({
    method: "PATCH",
    path: "/me",
    summary: "Change the caller's profile",
    access: "user",
    input: profileChanges,
  }),
  listSignIns: answers<Page<DeviceSignIn>>().to({
    method: "GET",
    path: "/me/sign-ins",
    summary: "List the devices on which the caller is signed in",
    access: "user",
    input: fields({ cursor: cursor() }),
  }),
  endSignIn: answers<Done>().to({
    method: "DELETE",
    path: "/me/sign-ins/:signInId",
    summary: "Sign one of the caller's devices out",
    access: "user",
  }),
  endOtherSignIns: answers<Done>().to({
    method: "POST",
    path: "/me/sign-ins/end-others",
    summary: "Sign every other device out",
    access: "user",
  }),
  downloadMyData: answers<string>().to({
    method: "GET",
    path: "/me/data",
    summary: "Download all of the caller's data",
    access: "user",
    download: "application/json",
  }),
  requestDeletion: answers<{ deletionRequestedAt: Instant }>().to({
    method: "POST",
    path: "/me/deletion-request",
    summary: "End the caller's sign-ins and memberships now, and purge their data in 7 days",
    access: "account",
  }),
  keepAccount: answers<User>().to({
    method: "DELETE",
    path: "/me/deletion-request",
    summary: "Take back a deletion request",
    access: "account",
  }),
};

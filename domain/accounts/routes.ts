import { answers, type Done } from "@/domain/api/route";
import { email, exactText, fields } from "@/domain/common/fields";
import { deviceSecret, newPassword, typedPassword } from "./passwords";
import { profileChanges } from "./profile";
import type { SignedIn, Tokens, User } from "./types";

const signInEmail = email().required("Enter your e-mail address");
const ownPassword = typedPassword().required("Enter your password");

export const accountRoutes = {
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
};

import { answers, type Done } from "@/domain/api/route";
import { exactText, fields } from "@/domain/common/fields";
import type { Tokens, User } from "./types";

export const accountRoutes = {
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
};

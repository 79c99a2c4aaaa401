import type { ScreenTable } from "@/app/navigation";
import { SignInScreen } from "./SignInScreen";

export type SignedOutParams = {
  SignIn: undefined;
};

export const signedOutScreens: ScreenTable<SignedOutParams> = {
  SignIn: { path: "sign-in", title: "Sign in", component: SignInScreen, bare: true },
};

import type { ScreenTable } from "@/app/navigation";
import { PhoneSignInScreen } from "./PhoneSignInScreen";
import { ResetPasswordScreen } from "./ResetPasswordScreen";
import { SignInScreen } from "./SignInScreen";
import { SignUpScreen } from "./SignUpScreen";

export type SignedOutParams = {
  SignIn: undefined;
  SignUp: undefined;
  PhoneSignIn: undefined;
  ResetPassword: { email: string };
};

export const signedOutScreens: ScreenTable<SignedOutParams> = {
  SignIn: { path: "sign-in", title: "Sign in", component: SignInScreen, bare: true },
  SignUp: { path: "sign-up", title: "Sign up", component: SignUpScreen, bare: true },
  PhoneSignIn: {
    path: "sign-in/phone",
    title: "Sign in by phone",
    component: PhoneSignInScreen,
    bare: true,
  },
  ResetPassword: {
    path: "sign-in/reset",
    title: "Reset your password",
    component: ResetPasswordScreen,
    bare: true,
    unlinked: true,
  },
};

import type { ScreenTable } from "@/app/navigation";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { ConfirmEmailScreen } from "./ConfirmEmailScreen";
import { DevicesScreen } from "./DevicesScreen";
import { EditProfileScreen } from "./EditProfileScreen";
import { ProfileScreen } from "./ProfileScreen";
import { SettingsScreen } from "./SettingsScreen";
import { SignInEmailScreen } from "./SignInEmailScreen";
import { SignInPhoneScreen } from "./SignInPhoneScreen";

export type ProfileParams = {
  Profile: undefined;
  EditProfile: undefined;
  Settings: undefined;
  ConfirmEmail: undefined;
  SignInEmail: undefined;
  SignInPhone: undefined;
  ChangePassword: undefined;
  Devices: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { path: "profile", title: "Profile", component: ProfileScreen },
  EditProfile: { path: "profile/edit", title: "Edit profile", component: EditProfileScreen },
  Settings: { path: "settings", title: "Settings", component: SettingsScreen },
  ConfirmEmail: {
    path: "settings/email/confirm",
    title: "Confirm your e-mail",
    component: ConfirmEmailScreen,
  },
  SignInEmail: { path: "settings/email", title: "Sign-in e-mail", component: SignInEmailScreen },
  SignInPhone: { path: "settings/phone", title: "Sign-in phone", component: SignInPhoneScreen },
  ChangePassword: {
    path: "settings/password",
    title: "Change password",
    component: ChangePasswordScreen,
  },
  Devices: { path: "settings/devices", title: "Signed-in devices", component: DevicesScreen },
};

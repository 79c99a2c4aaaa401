import type { ScreenTable } from "@/app/navigation";
import { Unbuilt } from "@/app/navigation/Unbuilt";
import { ProfileScreen } from "./ProfileScreen";

export type ProfileParams = {
  Profile: undefined;
  Settings: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: { path: "profile", title: "Profile", component: ProfileScreen },
  Settings: { path: "settings", title: "Settings", component: Unbuilt },
};

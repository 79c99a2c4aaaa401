import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { CommunityParams } from "@/app/signed-in/communities/screens";
import type { GateParams } from "@/app/signed-in/gate/screens";
import type { InboxParams } from "@/app/signed-in/inbox/screens";
import type { PartyParams } from "@/app/signed-in/parties/screens";
import type { PassParams } from "@/app/signed-in/passes/screens";
import type { ProfileParams } from "@/app/signed-in/profile/screens";
import type { RecordParams } from "@/app/signed-in/record/screens";
import type { RegularParams } from "@/app/signed-in/regulars/screens";
import type { RosterParams } from "@/app/signed-in/roster/screens";
import type { WalkInParams } from "@/app/signed-in/walk-ins/screens";
import type { SignedOutParams } from "@/app/signed-out/screens";

export type HomeSegment = "overview" | "passes" | "regulars" | "gate";
export type RequestSegment = "walk-ins" | "passes" | "members" | "regulars";

export type TabParams = {
  Home: { segment?: HomeSegment } | undefined;
  Requests: { segment?: RequestSegment } | undefined;
  History: undefined;
  Notifications: undefined;
};

/** Each of these is the only screen of its stage, between sign-in and the app itself. */
export type InterimParams = { ProfileSetup: undefined; KeepAccount: undefined };

export type SubjectParams = CommunityParams &
  GateParams &
  InboxParams &
  PartyParams &
  PassParams &
  ProfileParams &
  RecordParams &
  RegularParams &
  RosterParams &
  WalkInParams;

export type AppParams = SignedOutParams &
  InterimParams &
  SubjectParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;

export interface ScreenEntry<Props = never> {
  /** Its address. Params that the path doesn't name go in the query. */
  path: string;
  /** For the header and the browser's tab. `navigation.setOptions` can change it. */
  title: string;
  component: ComponentType<Props>;
  /** Reads params that aren't text from an address. */
  parse?: Record<string, (text: string) => unknown>;
  /** The param that follows `#`, which browsers never send to a server. For a secret. */
  fragment?: string;
  /** It draws its own top, so it gets no header. */
  bare?: true;
  /** Its params are personal or aren't text. They stay out of the address, so no link opens it. */
  unlinked?: true;
}

export type ScreenTable<Params> = {
  [Name in keyof Params & keyof AppParams]: ScreenEntry<ScreenProps<Name>>;
};

/** The screens of one stage. It opens on the first. */
export type Screens = Record<string, Omit<ScreenEntry, "component"> & { component: unknown }>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParams {}
  }
}

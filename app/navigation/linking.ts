import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from "@react-navigation/native";
import * as Linking from "expo-linking";
import { WEB_APP_PATH } from "@/domain/common/web-app";
import type { InterimParams, Screens, TabParams } from "./types";

const TAB_PATHS: Record<keyof TabParams, string> = {
  Home: "",
  Requests: "requests",
  History: "history",
  Notifications: "notifications",
};

export const INTERIM_PATHS: Record<keyof InterimParams, string> = {
  ProfileSetup: "profile-setup",
  KeepAccount: "keep-account",
};

/** A web origin, Expo Go's `exp://host/--`, or the app's own scheme. */
const ORIGIN = /^(?:(?:https?|exps?):\/\/[^/]*(?:\/--)?|[a-z][\w+.-]*:\/*)/i;
const WEB_PREFIX = new RegExp(`^${WEB_APP_PATH}(?=[/?]|$)`);

/** "/passes/1" for both `https://host/app/passes/1` and `gatelight://passes/1`. */
export function pathOf(link: string): string {
  const path = link.replace(ORIGIN, "").replace(WEB_PREFIX, "");
  return path.startsWith("/") ? path : `/${path}`;
}

type LinkedState = ReturnType<typeof getStateFromPath>;

export interface StageLinking extends LinkingOptions<ParamListBase> {
  /** Undefined for a link to none of this stage's screens. */
  getStateFromPath: (link: string) => LinkedState;
}

export function linkingFor(screens: Screens): StageLinking {
  const config = {
    path: WEB_APP_PATH.slice(1),
    // Puts the first screen under a linked one, so that Back has somewhere to go.
    initialRouteName: Object.keys(screens)[0],
    screens: Object.fromEntries(
      Object.entries(screens).map(([name, { path, parse }]) => [
        name,
        name === "Tabs" ? { screens: TAB_PATHS } : { path, parse: parse ?? {} },
      ]),
    ),
  } as NonNullable<StageLinking["config"]>;

  const entryOf = (state: InitialState): Screens[string] | undefined =>
    screens[findFocusedRoute(state)?.name ?? ""];

  function stateOf(link: string): LinkedState {
    const [path = "", secret] = pathOf(link).split("#");
    const state = getStateFromPath(WEB_APP_PATH + path, config);
    const entry = state && entryOf(state);
    if (entry?.unlinked || (entry?.fragment && !secret)) return undefined;
    if (!entry?.fragment) return state;
    return getStateFromPath(`${WEB_APP_PATH}/${entry.path}?${entry.fragment}=${secret}`, config);
  }

  function addressOf(state: Parameters<typeof getPathFromState>[0]): string {
    const entry = entryOf(state);
    const params: Record<string, unknown> = { ...findFocusedRoute(state)?.params };
    if (entry?.fragment) return `${WEB_APP_PATH}/${entry.path}#${String(params[entry.fragment])}`;
    return WEB_APP_PATH + pathOf(entry?.unlinked ? entry.path : getPathFromState(state, config));
  }

  return {
    prefixes: [Linking.createURL("/"), "gatelight://"],
    config,
    // `useWaitingLink` holds the first link, which a later sign-in must not open again.
    getInitialURL: () => null,
    subscribe(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
    getStateFromPath(link) {
      try {
        return stateOf(link);
      } catch {
        // Broken percent-encoding makes it throw.
        return undefined;
      }
    },
    getPathFromState: addressOf,
  };
}

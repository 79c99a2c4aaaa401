import * as Linking from "expo-linking";
import { createContext, useCallback, useEffect, useState } from "react";
import { Platform } from "react-native";
import { useServices } from "@/src/context";
import { pathOf } from "./linking";

const STORAGE_KEY = "gatelight.link";

export interface WaitingLink {
  /** Undefined until it is known, and null if there is none. */
  path: string | null | undefined;
  forget: () => void;
}

/** A roster's invitation, or the link that carries an invite code. */
export const isInvitation = (path: WaitingLink["path"]): boolean =>
  /^\/(?:invitation#|join(?:\?|$))/.test(path ?? "");

/** Whether an invitation waits for the user to sign in. */
export const Invited = createContext(false);

/** In a browser a link loads the page afresh, unless it differs only after "#", as invitations do. */
function loadAfresh({ oldURL, newURL }: HashChangeEvent): void {
  if (oldURL.split("#")[0] !== newURL.split("#")[0]) return;
  // React Navigation has by now put the open screen's address back.
  window.history.replaceState(null, "", newURL);
  window.location.reload();
}

/**
 * The latest link to reach the app, kept until the user is through sign-in. It is stored too,
 * since a browser may reload, on one of the `wayIn` paths, while its user fetches a code.
 */
export function useWaitingLink(wayIn: readonly string[]): WaitingLink {
  const { storage } = useServices();
  const [path, setPath] = useState<WaitingLink["path"]>();

  const remember = useCallback(
    (next: string | null) => {
      setPath(next);
      const stored = next ? storage.setItem(STORAGE_KEY, next) : storage.removeItem(STORAGE_KEY);
      stored.catch(() => undefined);
    },
    [storage],
  );

  useEffect(() => {
    async function readFirst(): Promise<string | null> {
      const first = pathOf((await Linking.getInitialURL()) ?? "");
      if (wayIn.includes(first.slice(1).replace(/[?#].*/, ""))) return storage.getItem(STORAGE_KEY);
      return first === "/" ? null : first;
    }
    readFirst().then(remember, () => setPath(null));

    if (Platform.OS === "web") {
      window.addEventListener("hashchange", loadAfresh);
      return () => window.removeEventListener("hashchange", loadAfresh);
    }
    const subscription = Linking.addEventListener("url", ({ url }) => remember(pathOf(url)));
    return () => subscription.remove();
  }, [wayIn, remember, storage]);

  return { path, forget: useCallback(() => remember(null), [remember]) };
}

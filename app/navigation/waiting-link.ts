import * as Linking from "expo-linking";
import { useCallback, useEffect, useState } from "react";
import { Platform } from "react-native";
import { useServices } from "@/src/context";
import { pathOf } from "./linking";

const STORAGE_KEY = "gatelight.link";

export interface WaitingLink {
  /** Undefined until it is known, and null if there is none. */
  path: string | null | undefined;
  forget: () => void;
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

    // In a browser a link loads the page afresh.
    if (Platform.OS === "web") return;
    const subscription = Linking.addEventListener("url", ({ url }) => remember(pathOf(url)));
    return () => subscription.remove();
  }, [wayIn, remember, storage]);

  return { path, forget: useCallback(() => remember(null), [remember]) };
}

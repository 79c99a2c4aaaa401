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
 * The link that started the app, or that came while `waiting`, kept until the user is through
 * sign-in. It is stored too, since a browser may reload while its user fetches a code.
 */
export function useWaitingLink(
  waiting: boolean,
  isOnTheWay: (path: string) => boolean,
): WaitingLink {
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
      return first === "/" || isOnTheWay(first) ? storage.getItem(STORAGE_KEY) : first;
    }
    readFirst().then(remember, () => setPath(null));
  }, [isOnTheWay, remember, storage]);

  useEffect(() => {
    // In a browser a link loads the page afresh.
    if (!waiting || Platform.OS === "web") return;
    const subscription = Linking.addEventListener("url", ({ url }) => remember(pathOf(url)));
    return () => subscription.remove();
  }, [remember, waiting]);

  return { path, forget: useCallback(() => remember(null), [remember]) };
}

import type { UseQueryResult } from "@tanstack/react-query";
import { useState, useSyncExternalStore } from "react";
import type { User } from "@/domain/accounts/types";
import { MINUTE } from "@/domain/common/time";
import { useServices } from "@/src/context";
import type { Session } from "@/src/context/runtime";
import { useRead } from "./read";

export function useSession(): Session {
  return useServices().session;
}

/** True while the device has no network, or the server didn't answer the last call. */
export function useOffline(): boolean {
  const { offline } = useServices();
  return useSyncExternalStore(offline.subscribe, offline.get);
}

export function useMeQuery(staleTime = MINUTE): UseQueryResult<User> {
  return useRead("getMe", {}, { keep: true, live: false, staleTime });
}

/** The signed-in user, who is always known on the screens behind sign-in. */
export function useMe(): User {
  const { data } = useMeQuery();
  // A sign-out empties the cache a moment before these screens close.
  const [first] = useState(data);
  const me = data ?? first;
  if (!me) throw new Error("useMe needs a signed-in user");
  return me;
}

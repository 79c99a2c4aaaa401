import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

/** Keeps the screen on while mounted. A browser lets go when its tab is hidden, so mount it anew. */
export function StayAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

import { type ReactNode, useDeferredValue } from "react";

/** Mounts its children after what is around them, for work that would hold up a first paint. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

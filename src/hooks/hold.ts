import { type RefObject, useContext, useEffect } from "react";
import { ScreenHold } from "@/src/context/screen";

/** While there is unsaved work the screen asks before it closes, unless `saving` is set just then. */
export function useHoldScreen(unsaved: boolean, saving?: RefObject<boolean>): void {
  const hold = useContext(ScreenHold);
  useEffect(
    () => (unsaved ? hold?.(() => saving?.current ?? false) : undefined),
    [hold, unsaved, saving],
  );
}

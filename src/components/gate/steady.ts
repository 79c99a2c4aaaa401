import { useEffect, useState } from "react";
import { useDebounced } from "@/src/hooks/time";

/** Longer than a double tap, and than it takes to stop a thumb that is on its way down. */
export const REACTION_MS = 700;

/** False for a moment after a button has changed its meaning, so that a late tap does nothing. */
export function useSteady(meaning: string | undefined): boolean {
  return useDebounced(meaning, REACTION_MS) === meaning;
}

/** True for the first milliseconds on screen. */
export function useJustShown(milliseconds: number): boolean {
  const [fresh, setFresh] = useState(milliseconds > 0);
  useEffect(() => {
    const timer = setTimeout(() => setFresh(false), milliseconds);
    return () => clearTimeout(timer);
  }, [milliseconds]);
  return fresh;
}

import type { PassRecord } from "@/domain/passes/types";
import type { FoundVia } from "./types";

/** What the record says of how a pass was found. A walk-in needs no word from the guard. */
export function foundVia({ origin }: PassRecord, said?: FoundVia): FoundVia | undefined {
  return said ?? (origin === "walk_in" ? "walk_in" : undefined);
}

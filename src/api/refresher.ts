import type { QueryClient } from "@tanstack/react-query";
import { SECOND } from "@/domain/common/time";
import { refreshQueries } from "./cache";

/** `live` leaves out the reads that opted out of following a community's changes. */
type Scope = "all" | "live";

/** One change can bring several messages in a row, such as a notification and a hint. */
const GATHER_MS = 30;

export interface Refresher {
  request: (scope: Scope) => void;
  stop: () => void;
}

/** Refreshes, then rests, so that a busy gate's news costs one round of reads a second. */
export function createRefresher(client: QueryClient): Refresher {
  let wanted: Scope | null = null;
  let busy = false;

  async function work(): Promise<void> {
    const scope = wanted;
    wanted = null;
    busy = scope !== null;
    if (!busy) return;
    await refreshQueries(client, ({ meta }) => scope === "all" || meta?.live !== false);
    setTimeout(() => void work(), SECOND);
  }

  return {
    request(scope) {
      if (wanted !== "all") wanted = scope;
      if (!busy) setTimeout(() => void work(), GATHER_MS);
      busy = true;
    },
    stop() {
      wanted = null;
    },
  };
}

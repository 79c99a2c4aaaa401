import { Refusal } from "@/domain/api/refusal";
import type { Database } from "./database";

/** About a second's work. A longer queue would only make every answer late. */
export const LONGEST_QUEUE = 500;

export function queueOf({ pool, riders }: Database): number {
  return pool.waitingCount + riders;
}

export function refuseIfBusy(database: Database): void {
  if (queueOf(database) < LONGEST_QUEUE) return;
  throw new Refusal(503, "busy", "The server is busy – try again", { retryAfterSeconds: 1 });
}

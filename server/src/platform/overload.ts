import { Refusal } from "@/domain/api/refusal";
import type { Database } from "./database";

/** About a second's work. A longer queue would only make every answer late. */
export const LONGEST_QUEUE = 500;

export function refuseIfBusy({ pool }: Database): void {
  if (pool.waitingCount < LONGEST_QUEUE) return;
  throw new Refusal(503, "busy", "The server is busy – try again", { retryAfterSeconds: 1 });
}

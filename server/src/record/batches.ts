import pLimit from "p-limit";

/** Few enough rows that opening them holds up a check-in by only a few milliseconds. */
export const BATCH_ROWS = 250;

/** All of a process's exports and verifications take turns, so they use one connection in all. */
export const inTurn = pLimit(1);

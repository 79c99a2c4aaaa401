import type { Pass, PassStatus } from "./types";

/** A pass's status, until its visitors' coming and going says more. */
export type Progress = PassStatus | "inside" | "visited";

export function progressOf({ status, visitors }: Pick<Pass, "status" | "visitors">): Progress {
  const came = visitors.filter(({ checkedInAt }) => checkedInAt);
  // Many a gate checks nobody out, so a past pass doesn't claim that anyone is still inside.
  if (status === "expired" && came.length > 0) return "visited";
  if (status !== "approved" || came.length < visitors.length) return status;
  return came.every(({ checkedOutAt }) => checkedOutAt) ? "visited" : "inside";
}

const LATER_ON: Progress[] = ["inside", "visited"];

/** Passes with someone still to come, then those inside, then those who have left. Each by start. */
export function byProgress(one: Pass, other: Pass): number {
  return (
    LATER_ON.indexOf(progressOf(one)) - LATER_ON.indexOf(progressOf(other)) ||
    Date.parse(one.startAt) - Date.parse(other.startAt)
  );
}

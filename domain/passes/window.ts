import { DAY, type Instant, MINUTE } from "@/domain/common/time";

/** How far in the past a start may lie, which allows for filling in the form. */
const START_GRACE = 5 * MINUTE;
const LONGEST_WINDOW = 30 * DAY;

export interface PassWindow {
  startAt: Instant;
  endAt: Instant;
}

export function startProblem(startAt: Instant, now: Date): string | null {
  const tooEarly = Date.parse(startAt) < now.getTime() - START_GRACE;
  return tooEarly ? "The start can't be in the past" : null;
}

export function endProblem({ startAt, endAt }: PassWindow): string | null {
  const span = Date.parse(endAt) - Date.parse(startAt);
  if (span <= 0) return "The end must be after the start";
  return span > LONGEST_WINDOW ? "A pass can last at most 30 days" : null;
}

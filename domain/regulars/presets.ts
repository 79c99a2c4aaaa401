import { addLocalDays, localDay, type LocalDay } from "@/domain/common/time";
import { BLANK_VISITOR } from "@/domain/passes/presets";
import type { RegularDraft } from "./schemas";
import type { Regular } from "./types";

const USUAL_DAYS = 182;

function usualUntil(now: Date, timeZone: string): LocalDay {
  return addLocalDays(localDay(now, timeZone), USUAL_DAYS);
}

/** Working days and hours, for half a year. */
export function blankRegular(now: Date, timeZone: string): RegularDraft {
  return {
    visitType: "employee",
    purpose: "",
    visitor: BLANK_VISITOR,
    days: [1, 2, 3, 4, 5],
    from: "08:00",
    to: "17:00",
    until: usualUntil(now, timeZone),
  };
}

/** What the host said of a regular. One that has run out gets a new last day. */
export function draftOfRegular(regular: Regular, now: Date): RegularDraft {
  const { visitType, purpose, days, from, to } = regular;
  const { id, ...visitor } = regular.visitor;
  const until = regular.status === "expired" ? usualUntil(now, regular.timeZone) : regular.until;
  return { visitType, purpose, visitor, days, from, to, until };
}

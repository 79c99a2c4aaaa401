import { nameKey } from "@/domain/common/text";
import { atLocal, localDay, toInstant } from "@/domain/common/time";
import type { DraftedPass } from "@/domain/passes/create";
import type { PassRecord } from "@/domain/passes/types";
import { isOpen, statusAt } from "@/domain/passes/verdict";
import { comingWindows, type DayWindow, lastWindow } from "./schedule";
import type { Regular } from "./types";

export type DayPass = DraftedPass & Pick<PassRecord, "regularId" | "decidedBy">;

/** Last night's window, today's, and the one after. */
const WINDOWS_IN_VIEW = 3;

/** Whether its code leads to passes at all. */
export function isRunning(regular: Pick<Regular, "status" | "paused">): boolean {
  return regular.status === "approved" && !regular.paused;
}

/** The ordinary pass for one of a regular's windows. It shares the regular's approval. */
export function dayPassOf(regular: Regular, window: DayWindow): DayPass {
  return {
    communityId: regular.communityId,
    hostUserId: regular.hostUserId,
    createdBy: regular.hostUserId,
    unitLabel: regular.unitLabel,
    origin: "resident",
    status: regular.paused && isOpen(regular.status) ? "cancelled" : regular.status,
    visitType: regular.visitType,
    purpose: regular.purpose,
    startAt: toInstant(window.start),
    endAt: toInstant(window.end),
    guests: [regular.visitor],
    regularId: regular.id,
    decidedBy: regular.decidedBy,
  };
}

/** How the regular stands now, in the shape of a pass. It is not stored, and admits nobody. */
export function standingOf(regular: Regular, now: Date): PassRecord {
  const [window = lastWindow(regular)] = comingWindows(regular, now);
  return { ...regular, ...dayPassOf(regular, window), stays: [], bans: [], allowsReentry: false };
}

/**
 * The windows whose passes should exist by now, and when the next one's will. A day's pass is due
 * from that day's midnight, so that the gate's search and counts see it before its hours start.
 */
export function duePasses(
  regular: Regular,
  now: Date,
): { due: DayWindow[]; nextDueAt: Date | null } {
  const today = localDay(now, regular.timeZone);
  const windows = isRunning(regular) ? comingWindows(regular, now, WINDOWS_IN_VIEW) : [];
  const next = windows.find(({ day }) => day > today);
  return {
    due: windows.filter(({ day }) => day <= today),
    nextDueAt: next ? atLocal(next.day, "00:00", regular.timeZone) : null,
  };
}

/**
 * What a change to a regular does to a pass made under its old terms. Someone who is inside, or who
 * has had the day's one entry, keeps that pass for the day, so a change never admits them again.
 */
export function fateOfDayPass(
  pass: PassRecord,
  changed: Regular,
  now: Date,
): { cancel: boolean; freeDay: boolean } {
  const status = statusAt(pass, now);
  const isSpent =
    pass.guests.some(({ name }) => nameKey(name) === nameKey(changed.visitor.name)) &&
    pass.stays.some((stay) => !stay.checkedOutAt || !pass.allowsReentry);
  const isStopped = changed.paused || !isOpen(changed.status);
  return {
    cancel: isOpen(status) && (isStopped || !isSpent),
    freeDay: status !== "cancelled" && !isSpent,
  };
}

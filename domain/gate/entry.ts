import { notAllowed, notFound, type Refusal, wrongState } from "@/domain/api/refusal";
import { MINUTE } from "@/domain/common/time";
import { hasAccess } from "@/domain/communities/roles";
import type { Guest, PassRecord, Stay } from "@/domain/passes/types";
import { entryRefusal, latestStay } from "@/domain/passes/verdict";
import type { Viewer } from "@/domain/passes/view";
import type { RefusedEntry } from "./look-up";
import { refusalMessage } from "./wording";

export const UNDO_WINDOW = 2 * MINUTE;

/** The visitors whom a guard or admin means to move through the gate, each once. */
export function guestsAtGate(pass: PassRecord, viewer: Viewer, visitorIds: string[]): Guest[] {
  if (!hasAccess(viewer.role, "staff")) throw notAllowed();
  const guests = pass.guests.filter((guest) => visitorIds.includes(guest.id));
  if (guests.length < new Set(visitorIds).size) throw notFound("visitor");
  return guests;
}

export interface RefusedCheckIn {
  /** For the record. */
  entries: RefusedEntry[];
  /** For the guard. */
  refusal: Refusal;
}

/** Null when all may come in. It is returned, not thrown, since it is recorded before it is sent. */
export function refusedCheckIn(
  pass: PassRecord,
  guests: Guest[],
  now: Date,
): RefusedCheckIn | null {
  const refused = guests.flatMap((guest) => {
    const reason = entryRefusal(pass, guest.id, now);
    return reason ? [{ guest, reason }] : [];
  });
  const [first] = refused;
  if (!first) return null;
  return {
    entries: refused.map(({ guest, reason }) => ({ reason, visitorId: guest.id })),
    refusal: wrongState(first.reason, refusalMessage(pass, first.guest, first.reason, now)),
  };
}

/** The stay that a check-out ends. The state of the pass plays no part. */
export function openStayOf(pass: PassRecord, guest: Guest): Stay {
  const stay = latestStay(pass, guest.id);
  if (!stay) throw wrongState("not_checked_in", `${guest.name} has not checked in`);
  if (stay.checkedOutAt) {
    throw wrongState("already_checked_out", `${guest.name} has already checked out`);
  }
  return stay;
}

export function undoableStayOf(pass: PassRecord, guest: Guest, viewer: Viewer, now: Date): Stay {
  const stay = openStayOf(pass, guest);
  if (stay.checkedInBy !== viewer.userId) throw notAllowed();
  if (now.getTime() - Date.parse(stay.checkedInAt) > UNDO_WINDOW) {
    throw wrongState("undo_too_late", "Two minutes have passed. Check them out instead.");
  }
  return stay;
}

/** For a check-in from the card of a regular that has been approved or resumed since it was shown. */
export function staleCard(): Refusal {
  return wrongState("stale_card", "This regular has changed. Scan their code again.");
}

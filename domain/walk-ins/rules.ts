import { invalid, notAllowed, wrongState } from "@/domain/api/refusal";
import { HOUR, later, MINUTE, toInstant } from "@/domain/common/time";
import { isSameUnit } from "@/domain/common/units";
import { hasAccess } from "@/domain/communities/roles";
import type { DraftedPass } from "@/domain/passes/create";
import type { Guest, PassRecord } from "@/domain/passes/types";
import { statusAt } from "@/domain/passes/verdict";
import type { Viewer } from "@/domain/passes/view";
import type { WalkInAnswer, WalkInState } from "./types";

export const TIME_TO_ANSWER = 30 * MINUTE;
export const TIME_TO_ENTER = 2 * HOUR;
/** How long the gate's list keeps a request that came to nothing. */
export const TIME_ON_SHOW = 10 * MINUTE;

export const WALK_IN_LABELS: Record<WalkInState, string> = {
  waiting: "Waiting",
  confirmed: "Confirmed",
  declined: "Declined",
  unanswered: "No answer",
  closed: "Closed",
};

const TOO_LATE: Record<Exclude<WalkInState, "waiting">, string> = {
  confirmed: "This request has already been confirmed",
  declined: "This request has already been declined",
  unanswered: "This request has expired",
  closed: "This request has been closed",
};

type Timed = Pick<PassRecord, "status" | "startAt" | "endAt" | "decidedBy">;
type Decision = Pick<PassRecord, "status" | "decidedBy"> & Partial<Pick<PassRecord, "endAt">>;

/** An approved member of the community. */
interface Resident {
  userId: string;
  communityId: string;
  unitLabel: string;
}

export function walkInState(pass: Pick<PassRecord, "status" | "decidedBy">): WalkInState {
  const states = {
    pending: "waiting",
    approved: "confirmed",
    rejected: "declined",
    cancelled: "closed",
    expired: pass.decidedBy === null ? "unanswered" : "confirmed",
  } as const;
  return states[pass.status];
}

/** By the clock, whether or not the expiry job has run. */
export function walkInStateAt(pass: Timed, now: Date): WalkInState {
  return walkInState({ status: statusAt(pass, now), decidedBy: pass.decidedBy });
}

export function isWaitingWalkIn(pass: Timed & Pick<PassRecord, "origin">, now: Date): boolean {
  return pass.origin === "walk_in" && walkInStateAt(pass, now) === "waiting";
}

/** Whether the gate's list shows it: until the visitor is in, or a while after it fell through. */
export function isOnShow(pass: PassRecord, now: Date): boolean {
  if (pass.origin !== "walk_in" || pass.stays.length > 0) return false;
  const state = walkInStateAt(pass, now);
  if (state === "waiting" || state === "confirmed") return now < new Date(pass.endAt);
  return now < later(state === "unanswered" ? pass.endAt : pass.updatedAt, TIME_ON_SHOW);
}

/** The pass that a guard's request makes. `host` is undefined for anyone but an approved member. */
export function newWalkIn(
  guardId: string,
  host: Resident | undefined,
  visit: { purpose: string; guests: Guest[] },
  now: Date,
): DraftedPass {
  if (!host) throw invalid({ hostUserId: "Choose a member of this community" });
  if (host.userId === guardId)
    throw invalid({ hostUserId: "You cannot name yourself as the host" });
  return {
    ...visit,
    communityId: host.communityId,
    hostUserId: host.userId,
    createdBy: guardId,
    unitLabel: host.unitLabel,
    origin: "walk_in",
    visitType: "guest",
    status: "pending",
    startAt: toInstant(now),
    endAt: toInstant(later(now, TIME_TO_ANSWER)),
  };
}

function requireWaiting(pass: PassRecord, now: Date): void {
  if (pass.origin !== "walk_in") throw wrongState("not_walk_in", "This is not a walk-in request");
  const state = walkInStateAt(pass, now);
  if (state !== "waiting") throw wrongState(`walk_in_${state}`, TOO_LATE[state]);
}

/** The host's word is enough, also where passes need an admin's approval. */
export function answeredBy(
  userId: string,
  pass: PassRecord,
  answer: WalkInAnswer,
  now: Date,
): Decision {
  if (userId !== pass.hostUserId) throw notAllowed();
  requireWaiting(pass, now);
  return answer === "confirm"
    ? { status: "approved", decidedBy: userId, endAt: toInstant(later(now, TIME_TO_ENTER)) }
    : { status: "rejected", decidedBy: userId };
}

/** Any guard may close a request, since shifts change while one waits. */
export function closedBy(viewer: Viewer, pass: PassRecord, now: Date): Decision {
  if (!hasAccess(viewer.role, "staff")) throw notAllowed();
  requireWaiting(pass, now);
  return { status: "cancelled", decidedBy: viewer.userId };
}

export function isHousemate(
  pass: Pick<PassRecord, "hostUserId" | "unitLabel">,
  member: Omit<Resident, "communityId">,
): boolean {
  return member.userId !== pass.hostUserId && isSameUnit(member.unitLabel, pass.unitLabel);
}

export function requireHousemate(pass: PassRecord, member: Resident | undefined): void {
  if (!member || !isHousemate(pass, member)) {
    throw invalid({ hostUserId: "Choose another member of the same unit" });
  }
}

/** Every guard hears how a request ended. An admin hears of those that they sent. */
export function hearsOutcome(
  pass: Pick<PassRecord, "hostUserId" | "createdBy">,
  { userId, role }: Viewer,
): boolean {
  if (userId === pass.hostUserId) return false;
  return role === "guard" || (role === "admin" && userId === pass.createdBy);
}

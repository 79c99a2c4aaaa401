import { invalid, notAllowed, wrongState } from "@/domain/api/refusal";
import { addLocalDays, localDay } from "@/domain/common/time";
import { hasAccess } from "@/domain/communities/roles";
import { isSamePerson } from "@/domain/passes/changes";
import { guestOf, type HostTerms } from "@/domain/passes/create";
import type { PassStatus } from "@/domain/passes/types";
import { isOpen } from "@/domain/passes/verdict";
import type { Viewer } from "@/domain/passes/view";
import type { AuditAction } from "@/domain/record/actions";
import { hasWindowLeft, type Schedule } from "./schedule";
import type { RegularDraft } from "./schemas";
import type { Regular } from "./types";

/** For one host in one community. Each makes a pass a day. */
const MOST_REGULARS = 50;
const MOST_DAYS_AHEAD = 366;

const HOST_ACTIONS = ["edit", "pause", "resume", "recode", "end"] as const;
const ADMIN_ACTIONS = ["approve", "reject", "revoke"] as const;
export type RegularAction = (typeof HOST_ACTIONS | typeof ADMIN_ACTIONS)[number];

const STANDING: Record<PassStatus, string> = {
  pending: "This regular waits for approval",
  approved: "This regular is already approved",
  rejected: "This regular has been rejected",
  cancelled: "This regular has ended",
  expired: "This regular's last day has passed",
};

export function untilProblem(schedule: Schedule, now: Date): string | null {
  const latest = addLocalDays(localDay(now, schedule.timeZone), MOST_DAYS_AHEAD);
  if (schedule.until > latest) return "Choose a day within a year";
  if (hasWindowLeft(schedule, now)) return null;
  return "Choose a later day: no visit would be left before this one";
}

/** The stored status, or `expired` once the last window has ended. */
export function regularStatusAt(
  regular: Schedule & Pick<Regular, "status">,
  now: Date,
): PassStatus {
  return isOpen(regular.status) && !hasWindowLeft(regular, now) ? "expired" : regular.status;
}

function entitledTo(regular: Regular, viewer: Viewer): RegularAction[] {
  return [
    ...(regular.hostUserId === viewer.userId && hasAccess(viewer.role, "member")
      ? HOST_ACTIONS
      : []),
    ...(hasAccess(viewer.role, "admin") ? ADMIN_ACTIONS : []),
  ];
}

function isPossible(action: RegularAction, { status, paused }: Regular): boolean {
  // An edit renews one that has run out, so that its printed code goes on working.
  if (action === "edit") return isOpen(status) || status === "expired";
  if (action === "approve" || action === "reject") return status === "pending";
  if (action === "revoke") return status === "approved";
  if (action === "pause") return status === "approved" && !paused;
  return isOpen(status) && (action !== "resume" || paused);
}

/** What the viewer may do with the regular. The app offers exactly these. */
export function regularActions(regular: Regular, viewer: Viewer): RegularAction[] {
  return entitledTo(regular, viewer).filter((action) => isPossible(action, regular));
}

export function requireRegularAction(
  action: RegularAction,
  regular: Regular,
  viewer: Viewer,
): void {
  if (!entitledTo(regular, viewer).includes(action)) throw notAllowed();
  if (isPossible(action, regular)) return;
  if (regular.status === "approved" && (action === "pause" || action === "resume")) {
    throw regular.paused
      ? wrongState("regular_paused", "This regular is already paused")
      : wrongState("regular_not_paused", "This regular is not paused");
  }
  throw wrongState(`regular_${regular.status}`, STANDING[regular.status]);
}

export function requireSeenVersion(regular: Regular, version: number): void {
  if (version !== regular.version) {
    throw wrongState("stale_version", "The host has edited this regular. Check it again.");
  }
}

export function requireRoomForRegular(running: number): void {
  if (running >= MOST_REGULARS) {
    throw wrongState(
      "too_many_regulars",
      `You have ${MOST_REGULARS} regulars here. End one first.`,
    );
  }
}

export type RegularTerms = Pick<HostTerms, "country" | "requiresPassApproval"> & {
  timeZone: string;
  now: Date;
  newId: () => string;
};

export type DraftedRegular = Pick<Regular, keyof RegularDraft | "status" | "version" | "decidedBy">;

/** What a checked draft makes of a new regular, or of the `earlier` one that it edits. */
export function draftedRegular(
  draft: RegularDraft,
  terms: RegularTerms,
  earlier?: Regular,
): DraftedRegular {
  const { visitType, purpose, visitor, from, to, until } = draft;
  const days = [...new Set(draft.days)].sort();
  const problem = untilProblem({ days, from, to, until, timeZone: terms.timeZone }, terms.now);
  if (problem) throw invalid({ until: problem });
  const visitorId =
    earlier && isSamePerson(earlier.visitor, visitor) ? earlier.visitor.id : terms.newId();
  const waits = terms.requiresPassApproval || earlier?.status === "pending";
  return {
    visitType,
    purpose,
    days,
    from,
    to,
    until,
    visitor: guestOf(visitor, visitorId, terms.country, "visitor"),
    status: waits ? "pending" : "approved",
    version: (earlier?.version ?? 0) + 1,
    decidedBy: null,
  };
}

export const RECORDED_AS: Record<RegularAction | "create", AuditAction> = {
  create: "regular_created",
  edit: "regular_edited",
  pause: "regular_paused",
  resume: "regular_resumed",
  recode: "regular_recoded",
  end: "regular_ended",
  approve: "regular_approved",
  reject: "regular_rejected",
  revoke: "regular_ended",
};

/** The host hears of an admin's decision, and the admins of new terms that wait for one. */
export function whoHearsOf(
  action: RegularAction | "create",
  status: PassStatus,
): "host" | "admins" | null {
  if (ADMIN_ACTIONS.some((decision) => decision === action)) return "host";
  return status === "pending" && (action === "create" || action === "edit") ? "admins" : null;
}

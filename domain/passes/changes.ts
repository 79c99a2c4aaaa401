import { type FieldErrors, invalid, notAllowed, wrongState } from "@/domain/api/refusal";
import { compactKey, nameKey } from "@/domain/common/text";
import { toInstant } from "@/domain/common/time";
import { hasAccess } from "@/domain/communities/roles";
import { guestsOf, type HostTerms } from "./create";
import type { PassEdit, VisitorDraft } from "./schemas";
import type { Guest, Pass, PassRecord } from "./types";
import { isOpen, statusAt } from "./verdict";
import type { Viewer } from "./view";
import { endProblem, type PassWindow, startProblem } from "./window";

const PASS_ACTIONS = ["edit", "cancel", "approve", "reject", "revoke"] as const;
export type PassAction = (typeof PASS_ACTIONS)[number];

export type PassChanges = Partial<
  Pick<
    PassRecord,
    | "visitType"
    | "purpose"
    | "startAt"
    | "endAt"
    | "status"
    | "guests"
    | "version"
    | "rejectReason"
    | "decidedBy"
  >
>;

type Obstacle = [code: string, message: string];

const ALREADY = {
  approved: "This pass has already been approved",
  rejected: "This pass has been rejected",
  cancelled: "This pass has been cancelled",
  expired: "This pass has expired",
};

function isEntitled(action: PassAction, pass: Pass | PassRecord, viewer: Viewer): boolean {
  const forHost = action === "edit" || action === "cancel";
  return forHost ? pass.hostUserId === viewer.userId : hasAccess(viewer.role, "admin");
}

function editObstacle(pass: Pass | PassRecord, now: Date): Obstacle | null {
  const entered =
    "stays" in pass ? pass.stays.length > 0 : pass.visitors.some((one) => one.checkedInAt);
  if (pass.origin === "walk_in") return ["walk_in", "A walk-in can't be edited"];
  if (pass.regularId) return ["regular", "This is a regular's pass for one day: edit the regular"];
  if (entered) return ["checked_in", "A pass can't be edited after a check-in"];
  if (pass.status === "approved" && now.getTime() >= Date.parse(pass.startAt)) {
    return ["started", "A pass can't be edited once it has started"];
  }
  return null;
}

function obstacleTo(action: PassAction, pass: Pass | PassRecord, now: Date): Obstacle | null {
  const status = statusAt(pass, now);
  if (!isOpen(status)) return [`pass_${status}`, ALREADY[status]];
  if (action === "cancel") return null;
  if (action === "edit") return editObstacle(pass, now);
  if (action === "revoke") {
    return status === "approved" ? null : ["pass_pending", "Only an approved pass can be revoked"];
  }
  if (pass.origin === "walk_in") return ["walk_in", "Only its host can answer a walk-in"];
  return status === "pending" ? null : ["pass_approved", ALREADY.approved];
}

function requireAction(action: PassAction, pass: PassRecord, viewer: Viewer, now: Date): void {
  if (!isEntitled(action, pass, viewer)) throw notAllowed();
  const obstacle = obstacleTo(action, pass, now);
  if (obstacle) throw wrongState(...obstacle);
}

/** What the viewer may do with the pass now. The app offers exactly these. */
export function passActions(pass: Pass, viewer: Viewer, now: Date): PassAction[] {
  return PASS_ACTIONS.filter(
    (action) => isEntitled(action, pass, viewer) && obstacleTo(action, pass, now) === null,
  );
}

export function cancellation(pass: PassRecord, viewer: Viewer, now: Date): PassChanges {
  requireAction("cancel", pass, viewer, now);
  return { status: "cancelled" };
}

/** `version` is the one that the admin saw, so that nobody approves an edit unread. */
export function approval(
  pass: PassRecord,
  viewer: Viewer,
  version: number,
  now: Date,
): PassChanges {
  requireAction("approve", pass, viewer, now);
  if (version !== pass.version) {
    throw wrongState("stale_version", "The host has edited this pass. Check it again.");
  }
  return { status: "approved", decidedBy: viewer.userId };
}

export function rejection(
  pass: PassRecord,
  viewer: Viewer,
  reason: string,
  now: Date,
): PassChanges {
  requireAction("reject", pass, viewer, now);
  return { status: "rejected", decidedBy: viewer.userId, rejectReason: reason };
}

export function revocation(
  pass: PassRecord,
  viewer: Viewer,
  reason: string,
  now: Date,
): PassChanges {
  requireAction("revoke", pass, viewer, now);
  return { status: "cancelled", decidedBy: viewer.userId, rejectReason: reason };
}

function editedWindow(pass: PassRecord, edit: PassEdit, now: Date): PassWindow {
  const startAt = toInstant(edit.startAt ?? pass.startAt);
  const endAt = toInstant(edit.endAt ?? pass.endAt);
  const problems = Object.entries({
    startAt: startAt === pass.startAt ? null : startProblem(startAt, now),
    endAt: endProblem({ startAt, endAt }),
  }).filter(([, problem]) => problem !== null);
  if (problems.length > 0) throw invalid(Object.fromEntries(problems) as FieldErrors);
  return { startAt, endAt };
}

/** A cleared namesake is remembered by id, so the id must not pass to anybody else. */
export function isSamePerson(guest: Guest, visitor: VisitorDraft): boolean {
  return (
    nameKey(guest.name) === nameKey(visitor.name) &&
    compactKey(guest.vehiclePlate ?? "") === compactKey(visitor.vehiclePlate ?? "")
  );
}

export function revision(
  pass: PassRecord,
  viewer: Viewer,
  edit: PassEdit,
  terms: Pick<HostTerms, "country" | "requiresPassApproval"> & { now: Date; newId: () => string },
): PassChanges {
  requireAction("edit", pass, viewer, terms.now);
  const idFor = (visitor: VisitorDraft): string =>
    pass.guests.find((guest) => isSamePerson(guest, visitor))?.id ?? terms.newId();
  return {
    ...editedWindow(pass, edit, terms.now),
    visitType: edit.visitType ?? pass.visitType,
    purpose: edit.purpose ?? pass.purpose,
    guests: edit.visitors ? guestsOf(edit.visitors, terms.country, idFor) : pass.guests,
    version: pass.version + 1,
    ...(terms.requiresPassApproval && { status: "pending", decidedBy: null }),
  };
}

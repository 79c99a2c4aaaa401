import { Refusal, tooOften, wrongState } from "@/domain/api/refusal";
import { DAY, HOUR, MINUTE, SECOND } from "@/domain/common/time";
import type { AuditAction } from "@/domain/record/actions";
import { namesAlike } from "./names";
import type {
  Invitation,
  InvitationState,
  RosterProgress,
  RosterTally,
  RowOutcome,
  StoredInvitation,
} from "./types";

export const INVITATION_DAYS = 14;
export const INVITATION_LIFE = INVITATION_DAYS * DAY;

const RESEND_GAP = MINUTE;

export const ROSTER_LIMITS = {
  imports: { name: "roster imports", most: 20, windowMs: HOUR, message: "Too many imports" },
  resends: {
    name: "invitations resent",
    // With the first sending, that makes five an hour.
    most: 4,
    windowMs: HOUR,
    message: "This invitation was sent too often",
  },
  /** Counts what every community sends to one address. */
  received: {
    name: "invitations received",
    most: 5,
    windowMs: HOUR,
    message: "This person was invited too often",
  },
};

export const NO_INVITATIONS: RosterProgress = {
  queued: 0,
  held: 0,
  sent: 0,
  refused: 0,
  expired: 0,
  accepted: 0,
  withdrawn: 0,
};

export function stateOf(
  { status, delivery, expiresAt }: Pick<StoredInvitation, "status" | "delivery" | "expiresAt">,
  now: Date,
): InvitationState {
  if (status !== "open") return status;
  return Date.parse(expiresAt) <= now.getTime() ? "expired" : delivery;
}

export function showInvitation(stored: StoredInvitation, now: Date): Invitation {
  const { status, delivery, ...shown } = stored;
  return { ...shown, state: stateOf(stored, now) };
}

/** Also the answer for one that was withdrawn, or replaced by a newer one. */
export function unknownInvitation(): Refusal {
  const message =
    "This link no longer works. Use your newest invitation, or ask your admin for one";
  return new Refusal(404, "not_found", message);
}

export function checkUnused({ status }: StoredInvitation): void {
  if (status === "accepted") throw wrongState("invitation_used", "This invitation has been used");
}

export function checkAcceptable(invitation: StoredInvitation, now: Date): void {
  checkUnused(invitation);
  const state = stateOf(invitation, now);
  if (state === "withdrawn") throw unknownInvitation();
  if (state === "expired") {
    throw wrongState(
      "invitation_expired",
      "This invitation has expired. Ask your admin to send it again",
    );
  }
}

export function checkCanResend(invitation: StoredInvitation, now: Date): void {
  checkUnused(invitation);
  const wait = Date.parse(invitation.issuedAt) + RESEND_GAP - now.getTime();
  if (wait > 0) throw tooOften("This invitation has just been sent", wait / SECOND);
}

/**
 * An address can be mistyped, so a link alone makes nobody a guard or an admin, and admits nobody
 * under another name. Nor does it undo an admin's rejection or removal.
 */
export function needsApproval(
  invitation: StoredInvitation,
  accountName: string,
  turnedAway: boolean,
): boolean {
  return (
    invitation.role !== "resident" || !namesAlike(invitation.fullName, accountName) || turnedAway
  );
}

export function tally(rows: { outcome: RowOutcome }[]): RosterTally {
  const counts = { invite: 0, update: 0, invited: 0, joined: 0, withdrawn: 0, skipped: 0 };
  for (const { outcome } of rows) counts[outcome]++;
  return counts;
}

/** After one of these, an invitation no longer admits that person by itself. */
export const TURNING_AWAY: AuditAction[] = ["membership_rejected", "membership_removed"];

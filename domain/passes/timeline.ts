import type { Instant } from "@/domain/common/time";
import { hasAccess } from "@/domain/communities/roles";
import type { AuditAction } from "@/domain/record/actions";
import type { EntryRefusal, PassRecord } from "./types";
import type { Viewer } from "./view";

/** One of a pass's audit events. */
export interface PassEvent {
  id: string;
  action: AuditAction;
  at: Instant;
  /** Null when the server acted by itself. */
  actorName: string | null;
  subjectId: string | null;
  detail: Record<string, unknown>;
}

export interface TimelineEntry extends Pick<PassEvent, "id" | "action" | "at" | "actorName"> {
  /** What happened, such as "Ana Cruz checked in". */
  text: string;
}

const REFUSED_BECAUSE: Record<EntryRefusal, string> = {
  not_yet_valid: "not yet valid",
  expired: "expired",
  cancelled: "cancelled",
  rejected: "rejected",
  pending_approval: "pending approval",
  banned: "on the ban list",
  already_inside: "already inside",
  already_used: "already used",
};

const PLAIN_TEXTS: Partial<Record<AuditAction, string>> = {
  pass_approved: "Approved",
  pass_rejected: "Rejected",
  pass_revoked: "Revoked",
  pass_expired: "Expired",
  walk_in_requested: "Walk-in requested",
  walk_in_confirmed: "Confirmed",
  walk_in_declined: "Declined",
  walk_in_closed: "Request closed",
};

function textOf({ action, detail }: PassEvent, visitor: string | undefined): string | undefined {
  const sentOn = detail.status === "pending" ? " and sent for approval" : "";
  // An edit may since have taken the visitor off the pass.
  const name = visitor ?? "A visitor";
  switch (action) {
    case "pass_created":
      return `Created${sentOn}`;
    case "pass_edited":
      return `Edited${sentOn}`;
    case "pass_cancelled":
      return detail.cause === "membership_ended" ? "Cancelled: membership ended" : "Cancelled";
    case "check_in":
      return `${name} checked in`;
    case "check_out":
      return `${name} checked out`;
    case "check_in_undone":
      return `${name}: check-in undone`;
    case "namesake_cleared":
      return `${name} cleared as a namesake`;
    case "entry_refused": {
      const what = visitor ? `${visitor} refused at the gate` : "Refused at the gate";
      const why = (REFUSED_BECAUSE as Record<string, string>)[String(detail.reason)];
      return why ? `${what}: ${why}` : what;
    }
    default:
      return PLAIN_TEXTS[action];
  }
}

function tellsOfBan({ action, detail }: PassEvent): boolean {
  return action === "namesake_cleared" || detail.reason === "banned";
}

/** A pass's story as the viewer may read it. Only guards and admins learn of a ban. */
export function timelineOf(pass: PassRecord, events: PassEvent[], viewer: Viewer): TimelineEntry[] {
  const isStaff = hasAccess(viewer.role, "staff");
  return events.flatMap((event) => {
    const text = textOf(event, pass.guests.find(({ id }) => id === event.subjectId)?.name);
    if (!text || (tellsOfBan(event) && !isStaff)) return [];
    return [{ id: event.id, action: event.action, at: event.at, actorName: event.actorName, text }];
  });
}

import { AUDIT_ACTIONS, type AuditAction } from "./actions";

/** The groups of actions that the record is filtered by. */
export const KIND_LABELS = {
  entry: "Entries",
  exit: "Exits",
  refusal: "Refusals",
  undo: "Undone entries",
  decision: "Decisions",
  pass: "Passes and regulars",
  membership: "Members",
  ban: "Bans",
  administration: "Settings and exports",
} as const;

export type EventKind = keyof typeof KIND_LABELS;
export const EVENT_KINDS = Object.keys(KIND_LABELS) as EventKind[];

export const ACTIONS: Record<AuditAction, { kind: EventKind; title: string }> = {
  check_in: { kind: "entry", title: "Checked in" },
  check_out: { kind: "exit", title: "Checked out" },
  entry_refused: { kind: "refusal", title: "Entry refused" },
  check_in_undone: { kind: "undo", title: "Check-in undone" },
  pass_approved: { kind: "decision", title: "Pass approved" },
  pass_rejected: { kind: "decision", title: "Pass rejected" },
  pass_revoked: { kind: "decision", title: "Pass revoked" },
  walk_in_confirmed: { kind: "decision", title: "Walk-in confirmed" },
  walk_in_declined: { kind: "decision", title: "Walk-in declined" },
  regular_approved: { kind: "decision", title: "Regular approved" },
  regular_rejected: { kind: "decision", title: "Regular rejected" },
  pass_created: { kind: "pass", title: "Pass created" },
  pass_edited: { kind: "pass", title: "Pass edited" },
  pass_cancelled: { kind: "pass", title: "Pass cancelled" },
  pass_expired: { kind: "pass", title: "Pass expired" },
  walk_in_requested: { kind: "pass", title: "Walk-in requested" },
  walk_in_closed: { kind: "pass", title: "Walk-in closed" },
  regular_created: { kind: "pass", title: "Regular added" },
  regular_edited: { kind: "pass", title: "Regular edited" },
  regular_paused: { kind: "pass", title: "Regular paused" },
  regular_resumed: { kind: "pass", title: "Regular resumed" },
  regular_recoded: { kind: "pass", title: "Regular given a new code" },
  regular_ended: { kind: "pass", title: "Regular ended" },
  membership_requested: { kind: "membership", title: "Asked to join" },
  membership_approved: { kind: "membership", title: "Member approved" },
  membership_rejected: { kind: "membership", title: "Request to join rejected" },
  membership_changed: { kind: "membership", title: "Membership changed" },
  membership_removed: { kind: "membership", title: "Member removed" },
  membership_left: { kind: "membership", title: "Member left" },
  roster_imported: { kind: "membership", title: "Roster imported" },
  invitation_resent: { kind: "membership", title: "Invitation sent again" },
  invitation_withdrawn: { kind: "membership", title: "Invitation withdrawn" },
  invitation_accepted: { kind: "membership", title: "Invitation accepted" },
  ban_added: { kind: "ban", title: "Ban added" },
  ban_lifted: { kind: "ban", title: "Ban lifted" },
  namesake_cleared: { kind: "ban", title: "Ban match cleared" },
  community_created: { kind: "administration", title: "Community created" },
  settings_changed: { kind: "administration", title: "Settings changed" },
  invite_code_rotated: { kind: "administration", title: "Invite code replaced" },
  update_posted: { kind: "administration", title: "Update posted" },
  record_exported: { kind: "administration", title: "Record exported" },
};

/** With no kind chosen, every action. */
export function actionsOf(kinds: readonly EventKind[] = []): AuditAction[] {
  return AUDIT_ACTIONS.filter(
    (action) => kinds.length === 0 || kinds.includes(ACTIONS[action].kind),
  );
}

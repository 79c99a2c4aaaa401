import type { NotificationType } from "@/domain/inbox/types";
import type { IconName, Tone } from "@/src/theme";

const LOOKS: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  pass_request: { icon: "clipboard-text-clock-outline", tone: "warn" },
  pass_approved: { icon: "ticket-confirmation-outline", tone: "good" },
  pass_rejected: { icon: "close-circle-outline", tone: "danger" },
  pass_revoked: { icon: "cancel", tone: "danger" },
  walk_in: { icon: "walk", tone: "warn" },
  walk_in_closed: { icon: "walk", tone: "quiet" },
  visit_confirmed: { icon: "check-circle-outline", tone: "good" },
  visit_declined: { icon: "close-circle-outline", tone: "danger" },
  visit_unanswered: { icon: "timer-off-outline", tone: "quiet" },
  check_in: { icon: "boom-gate-up-outline", tone: "good" },
  check_in_undone: { icon: "undo", tone: "quiet" },
  ban_match: { icon: "shield-alert-outline", tone: "danger" },
  regular_request: { icon: "calendar-clock-outline", tone: "warn" },
  regular_approved: { icon: "calendar-check-outline", tone: "good" },
  regular_rejected: { icon: "calendar-remove-outline", tone: "danger" },
  membership_request: { icon: "account-clock-outline", tone: "warn" },
  membership_approved: { icon: "account-check-outline", tone: "good" },
  membership_rejected: { icon: "account-cancel-outline", tone: "danger" },
  membership_changed: { icon: "account-edit-outline", tone: "info" },
  membership_removed: { icon: "account-remove-outline", tone: "danger" },
  community_update: { icon: "bullhorn-outline", tone: "info" },
};

/** An installed app can be older than its server, and meet a type that it doesn't know. */
export function lookOf(type: NotificationType): { icon: IconName; tone: Tone } {
  return LOOKS[type] ?? { icon: "bell-outline", tone: "info" };
}

import type { Instant } from "@/domain/common/time";

/** What each type's `refId` names. */
export const NOTIFICATION_TARGETS = {
  pass_request: "pass",
  pass_approved: "pass",
  pass_rejected: "pass",
  pass_revoked: "pass",
  walk_in: "pass",
  walk_in_closed: "pass",
  visit_confirmed: "pass",
  visit_declined: "pass",
  visit_unanswered: "pass",
  check_in: "pass",
  check_in_undone: "pass",
  ban_match: "pass",
  regular_request: "regular",
  regular_approved: "regular",
  regular_rejected: "regular",
  membership_request: "membership",
  membership_approved: "membership",
  membership_rejected: "membership",
  membership_changed: "membership",
  membership_removed: "membership",
  community_update: "update",
} as const;

export type NotificationType = keyof typeof NOTIFICATION_TARGETS;

export interface Notification {
  id: string;
  userId: string;
  communityId: string;
  type: NotificationType;
  refId: string;
  title: string;
  body: string;
  readAt: Instant | null;
  createdAt: Instant;
}

/** What the server sends on `/live`. `changed` says that a community's data is worth reading again. */
export type LiveMessage =
  | { type: "ready" }
  | { type: "notification"; notification: Notification }
  | { type: "changed"; communityId: string };

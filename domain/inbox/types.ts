import type { Page } from "@/domain/api/route";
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

/** Counting stops here, since a badge says no more than "99+". */
export const MAX_UNREAD_COUNT = 1000;

export interface UnreadCount {
  unreadCount: number;
}

export interface Inbox extends Page<Notification>, UnreadCount {}

export interface CommunityUpdate {
  id: string;
  communityId: string;
  authorId: string;
  title: string;
  body: string;
  createdAt: Instant;
}

export const DEVICE_PLATFORMS = ["ios", "android"] as const;

export interface DeviceToken {
  id: string;
  userId: string;
  platform: (typeof DEVICE_PLATFORMS)[number];
  token: string;
  /** With no push vendor, a device's endpoint is its sign-in, and this is that sign-in's id. */
  endpointRef: string;
  updatedAt: Instant;
}

/** What the server sends on `/live`. `changed` says that a community's data is worth reading again. */
export type LiveMessage =
  | { type: "ready" }
  | { type: "pong" }
  | { type: "notification"; notification: Notification }
  | { type: "changed"; communityId: string };

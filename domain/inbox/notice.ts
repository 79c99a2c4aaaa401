import type { CommunityAccess } from "@/domain/api/route";
import { hasAccess } from "@/domain/communities/roles";
import type { Role } from "@/domain/communities/types";
import type { NotificationType } from "./types";

/**
 * Stands in a notice for the name of its `aboutUserId`. A user's name is never copied into an
 * inbox, so that their deletion reaches every one. `cleanLine` keeps this mark out of typed text.
 */
export const THEIR_NAME = "\ufffc";

/** A notification before it has a recipient. */
export interface Notice {
  communityId: string;
  type: NotificationType;
  refId: string;
  aboutUserId?: string;
  title: string;
  body: string;
}

export function withName(text: string, name: string): string {
  return text.split(THEIR_NAME).join(name);
}

/** The types that tell of other people or of the ban list, and who may read them. */
const SENT_BY_ROLE: [CommunityAccess, NotificationType[]][] = [
  ["admin", ["pass_request", "regular_request", "membership_request", "ban_match"]],
  ["staff", ["visit_confirmed", "visit_declined", "visit_unanswered"]],
];

export function typesClosedTo(role: Role | null): NotificationType[] {
  return SENT_BY_ROLE.flatMap(([access, types]) => (hasAccess(role, access) ? [] : types));
}

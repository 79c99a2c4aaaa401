import { type Notice, THEIR_NAME } from "@/domain/inbox/notice";
import type { NotificationType } from "@/domain/inbox/types";
import type { Place } from "./membership";
import { A_ROLE } from "./roles";
import type { Membership } from "./types";

export type MembershipNews = Extract<NotificationType, `membership_${string}`>;

/** "a resident, unit B-12". */
function describePlace({ role, unitLabel }: Place): string {
  return unitLabel ? `${A_ROLE[role]}, unit ${unitLabel}` : A_ROLE[role];
}

const WORDING: Record<MembershipNews, (community: string, place: string) => [string, string]> = {
  membership_request: (community, place) => [
    "Request to join",
    `${THEIR_NAME} asks to join ${community} as ${place}.`,
  ],
  membership_approved: (community, place) => [
    "Membership approved",
    `You have joined ${community} as ${place}.`,
  ],
  membership_rejected: (community) => [
    "Membership rejected",
    `Your request to join ${community} was not approved.`,
  ],
  membership_changed: (community, place) => [
    "Membership changed",
    `At ${community} you are now ${place}.`,
  ],
  membership_removed: (community) => [
    "Membership ended",
    `You were removed from ${community}. Your open passes there are cancelled.`,
  ],
};

/** A request goes to the admins, and all other news to the member. */
export function membershipNotice(
  type: MembershipNews,
  membership: Membership,
  communityName: string,
): Notice {
  const [title, body] = WORDING[type](communityName, describePlace(membership));
  const aboutUserId = type === "membership_request" ? membership.userId : undefined;
  return {
    communityId: membership.communityId,
    type,
    refId: membership.id,
    aboutUserId,
    title,
    body,
  };
}

import type { Input } from "@/domain/api/routes";
import {
  checkApproved,
  checkCanLeave,
  checkNotLastAdmin,
  isCurrent,
} from "@/domain/communities/membership";
import type { Membership } from "@/domain/communities/types";
import { cancelOpenPassesOf } from "@/server/src/passes/cancel";
import type { CallerTransaction } from "@/server/src/platform/subject";
import type { Transaction } from "@/server/src/platform/transaction";
import { endRegularsOf } from "@/server/src/regulars/ending";
import { releaseInvitations } from "@/server/src/roster/members";
import { usersWith } from "./access";
import { announceMembership, recordMembership } from "./changes";
import { lockManaged } from "./deciding";
import { type CommunityRecord, lockMembership } from "./records";

async function endMembership(
  tx: Transaction,
  community: CommunityRecord,
  membership: Membership,
  actorId: string,
): Promise<Membership> {
  const ended: Membership = { ...membership, status: "removed" };
  // The write comes first: it waits for a pass that is being made, which is then cancelled too.
  if (actorId === ended.userId) recordMembership(tx, ended, { action: "membership_left", actorId });
  else announceMembership(tx, ended, community.name, { action: "membership_removed", actorId });
  if (membership.status === "pending") await releaseInvitations(tx, [ended]);
  const host = { communityId: community.id, hostUserId: ended.userId, actorId };
  await endRegularsOf(tx, host);
  await cancelOpenPassesOf(tx, host);
  return ended;
}

export async function removeMembership(
  tx: CallerTransaction,
  { membershipId }: Input<"removeMembership">,
): Promise<Membership> {
  const { membership, community } = await lockManaged(tx, membershipId);
  checkApproved(membership);
  checkNotLastAdmin(membership, await usersWith(tx, community.id, "admin"));
  return endMembership(tx, community, membership, tx.caller.userId);
}

export async function leaveCommunity(
  tx: CallerTransaction,
  { membershipId }: Input<"leaveCommunity">,
): Promise<Membership> {
  const { membership, community } = await lockMembership(tx, membershipId);
  checkCanLeave(membership, tx.caller.userId);
  checkNotLastAdmin(membership, await usersWith(tx, community.id, "admin"));
  return endMembership(tx, community, membership, tx.caller.userId);
}

/** For a deletion request, which is never refused: a last admin goes too. */
export async function endAllMemberships(tx: Transaction, userId: string): Promise<void> {
  const rows = await tx.db
    .selectFrom("memberships")
    .select("id")
    .where("user_id", "=", userId)
    // Two deletions lock the communities that they share in the same order.
    .orderBy("community_id")
    .execute();
  for (const { id } of rows) {
    const { membership, community } = await lockMembership(tx, id);
    if (isCurrent(membership.status)) await endMembership(tx, community, membership, userId);
  }
}

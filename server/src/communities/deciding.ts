import type { Input } from "@/domain/api/routes";
import {
  changedFields,
  checkApproved,
  checkManages,
  checkNotLastAdmin,
  checkPending,
  placeAfter,
} from "@/domain/communities/membership";
import type { Decisions, Membership } from "@/domain/communities/types";
import type { CallerTransaction, MemberTransaction } from "@/server/src/platform/subject";
import { settleInvitations } from "@/server/src/roster/members";
import { roleIn, usersWith } from "./access";
import { announceMembership } from "./changes";
import { type CommunityRecord, lockMembership, openMembership } from "./records";
import { lockAsAdmin } from "./settings";

/** Locks a membership that the caller, as its community's admin, may change. */
export async function lockManaged(
  tx: CallerTransaction,
  membershipId: string,
): ReturnType<typeof lockMembership> {
  const locked = await lockMembership(tx, membershipId);
  const { userId } = tx.caller;
  checkManages(locked.membership, userId, await roleIn(tx, locked.community.id, userId));
  return locked;
}

function decide(
  tx: CallerTransaction,
  community: CommunityRecord,
  request: Membership,
  status: "approved" | "rejected",
): Membership {
  checkPending(request);
  return announceMembership(tx, { ...request, status }, community.name, {
    action: `membership_${status}`,
    actorId: tx.caller.userId,
  });
}

export async function approveMembership(
  tx: CallerTransaction,
  { membershipId, ...change }: Input<"approveMembership">,
): Promise<Membership> {
  const { membership, community } = await lockManaged(tx, membershipId);
  const request = { ...membership, ...placeAfter(membership, change) };
  const approved = decide(tx, community, request, "approved");
  await settleInvitations(tx, [approved]);
  return approved;
}

export async function rejectMembership(
  tx: CallerTransaction,
  { membershipId }: Input<"rejectMembership">,
): Promise<Membership> {
  const { membership, community } = await lockManaged(tx, membershipId);
  return decide(tx, community, membership, "rejected");
}

export async function decideMemberships(
  tx: MemberTransaction,
  { membershipIds, decision }: Input<"decideMemberships">,
): Promise<Decisions> {
  const community = await lockAsAdmin(tx);
  const rows = await tx.db
    .selectFrom("memberships")
    .selectAll()
    .where("id", "in", membershipIds)
    .where("community_id", "=", community.id)
    .where("status", "=", "pending")
    .orderBy("id")
    .execute();
  const decided = rows.map((row) => decide(tx, community, openMembership(tx.vault, row), decision));
  if (decision === "approved") await settleInvitations(tx, decided);
  return { decided: rows.length, skipped: new Set(membershipIds).size - rows.length };
}

export async function changeMembership(
  tx: CallerTransaction,
  { membershipId, ...change }: Input<"changeMembership">,
): Promise<Membership> {
  const { membership, community } = await lockManaged(tx, membershipId);
  checkApproved(membership);
  const place = placeAfter(membership, change);
  const fields = changedFields(membership, place);
  if (fields.length === 0) return membership;
  if (place.role !== "admin") {
    checkNotLastAdmin(membership, await usersWith(tx, community.id, "admin"));
  }
  return announceMembership(tx, { ...membership, ...place }, community.name, {
    action: "membership_changed",
    actorId: tx.caller.userId,
    detail: { fields },
  });
}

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
import { releaseInvitations, settleInvitations } from "@/server/src/roster/members";
import { roleIn, usersWith } from "./access";
import { announceMembership, reportDecision } from "./changes";
import { type CommunityRecord, lockMembership, saveDecisions, saveMembership } from "./records";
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

/** Decides those of the requests that still wait, in as many statements for 500 as for one. */
async function decide(
  tx: CallerTransaction,
  community: CommunityRecord,
  membershipIds: string[],
  status: "approved" | "rejected",
): Promise<Membership[]> {
  const decided = await saveDecisions(tx, community.id, membershipIds, status);
  const cause = { action: `membership_${status}`, actorId: tx.caller.userId } as const;
  reportDecision(tx, decided, community.name, cause);
  await (status === "approved" ? settleInvitations : releaseInvitations)(tx, decided);
  return decided;
}

export async function approveMembership(
  tx: CallerTransaction,
  { membershipId, ...change }: Input<"approveMembership">,
): Promise<Membership> {
  const { membership, community } = await lockManaged(tx, membershipId);
  checkPending(membership);
  const request = { ...membership, ...placeAfter(membership, change) };
  saveMembership(tx, request);
  await decide(tx, community, [membershipId], "approved");
  return { ...request, status: "approved" };
}

export async function rejectMembership(
  tx: CallerTransaction,
  { membershipId }: Input<"rejectMembership">,
): Promise<Membership> {
  const { membership, community } = await lockManaged(tx, membershipId);
  checkPending(membership);
  await decide(tx, community, [membershipId], "rejected");
  return { ...membership, status: "rejected" };
}

export async function decideMemberships(
  tx: MemberTransaction,
  { membershipIds, decision }: Input<"decideMemberships">,
): Promise<Decisions> {
  const { length: decided } = await decide(tx, await lockAsAdmin(tx), membershipIds, decision);
  return { decided, skipped: new Set(membershipIds).size - decided };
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

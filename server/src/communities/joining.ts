import type { Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { toInstant } from "@/domain/common/time";
import { checkCanJoin, INVITE_GUESSES, unknownInviteCode } from "@/domain/communities/membership";
import { membershipNotice } from "@/domain/communities/notices";
import type { Membership, MyMembership } from "@/domain/communities/types";
import { asOwnMembership } from "@/domain/communities/view";
import { notify } from "@/server/src/inbox/notify";
import { refund, spend } from "@/server/src/platform/limits";
import { newId } from "@/server/src/platform/random";
import type { CallerContext, CallerTransaction } from "@/server/src/platform/subject";
import { KeptRefusal, type Transaction } from "@/server/src/platform/transaction";
import { holdAccount, usersWith } from "./access";
import { recordMembership } from "./changes";
import { findMembership, inviteCodeHash, openCommunity, openMembership } from "./records";

/** Stores a pending membership and tells the admins. */
export async function requestMembership(
  tx: Transaction,
  membership: Membership,
  communityName: string,
): Promise<void> {
  recordMembership(tx, membership, { action: "membership_requested", actorId: membership.userId });
  const admins = await usersWith(tx, membership.communityId, "admin");
  notify(tx, admins, membershipNotice("membership_request", membership, communityName));
}

export async function joinCommunity(
  tx: CallerTransaction,
  { inviteCode, unitLabel }: Input<"joinCommunity">,
): Promise<MyMembership> {
  const { userId } = tx.caller;
  await holdAccount(tx, userId);
  await spend(tx, INVITE_GUESSES, userId);
  const row = await tx.db
    .selectFrom("communities")
    .selectAll()
    .where("invite_code_hash", "=", inviteCodeHash(tx.vault, inviteCode))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!row) throw new KeptRefusal(unknownInviteCode());
  await refund(tx, INVITE_GUESSES, userId);

  const community = openCommunity(tx.vault, row);
  const earlier = await findMembership(tx, community.id, userId);
  checkCanJoin(earlier?.status);
  const membership: Membership = {
    id: earlier?.id ?? newId(),
    userId,
    communityId: community.id,
    role: "resident",
    unitLabel: unitLabel ?? "",
    status: "pending",
    createdAt: toInstant(tx.now),
  };
  await requestMembership(tx, membership, community.name);
  return asOwnMembership(membership, community);
}

export async function listMyMemberships(ctx: CallerContext): Promise<Page<MyMembership>> {
  const mine = ctx.db.selectFrom("memberships").where("user_id", "=", ctx.caller.userId);
  const [memberships, communities] = await Promise.all([
    mine.selectAll().orderBy("created_at").orderBy("id").execute(),
    ctx.db
      .selectFrom("communities")
      .selectAll()
      .where("id", "in", mine.select("community_id"))
      .execute(),
  ]);
  const byId = new Map(communities.map((row) => [row.id, openCommunity(ctx.vault, row)]));
  const items = memberships.flatMap((row) => {
    const community = byId.get(row.community_id);
    return community ? [asOwnMembership(openMembership(ctx.vault, row), community)] : [];
  });
  return { items, nextCursor: null };
}

import { sql } from "kysely";
import type { Membership } from "@/domain/communities/types";
import type { Invitee } from "@/domain/roster/types";
import { openName } from "@/server/src/accounts/names";
import type { Context } from "@/server/src/platform/context";
import type { Transaction } from "@/server/src/platform/transaction";
import { markAccepted, personHash } from "./records";

/** The roster's name for each of these requests that came from an invitation, by membership id. */
export async function rosterNames(
  ctx: Context,
  membershipIds: string[],
): Promise<Map<string, string>> {
  if (membershipIds.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom("invitations as i")
    .innerJoin("memberships as m", "m.id", "i.membership_id")
    .select(["m.id", "i.sealed"])
    .where("m.id", "in", membershipIds)
    .whereRef("i.accepted_at", "=", "m.created_at")
    .execute();
  return new Map(rows.map(({ id, sealed }) => [id, ctx.vault.open<Invitee>(sealed).fullName]));
}

/** People on the roster who came in by the invite code have joined too, and need no link. */
export async function settleInvitations(tx: Transaction, approved: Membership[]): Promise<void> {
  const users = await tx.db
    .selectFrom("users")
    .select(["id", "sealed_name"])
    .where("id", "=", sql<string>`any(${approved.map(({ userId }) => userId)})`)
    .execute();
  const names = new Map(users.map((user) => [user.id, openName(tx.vault, user.sealed_name)]));
  const joined = approved.map(({ id, userId, communityId, unitLabel }) => ({
    membershipId: id,
    hash: personHash(tx.vault, { communityId, unitLabel, fullName: names.get(userId) ?? "" }),
  }));
  await markAccepted(tx, "person_hash", joined);
}

/**
 * For requests that ended unapproved. Whoever used the link may have been a stranger at a mistyped
 * address, so its invitation counts as withdrawn, and can be corrected or sent again.
 */
export async function releaseInvitations(tx: Transaction, requests: Membership[]): Promise<void> {
  await tx.db
    .updateTable("invitations as i")
    .from("memberships as m")
    .set({ status: "withdrawn" })
    .where("m.id", "=", sql<string>`any(${requests.map(({ id }) => id)})`)
    .whereRef("i.membership_id", "=", "m.id")
    // Someone who asks again keeps their membership's id, and with it any invitation of old.
    .whereRef("i.accepted_at", "=", "m.created_at")
    .execute();
}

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
  if (approved.length === 0) return;
  const users = await tx.db
    .selectFrom("users")
    .select(["id", "sealed_name"])
    .where(
      "id",
      "in",
      approved.map(({ userId }) => userId),
    )
    .execute();
  const names = new Map(users.map((user) => [user.id, openName(tx.vault, user.sealed_name)]));
  for (const membership of approved) {
    const hash = personHash(tx.vault, {
      ...membership,
      fullName: names.get(membership.userId) ?? "",
    });
    await markAccepted(tx, "person_hash", hash, membership);
  }
}

import { notAllowed } from "@/domain/api/refusal";
import type { CommunityAccess } from "@/domain/api/route";
import { hasAccess } from "@/domain/communities/roles";
import { type Role, ROLES } from "@/domain/communities/types";
import type { Context } from "@/server/src/platform/context";
import type { Transaction } from "@/server/src/platform/transaction";

/** What `communities.sealed` holds. `memberships.sealed_unit` holds the unit as a string. */
export interface SealedCommunity {
  name: string;
  address: string;
  inviteCode: string;
}

/** An approved member, with what their community asks of a new pass. */
export interface Host {
  userId: string;
  communityId: string;
  role: Role;
  unitLabel: string;
  timeZone: string;
  country: string | null;
  requiresPassApproval: boolean;
}

/**
 * Holds the membership until the transaction ends, so that a removal, which cancels the host's
 * open passes, either comes first or sees the new one. Take it before any pass's lock.
 */
export async function holdHost(
  tx: Transaction,
  communityId: string,
  userId: string,
): Promise<Host | undefined> {
  const row = await tx.db
    .selectFrom("memberships as m")
    .innerJoin("communities as c", "c.id", "m.community_id")
    .select(["m.role", "m.sealed_unit", "c.time_zone", "c.country", "c.requires_pass_approval"])
    .where("m.community_id", "=", communityId)
    .where("m.user_id", "=", userId)
    .where("m.status", "=", "approved")
    .forShare("m")
    .executeTakeFirst();
  return (
    row && {
      userId,
      communityId,
      role: row.role,
      unitLabel: tx.vault.open<string>(row.sealed_unit),
      timeZone: row.time_zone,
      country: row.country,
      requiresPassApproval: row.requires_pass_approval,
    }
  );
}

export async function requireHost(
  tx: Transaction,
  communityId: string,
  userId: string,
): Promise<Host> {
  const host = await holdHost(tx, communityId, userId);
  if (!host) throw notAllowed();
  return host;
}

export async function roleIn(
  ctx: Context,
  communityId: string,
  userId: string,
): Promise<Role | null> {
  const row = await ctx.db
    .selectFrom("memberships")
    .select("role")
    .where("community_id", "=", communityId)
    .where("user_id", "=", userId)
    .where("status", "=", "approved")
    .executeTakeFirst();
  return row?.role ?? null;
}

/** The user ids of a community's members, of its guards and admins, or of its admins. */
export async function usersWith(
  ctx: Context,
  communityId: string,
  access: CommunityAccess,
): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom("memberships")
    .select("user_id")
    .where("community_id", "=", communityId)
    .where("status", "=", "approved")
    .where(
      "role",
      "in",
      ROLES.filter((role) => hasAccess(role, access)),
    )
    .execute();
  return rows.map((row) => row.user_id);
}

/**
 * Holds an account while it gains a membership, so that a deletion request, which ends them all,
 * either comes first or sees the new one. Take it before the community's lock.
 */
export async function holdAccount(tx: Transaction, userId: string): Promise<void> {
  const active = await tx.db
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .where("deletion_requested_at", "is", null)
    .forShare()
    .executeTakeFirst();
  if (!active) throw notAllowed();
}

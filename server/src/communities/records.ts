import { type Selectable, sql } from "kysely";
import { notFound } from "@/domain/api/refusal";
import { unitKey } from "@/domain/common/units";
import { toInstant } from "@/domain/common/time";
import type { Community, Membership } from "@/domain/communities/types";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import { indexTokens, PEOPLE } from "@/server/src/platform/search-tokens";
import type { CommunitiesTable, MembershipsTable } from "@/server/src/platform/tables";
import type { Transaction } from "@/server/src/platform/transaction";
import type { Vault } from "@/server/src/platform/vault";
import type { SealedCommunity } from "./access";

/** A community with its invite code, as only admins may see it. */
export type CommunityRecord = Required<Community>;

export function inviteCodeHash(vault: Vault, code: string): Buffer {
  return vault.hash("invite code", code);
}

export function openCommunity(vault: Vault, row: Selectable<CommunitiesTable>): CommunityRecord {
  return {
    id: row.id,
    ...vault.open<SealedCommunity>(row.sealed),
    timeZone: row.time_zone,
    country: row.country,
    requiresPassApproval: row.requires_pass_approval,
    allowsReentry: row.allows_reentry,
    createdBy: row.created_by,
    createdAt: toInstant(row.created_at),
  };
}

export function openMembership(vault: Vault, row: Selectable<MembershipsTable>): Membership {
  return {
    id: row.id,
    userId: row.user_id,
    communityId: row.community_id,
    role: row.role,
    unitLabel: vault.open<string>(row.sealed_unit),
    status: row.status,
    createdAt: toInstant(row.created_at),
  };
}

/** The search token that only the members of exactly this unit have. */
export function wholeUnitToken(vault: Vault, unitLabel: string): number {
  return vault.hash("whole unit", unitKey(unitLabel)).readInt32BE();
}

/** How a membership stores its unit. */
export function unitColumns(
  vault: Vault,
  unitLabel: string,
): { sealed_unit: Buffer; search_tokens: number[] } {
  const tokens = indexTokens(vault, PEOPLE, { texts: [unitLabel] });
  return {
    sealed_unit: vault.seal(unitLabel),
    search_tokens: unitLabel ? [...tokens, wholeUnitToken(vault, unitLabel)] : [],
  };
}

const communityById = (ctx: Context, id: string) =>
  ctx.db.selectFrom("communities").selectAll().where("id", "=", id);

export async function readCommunity(ctx: Context, id: string): Promise<CommunityRecord> {
  return openCommunity(ctx.vault, await communityById(ctx, id).executeTakeFirstOrThrow());
}

/**
 * Every change to a community's settings, members or invitations takes this lock first, so they
 * happen one at a time: two admins can't each leave the other as the last. The gate never waits on it.
 */
export async function lockCommunity(tx: Transaction, id: string): Promise<CommunityRecord> {
  const row = await communityById(tx, id).forNoKeyUpdate().executeTakeFirstOrThrow();
  return openCommunity(tx.vault, row);
}

/** A membership as it stands once its community is locked. */
export async function lockMembership(
  tx: Transaction,
  id: string,
): Promise<{ membership: Membership; community: CommunityRecord }> {
  const byId = tx.db.selectFrom("memberships").selectAll().where("id", "=", id);
  const found = await byId.executeTakeFirst();
  if (!found) throw notFound("membership");
  const community = await lockCommunity(tx, found.community_id);
  return { community, membership: openMembership(tx.vault, await byId.executeTakeFirstOrThrow()) };
}

export async function findMembership(
  ctx: Context,
  communityId: string,
  userId: string,
): Promise<Membership | undefined> {
  const row = await ctx.db
    .selectFrom("memberships")
    .selectAll()
    .where("community_id", "=", communityId)
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return row && openMembership(ctx.vault, row);
}

const SAVE = statement(
  "save-membership",
  `insert into memberships
     (id, user_id, community_id, role, status, sealed_unit, search_tokens, created_at)
   values ($1, $2, $3, $4, $5, $6, $7, $8)
   on conflict (id) do update
     set role = $4, status = $5, sealed_unit = $6, search_tokens = $7, created_at = $8`,
);

export function saveMembership(tx: Transaction, membership: Membership): void {
  const { id, userId, communityId, role, status, unitLabel, createdAt } = membership;
  const unit = unitColumns(tx.vault, unitLabel);
  tx.send(SAVE, [
    id,
    userId,
    communityId,
    role,
    status,
    unit.sealed_unit,
    unit.search_tokens,
    createdAt,
  ]);
  tx.hints.push({ kind: "access", userId });
}

/** Gives this status to those of a locked community's requests that still wait, and returns them. */
export async function saveDecisions(
  tx: Transaction,
  communityId: string,
  membershipIds: string[],
  status: "approved" | "rejected",
): Promise<Membership[]> {
  const rows = await tx.db
    .updateTable("memberships")
    .set({ status })
    .where("id", "=", sql<string>`any(${membershipIds})`)
    .where("community_id", "=", communityId)
    .where("status", "=", "pending")
    .returningAll()
    .execute();
  for (const { user_id: userId } of rows) tx.hints.push({ kind: "access", userId });
  return rows.map((row) => openMembership(tx.vault, row));
}

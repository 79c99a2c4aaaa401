import { sql } from "kysely";
import { notFound } from "@/domain/api/refusal";
import type { Done, Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { compactKey } from "@/domain/common/text";
import { toInstant } from "@/domain/common/time";
import { type BanTerms, requireNamesake } from "@/domain/gate/bans";
import type { Ban } from "@/domain/gate/types";
import type { Pass } from "@/domain/passes/types";
import { showPass } from "@/domain/passes/view";
import { openName } from "@/server/src/accounts/names";
import { lockPass, readPass } from "@/server/src/passes/records";
import { pageOf, rowsAfter } from "@/server/src/platform/paging";
import { newId } from "@/server/src/platform/random";
import { queryTokens } from "@/server/src/platform/search-tokens";
import type { MemberContext, MemberTransaction } from "@/server/src/platform/subject";
import { audit } from "@/server/src/record/audit";

interface BanRow {
  id: string;
  sealed: Buffer;
  cleared_visitor_ids: string[];
  created_by: string;
  created_at: Date;
  sealed_name: Buffer | null;
}

function bansInForce(ctx: MemberContext) {
  return ctx.db
    .selectFrom("bans as b")
    .innerJoin("users as u", "u.id", "b.created_by")
    .select(["b.id", "b.sealed", "b.cleared_visitor_ids", "b.created_by", "b.created_at"])
    .select("u.sealed_name")
    .where("b.community_id", "=", ctx.member.communityId)
    .where("b.lifted_at", "is", null);
}

function showBan(ctx: MemberContext, row: BanRow): Ban {
  return {
    ...ctx.vault.open<BanTerms>(row.sealed),
    id: row.id,
    communityId: ctx.member.communityId,
    createdBy: row.created_by,
    createdByName: openName(ctx.vault, row.sealed_name),
    createdAt: toInstant(row.created_at),
    namesakesCleared: row.cleared_visitor_ids.length,
  };
}

export async function listBans(ctx: MemberContext, input: Input<"listBans">): Promise<Page<Ban>> {
  const rows = await rowsAfter(input.cursor, bansInForce(ctx), ["b.created_at", "b.id"], "desc");
  return pageOf(
    rows,
    (row) => ({ at: row.created_at, id: row.id }),
    (row) => showBan(ctx, row),
  );
}

export async function addBan(tx: MemberTransaction, input: Input<"addBan">): Promise<Ban> {
  const { communityId, userId } = tx.member;
  const { name = null, vehiclePlate = null, reason } = input;
  const terms: BanTerms = { name, vehiclePlate, reason };
  const tokensOf = (text: string): number[] => queryTokens(tx.vault, communityId, text);
  const id = newId();
  await tx.db
    .insertInto("bans")
    .values({
      id,
      community_id: communityId,
      sealed: tx.vault.seal(terms),
      // On a pass, any word but the first may be run into the one before it.
      name_tokens: name ? tokensOf(name).slice(0, 1) : null,
      plate_tokens: vehiclePlate ? tokensOf(compactKey(vehiclePlate)) : null,
      created_by: userId,
      created_at: tx.now,
    })
    .execute();
  audit(tx, { communityId, action: "ban_added", actorId: userId, subjectId: id });
  return showBan(tx, await bansInForce(tx).where("b.id", "=", id).executeTakeFirstOrThrow());
}

export async function liftBan(tx: MemberTransaction, { banId }: Input<"liftBan">): Promise<Done> {
  const { communityId, userId } = tx.member;
  const lifted = await tx.db
    .updateTable("bans")
    .set({ lifted_at: tx.now })
    .where("id", "=", banId)
    .where("community_id", "=", communityId)
    .where("lifted_at", "is", null)
    .returning("id")
    .executeTakeFirst();
  if (!lifted) throw notFound("ban");
  await tx.db.deleteFrom("ban_alerts").where("ban_id", "=", banId).execute();
  audit(tx, { communityId, action: "ban_lifted", actorId: userId, subjectId: banId });
  return {};
}

export async function clearNamesake(
  tx: MemberTransaction,
  { banId, passId, visitorId }: Input<"clearNamesake">,
): Promise<Pass> {
  const { communityId, userId } = tx.member;
  const pass = await lockPass(tx, passId);
  if (pass.communityId !== communityId) throw notFound("pass");
  requireNamesake(pass, banId, visitorId);
  await tx.db
    .updateTable("bans")
    .set({ cleared_visitor_ids: sql`array_append(cleared_visitor_ids, ${visitorId}::uuid)` })
    .where("id", "=", banId)
    .execute();
  audit(tx, {
    communityId,
    action: "namesake_cleared",
    actorId: userId,
    passId,
    subjectId: visitorId,
    detail: { banId },
  });
  return showPass(await readPass(tx, passId), tx.member, tx.now);
}

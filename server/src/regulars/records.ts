import { type InferResult, sql } from "kysely";
import { notFound } from "@/domain/api/refusal";
import { searchWords } from "@/domain/common/text";
import { toInstant } from "@/domain/common/time";
import { passSearchable } from "@/domain/passes/search";
import { isOpen } from "@/domain/passes/verdict";
import { seesWholePass, type Viewer } from "@/domain/passes/view";
import { regularStatusAt } from "@/domain/regulars/changes";
import { isRunning } from "@/domain/regulars/day-pass";
import { lastWindow } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import { openName } from "@/server/src/accounts/names";
import { roleIn } from "@/server/src/communities/access";
import { codeHash, linkHash, type Sealing } from "@/server/src/passes/store";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import { newCode, newSecret } from "@/server/src/platform/random";
import { indexTokens, PEOPLE, queryTokens } from "@/server/src/platform/search-tokens";
import type { CallerContext, MemberContext } from "@/server/src/platform/subject";
import type { Transaction } from "@/server/src/platform/transaction";

export type SealedRegular = Pick<
  Regular,
  "code" | "purpose" | "visitor" | "days" | "from" | "to" | "until" | "rejectReason"
> & { linkSecret: string };

type StoredRegular = Omit<Regular, "hostName" | "unitLabel" | "createdAt" | "updatedAt">;

const WITH_HOST = `regulars r
  join memberships m on m.user_id = r.host_user_id and m.community_id = r.community_id`;
const HOLD_HOST = statement(
  "hold-regular-host",
  `select from ${WITH_HOST} where r.id = $1 for share of m`,
);
const LOCK = statement("lock-regular", "select from regulars where id = $1 for no key update");
const LOCK_FREE = statement<{ id: string }>(
  "lock-free-regulars",
  `select r.id from ${WITH_HOST} where r.id = any($1)
   for share of m skip locked for no key update of r skip locked`,
);
const FIND_CODE = statement(
  "find-gate-code",
  "select from passes where code_hash = $1 union all select from regulars where code_hash = $1",
);

/** Selects what `openRegular` needs, from the regular `r`. */
export const selectRegulars = (ctx: Context) =>
  ctx.db
    .selectFrom("regulars as r")
    .innerJoin("communities as c", "c.id", "r.community_id")
    .innerJoin("users as h", "h.id", "r.host_user_id")
    .innerJoin("memberships as m", (join) =>
      join.onRef("m.user_id", "=", "r.host_user_id").onRef("m.community_id", "=", "r.community_id"),
    )
    .selectAll("r")
    .select(["c.time_zone", "h.sealed_name", "m.sealed_unit"]);

export type Selection = ReturnType<typeof selectRegulars>;
export type RegularRow = InferResult<Selection>[number];

/** Those that may hold every word of the query. `regularMatcher` then decides. */
export function mayMatch(
  { vault, member }: MemberContext,
  all: Selection,
  query: string,
): Selection {
  return [...new Set(searchWords(query))].reduce(
    (regulars, word) =>
      regulars.where(sql<boolean>`(
        r.search_tokens @> ${queryTokens(vault, member.communityId, word)}::integer[]
        or (h.search_tokens || m.search_tokens) @> ${queryTokens(vault, PEOPLE, word)}::integer[])`),
    all,
  );
}

function regularLink(ctx: Context, linkSecret: string): string {
  return `${ctx.settings.publicUrl}/r/${linkSecret}`;
}

export function openRegular(ctx: Context, row: RegularRow): Regular {
  const { linkSecret, ...sealed } = ctx.vault.open<SealedRegular>(row.sealed);
  const schedule = { ...sealed, timeZone: row.time_zone };
  return {
    id: row.id,
    ...schedule,
    link: regularLink(ctx, linkSecret),
    communityId: row.community_id,
    hostUserId: row.host_user_id,
    hostName: openName(ctx.vault, row.sealed_name),
    unitLabel: ctx.vault.open<string>(row.sealed_unit),
    visitType: row.visit_type,
    status: regularStatusAt({ ...schedule, status: row.status }, ctx.now),
    paused: row.paused,
    version: row.version,
    decidedBy: row.decided_by,
    createdAt: toInstant(row.created_at),
    updatedAt: toInstant(row.updated_at),
  };
}

export async function readRegular(ctx: Context, regularId: string): Promise<Regular> {
  const row = await selectRegulars(ctx).where("r.id", "=", regularId).executeTakeFirst();
  if (!row) throw notFound("regular");
  return openRegular(ctx, row);
}

/** The regular and the caller's standing towards it, or 404 unless they are its host or an admin. */
export async function readRegularAsCaller(
  ctx: CallerContext,
  regularId: string,
): Promise<{ regular: Regular; viewer: Viewer }> {
  const regular = await readRegular(ctx, regularId);
  const { userId } = ctx.caller;
  const viewer = { userId, role: await roleIn(ctx, regular.communityId, userId) };
  if (!seesWholePass(regular, viewer)) throw notFound("regular");
  return { regular, viewer };
}

/** Locks go membership, regular, pass: the order in which a removal takes them. */
export function lockRegular(tx: Transaction, regularId: string): void {
  tx.send(HOLD_HOST, [regularId]);
  tx.send(LOCK, [regularId]);
}

/**
 * Locks and reads the first of these regulars, and those of the rest that nobody else holds.
 * Waiting for only one rules out a deadlock with anything else that locks several.
 */
export async function lockSomeRegulars(
  tx: Transaction,
  regularIds: [string, ...string[]],
): Promise<Regular[]> {
  lockRegular(tx, regularIds[0]);
  const locked = await tx.run(LOCK_FREE, [regularIds]);
  const rows = await selectRegulars(tx)
    .where("r.id", "=", sql<string>`any(${locked.map(({ id }) => id)})`)
    .execute();
  return rows.map((row) => openRegular(tx, row));
}

/** A code that no pass and no regular has, with a new link. */
export async function drawCodeAndLink(ctx: Context): Promise<Pick<Regular, "code" | "link">> {
  const code = newCode();
  const taken = await ctx.run(FIND_CODE, [codeHash(ctx.vault, code)]);
  return taken.length > 0 ? drawCodeAndLink(ctx) : { code, link: regularLink(ctx, newSecret(128)) };
}

export function regularRow({ vault, now }: Sealing, regular: StoredRegular) {
  const { id, code, link, purpose, visitor, days, from, to, until, rejectReason } = regular;
  const linkSecret = link.slice(link.lastIndexOf("/") + 1);
  const sealed: SealedRegular = {
    code,
    linkSecret,
    purpose,
    visitor,
    days,
    from,
    to,
    until,
    rejectReason,
  };
  return {
    id,
    community_id: regular.communityId,
    host_user_id: regular.hostUserId,
    code_hash: codeHash(vault, code),
    link_hash: linkHash(vault, linkSecret),
    visit_type: regular.visitType,
    status: regular.status,
    paused: regular.paused,
    version: regular.version,
    ends_at: isOpen(regular.status) ? lastWindow(regular).end : now,
    due_at: isRunning(regular) ? now : null,
    decided_by: regular.decidedBy,
    sealed: vault.seal(sealed),
    search_tokens: indexTokens(
      vault,
      regular.communityId,
      passSearchable({ unitLabel: "", guests: [visitor] }),
    ),
    updated_at: now,
  };
}

/** Stores a new regular, or one that this transaction has locked. */
export async function saveRegular(tx: Transaction, regular: StoredRegular): Promise<Regular> {
  const { id, community_id, host_user_id, ...changeable } = regularRow(tx, regular);
  await tx.db
    .insertInto("regulars")
    .values({ id, community_id, host_user_id, ...changeable, created_at: tx.now })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(changeable))
    .execute();
  return readRegular(tx, id);
}

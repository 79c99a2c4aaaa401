import { sql } from "kysely";
import type { Page } from "@/domain/api/route";
import { searchFor } from "@/domain/common/search";
import { searchWords } from "@/domain/common/text";
import { gateSearchable, listedPass } from "@/domain/gate/look-up";
import type { Pass, PassRecord } from "@/domain/passes/types";
import { PASS_COLUMNS, PASS_TABLES, passReader, type PassRow } from "@/server/src/passes/records";
import {
  matchingPage,
  PAGE_SIZE,
  pageOf,
  type Position,
  readCursor,
} from "@/server/src/platform/paging";
import { PEOPLE, queryTokens } from "@/server/src/platform/search-tokens";
import type { MemberContext } from "@/server/src/platform/subject";
import { passUnitToken } from "@/server/src/record/unit-token";
import { makePassesToFind } from "@/server/src/regulars/unmade";

/** Passes that aren't over and may hold every word: the typed unit's first, then by their start. */
async function findCandidates(
  ctx: MemberContext,
  query: string,
  after: Position | null,
): Promise<PassRow[]> {
  const { communityId } = ctx.member;
  const conditions = [...new Set(searchWords(query))].map(
    (word) => sql`(p.search_tokens @> ${queryTokens(ctx.vault, communityId, word)}::integer[]
      or h.search_tokens @> ${queryTokens(ctx.vault, PEOPLE, word)}::integer[])`,
  );
  const otherUnit = sql`${passUnitToken(ctx.vault, communityId, query)} <> all(p.search_tokens)`;
  const order = sql`${otherUnit}, p.start_at, p.id`;
  if (after) {
    const wasOtherUnit = sql`(select ${otherUnit} from passes p where p.id = ${after.id})`;
    conditions.push(sql`(${order}) > (${wasOtherUnit}, ${after.at}, ${after.id})`);
  }
  const { rows } = await sql<PassRow>`
    select ${sql.raw(PASS_COLUMNS)} from ${sql.raw(PASS_TABLES)}
    where p.id = any(array(
      select p.id from passes p join users h on h.id = p.host_user_id
      where p.community_id = ${communityId} and p.over_at > ${ctx.now}
        and ${sql.join(conditions, sql` and `)}
      order by ${order} limit ${PAGE_SIZE + 1}))
    order by ${order}`.execute(ctx.db);
  return rows;
}

export async function searchGate(
  ctx: MemberContext,
  { query = "", cursor }: { query?: string; cursor?: string },
): Promise<Page<Pass>> {
  if (searchWords(query).length === 0) return { items: [], nextCursor: null };
  const matches = searchFor(query);
  await makePassesToFind(ctx, query);

  const { items, nextCursor } = await matchingPage<PassRecord>(
    cursor,
    (pass) => matches(gateSearchable(pass)),
    async (from) =>
      pageOf(
        await findCandidates(ctx, query, readCursor(from)),
        (row) => ({ at: new Date(row.start_at), id: row.id }),
        passReader(ctx),
      ),
  );
  return { items: items.map((pass) => listedPass(pass, ctx.member, ctx.now)), nextCursor };
}

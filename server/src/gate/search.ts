import { sql } from "kysely";
import type { Page } from "@/domain/api/route";
import { searchFor } from "@/domain/common/search";
import { searchWords } from "@/domain/common/text";
import { gateSearchable, listedPass } from "@/domain/gate/look-up";
import type { Pass } from "@/domain/passes/types";
import { PASS_COLUMNS, PASS_TABLES, passReader, type PassRow } from "@/server/src/passes/records";
import { PAGE_SIZE, pageOf, type Position, readCursor } from "@/server/src/platform/paging";
import { PEOPLE, queryTokens } from "@/server/src/platform/search-tokens";
import type { MemberContext } from "@/server/src/platform/subject";
import { makeDuePasses } from "@/server/src/regulars/day-passes";

/** Passes that aren't over and may hold every word, those that have started first. */
async function findCandidates(
  ctx: MemberContext,
  words: string[],
  after: Position | null,
): Promise<PassRow[]> {
  const { communityId } = ctx.member;
  const conditions = words.map(
    (word) => sql`(p.search_tokens @> ${queryTokens(ctx.vault, communityId, word)}::integer[]
      or h.search_tokens @> ${queryTokens(ctx.vault, PEOPLE, word)}::integer[])`,
  );
  if (after) conditions.push(sql`(p.start_at, p.id) > (${after.at}, ${after.id})`);
  const { rows } = await sql<PassRow>`
    select ${sql.raw(PASS_COLUMNS)} from ${sql.raw(PASS_TABLES)}
    where p.id = any(array(
      select p.id from passes p join users h on h.id = p.host_user_id
      where p.community_id = ${communityId} and p.over_at > ${ctx.now}
        and ${sql.join(conditions, sql` and `)}
      order by p.start_at, p.id limit ${PAGE_SIZE + 1}))
    order by p.start_at, p.id`.execute(ctx.db);
  return rows;
}

export async function searchGate(
  ctx: MemberContext,
  { query = "", cursor }: { query?: string; cursor?: string },
): Promise<Page<Pass>> {
  const words = [...new Set(searchWords(query))];
  if (words.length === 0) return { items: [], nextCursor: null };
  const matches = searchFor(query);
  await makeDuePasses(ctx, ctx.member.communityId);

  let page: Page<Pass> = { items: [], nextCursor: cursor ?? null };
  // Tokens find a few rows too many, and a page of only those must not read as "no match".
  do {
    const { items, nextCursor } = pageOf(
      await findCandidates(ctx, words, readCursor(page.nextCursor ?? undefined)),
      (row) => ({ at: new Date(row.start_at), id: row.id }),
      passReader(ctx),
    );
    const found = items.filter((pass) => matches(gateSearchable(pass)));
    page = { items: found.map((pass) => listedPass(pass, ctx.member, ctx.now)), nextCursor };
  } while (page.items.length === 0 && page.nextCursor);
  return page;
}

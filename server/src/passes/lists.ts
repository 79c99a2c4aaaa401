import type { Page } from "@/domain/api/route";
import { searchWords } from "@/domain/common/text";
import {
  hasVisitorNamed,
  type PassListQuery,
  type PassSearchQuery,
  scopeOf,
} from "@/domain/passes/lists";
import { type PastVisitor, pastVisitors } from "@/domain/passes/presets";
import type { Pass, PassRecord } from "@/domain/passes/types";
import { showPass, type Viewer } from "@/domain/passes/view";
import { statement } from "@/server/src/platform/database";
import { pageOf } from "@/server/src/platform/paging";
import type { CallerContext, MemberContext } from "@/server/src/platform/subject";
import {
  findFilteredPage,
  findPage,
  findPendingPage,
  findPlaces,
  type Place,
} from "./list-queries";
import { passReader, type PassRow, type SealedPass } from "./records";

/** How many pages of candidates one search request opens before it hands back a cursor. */
const SEARCH_ROUNDS = 3;

const LATEST_OWN = statement<{ sealed: Buffer }>(
  "latest-own-passes",
  `select sealed from passes where host_user_id = $1 and origin = 'resident' and regular_id is null
   order by over_at desc, id desc limit 200`,
);

/** The list with its scope settled, and the caller's communities that it covers. */
async function admitted<List extends PassListQuery>(
  ctx: CallerContext,
  asked: List,
): Promise<{ list: List; places: Place[] }> {
  const places = await findPlaces(ctx, asked.communityId);
  return { list: { ...asked, scope: scopeOf(asked, places[0]?.role) }, places };
}

function openPage(ctx: CallerContext, rows: PassRow[]): Page<PassRecord> {
  return pageOf(rows, (row) => ({ at: new Date(row.over_at), id: row.id }), passReader(ctx));
}

function showPage(ctx: CallerContext, list: PassListQuery, page: Page<PassRecord>): Page<Pass> {
  const { userId } = ctx.caller;
  const viewer: Viewer = { userId, role: list.scope === "community" ? "admin" : null };
  return { ...page, items: page.items.map((pass) => showPass(pass, viewer, ctx.now)) };
}

export async function listPasses(ctx: CallerContext, asked: PassListQuery): Promise<Page<Pass>> {
  const byDays = Boolean(asked.from || asked.to);
  // A plain page of one's own passes needs no role and no zone, and so takes one round trip.
  const plain = !byDays && (asked.scope === "own" || !asked.communityId);
  const { list, places } = plain ? { list: asked, places: [] } : await admitted(ctx, asked);
  const rows = await (byDays ? findFilteredPage(ctx, places, list) : findPage(ctx, list));
  return showPage(ctx, list, openPage(ctx, rows));
}

export async function searchPasses(
  ctx: CallerContext,
  asked: PassSearchQuery,
): Promise<Page<Pass>> {
  const { list: search, places } = await admitted(ctx, asked);
  if (searchWords(search.query).length === 0) return { items: [], nextCursor: null };
  const isMatch = hasVisitorNamed(search.query);
  let { cursor } = search;
  for (let round = 1; ; round++) {
    const rows = await findFilteredPage(ctx, places, { ...search, cursor });
    const { items: candidates, nextCursor } = openPage(ctx, rows);
    const items = candidates.filter(isMatch);
    if (items.length > 0 || !nextCursor || round === SEARCH_ROUNDS) {
      return showPage(ctx, search, { items, nextCursor });
    }
    cursor = nextCursor;
  }
}

export async function listPendingPasses(
  ctx: MemberContext,
  { cursor }: { cursor?: string },
): Promise<Page<Pass>> {
  const open = passReader(ctx);
  return pageOf(
    await findPendingPage(ctx, cursor),
    (row) => ({ at: new Date(row.created_at), id: row.id }),
    (row) => showPass(open(row), ctx.member, ctx.now),
  );
}

export async function listPastVisitors(ctx: CallerContext): Promise<Page<PastVisitor>> {
  const rows = await ctx.run(LATEST_OWN, [ctx.caller.userId]);
  const guests = rows.flatMap((row) => ctx.vault.open<SealedPass>(row.sealed).guests);
  return { items: pastVisitors(guests), nextCursor: null };
}

import type { Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { addLocalDays, atLocal, localDay, toInstant } from "@/domain/common/time";
import { regularMatcher } from "@/domain/regulars/search";
import type { Regular, RegularVisit } from "@/domain/regulars/types";
import { matchingPage, pageOf, rowsAfter } from "@/server/src/platform/paging";
import type { CallerContext, MemberContext } from "@/server/src/platform/subject";
import {
  mayMatch,
  openRegular,
  readRegularAsCaller,
  type Selection,
  selectRegulars,
} from "./records";

async function readPage(
  ctx: CallerContext,
  regulars: Selection,
  [time, direction]: ["created_at" | "ends_at", "asc" | "desc"],
  cursor: string | undefined,
): Promise<Page<Regular>> {
  const rows = await rowsAfter(cursor, regulars, [`r.${time}`, "r.id"], direction);
  return pageOf(
    rows,
    (row) => ({ at: row[time], id: row.id }),
    (row) => openRegular(ctx, row),
  );
}

function currentRegulars(ctx: MemberContext, status: "pending" | "approved"): Selection {
  return selectRegulars(ctx)
    .where("r.community_id", "=", ctx.member.communityId)
    .where("r.status", "=", status)
    .where("r.ends_at", ">", ctx.now);
}

export function listRegulars(
  ctx: CallerContext,
  { communityId, cursor }: Input<"listRegulars">,
): Promise<Page<Regular>> {
  const own = selectRegulars(ctx)
    .where("r.host_user_id", "=", ctx.caller.userId)
    .where("r.community_id", "=", communityId);
  return readPage(ctx, own, ["ends_at", "desc"], cursor);
}

export function listPendingRegulars(
  ctx: MemberContext,
  { cursor }: Input<"listPendingRegulars">,
): Promise<Page<Regular>> {
  return readPage(ctx, currentRegulars(ctx, "pending"), ["created_at", "asc"], cursor);
}

export function searchRegulars(
  ctx: MemberContext,
  { query = "", cursor }: { query?: string; cursor?: string },
): Promise<Page<Regular>> {
  const candidates = mayMatch(ctx, currentRegulars(ctx, "approved"), query);
  return matchingPage(cursor, regularMatcher(query), (from) =>
    readPage(ctx, candidates, ["created_at", "desc"], from),
  );
}

export async function listRegularVisits(
  ctx: CallerContext,
  { regularId, month }: Input<"listRegularVisits">,
): Promise<Page<RegularVisit>> {
  const { timeZone } = (await readRegularAsCaller(ctx, regularId)).regular;
  const nextMonth = addLocalDays(`${month}-01`, 31).slice(0, 7);
  const rows = await ctx.db
    .selectFrom("passes as p")
    .innerJoin("stays as s", "s.pass_id", "p.id")
    .select(["p.id", "p.start_at", "s.in_at", "s.out_at"])
    .where("p.regular_id", "=", regularId)
    .where("p.start_at", ">=", atLocal(`${month}-01`, "00:00", timeZone))
    .where("p.start_at", "<", atLocal(`${nextMonth}-01`, "00:00", timeZone))
    .where("s.undone_at", "is", null)
    .orderBy("s.in_at")
    .execute();
  const items = rows.map((row) => ({
    day: localDay(row.start_at, timeZone),
    passId: row.id,
    checkedInAt: toInstant(row.in_at),
    checkedOutAt: row.out_at && toInstant(row.out_at),
  }));
  return { items, nextCursor: null };
}

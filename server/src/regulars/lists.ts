import { sql } from "kysely";
import type { Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { addLocalDays, atLocal, localDay, toInstant } from "@/domain/common/time";
import type { Regular, RegularVisit } from "@/domain/regulars/types";
import { PAGE_SIZE, pageOf, readCursor } from "@/server/src/platform/paging";
import type { CallerContext, MemberContext } from "@/server/src/platform/subject";
import { openRegular, readRegularAsCaller, selectRegulars } from "./records";

export async function listRegulars(
  ctx: CallerContext,
  input: Input<"listRegulars">,
): Promise<Page<Regular>> {
  const after = readCursor(input.cursor);
  const rows = await selectRegulars(ctx)
    .where("r.host_user_id", "=", ctx.caller.userId)
    .where("r.community_id", "=", input.communityId)
    .$if(after !== null, (query) =>
      query.where(sql<boolean>`(r.ends_at, r.id) < (${after?.at}, ${after?.id})`),
    )
    .orderBy("r.ends_at", "desc")
    .orderBy("r.id", "desc")
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(
    rows,
    ({ ends_at: at, id }) => ({ at, id }),
    (row) => openRegular(ctx, row),
  );
}

export async function listPendingRegulars(
  ctx: MemberContext,
  input: Input<"listPendingRegulars">,
): Promise<Page<Regular>> {
  const after = readCursor(input.cursor);
  const rows = await selectRegulars(ctx)
    .where("r.community_id", "=", input.communityId)
    .where("r.status", "=", "pending")
    .where("r.ends_at", ">", ctx.now)
    .$if(after !== null, (query) =>
      query.where(sql<boolean>`(r.created_at, r.id) > (${after?.at}, ${after?.id})`),
    )
    .orderBy("r.created_at")
    .orderBy("r.id")
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(
    rows,
    ({ created_at: at, id }) => ({ at, id }),
    (row) => openRegular(ctx, row),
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

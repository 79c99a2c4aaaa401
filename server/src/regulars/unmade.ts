import { sql } from "kysely";
import { todaysWindowFinder } from "@/domain/regulars/schedule";
import { regularMatcher } from "@/domain/regulars/search";
import { openName } from "@/server/src/accounts/names";
import { wholeUnitToken } from "@/server/src/communities/records";
import { statement } from "@/server/src/platform/database";
import { PAGE_SIZE } from "@/server/src/platform/paging";
import type { MemberContext } from "@/server/src/platform/subject";
import { makeDuePassesFor, withoutPasses } from "./day-passes";
import { mayMatch, type SealedRegular, selectRegulars } from "./records";

/*
 * From midnight until the job has run, thousands of day passes can be due and not yet made.
 * The gate counts them from their schedules, and makes only those that a search is about to show.
 */

interface DueRow {
  id: string;
  sealed: Buffer;
  time_zone: string;
}

const FIND_DUE = statement<DueRow>(
  "find-due-schedules",
  `select r.id, r.sealed, c.time_zone from regulars r join communities c on c.id = r.community_id
   where c.id = $1 and r.due_at <= $2`,
);

function daysOf<Row extends DueRow>({ vault, now }: MemberContext, rows: Row[]) {
  const windowsOf = todaysWindowFinder(now);
  return rows.flatMap((regular) => {
    const { visitor, days, from, to, until } = vault.open<SealedRegular>(regular.sealed);
    const windows = windowsOf({ days, from, to, until, timeZone: regular.time_zone });
    return windows.map((window) => ({ regular, visitor, window }));
  });
}

/** Today's windows of the regulars that the job has yet to reach. A few may have a pass already. */
export async function dueDays(ctx: MemberContext) {
  return daysOf(ctx, await ctx.run(FIND_DUE, [ctx.member.communityId, ctx.now]));
}

/**
 * Makes as many matching passes as one page of the gate's search reads, in that search's order.
 * Ids rise with time, so those left unmade will sort after these, and come on later pages.
 */
export async function makePassesToFind(ctx: MemberContext, query: string): Promise<void> {
  const { vault } = ctx;
  const rows = await mayMatch(ctx, selectRegulars(ctx), query)
    .where("r.community_id", "=", ctx.member.communityId)
    .where("r.due_at", "<=", ctx.now)
    .clearSelect()
    .select(["r.id", "r.sealed", "c.time_zone", "h.sealed_name", "m.sealed_unit"])
    .select(sql<boolean>`${wholeUnitToken(vault, query)} <> all(m.search_tokens)`.as("otherUnit"))
    .execute();
  const unmade = (await withoutPasses(ctx, daysOf(ctx, rows))).sort(
    (a, b) =>
      Number(a.regular.otherUnit) - Number(b.regular.otherUnit) ||
      a.window.start.getTime() - b.window.start.getTime(),
  );
  const matches = regularMatcher(query);
  const regularIds: string[] = [];
  for (const { regular, visitor } of unmade) {
    const hostName = openName(vault, regular.sealed_name);
    const unitLabel = vault.open<string>(regular.sealed_unit);
    if (matches({ visitor, hostName, unitLabel })) regularIds.push(regular.id);
    if (regularIds.length > PAGE_SIZE) break;
  }
  await makeDuePassesFor(ctx, regularIds);
}

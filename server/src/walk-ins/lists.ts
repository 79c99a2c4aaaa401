import { sql, type SqlBool } from "kysely";
import { MAX } from "uuid";
import type { Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { later } from "@/domain/common/time";
import type { Pass, PassRecord } from "@/domain/passes/types";
import { showPass } from "@/domain/passes/view";
import { isOnShow, isWaitingWalkIn, TIME_ON_SHOW, TIME_TO_ENTER } from "@/domain/walk-ins/rules";
import type { WalkIn } from "@/domain/walk-ins/types";
import { type Reachable, showWalkIn } from "@/domain/walk-ins/view";
import { openContactDetails } from "@/server/src/accounts/contacts";
import { openPerson, PERSON_COLUMNS, selectPeople } from "@/server/src/communities/person";
import { wholeUnitToken } from "@/server/src/communities/records";
import { PASS_COLUMNS, PASS_TABLES, passReader, type PassRow } from "@/server/src/passes/records";
import type { Context } from "@/server/src/platform/context";
import { type Statement, statement } from "@/server/src/platform/database";
import { PAGE_SIZE, pageOf, readCursor } from "@/server/src/platform/paging";
import type { CallerContext, MemberContext } from "@/server/src/platform/subject";

const walkInsWhere = (test: string): string =>
  `select ${PASS_COLUMNS} from ${PASS_TABLES}
   where ${test} and p.origin = 'walk_in' and (p.over_at, p.id) > ($2, $3) and p.over_at <= $4
   order by p.over_at, p.id limit ${PAGE_SIZE + 1}`;

const AT_GATE = statement<PassRow>(
  "walk-ins-at-gate",
  walkInsWhere(`p.community_id = $1
    and (select count(*) from stays where pass_id = p.id and undone_at is null) = 0`),
);
const FOR_HOST = statement<PassRow>(
  "walk-ins-for-host",
  walkInsWhere("p.host_user_id = $1 and p.status = 'pending'"),
);

/** Walk-ins that end after `since`, the soonest first. */
async function readWalkIns(
  ctx: Context,
  list: Statement<PassRow>,
  from: { ownerId: string; since: Date; cursor: string | undefined },
): Promise<Page<PassRecord>> {
  const { at, id } = readCursor(from.cursor) ?? { at: from.since, id: MAX };
  // Twice the longest that one can last, as another process's clock may be ahead.
  const rows = await ctx.run(list, [from.ownerId, at, id, later(ctx.now, 2 * TIME_TO_ENTER)]);
  return pageOf(rows, (row) => ({ at: new Date(row.over_at), id: row.id }), passReader(ctx));
}

/** The hosts of these requests, and the other members of their units. */
async function readHouseholds(ctx: MemberContext, passes: PassRecord[]): Promise<Reachable[]> {
  if (passes.length === 0) return [];
  const { vault } = ctx;
  const units = passes.map((pass) => wholeUnitToken(vault, pass.unitLabel));
  const hostIds = passes.map((pass) => pass.hostUserId);
  const members = await selectPeople(ctx, "approved")
    .select([...PERSON_COLUMNS, "u.sealed"])
    .where(sql<SqlBool>`(m.search_tokens && ${units}::integer[] or m.user_id = any(${hostIds}))`)
    .orderBy("m.created_at")
    .execute();
  return members.map((member) => ({
    ...openPerson(vault, member),
    phone: openContactDetails(vault, member.sealed).phone,
  }));
}

export async function listWalkIns(
  ctx: MemberContext,
  { communityId, cursor }: Input<"listWalkIns">,
): Promise<Page<WalkIn>> {
  const { now, member } = ctx;
  const since = later(now, -TIME_ON_SHOW);
  const page = await readWalkIns(ctx, AT_GATE, { ownerId: communityId, since, cursor });
  const shown = page.items.filter((pass) => isOnShow(pass, now));
  const waiting = shown.filter((pass) => isWaitingWalkIn(pass, now));
  const households = await readHouseholds(ctx, waiting);
  return { ...page, items: shown.map((pass) => showWalkIn(pass, member, households, now)) };
}

export async function listMyWalkIns(
  ctx: CallerContext,
  { cursor }: Input<"listMyWalkIns">,
): Promise<Page<Pass>> {
  const host = { userId: ctx.caller.userId, role: null };
  const page = await readWalkIns(ctx, FOR_HOST, { ownerId: host.userId, since: ctx.now, cursor });
  return { ...page, items: page.items.map((pass) => showPass(pass, host, ctx.now)) };
}

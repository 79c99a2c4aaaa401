import { type RawBuilder, sql } from "kysely";
import { MAX, NIL } from "uuid";
import type { Role } from "@/domain/communities/types";
import { type PassListQuery, rangeBounds } from "@/domain/passes/lists";
import { type Statement, statement } from "@/server/src/platform/database";
import { PAGE_SIZE, type Position, readCursor } from "@/server/src/platform/paging";
import { queryTokens } from "@/server/src/platform/search-tokens";
import type { CallerContext, MemberContext } from "@/server/src/platform/subject";
import { PASS_COLUMNS, PASS_TABLES, type PassRow } from "./records";

/** A community that the caller belongs to, or once did. */
export interface Place {
  id: string;
  time_zone: string;
  role: Role | null;
}

const END_OF_TIME = new Date("9999-01-01T00:00:00Z");
const DIRECTIONS = {
  onward: { after: ">", order: "p.over_at, p.id" },
  back: { after: "<", order: "p.over_at desc, p.id desc" },
};
type Direction = keyof typeof DIRECTIONS;

function pageStatements(name: string, whose: string): Record<Direction, Statement<PassRow>> {
  const going = (direction: Direction): Statement<PassRow> =>
    statement(
      `${name}-${direction}`,
      `select ${PASS_COLUMNS} from ${PASS_TABLES}
       where ${whose} and (p.over_at, p.id) ${DIRECTIONS[direction].after} ($1, $2)
       order by ${DIRECTIONS[direction].order} limit ${PAGE_SIZE + 1}`,
    );
  return { onward: going("onward"), back: going("back") };
}

const OWN_PAGE = pageStatements(
  "own-passes",
  "p.host_user_id = $4 and ($3::uuid is null or p.community_id = $3)",
);
const COMMUNITY_PAGE = pageStatements("community-passes", "p.community_id = $3");

const PENDING = statement<PassRow>(
  "pending-passes",
  `select ${PASS_COLUMNS} from ${PASS_TABLES}
   where p.community_id = $1 and p.status = 'pending' and p.origin = 'resident' and p.end_at > $2
     and (p.created_at, p.id) > ($3, $4)
   order by p.created_at, p.id limit ${PAGE_SIZE + 1}`,
);

const PLACES = statement<Place>(
  "places-of-host",
  `select c.id, c.time_zone, case when m.status = 'approved' then m.role end as role
   from memberships m join communities c on c.id = m.community_id
   where m.user_id = $1 and ($2::uuid is null or m.community_id = $2)`,
);

/** Current passes run on from now and past ones back from it. A cursor can't cross that line. */
function courseOf({ when, cursor }: PassListQuery, now: Date): Position & { direction: Direction } {
  const left = readCursor(cursor);
  const edge = { at: when ? now : END_OF_TIME, id: MAX };
  return when === "current"
    ? { direction: "onward", ...(left && left.at > edge.at ? left : edge) }
    : { direction: "back", ...(left && left.at <= edge.at ? left : edge) };
}

/** A page with no filter, in one round trip. A community's scope must come from `scopeOf`. */
export function findPage(ctx: CallerContext, list: PassListQuery): Promise<PassRow[]> {
  const { direction, at, id } = courseOf(list, ctx.now);
  return list.scope === "community"
    ? ctx.run(COMMUNITY_PAGE[direction], [at, id, list.communityId])
    : ctx.run(OWN_PAGE[direction], [at, id, list.communityId, ctx.caller.userId]);
}

/** Days and search tokens both differ from one community to the next. */
function matchIn(
  ctx: CallerContext,
  place: Place,
  list: PassListQuery & { query?: string },
): RawBuilder<unknown> {
  const { opens, closes } = rangeBounds(list, place.time_zone);
  const tests = [sql`p.community_id = ${place.id}`];
  if (opens) tests.push(sql`p.end_at > ${opens}`);
  if (closes) tests.push(sql`p.start_at < ${closes}`);
  if (list.query) {
    tests.push(sql`p.search_tokens @> ${queryTokens(ctx.vault, place.id, list.query)}::integer[]`);
  }
  return sql`(${sql.join(tests, sql` and `)})`;
}

/** A page within a range of days. With a `query`, of the passes that may hold its words. */
export async function findFilteredPage(
  ctx: CallerContext,
  places: Place[],
  list: PassListQuery & { query?: string },
): Promise<PassRow[]> {
  const { direction, at, id } = courseOf(list, ctx.now);
  if (places.length === 0) return [];
  const { after, order } = DIRECTIONS[direction];
  const whose = list.scope === "community" ? sql`true` : sql`p.host_user_id = ${ctx.caller.userId}`;
  const matches = places.map((place) => matchIn(ctx, place, list));
  const { rows } = await sql<PassRow>`
    select ${sql.raw(PASS_COLUMNS)} from ${sql.raw(PASS_TABLES)}
    where p.id = any(array(
      select p.id from passes p
      where ${whose} and (${sql.join(matches, sql` or `)})
        and (p.over_at, p.id) ${sql.raw(after)} (${at}, ${id})
      order by ${sql.raw(order)} limit ${PAGE_SIZE + 1}))
    order by ${sql.raw(order)}`.execute(ctx.db);
  return rows;
}

export function findPlaces(ctx: CallerContext, communityId?: string): Promise<Place[]> {
  return ctx.run(PLACES, [ctx.caller.userId, communityId]);
}

export function findPendingPage(ctx: MemberContext, cursor?: string): Promise<PassRow[]> {
  const { at, id } = readCursor(cursor) ?? { at: new Date(0), id: NIL };
  return ctx.run(PENDING, [ctx.member.communityId, ctx.now, at, id]);
}

import { type RawBuilder, sql } from "kysely";
import type { RecordFilter } from "@/domain/record/filter";
import { actionsOf } from "@/domain/record/kinds";
import type { Context } from "@/server/src/platform/context";
import type { AuditEventsTable } from "@/server/src/platform/tables";
import type { Narrowing } from "./narrowing";

export type EventRow = Omit<AuditEventsTable, "community_id" | "chain_hash">;
export type EventPosition = Pick<EventRow, "at" | "seq">;

export interface EventSearch {
  communityId: string;
  filter: RecordFilter;
  narrowing: Narrowing | null;
  before: EventPosition | null;
  most: number;
}

/** How many events one search for a common name looks at, which bounds the time that it takes. */
const MOST_WALKED = 2000;
/** The same for a guard who has done little. That search reads only the index, so it goes further. */
export const MOST_SCANNED = 150_000;
const COLUMNS = sql`e.seq, e.id, e.at, e.action, e.actor_id, e.pass_id, e.subject_id, e.detail`;
const NEWEST_FIRST = sql`order by at desc, seq desc`;

function inTimeAndByActor({ filter, before }: EventSearch): RawBuilder<unknown> {
  const tests = [sql`at >= ${filter.from ?? "-infinity"}`];
  // One upper bound only: given two, an index scan may start at the later and wade to the other.
  tests.push(
    before ? sql`(at, seq) < (${before.at}, ${before.seq})` : sql`at < ${filter.to ?? "infinity"}`,
  );
  if (filter.actorId) tests.push(sql`actor_id = ${filter.actorId}`);
  return sql.join(tests, sql` and `);
}

/** Merges each action's newest from the index, so that a rare kind is as quick as a common one. */
function newest(search: EventSearch, most: number): RawBuilder<EventRow> {
  const { communityId, filter } = search;
  return sql`
    select ${COLUMNS} from (
      select latest.* from unnest(${actionsOf(filter.kinds)}::text[]) as wanted (action),
        lateral (
          select at, seq from audit_events
          where community_id = ${communityId} and action = wanted.action
            and ${inTimeAndByActor(search)}
          ${NEWEST_FIRST} limit ${most}) latest
      ${NEWEST_FIRST} limit ${most}) k,
      lateral (select * from audit_events
               where community_id = ${communityId} and seq = k.seq limit 1) e
    order by k.at desc, k.seq desc`;
}

function ofListed(search: EventSearch, { passIds, subjectIds }: Narrowing): RawBuilder<EventRow> {
  return sql`
    with e as materialized (
      select * from audit_events where pass_id = any(${passIds}::uuid[])
      union all
      select * from audit_events where pass_id is null and subject_id = any(${subjectIds}::uuid[]))
    select ${COLUMNS} from e
    where community_id = ${search.communityId} and action = any(${actionsOf(search.filter.kinds)})
      and ${inTimeAndByActor(search)}
    ${NEWEST_FIRST} limit ${search.most}`;
}

/** The last event walked is returned whether or not it fits, to show where to go on from. */
function walked(search: EventSearch, narrowing: Narrowing): RawBuilder<EventRow> {
  return sql`
    select * from (
      select *, row_number() over () = ${MOST_WALKED} as ends_walk
      from (${newest(search, MOST_WALKED)}) newest) e
    where ends_walk or subject_id = any(${narrowing.subjectIds}::uuid[])
      or (select ${narrowing.passFits} from passes p where p.id = e.pass_id)
    limit ${search.most}`;
}

/** When the event `MOST_SCANNED` before the search's start happened, if that is within its window. */
async function horizonOf(ctx: Context, search: EventSearch): Promise<Date | undefined> {
  const { from, to } = search.filter;
  const { rows } = await sql<{ at: Date }>`
    select far.at from (${newest({ ...search, filter: { from, to } }, 1)}) near
    join audit_events far
      on far.community_id = ${search.communityId} and far.seq = near.seq - ${MOST_SCANNED}
    where far.at < near.at and far.at > ${from ?? "-infinity"}`.execute(ctx.db);
  return rows[0]?.at;
}

/** Events that may match, newest first, and where to go on from if more may follow. */
export async function findEvents(
  ctx: Context,
  whole: EventSearch,
): Promise<{ rows: EventRow[]; next: EventPosition | undefined }> {
  const { filter, narrowing, most } = whole;
  const horizon = filter.actorId && !narrowing?.passIds ? await horizonOf(ctx, whole) : undefined;
  const search = horizon ? { ...whole, filter: { ...filter, from: horizon.toISOString() } } : whole;
  const query: RawBuilder<EventRow & { ends_walk?: boolean }> = narrowing
    ? (narrowing.passIds ? ofListed : walked)(search, narrowing)
    : newest(search, most);
  const { rows } = await query.execute(ctx.db);
  const last = rows.at(-1);
  const stoppedEarly = rows.length === most || last?.ends_walk;
  return { rows, next: stoppedEarly ? last : horizon && { at: horizon, seq: 0 } };
}

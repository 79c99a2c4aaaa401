import { type RawBuilder, sql } from "kysely";
import { DAY, later } from "@/domain/common/time";
import type { RecordFilter } from "@/domain/record/filter";
import type { Context } from "@/server/src/platform/context";
import type { Position } from "@/server/src/platform/paging";
import type { StaysTable } from "@/server/src/platform/tables";
import type { Narrowing } from "./narrowing";

interface StaySearch {
  communityId: string;
  filter: RecordFilter;
  narrowing: Narrowing | null;
  before: Position | null;
  most: number;
}

function testsOf({ communityId, filter, narrowing, before }: StaySearch): RawBuilder<unknown> {
  const tests = [sql`community_id = ${communityId} and undone_at is null`];
  if (before) tests.push(sql`(in_at, id) < (${before.at}, ${before.id})`);
  else if (filter.to) tests.push(sql`in_at < ${filter.to}`);
  if (filter.from) tests.push(sql`coalesce(out_at, 'infinity') >= ${filter.from}`);
  if (filter.actorId) tests.push(sql`${filter.actorId} in (in_by, out_by)`);
  if (narrowing && !narrowing.passIds) {
    tests.push(sql`(select ${narrowing.passFits} from passes p where p.id = pass_id)`);
  }
  return sql.join(tests, sql` and `);
}

function queryFor(search: StaySearch): RawBuilder<StaysTable> {
  const { filter, narrowing } = search;
  const page = sql`order by in_at desc, id desc limit ${search.most}`;
  const tests = testsOf(search);
  if (narrowing?.passIds) {
    return sql`
      with listed as materialized (
        select * from stays where pass_id = any(${narrowing.passIds}::uuid[]))
      select * from listed where ${tests} ${page}`;
  }
  if (!filter.from) return sql`select * from stays where ${tests} ${page}`;

  // Anyone who came over a day before the window is still in, or stayed over a day. Both are few
  // and have an index, so the years before the window are never walked.
  const dayBefore = later(filter.from, -DAY);
  return sql`
    (select * from stays where ${tests} and in_at >= ${dayBefore} ${page})
    union all
    (select * from stays where ${tests} and in_at < ${dayBefore} and out_at is null ${page})
    union all
    (select * from stays
     where ${tests} and in_at < ${dayBefore} and out_at - in_at > interval '24 hours' ${page})
    ${page}`;
}

/** Stays that overlap the filter's window and may match its text, latest arrival first. */
export async function findStays(ctx: Context, search: StaySearch): Promise<StaysTable[]> {
  return (await queryFor(search).execute(ctx.db)).rows;
}

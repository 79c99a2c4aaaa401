import { arrivalSpans, chartArrivals } from "@/domain/record/overview";
import type { Overview } from "@/domain/record/types";
import { readCommunity } from "@/server/src/communities/records";
import { statement } from "@/server/src/platform/database";
import type { MemberContext } from "@/server/src/platform/subject";

interface Counts {
  inside: number;
  refusals: number;
  arrivals: Record<number, number> | null;
}

const COUNT = statement<Counts>(
  "overview",
  `select
     (select count(*)::integer from stays
      where community_id = $1 and out_at is null and undone_at is null) as inside,
     (select count(*)::integer from audit_events
      where community_id = $1 and action = 'entry_refused' and at >= $3 and at < $4) as refusals,
     (select json_object_agg(span, count) from (
        select width_bucket(in_at, $2::timestamptz[]) - 1 as span, count(*) from stays
        where community_id = $1 and in_at >= ($2::timestamptz[])[1] and in_at < $4
          and undone_at is null
        group by span) spans) as arrivals`,
);

export async function getOverview(ctx: MemberContext): Promise<Overview> {
  const { id, timeZone } = await readCommunity(ctx, ctx.member.communityId);
  const spans = arrivalSpans(ctx.now, timeZone);
  const [counts] = await ctx.run(COUNT, [id, spans.starts, spans.todayStart, spans.end]);
  return {
    insideNow: counts?.inside ?? 0,
    refusalsToday: counts?.refusals ?? 0,
    ...chartArrivals(spans, (span) => counts?.arrivals?.[span] ?? 0),
  };
}

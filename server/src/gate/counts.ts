import { endOfToday } from "@/domain/gate/today";
import type { GateCounts } from "@/domain/gate/types";
import { statement } from "@/server/src/platform/database";
import type { MemberContext } from "@/server/src/platform/subject";
import { dayLists, unmadeAmong } from "@/server/src/regulars/day-passes";
import { dueDays } from "@/server/src/regulars/unmade";

// One statement sees passes and unmade days at one moment, so a pass being made is counted once.
const COUNT = statement<GateCounts>(
  "count-at-gate",
  `select * from
     (select coalesce(sum(p.guest_count - (
          select count(distinct s.visitor_id) from stays s
          where s.pass_id = p.id and s.undone_at is null)), 0)::integer
        + (select count(*)::integer from ${unmadeAmong("$4", "$5")}) as "expectedToday"
      from passes p
      where p.community_id = $1 and p.over_at > $2 and p.start_at < $3
        and p.status = 'approved') as expected,
     (select count(*)::integer as inside,
        count(*) filter (where s.due_out_at <= $2)::integer as overstays
      from stays s
      where s.community_id = $1 and s.out_at is null and s.undone_at is null) as stayers,
     (select count(*)::integer as waiting from passes
      where community_id = $1 and status = 'pending' and origin = 'walk_in'
        and end_at > $2) as walk_ins`,
);

export async function countAtGate(ctx: MemberContext): Promise<GateCounts> {
  const { communityId } = ctx.member;
  const due = dayLists(await dueDays(ctx));
  const community = await ctx.db
    .selectFrom("communities")
    .select("time_zone")
    .where("id", "=", communityId)
    .executeTakeFirstOrThrow();
  const midnight = endOfToday(community.time_zone, ctx.now);
  const [counts] = await ctx.run(COUNT, [communityId, ctx.now, midnight, ...due]);
  if (!counts) throw new Error("A count gave no row");
  return counts;
}

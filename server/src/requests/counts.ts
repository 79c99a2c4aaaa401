import type { RequestCounts } from "@/domain/requests/types";
import { statement } from "@/server/src/platform/database";
import type { CallerContext } from "@/server/src/platform/subject";

const COUNT = statement<RequestCounts>(
  "count-requests",
  `select
     (select count(*)::integer from passes
      where host_user_id = $1 and over_at > $2 and origin = 'walk_in' and status = 'pending')
       as "walkIns",
     to_json(array(
       select json_build_object(
         'communityId', m.community_id,
         'passes', (select count(*) from passes
           where community_id = m.community_id and status = 'pending' and end_at > $2
             and origin <> 'walk_in'),
         'memberships', (select count(*) from memberships
           where community_id = m.community_id and status = 'pending'),
         'regulars', (select count(*) from regulars
           where community_id = m.community_id and status = 'pending' and ends_at > $2))
       from memberships m
       where m.user_id = $1 and m.role = 'admin' and m.status = 'approved'
       order by m.community_id)) as approvals`,
);

export async function countRequests(ctx: CallerContext): Promise<RequestCounts> {
  const [counts] = await ctx.run(COUNT, [ctx.caller.userId, ctx.now]);
  return counts ?? { walkIns: 0, approvals: [] };
}

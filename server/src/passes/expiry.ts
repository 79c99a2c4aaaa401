import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import type { Job } from "@/server/src/platform/jobs";
import { transact, type Transaction } from "@/server/src/platform/transaction";
import { tellGuards } from "@/server/src/walk-ins/tell-guards";
import { auditPass } from "./audit";
import { readPass } from "./records";

/** A batch holds its communities' audit chains until it commits, and check-ins wait for those. */
const BATCH_SIZE = 50;

// A pass that somebody holds is left for the next run. By the clock it has expired all the same.
const EXPIRE = statement<{
  id: string;
  communityId: string;
  hostUserId: string;
  unanswered: boolean;
}>(
  "expire_passes",
  `with due as materialized (
     select id, origin = 'walk_in' and status = 'pending' as unanswered from passes
     where status in ('pending', 'approved') and end_at <= $1
     order by end_at limit ${BATCH_SIZE} for no key update skip locked)
   update passes p set status = 'expired', updated_at = $1 from due where p.id = due.id
   returning p.id, p.community_id as "communityId", p.host_user_id as "hostUserId", due.unanswered`,
);

async function expireBatch(tx: Transaction): Promise<number> {
  const expired = await tx.run(EXPIRE, [tx.now]);
  for (const pass of expired) {
    auditPass(tx, pass, "pass_expired", null);
    if (pass.unanswered) await tellGuards(tx, await readPass(tx, pass.id), "unanswered");
  }
  return expired.length;
}

export const expirePasses: Job = {
  name: "expire_passes",
  schedule: "* * * * *",
  async run(ctx: Context) {
    let count;
    do count = await transact(ctx, expireBatch);
    while (count === BATCH_SIZE);
  },
};

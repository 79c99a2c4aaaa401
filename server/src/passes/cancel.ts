import { statement } from "@/server/src/platform/database";
import type { Transaction } from "@/server/src/platform/transaction";
import { auditPass } from "./audit";

const CANCEL_OPEN = statement<{ id: string }>(
  "cancel-open-passes",
  `update passes set status = 'cancelled', over_at = $3, updated_at = $3
   where id = any(array(
     select id from passes
     where host_user_id = $2 and over_at > $3 and community_id = $1
       and status in ('pending', 'approved')
     order by id for no key update))
   returning id`,
);

/**
 * For a host whose membership ends. Change the membership first, so that a pass being made at this
 * moment is either refused or found here. Passes whose time is up are left to expire.
 */
export async function cancelOpenPassesOf(
  tx: Transaction,
  ending: { communityId: string; hostUserId: string; actorId: string | null },
): Promise<void> {
  const { communityId, hostUserId, actorId } = ending;
  for (const { id } of await tx.run(CANCEL_OPEN, [communityId, hostUserId, tx.now])) {
    auditPass(tx, { id, communityId, hostUserId }, "pass_cancelled", actorId, {
      cause: "membership_ended",
    });
  }
}

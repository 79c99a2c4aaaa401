import { statement } from "@/server/src/platform/database";
import type { Transaction } from "@/server/src/platform/transaction";
import { audit } from "@/server/src/record/audit";

const END_ALL = statement<{ id: string }>(
  "end-regulars",
  `update regulars
   set status = 'cancelled', paused = false, ends_at = least(ends_at, $3), due_at = null, updated_at = $3
   where host_user_id = $2 and community_id = $1 and status in ('pending', 'approved')
   returning id`,
);

/** For a host whose membership ends. Their day passes go with the rest of their open passes. */
export async function endRegularsOf(
  tx: Transaction,
  ending: { communityId: string; hostUserId: string; actorId: string | null },
): Promise<void> {
  const { communityId, hostUserId, actorId } = ending;
  const detail = { cause: "membership_ended" };
  for (const { id } of await tx.run(END_ALL, [communityId, hostUserId, tx.now])) {
    audit(tx, { communityId, action: "regular_ended", actorId, subjectId: id, detail });
  }
}

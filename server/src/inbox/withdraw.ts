import type { Membership } from "@/domain/communities/types";
import { typesClosedTo } from "@/domain/inbox/notice";
import { statement } from "@/server/src/platform/database";
import type { Transaction } from "@/server/src/platform/transaction";

const WITHDRAW = statement(
  "withdraw-notifications",
  "delete from notifications where user_id = $1 and community_id = $2 and type = any($3)",
);

/** Takes out of a member's inbox what they were sent in a role that they no longer have. */
export function withdrawStaffNotices(tx: Transaction, membership: Membership): void {
  const { userId, communityId, role, status } = membership;
  tx.send(WITHDRAW, [userId, communityId, typesClosedTo(status === "approved" ? role : null)]);
}

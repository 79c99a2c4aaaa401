import type { Notice } from "@/domain/inbox/notice";
import { statement } from "@/server/src/platform/database";
import { newId } from "@/server/src/platform/random";
import type { Transaction } from "@/server/src/platform/transaction";

const INSERT = statement(
  "insert-notifications",
  `insert into notifications
     (id, user_id, community_id, type, ref_id, about_user_id, sealed, created_at)
   select id, user_id, $3, $4, $5, $6, $7, $8
   from unnest($1::uuid[], $2::uuid[]) as recipient (id, user_id)`,
);

/** Puts a notice into each user's inbox, in the event's own transaction. */
export function notify(tx: Transaction, userIds: string[], notice: Notice): void {
  if (userIds.length === 0) return;
  const { communityId, type, refId, aboutUserId, title, body } = notice;
  const ids = userIds.map((userId) => {
    const id = newId();
    tx.hints.push({ kind: "notification", userId, id });
    return id;
  });
  const sealed = type === "community_update" ? null : tx.vault.seal({ title, body });
  tx.send(INSERT, [ids, userIds, communityId, type, refId, aboutUserId, sealed, tx.now]);
}

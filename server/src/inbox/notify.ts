import type { Notice } from "@/domain/inbox/notice";
import { byteaInJson, statement } from "@/server/src/platform/database";
import { newId } from "@/server/src/platform/random";
import type { Transaction } from "@/server/src/platform/transaction";

const INSERT = statement(
  "insert-notifications",
  `insert into notifications
     (id, user_id, community_id, type, ref_id, about_user_id, sealed, created_at)
   select unnest(ids), unnest("userIds"), "communityId", type, "refId", "aboutUserId", sealed, $2
   from json_to_recordset($1) as notice (ids uuid[], "userIds" uuid[], "communityId" uuid,
     type text, "refId" uuid, "aboutUserId" uuid, sealed bytea)`,
);

/** Puts each notice into its users' inboxes, in one statement of the event's own transaction. */
export function notifyEach(tx: Transaction, news: [userIds: string[], notice: Notice][]): void {
  const rows = news.flatMap(([userIds, { communityId, type, refId, aboutUserId, title, body }]) => {
    if (userIds.length === 0) return [];
    const ids = userIds.map((userId) => {
      const id = newId();
      tx.hints.push({ kind: "notification", userId, id });
      return id;
    });
    const sealed = type === "community_update" ? null : byteaInJson(tx.vault.seal({ title, body }));
    return { ids, userIds, communityId, type, refId, aboutUserId, sealed };
  });
  if (rows.length > 0) tx.send(INSERT, [JSON.stringify(rows), tx.now]);
}

export function notify(tx: Transaction, userIds: string[], notice: Notice): void {
  notifyEach(tx, [[userIds, notice]]);
}

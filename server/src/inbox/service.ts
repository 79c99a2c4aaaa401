import type { Input } from "@/domain/api/routes";
import type { CommunityUpdate, DeviceToken, Inbox, UnreadCount } from "@/domain/inbox/types";
import { usersWith } from "@/server/src/communities/access";
import { pageOf, readCursor } from "@/server/src/platform/paging";
import { newId } from "@/server/src/platform/random";
import type {
  CallerContext,
  CallerTransaction,
  MemberTransaction,
} from "@/server/src/platform/subject";
import { audit } from "@/server/src/record/audit";
import { notify } from "./notify";
import { countUnread, readInbox } from "./queries";

export async function listNotifications(
  ctx: CallerContext,
  { cursor }: Input<"listNotifications">,
): Promise<Inbox> {
  const { userId } = ctx.caller;
  const [items, unreadCount] = await Promise.all([
    readInbox(ctx, userId, readCursor(cursor)),
    countUnread(ctx, userId),
  ]);
  const page = pageOf(
    items,
    ({ id, createdAt }) => ({ id, at: new Date(createdAt) }),
    (item) => item,
  );
  return { ...page, unreadCount };
}

/** Marks those named, or all. An id that isn't the caller's is passed over. */
export async function markRead(tx: CallerTransaction, ids?: string[]): Promise<UnreadCount> {
  const { userId } = tx.caller;
  if (ids?.length !== 0) {
    const unread = tx.db
      .updateTable("notifications")
      .set({ read_at: tx.now })
      .where("user_id", "=", userId)
      .where("read_at", "is", null);
    await (ids ? unread.where("id", "in", ids) : unread).execute();
  }
  return { unreadCount: await countUnread(tx, userId) };
}

/** A sign-in has one token, and a token has one sign-in: the latest on that device. */
export async function registerDevice(
  tx: CallerTransaction,
  { platform, token }: Input<"registerDevice">,
): Promise<DeviceToken> {
  const { userId, signInId } = tx.caller;
  const row = {
    id: newId(),
    sign_in_id: signInId,
    user_id: userId,
    platform,
    token_hash: tx.vault.hash("device-token", token),
    sealed: tx.vault.seal(token),
    updated_at: tx.now,
  };
  await tx.db.deleteFrom("device_tokens").where("sign_in_id", "=", signInId).execute();
  await tx.db
    .insertInto("device_tokens")
    .values(row)
    .onConflict((conflict) => conflict.column("token_hash").doUpdateSet(row))
    .execute();
  const updatedAt = tx.now.toISOString();
  return { id: row.id, userId, platform, token, endpointRef: signInId, updatedAt };
}

export async function postUpdate(
  tx: MemberTransaction,
  { communityId, title, body }: Input<"postUpdate">,
): Promise<CommunityUpdate> {
  const id = newId();
  const authorId = tx.caller.userId;
  await tx.db
    .insertInto("community_updates")
    .values({
      id,
      community_id: communityId,
      author_id: authorId,
      sealed: tx.vault.seal({ title, body }),
      created_at: tx.now,
    })
    .execute();
  const userIds = await usersWith(tx, communityId, "member");
  notify(tx, userIds, { communityId, type: "community_update", refId: id, title, body });
  audit(tx, {
    communityId,
    action: "update_posted",
    actorId: authorId,
    subjectId: id,
    detail: { recipients: userIds.length },
  });
  return { id, communityId, authorId, title, body, createdAt: tx.now.toISOString() };
}

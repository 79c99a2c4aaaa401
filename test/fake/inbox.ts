import { toInstant } from "@/domain/common/time";
import type { inboxRoutes } from "@/domain/inbox/routes";
import { MAX_UNREAD_COUNT, type Notification, type UnreadCount } from "@/domain/inbox/types";
import { type CallerContext, type Handlers, newId, pageOf, where } from "./context";
import { audit, notify } from "./news";
import { usersWith } from "./people";

function unread({ state, userId }: CallerContext): Notification[] {
  return where(state.notifications, { userId, readAt: null });
}

function countUnread(ctx: CallerContext): UnreadCount {
  return { unreadCount: Math.min(unread(ctx).length, MAX_UNREAD_COUNT) };
}

function markRead(ctx: CallerContext, ids?: string[]): UnreadCount {
  for (const notification of unread(ctx)) {
    if (!ids || ids.includes(notification.id)) notification.readAt = toInstant(ctx.now);
  }
  return countUnread(ctx);
}

export const inbox: Handlers<typeof inboxRoutes> = {
  listNotifications(ctx, { cursor }) {
    const own = where(ctx.state.notifications, { userId: ctx.userId });
    return { ...pageOf(own.reverse(), cursor), ...countUnread(ctx) };
  },
  markRead: (ctx, { ids }) => markRead(ctx, ids),
  markAllRead: (ctx) => markRead(ctx),
  registerDevice: (ctx, device) => ({
    ...device,
    id: newId(ctx),
    userId: ctx.userId,
    endpointRef: ctx.signInId,
    updatedAt: toInstant(ctx.now),
  }),
  postUpdate(ctx, update) {
    const { communityId } = update;
    const id = newId(ctx);
    const members = usersWith(ctx, communityId, "member");
    notify(ctx, members, { ...update, type: "community_update", refId: id });
    const detail = { recipients: members.length };
    audit(ctx, {
      communityId,
      action: "update_posted",
      actorId: ctx.userId,
      subjectId: id,
      detail,
    });
    return { ...update, id, authorId: ctx.userId, createdAt: toInstant(ctx.now) };
  },
};

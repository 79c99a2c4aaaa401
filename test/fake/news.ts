import { toInstant } from "@/domain/common/time";
import { type Notice, withName } from "@/domain/inbox/notice";
import type { NewEvent } from "@/server/src/record/audit";
import { type Context, newId, where } from "./context";
import { nameOf, usersWith } from "./people";

export function notify(ctx: Context, userIds: string[], { aboutUserId, ...notice }: Notice): void {
  const name = aboutUserId ? nameOf(ctx, aboutUserId) : "";
  for (const userId of userIds) {
    const notification = {
      ...notice,
      id: newId(ctx),
      userId,
      title: withName(notice.title, name),
      body: withName(notice.body, name),
      readAt: null,
      createdAt: toInstant(ctx.now),
    };
    ctx.state.notifications.push(notification);
    ctx.tell([userId], { type: "notification", notification });
  }
}

/** Records an event, and tells the staff and whoever else it concerns that something changed. */
export function audit(ctx: Context, event: NewEvent, ...concerned: string[]): void {
  const { communityId } = event;
  const seq = where(ctx.state.events, { communityId }).length + 1;
  ctx.state.events.push({ ...event, id: newId(ctx), seq, at: toInstant(ctx.now) });
  ctx.tell([...usersWith(ctx, communityId, "staff"), ...concerned], {
    type: "changed",
    communityId,
  });
}

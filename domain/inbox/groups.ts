import type { Notification } from "./types";

/** One card of the inbox. Newest first. */
export type NotificationGroup = [Notification, ...Notification[]];

/**
 * Gathers the arrivals on each pass where its latest one stands, so that a party is one card.
 * None is gathered past an undo, which would then seem to come before the arrival it took back.
 */
export function groupArrivals(newestFirst: readonly Notification[]): NotificationGroup[] {
  const groups: NotificationGroup[] = [];
  const gathering = new Map<string, NotificationGroup>();
  for (const notification of newestFirst) {
    const { type, refId } = notification;
    const newer = type === "check_in" && gathering.get(refId);
    if (newer) {
      newer.push(notification);
      continue;
    }
    const group: NotificationGroup = [notification];
    groups.push(group);
    if (type === "check_in") gathering.set(refId, group);
    if (type === "check_in_undone") gathering.delete(refId);
  }
  return groups;
}

/** From its oldest notification, so that it stays the same as more arrive. */
export function groupKey(group: NotificationGroup): string {
  return (group.at(-1) ?? group[0]).id;
}

import type { Notification } from "./types";

/** One card of the inbox. Newest first. */
export type NotificationGroup = [Notification, ...Notification[]];

/** Gathers the arrivals on each pass where its latest one stands, so that a party is one card. */
export function groupArrivals(newestFirst: readonly Notification[]): NotificationGroup[] {
  const groups = new Map<string, NotificationGroup>();
  for (const notification of newestFirst) {
    const group = groups.get(groupKey(notification));
    if (group) group.push(notification);
    else groups.set(groupKey(notification), [notification]);
  }
  return [...groups.values()];
}

/** The same for every notification of a group. */
export function groupKey({ id, type, refId }: Notification): string {
  return type === "check_in" ? refId : id;
}

import type { InfiniteData, QueryClient } from "@tanstack/react-query";
import type { Inbox, Notification } from "@/domain/inbox/types";
import { type PagedList, usePagedList } from "./paged-list";
import { useWrite, type Write } from "./write";

export function useInbox(): PagedList<Notification, Inbox> {
  // Each notification refreshes it, so it needn't follow a community's other changes.
  return usePagedList("listNotifications", {}, { keep: true, live: false });
}

/** Puts a notification at the top of the loaded inbox. False if the inbox must be read for it. */
export function addToInbox(client: QueryClient, notification: Notification): boolean {
  const key = ["listNotifications", {}, "pages"];
  const state = client.getQueryState<InfiniteData<Inbox>>(key);
  const [first, ...later] = state?.data?.pages ?? [];
  if (!first || state?.fetchStatus !== "idle") return false;
  if (!first.items.some(({ id }) => id === notification.id)) {
    const items = [notification, ...first.items];
    const top = { ...first, items, unreadCount: first.unreadCount + 1 };
    client.setQueryData(key, { ...state.data, pages: [top, ...later] });
  }
  return true;
}

export function useMarkRead(): Write<"markRead"> {
  return useWrite("markRead", { refreshes: ["listNotifications"], quiet: true });
}

export function useMarkAllRead(): Write<"markAllRead"> {
  return useWrite("markAllRead", { refreshes: ["listNotifications"] });
}

export function usePostUpdate(): Write<"postUpdate"> {
  return useWrite("postUpdate", { done: "Update posted" });
}

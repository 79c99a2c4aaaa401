import type { Inbox, Notification } from "@/domain/inbox/types";
import { type PagedList, usePagedList } from "./paged-list";
import { useWrite, type Write } from "./write";

export function useInbox(): PagedList<Notification, Inbox> {
  // Each notification refreshes it, so it needn't follow a community's other changes.
  return usePagedList("listNotifications", {}, { keep: true, live: false });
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

import type { inboxRoutes } from "@/domain/inbox/routes";
import type { Subject } from "@/server/src/platform/subject";
import { sweepInbox } from "./jobs";
import { mountLiveFeed } from "./live";
import { listNotifications, markRead, postUpdate, registerDevice } from "./service";

export const inboxSubject: Subject<typeof inboxRoutes> = {
  handlers: {
    listNotifications,
    markRead: (tx, { ids }) => markRead(tx, ids),
    markAllRead: (tx) => markRead(tx),
    registerDevice,
    postUpdate,
  },
  jobs: [sweepInbox],
  mount: mountLiveFeed,
};

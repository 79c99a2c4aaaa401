import { routes } from "@/domain/api/routes";
import { SECOND } from "@/domain/common/time";
import type { Inbox, Notification } from "@/domain/inbox/types";
import { createTransport } from "@/src/api/transport";
import type { PushChannel } from "@/src/device/push-channel";
import type { TokenStore } from "@/src/device/types";

/** Stands in for a push vendor: it reads the inbox at intervals, and delivers what is new. */
export function localPushChannel(
  serverUrl: string,
  tokens: Pick<TokenStore, "read">,
  interval = 10 * SECOND,
): PushChannel {
  const send = createTransport(serverUrl);
  /** Null until a device is registered. */
  let known: Set<string> | null = null;

  async function newest(): Promise<Notification[]> {
    const accessToken = (await tokens.read())?.accessToken;
    return ((await send(routes.listNotifications, {}, { accessToken })) as Inbox).items;
  }

  async function deliver(handler: (notification: Notification) => void): Promise<void> {
    if (!known) return;
    for (const notification of (await newest()).reverse()) {
      if (known.has(notification.id)) continue;
      known.add(notification.id);
      if (!notification.readAt) handler(notification);
    }
  }

  return {
    async register() {
      known = null;
      known = new Set((await newest()).map(({ id }) => id));
    },
    onMessage(handler) {
      // A round that fails loses nothing: the next one finds the same items.
      const timer = setInterval(() => void deliver(handler).catch(() => undefined), interval);
      return () => clearInterval(timer);
    },
    permissionState: async () => "granted",
  };
}

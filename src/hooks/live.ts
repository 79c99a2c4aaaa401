import { useEffect, useEffectEvent } from "react";
import { AppState, Platform } from "react-native";
import { SECOND } from "@/domain/common/time";
import { DEVICE_PLATFORMS, type Notification } from "@/domain/inbox/types";
import { createRefresher } from "@/src/api/refresher";
import { useServices } from "@/src/context";
import { addToInbox } from "./inbox";
import { useOffline } from "./session";

const PROBE_INTERVAL = 5 * SECOND;
const REMEMBERED_IDS = 500;

/** Keeps open screens current, and passes each new notification on once, however it came. */
export function useLiveNews(onNotification: (notification: Notification) => void): void {
  const { api, live, push, offline, queryClient } = useServices();
  const announce = useEffectEvent(onNotification);

  useEffect(() => {
    const refresher = createRefresher(queryClient);
    let seen: string[] = [];

    function receive(notification: Notification): void {
      if (seen.includes(notification.id)) return;
      seen = [notification.id, ...seen].slice(0, REMEMBERED_IDS);
      const added = addToInbox(queryClient, notification);
      if (added && notification.type === "check_in") refresher.request("live");
      // An update reaches every member at one moment, and they mustn't all read everything then.
      else if (!added || notification.type !== "community_update") refresher.request("all");
      announce(notification);
    }

    const feed = live.open((message) => {
      if (message.type === "notification") receive(message.notification);
      else if (message.type === "changed") refresher.request("live");
      else if (message.type === "ready") refresher.request("all");
    });

    function catchUp(): void {
      feed.wake();
      refresher.request("all");
    }

    const stopPush = push?.onMessage(receive);
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") catchUp();
    });
    const stopWatching = offline.subscribe(() => {
      if (!offline.get()) catchUp();
    });
    // Nothing announces that a server is back. Any answer ends being offline.
    const probe = setInterval(() => {
      if (offline.get()) api.getMe({}).catch(() => undefined);
    }, PROBE_INTERVAL);

    return () => {
      clearInterval(probe);
      stopWatching();
      foreground.remove();
      stopPush?.();
      feed.close();
      refresher.stop();
    };
  }, [api, live, push, offline, queryClient]);
}

/** Tells the push channel, if there is one, and the server of this device, whenever it is online. */
export function usePushRegistration(): void {
  const { api, push, randomId } = useServices();
  const offline = useOffline();

  useEffect(() => {
    async function register(): Promise<void> {
      if (!push || offline || (await push.permissionState()) === "denied") return;
      const token = randomId();
      await push.register(token);
      const platform = DEVICE_PLATFORMS.find((name) => name === Platform.OS);
      if (platform) await api.registerDevice({ platform, token }, { idempotencyKey: randomId() });
    }
    // Without push, the live feed and the inbox still bring everything.
    register().catch(() => undefined);
  }, [api, push, randomId, offline]);
}

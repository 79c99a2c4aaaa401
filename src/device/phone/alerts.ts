import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification as Banner,
} from "@notifee/react-native";
import { Platform } from "react-native";
import { LIGHT_PALETTE } from "@/domain/common/palette";
import type { Notification } from "@/domain/inbox/types";
import type { Alerts } from "@/src/device/alerts";
import { askInTurn } from "@/src/device/permission-queue";

/** notifee throws on import without its native module, so only the release entry loads this. */
export function notifeeAlerts(): Alerts {
  let handler: ((notification: Notification) => void) | null = null;
  let tappedEarly: Notification | null = null;

  function open(banner: Banner | undefined): void {
    const sent = banner?.data?.notification;
    if (typeof sent !== "string") return;
    const notification = JSON.parse(sent) as Notification;
    if (handler) handler(notification);
    else tappedEarly = notification;
  }

  function onEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) open(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));
  // iOS reports the tap that started the app as an ordinary event.
  if (Platform.OS === "android") {
    void notifee.getInitialNotification().then((initial) => open(initial?.notification));
  }

  return {
    async askPermission() {
      await askInTurn(() => notifee.requestPermission());
    },
    async show(notification) {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return false;
      const channelId = await notifee.createChannel({
        id: "gate",
        name: "Visits and community updates",
        importance: AndroidImportance.HIGH,
        sound: "default",
      });
      if (await notifee.isChannelBlocked(channelId)) return false;
      await notifee.displayNotification({
        id: notification.id,
        title: asPlainText(notification.title),
        body: asPlainText(notification.body),
        data: { notification: JSON.stringify(notification) },
        android: {
          channelId,
          smallIcon: "notification_icon",
          color: LIGHT_PALETTE.brand,
          pressAction: { id: "default" },
        },
        ios: { sound: "default" },
      });
      return true;
    },
    onOpen(next) {
      handler = next;
      if (tappedEarly) next(tappedEarly);
      tappedEarly = null;
      return () => {
        handler = null;
      };
    },
    clear() {
      tappedEarly = null;
      return notifee.cancelAllNotifications();
    },
  };
}

/** On Android notifee reads titles and bodies as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === "android" ? text.replace(/&/g, "&amp;").replace(/</g, "&lt;") : text;
}

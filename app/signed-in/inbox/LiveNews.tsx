import { useEffect, useEffectEvent, useRef } from "react";
import Toast from "react-native-toast-message";
import { SECOND } from "@/domain/common/time";
import type { Notification } from "@/domain/inbox/types";
import { lookOf } from "@/src/components/inbox/looks";
import { showToast } from "@/src/components/toast";
import { useServices } from "@/src/context";
import { useLiveNews, usePushRegistration } from "@/src/hooks/live";
import { useMemberships } from "@/src/hooks/memberships";
import { useNotificationActions } from "./actions";

/** Shows news as it comes: as a system alert where there are any and they are allowed, else a toast. */
export function LiveNews(): null {
  const { alerts } = useServices();
  const { open } = useNotificationActions();
  const toastedAt = useRef(0);

  async function announce(notification: Notification): Promise<void> {
    if (await alerts?.show(notification).catch(() => false)) return;
    const { type, title, body } = notification;
    showToast(body, { title, tone: lookOf(type).tone, onPress: () => open([notification]) });
    toastedAt.current = Date.now();
  }

  usePushRegistration();
  useLiveNews((notification) => void announce(notification));

  const onTap = useEffectEvent((notification: Notification) => open([notification]));
  useEffect(() => alerts?.onOpen((notification) => onTap(notification)), [alerts]);

  // The question makes sense only once there is a community to hear from.
  const hasCommunity = useMemberships().current.length > 0;
  useEffect(() => {
    if (hasCommunity) alerts?.askPermission().catch(() => undefined);
  }, [alerts, hasCommunity]);

  useEffect(() => {
    function hideFromNextUser(): void {
      if (Date.now() - toastedAt.current < 6 * SECOND) Toast.hide();
    }
    return hideFromNextUser;
  }, []);

  return null;
}

import { useLinkTo } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { Platform } from "react-native";
import { destinationOf } from "@/domain/inbox/destination";
import type { NotificationGroup } from "@/domain/inbox/groups";
import { MAX_MARKED_AT_ONCE } from "@/domain/inbox/routes";
import { useMarkRead } from "@/src/hooks/inbox";
import { useChooseCommunity } from "@/src/hooks/memberships";

/** These lead to a screen that belongs to no one community. */
const PLACELESS = ["community_update", "membership_rejected", "membership_removed"];

type Actions = Record<"open" | "markRead", (group: NotificationGroup) => void>;

export function useNotificationActions(): Actions {
  const linkTo = useLinkTo();
  const choose = useChooseCommunity();
  const { attempt } = useMarkRead();

  function markRead(group: NotificationGroup): void {
    const ids = group.flatMap(({ id, readAt }) => (readAt ? [] : id)).slice(0, MAX_MARKED_AT_ONCE);
    // Offline, the item still opens, and simply stays unread.
    if (ids.length > 0) attempt({ ids }).catch(() => undefined);
  }

  function open(group: NotificationGroup): void {
    const [latest] = group;
    markRead(group);
    if (!PLACELESS.includes(latest.type)) choose(latest.communityId);
    const path = destinationOf(latest, new Date());
    // In a browser, opening the link would load the whole app again.
    if (Platform.OS === "web") linkTo(path);
    else Linking.openURL(Linking.createURL(path)).catch(() => linkTo(path));
  }

  return { open, markRead };
}

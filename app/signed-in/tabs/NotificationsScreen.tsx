import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "@/app/navigation";
import { useNotificationActions } from "@/app/signed-in/inbox/actions";
import { groupArrivals, groupKey } from "@/domain/inbox/groups";
import { Button } from "@/src/components/Button";
import { CardList } from "@/src/components/CardList";
import { NotificationCard } from "@/src/components/inbox/NotificationCard";
import { SectionTitle } from "@/src/components/SectionTitle";
import { useInbox, useMarkAllRead } from "@/src/hooks/inbox";
import { useActiveMembership, useMembership, useMemberships } from "@/src/hooks/memberships";
import { useNow } from "@/src/hooks/time";
import { space } from "@/src/theme";

export function NotificationsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const inbox = useInbox();
  const groups = useMemo(() => inbox.items && groupArrivals(inbox.items), [inbox.items]);
  const { open, markRead } = useNotificationActions();
  const markAll = useMarkAllRead();
  const now = useNow();
  const { all } = useMemberships();
  const here = useMembership(useActiveMembership()?.communityId);

  const placeOf = (id: string): string | undefined =>
    all.length > 1 ? all.find(({ communityId }) => communityId === id)?.community.name : undefined;

  return (
    <CardList
      {...inbox}
      items={groups}
      keyOf={groupKey}
      renderItem={(group) => (
        <NotificationCard
          group={group}
          place={placeOf(group[0].communityId)}
          now={now}
          onPress={() => open(group)}
          onUnfold={() => markRead(group)}
        />
      )}
      maxColumns={1}
      skeleton="row"
      header={
        <SectionTitle
          large
          title="Notifications"
          right={
            !!groups?.length && (
              <Button
                variant="text"
                size="small"
                label="Mark all read"
                disabled={!inbox.firstPage?.unreadCount}
                loading={markAll.pending}
                onPress={() => markAll.send({})}
                style={styles.markAll}
              />
            )
          }
        />
      }
      empty={{
        icon: "bell-outline",
        title: "No notifications yet",
        message: "Arrivals, approvals and community updates will appear here.",
      }}
      action={
        here?.role === "admin"
          ? {
              label: "Post update",
              icon: "bullhorn-outline",
              onPress: () => navigation.navigate("PostUpdate", { communityId: here.communityId }),
            }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  // So that the title stands where the other tabs have theirs.
  markAll: { marginVertical: -space.sm },
});

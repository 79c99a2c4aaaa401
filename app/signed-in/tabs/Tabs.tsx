import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { type ComponentType, type ReactNode, useState } from "react";
import type { TabParams } from "@/app/navigation/types";
import { BottomInset } from "@/src/components/bottom-inset";
import { FloatingTabs } from "@/src/components/FloatingTabs";
import { ScreenFrame } from "@/src/components/shell/ScreenFrame";
import { useInbox } from "@/src/hooks/inbox";
import { useRequestCount } from "@/src/hooks/requests";
import type { IconName } from "@/src/theme";
import { HistoryScreen } from "./HistoryScreen";
import { HomeScreen } from "./HomeScreen";
import { NotificationsScreen } from "./NotificationsScreen";
import { RequestsScreen } from "./RequestsScreen";
import { TabsHeader } from "./TabsHeader";

const Tab = createBottomTabNavigator<TabParams>();

const TABS: {
  key: keyof TabParams;
  icon: IconName;
  activeIcon?: IconName;
  screen: ComponentType;
}[] = [
  { key: "Home", icon: "home-outline", activeIcon: "home", screen: HomeScreen },
  { key: "Requests", icon: "inbox-outline", activeIcon: "inbox", screen: RequestsScreen },
  { key: "History", icon: "history", screen: HistoryScreen },
  { key: "Notifications", icon: "bell-outline", activeIcon: "bell", screen: NotificationsScreen },
];

export function Tabs(): ReactNode {
  const [barHeight, setBarHeight] = useState(0);
  return (
    <BottomInset value={barHeight}>
      <TabsHeader />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
        tabBar={(bar) => <BadgedTabs {...bar} onHeight={setBarHeight} />}
      >
        {TABS.map(({ key, screen }) => (
          <Tab.Screen key={key} name={key} component={screen} options={{ title: key }} />
        ))}
      </Tab.Navigator>
    </BottomInset>
  );
}

function BadgedTabs({
  state,
  navigation,
  onHeight,
}: BottomTabBarProps & { onHeight: (height: number) => void }): ReactNode {
  const badges: Partial<Record<keyof TabParams, number>> = {
    Requests: useRequestCount(),
    Notifications: useInbox().firstPage?.unreadCount,
  };
  return (
    <FloatingTabs
      items={TABS.map((tab) => ({ ...tab, label: tab.key, badge: badges[tab.key] }))}
      activeKey={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
      onHeight={onHeight}
    />
  );
}

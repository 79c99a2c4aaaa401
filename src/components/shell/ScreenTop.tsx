import { StatusBar } from "expo-status-bar";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { HeaderBar } from "@/src/components/HeaderBar";
import { OfflineBanner } from "@/src/components/OfflineBanner";
import { useOffline } from "@/src/hooks/session";

export function ScreenTop(header: ComponentProps<typeof HeaderBar>): ReactNode {
  const offline = useOffline();
  return (
    <View>
      <StatusBar style="light" />
      <HeaderBar {...header} />
      {offline && <OfflineBanner />}
    </View>
  );
}

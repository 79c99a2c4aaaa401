import { type ReactNode, useEffect } from "react";
import { Platform, StyleSheet, Vibration } from "react-native";
import { useAnnouncement } from "@/src/components/announce";
import { BannerCard } from "@/src/components/BannerCard";
import { haptics } from "@/src/components/haptics";
import { Scroller } from "@/src/components/Scroller";
import { radius } from "@/src/theme";
import type { Standing } from "./standing";

const BUZZ = { good: [40], bad: [160, 80, 160] };

function feel(good: boolean): void {
  if (Platform.OS !== "web") return good ? haptics.success() : haptics.error();
  // A browser logs an error if it is asked to buzz before the first tap or key.
  if (navigator.userActivation?.hasBeenActive) Vibration.vibrate(good ? BUZZ.good : BUZZ.bad);
}

/** A verdict, seen, felt and spoken. It scrolls within the height that the console has for it. */
export function VerdictBanner({
  standing,
  children,
}: {
  standing: Standing;
  children?: ReactNode;
}): ReactNode {
  const good = standing.tone === "good";
  useEffect(() => feel(good), [good]);
  useAnnouncement(`${standing.title}. ${standing.line}`);
  return (
    <Scroller style={styles.scroller}>
      <BannerCard large {...standing}>
        {children}
      </BannerCard>
    </Scroller>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, borderRadius: radius.banner } });

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, useTheme, type Tone } from "@/src/theme";
import { Text } from "./Text";

interface Props {
  count: number;
  tone?: Tone;
}

export function shortCount(count: number): string {
  return count > 99 ? "99+" : String(count);
}

export function CountBadge({ count, tone = "danger" }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      <Text variant="badge" tone="onFill" center maxFontSizeMultiplier={1.3}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: radius.round,
  },
});

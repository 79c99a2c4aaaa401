import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "@/src/theme";
import { discStyle } from "./IconDisc";

/** The mint and the violet circle that bleed off the top of their parent. */
export function Circles({ faint }: { faint?: boolean }): ReactNode {
  const { colors, dark } = useTheme();
  const unit = Math.min(useWindowDimensions().width, faint ? 230 : 620);
  const mint = faint
    ? { top: -0.66 * unit, left: -0.3 * unit, opacity: dark ? 0.22 : 0.45 }
    : { top: -0.42 * unit, left: -0.3 * unit };
  const violet = faint
    ? { top: -0.2 * unit, right: -0.16 * unit, opacity: 0.18 }
    : { top: -0.1 * unit, right: -0.33 * unit, opacity: 0.65 };
  return (
    <View aria-hidden style={styles.sky}>
      <View style={[discStyle(1.1 * unit, colors.mint), styles.circle, mint]} />
      <View style={[discStyle(0.6 * unit, colors.action), styles.circle, violet]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  circle: { position: "absolute" },
});

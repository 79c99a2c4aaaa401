import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space } from "@/src/theme";
import { BrandGradient } from "./BrandGradient";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** The gradient pill, kept for the one main action of a screen. */
export function PillButton({ label, icon, onPress, loading, disabled }: Action): ReactNode {
  return (
    <Tap
      onPress={onPress}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.pill, disabled && !loading && styles.off]}
    >
      <BrandGradient style={[styles.pill, styles.face]}>
        {loading ? <Spinner tone="onFill" /> : icon && <Icon name={icon} size={22} tone="onFill" />}
        <Text
          variant="section"
          tone="onFill"
          center
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </Text>
      </BrandGradient>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round },
  face: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: 22,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1, fontSize: 17 },
  off: { opacity: 0.45 },
});

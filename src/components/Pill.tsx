import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme, type IconName, type Tone } from "@/src/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
  solid?: boolean;
}

export function Pill({ label, icon, tone = "info", solid }: Props): ReactNode {
  const { fill, tint } = useTheme().tones[tone];
  const ink = solid ? "onFill" : tone;
  return (
    <View style={[styles.pill, { backgroundColor: solid ? fill : tint }]}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text variant="badge" tone={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});

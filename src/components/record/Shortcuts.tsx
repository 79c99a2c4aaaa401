import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "@/src/components/Card";
import { IconDisc } from "@/src/components/IconDisc";
import { Tap } from "@/src/components/Tap";
import { Text } from "@/src/components/Text";
import { type IconName, radius, space, useWide } from "@/src/theme";

export interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** The width of the labels' longest word, in text of the usual size. */
const WORD = 68;

/** One card of discs: eight to a row on a desk, four on a phone, and two in large text. */
export function Shortcuts({ items }: { items: Shortcut[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * (space.gutter + space.xs + 1);
  const onPhone = room >= 4 * WORD * fontScale ? 4 : 2;
  const inRow = useWide() ? 8 : onPhone;
  return (
    <Card style={styles.card}>
      {items.map(({ label, icon, onPress }) => (
        <Tap key={label} onPress={onPress} style={[styles.item, { width: `${99.9 / inRow}%` }]}>
          <IconDisc icon={icon} />
          <Text variant="badge" center>
            {label}
          </Text>
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 0,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  item: {
    alignItems: "center",
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: 1,
    borderRadius: radius.field,
  },
});

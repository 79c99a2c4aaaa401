import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Card } from "@/src/components/Card";
import { Icon } from "@/src/components/Icon";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import { type IconName, space, useColumns } from "@/src/theme";

export interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Widths that put two or four in a row. */
const SHARES = { 1: "40%", 2: "22%", 3: "22%" } as const;

export function Shortcuts({ items }: { items: Shortcut[] }): ReactNode {
  const share = SHARES[useColumns()];
  const minWidth = 132 * useWindowDimensions().fontScale;
  return (
    <Row wrap style={styles.grid}>
      {items.map(({ label, icon, onPress }) => (
        <Card key={label} onPress={onPress} style={[styles.tile, { flexBasis: share, minWidth }]}>
          <Icon name={icon} tone="info" size={22} />
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 52,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  label: { flex: 1 },
});

import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { space, type IconName, type Tone } from "@/src/theme";
import { Card } from "./Card";
import { IconDisc } from "./IconDisc";
import { Row } from "./Row";
import { Scroller } from "./Scroller";
import { Text } from "./Text";

export interface Stat {
  label: string;
  /** A dash stands in while it is unknown. */
  value: number | string | undefined;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** Tiles that share the width, and scroll sideways past the gutter when they don't fit. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Scroller horizontal style={styles.strip} contentContainerStyle={styles.tiles}>
      {stats.map(({ label, value = "–", icon, tone, onPress }) => (
        <Card
          key={label}
          aria-label={`${label}: ${value}`}
          onPress={onPress}
          style={[
            styles.tile,
            { width: Math.max(112, 66 + String(value).length * 15) * Math.max(1, fontScale * 0.8) },
          ]}
        >
          <Text variant="caption" tone="soft">
            {label}
          </Text>
          <Row spread gap="xs">
            <Text variant="title">{value}</Text>
            <IconDisc icon={icon} tone={tone} size={34} />
          </Row>
        </Card>
      ))}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter, marginVertical: -3 },
  tiles: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: 3 },
  tile: {
    flexGrow: 1,
    flexDirection: "column-reverse",
    minHeight: 88,
    padding: 11,
    gap: space.sm,
    justifyContent: "space-between",
  },
});

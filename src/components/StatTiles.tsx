import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { space, type IconName, type Tone, useWide } from "@/src/theme";
import { Card } from "./Card";
import { IconDisc } from "./IconDisc";
import { Row } from "./Row";
import { Text } from "./Text";

export interface Stat {
  label: string;
  /** A dash stands in while it is unknown. */
  value: number | string | undefined;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
}

const DISC = 34;
/** A tile's padding and border, on both sides. */
const FRAME = 24;
/** The widths of a value's digit and of a label's longest word, in text of the usual size. */
const DIGIT = 15;
const WORD = 58;

/** Tiles that share a row. On a phone four go two by two, and large text puts fewer in a row. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * space.gutter + space.sm;
  const wanted = useWide() || stats.length < 4 ? stats.length : 2;
  const inRow = Math.min(wanted, Math.floor(room / (FRAME + WORD * fontScale + space.sm))) || 1;
  const digits = Math.max(...stats.map(({ value = 0 }) => String(value).length));
  const discsFit = room / inRow - space.sm >= FRAME + digits * DIGIT * fontScale + DISC;
  // Too wide for one more to join the row. They then grow to fill it.
  const share = { flexBasis: `${100 / (inRow + 1)}%` } as const;

  return (
    <Row wrap style={styles.tiles}>
      {stats.map(({ label, value = "–", icon, tone, onPress }) => (
        <Card
          key={label}
          aria-label={`${label}: ${value}`}
          onPress={onPress}
          style={[styles.tile, share]}
        >
          <Text variant="caption" tone="soft">
            {label}
          </Text>
          <Row spread gap={0}>
            <Text variant="title">{value}</Text>
            {discsFit && <IconDisc icon={icon} tone={tone} size={DISC} />}
          </Row>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    // The label is read first, and drawn beneath.
    flexDirection: "column-reverse",
    minHeight: 88,
    padding: FRAME / 2 - 1,
    gap: space.sm,
    justifyContent: "space-between",
  },
});

import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { makeStyles, type IconName } from "@/src/theme";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

export interface Fact {
  label: string;
  value: string;
  icon?: IconName;
}

export interface FactTile extends Fact {
  /** A small line above the value, as a day above its time. */
  over?: string;
}

const LONGEST_IN_HALF = 28;

/** Small labelled tiles, two to a row. A long value, or large text, takes a whole row. */
export function FactTiles({ facts }: { facts: FactTile[] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.tiles}>
      {facts.map(({ label, value, over, icon }) => (
        <View
          key={label}
          style={[styles.tile, (fontScale > 1.4 || value.length > LONGEST_IN_HALF) && styles.alone]}
        >
          <Row gap="xs">
            {icon && <Icon name={icon} size={16} tone="info" />}
            <Text variant="caption" tone="soft" style={styles.label}>
              {label}
            </Text>
          </Row>
          {!!over && (
            <Text variant="small" style={styles.over}>
              {over}
            </Text>
          )}
          <Text variant={over ? "heading" : "label"}>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.actionTint,
    backgroundColor: colors.field,
  },
  alone: { flexBasis: "100%" },
  label: { flexShrink: 1 },
  over: { marginBottom: -space.xs },
}));

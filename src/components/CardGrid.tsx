import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, useColumns } from "@/src/theme";
import { SideBySide } from "./Card";

interface Props {
  /** Forms take 2. */
  maxColumns?: 1 | 2 | 3;
  /** Gives the cards of a row one height. */
  even?: boolean;
  children: ReactNode;
}

/** A few cards in as many columns as fit. Long lists take `CardList`. */
export function CardGrid({ maxColumns = 3, even = false, children }: Props): ReactNode {
  const columns = Math.min(useColumns(), maxColumns);
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width: `${99.99 / columns}%` }]}>
            <SideBySide value={even && columns > 1}>{child}</SideBySide>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.cards / 2 },
  cell: { padding: space.cards / 2 },
});

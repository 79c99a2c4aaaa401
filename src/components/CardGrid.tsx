import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, useColumns } from "@/src/theme";

interface Props {
  /** Forms take 2. */
  maxColumns?: 1 | 2 | 3;
  children: ReactNode;
}

/** A few cards in as many columns as fit. Long lists take `CardList`. */
export function CardGrid({ maxColumns = 3, children }: Props): ReactNode {
  const columns = Math.min(useColumns(), maxColumns);
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width: `${99.99 / columns}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.cards / 2 },
  cell: { padding: space.cards / 2 },
});

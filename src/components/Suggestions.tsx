import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, useWide } from "@/src/theme";
import { Chip } from "./Chip";
import { haptics } from "./haptics";
import { Row } from "./Row";
import { Scroller } from "./Scroller";

interface Props {
  items: readonly string[];
  onPick: (item: string, index: number) => void;
  /** The item to show as taken. */
  chosen?: string;
}

/** Chips that fill a field in one tap: a sideways strip on a phone, wrapped where there is a mouse. */
export function Suggestions({ items, onPick, chosen }: Props): ReactNode {
  const wide = useWide();
  if (items.length === 0) return null;
  const chips = (
    <Row wrap={wide} role="group" aria-label="Suggestions">
      {items.map((item, index) => (
        <Chip
          key={`${index} ${item}`}
          label={item}
          chosen={item === chosen}
          onPress={() => {
            haptics.tick();
            onPick(item, index);
          }}
        />
      ))}
    </Row>
  );
  if (wide) return chips;
  return (
    <Scroller
      horizontal
      tabIndex={undefined}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  // It runs to the edges of its card or screen, with room above and below for a focus ring.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter, marginVertical: -3 },
  chips: { paddingHorizontal: space.gutter, paddingVertical: 3 },
});

import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "@/src/theme";
import type { Fact } from "./FactTiles";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

export function ValueRow({ label, value, icon }: Fact): ReactNode {
  // With large text, a value drops under its label before it breaks in the middle of a word.
  const large = useWindowDimensions().fontScale > 1.2;
  return (
    <View style={[styles.row, large && styles.wrapping]}>
      <Row style={large ? styles.words : styles.label}>
        {icon && <Icon name={icon} size={18} />}
        <Text tone="soft" style={styles.words}>
          {label}
        </Text>
      </Row>
      <Text variant="label" style={large ? styles.words : styles.beside}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", columnGap: space.lg },
  wrapping: { flexWrap: "wrap", justifyContent: "space-between" },
  label: { maxWidth: "50%" },
  words: { flexShrink: 1 },
  beside: { flex: 1, textAlign: "right" },
});

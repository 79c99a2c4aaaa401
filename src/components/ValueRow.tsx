import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/src/theme";
import type { Fact } from "./FactTiles";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text, type TextTone } from "./Text";

interface Props extends Fact {
  tone?: TextTone;
  mono?: boolean;
}

export function ValueRow({ label, value, icon, tone, mono }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Row style={styles.label}>
        {icon && <Icon name={icon} size={18} />}
        <Text tone="soft" style={styles.words}>
          {label}
        </Text>
      </Row>
      <Text variant={mono ? "code" : "label"} tone={tone} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.lg },
  label: { maxWidth: "50%" },
  words: { flexShrink: 1 },
  value: { flex: 1, textAlign: "right" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { dotted } from "@/domain/common/text";
import { VISIT_TYPE_LABELS } from "@/domain/passes/wording";
import { Text } from "@/src/components/Text";
import type { PassAnswer } from "@/src/hooks/gate-card";
import { font, radius, space, useCramped, useTheme } from "@/src/theme";

/** Where a pass's visitors are going, to whom and why. */
export function Destination({ answer: { pass, regular } }: { answer: PassAnswer }): ReactNode {
  const brief = useCramped();
  const { colors } = useTheme();
  const { unitLabel, hostName } = pass;
  const kind = pass.origin === "walk_in" ? "Walk-in" : VISIT_TYPE_LABELS[pass.visitType];
  const variant = brief ? "label" : "section";
  return (
    <View style={styles.row}>
      {!brief && !!unitLabel && (
        <View style={[styles.unit, { backgroundColor: colors.actionTint }]}>
          <Text variant="caption" tone="info">
            Unit
          </Text>
          <Text variant={unitLabel.length > 6 ? "section" : "title"} center>
            {unitLabel}
          </Text>
        </View>
      )}
      <View style={styles.words}>
        <Text variant={variant} tone="soft" style={styles.light}>
          Visiting <Text variant={variant}>{brief ? dotted(unitLabel, hostName) : hostName}</Text>
        </Text>
        <Text variant="small" tone="soft">
          {dotted(kind, pass.purpose)}
          {regular && `\nRegular: ${regular.schedule}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: 6 },
  unit: {
    alignItems: "center",
    minWidth: 64,
    maxWidth: "34%",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  words: { flex: 1, gap: 2 },
  light: { fontFamily: font.regular },
});

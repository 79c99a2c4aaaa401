import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSqueezed, type IconName, type Tone } from "@/src/theme";
import { Avatar } from "./Avatar";
import { IconDisc } from "./IconDisc";
import { Row } from "./Row";
import { Text } from "./Text";

export interface IdentityProps {
  name: string;
  /** Shown in place of the name, which then gives only the initials. */
  title?: string;
  line?: string;
  /** Shown in place of the initials. */
  icon?: IconName;
  tone?: Tone;
  badges?: ReactNode;
}

/** The disc, name, second line and badges that lead a card or a row. */
export function Identity({
  name,
  title = name,
  line,
  icon,
  tone,
  badges,
  size,
}: IdentityProps & { size: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const squeezed = useSqueezed();
  return (
    <Row gap="md" style={[styles.identity, { flexBasis: 168 * fontScale }]}>
      {!squeezed && (
        <View style={styles.disc}>
          {icon ? (
            <IconDisc icon={icon} tone={tone} size={size} />
          ) : (
            <Avatar name={name} tone={tone} size={size} />
          )}
        </View>
      )}
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        {!!line && (
          <Text variant="small" tone="soft">
            {line}
          </Text>
        )}
        {!!badges && <View style={styles.badges}>{badges}</View>}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexShrink: 1 },
  disc: { alignSelf: "flex-start" },
  words: { flex: 1, gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 6 },
});

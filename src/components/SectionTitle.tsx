import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { IconName } from "@/src/theme";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

export interface SectionTitleProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  right?: ReactNode;
  /** The title at the top of a screen. */
  large?: boolean;
}

export function SectionTitle({
  title,
  subtitle,
  icon,
  right,
  large,
}: SectionTitleProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap>
      <View style={[styles.words, { flexBasis: 120 * fontScale }]}>
        <Row>
          {icon && <Icon name={icon} tone="info" />}
          <Text variant={large ? "title" : "section"} heading={large ? 1 : 2} style={styles.title}>
            {title}
          </Text>
        </Row>
        {!!subtitle && (
          <Text variant={large ? "body" : "small"} tone="soft">
            {subtitle}
          </Text>
        )}
      </View>
      {!!right && <View style={styles.right}>{right}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  title: { flex: 1 },
  right: { maxWidth: "100%" },
});

import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { IconName } from "@/src/theme";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Stack } from "./Stack";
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
      <Row style={[styles.words, { flexBasis: 120 * fontScale }]}>
        {icon && <Icon name={icon} tone="info" />}
        <Stack grow gap={0}>
          <Text variant={large ? "title" : "section"} heading={large ? 1 : 2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant={large ? "body" : "small"} tone="soft">
              {subtitle}
            </Text>
          )}
        </Stack>
      </Row>
      {!!right && <View style={styles.right}>{right}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
  right: { maxWidth: "100%" },
});

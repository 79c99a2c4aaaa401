import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, useSidePadding, useSqueezed, type WIDTHS } from "@/src/theme";
import { Circles } from "./Circles";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface Props {
  title: string;
  line?: string;
  left?: ReactNode;
  badges?: ReactNode;
  /** The same as its screen's. */
  width?: keyof typeof WIDTHS;
}

/** The top of a detail screen: hand it to `Screen` as `hero`. */
export function Hero({ title, line, left, badges, width = "regular" }: Props): ReactNode {
  const paddingHorizontal = useSidePadding(width);
  const squeezed = useSqueezed();
  return (
    <Stack style={[styles.hero, { paddingHorizontal }]}>
      <Circles faint />
      <Row gap="lg">
        {!squeezed && left}
        <Stack grow gap="xs">
          <Text
            variant={title.length > 28 ? "title" : "hero"}
            heading={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {!!line && <Text tone="soft">{line}</Text>}
        </Stack>
      </Row>
      {!!badges && <Row wrap>{badges}</Row>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 104, justifyContent: "center", paddingTop: space.xl, paddingBottom: space.xs },
});

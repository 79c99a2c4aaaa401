import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { space, useSidePadding, useSqueezed, type WIDTHS } from "@/src/theme";
import { Circles } from "./Circles";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";

/** The mean width of a letter in the hero's type. */
const LETTER = 15;
const LEFT_ROOM = 88;
const LARGEST_SCALE = 1.5;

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
  const window = useWindowDimensions();
  const beside = !useSqueezed() && left;
  const room = window.width - 2 * paddingHorizontal - (beside ? LEFT_ROOM : 0);
  const fitsOneLine = title.length * LETTER * Math.min(window.fontScale, LARGEST_SCALE) <= room;
  return (
    <Stack style={[styles.hero, { paddingHorizontal }]}>
      <Circles faint />
      <Row gap="lg">
        {beside}
        <Stack grow gap="xs">
          <Text
            variant={fitsOneLine ? "hero" : "title"}
            heading={1}
            maxFontSizeMultiplier={LARGEST_SCALE}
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

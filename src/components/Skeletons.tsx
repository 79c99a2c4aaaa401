import { useContext, useEffect, useState, type ReactNode } from "react";
import { Animated, View } from "react-native";
import { ScreenShowing } from "@/src/context/screen";
import { makeStyles, NATIVE_DRIVER, useReducedMotion } from "@/src/theme";
import { Card } from "./Card";
import { CardGrid } from "./CardGrid";
import { Row } from "./Row";
import { Stack } from "./Stack";

export type SkeletonShape = "person" | "row" | "banner";

interface Props {
  shape?: SkeletonShape;
  count?: number;
  maxColumns?: 1 | 2 | 3;
}

function usePulse(): Animated.Value {
  const reduced = useReducedMotion();
  // A covered screen reads nothing, so its skeletons stay for as long as it is covered.
  const showing = useContext(ScreenShowing);
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (reduced || !showing) return undefined;
    const steps = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: NATIVE_DRIVER,
        isInteraction: false,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reduced, showing]);
  return opacity;
}

function Outline({ shape }: { shape: SkeletonShape }): ReactNode {
  const styles = useStyles();
  if (shape === "banner") {
    return (
      <Card flush>
        <View style={styles.head} />
        <Row style={styles.tiles}>
          <View style={[styles.bone, styles.tile]} />
          <View style={[styles.bone, styles.tile]} />
        </Row>
      </Card>
    );
  }
  const disc = shape === "person" ? 54 : 46;
  return (
    <Card>
      <Row gap="md">
        <View style={[styles.bone, styles.disc, { width: disc, height: disc }]} />
        <Stack grow gap="sm">
          <View style={[styles.bone, { width: "55%", height: 16 }]} />
          <View style={[styles.bone, { width: "85%", height: 12 }]} />
          {shape === "person" && <View style={[styles.bone, { width: "40%", height: 24 }]} />}
        </Stack>
      </Row>
    </Card>
  );
}

/** Pulsing outlines of the cards that are on their way. */
export function Skeletons({ shape = "person", count = 3, maxColumns = 1 }: Props): ReactNode {
  const opacity = usePulse();
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      <CardGrid maxColumns={maxColumns}>
        {Array.from({ length: count }, (_, index) => (
          <Outline key={index} shape={shape} />
        ))}
      </CardGrid>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  bone: { borderRadius: radius.badge, backgroundColor: colors.actionTint },
  disc: { alignSelf: "flex-start", borderRadius: radius.round },
  head: { height: 78, backgroundColor: colors.edge },
  tiles: { padding: space.lg },
  tile: { flex: 1, height: 66 },
}));

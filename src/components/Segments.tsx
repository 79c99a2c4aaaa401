import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  Animated,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScrollView,
} from "react-native";
import { makeStyles, TARGET, useEased, useReducedMotion, useWide } from "@/src/theme";
import { CountBadge } from "./CountBadge";
import { Scroller } from "./Scroller";
import { Tap } from "./Tap";
import { Text } from "./Text";

const LINE_WIDTH = 100;
const LARGEST_TEXT = 1.5;

interface Props<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  // Large text would push whole tabs out of sight, so they go on to another row.
  const wraps = useWindowDimensions().fontScale > 1;
  // Only widths are kept: a browser reports a change of size, but not a move.
  const [widths, setWidths] = useState<Partial<Record<Value, number>>>({});
  const index = options.findIndex((option) => option.value === value);
  const x = options.slice(0, index).reduce((sum, option) => sum + (widths[option.value] ?? 0), 0);
  const width = widths[value];
  const strip = useRef<ScrollView>(null);
  const [room, setRoom] = useState(0);
  const animated = !useReducedMotion();

  // Where the tabs don't all fit, the chosen one may lie past the edge.
  useEffect(() => {
    if (!width || !room) return;
    strip.current?.scrollTo({ x: Math.max(0, x - (room - width) / 2), animated });
  }, [x, width, room, animated]);

  return (
    <Scroller
      ref={strip}
      horizontal
      onLayout={({ nativeEvent: { layout } }) => setRoom(layout.width)}
      tabIndex={undefined}
      style={styles.strip}
      contentContainerStyle={styles.grow}
    >
      <View
        role="tablist"
        aria-label={label}
        style={[styles.tabs, wraps && room > 0 && { width: room, flexWrap: "wrap" }]}
      >
        {options.map((option) => (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setWidths((known) => ({ ...known, [option.value]: layout.width }))
            }
            style={[styles.tab, !wide && styles.shared]}
          >
            <Text
              variant="button"
              tone={option.value === value ? "info" : "soft"}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {option.label}
            </Text>
            {!!option.count && (
              <CountBadge count={option.count} tone={option.value === value ? "info" : "quiet"} />
            )}
            {wraps && option.value === value && <View style={[styles.line, styles.whole]} />}
          </Tap>
        ))}
      </View>
      {!wraps && index >= 0 && !!width && <Underline x={x} width={width} />}
    </Scroller>
  );
}

function Underline({ x, width }: Pick<LayoutRectangle, "x" | "width">): ReactNode {
  const styles = useStyles();
  const translateX = useEased(x + (width - LINE_WIDTH) / 2);
  const scaleX = useEased(width / LINE_WIDTH);
  return <Animated.View style={[styles.line, { transform: [{ translateX }, { scaleX }] }]} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  tabs: { flexDirection: "row", flexGrow: 1, borderBottomWidth: 1, borderColor: colors.edge },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 46,
    paddingHorizontal: space.md,
    borderRadius: radius.badge,
    outlineOffset: -2,
  },
  // These tabs share what room is left, so less padding only shows where there is none.
  shared: { flexGrow: 1, minWidth: TARGET, paddingHorizontal: space.sm },
  whole: { width: "100%" },
  line: {
    position: "absolute",
    left: 0,
    bottom: 0,
    width: LINE_WIDTH,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.actionInk,
  },
}));

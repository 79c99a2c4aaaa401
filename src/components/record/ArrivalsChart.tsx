import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { SectionCard } from "@/src/components/SectionCard";
import { Text } from "@/src/components/Text";
import { makeStyles, useWide } from "@/src/theme";

export interface Bar {
  /** In full, for the summary and for screen readers. */
  name: string;
  /** Under the axis. Only some bars have one. */
  tick?: string;
  count: number;
}

const TALLEST_BAR = { phone: 112, wide: 200 };
const FIGURE_HEIGHT = 22;
const DIGIT_WIDTH = 8;

interface Props {
  title: string;
  /** Follows the total, such as "today". */
  period: string;
  bars: Bar[];
}

export function ArrivalsChart({ title, period, bars }: Props): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const wide = useWide();
  const total = bars.reduce((sum, { count }) => sum + count, 0);
  const most = Math.max(...bars.map(({ count }) => count));
  const busy = bars.filter(({ count }) => count > 0);
  const busiest = busy.find(({ count }) => count === most);
  // An empty chart folds down to its axis, unless it stands beside another.
  const tallest = wide ? TALLEST_BAR.wide : most && TALLEST_BAR.phone;
  const numbersFit = width / bars.length >= (String(most).length + 0.5) * DIGIT_WIDTH;
  const inWords = busy.map(({ name, count }) => `${name}: ${count}`).join(", ") || "none";
  const summary = busiest ? `${total} ${period} · busiest ${busiest.name}` : `None ${period}`;

  return (
    <SectionCard title={title} subtitle={summary}>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${inWords}`}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {bars.map((bar) => (
          <View key={bar.name} style={styles.column}>
            <View style={[styles.plot, { height: tallest + FIGURE_HEIGHT }]}>
              {bar.count > 0 && (numbersFit || bar === busiest) && (
                <Text variant="caption" maxFontSizeMultiplier={1} style={styles.figure}>
                  {bar.count}
                </Text>
              )}
              {bar.count > 0 && (
                <View style={[styles.bar, { height: (bar.count / most) * tallest }]} />
              )}
            </View>
            {!!bar.tick && (
              <Text variant="caption" tone="soft" maxFontSizeMultiplier={1.2} style={styles.figure}>
                {bar.tick}
              </Text>
            )}
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  chart: { flexDirection: "row", paddingHorizontal: space.sm },
  column: { flex: 1, alignItems: "center", gap: space.xs },
  plot: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colors.fieldEdge,
  },
  bar: {
    width: "68%",
    minHeight: 2,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.actionInk,
  },
  // Wider than its bar, and centred on it.
  figure: { width: 56, textAlign: "center" },
}));

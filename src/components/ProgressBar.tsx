import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, useTheme, type Tone } from "@/src/theme";

interface Props {
  /** For screen readers: "2 of 5 checked in". */
  label: string;
  value: number;
  total: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, total, tone = "info" }: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.round(value)}
      style={styles.bar}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.edge },
}));

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Instant, MINUTE, SECOND } from "@/domain/common/time";
import { TIME_TO_ANSWER } from "@/domain/walk-ins/rules";
import { Pill } from "@/src/components/Pill";
import { Text } from "@/src/components/Text";
import { useNow } from "@/src/hooks/time";

const NEARLY_UP = 5 * MINUTE;

/** "1:05". */
export function countdownText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Counts down a host's time to answer. Only its caller is drawn again each second. */
function useTimeLeft(until: Instant): { label: string; nearlyUp: boolean } {
  const now = useNow(SECOND);
  const left = Math.min(Date.parse(until) - now.getTime(), TIME_TO_ANSWER);
  const label = left > 0 ? `${countdownText(Math.ceil(left / SECOND))} left` : "Time is up";
  return { label, nearlyUp: left <= NEARLY_UP };
}

export function TimeLeft({ until }: { until: Instant }): ReactNode {
  const { label, nearlyUp } = useTimeLeft(until);
  return (
    <View role="timer">
      <Pill icon="timer-sand" tone={nearlyUp ? "danger" : "warn"} label={label} />
    </View>
  );
}

/** The countdown as words in a line. Its digits are of one width, so that the line stands still. */
export function TimeLeftText({ until }: { until: Instant }): ReactNode {
  const { label, nearlyUp } = useTimeLeft(until);
  return (
    <Text role="timer" variant="small" tone={nearlyUp ? "danger" : "soft"} style={styles.digits}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ["tabular-nums"] } });

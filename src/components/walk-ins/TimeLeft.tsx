import type { ReactNode } from "react";
import { View } from "react-native";
import { type Instant, MINUTE, SECOND } from "@/domain/common/time";
import { TIME_TO_ANSWER } from "@/domain/walk-ins/rules";
import { Pill } from "@/src/components/Pill";
import { useNow } from "@/src/hooks/time";

const NEARLY_UP = 5 * MINUTE;

/** "1:05". */
export function countdownText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** Counts down a host's time to answer. Only this pill is drawn again each second. */
export function TimeLeft({ until }: { until: Instant }): ReactNode {
  const now = useNow(SECOND);
  const left = Math.min(Date.parse(until) - now.getTime(), TIME_TO_ANSWER);
  return (
    <View role="timer">
      <Pill
        icon="timer-sand"
        tone={left > NEARLY_UP ? "warn" : "danger"}
        label={left > 0 ? `${countdownText(Math.ceil(left / SECOND))} left` : "Time is up"}
      />
    </View>
  );
}

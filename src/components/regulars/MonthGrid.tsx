import type { ReactNode } from "react";
import { View } from "react-native";
import { addLocalDays, type LocalDay } from "@/domain/common/time";
import { weekdayOf, WEEKDAYS } from "@/domain/regulars/schedule";
import { Text } from "@/src/components/Text";
import { makeStyles } from "@/src/theme";

interface Props {
  /** "2027-03". */
  month: string;
  marked: Set<LocalDay>;
  today: LocalDay;
}

const LONGEST_MONTH = 31;

/** A month with some days filled. The list beside it says the same, so screen readers skip this. */
export function MonthGrid({ month, marked, today }: Props): ReactNode {
  const styles = useStyles();
  const first = `${month}-01`;
  const days = Array.from({ length: LONGEST_MONTH }, (_, at) => addLocalDays(first, at));
  return (
    <View style={styles.grid} aria-hidden>
      {WEEKDAYS.map((name) => (
        <Text key={name} variant="caption" tone="soft" center style={styles.cell}>
          {name.slice(0, 1)}
        </Text>
      ))}
      {WEEKDAYS.slice(0, weekdayOf(first) - 1).map((name) => (
        <View key={`before ${name}`} style={styles.cell} />
      ))}
      {days
        .filter((day) => day.startsWith(month))
        .map((day, at) => (
          <View key={day} style={styles.cell}>
            <View
              style={[styles.day, day === today && styles.today, marked.has(day) && styles.marked]}
            >
              <Text
                variant={marked.has(day) ? "label" : "body"}
                tone={marked.has(day) ? "onFill" : "ink"}
                maxFontSizeMultiplier={1.4}
              >
                {at + 1}
              </Text>
            </View>
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.xs },
  cell: { width: "14.28%", alignItems: "center" },
  day: {
    minWidth: 34,
    minHeight: 34,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  today: { borderWidth: 2, borderColor: colors.actionInk },
  marked: { backgroundColor: colors.action },
}));

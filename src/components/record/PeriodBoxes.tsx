import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { periodProblem, type RecordFilter } from "@/domain/record/filter";
import { usualPeriods } from "@/domain/record/periods";
import { MomentBox } from "@/src/components/MomentBox";
import { PickMany } from "@/src/components/PickMany";
import { Row } from "@/src/components/Row";
import { useNow } from "@/src/hooks/time";

type Bounds = Pick<RecordFilter, "from" | "to">;

interface Props {
  zone: string;
  value: Bounds;
  onChange: (change: Bounds) => void;
}

export function PeriodBoxes({ zone, value, onChange }: Props): ReactNode {
  const periods = usualPeriods(useNow(), zone);
  const chosen = periods.filter(({ from, to }) => from === value.from && to === value.to);
  const box = (label: string, bound: keyof Bounds, error?: string): ReactNode => (
    <View style={styles.box}>
      <MomentBox
        clearable
        label={label}
        zone={zone}
        value={value[bound] ?? ""}
        error={error}
        onChange={(moment) => onChange({ [bound]: moment || undefined })}
      />
    </View>
  );
  return (
    <>
      <PickMany
        label="Usual periods"
        options={periods.map((period) => ({ value: period, label: period.label }))}
        value={chosen}
        onChange={(picked) => {
          const period = picked.find((one) => !chosen.includes(one));
          onChange({ from: period?.from, to: period?.to });
        }}
      />
      <Row wrap gap="md" style={styles.boxes}>
        {box("From", "from")}
        {box("To", "to", periodProblem(value))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  boxes: { alignItems: "flex-start" },
  box: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});

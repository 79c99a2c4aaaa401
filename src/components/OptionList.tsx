import type { ReactNode } from "react";
import { OptionRow, type Option } from "./OptionRow";
import { Stack } from "./Stack";

export interface PickOneProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio rows, for a filter's pane or for options that need a hint. */
export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: PickOneProps<Value>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label} gap="xs">
      {options.map(({ value: own, ...words }) => (
        <OptionRow
          key={String(own)}
          chosen={own === value}
          onPress={() => onChange(own)}
          {...words}
        />
      ))}
    </Stack>
  );
}

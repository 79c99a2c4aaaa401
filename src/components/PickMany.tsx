import type { ReactNode } from "react";
import { Chip } from "./Chip";
import type { Option } from "./OptionRow";
import { Row } from "./Row";

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: readonly Value[];
  /** Gets the chosen values in the order of the options. */
  onChange: (value: Value[]) => void;
}

export function PickMany<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  // As discs, the seven weekdays fit one row of a phone.
  const round = options.every((option) => option.label.length <= 3);

  function toggle(pressed: Value): void {
    onChange(
      options
        .map((option) => option.value)
        .filter((own) => value.includes(own) !== (own === pressed)),
    );
  }

  return (
    <Row wrap role="group" aria-label={label} style={round && { columnGap: 2 }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          round={round}
          aria-checked={value.includes(option.value)}
          chosen={value.includes(option.value)}
          label={option.label}
          icon={option.icon}
          disabled={option.disabled}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Row>
  );
}

import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { SwitchRow, type ToggleProps } from "@/src/components/SwitchRow";
import { useBinding, type Bound } from "./bind";

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...row
}: Bound<ToggleProps, Values, Output>): ReactNode {
  const { value, pick } = useBinding({ control, name, deps }, false);
  return <SwitchRow value={value} onChange={pick} {...row} />;
}

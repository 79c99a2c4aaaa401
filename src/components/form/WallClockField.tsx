import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { DateBox, type DateBoxProps } from "@/src/components/DateBox";
import { useBinding, type Bound } from "./bind";

/** Holds a day ("2027-01-07") or a time of day ("18:00"), by its mode. */
export function WallClockField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...box
}: Bound<DateBoxProps, Values, Output>): ReactNode {
  const { value, error, pick } = useBinding({ control, name, deps }, "");
  return <DateBox value={value} error={error} onChange={pick} {...box} />;
}

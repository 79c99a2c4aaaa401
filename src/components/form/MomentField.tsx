import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { MomentBox, type MomentBoxProps } from "@/src/components/MomentBox";
import { useBinding, type Bound } from "./bind";

/** Holds an ISO instant. */
export function MomentField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...box
}: Bound<MomentBoxProps, Values, Output>): ReactNode {
  const { value, error, pick } = useBinding({ control, name, deps }, "");
  return <MomentBox value={value} error={error} onChange={pick} {...box} />;
}

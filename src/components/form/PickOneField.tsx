import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Labelled, type FieldWords } from "@/src/components/Labelled";
import type { PickOneProps } from "@/src/components/OptionList";
import { PickOne } from "@/src/components/PickOne";
import { useBinding, type Bound } from "./bind";

export function PickOneField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  options,
  ...words
}: Bound<PickOneProps<string> & FieldWords, Values, Output>): ReactNode {
  const { value, error, pick } = useBinding({ control, name, deps }, "");
  return (
    <Labelled error={error} {...words}>
      <PickOne label={words.label} options={options} value={value} onChange={pick} />
    </Labelled>
  );
}

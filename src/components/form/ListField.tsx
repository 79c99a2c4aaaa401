import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { ListPicker, type ListPickerProps } from "@/src/components/ListPicker";
import { useBinding, type Bound } from "./bind";

export function ListField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  ...picker
}: Bound<ListPickerProps<string>, Values, Output>): ReactNode {
  const { value, error, pick } = useBinding({ control, name, deps }, "");
  return <ListPicker value={value} error={error} onChange={pick} {...picker} />;
}

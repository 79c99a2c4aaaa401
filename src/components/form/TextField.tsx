import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { TextBox, type TextBoxProps } from "@/src/components/TextBox";
import { useBinding, type Bound } from "./bind";

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  deps,
  onBlur,
  ...box
}: Bound<TextBoxProps, Values, Output>): ReactNode {
  const { value, error, change, touch, attach } = useBinding({ control, name, deps }, "");
  return (
    <TextBox
      ref={attach}
      value={value}
      error={error}
      onChange={change}
      onBlur={() => {
        touch();
        onBlur?.();
      }}
      {...box}
    />
  );
}

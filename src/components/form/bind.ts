import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from "react-hook-form";

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Other fields to check again when this one changes, as a start does its end. */
  deps?: FieldPath<Values>[];
}

/** A control's own props, with the form supplying its value and error. */
export type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, "value" | "onChange" | "error" | "ref">;

interface BoundField<Value> {
  value: Value;
  error: string | undefined;
  change: (value: Value) => void;
  touch: () => void;
  /** Changes and touches, since a picked value is finished at once. */
  pick: (value: Value) => void;
  attach: RefCallBack;
}

/** Subscribes to one field, so that a keystroke renders that field alone. */
export function useBinding<Value, Values extends FieldValues, Output>(
  { control, name, deps }: Binding<Values, Output>,
  blank: Value,
): BoundField<Value> {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name, rules: { deps } });
  return {
    value: (value as Value | null | undefined) ?? blank,
    error: fieldState.error?.message,
    change: onChange,
    touch: onBlur,
    pick(picked) {
      onChange(picked);
      onBlur();
    },
    attach: ref,
  };
}

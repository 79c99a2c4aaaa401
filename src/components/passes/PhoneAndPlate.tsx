import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { ButtonRow } from "@/src/components/ButtonRow";
import { TextField } from "@/src/components/form/TextField";

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  phone: FieldPath<Values>;
  plate: FieldPath<Values>;
  /** Tells one visitor's fields from the next for a screen reader, as in "visitor 2". */
  who?: string;
}

/** A visitor's two optional details, side by side. */
export function PhoneAndPlate<Values extends FieldValues>({
  control,
  phone,
  plate,
  who,
}: Props<Values>): ReactNode {
  const of = who ? ` of ${who}` : "";
  return (
    <ButtonRow>
      <TextField
        control={control}
        name={phone}
        kind="phone"
        autoComplete="off"
        label="Phone"
        aria-label={`Phone${of}`}
        optional
      />
      <TextField
        control={control}
        name={plate}
        kind="code"
        label="Plate"
        aria-label={`Plate${of}`}
        optional
      />
    </ButtonRow>
  );
}

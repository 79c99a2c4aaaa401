import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TextField } from "@/src/components/form/TextField";
import { space } from "@/src/theme";

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  phone: FieldPath<Values>;
  plate: FieldPath<Values>;
  /** Tells one visitor's fields from the next for a screen reader, as in "visitor 2". */
  who?: string;
}

/** A visitor's two optional details, side by side where a whole number and plate still fit. */
export function PhoneAndPlate<Values extends FieldValues>({
  control,
  phone,
  plate,
  who,
}: Props<Values>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const of = who ? ` of ${who}` : "";
  return (
    <View style={styles.row}>
      <View style={[styles.field, { flexBasis: 176 * fontScale }]}>
        <TextField
          control={control}
          name={phone}
          kind="phone"
          autoComplete="off"
          label="Phone"
          aria-label={`Phone${of}`}
          placeholder="Optional"
        />
      </View>
      <View style={[styles.field, { flexBasis: 139 * fontScale }]}>
        <TextField
          control={control}
          name={plate}
          kind="code"
          label="Vehicle plate"
          aria-label={`Vehicle plate${of}`}
          placeholder="Optional"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactNode } from "react";
import { Platform, type TextInputProps } from "react-native";
import { TextField } from "@/src/components/form/TextField";
import type { ProfileForm } from "@/src/hooks/accounts";

/** Browsers and phones have no word for a city in common, and the types know only the phones'. */
const CITY = Platform.select<string>({
  web: "address-level2",
  default: "postal-address-locality",
}) as TextInputProps["autoComplete"];

interface Props {
  form: ProfileForm;
}

export function ContactFields({ form: { control, submit } }: Props): ReactNode {
  const shared = { control, onSubmit: submit };
  return (
    <>
      <TextField {...shared} name="fullName" label="Full name" kind="name" autoComplete="name" />
      <TextField
        {...shared}
        optional
        name="phone"
        label="Phone"
        kind="phone"
        hint="With its country code, like +44 7400 123456"
      />
      <TextField {...shared} optional name="contactEmail" label="Contact e-mail" kind="email" />
    </>
  );
}

export function AddressFields({ form: { control, submit } }: Props): ReactNode {
  const shared = { control, onSubmit: submit, optional: true, kind: "name" } as const;
  return (
    <>
      <TextField {...shared} name="address.unit" label="Unit" autoComplete="address-line2" />
      <TextField {...shared} name="address.street" label="Street" autoComplete="address-line1" />
      <TextField {...shared} name="address.city" label="City" autoComplete={CITY} />
    </>
  );
}

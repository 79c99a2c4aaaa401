import type { ReactNode } from "react";
import { Platform, type TextInputProps } from "react-native";
import { CardGrid } from "@/src/components/CardGrid";
import { TextField } from "@/src/components/form/TextField";
import { SectionCard } from "@/src/components/SectionCard";
import type { ProfileForm } from "@/src/hooks/accounts";

/** Browsers and phones have no word for a city in common, and the types know only the phones'. */
const CITY = Platform.select<string>({
  web: "address-level2",
  default: "postal-address-locality",
}) as TextInputProps["autoComplete"];

export function ProfileFields({ form: { control, submit } }: { form: ProfileForm }): ReactNode {
  const field = { control, onSubmit: submit };
  const place = { ...field, optional: true, kind: "name" } as const;
  return (
    <CardGrid even maxColumns={2}>
      <SectionCard
        icon="account-outline"
        title="Contact"
        subtitle="Guards see your name. Admins see all of it."
      >
        <TextField {...field} name="fullName" label="Full name" kind="name" autoComplete="name" />
        <TextField
          {...field}
          optional
          name="phone"
          label="Phone"
          kind="phone"
          placeholder="+44 7400 123456"
          hint="A guard can call it while a visitor waits for you."
        />
        <TextField {...field} optional name="contactEmail" label="Contact e-mail" kind="email" />
      </SectionCard>
      <SectionCard
        icon="home-outline"
        title="Address"
        subtitle="A pass shows the unit that an admin approved."
      >
        <TextField {...place} name="address.unit" label="Unit" autoComplete="address-line2" />
        <TextField {...place} name="address.street" label="Street" autoComplete="address-line1" />
        <TextField {...place} name="address.city" label="City" autoComplete={CITY} />
      </SectionCard>
    </CardGrid>
  );
}

import { type ReactNode, useMemo } from "react";
import { type Control, useWatch } from "react-hook-form";
import type { InferType } from "yup";
import type { settingsSchema } from "@/domain/communities/schemas";
import { CardGrid } from "@/src/components/CardGrid";
import { ListField } from "@/src/components/form/ListField";
import { SwitchField } from "@/src/components/form/SwitchField";
import { TextField } from "@/src/components/form/TextField";
import { SectionCard } from "@/src/components/SectionCard";
import { useTimeZones } from "@/src/hooks/communities";

export function CommunityFields({
  control,
}: {
  control: Control<InferType<typeof settingsSchema>>;
}): ReactNode {
  const zones = useTimeZones(useWatch({ control, name: "timeZone" }));
  const options = useMemo(
    () =>
      zones.map(({ name, countryName }) => ({
        value: name,
        label: name.replace(/_/g, " "),
        hint: countryName,
      })),
    [zones],
  );
  return (
    <CardGrid maxColumns={2}>
      <SectionCard title="Details" icon="home-city-outline">
        <TextField
          control={control}
          name="name"
          label="Name"
          kind="name"
          placeholder="Palm Grove Estate"
        />
        <TextField
          control={control}
          name="address"
          label="Address"
          autoCapitalize="words"
          hint="Visitors see it on their passes."
        />
        <ListField
          control={control}
          name="timeZone"
          label="Time zone"
          options={options}
          hint="Search by a large city or by country."
        />
      </SectionCard>
      <SectionCard title="Rules for passes" icon="boom-gate-outline">
        <SwitchField
          control={control}
          name="requiresPassApproval"
          label="Passes need approval"
          hint="An admin approves each new pass. Existing passes stay as they are."
        />
        <SwitchField
          control={control}
          name="allowsReentry"
          label="Allow re-entry"
          hint="A visitor who checked out can come in again while the pass is valid."
        />
      </SectionCard>
    </CardGrid>
  );
}

import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { PURPOSE_SUGGESTIONS } from "@/domain/passes/presets";
import type { PassDraft } from "@/domain/passes/schemas";
import { VISIT_TYPES } from "@/domain/passes/types";
import { VISIT_TYPE_LABELS } from "@/domain/passes/wording";
import { PickOneField } from "@/src/components/form/PickOneField";
import { TextField } from "@/src/components/form/TextField";
import { Stack } from "@/src/components/Stack";
import { Suggestions } from "@/src/components/Suggestions";

const OPTIONS = VISIT_TYPES.map((value) => ({ value, label: VISIT_TYPE_LABELS[value] }));
const AS_IF_TYPED = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

/** `visitType` and `purpose` of the form that a `FormProvider` gives. */
export function VisitFields(): ReactNode {
  const { control, setValue } = useFormContext<Pick<PassDraft, "visitType" | "purpose">>();
  const [visitType, purpose] = useWatch({ control, name: ["visitType", "purpose"] });
  return (
    <>
      <PickOneField control={control} name="visitType" label="Visit type" options={OPTIONS} />
      <Stack gap="sm">
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          placeholder="Type one, or pick below"
          enterKeyHint="done"
        />
        <Suggestions
          items={PURPOSE_SUGGESTIONS[visitType]}
          chosen={purpose}
          onPick={(picked) => setValue("purpose", picked, AS_IF_TYPED)}
        />
      </Stack>
    </>
  );
}

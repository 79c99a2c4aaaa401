import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { PURPOSE_SUGGESTIONS } from "@/domain/passes/presets";
import type { PassDraft } from "@/domain/passes/schemas";
import { VISIT_TYPES, type VisitType } from "@/domain/passes/types";
import { VISIT_TYPE_LABELS } from "@/domain/passes/wording";
import { useBinding } from "@/src/components/form/bind";
import { TextField } from "@/src/components/form/TextField";
import { PickOne } from "@/src/components/PickOne";
import { SectionCard } from "@/src/components/SectionCard";
import { Stack } from "@/src/components/Stack";
import { Suggestions } from "@/src/components/Suggestions";

const OPTIONS = VISIT_TYPES.map((value) => ({ value, label: VISIT_TYPE_LABELS[value] }));
const AS_IF_TYPED = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

/** `visitType` and `purpose` of the form that a `FormProvider` gives. */
export function VisitSection(): ReactNode {
  const { control, setValue } = useFormContext<Pick<PassDraft, "visitType" | "purpose">>();
  const type = useBinding({ control, name: "visitType" }, "guest" as VisitType);
  const purpose = useWatch({ control, name: "purpose" });
  return (
    <SectionCard title="Visit type" icon="tag-outline">
      <PickOne label="Visit type" options={OPTIONS} value={type.value} onChange={type.pick} />
      <Stack gap="sm">
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          placeholder="Type or pick one"
          enterKeyHint="done"
        />
        <Suggestions
          items={PURPOSE_SUGGESTIONS[type.value]}
          chosen={purpose}
          onPick={(picked) => setValue("purpose", picked, AS_IF_TYPED)}
        />
      </Stack>
    </SectionCard>
  );
}

import { type ReactNode, useMemo } from "react";
import { FormProvider } from "react-hook-form";
import type { Community } from "@/domain/communities/types";
import type { RegularDraft } from "@/domain/regulars/schemas";
import { CardGrid } from "@/src/components/CardGrid";
import { FormFooter } from "@/src/components/form/FormFooter";
import { Notice } from "@/src/components/Notice";
import { VisitSection } from "@/src/components/passes/VisitSection";
import { Screen } from "@/src/components/Screen";
import { Stack } from "@/src/components/Stack";
import { useAppForm } from "@/src/hooks/form";
import { useWide } from "@/src/theme";
import { regularFormSchema } from "@/src/validations/regulars";
import { PersonSection } from "./PersonSection";
import { ScheduleSection } from "./ScheduleSection";

interface Props {
  draft: RegularDraft;
  community: Community;
  submitLabel: string;
  onSave: (draft: RegularDraft) => Promise<void>;
  onCancel: () => void;
}

export function RegularForm({ draft, community, submitLabel, onSave, onCancel }: Props): ReactNode {
  const { timeZone, country, requiresPassApproval } = community;
  const schema = useMemo(() => regularFormSchema(timeZone), [timeZone]);
  const form = useAppForm({ schema, defaultValues: draft, context: { country } });
  const { errors, isSubmitting } = form.formState;
  // In one column the purpose comes last, so that the way to it leads past the days and hours.
  const wide = useWide();
  return (
    <Screen
      footer={
        <FormFooter
          submitLabel={submitLabel}
          onSubmit={form.submit(onSave)}
          onCancel={onCancel}
          loading={isSubmitting}
          // Until an error shows, a press leads to what is missing, which may be out of sight.
          disabled={Object.keys(errors).length > 0}
        />
      }
    >
      <FormProvider {...form}>
        <CardGrid maxColumns={2}>
          <Stack gap="cards">
            <PersonSection />
            {wide && <VisitSection />}
          </Stack>
          <Stack gap="cards">
            <ScheduleSection community={community} />
            {!wide && <VisitSection />}
            {requiresPassApproval && (
              <Notice message="An admin approves a regular once, and again after each edit." />
            )}
          </Stack>
        </CardGrid>
      </FormProvider>
    </Screen>
  );
}

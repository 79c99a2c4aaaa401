import { type ReactNode, useEffect, useState } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import type { Community } from "@/domain/communities/types";
import type { PassDraft } from "@/domain/passes/schemas";
import { CardGrid } from "@/src/components/CardGrid";
import { FormFooter } from "@/src/components/form/FormFooter";
import { Screen } from "@/src/components/Screen";
import { Stack } from "@/src/components/Stack";
import { type AppForm, useAppForm } from "@/src/hooks/form";
import { passFormSchema, type PassValues } from "@/src/validations/passes";
import { ChangeCommunity } from "./ChangeCommunity";
import { VisitorsSection } from "./VisitorsSection";
import { VisitSection } from "./VisitSection";
import { WindowSection } from "./WindowSection";

const WORDS = {
  new: { submit: "Create pass", approval: "An admin must approve this pass" },
  edit: { submit: "Save changes", approval: "An admin must approve each edit" },
};

interface Props {
  mode: keyof typeof WORDS;
  draft: PassDraft;
  community: Community;
  /** The communities to choose from. An edit has no choice. */
  choices?: Community[];
  /** `fromNow` says that the user left the start to the clock. */
  onSave: (values: PassValues, fromNow: boolean) => Promise<void>;
  onCancel: () => void;
}

export function PassForm({
  mode,
  draft,
  community: first,
  choices = [],
  onSave,
  onCancel,
}: Props): ReactNode {
  const [communityId, setCommunityId] = useState(first.id);
  const community = choices.find(({ id }) => id === communityId) ?? first;
  const [schema] = useState(() => passFormSchema(mode === "edit" ? draft.startAt : undefined));
  const form = useAppForm({
    schema,
    defaultValues: { ...draft, communityId },
    context: { country: community.country },
  });

  // A phone typed the local way may read differently in another community's country.
  const { getValues, trigger } = form;
  useEffect(() => {
    void trigger(getValues("visitors").map((_, at) => `visitors.${at}.phone` as const));
  }, [community.country, getValues, trigger]);

  function chooseCommunity(id: string): void {
    setCommunityId(id);
    form.setValue("communityId", id);
  }

  const who = (
    <Stack key="who">
      <VisitorsSection form={form} />
    </Stack>
  );
  // The purpose comes last, so that the way to it leads past the place and the times.
  const visit = (
    <Stack key="visit" gap="cards">
      <FormProvider {...form}>
        <WindowSection
          community={community}
          approval={WORDS[mode].approval}
          fromNow={mode === "new"}
          right={
            choices.length > 1 && (
              <ChangeCommunity choices={choices} value={communityId} onChange={chooseCommunity} />
            )
          }
        />
        <VisitSection />
      </FormProvider>
    </Stack>
  );
  // Several visitors, already filled in, would push the times out of sight.
  const sections = draft.visitors.length > 1 ? [visit, who] : [who, visit];
  return (
    <Screen
      footer={<Footer form={form} label={WORDS[mode].submit} onSave={onSave} onCancel={onCancel} />}
    >
      <CardGrid maxColumns={2}>{sections}</CardGrid>
    </Screen>
  );
}

type FooterProps = Pick<Props, "onSave" | "onCancel"> & {
  form: AppForm<PassValues>;
  label: string;
};

/** On its own, so that a change of validity doesn't render twenty visitors again. */
function Footer({ form, label, onSave, onCancel }: FooterProps): ReactNode {
  const { isValid, isSubmitting } = useFormState({ control: form.control });
  return (
    <FormFooter
      submitLabel={label}
      onSubmit={form.submit((values) => onSave(values, !form.getFieldState("startAt").isTouched))}
      onCancel={onCancel}
      loading={isSubmitting}
      disabled={!isValid}
    />
  );
}

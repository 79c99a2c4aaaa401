import { type ReactNode, useMemo, useState } from "react";
import { FormProvider } from "react-hook-form";
import { countOf } from "@/domain/common/text";
import type { Community } from "@/domain/communities/types";
import type { GuestList, ListedGuest } from "@/domain/parties/guest-list";
import { type PartyDraft, partyWindow, splitGuests } from "@/domain/parties/party";
import { CardGrid } from "@/src/components/CardGrid";
import { FormFooter } from "@/src/components/form/FormFooter";
import { Notice } from "@/src/components/Notice";
import { VisitSection } from "@/src/components/passes/VisitSection";
import { WindowSection } from "@/src/components/passes/WindowSection";
import { Screen } from "@/src/components/Screen";
import { SectionTitle } from "@/src/components/SectionTitle";
import { Stack } from "@/src/components/Stack";
import { useAppForm } from "@/src/hooks/form";
import { useWide } from "@/src/theme";
import { guestProblems, partyFormSchema } from "@/src/validations/parties";
import { GuestReview } from "./GuestReview";
import { PasteGuests } from "./PasteGuests";

interface Props {
  community: Community;
  onSave: (party: PartyDraft) => Promise<void>;
  onCancel: () => void;
}

/** Two steps: paste the list, then check it and say when. */
export function PartyForm({ community, onSave, onCancel }: Props): ReactNode {
  const { id: communityId, country } = community;
  const [window] = useState(() => partyWindow(new Date()));
  const form = useAppForm({
    schema: partyFormSchema,
    defaultValues: { communityId, list: "", visitType: "guest", purpose: "Party", ...window },
  });
  const { isValid, isSubmitting } = form.formState;
  const [pasting, setPasting] = useState(true);
  const [read, setRead] = useState({ text: "", skipped: [] as string[] });
  const [guests, setGuests] = useState<ListedGuest[]>([]);
  const problems = useMemo(() => guestProblems(guests, country), [guests, country]);
  const wide = useWide();

  function take(list: GuestList): void {
    const text = form.getValues("list");
    // A look back at the same text keeps what was corrected since.
    if (text !== read.text) setGuests(list.guests);
    setRead({ text, skipped: list.skipped });
    setPasting(false);
  }

  const when = (
    <WindowSection
      community={community}
      approval="An admin must approve each pass"
      fromNow={false}
    />
  );
  const footer = (
    <FormFooter
      submitLabel={`Create ${countOf(splitGuests(guests).length, "pass", "passes")}`}
      onSubmit={form.submit(({ list, ...visit }) =>
        onSave({ ...visit, visitors: guests.map(({ note, ...guest }) => guest) }),
      )}
      cancelLabel="Back to list"
      onCancel={() => setPasting(true)}
      loading={isSubmitting}
      disabled={!isValid || guests.length === 0 || problems.some(Boolean)}
    />
  );

  return (
    <FormProvider {...form}>
      {pasting ? (
        <PasteGuests onRead={take} onCancel={onCancel} />
      ) : (
        <Screen footer={footer}>
          <SectionTitle
            large
            title={countOf(guests.length, "guest")}
            subtitle="Say when, and check the list"
          />
          <CardGrid maxColumns={2}>
            <Stack gap="cards">
              {!wide && when}
              {read.skipped.length > 0 && (
                <Notice title="Not read as guests" message={read.skipped.join("\n")} />
              )}
              <GuestReview
                guests={guests}
                problems={problems}
                country={country}
                onChange={setGuests}
              />
            </Stack>
            <Stack gap="cards">
              {wide && when}
              <VisitSection />
            </Stack>
          </CardGrid>
        </Screen>
      )}
    </FormProvider>
  );
}

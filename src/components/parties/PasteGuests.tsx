import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { type GuestList, readGuestList } from "@/domain/parties/guest-list";
import { MOST_GUESTS } from "@/domain/parties/party";
import { MOST_VISITORS } from "@/domain/passes/schemas";
import { FormFooter } from "@/src/components/form/FormFooter";
import { TextField } from "@/src/components/form/TextField";
import { Screen } from "@/src/components/Screen";
import { SectionCard } from "@/src/components/SectionCard";
import { useWide } from "@/src/theme";
import type { PartyValues } from "@/src/validations/parties";

const LONGEST_LIST = 60_000;
const AT_MOST = `A party holds at most ${MOST_GUESTS} guests`;

export function PasteGuests(props: {
  onRead: (list: GuestList) => void;
  onCancel: () => void;
}): ReactNode {
  const { control, getValues, setError } = useFormContext<PartyValues>();
  const wide = useWide();

  function read(): void {
    const refuse = (message: string): void => setError("list", { message });
    const text = getValues("list");
    if (text.length > LONGEST_LIST) return refuse(`${AT_MOST}, and this is far longer than that`);
    const list = readGuestList(text);
    const count = list.guests.length;
    if (count === 0) return refuse("Paste or type at least one name");
    if (count > MOST_GUESTS) return refuse(`${AT_MOST}, and this list has ${count}`);
    props.onRead(list);
  }

  return (
    <Screen
      width="narrow"
      footer={<FormFooter submitLabel="Read list" onSubmit={read} onCancel={props.onCancel} />}
    >
      <SectionCard
        title="Paste your guest list"
        subtitle="From a chat, a note or a spreadsheet. You check it before anything is made."
        icon="account-group-outline"
      >
        <TextField
          control={control}
          name="list"
          label="Guest list"
          hint={`Up to ${MOST_GUESTS} guests. Every ${MOST_VISITORS} share one pass.`}
          placeholder={"1. Ana Cruz\n2. Ben Okoro, +44 7400 123456\n3. Mei Lin"}
          multiline
          // Short on a phone, so that an error beneath it is not behind the keyboard.
          lines={wide ? 12 : 6}
          autoFocus
        />
      </SectionCard>
    </Screen>
  );
}

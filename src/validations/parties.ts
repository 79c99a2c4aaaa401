import type { InferType } from "yup";
import { readInput } from "@/domain/api/input";
import { Refusal } from "@/domain/api/refusal";
import { exactText } from "@/domain/common/fields";
import type { ListedGuest } from "@/domain/parties/guest-list";
import { partySchema } from "@/domain/parties/party";

/** The pasted text is part of the form, so that leaving asks before it is lost. */
export const partyFormSchema = partySchema
  .omit(["visitors"])
  .shape({ list: exactText().defined() });

export type PartyValues = InferType<typeof partyFormSchema>;

const guestsSchema = partySchema.pick(["visitors"]);

/** For each guest, what the server would refuse them for. */
export function guestProblems(
  guests: ListedGuest[],
  country: string | null,
): (string | undefined)[] {
  try {
    readInput(guestsSchema, { visitors: guests }, { country });
    return [];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const problems = Object.entries(error.fields ?? {});
    return guests.map(
      (_, at) => problems.find(([path]) => path.startsWith(`visitors[${at}]`))?.[1],
    );
  }
}

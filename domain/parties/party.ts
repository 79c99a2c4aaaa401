import { type InferType, ValidationError } from "yup";
import { list } from "@/domain/common/fields";
import { HOUR } from "@/domain/common/time";
import { windowFromNow } from "@/domain/passes/presets";
import type { PassWindow } from "@/domain/passes/window";
import {
  MOST_VISITORS,
  newPassSchema,
  repeatedNames,
  visitorSchema,
} from "@/domain/passes/schemas";

export const MOST_GUESTS = 200;
export const REPEATED_GUEST = "This name is already on the list";

export const partySchema = newPassSchema.omit(["visitors"]).shape({
  visitors: list(visitorSchema, MOST_GUESTS, `A party holds at most ${MOST_GUESTS} guests`)
    .required("Add at least one guest")
    .min(1, "Add at least one guest")
    .test("unique", (guests: ({ name?: unknown } | null)[] | undefined, test) => {
      const names = (guests ?? []).map((guest) =>
        typeof guest?.name === "string" ? guest.name : "",
      );
      const problems = repeatedNames(names).map((at) =>
        test.createError({ path: `${test.path}[${at}].name`, message: REPEATED_GUEST }),
      );
      return problems.length === 0 || new ValidationError(problems);
    }),
});

export type PartyDraft = InferType<typeof partySchema>;

/** The guests of each pass. The list's order is kept, since families stand together in it. */
export function splitGuests<Guest>(guests: Guest[]): Guest[][] {
  return Array.from({ length: Math.ceil(guests.length / MOST_VISITORS) }, (_, pass) =>
    guests.slice(pass * MOST_VISITORS, (pass + 1) * MOST_VISITORS),
  );
}

/** Six hours, from the next full one. */
export function partyWindow(now: Date): PassWindow {
  return windowFromNow(new Date((Math.floor(now.getTime() / HOUR) + 1) * HOUR), 6 * HOUR);
}

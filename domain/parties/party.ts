import type { InferType } from "yup";
import { HOUR } from "@/domain/common/time";
import { windowFromNow } from "@/domain/passes/presets";
import type { PassWindow } from "@/domain/passes/window";
import { MOST_VISITORS, newPassSchema, visitorList } from "@/domain/passes/schemas";

export const MOST_GUESTS = 200;
export const REPEATED_GUEST = "This name is already on the list";

export const partySchema = newPassSchema.omit(["visitors"]).shape({
  visitors: visitorList(MOST_GUESTS, `A party holds at most ${MOST_GUESTS} guests`, REPEATED_GUEST),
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

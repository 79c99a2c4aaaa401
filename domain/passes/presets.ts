import { searchTerms } from "@/domain/common/search";
import { nameKey, searchWords } from "@/domain/common/text";
import { HOUR, later, MINUTE, toInstant } from "@/domain/common/time";
import type { PassDraft } from "./schemas";
import type { Guest, Pass, VisitType } from "./types";
import type { PassWindow } from "./window";

const USUAL_LENGTH = 4 * HOUR;
const ERRAND_LENGTH = 2 * HOUR;
const MOST_PAST_VISITORS = 300;
const MOST_SUGGESTIONS = 5;

export const BLANK_VISITOR = { name: "", phone: null, vehiclePlate: null };

/** Visits by somebody whose name the host doesn't know. The guard finds them by unit. */
export const ERRANDS = {
  delivery: { purpose: "Delivery", visitorName: "Delivery driver" },
  taxi: { purpose: "Taxi", visitorName: "Taxi driver" },
};
export type Errand = keyof typeof ERRANDS;

export const PURPOSE_SUGGESTIONS: Record<VisitType, string[]> = {
  guest: ["Visit", "Dinner", "Staying over", "Play date"],
  employee: ["Work", "Cleaning", "Childcare", "Gardening"],
  service: ["Repair", "Delivery", "Installation", "Moving"],
  other: ["Meeting", "Viewing", "Pick-up", "Lesson"],
};

/** From the present minute. */
export function windowFromNow(now: Date, length = USUAL_LENGTH): PassWindow {
  const start = now.getTime() - (now.getTime() % MINUTE);
  return { startAt: toInstant(start), endAt: toInstant(later(start, length)) };
}

export function blankDraft(now: Date): PassDraft {
  return { visitType: "guest", purpose: "", visitors: [BLANK_VISITOR], ...windowFromNow(now) };
}

export function errandDraft(errand: Errand, now: Date): PassDraft {
  const { purpose, visitorName } = ERRANDS[errand];
  const visitors = [{ name: visitorName }];
  return { visitType: "service", purpose, visitors, ...windowFromNow(now, ERRAND_LENGTH) };
}

export type PastVisitor = Omit<Guest, "id">;

function withoutId({ name, phone, vehiclePlate }: Guest): PastVisitor {
  return { name, phone, vehiclePlate };
}

/** What the host said of a pass. */
export function draftOf({ visitType, purpose, startAt, endAt, visitors }: Pass): PassDraft {
  return { visitType, purpose, startAt, endAt, visitors: visitors.map(withoutId) };
}

/** The same visit from now, and as long. A walk-in's window was only the time to answer it. */
export function repeatDraft(pass: Pass, now: Date): PassDraft {
  const length = Date.parse(pass.endAt) - Date.parse(pass.startAt);
  return {
    ...draftOf(pass),
    ...windowFromNow(now, pass.origin === "walk_in" ? USUAL_LENGTH : Math.max(length, HOUR)),
  };
}

/** Each person once, as they were last invited. `guests` come newest first. */
export function pastVisitors(guests: Guest[]): PastVisitor[] {
  const seen = new Set(Object.values(ERRANDS).map(({ visitorName }) => nameKey(visitorName)));
  const people: PastVisitor[] = [];
  for (const guest of guests) {
    const key = nameKey(guest.name);
    if (!seen.has(key)) people.push(withoutId(guest));
    seen.add(key);
  }
  return people.slice(0, MOST_PAST_VISITORS);
}

/** Offers the past visitors who fit what is typed and aren't on the pass. A whole name gets none. */
export function visitorSuggester(
  people: PastVisitor[],
): (typed: string, onPass: string[]) => PastVisitor[] {
  const known = people.map((person) => ({
    person,
    key: nameKey(person.name),
    terms: searchTerms({ texts: [person.name] }),
  }));
  return (typed, onPass) => {
    const [whole, words, taken] = [nameKey(typed), searchWords(typed), onPass.map(nameKey)];
    if (known.some(({ key }) => key === whole)) return [];
    return known
      .filter(({ key }) => !taken.includes(key))
      .filter(({ terms }) => words.every((word) => terms.some((term) => term.startsWith(word))))
      .slice(0, MOST_SUGGESTIONS)
      .map(({ person }) => person);
  };
}

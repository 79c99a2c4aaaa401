import { searchWords } from "@/domain/common/text";
import { unitKey } from "@/domain/common/units";

const TITLES = new Set(
  "mr mrs ms miss mx dr prof sir rev pastor chief engr barr alhaji alhaja hon shri smt".split(" "),
);

function nameParts(name: string): string[] {
  const words = searchWords(name.replace(/['’]/g, ""));
  return words.filter((word, index) => !(TITLES.has(word) && index < words.length - 1));
}

const isInitialOf = (initial: string, word: string): boolean =>
  initial.length === 1 && word.startsWith(initial);

/**
 * Whether two names are plainly one person's. Order, accents, titles, middle names and initials
 * may differ. One shared word is never enough: a family shares its surname.
 */
export function namesAlike(one: string, other: string): boolean {
  const [fewer = [], more = []] = [nameParts(one), nameParts(other)].sort(
    (a, b) => a.length - b.length,
  );
  if (fewer.length === 0) return false;
  if (fewer.join("") === more.join("")) return true;

  const spare = [...more];
  const take = (fits: (word: string) => boolean): boolean => {
    const index = spare.findIndex(fits);
    return index >= 0 && spare.splice(index, 1).length > 0;
  };
  const unmatched = fewer.filter((part) => part.length === 1 || !take((word) => word === part));
  return (
    fewer.length >= 2 &&
    unmatched.length < fewer.length &&
    unmatched.every((part) => take((word) => isInitialOf(part, word) || isInitialOf(word, part)))
  );
}

/** The same for one name in one unit, however either is spaced, cased or ordered. */
export function personKey(person: { unitLabel: string; fullName: string }): string {
  return `${unitKey(person.unitLabel)}/${searchWords(person.fullName).sort().join(" ")}`;
}

/** Whether someone accepted an invitation that was made out to another name. */
export function isUnlikeRoster(request: { fullName: string; invitedAs: string | null }): boolean {
  return !!request.invitedAs && !namesAlike(request.invitedAs, request.fullName);
}

import { searchWords } from "./text";

function unitKey(label: string): string {
  return searchWords(label)
    .flatMap((word) => word.match(/\d+|\D+/g) ?? [])
    .join(" ");
}

/** "B-12" is "b12", but "1-12" is not "11-2". People with no unit share none. */
export function isSameUnit(one: string, other: string): boolean {
  const key = unitKey(one);
  return key !== "" && key === unitKey(other);
}

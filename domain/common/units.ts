import { searchWords } from "./text";

/** Two labels with one key name the same unit: "B-12" is "b12", but "1-12" is not "11-2". */
export function unitKey(label: string): string {
  const words = searchWords(label).join(" ");
  return words.match(/\d+|[^\d ]+/g)?.join(" ") ?? "";
}

/** People with no unit share none. */
export function isSameUnit(one: string, other: string): boolean {
  const key = unitKey(one);
  return key !== "" && key === unitKey(other);
}

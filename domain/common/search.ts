import { compactKey, searchWords } from "./text";

/** What a thing can be found by. */
export interface Searchable {
  /** Names and units. Each word matches by its start, in any order. */
  texts: (string | null | undefined)[];
  /** Plates match by any part. */
  plates?: (string | null | undefined)[];
}

/** Every string whose start a query word may match. */
export function searchTerms({ texts, plates = [] }: Searchable): string[] {
  const terms = new Set<string>();
  for (const text of texts) {
    const words = searchWords(text ?? "");
    words.forEach((word, index) => {
      // Run together with what follows, so that "obrien" finds O'Brien and "b12" finds B-12.
      terms.add(words.slice(index, index + 3).join(""));
      // Split between letters and digits, so that "b 12" finds B12.
      for (const run of word.match(/\d+|\D+/g)?.slice(1) ?? []) terms.add(run);
    });
  }
  for (const plate of plates) {
    const key = compactKey(plate ?? "");
    for (let start = 0; start < key.length; start++) terms.add(key.slice(start));
  }
  return [...terms];
}

/** A test for things that hold every word of the query. An empty query matches nothing. */
export function searchFor(query: string): (thing: Searchable) => boolean {
  const words = searchWords(query);
  return (thing) => {
    if (words.length === 0) return false;
    const terms = searchTerms(thing);
    return words.every((word) => terms.some((term) => term.startsWith(word)));
  };
}

import Fuse from "fuse.js/basic";
import { searchTerms } from "@/domain/common/search";
import { searchWords } from "@/domain/common/text";

interface Visited {
  visitors: readonly { name: string }[];
}

/** A match starts where the term does, and may have one wrong letter in five. */
const FUSE_OPTIONS = { isCaseSensitive: true, shouldSort: false, distance: 0, threshold: 0.2 };

/** A visitor outlives each index that holds them, so a new page costs only its own names. */
const knownTerms = new WeakMap<object, string[]>();

function termsOf(visitor: { name: string }): string[] {
  const terms = knownTerms.get(visitor) ?? searchTerms({ texts: [visitor.name] });
  knownTerms.set(visitor, terms);
  return terms;
}

/**
 * Makes a search by visitor name over passes in memory. It finds what the server's search does,
 * and forgives a slip in a word that matches nothing as typed. Fuse's time grows with what it is
 * given, so it gets each term once, and only those with the typed word's first letter.
 */
export function indexByVisitor<Pass extends Visited>(passes: Pass[]): (query: string) => Pass[] {
  const byInitial = new Map<string, Set<string>>();
  for (const term of passes.flatMap((pass) => pass.visitors.flatMap(termsOf))) {
    const initial = term.charAt(0);
    byInitial.set(initial, (byInitial.get(initial) ?? new Set<string>()).add(term));
  }

  function termsLike(word: string): Set<string> {
    const fuse = new Fuse([...(byInitial.get(word.charAt(0)) ?? [])], FUSE_OPTIONS);
    const near = fuse.search(word).map(({ item }) => item);
    const exact = near.filter((term) => term.startsWith(word));
    return new Set(exact.length > 0 ? exact : near);
  }

  return (query) => {
    const wanted = searchWords(query).map(termsLike);
    const isMatch = (visitor: { name: string }): boolean =>
      wanted.every((like) => termsOf(visitor).some((term) => like.has(term)));
    return passes.filter((pass) => pass.visitors.some(isMatch));
  };
}

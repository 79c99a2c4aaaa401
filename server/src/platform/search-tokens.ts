import { type Searchable, searchTerms } from "@/domain/common/search";
import { searchWords } from "@/domain/common/text";
import type { Vault } from "./vault";

/*
 * Sealed text is searched through keyed hashes of its words' beginnings: `search_tokens @> query`
 * finds every match and a few rows more, and `searchFor` then decides on the opened text.
 */

/** The scope of users' names and memberships' units. A pass's scope is its community's id. */
export const PEOPLE = "people";

/** Stored tokens depend on these lengths, so a change needs a migration. */
const PREFIX_LENGTHS = [1, 2, 3, 4, 6];

function prefixesOf(word: string): string[] {
  const letters = [...word];
  return PREFIX_LENGTHS.filter((length) => length <= letters.length).map((length) =>
    letters.slice(0, length).join(""),
  );
}

function tokensOf(vault: Vault, scope: string, prefixes: string[]): number[] {
  return [...new Set(prefixes)].map((prefix) =>
    vault.hash(`search ${scope}`, prefix).readInt32BE(),
  );
}

export function indexTokens(vault: Vault, scope: string, thing: Searchable): number[] {
  return tokensOf(vault, scope, searchTerms(thing).flatMap(prefixesOf));
}

/** One token a word. None for a query with no words, which every row would contain. */
export function queryTokens(vault: Vault, scope: string, query: string): number[] {
  return tokensOf(
    vault,
    scope,
    searchWords(query).flatMap((word) => prefixesOf(word).slice(-1)),
  );
}

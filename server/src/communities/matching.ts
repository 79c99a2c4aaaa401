import type { Page } from "@/domain/api/route";
import type { DirectoryEntry } from "@/domain/communities/types";
import { personMatcher } from "@/domain/communities/view";
import { matchingPage } from "@/server/src/platform/paging";
import { PEOPLE, queryTokens } from "@/server/src/platform/search-tokens";
import type { Vault } from "@/server/src/platform/vault";

/**
 * A page of the people whose name and unit hold the query, or of everyone for an empty query.
 * `readPage` narrows by tokens, which let a few others through.
 */
export function matchingPeople<Person extends Omit<DirectoryEntry, "userId">>(
  vault: Vault,
  { query = "", cursor }: { query?: string; cursor?: string },
  readPage: (tokens: number[], cursor: string | undefined) => Promise<Page<Person>>,
): Promise<Page<Person>> {
  const tokens = queryTokens(vault, PEOPLE, query);
  if (tokens.length === 0) return readPage(tokens, cursor);
  return matchingPage(cursor, personMatcher(query), (from) => readPage(tokens, from));
}

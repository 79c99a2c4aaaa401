import type { Page } from "@/domain/api/route";
import type { DirectoryEntry } from "@/domain/communities/types";
import { personMatcher } from "@/domain/communities/view";
import { PEOPLE, queryTokens } from "@/server/src/platform/search-tokens";
import type { Vault } from "@/server/src/platform/vault";

/**
 * A page of the people whose name and unit hold the query, or of everyone for an empty query.
 * `readPage` narrows by tokens, which let a few others through.
 */
export async function matchingPeople<Person extends Omit<DirectoryEntry, "userId">>(
  vault: Vault,
  { query = "", cursor }: { query?: string; cursor?: string },
  readPage: (tokens: number[], cursor: string | undefined) => Promise<Page<Person>>,
): Promise<Page<Person>> {
  const tokens = queryTokens(vault, PEOPLE, query);
  const page = await readPage(tokens, cursor);
  if (tokens.length === 0) return page;
  const items = page.items.filter(personMatcher(query));
  // An empty page would read as "no match" while matches may still follow.
  return items.length === 0 && page.nextCursor
    ? matchingPeople(vault, { query, cursor: page.nextCursor }, readPage)
    : { ...page, items };
}

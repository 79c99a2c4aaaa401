import { searchFor } from "@/domain/common/search";
import { unitKey } from "@/domain/common/units";
import type { Community, DirectoryEntry, Membership, MyMembership } from "./types";

const MOST_DIRECTORY_ENTRIES = 20;

/** Only an approved admin sees the invite code. */
export function asOwnMembership(membership: Membership, community: Community): MyMembership {
  const isAdmin = membership.status === "approved" && membership.role === "admin";
  return {
    ...membership,
    community: isAdmin ? community : { ...community, inviteCode: undefined },
  };
}

/** A test for people whose name and unit hold every word of the query. */
export function personMatcher(
  query: string,
): (person: Pick<DirectoryEntry, "fullName" | "unitLabel">) => boolean {
  const matches = searchFor(query);
  return ({ fullName, unitLabel }) => matches({ texts: [fullName, unitLabel] });
}

/** The few best matches, with those who live in exactly the typed unit first. */
export function directoryMatches(people: DirectoryEntry[], query: string): DirectoryEntry[] {
  const unit = unitKey(query);
  const rank = (person: DirectoryEntry): number => (unitKey(person.unitLabel) === unit ? 0 : 1);
  return people
    .filter(personMatcher(query))
    .sort((a, b) => rank(a) - rank(b) || a.fullName.localeCompare(b.fullName))
    .slice(0, MOST_DIRECTORY_ENTRIES)
    .map(({ userId, fullName, unitLabel }) => ({ userId, fullName, unitLabel }));
}

import { displayCode } from "@/domain/common/codes";
import { searchFor } from "@/domain/common/search";
import { unitKey } from "@/domain/common/units";
import type { Place } from "./membership";
import { ROLE_LABELS } from "./roles";
import type { Community, DirectoryEntry, Invite, Membership, MyMembership } from "./types";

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

/** "Resident · Unit B-12". */
export function placeLine({ role, unitLabel }: Place): string {
  return unitLabel ? `${ROLE_LABELS[role]} · Unit ${unitLabel}` : ROLE_LABELS[role];
}

/** What Share sends. */
export function inviteMessage(
  communityName: string,
  { code, link }: Invite,
): { title: string; text: string } {
  const title = `Join ${communityName} on Gatelight`;
  return {
    title,
    text: `${title}, to make gate passes for your visitors.\nInvite code: ${displayCode(code)}\n${link}`,
  };
}

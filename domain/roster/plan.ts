import { unitKey } from "@/domain/common/units";
import { changedFields } from "@/domain/communities/membership";
import { stateOf } from "./invitations";
import { namesAlike, personKey } from "./names";
import type { Entry, Steps } from "./reading";
import type { Invitee, RosterPreview, RowOutcome, RowPlace, StoredInvitation } from "./types";

/** Someone by name, unit, and every e-mail address and phone that is known of them. */
export interface KnownPerson {
  fullName: string;
  unitLabel: string;
  contacts: string[];
}

/** What a roster is held against. */
export interface Standing<Known extends StoredInvitation> {
  /** Current and pending. */
  members: KnownPerson[];
  invitations: Known[];
  /** Why this number can't be sent a text message, or null if it can. */
  whyNotTextable: (phone: string) => string | null;
  now: Date;
}

export interface PlannedRow<Known = StoredInvitation> extends Entry {
  outcome: RowOutcome;
  /** Where its invitation goes, or went. */
  sentTo?: string;
  /** The invitation that this person has already. */
  earlier?: Known;
}

/** An office's phone on every row must not make each row meet all the others. */
const MOST_SHARING = 12;

export function contactsOf({ email, phone }: Invitee): string[] {
  return [email, phone].filter((contact) => contact !== null);
}

/** A person with the keys by which they are found, which are slow enough to work out only once. */
interface Keyed extends KnownPerson {
  key: string;
  unit: string[];
}

function keyed({ fullName, unitLabel }: Omit<KnownPerson, "contacts">, contacts: string[]): Keyed {
  const unit = unitLabel ? [unitKey(unitLabel)] : [];
  return { fullName, unitLabel, contacts, unit, key: personKey({ fullName, unitLabel }) };
}

/** Finds people by their name and unit, or by a like name beside one of `cluesOf`. */
function register<Value>(cluesOf: (person: Keyed) => string[]) {
  const exact = new Map<string, Value>();
  const near = new Map<string, { fullName: string; value: Value }[]>();
  return {
    add(person: Keyed, value: Value): void {
      exact.set(person.key, value);
      for (const clue of cluesOf(person)) {
        const sharing = near.get(clue) ?? [];
        if (sharing.length < MOST_SHARING)
          near.set(clue, [...sharing, { fullName: person.fullName, value }]);
      }
    },
    find: (person: Keyed): Value | undefined =>
      exact.get(person.key) ??
      cluesOf(person)
        .flatMap((clue) => near.get(clue) ?? [])
        .find(({ fullName }) => namesAlike(fullName, person.fullName))?.value,
  };
}

function describeRow({ row, sheet }: RowPlace): string {
  return sheet === undefined ? `row ${row}` : `row ${row} of ${sheet}`;
}

function outcomeOf(
  invitee: Invitee,
  sentTo: string,
  earlier: StoredInvitation | undefined,
  now: Date,
): RowOutcome {
  if (earlier?.sentTo !== sentTo) return "invite";
  const state = stateOf(earlier, now);
  if (state === "withdrawn") return "withdrawn";
  if (state === "expired") return "invite";
  return changedFields<Invitee>(earlier, invitee).length > 0 ? "update" : "invited";
}

/** Decides each row, so that nobody is invited twice and no address gets two invitations. */
export function* planImport<Known extends StoredInvitation>(
  entries: Entry[],
  standing: Standing<Known>,
): Steps<PlannedRow<Known>[]> {
  const members = register<true>(({ contacts, unit }) => [...contacts, ...unit]);
  const invited = register<Known>(({ contacts }) => contacts);
  const listed = register<RowPlace>(({ contacts }) => contacts);
  const byAddress = new Map<string, Known>();
  /** Whose each address is, in words. */
  const holders = new Map<string, string>();
  const claimed = new Map<Known, RowPlace>();

  for (const member of standing.members) {
    members.add(keyed(member, member.contacts), true);
    for (const contact of member.contacts) holders.set(contact, "a member with another name");
    yield;
  }
  for (const invitation of standing.invitations) {
    invited.add(keyed(invitation, contactsOf(invitation)), invitation);
    if (invitation.status !== "accepted") byAddress.set(invitation.sentTo, invitation);
    yield;
  }

  const skip = (entry: Entry, ...problems: string[]): PlannedRow<Known> => ({
    ...entry,
    outcome: "skipped",
    problems: [...entry.problems, ...problems],
  });

  function recognise(entry: Entry): PlannedRow<Known> {
    if (!entry.usable) return skip(entry);
    const person = keyed(entry.invitee, contactsOf(entry.invitee));
    const earlier = invited.find(person);
    const twin = listed.find(person) ?? (earlier && claimed.get(earlier));
    if (twin) return skip(entry, `This is the same person as in ${describeRow(twin)}`);
    listed.add(person, entry.place);
    if (earlier) claimed.set(earlier, entry.place);
    const sentTo = person.contacts.find((contact) => contact === earlier?.sentTo);
    if (sentTo) holders.set(sentTo, describeRow(entry.place));
    const joined = earlier?.status === "accepted" || members.find(person);
    return { ...entry, earlier, sentTo, outcome: joined ? "joined" : "invite" };
  }

  function obstacle(contact: string): string | null {
    const holder = holders.get(contact);
    if (holder) return `${contact} belongs to ${holder}. Each person needs their own`;
    return contact.includes("@") ? null : standing.whyNotTextable(contact);
  }

  function address(row: PlannedRow<Known>): PlannedRow<Known> {
    const contacts = contactsOf(row.invitee);
    const sentTo = row.sentTo ?? contacts.find((contact) => obstacle(contact) === null);
    if (!sentTo) return skip(row, ...contacts.flatMap((contact) => obstacle(contact) ?? []));
    holders.set(sentTo, describeRow(row.place));
    // An unused invitation to this address that names no row is this row's, with its name corrected.
    const sameAddress = byAddress.get(sentTo);
    const earlier =
      row.earlier ?? (sameAddress && !claimed.has(sameAddress) ? sameAddress : undefined);
    return {
      ...row,
      sentTo,
      earlier,
      outcome: outcomeOf(row.invitee, sentTo, earlier, standing.now),
    };
  }

  // Everyone is recognised before any address is given out, so the order of rows changes nothing.
  const rows: PlannedRow<Known>[] = [];
  for (const entry of entries) {
    rows.push(recognise(entry));
    yield;
  }
  for (const [index, row] of rows.entries()) {
    if (row.outcome === "invite") rows[index] = address(row);
    yield;
  }
  return rows;
}

export function toPreview(rows: PlannedRow[], notes: string[]): RosterPreview {
  return {
    rows: rows.map(({ place, invitee, outcome }) => ({ ...place, ...invitee, outcome })),
    problems: rows.flatMap(({ place, problems }) =>
      problems.map((message) => ({ ...place, message })),
    ),
    notes,
  };
}

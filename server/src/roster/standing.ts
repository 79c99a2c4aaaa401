import { sql } from "kysely";
import { contactsOf, type KnownPerson, type Standing } from "@/domain/roster/plan";
import type { Invitee } from "@/domain/roster/types";
import { contactHash, openContactDetails } from "@/server/src/accounts/contacts";
import { openPerson, PERSON_COLUMNS, selectPeople } from "@/server/src/communities/person";
import { wholeUnitToken } from "@/server/src/communities/records";
import type { MemberContext } from "@/server/src/platform/subject";
import { whyNotTextable } from "./message";
import { pacedMap } from "./pacing";
import { type InvitationRecord, OPENED_COLUMNS, openInvitation, personHash } from "./records";

/** What a member or an invitation must share with a row of the roster to bear on it. */
interface Clues {
  /** The users whose profile gives one of the roster's contacts. */
  userIds: string[];
  contactHashes: Buffer[];
  personHashes: Buffer[];
  unitTokens: number[];
}

const currentMembers = (ctx: MemberContext) => selectPeople(ctx, "approved", "pending");

async function hashesOf(
  { vault, member: { communityId } }: MemberContext,
  invitees: Invitee[],
  contacts: Set<string>,
): Promise<Omit<Clues, "userIds">> {
  const units = new Set(invitees.map(({ unitLabel }) => unitLabel));
  return {
    contactHashes: await pacedMap([...contacts], (contact) => contactHash(vault, contact)),
    personHashes: await pacedMap(invitees, (one) => personHash(vault, { communityId, ...one })),
    unitTokens: await pacedMap([...units], (unit) => wholeUnitToken(vault, unit)),
  };
}

async function cluesTo(ctx: MemberContext, invitees: Invitee[]): Promise<Clues> {
  const contacts = new Set(invitees.flatMap(contactsOf));
  // The hashes are made while PostgreSQL gathers the profiles.
  const [profiles, hashes] = await Promise.all([
    currentMembers(ctx).select(["u.id", "u.sealed"]).execute(),
    hashesOf(ctx, invitees, contacts),
  ]);
  // A profile's phone and e-mail address have no hash, so every member's are opened.
  const userIds = await pacedMap(profiles, ({ id, sealed }) => {
    const { phone, contactEmail } = openContactDetails(ctx.vault, sealed);
    return contacts.has(phone) || contacts.has(contactEmail) ? id : null;
  });
  return { ...hashes, userIds: userIds.filter((id) => id !== null) };
}

async function readMembers(ctx: MemberContext, clues: Clues): Promise<KnownPerson[]> {
  const { vault } = ctx;
  const rows = await currentMembers(ctx)
    .select([...PERSON_COLUMNS, "u.sealed"])
    .select(sql<Buffer[]>`array(select sealed from identities where user_id = u.id)`.as("signIns"))
    .where(
      sql<boolean>`(m.user_id = any(${clues.userIds})
        or m.user_id in (select user_id from identities where contact_hash = any(${clues.contactHashes}))
        or m.search_tokens = '{}'
        or exists (select from unnest(m.search_tokens) token where token = any(${clues.unitTokens})))`,
    )
    .execute();
  return pacedMap(rows, (row) => {
    const { phone, contactEmail } = openContactDetails(vault, row.sealed);
    const signsInWith = row.signIns.map((sealed) => vault.open<string>(sealed));
    return {
      ...openPerson(vault, row),
      contacts: [...new Set([phone, contactEmail, ...signsInWith])].filter(Boolean),
    };
  });
}

async function readInvitations(ctx: MemberContext, clues: Clues): Promise<InvitationRecord[]> {
  const rows = await ctx.db
    .selectFrom("invitations")
    .select(OPENED_COLUMNS)
    .where("community_id", "=", ctx.member.communityId)
    .where(
      sql<boolean>`(person_hash = any(${clues.personHashes})
        or email_hash = any(${clues.contactHashes}) or phone_hash = any(${clues.contactHashes}))`,
    )
    .execute();
  return pacedMap(rows, (row) => openInvitation(ctx.vault, row));
}

/** The members and invitations that share a unit, an e-mail address or a phone with these people. */
export async function readStanding(
  ctx: MemberContext,
  invitees: Invitee[],
): Promise<Standing<InvitationRecord>> {
  const clues = await cluesTo(ctx, invitees);
  return {
    members: await readMembers(ctx, clues),
    invitations: await readInvitations(ctx, clues),
    whyNotTextable: (phone) => whyNotTextable(ctx.settings, phone),
    now: ctx.now,
  };
}

import { sql } from "kysely";
import { EMPTY_PROFILE } from "@/domain/accounts/profile";
import { contactTaken } from "@/domain/accounts/sign-ins";
import type { ContactDetails, ContactKind } from "@/domain/accounts/types";
import type { Context } from "@/server/src/platform/context";
import type { Transaction } from "@/server/src/platform/transaction";
import type { Vault } from "@/server/src/platform/vault";

/** The key in `identities` of a lower-case e-mail address or an E.164 number. */
export function contactHash(vault: Vault, contact: string): Buffer {
  return vault.hash("contact", contact);
}

/** Opens `users.sealed`: the profile's own contact fields, which nobody has confirmed. */
export function openContactDetails(vault: Vault, sealed: Buffer | null): ContactDetails {
  const { phone, contactEmail, address } = sealed
    ? vault.open<ContactDetails>(sealed)
    : EMPTY_PROFILE;
  return { phone, contactEmail, address };
}

export type ConfirmedContacts = Partial<Record<ContactKind, string>>;

/** The only addresses that may be sent anything but a code. A user who has none is left out. */
export async function confirmedContacts(
  ctx: Context,
  userIds: string[],
): Promise<Map<string, ConfirmedContacts>> {
  const rows = await ctx.db
    .selectFrom("identities")
    .select(["user_id", "kind", "sealed"])
    .where("user_id", "=", sql<string>`any(${userIds})`)
    .where("confirmed_at", "is not", null)
    .execute();
  const contacts = new Map<string, ConfirmedContacts>();
  for (const { user_id, kind, sealed } of rows) {
    contacts.set(user_id, { ...contacts.get(user_id), [kind]: ctx.vault.open<string>(sealed) });
  }
  return contacts;
}

/** The key of an unconfirmed address that somebody else has since proved to be theirs. */
function displacedHash(vault: Vault, contact: string): Buffer {
  return vault.hash("displaced contact", contact);
}

async function holderOf(ctx: Context, hash: Buffer): Promise<string | null> {
  const row = await ctx.db
    .selectFrom("identities")
    .select("user_id")
    .where("contact_hash", "=", hash)
    .executeTakeFirst();
  return row?.user_id ?? null;
}

/** The id of the user who signs in with that address or number, confirmed or not. */
export function findUserId(ctx: Context, contact: string): Promise<string | null> {
  return holderOf(ctx, contactHash(ctx.vault, contact));
}

export function findDisplacedUserId(ctx: Context, email: string): Promise<string | null> {
  return holderOf(ctx, displacedHash(ctx.vault, email));
}

/**
 * Frees an address from the account that never confirmed it. That may be someone's honest slip, so
 * their password goes on working with it until they correct it. An address has room for one such.
 */
async function displaceUnconfirmed({ db, vault }: Transaction, contact: string): Promise<void> {
  const displaced = displacedHash(vault, contact);
  const earlier = db.selectFrom("identities").where("contact_hash", "=", displaced);
  await db
    .updateTable("identities")
    .set({ contact_hash: displaced })
    .where("contact_hash", "=", contactHash(vault, contact))
    .where("confirmed_at", "is", null)
    .where(({ not, exists }) => not(exists(earlier)))
    .execute();
}

export interface Identity {
  kind: ContactKind;
  contact: string;
  confirmed: boolean;
}

export async function dropIdentity(
  tx: Transaction,
  userId: string,
  kind: ContactKind,
): Promise<void> {
  await tx.db
    .deleteFrom("identities")
    .where("user_id", "=", userId)
    .where("kind", "=", kind)
    .execute();
}

/** Gives a user an address or number to sign in with, in place of the one that they had. */
export async function setIdentity(
  tx: Transaction,
  userId: string,
  { kind, contact, confirmed }: Identity,
): Promise<void> {
  await dropIdentity(tx, userId, kind);
  if (confirmed) await displaceUnconfirmed(tx, contact);
  const stored = await tx.db
    .insertInto("identities")
    .values({
      contact_hash: contactHash(tx.vault, contact),
      user_id: userId,
      kind,
      sealed: tx.vault.seal(contact),
      confirmed_at: confirmed ? tx.now : null,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("user_id")
    .executeTakeFirst();
  if (!stored) throw contactTaken(kind);
}

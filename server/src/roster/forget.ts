import { sql } from "kysely";
import { contactHash } from "@/server/src/accounts/contacts";
import { openName } from "@/server/src/accounts/names";
import { openMembership } from "@/server/src/communities/records";
import type { Transaction } from "@/server/src/platform/transaction";
import { personHash } from "./records";

/**
 * Deletes a user from every roster: the invitations that they accepted, those to their addresses,
 * and those under their name and unit. Call it while their name is still stored.
 */
export async function forgetInvitee(
  tx: Transaction,
  { userId, emails, phones }: { userId: string; emails: string[]; phones: string[] },
): Promise<void> {
  const { db, vault } = tx;
  const memberships = await db
    .selectFrom("memberships as m")
    .innerJoin("users as u", "u.id", "m.user_id")
    .selectAll("m")
    .select("u.sealed_name")
    .where("u.id", "=", userId)
    .execute();
  const people = memberships.map((row) =>
    personHash(vault, {
      ...openMembership(vault, row),
      fullName: openName(vault, row.sealed_name),
    }),
  );
  const contacts = [...emails, ...phones].map((contact) => contactHash(vault, contact));
  await db
    .deleteFrom("invitations")
    .where(
      sql<boolean>`membership_id = any(${memberships.map(({ id }) => id)})
        or person_hash = any(${people})
        or email_hash = any(${contacts}) or phone_hash = any(${contacts})`,
    )
    .execute();
}

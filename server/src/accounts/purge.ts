import { isDeepStrictEqual } from "node:util";
import { sql } from "kysely";
import { DAYS_UNTIL_PURGE, withoutDetailsOf } from "@/domain/accounts/deletion";
import type { User } from "@/domain/accounts/types";
import { DAY, later } from "@/domain/common/time";
import type { Job } from "@/server/src/platform/jobs";
import { transact, type Transaction } from "@/server/src/platform/transaction";
import { forgetInvitee } from "@/server/src/roster/forget";
import { contactHash } from "./contacts";
import { endSignIns } from "./sign-ins";
import { readUser } from "./users";

/** Tables whose rows are their user's alone. */
const OWN_TABLES = [
  "identities",
  "passwords",
  "known_devices",
  "challenges",
  "notifications",
  "mail_choices",
  "retry_records",
] as const;
const RECORDS_PER_READ = 200;

/** Other people's stored answers can name the user. They stay, so that a repeat still finds them. */
async function stripRetryRecords({ db, vault }: Transaction, user: User): Promise<void> {
  const strip = withoutDetailsOf(user);
  let after: Buffer | undefined = Buffer.alloc(0);
  while (after) {
    const rows: { key_hash: Buffer; sealed: Buffer }[] = await db
      .selectFrom("retry_records")
      .select(["key_hash", "sealed"])
      .where("key_hash", ">", after)
      .orderBy("key_hash")
      .limit(RECORDS_PER_READ)
      .execute();
    for (const { key_hash, sealed } of rows) {
      const answer = vault.open(sealed);
      const stripped = strip(answer);
      if (isDeepStrictEqual(answer, stripped)) continue;
      await db
        .updateTable("retry_records")
        .set({ sealed: vault.seal(stripped) })
        .where("key_hash", "=", key_hash)
        .where("sealed", "=", sealed)
        .execute();
    }
    after = rows.at(-1)?.key_hash;
  }
}

async function purge(tx: Transaction, user: User): Promise<void> {
  const { db, vault } = tx;
  await stripRetryRecords(tx, user);
  await endSignIns(tx, user.id);
  for (const table of OWN_TABLES) {
    await db.deleteFrom(table).where("user_id", "=", user.id).execute();
  }
  const emails = user.signInEmail ? [user.signInEmail] : [];
  const phones = user.signInPhone ? [user.signInPhone] : [];
  for (const contact of [...emails, ...phones]) {
    const hash = contactHash(vault, contact);
    await db.deleteFrom("challenges").where("recipient_hash", "=", hash).execute();
  }
  // An unconfirmed address may be a neighbour's, whose invitation must stay.
  await forgetInvitee(tx, {
    userId: user.id,
    emails: user.signInEmailConfirmed ? emails : [],
    phones,
  });
  await db
    .deleteFrom("outbox")
    .where(sql<boolean>`${user.id} = any(user_ids)`)
    .execute();
  // The row stays, since passes and the security record point to it.
  await db
    .updateTable("users")
    .set({ sealed_name: null, sealed: null, search_tokens: [], purged_at: tx.now })
    .where("id", "=", user.id)
    .execute();
}

/** Gives whether there was anyone to purge. */
async function purgeNext(tx: Transaction): Promise<boolean> {
  const due = await tx.db
    .selectFrom("users")
    .select("id")
    .where("deletion_requested_at", "<=", later(tx.now, -DAYS_UNTIL_PURGE * DAY))
    .where("purged_at", "is", null)
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (due) await purge(tx, await readUser(tx, due.id));
  return due !== undefined;
}

export const purgeAccounts: Job = {
  name: "purge_accounts",
  schedule: "7 * * * *",
  async run(ctx) {
    while (await transact(ctx, purgeNext));
  },
};

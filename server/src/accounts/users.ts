import { randomUUID } from "node:crypto";
import { changeProfile, EMPTY_PROFILE, type ProfileChanges } from "@/domain/accounts/profile";
import type { Profile, User } from "@/domain/accounts/types";
import { notSignedIn } from "@/domain/api/refusal";
import { toInstant } from "@/domain/common/time";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import { newId } from "@/server/src/platform/random";
import { indexTokens, PEOPLE } from "@/server/src/platform/search-tokens";
import type { CallerTransaction } from "@/server/src/platform/subject";
import type { Transaction } from "@/server/src/platform/transaction";
import type { Vault } from "@/server/src/platform/vault";
import { type Identity, openContactDetails, setIdentity } from "./contacts";
import { openName } from "./names";

interface UserRow {
  auth_uid: string;
  sealed_name: Buffer;
  sealed: Buffer | null;
  created_at: Date;
  deletion_requested_at: Date | null;
  email: Buffer | null;
  email_confirmed: boolean;
  phone: Buffer | null;
}

const FIND = statement<UserRow>(
  "find-user",
  `select u.auth_uid, u.sealed_name, u.sealed, u.created_at, u.deletion_requested_at,
     e.sealed as email, e.confirmed_at is not null as email_confirmed, p.sealed as phone
   from users u
   left join identities e on e.user_id = u.id and e.kind = 'email'
   left join identities p on p.user_id = u.id and p.kind = 'phone'
   where u.id = $1 and u.purged_at is null`,
);
const LOCK = statement("lock-account", "select from users where id = $1 for no key update");

export async function readUser(ctx: Context, userId: string): Promise<User> {
  const { vault } = ctx;
  const [row] = await ctx.run(FIND, [userId]);
  if (!row) throw notSignedIn();
  return {
    id: userId,
    authUid: row.auth_uid,
    fullName: openName(vault, row.sealed_name),
    ...openContactDetails(vault, row.sealed),
    signInEmail: row.email && vault.open<string>(row.email),
    signInEmailConfirmed: row.email_confirmed,
    signInPhone: row.phone && vault.open<string>(row.phone),
    createdAt: toInstant(row.created_at),
    deletionRequestedAt: row.deletion_requested_at && toInstant(row.deletion_requested_at),
  };
}

/** Every change to an account starts here, so that sign-ins, edits and the purge take turns. */
export function lockUser(tx: Transaction, userId: string): Promise<User> {
  tx.send(LOCK, [userId]);
  return readUser(tx, userId);
}

function profileColumns(
  vault: Vault,
  { fullName, ...details }: Profile,
): { sealed_name: Buffer; sealed: Buffer; search_tokens: number[] } {
  return {
    sealed_name: vault.seal(fullName),
    sealed: vault.seal(details),
    search_tokens: indexTokens(vault, PEOPLE, { texts: [fullName] }),
  };
}

export async function createUser(tx: Transaction, identity: Identity): Promise<string> {
  const id = newId();
  await tx.db
    .insertInto("users")
    .values({
      id,
      auth_uid: randomUUID(),
      created_at: tx.now,
      ...profileColumns(tx.vault, EMPTY_PROFILE),
    })
    .execute();
  await setIdentity(tx, id, identity);
  return id;
}

export async function updateMe(tx: CallerTransaction, changes: ProfileChanges): Promise<User> {
  const user = await lockUser(tx, tx.caller.userId);
  const profile = changeProfile(user, changes);
  await tx.db
    .updateTable("users")
    .set(profileColumns(tx.vault, profile))
    .where("id", "=", user.id)
    .execute();
  return { ...user, ...profile };
}

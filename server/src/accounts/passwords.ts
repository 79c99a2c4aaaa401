import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";
import { commonPassword } from "@/domain/accounts/passwords";
import { tooOften } from "@/domain/api/refusal";
import type { Context } from "@/server/src/platform/context";
import type { Transaction } from "@/server/src/platform/transaction";
import { isCommonPassword } from "./common-passwords";

/** The library's algorithm is Argon2id unless it is told otherwise. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
/** Half of Node's four worker threads, which files and name look-ups need too. */
const hashing = pLimit(2);
/** About a second of hashing. */
export const MOST_PASSWORD_REQUESTS = 128;
const BUSY_SECONDS = 5;

let requests = 0;

/** Wraps a handler that hashes. Past the queue's length, it refuses before doing any work. */
export function queued<Words extends unknown[], Answer>(
  handler: (...words: Words) => Promise<Answer>,
): (...words: Words) => Promise<Answer> {
  return async (...words) => {
    if (requests >= MOST_PASSWORD_REQUESTS) throw tooOften("The server is busy", BUSY_SECONDS);
    requests++;
    try {
      return await handler(...words);
    } finally {
      requests--;
    }
  };
}

/** Call it before opening a transaction, so that no connection waits on the queue. */
export function hashNewPassword(password: string): Promise<string> {
  if (isCommonPassword(password)) throw commonPassword();
  return hashing(() => hash(password, COST));
}

/** With no hash to compare, it does the same work, so that timing shows nothing. */
export function matchesPassword(passwordHash: string | null, password: string): Promise<boolean> {
  return hashing(() =>
    passwordHash ? verify(passwordHash, password) : hash(password, COST).then(() => false),
  );
}

export async function readPasswordHash(ctx: Context, userId: string): Promise<string | null> {
  const row = await ctx.db
    .selectFrom("passwords")
    .select("sealed")
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return row ? ctx.vault.open<string>(row.sealed) : null;
}

export async function storePasswordHash(
  tx: Transaction,
  userId: string,
  passwordHash: string,
): Promise<void> {
  const sealed = tx.vault.seal(passwordHash);
  await tx.db
    .insertInto("passwords")
    .values({ user_id: userId, sealed })
    .onConflict((conflict) => conflict.column("user_id").doUpdateSet({ sealed }))
    .execute();
}

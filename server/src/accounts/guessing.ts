import { countGuess, wrongPassword } from "@/domain/accounts/passwords";
import { KNOWN_DEVICE_MS } from "@/domain/accounts/sign-ins";
import { later } from "@/domain/common/time";
import type { Context } from "@/server/src/platform/context";
import type { CallerContext } from "@/server/src/platform/subject";
import { transact, type Transaction } from "@/server/src/platform/transaction";
import { matchesPassword, readPasswordHash } from "./passwords";

function deviceHash({ vault }: Context, userId: string, deviceSecret: string): Buffer {
  return vault.hash(`device of ${userId}`, deviceSecret);
}

function guesserHash({ vault }: Context, guesser: string): Buffer {
  return vault.hash("password guesses", guesser);
}

export async function rememberDevice(
  tx: Transaction,
  userId: string,
  deviceSecret: string,
): Promise<void> {
  const expires_at = later(tx.now, KNOWN_DEVICE_MS);
  await tx.db
    .insertInto("known_devices")
    .values({ device_hash: deviceHash(tx, userId, deviceSecret), user_id: userId, expires_at })
    .onConflict((conflict) => conflict.column("device_hash").doUpdateSet({ expires_at }))
    .execute();
}

export async function isKnownDevice(
  ctx: Context,
  userId: string,
  deviceSecret: string | undefined,
): Promise<boolean> {
  if (!deviceSecret) return false;
  const row = await ctx.db
    .selectFrom("known_devices")
    .select("user_id")
    .where("device_hash", "=", deviceHash(ctx, userId, deviceSecret))
    .where("expires_at", ">", ctx.now)
    .executeTakeFirst();
  return row !== undefined;
}

export async function forgetGuesses(ctx: Context, guesser: string): Promise<void> {
  await ctx.db
    .deleteFrom("password_guesses")
    .where("key_hash", "=", guesserHash(ctx, guesser))
    .execute();
}

/**
 * Tries a password under the back-off of `guesser`. The guess is counted first, so that parallel
 * ones can't slip past, and a right one clears the count.
 */
export async function guessPassword(
  ctx: Context,
  guesser: string,
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  const key_hash = guesserHash(ctx, guesser);
  await transact(ctx, async ({ db, now }) => {
    const earlier = await db
      .insertInto("password_guesses")
      .values({ key_hash, count: 0, last_at: now })
      .onConflict((conflict) => conflict.column("key_hash").doUpdateSet({ key_hash }))
      .returning(["count", "last_at as lastAt"])
      .executeTakeFirstOrThrow();
    const { count, lastAt } = countGuess(earlier, now);
    await db
      .updateTable("password_guesses")
      .set({ count, last_at: lastAt })
      .where("key_hash", "=", key_hash)
      .execute();
  });
  const right = await matchesPassword(passwordHash, password);
  if (right) await forgetGuesses(ctx, guesser);
  return right;
}

/** Guards a change to how an account signs in against someone who picked up its phone. */
export async function checkOwnPassword(
  ctx: CallerContext,
  password: string,
  path = "password",
): Promise<void> {
  const { userId, signInId } = ctx.caller;
  const passwordHash = await readPasswordHash(ctx, userId);
  if (!(await guessPassword(ctx, signInId, passwordHash, password))) throw wrongPassword(path);
}

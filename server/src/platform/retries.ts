import pg from "pg";
import { keyReused } from "@/domain/api/refusal";
import { DAY, later } from "@/domain/common/time";
import type { Context } from "./context";
import { statement } from "./database";
import { KeptRefusal, transact, type Transaction } from "./transaction";

const CLAIM = statement(
  "claim-retry",
  `insert into retry_records (key_hash, user_id, request_hash, expires_at, sealed)
   values ($1, $2, $3, $4, '')`,
);
const STORE = statement("store-retry", "update retry_records set sealed = $2 where key_hash = $1");
const RELEASE = statement("release-retry", "delete from retry_records where key_hash = $1");
const FIND = statement<{ request_hash: Buffer; sealed: Buffer }>(
  "find-retry",
  `with lapsed as (delete from retry_records where key_hash = $1 and expires_at <= $2)
   select request_hash, sealed from retry_records where key_hash = $1 and expires_at > $2`,
);

export interface Attempt {
  userId: string;
  idempotencyKey: string;
  route: string;
  body: string | Uint8Array;
}

const isClaimed = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.constraint === "retry_records_pkey";

/**
 * Runs a write once for its key, in a transaction. A success is stored with the write, and a repeat
 * gets it back. The claim costs no round trip: it waits for a twin in flight, and if the key is
 * taken, it fails the transaction before the write's first statement runs.
 */
export async function once<C extends Context>(
  ctx: C,
  attempt: Attempt,
  write: (tx: C & Transaction) => Promise<unknown>,
): Promise<unknown> {
  const { vault, now } = ctx;
  const keyHash = vault.hash(`retry ${attempt.userId}`, attempt.idempotencyKey);
  const requestHash = vault.hash(`request ${attempt.route}`, attempt.body);
  try {
    return await transact(ctx, async (tx) => {
      tx.send(CLAIM, [keyHash, attempt.userId, requestHash, later(now, DAY)]);
      try {
        const answer = await write(tx);
        tx.send(STORE, [keyHash, vault.seal(answer)]);
        return answer;
      } catch (error) {
        if (error instanceof KeptRefusal) tx.send(RELEASE, [keyHash]);
        throw error;
      }
    });
  } catch (error) {
    if (!isClaimed(error)) throw error;
  }
  const [earlier] = await ctx.run(FIND, [keyHash, now]);
  if (!earlier) return once(ctx, attempt, write);
  if (!earlier.request_hash.equals(requestHash)) throw keyReused();
  return vault.open(earlier.sealed);
}

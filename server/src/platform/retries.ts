import { keyReused } from "@/domain/api/refusal";
import { DAY, later } from "@/domain/common/time";
import { statement } from "./database";
import type { Transaction } from "./transaction";

const WAIT_FOR_TWIN = statement("wait-for-twin", "select pg_advisory_xact_lock($1)");
const FIND = statement<{ request_hash: Buffer; sealed: Buffer }>(
  "find-retry",
  "select request_hash, sealed from retry_records where key_hash = $1 and expires_at > $2",
);
const STORE = statement(
  "store-retry",
  `insert into retry_records (key_hash, user_id, request_hash, sealed, expires_at)
   values ($1, $2, $3, $4, $5)
   on conflict (key_hash) do update set request_hash = $3, sealed = $4, expires_at = $5`,
);

export interface Attempt {
  userId: string;
  idempotencyKey: string;
  route: string;
  body: string | Uint8Array;
}

/** Runs a write once for its key. A success is stored with the write, and a repeat gets it back. */
export async function once(
  tx: Transaction,
  attempt: Attempt,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const keyHash = tx.vault.hash(`retry ${attempt.userId}`, attempt.idempotencyKey);
  const requestHash = tx.vault.hash(`request ${attempt.route}`, attempt.body);
  tx.send(WAIT_FOR_TWIN, [keyHash.readBigInt64BE()]);
  const [earlier] = await tx.run(FIND, [keyHash, tx.now]);
  if (earlier) {
    if (earlier.request_hash.equals(requestHash)) return tx.vault.open(earlier.sealed);
    throw keyReused();
  }
  const answer = await write();
  tx.send(STORE, [keyHash, attempt.userId, requestHash, tx.vault.seal(answer), later(tx.now, DAY)]);
  return answer;
}

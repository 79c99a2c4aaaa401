import { ACCESS_TOKEN_MS, describeDevice, mayTrade, SIGN_IN_MS } from "@/domain/accounts/sign-ins";
import type { SignedIn, Tokens, User } from "@/domain/accounts/types";
import { notSignedIn } from "@/domain/api/refusal";
import type { Input } from "@/domain/api/routes";
import { later } from "@/domain/common/time";
import { newId, newSecret } from "@/server/src/platform/random";
import type { CallerTransaction, RequestContext } from "@/server/src/platform/subject";
import type { SignInsTable } from "@/server/src/platform/tables";
import { KeptRefusal, transact, type Transaction } from "@/server/src/platform/transaction";
import { tokenHash } from "./caller";
import { rememberDevice } from "./guessing";
import { lockUser } from "./users";

async function issueTokens(
  { db, vault, now }: Transaction,
  signIn: Pick<SignInsTable, "id" | "user_id" | "expires_at">,
  parentHash: Buffer | null,
): Promise<Tokens> {
  const tokens = { accessToken: newSecret(256), refreshToken: newSecret(256) };
  await db
    .insertInto("access_tokens")
    .values({
      token_hash: tokenHash(vault, tokens.accessToken),
      sign_in_id: signIn.id,
      user_id: signIn.user_id,
      expires_at: new Date(Math.min(now.getTime() + ACCESS_TOKEN_MS, signIn.expires_at.getTime())),
    })
    .execute();
  await db
    .insertInto("refresh_tokens")
    .values({
      token_hash: tokenHash(vault, tokens.refreshToken),
      sign_in_id: signIn.id,
      parent_hash: parentHash,
    })
    .execute();
  return tokens;
}

export async function startSignIn(
  tx: RequestContext & Transaction,
  userId: string,
  deviceSecret: string | undefined,
): Promise<SignedIn> {
  const user = await lockUser(tx, userId);
  const signIn = {
    id: newId(),
    user_id: userId,
    sealed: tx.vault.seal(describeDevice(tx.client.userAgent)),
    created_at: tx.now,
    expires_at: later(tx.now, SIGN_IN_MS),
  };
  await tx.db.insertInto("sign_ins").values(signIn).execute();
  if (deviceSecret) await rememberDevice(tx, userId, deviceSecret);
  return { ...(await issueTokens(tx, signIn, null)), user };
}

/** Locks the caller's account, and refuses if their sign-in was ended while they waited for it. */
export async function lockCaller(tx: CallerTransaction): Promise<User> {
  const user = await lockUser(tx, tx.caller.userId);
  await tx.db
    .selectFrom("sign_ins")
    .select("id")
    .where("id", "=", tx.caller.signInId)
    .executeTakeFirstOrThrow(() => notSignedIn());
  return user;
}

/** Ends a user's sign-ins, and with them their tokens and sockets. Gives how many there were. */
export async function endSignIns(
  tx: Transaction,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<number> {
  let ending = tx.db.deleteFrom("sign_ins").where("user_id", "=", userId);
  if (only) ending = ending.where("id", "=", only);
  if (except) ending = ending.where("id", "<>", except);
  const { numDeletedRows } = await ending.executeTakeFirstOrThrow();
  tx.hints.push({ kind: "access", userId });
  return Number(numDeletedRows);
}

const hex = (hash: Buffer | null): string | null => hash && hash.toString("hex");

export function refresh(ctx: RequestContext, input: Input<"refresh">): Promise<Tokens> {
  const hash = tokenHash(ctx.vault, input.refreshToken);
  return transact(ctx, async (tx) => {
    const signIn = await tx.db
      .selectFrom("refresh_tokens as t")
      .innerJoin("sign_ins as s", "s.id", "t.sign_in_id")
      .select(["s.id", "s.user_id", "s.expires_at", "s.traded_hash", "t.parent_hash"])
      .where("t.token_hash", "=", hash)
      .where("s.expires_at", ">", tx.now)
      .forUpdate("s")
      .executeTakeFirst();
    if (!signIn) throw notSignedIn();
    const token = { id: hash.toString("hex"), parentId: hex(signIn.parent_hash) };
    if (!mayTrade(token, hex(signIn.traded_hash))) {
      await endSignIns(tx, signIn.user_id, { only: signIn.id });
      throw new KeptRefusal(notSignedIn());
    }
    await tx.db
      .updateTable("sign_ins")
      .set({ traded_hash: hash, refreshed_at: tx.now })
      .where("id", "=", signIn.id)
      .execute();
    return issueTokens(tx, signIn, hash);
  });
}

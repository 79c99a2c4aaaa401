import { randomInt, randomUUID, timingSafeEqual } from "node:crypto";
import {
  checkTextable,
  CODE_LIMITS,
  type CodePurpose,
  CODES,
  isCodeLive,
  spentCode,
  wrongCode,
} from "@/domain/accounts/codes";
import { DAY, later, MINUTE } from "@/domain/common/time";
import type { Context } from "@/server/src/platform/context";
import { refund, spend } from "@/server/src/platform/limits";
import { queueMessages } from "@/server/src/platform/outbox";
import type { RequestContext } from "@/server/src/platform/subject";
import { KeptRefusal, type Transaction } from "@/server/src/platform/transaction";
import { ADDRESS_LIMITS, networkOf } from "./address-limits";
import { contactHash } from "./contacts";
import { codeMessage } from "./messages";
import { signInOptions } from "./options";

interface SealedChallenge {
  recipient: string;
  /** The first password of an account that is adding an e-mail address. */
  passwordHash?: string;
}

/** A code that was sent, and that proves its recipient's address or number when it comes back. */
export interface Challenge extends SealedChallenge {
  id: string;
  purpose: CodePurpose;
  userId: string | null;
}

/** A user has one code of a purpose at a time, and so has a recipient who is not signed in. */
function slotHash({ vault }: Context, purpose: CodePurpose, owner: string): Buffer {
  return vault.hash(`challenge ${purpose}`, owner);
}

function codeHash({ vault }: Context, challengeId: string, code: string): Buffer {
  return vault.hash(`code of ${challengeId}`, code);
}

async function spendSending(
  tx: RequestContext & Transaction,
  purpose: CodePurpose,
  recipient: string,
): Promise<void> {
  const texted = CODES[purpose].by === "phone";
  if (texted) checkTextable(signInOptions(tx), recipient);
  await spend(tx, CODE_LIMITS.sent, recipient);
  await spend(tx, CODE_LIMITS.spacing, recipient);
  await spend(tx, ADDRESS_LIMITS.codeRequests, networkOf(tx.client.address));
  if (texted && tx.settings.sms) {
    const most = tx.settings.sms.dailyCap;
    const message = "No more codes can be texted today";
    await spend(tx, { name: "codes texted", most, windowMs: DAY, message }, "everyone");
  }
}

/** Sends a new code in place of the last, within the limits on sending, and gives its id. */
export async function sendCode(
  tx: RequestContext & Transaction,
  owner: string,
  { purpose, userId, ...sealed }: Omit<Challenge, "id">,
): Promise<string> {
  await spendSending(tx, purpose, sealed.recipient);
  const { digits, minutes } = CODES[purpose];
  const id = randomUUID();
  const code = String(randomInt(10 ** digits)).padStart(digits, "0");
  const row = {
    id,
    slot_hash: slotHash(tx, purpose, owner),
    purpose,
    user_id: userId,
    recipient_hash: contactHash(tx.vault, sealed.recipient),
    code_hash: codeHash(tx, id, code),
    sealed: tx.vault.seal(sealed),
    tries: 0,
    expires_at: later(tx.now, minutes * MINUTE),
  };
  await tx.db
    .insertInto("challenges")
    .values(row)
    .onConflict((conflict) => conflict.column("slot_hash").doUpdateSet(row))
    .execute();
  // A reset for an address with no account behaves like any other, but its code goes nowhere.
  if (userId || purpose !== "reset") {
    await queueMessages(tx, [codeMessage(purpose, sealed.recipient, code, userId ? [userId] : [])]);
  }
  return id;
}

/** Counts a try and checks the code. The challenge stays locked, and usable until `useUp`. */
export async function tryCode(
  tx: Transaction,
  purpose: CodePurpose,
  which: { id: string } | { owner: string },
  code: string,
): Promise<Challenge> {
  const row = await tx.db
    .selectFrom("challenges")
    .select(["id", "user_id", "code_hash", "sealed", "tries", "expires_at as expiresAt"])
    .where("purpose", "=", purpose)
    .where((where) =>
      "id" in which
        ? where("id", "=", which.id)
        : where("slot_hash", "=", slotHash(tx, purpose, which.owner)),
    )
    .forUpdate()
    .executeTakeFirst();
  if (!row || !isCodeLive(row, tx.now)) throw spentCode();
  const sealed = tx.vault.open<SealedChallenge>(row.sealed);
  await spend(tx, CODE_LIMITS.tried, sealed.recipient);
  await tx.db
    .updateTable("challenges")
    .set({ tries: row.tries + 1 })
    .where("id", "=", row.id)
    .execute();
  if (!timingSafeEqual(row.code_hash, codeHash(tx, row.id, code))) {
    throw new KeptRefusal(wrongCode());
  }
  return { ...sealed, id: row.id, purpose, userId: row.user_id };
}

export async function useUp(tx: Transaction, challenge: Challenge): Promise<void> {
  await tx.db.deleteFrom("challenges").where("id", "=", challenge.id).execute();
  await refund(tx, CODE_LIMITS.tried, challenge.recipient);
}

/** Skips a code that is being tried: that request holds it, and waits for the user's row. */
export async function dropResetCodes({ db }: Transaction, userId: string): Promise<void> {
  const idle = db
    .selectFrom("challenges")
    .select("id")
    .where("user_id", "=", userId)
    .where("purpose", "=", "reset")
    .forUpdate()
    .skipLocked();
  await db.deleteFrom("challenges").where("id", "in", idle).execute();
}

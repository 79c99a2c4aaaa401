import { NIL } from "uuid";
import { wrongCredentials } from "@/domain/accounts/passwords";
import type { SignedIn } from "@/domain/accounts/types";
import { Refusal } from "@/domain/api/refusal";
import type { Input } from "@/domain/api/routes";
import { refund, spend } from "@/server/src/platform/limits";
import type { RequestContext } from "@/server/src/platform/subject";
import { transact } from "@/server/src/platform/transaction";
import { ADDRESS_LIMITS, networkOf } from "./address-limits";
import { sendCode } from "./challenges";
import { findDisplacedUserId, findUserId } from "./contacts";
import { forgetGuesses, guessPassword, isKnownDevice } from "./guessing";
import { hashNewPassword, readPasswordHash, storePasswordHash } from "./passwords";
import { startSignIn } from "./sign-ins";
import { createUser } from "./users";

export async function signUp(
  ctx: RequestContext,
  { email, password, deviceSecret }: Input<"signUp">,
): Promise<SignedIn> {
  await spend(ctx, ADDRESS_LIMITS.signUps, networkOf(ctx.client.address));
  const passwordHash = await hashNewPassword(password);
  return transact(ctx, async (tx) => {
    const userId = await createUser(tx, { kind: "email", contact: email, confirmed: false });
    await storePasswordHash(tx, userId, passwordHash);
    await forgetGuesses(tx, email);
    try {
      await sendCode(tx, userId, { purpose: "confirm_email", userId, recipient: email });
    } catch (error) {
      // The account works without the code, and the app offers to send another.
      if (!(error instanceof Refusal)) throw error;
    }
    return startSignIn(tx, userId, deviceSecret);
  });
}

/** Wrong passwords are counted under `countedAs`. */
async function signInTo(
  ctx: RequestContext,
  { userId, countedAs }: { userId: string; countedAs: string },
  { password, deviceSecret }: Input<"signIn">,
): Promise<SignedIn> {
  const passwordHash = await readPasswordHash(ctx, userId);
  const known = await isKnownDevice(ctx, userId, deviceSecret);
  const network = networkOf(ctx.client.address);

  // A device that has signed in before answers only for its own guesses.
  if (!known) await spend(ctx, ADDRESS_LIMITS.wrongPasswords, network);
  const guesser = known ? `${countedAs} ${deviceSecret}` : countedAs;
  if (!(await guessPassword(ctx, guesser, passwordHash, password))) throw wrongCredentials();
  if (!known) await refund(ctx, ADDRESS_LIMITS.wrongPasswords, network);

  return transact(ctx, async (tx) => {
    const signedIn = await startSignIn(tx, userId, deviceSecret);
    // The password may have been changed while this one waited to be checked.
    if ((await readPasswordHash(tx, userId)) !== passwordHash) throw wrongCredentials();
    return signedIn;
  });
}

export async function signIn(ctx: RequestContext, input: Input<"signIn">): Promise<SignedIn> {
  const { email } = input;
  // An unknown address takes every step that a known one does, as a user who doesn't exist.
  const userId = (await findUserId(ctx, email)) ?? NIL;
  try {
    return await signInTo(ctx, { userId, countedAs: email }, input);
  } catch (refusal) {
    const displacedId = refusal instanceof Refusal && (await findDisplacedUserId(ctx, email));
    if (!displacedId) throw refusal;
    // It has a count of its own, so signing in to it clears no guesses at the owner's password.
    return signInTo(ctx, { userId: displacedId, countedAs: displacedId }, input).catch(
      (error: unknown) => {
        throw error instanceof Refusal ? refusal : error;
      },
    );
  }
}

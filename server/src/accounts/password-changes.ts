import { spentCode } from "@/domain/accounts/codes";
import { keepsSignInPhone, proofRefusal } from "@/domain/accounts/reset";
import type { SignedIn, User } from "@/domain/accounts/types";
import type { Done } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import type { CallerContext, RequestContext } from "@/server/src/platform/subject";
import { KeptRefusal, transact, type Transaction } from "@/server/src/platform/transaction";
import { dropResetCodes, sendCode, tryCode, useUp } from "./challenges";
import { dropIdentity, findUserId, setIdentity } from "./contacts";
import { checkOwnPassword, forgetGuesses } from "./guessing";
import { warnOwner } from "./messages";
import { hashNewPassword, storePasswordHash } from "./passwords";
import { endSignIns, lockCaller, startSignIn } from "./sign-ins";
import { createUser, lockUser } from "./users";

async function replacePassword(
  tx: Transaction,
  user: User,
  passwordHash: string,
  keptSignInId?: string,
): Promise<void> {
  await storePasswordHash(tx, user.id, passwordHash);
  await endSignIns(tx, user.id, { except: keptSignInId });
  await dropResetCodes(tx, user.id);
  await warnOwner(tx, user, "password");
}

export async function changePassword(
  ctx: CallerContext,
  { currentPassword, password }: Input<"changePassword">,
): Promise<Done> {
  await checkOwnPassword(ctx, currentPassword, "currentPassword");
  const passwordHash = await hashNewPassword(password);
  await transact(ctx, async (tx) =>
    replacePassword(tx, await lockCaller(tx), passwordHash, tx.caller.signInId),
  );
  return {};
}

export async function requestPasswordReset(
  ctx: RequestContext,
  { email }: Input<"requestPasswordReset">,
): Promise<Done> {
  const userId = await findUserId(ctx, email);
  await transact(ctx, (tx) => sendCode(tx, email, { purpose: "reset", userId, recipient: email }));
  return {};
}

export async function resetPassword(
  ctx: RequestContext,
  input: Input<"resetPassword">,
): Promise<SignedIn> {
  const { email } = input;
  const passwordHash = await hashNewPassword(input.password);
  return transact(ctx, async (tx) => {
    const challenge = await tryCode(tx, "reset", { owner: email }, input.code);
    const user = challenge.userId ? await lockUser(tx, challenge.userId) : null;
    if (user?.signInEmail !== email) throw spentCode();
    const disowned = input.newAccount === true && !user.signInEmailConfirmed;
    // Asked only after the code, so that nobody but the mail's reader learns of the account.
    const refusal = disowned ? null : proofRefusal(user, input);
    if (refusal) throw new KeptRefusal(refusal);

    await useUp(tx, challenge);
    await forgetGuesses(tx, email);
    const identity = { kind: "email", contact: email, confirmed: true } as const;
    if (disowned) {
      const userId = await createUser(tx, identity);
      await storePasswordHash(tx, userId, passwordHash);
      return startSignIn(tx, userId, input.deviceSecret);
    }

    await replacePassword(tx, user, passwordHash);
    await tx.db.deleteFrom("known_devices").where("user_id", "=", user.id).execute();
    if (!user.signInEmailConfirmed) await setIdentity(tx, user.id, identity);
    if (!keepsSignInPhone(user)) await dropIdentity(tx, user.id, "phone");
    return startSignIn(tx, user.id, input.deviceSecret);
  });
}

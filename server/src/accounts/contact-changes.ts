import { newPassword } from "@/domain/accounts/passwords";
import { unconfirmedEmail } from "@/domain/accounts/sign-ins";
import type { ContactKind, User } from "@/domain/accounts/types";
import { readInput, requirePhone } from "@/domain/api/input";
import type { Done } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { fields } from "@/domain/common/fields";
import type { CallerContext } from "@/server/src/platform/subject";
import { transact } from "@/server/src/platform/transaction";
import { sendCode, tryCode, useUp } from "./challenges";
import { dropIdentity, setIdentity } from "./contacts";
import { checkOwnPassword } from "./guessing";
import { warnOwner } from "./messages";
import { hashNewPassword, storePasswordHash } from "./passwords";
import { endSignIns, lockCaller } from "./sign-ins";
import { readUser } from "./users";

/*
 * A new sign-in address or number takes effect only when its code comes back. Until then the old
 * one works, and nothing tells whether the new one has an account already.
 */

const FIRST_PASSWORD = fields({ password: newPassword() });

async function sendConfirmation(
  ctx: CallerContext,
  kind: ContactKind,
  recipient: string,
  passwordHash?: string,
): Promise<Done> {
  const { userId } = ctx.caller;
  await transact(ctx, (tx) =>
    sendCode(tx, userId, { purpose: `confirm_${kind}`, userId, recipient, passwordHash }),
  );
  return {};
}

export async function resendEmailCode(ctx: CallerContext): Promise<Done> {
  return sendConfirmation(ctx, "email", unconfirmedEmail(await readUser(ctx, ctx.caller.userId)));
}

export async function offerEmail(
  ctx: CallerContext,
  { email, password }: Input<"offerEmail">,
): Promise<Done> {
  const user = await readUser(ctx, ctx.caller.userId);
  if (user.signInEmail) {
    await checkOwnPassword(ctx, password);
    return sendConfirmation(ctx, "email", email);
  }
  readInput(FIRST_PASSWORD, { password }, {});
  return sendConfirmation(ctx, "email", email, await hashNewPassword(password));
}

export async function offerPhone(ctx: CallerContext, input: Input<"offerPhone">): Promise<Done> {
  const phone = requirePhone(input.phone, null, "phone");
  const user = await readUser(ctx, ctx.caller.userId);
  if (user.signInEmail) await checkOwnPassword(ctx, input.password ?? "");
  return sendConfirmation(ctx, "phone", phone);
}

export function confirmContact(ctx: CallerContext, kind: ContactKind, code: string): Promise<User> {
  const { userId } = ctx.caller;
  return transact(ctx, async (tx) => {
    const challenge = await tryCode(tx, `confirm_${kind}`, { owner: userId }, code);
    const { recipient: contact, passwordHash } = challenge;
    const before = await lockCaller(tx);
    await useUp(tx, challenge);
    await setIdentity(tx, userId, { kind, contact, confirmed: true });
    if (passwordHash && !before.signInEmail) await storePasswordHash(tx, userId, passwordHash);
    if (![before.signInEmail, before.signInPhone].includes(contact)) {
      await warnOwner(tx, before, kind);
    }
    return readUser(tx, userId);
  });
}

/** Only an account with a password gets past the check, so none is left without a way in. */
export async function removePhone(ctx: CallerContext, input: Input<"removePhone">): Promise<User> {
  await checkOwnPassword(ctx, input.password);
  return transact(ctx, async (tx) => {
    const user = await lockCaller(tx);
    await dropIdentity(tx, user.id, "phone");
    await endSignIns(tx, user.id, { except: tx.caller.signInId });
    return { ...user, signInPhone: null };
  });
}

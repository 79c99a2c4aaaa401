import type { SignedIn } from "@/domain/accounts/types";
import { requirePhone } from "@/domain/api/input";
import type { Input, Result } from "@/domain/api/routes";
import type { RequestContext } from "@/server/src/platform/subject";
import { transact } from "@/server/src/platform/transaction";
import { sendCode, tryCode, useUp } from "./challenges";
import { findUserId } from "./contacts";
import { startSignIn } from "./sign-ins";
import { createUser } from "./users";

export function requestPhoneCode(
  ctx: RequestContext,
  { phone }: Input<"requestPhoneCode">,
): Promise<Result<"requestPhoneCode">> {
  const recipient = requirePhone(phone, null, "phone");
  return transact(ctx, async (tx) => {
    const userId = await findUserId(tx, recipient);
    return {
      challengeId: await sendCode(tx, recipient, { purpose: "sign_in", userId, recipient }),
    };
  });
}

export function verifyPhoneCode(
  ctx: RequestContext,
  { challengeId, code, deviceSecret }: Input<"verifyPhoneCode">,
): Promise<SignedIn> {
  return transact(ctx, async (tx) => {
    const challenge = await tryCode(tx, "sign_in", { id: challengeId }, code);
    await useUp(tx, challenge);
    const contact = challenge.recipient;
    const userId =
      (await findUserId(tx, contact)) ??
      (await createUser(tx, { kind: "phone", contact, confirmed: true }));
    return startSignIn(tx, userId, deviceSecret);
  });
}

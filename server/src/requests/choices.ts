import { DEFAULT_MAIL_KINDS, tidyMailKinds } from "@/domain/requests/mail";
import type { MailChoices } from "@/domain/requests/types";
import type { CallerContext, CallerTransaction } from "@/server/src/platform/subject";

export async function getMailChoices(ctx: CallerContext): Promise<MailChoices> {
  const chosen = await ctx.db
    .selectFrom("mail_choices")
    .select("kinds")
    .where("user_id", "=", ctx.caller.userId)
    .executeTakeFirst();
  return chosen ?? { kinds: DEFAULT_MAIL_KINDS };
}

/** A choice holds from now on: switching a kind on mails nothing of the past. */
export async function setMailChoices(
  tx: CallerTransaction,
  input: MailChoices,
): Promise<MailChoices> {
  const chosen = { kinds: tidyMailKinds(input.kinds), gathered_until: tx.now };
  await tx.db
    .insertInto("mail_choices")
    .values({ user_id: tx.caller.userId, ...chosen })
    .onConflict((conflict) => conflict.column("user_id").doUpdateSet(chosen))
    .execute();
  return { kinds: chosen.kinds };
}

import type { Context } from "./context";
import { enqueue, type Job } from "./jobs";
import { type Letter, renderLetter } from "./letter";
import { newId } from "./random";
import { SendFailure, type Sms } from "./senders";
import type { Transaction } from "./transaction";

type Content = { mail: Letter & { to: string } } | { sms: Sms };

/** `userIds` are the recipient and anyone whom the text names. Their purge drops the message. */
export type Message = Content & { userIds: string[] };

const ROWS_PER_INSERT = 1000;

async function send({ platform }: Context, content: Content): Promise<void> {
  const { mail, sms } = platform.senders;
  if ("mail" in content) return mail({ to: content.mail.to, ...renderLetter(content.mail) });
  if (!sms) throw new SendFailure("SMS was not sent: SMS_URL is not set");
  return sms(content.sms);
}

export const deliverMessage: Job = {
  name: "deliver_message",
  async run(ctx, id) {
    const row = await ctx.db
      .selectFrom("outbox")
      .select("sealed")
      .where("id", "=", id)
      .executeTakeFirst();
    if (!row) return;
    try {
      await send(ctx, ctx.vault.open<Content>(row.sealed));
    } catch (error) {
      if (!(error instanceof SendFailure && error.final)) throw error;
      ctx.platform.log.warn(error.message);
    }
    await ctx.db.deleteFrom("outbox").where("id", "=", id).execute();
  },
};

/** Stores mail and SMS with the transaction. The queue sends them, and retries until it can. */
export async function queueMessages(
  tx: Transaction,
  messages: Message[],
  urgency: "now" | "bulk" = "now",
): Promise<void> {
  for (let start = 0; start < messages.length; start += ROWS_PER_INSERT) {
    const rows = messages.slice(start, start + ROWS_PER_INSERT).map(({ userIds, ...content }) => ({
      id: newId(),
      user_ids: userIds,
      sealed: tx.vault.seal(content),
      created_at: tx.now,
    }));
    await tx.db.insertInto("outbox").values(rows).execute();
    await enqueue(
      tx,
      deliverMessage,
      rows.map(({ id }) => id),
      urgency,
    );
  }
}

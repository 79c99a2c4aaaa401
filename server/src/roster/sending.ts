import { Refusal } from "@/domain/api/refusal";
import { DAY, later, SECOND } from "@/domain/common/time";
import { INVITATION_LIFE, ROSTER_LIMITS } from "@/domain/roster/invitations";
import type { Context } from "@/server/src/platform/context";
import { enqueue, type Job } from "@/server/src/platform/jobs";
import { type Limit, refund, spend } from "@/server/src/platform/limits";
import { SendFailure } from "@/server/src/platform/senders";
import type { Settings } from "@/server/src/platform/settings";
import { transact, type Transaction } from "@/server/src/platform/transaction";
import { sendLink } from "./message";
import {
  type InvitationRecord,
  OPENED_COLUMNS,
  openInvitation,
  saveInvitations,
  secretHash,
} from "./records";
import type { InvitationsTable } from "./tables";

/** How long the details of someone who never joined are kept, once their link has expired. */
const KEPT_AFTER_EXPIRY = 90 * DAY;

/**
 * Anyone can create a community and import a roster, so the server as a whole has a daily cap. The
 * one on texts is apart from that on sign-in codes, so that an import never uses those up.
 */
function limitsOn({ sms, invitationDailyCap }: Settings, recipient: string): [Limit, string][] {
  const cap =
    sms && !recipient.includes("@")
      ? { name: "invitations texted", most: sms.dailyCap }
      : { name: "invitations mailed", most: invitationDailyCap };
  return [
    [ROSTER_LIMITS.received, recipient],
    [{ ...cap, windowMs: DAY, message: "No more invitations can be sent today" }, "everyone"],
  ];
}

async function deliver(
  ctx: Context,
  invitation: InvitationRecord,
): Promise<Partial<InvitationsTable>> {
  const limits = limitsOn(ctx.settings, invitation.sentTo);
  try {
    await transact(ctx, async (tx) => {
      for (const [limit, who] of limits) await spend(tx, limit, who);
    });
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 429)) throw error;
    return {
      delivery: "held",
      held_until: later(ctx.now, (error.retryAfterSeconds ?? 0) * SECOND),
    };
  }
  try {
    await sendLink(ctx, invitation);
    return { delivery: "sent", expires_at: later(ctx.now, INVITATION_LIFE) };
  } catch (error) {
    if (error instanceof SendFailure && error.final) return { delivery: "refused" };
    for (const [limit, who] of limits) await refund(ctx, limit, who);
    throw error;
  }
}

export const sendInvitation: Job = {
  name: "send_invitation",
  async run(ctx, id) {
    const row = await ctx.db
      .selectFrom("invitations")
      .select(OPENED_COLUMNS)
      .where("id", "=", id)
      .where("status", "=", "open")
      .where("delivery", "=", "queued")
      .executeTakeFirst();
    if (!row) return;
    const invitation = openInvitation(ctx.vault, row);
    await ctx.db
      .updateTable("invitations")
      .set(await deliver(ctx, invitation))
      // If it was issued again meanwhile, its new link has yet to go out.
      .where("secret_hash", "=", secretHash(ctx.vault, invitation.secret))
      .execute();
  },
};

export async function queueInvitations(
  tx: Transaction,
  invitations: InvitationRecord[],
): Promise<void> {
  await saveInvitations(tx, invitations, "issued");
  const ids = invitations.map(({ id }) => id);
  await enqueue(tx, sendInvitation, ids, ids.length > 1 ? "bulk" : "now");
}

/** Sends what a limit held back, and forgets people who never joined. */
export const tendInvitations: Job = {
  name: "tend_invitations",
  schedule: "*/5 * * * *",
  async run(ctx) {
    await transact(ctx, async (tx) => {
      const due = await tx.db
        .updateTable("invitations")
        .set({ delivery: "queued", held_until: null })
        .where("delivery", "=", "held")
        .where("held_until", "<=", tx.now)
        .returning("id")
        .execute();
      await enqueue(
        tx,
        sendInvitation,
        due.map(({ id }) => id),
        "bulk",
      );
    });
    await ctx.db
      .deleteFrom("invitations")
      .where("status", "<>", "accepted")
      .where("expires_at", "<=", later(ctx.now, -KEPT_AFTER_EXPIRY))
      .execute();
  },
};

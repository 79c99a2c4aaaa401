import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { Refusal } from "@/domain/api/refusal";
import { DAY, later, SECOND } from "@/domain/common/time";
import { WEB_APP_PATH } from "@/domain/common/web-app";
import { INVITATION_DAYS, INVITATION_LIFE, ROSTER_LIMITS } from "@/domain/roster/invitations";
import { readCommunity } from "@/server/src/communities/records";
import type { Context } from "@/server/src/platform/context";
import { enqueue, type Job } from "@/server/src/platform/jobs";
import { renderLetter } from "@/server/src/platform/letter";
import { type Limit, refund, spend } from "@/server/src/platform/limits";
import { SendFailure } from "@/server/src/platform/senders";
import type { Settings } from "@/server/src/platform/settings";
import { transact, type Transaction } from "@/server/src/platform/transaction";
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

export function whyNotTextable({ sms }: Settings, phone: string): string | null {
  if (!sms) return "This server sends no text messages. Add an e-mail address";
  if (sms.countries.length === 0) return null;
  return sms.countries.includes(parsePhoneNumberFromString(phone)?.country ?? "")
    ? null
    : "Text messages can't be sent to that country. Add an e-mail address";
}

/** It names no person and no unit, since the address may be a stranger's. */
async function send(
  ctx: Context,
  { communityId, sentTo: to, secret }: InvitationRecord,
): Promise<void> {
  const { mail, sms } = ctx.platform.senders;
  const { name } = await readCommunity(ctx, communityId);
  // A browser sends no fragment to any server, so the secret reaches no log and no referrer.
  const url = `${ctx.settings.publicUrl}${WEB_APP_PATH}/invitation#${secret}`;
  const terms = `The link works once, for ${INVITATION_DAYS} days.`;
  if (to.includes("@")) {
    const letter = renderLetter({
      subject: `Join ${name} on Gatelight`,
      heading: `You are invited to ${name}`,
      paragraphs: [
        `${name} uses Gatelight for visitors. Make a pass, share it, and hear when your guest is at the gate.`,
        `${terms} Sign up under your own full name.`,
      ],
      action: { label: "Accept the invitation", url },
      footnote:
        "Not your community? Someone may have mistyped an address. You can ignore this e-mail.",
    });
    return mail({ to, ...letter });
  }
  if (!sms || whyNotTextable(ctx.settings, to)) {
    throw new SendFailure("SMS was not sent: the settings no longer allow it", true);
  }
  return sms({ to, text: `${name} invites you to Gatelight, for visitor passes. ${terms} ${url}` });
}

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
    await send(ctx, invitation);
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

import { WEB_APP_PATH } from "@/domain/common/web-app";
import { INVITATION_DAYS } from "@/domain/roster/invitations";
import { isTextable } from "@/server/src/accounts/options";
import { readCommunity } from "@/server/src/communities/records";
import type { Context } from "@/server/src/platform/context";
import { renderLetter } from "@/server/src/platform/letter";
import { SendFailure } from "@/server/src/platform/senders";
import type { Settings } from "@/server/src/platform/settings";
import type { InvitationRecord } from "./records";

export function whyNotTextable(settings: Settings, phone: string): string | null {
  if (!settings.sms) return "This server sends no text messages. Add an e-mail address";
  return isTextable(settings, phone)
    ? null
    : "Text messages can't be sent to that country. Add an e-mail address";
}

/** It names no person and no unit, since the address may be a stranger's. */
export async function sendLink(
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
  if (!sms || !isTextable(ctx.settings, to)) {
    throw new SendFailure("SMS was not sent: the settings no longer allow it", true);
  }
  return sms({ to, text: `${name} invites you to Gatelight, for visitor passes. ${terms} ${url}` });
}

import { Refusal } from "@/domain/api/refusal";
import { displayZone, HOUR, localTime } from "@/domain/common/time";
import type { PassRecord } from "@/domain/passes/types";
import { walkInName } from "@/domain/walk-ins/notices";
import { confirmedContacts } from "@/server/src/accounts/contacts";
import { isTextable } from "@/server/src/accounts/options";
import { readCommunity } from "@/server/src/communities/records";
import { type Limit, spend } from "@/server/src/platform/limits";
import { type Message, queueMessages } from "@/server/src/platform/outbox";
import type { Transaction } from "@/server/src/platform/transaction";
import { answerLink } from "./link";

/** Texts cost the operator money. Past this, the host still has the inbox and the e-mail. */
const TEXTS: Limit = { name: "walk-in texts", most: 10, windowMs: HOUR, message: "Too many texts" };

async function mayText(tx: Transaction, userId: string, phone: string): Promise<boolean> {
  if (!isTextable(tx.settings, phone)) return false;
  try {
    await spend(tx, TEXTS, userId);
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** A closed app hears nothing, so the request also goes to the host's confirmed e-mail and phone. */
export async function reachHost(tx: Transaction, pass: PassRecord): Promise<void> {
  const userIds = [pass.hostUserId];
  const { email, phone } = (await confirmedContacts(tx, userIds)).get(pass.hostUserId) ?? {};
  if (!email && !phone) return;

  const { name, timeZone } = await readCommunity(tx, pass.communityId);
  const heading = `${walkInName(pass)} is at the gate`;
  const url = answerLink(tx, pass.id);
  const deadline = `${localTime(pass.endAt, timeZone)} ${displayZone(timeZone)}`;
  const messages: Message[] = [];
  if (email) {
    const mail = {
      to: email,
      subject: `${heading} of ${name}`,
      heading,
      paragraphs: [
        `The guard at ${name} asks whether to let them in.`,
        `Purpose: ${pass.purpose}`,
        `Answer by ${deadline}.`,
      ],
      action: { label: "Confirm or decline", url },
      footnote: "The link works once. Anyone who has it can answer, so don't forward this e-mail.",
    };
    messages.push({ mail, userIds });
  }
  if (phone && (await mayText(tx, pass.hostUserId, phone))) {
    const text = `Gatelight: ${heading} of ${name}. Confirm or decline by ${deadline}: ${url}`;
    messages.push({ sms: { to: phone, text }, userIds });
  }
  await queueMessages(tx, messages);
}

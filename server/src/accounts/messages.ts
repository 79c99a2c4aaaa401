import { type CodePurpose, CODES } from "@/domain/accounts/codes";
import { DAYS_UNTIL_PURGE } from "@/domain/accounts/deletion";
import { DELETED_USER, type User } from "@/domain/accounts/types";
import type { Letter } from "@/server/src/platform/letter";
import { type Message, queueMessages } from "@/server/src/platform/outbox";
import type { Transaction } from "@/server/src/platform/transaction";

/** These hold no name, since the address may be a stranger's. */
const CODE_LETTERS = {
  confirm_email: {
    subject: "Confirm your e-mail address for Gatelight",
    heading: "Confirm your e-mail address",
    paragraphs: ["Enter this code in Gatelight to confirm that this address is yours."],
    footnote: "Not you? Someone may have mistyped their address. You can ignore this e-mail.",
  },
  reset: {
    subject: "Reset your Gatelight password",
    heading: "Reset your password",
    paragraphs: ["Enter this code in Gatelight to choose a new password."],
    footnote: "Not you? You can ignore this e-mail. The password stays as it is.",
  },
} satisfies Record<string, Letter>;

export function codeMessage(
  purpose: CodePurpose,
  to: string,
  code: string,
  userIds: string[],
): Message {
  const advice = `It works once, for ${CODES[purpose].minutes} minutes. Don't share it.`;
  if (purpose === "sign_in" || purpose === "confirm_phone") {
    const use = purpose === "sign_in" ? "sign-in code" : "code to confirm this number";
    return { userIds, sms: { to, text: `${code} is your Gatelight ${use}. ${advice}` } };
  }
  const letter = CODE_LETTERS[purpose];
  return { userIds, mail: { ...letter, to, code, paragraphs: [...letter.paragraphs, advice] } };
}

const RESET_ADVICE = 'Not you? Choose "Forgot password?" in Gatelight. It signs every device out.';

const WARNINGS = {
  password: {
    subject: "Your Gatelight password was changed",
    heading: "Your password was changed",
    paragraphs: ["Your other devices have been signed out."],
    footnote: RESET_ADVICE,
  },
  phone: {
    subject: "A phone number was added to your Gatelight account",
    heading: "You have a new sign-in number",
    paragraphs: ['You can see it in Settings, under "Sign-in and security".'],
    footnote: `${RESET_ADVICE} Then remove the number.`,
  },
  email: {
    subject: "Your Gatelight sign-in address was changed",
    heading: "Your sign-in address was changed",
    paragraphs: ["This address no longer signs in to your account, and gets no more mail from it."],
    footnote: "Not you? Ask your community's admin to remove that account.",
  },
  deletion: {
    subject: "Your Gatelight data will be deleted",
    heading: `Your data will be deleted in ${DAYS_UNTIL_PURGE} days`,
    paragraphs: [
      "You have been signed out everywhere, and have left your communities.",
      `Your past passes stay in their security records, under "${DELETED_USER}".`,
    ],
    footnote: 'Changed your mind? Sign in before then, and choose "Keep my account".',
  },
} satisfies Record<string, Letter>;

/** Tells a confirmed address of a change, in case it was not its owner who made it. */
export async function warnOwner(
  tx: Transaction,
  user: User,
  change: keyof typeof WARNINGS,
): Promise<void> {
  if (!user.signInEmail || !user.signInEmailConfirmed) return;
  const mail = { ...WARNINGS[change], to: user.signInEmail };
  await queueMessages(tx, [{ userIds: [user.id], mail }]);
}

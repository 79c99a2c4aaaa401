import { type CodePurpose, CODES } from "@/domain/accounts/codes";
import type { Letter } from "@/server/src/platform/letter";
import type { Message } from "@/server/src/platform/outbox";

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

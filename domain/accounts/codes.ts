import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { invalid, type Refusal, wrongState } from "@/domain/api/refusal";
import { readCode } from "@/domain/common/codes";
import { tidiedText } from "@/domain/common/fields";
import { HOUR, MINUTE } from "@/domain/common/time";
import type { ContactKind, SignInOptions } from "./types";

const ONE_TIME = { digits: 6, minutes: 5 };

/** What each kind of code is for, how it travels, its length and its life. */
export const CODES = {
  sign_in: { by: "phone", ...ONE_TIME },
  confirm_phone: { by: "phone", ...ONE_TIME },
  confirm_email: { by: "email", ...ONE_TIME },
  reset: { by: "email", digits: 8, minutes: 10 },
} satisfies Record<string, { by: ContactKind; digits: number; minutes: number }>;

export type CodePurpose = keyof typeof CODES;

const TRIES_PER_CODE = 5;

/** Each holds for one recipient, whatever the codes are for. */
export const CODE_LIMITS = {
  spacing: { name: "code gap", most: 1, windowMs: MINUTE, message: "A code was just sent" },
  sent: { name: "codes sent", most: 5, windowMs: HOUR, message: "Too many codes were asked for" },
  tried: { name: "codes tried", most: 10, windowMs: HOUR, message: "Too many wrong codes" },
};

export const missingDigits = (digits: number): string => `Enter the ${digits} digits of the code`;

export function oneTimeCode(purpose: CodePurpose) {
  const { digits } = CODES[purpose];
  const problem = missingDigits(digits);
  return tidiedText(readCode)
    .required(problem)
    .matches(new RegExp(`^\\d{${digits}}$`), problem);
}

export function isCodeLive(code: { tries: number; expiresAt: Date }, now: Date): boolean {
  return code.tries < TRIES_PER_CODE && now < code.expiresAt;
}

export function wrongCode(): Refusal {
  return invalid({ code: "That code is not right" });
}

export function spentCode(): Refusal {
  return invalid({ code: "That code no longer works. Ask for a new one." });
}

/** Refuses unless this server texts codes to that E.164 number. */
export function checkTextable(options: SignInOptions, phone: string): void {
  if (!options.phoneSignIn) throw wrongState("no_sms", "This server doesn't send text messages");
  const country = parsePhoneNumberFromString(phone)?.country;
  if (!options.phoneCountries.some(({ code }) => code === country)) {
    throw invalid({ phone: "Codes can't be sent to that country" });
  }
}

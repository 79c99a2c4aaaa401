import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { invalid, Refusal } from "@/domain/api/refusal";
import { toE164 } from "@/domain/common/phone";
import { searchWords } from "@/domain/common/text";
import type { User } from "./types";

/** The code of a reset's refusal when it must also send the one field that the refusal names. */
export const PROOF_NEEDED = "proof_needed";

export type Proof = "phone" | "fullName";

const PROOF_WORDS: Record<Proof, string> = { phone: "phone number", fullName: "full name" };

/** What a reset must know besides its code, since an unconfirmed address may be a stranger's. */
function proofFor(user: User): Proof | null {
  if (user.signInEmailConfirmed) return null;
  if (user.phone) return "phone";
  return user.fullName ? "fullName" : null;
}

function isProven(user: User, proof: Proof, typed: string): boolean {
  if (proof === "phone") {
    return toE164(typed, parsePhoneNumberFromString(user.phone)?.country) === user.phone;
  }
  const wordsOf = (name: string): string => searchWords(name).join(" ") || name;
  return wordsOf(typed) === wordsOf(user.fullName);
}

/** Why a reset that has the right code is still refused, if it is. */
export function proofRefusal(
  user: User,
  sent: Partial<Record<Proof, string | null>>,
): Refusal | null {
  const proof = proofFor(user);
  if (!proof) return null;
  const typed = sent[proof];
  if (!typed) {
    const message = `Also enter the ${PROOF_WORDS[proof]} in your profile`;
    return new Refusal(422, PROOF_NEEDED, message, { fields: { [proof]: message } });
  }
  if (isProven(user, proof, typed)) return null;
  return invalid({ [proof]: `That is not the ${PROOF_WORDS[proof]} in the profile` });
}

/**
 * Someone else may have made an unconfirmed account, even in its owner's name, and must keep no way
 * into it. So its sign-in number outlasts a reset only where that very number was the proof.
 */
export function keepsSignInPhone(user: User): boolean {
  return user.signInEmailConfirmed || user.signInPhone === user.phone;
}

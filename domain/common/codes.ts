import { normalised, withPlainDigits } from "./text";

/** Digits and capitals, less those that are misread: 0, 1, I, L, O and U. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
export const CODE_LENGTH = 8;

const SEPARATORS = /[\s\p{Pd}\p{Default_Ignorable_Code_Point}]/gu;

/** A pass, invite or one-time code as typed or pasted, without its case, spaces and hyphens. */
export function readCode(typed: string): string {
  return withPlainDigits(normalised(typed, "NFKC")).replace(SEPARATORS, "").toUpperCase();
}

/** `randomBelow` must be a cryptographic source. */
export function makeCode(randomBelow: (limit: number) => number): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomBelow(CODE_ALPHABET.length)),
  ).join("");
}

/** "K7M2-9XQP", as people read it out. */
export function displayCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

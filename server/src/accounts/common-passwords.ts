import { dictionary } from "@zxcvbn-ts/language-common";

const COMMON = new Set([...dictionary["passwords-common"], "gatelight"]);
const RUNS = ["1234567890", "abcdefghijklmnopqrstuvwxyz", "qwertyuiopasdfghjklzxcvbnm"]
  .flatMap((run) => [run, [...run].reverse().join("")])
  .map((run) => run.repeat(3));
/** A piece this short adds next to nothing. */
const SHORT = 5;

function isObvious(text: string): boolean {
  if (text.length <= SHORT || COMMON.has(text) || RUNS.some((run) => run.includes(text))) {
    return true;
  }
  const repeated = /^(.+?)\1+$/s.exec(text)?.[1];
  return repeated !== undefined && isObvious(repeated);
}

/**
 * Few listed passwords are long enough to be tried here, so this also knows how people stretch
 * them: by repeating one, or by adding a year, a run of digits or a mark.
 */
export function isCommonPassword(password: string): boolean {
  const text = password.toLowerCase().replace(/\s/g, "");
  const [, word, padding = ""] = /^(.*\p{L})([\d!-/:-@_]+)$/su.exec(text) ?? [];
  const digits = padding.replace(/\D{1,2}$/, "").replace(/^\D/, "");
  return isObvious(text) || (word !== undefined && isObvious(word) && isObvious(digits));
}

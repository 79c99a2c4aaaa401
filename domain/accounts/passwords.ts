import { invalid, Refusal, tooOften } from "@/domain/api/refusal";
import { exactText, tidiedText } from "@/domain/common/fields";
import { normalised } from "@/domain/common/text";
import { DAY, MINUTE, SECOND } from "@/domain/common/time";

export const SHORTEST_PASSWORD = 12;
const LONGEST_PASSWORD = 128;
/** Wrong guesses are forgotten once this long has passed without another. */
export const GUESS_MEMORY_MS = DAY;

const FREE_GUESSES = 10;
const LONGEST_WAIT_MINUTES = 15;
const TOO_LONG = `Use at most ${LONGEST_PASSWORD} characters`;

/** Keyboards differ in how they spell "é", and the same password must work on each. */
const inOneSpelling = (password: string): string => normalised(password, "NFKC");
const lengthOf = (password: string): number => [...password].length;

export function typedPassword() {
  return tidiedText(inOneSpelling).test(
    "max",
    TOO_LONG,
    (text) => !text || lengthOf(text) <= LONGEST_PASSWORD,
  );
}

export function newPassword() {
  return typedPassword()
    .required("Choose a password")
    .test(
      "min",
      `Use at least ${SHORTEST_PASSWORD} characters`,
      (text) => !text || lengthOf(text) >= SHORTEST_PASSWORD,
    );
}

/** A random value that a device makes once and keeps. It says nothing about who signed in. */
export function deviceSecret() {
  const problem = "Use 32 to 128 random characters";
  return exactText().min(32, problem).max(128, problem);
}

export interface Guesses {
  count: number;
  lastAt: Date;
}

/** Counts one more guess, or refuses: after the tenth, the waits are 1, 2, 4, 8 and 15 minutes. */
export function countGuess({ count, lastAt }: Guesses, now: Date): Guesses {
  const since = now.getTime() - lastAt.getTime();
  if (since >= GUESS_MEMORY_MS) return { count: 1, lastAt: now };
  if (count >= FREE_GUESSES) {
    const wait = Math.min(2 ** (count - FREE_GUESSES), LONGEST_WAIT_MINUTES) * MINUTE;
    if (since < wait) throw tooOften("Too many wrong passwords", (wait - since) / SECOND);
  }
  return { count: count + 1, lastAt: now };
}

/** The same for an unknown address as for a wrong password. */
export function wrongCredentials(): Refusal {
  return new Refusal(401, "wrong_credentials", "Wrong e-mail address or password");
}

/** For someone who is signed in, where a 401 would sign them out. */
export function wrongPassword(path: string): Refusal {
  return invalid({ [path]: "That is not your password" });
}

export function commonPassword(): Refusal {
  return invalid({ password: "That password is too common. Try a few unrelated words." });
}

import { Refusal, wrongState } from "@/domain/api/refusal";
import { DAY, MINUTE } from "@/domain/common/time";
import type { ContactKind, User } from "./types";

export const ACCESS_TOKEN_MS = 15 * MINUTE;
export const SIGN_IN_MS = 30 * DAY;
export const KNOWN_DEVICE_MS = 365 * DAY;

/**
 * Whether a refresh token may be traded. The one that was traded last still may, since its reply
 * could have been lost, and so may its successors. Any other has been copied.
 */
export function mayTrade(
  token: { id: string; parentId: string | null },
  lastTradedId: string | null,
): boolean {
  return token.id === lastTradedId || token.parentId === lastTradedId;
}

export function contactTaken(kind: ContactKind): Refusal {
  const message =
    kind === "email"
      ? 'That e-mail address already has an account. If the address is yours, "Forgot password?" lets you in.'
      : "That phone number already has an account";
  return new Refusal(409, `${kind}_taken`, message, { fields: { [kind]: message } });
}

/** The sign-in address that is still to be confirmed, or a refusal. */
export function unconfirmedEmail({ signInEmail, signInEmailConfirmed }: User): string {
  if (signInEmail && !signInEmailConfirmed) return signInEmail;
  throw wrongState("nothing_to_confirm", "There is no e-mail address to confirm");
}

/** In each list the first match wins, since every browser also names those it descends from. */
const BROWSERS: [RegExp, string][] = [
  [/Edg\w*\//, "Edge"],
  [/OPR\//, "Opera"],
  [/SamsungBrowser\//, "Samsung Internet"],
  [/Firefox\/|FxiOS\//, "Firefox"],
  [/Chrome\/|CriOS\//, "Chrome"],
  [/Safari\//, "Safari"],
];
const SYSTEMS: [RegExp, string][] = [
  [/Android|okhttp/, "Android"],
  [/iPhone|iPad|CFNetwork/, "iOS"],
  [/Windows/, "Windows"],
  [/Macintosh/, "macOS"],
  [/CrOS/, "ChromeOS"],
  [/Linux/, "Linux"],
];

/** "Chrome on Windows", "The app on Android". */
export function describeDevice(userAgent: string): string {
  const [browser, system] = [BROWSERS, SYSTEMS].map(
    (names) => names.find(([pattern]) => pattern.test(userAgent))?.[1],
  );
  return system ? `${browser ?? "The app"} on ${system}` : (browser ?? "Unknown device");
}

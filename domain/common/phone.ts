import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";
import { cleanLine, withPlainDigits } from "./text";

export const PHONE_PROBLEM = "Enter a phone number with its country code, like +44 7400 123456";

/** The number in E.164, or null. Without a `country`, only international forms can be read. */
export function toE164(typed: string, country?: string | null): string | null {
  const text = withPlainDigits(cleanLine(typed))
    .replace(/[\u200e\u200f]/g, "")
    .replace(/^\(\+/, "+(");
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  for (const form of [text, text.replace(/^00/, "+")]) {
    const phone = parsePhoneNumberFromString(form, { defaultCountry, extract: false });
    if (phone?.isValid()) return phone.number;
  }
  return null;
}

/** "+44 7400 123456". */
export function displayPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

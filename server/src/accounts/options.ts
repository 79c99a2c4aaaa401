import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from "libphonenumber-js/min";
import type { Country, SignInOptions } from "@/domain/accounts/types";
import type { Context } from "@/server/src/platform/context";
import type { Settings, SmsSettings } from "@/server/src/platform/settings";

// The server names the countries, since Hermes has no Intl.DisplayNames.
const names = new Intl.DisplayNames("en", { type: "region" });

const COUNTRIES: Country[] = getCountries()
  .map((code) => ({
    code,
    name: names.of(code) ?? code,
    callingCode: `+${getCountryCallingCode(code)}`,
  }))
  .sort((one, other) => one.name.localeCompare(other.name, "en"));

function allows({ countries }: SmsSettings, country = ""): boolean {
  return countries.length === 0 || countries.includes(country);
}

/** Whether the settings let any text go to this E.164 number. */
export function isTextable({ sms }: Settings, phone: string): boolean {
  return sms !== null && allows(sms, parsePhoneNumberFromString(phone)?.country);
}

export function signInOptions({ settings: { sms } }: Context): SignInOptions {
  if (!sms) return { phoneSignIn: false, phoneCountries: [] };
  return { phoneSignIn: true, phoneCountries: COUNTRIES.filter(({ code }) => allows(sms, code)) };
}

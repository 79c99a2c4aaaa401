import { getCountries, getCountryCallingCode } from "libphonenumber-js/min";
import type { Country, SignInOptions } from "@/domain/accounts/types";
import type { Context } from "@/server/src/platform/context";

// The server names the countries, since Hermes has no Intl.DisplayNames.
const names = new Intl.DisplayNames("en", { type: "region" });

const COUNTRIES: Country[] = getCountries()
  .map((code) => ({
    code,
    name: names.of(code) ?? code,
    callingCode: `+${getCountryCallingCode(code)}`,
  }))
  .sort((one, other) => one.name.localeCompare(other.name, "en"));

export function signInOptions({ settings: { sms } }: Context): SignInOptions {
  if (!sms) return { phoneSignIn: false, phoneCountries: [] };
  const allowed = ({ code }: Country): boolean =>
    sms.countries.length === 0 || sms.countries.includes(code);
  return { phoneSignIn: true, phoneCountries: COUNTRIES.filter(allowed) };
}

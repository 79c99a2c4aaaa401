import { getAllTimezones, getCountry, getTimezone, type Timezone } from "countries-and-timezones";
import type { Page } from "@/domain/api/route";
import type { TimeZoneChoice } from "@/domain/communities/types";

const ZONES = Object.values(getAllTimezones({ deprecated: true }));

/** Intl takes a zone's name in any case, but would give Asia/Kolkata back as Asia/Calcutta. */
export function properZone(timeZone: string): string {
  return ZONES.find(({ name }) => name.toLowerCase() === timeZone.toLowerCase())?.name ?? timeZone;
}

/** The country whose local phone formats a community in this zone uses. */
export function countryOf(timeZone: string): string | null {
  return getTimezone(properZone(timeZone))?.countries[0] ?? null;
}

/** Old spellings are left out. Africa/Accra stays: it is an alias, but of another country's zone. */
function isWorthOffering({ name, aliasOf, countries: [country] }: Timezone): boolean {
  if (!country || !name.includes("/")) return false;
  return !aliasOf || getTimezone(aliasOf)?.countries[0] !== country;
}

const CHOICES: TimeZoneChoice[] = ZONES.filter(isWorthOffering).map(
  ({ name, countries: [country = ""] }) => ({
    name,
    countryName: getCountry(country)?.name ?? "",
  }),
);

/** The app asks for these, since Hermes can't list zones and a table would weigh down every bundle. */
export async function listTimeZones(): Promise<Page<TimeZoneChoice>> {
  return { items: CHOICES, nextCursor: null };
}

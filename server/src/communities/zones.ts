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

/**
 * One name for each clock of a country: the zone's own, or else its first alias there. So
 * Africa/Accra stays, though it is an alias of another country's zone, and old spellings go.
 */
function isWorthOffering(zone: Timezone): boolean {
  const [country] = zone.countries;
  if (!country || !zone.name.includes("/")) return false;
  if (!zone.aliasOf) return true;
  const local = ZONES.filter(
    ({ name, countries }) => countries[0] === country && name.includes("/"),
  );
  if (local.some(({ name }) => name === zone.aliasOf)) return false;
  return local.find(({ aliasOf }) => aliasOf === zone.aliasOf) === zone;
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

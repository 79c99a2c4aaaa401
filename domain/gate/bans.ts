import { compactKey, searchWords } from "@/domain/common/text";
import type { BanMatch, Guest } from "@/domain/passes/types";

export interface BanTerms {
  name: string | null;
  vehiclePlate: string | null;
  reason: string;
}

export interface BanInForce extends BanTerms {
  id: string;
  clearedVisitorIds: string[];
}

function matchedBy(guest: Guest, ban: BanTerms): BanMatch["matchedBy"] | null {
  const plate = compactKey(ban.vehiclePlate ?? "");
  if (plate && plate === compactKey(guest.vehiclePlate ?? "")) return "plate";
  const banned = searchWords(ban.name ?? "");
  const given = searchWords(guest.name);
  return banned.length > 0 && banned.every((word) => given.includes(word)) ? "name" : null;
}

/** A name matches whatever its case, accents and word order, and with middle names added. */
export function matchBans(guests: Guest[], bans: BanInForce[]): BanMatch[] {
  return guests.flatMap((guest) =>
    bans.flatMap((ban) => {
      const by = ban.clearedVisitorIds.includes(guest.id) ? null : matchedBy(guest, ban);
      return by ? [{ banId: ban.id, visitorId: guest.id, matchedBy: by, reason: ban.reason }] : [];
    }),
  );
}

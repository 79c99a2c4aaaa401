import { wrongState } from "@/domain/api/refusal";
import { compactKey, searchWords } from "@/domain/common/text";
import type { BanMatch, Guest, PassRecord } from "@/domain/passes/types";

export interface BanTerms {
  name: string | null;
  vehiclePlate: string | null;
  reason: string;
}

export interface BanInForce extends BanTerms {
  id: string;
  clearedVisitorIds: string[];
}

function matchedBy(guest: Guest, ban: BanInForce): BanMatch["matchedBy"] | null {
  const plate = compactKey(ban.vehiclePlate ?? "");
  if (plate && plate === compactKey(guest.vehiclePlate ?? "")) return "plate";
  if (ban.clearedVisitorIds.includes(guest.id)) return null;
  const banned = searchWords(ban.name ?? "");
  const given = searchWords(guest.name);
  return banned.length > 0 && banned.every((word) => given.includes(word)) ? "name" : null;
}

/** A name matches whatever its case, accents and word order, and with middle names added. */
export function matchBans(guests: Guest[], bans: BanInForce[]): BanMatch[] {
  return guests.flatMap((guest) =>
    bans.flatMap((ban) => {
      const by = matchedBy(guest, ban);
      return by ? [{ banId: ban.id, visitorId: guest.id, matchedBy: by, reason: ban.reason }] : [];
    }),
  );
}

/** Two people can share a name, but two cars don't share a plate. */
export function requireNamesake(pass: PassRecord, banId: string, visitorId: string): void {
  const match = pass.bans.find((ban) => ban.banId === banId && ban.visitorId === visitorId);
  if (!match) throw wrongState("not_banned", "This ban doesn't hold that visitor back");
  if (match.matchedBy === "plate") {
    throw wrongState("plate_banned", "Their plate is banned. Lift the ban to let them in.");
  }
}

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

/** As many words as search runs together, since its tokens find the bans worth opening. */
const RUN_LENGTHS = [1, 2, 3];

/** Whether the given name holds all of the banned one, with words joined or split: "De Souza". */
function holdsName(given: string[], banned: string[]): boolean {
  if (banned.length === 0) return false;
  if (banned.length <= RUN_LENGTHS.length && given.join(" ") === banned.join("")) return true;
  const runs = new Set(
    given.flatMap((_, at) => RUN_LENGTHS.map((length) => given.slice(at, at + length).join(""))),
  );
  // A whole name is not run together, or a ban of Li Sa would stop every Lisa.
  const lengths = RUN_LENGTHS.filter((length) => length === 1 || length < banned.length);
  const reached = new Set([0]);
  for (const at of reached) {
    for (const end of lengths.map((length) => at + length)) {
      if (end <= banned.length && runs.has(banned.slice(at, end).join(""))) reached.add(end);
    }
  }
  return reached.has(banned.length);
}

function matchedBy(guest: Guest, ban: BanInForce): BanMatch["matchedBy"] | null {
  const plate = compactKey(ban.vehiclePlate ?? "");
  if (plate && plate === compactKey(guest.vehiclePlate ?? "")) return "plate";
  if (ban.clearedVisitorIds.includes(guest.id)) return null;
  return holdsName(searchWords(guest.name), searchWords(ban.name ?? "")) ? "name" : null;
}

/** A name matches whatever its case, accents, spacing and word order, and with middle names added. */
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

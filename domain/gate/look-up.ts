import type { Searchable } from "@/domain/common/search";
import { MINUTE } from "@/domain/common/time";
import { passSearchable } from "@/domain/passes/search";
import type { EntryRefusal, Pass, PassRecord } from "@/domain/passes/types";
import { entryRefusal, verdictAt } from "@/domain/passes/verdict";
import { showPass, type Viewer } from "@/domain/passes/view";
import type { GateAnswer } from "./types";

/** For each guard. Once it is reached, known codes are refused too, so guessing learns nothing. */
export const UNKNOWN_CODES = {
  name: "unknown pass codes",
  most: 30,
  windowMs: MINUTE,
  message: "Too many unknown codes",
};

/** One `entry_refused` event of the security record. Without a visitor, it is about the pass. */
export interface RefusedEntry {
  reason: EntryRefusal | "unknown_code";
  visitorId?: string;
}

export function gateAnswer(pass: PassRecord | undefined, viewer: Viewer, now: Date): GateAnswer {
  if (!pass) return { verdict: "unknown_code" };
  return { verdict: verdictAt(pass, now), pass: showPass(pass, viewer, now) };
}

/** What a look-up leaves in the record. A valid pass scanned on the way out leaves nothing. */
export function refusedAtLookUp(pass: PassRecord | undefined, now: Date): RefusedEntry[] {
  if (!pass) return [{ reason: "unknown_code" }];
  const verdict = verdictAt(pass, now);
  if (verdict !== "valid") return [{ reason: verdict }];
  if (pass.bans.length > 0) {
    const banned = new Set(pass.bans.map((ban) => ban.visitorId));
    return [...banned].map((visitorId) => ({ reason: "banned", visitorId }));
  }
  const usedUp = pass.guests.every(({ id }) => entryRefusal(pass, id, now) === "already_used");
  return usedUp ? [{ reason: "already_used" }] : [];
}

/** At the gate, a pass is found by its host's name as well. */
export function gateSearchable(pass: PassRecord): Searchable {
  const own = passSearchable(pass);
  return { ...own, texts: [...own.texts, pass.hostName] };
}

/** A search result. It carries no code or link, whoever searches. */
export function listedPass(pass: PassRecord, viewer: Viewer, now: Date): Pass {
  return { ...showPass(pass, viewer, now), code: undefined, link: undefined };
}

import { CODE_LENGTH, readCode } from "@/domain/common/codes";
import { SECOND } from "@/domain/common/time";

/** A QR that has been out of view for this long counts as shown anew. */
const OUT_OF_VIEW = 3 * SECOND;
/** People don't type a whole code with every key this close to the last; scanners do. */
const SCANNER_KEY_GAP = 80;
const CODE_LIKE = new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`);

/** Wider than the alphabet: a code misread with an O or a 1 deserves its "Unknown code" too. */
export function looksLikeCode(typed: string): boolean {
  return CODE_LIKE.test(readCode(typed));
}

/** A camera reports a QR many times a second. This passes each showing of one just once. */
export function createSightings(): (text: string, at: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (text, at) => {
    for (const [seen, time] of lastSeen) if (at - time >= OUT_OF_VIEW) lastSeen.delete(seen);
    const isNew = !lastSeen.has(text);
    lastSeen.set(text, at);
    return isNew;
  };
}

export interface BurstWatch {
  changed: (before: string, at: number) => void;
  /** What a scanner has just typed at the end of the text, if one has. */
  scanned: (text: string) => string | null;
}

/** Tells a scanner's keys from a person's, in a box that may hold half a search already. */
export function createBurstWatch(): BurstWatch {
  let burst = { from: 0, changes: 0, at: -Infinity };
  return {
    changed(before, at) {
      const goesOn = at - burst.at < SCANNER_KEY_GAP && before.length >= burst.from;
      burst = goesOn
        ? { ...burst, changes: burst.changes + 1, at }
        : { from: before.length, changes: 1, at };
    },
    scanned(text) {
      const tail = text.slice(burst.from);
      // A paste is one change. A busy phone may merge a few keys into one.
      return tail.length >= CODE_LENGTH && burst.changes >= CODE_LENGTH / 2 ? tail : null;
    },
  };
}

import type { Instant } from "@/domain/common/time";
import type { Pass, PassStatus, Verdict } from "@/domain/passes/types";
import type { BanTerms } from "./bans";

/** How the guard came to the pass on which they admit someone. */
export const FOUND_VIA = ["scan", "typed", "search", "walk_in"] as const;
export type FoundVia = (typeof FOUND_VIA)[number];

/** The answer to a look-up. Whether to open the gate is each visitor's `canEnter`. */
export interface GateAnswer {
  verdict: Verdict;
  /** Absent for an unknown code. */
  pass?: Pass;
  /** Set when the code is a regular's. */
  regular?: {
    /** Its days and hours, in words. */
    schedule: string;
    paused: boolean;
    /** A stay with no check-out on an earlier day's pass, as when they leave after hours. */
    openStay?: Pick<OpenStay, "passId" | "visitorId" | "checkedInAt">;
  };
}

/** Someone who has come in and not gone out. */
export interface OpenStay {
  id: string;
  passId: string;
  visitorId: string;
  visitorName: string;
  vehiclePlate: string | null;
  unitLabel: string;
  hostName: string;
  /** The community's, in which these times are shown. */
  timeZone: string;
  checkedInAt: Instant;
  checkedInBy: string;
  checkedInByName: string;
  /** The pass's end, or the moment it was cancelled. */
  dueOutAt: Instant;
  overstay: boolean;
  passStatus: PassStatus;
}

export interface GateCounts {
  /** Visitors yet to come on approved passes that are valid at some time in the rest of today. */
  expectedToday: number;
  inside: number;
  /** Those inside whose pass is over. */
  overstays: number;
  /** Walk-in requests that wait for their host. */
  waiting: number;
}

export interface Ban extends BanTerms {
  id: string;
  communityId: string;
  createdBy: string;
  createdByName: string;
  createdAt: Instant;
  namesakesCleared: number;
}

import type { Instant } from "@/domain/common/time";

export const VISIT_TYPES = ["guest", "employee", "service", "other"] as const;
export type VisitType = (typeof VISIT_TYPES)[number];

export type PassStatus = "pending" | "approved" | "rejected" | "cancelled" | "expired";
export type PassOrigin = "resident" | "walk_in";

/** What the gate says of a pass as a whole. */
export type Verdict =
  | "valid"
  | "not_yet_valid"
  | "expired"
  | "cancelled"
  | "rejected"
  | "pending_approval"
  | "unknown_code";

/** Why one visitor may not come in. */
export type EntryRefusal =
  Exclude<Verdict, "valid" | "unknown_code"> | "banned" | "already_inside" | "already_used";

interface PassFacts {
  id: string;
  communityId: string;
  /** The community's zone, in which the pass's times are shown. */
  timeZone: string;
  hostUserId: string;
  hostName: string;
  /** The host's unit when the pass was made. */
  unitLabel: string;
  visitType: VisitType;
  purpose: string;
  startAt: Instant;
  /** While a walk-in waits, this is when the host's time to answer runs out. */
  endAt: Instant;
  status: PassStatus;
  origin: PassOrigin;
  /** Rises with each edit. */
  version: number;
  /** Why an admin rejected or revoked it. Guards get null. */
  rejectReason: string | null;
  decidedBy: string | null;
  /** The host, or the guard who sent a walk-in. */
  createdBy: string;
  /** Set on the pass for one day of a regular. */
  regularId: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Guest {
  id: string;
  name: string;
  /** Guards get null. */
  phone: string | null;
  vehiclePlate: string | null;
}

/** One time through the gate. */
export interface Stay {
  id: string;
  visitorId: string;
  checkedInAt: Instant;
  checkedInBy: string;
  checkedInByName: string;
  checkedOutAt: Instant | null;
}

/** A ban that names one of a pass's visitors. */
export interface BanMatch {
  banId: string;
  visitorId: string;
  matchedBy: "name" | "plate";
  reason: string;
}

/** All that is known of a pass. Rules read this; `showPass` makes a caller's view of it. */
export interface PassRecord extends PassFacts {
  code: string;
  link: string;
  guests: Guest[];
  /** Oldest first, without those that were undone. */
  stays: Stay[];
  bans: BanMatch[];
  allowsReentry: boolean;
}

export interface Visitor extends Guest {
  passId: string;
  /** These four describe the latest stay. */
  checkedInAt: Instant | null;
  checkedOutAt: Instant | null;
  checkedInBy: string | null;
  checkedInByName: string | null;
  canEnter: boolean;
  refusal: EntryRefusal | null;
  /** For guards and admins only. */
  ban?: BanMatch;
}

/** A pass as one caller may see it. */
export interface Pass extends PassFacts {
  /** For the host and admins. */
  code?: string;
  /** The visitor's page. For the host and admins. */
  link?: string;
  visitors: Visitor[];
}

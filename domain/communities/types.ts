import type { ContactDetails } from "@/domain/accounts/types";
import type { Instant } from "@/domain/common/time";

export const ROLES = ["resident", "guard", "admin"] as const;
export type Role = (typeof ROLES)[number];

export type MembershipStatus = "pending" | "approved" | "rejected" | "removed";

export interface Community {
  id: string;
  name: string;
  address: string;
  /** An IANA name, such as Africa/Lagos. */
  timeZone: string;
  /** The country of its time zone, whose local phone formats are understood. */
  country: string | null;
  requiresPassApproval: boolean;
  allowsReentry: boolean;
  /** For admins only. */
  inviteCode?: string;
  createdBy: string;
  createdAt: Instant;
}

export interface Membership {
  id: string;
  userId: string;
  communityId: string;
  role: Role;
  /** Empty for someone who has no unit, as most guards. */
  unitLabel: string;
  status: MembershipStatus;
  createdAt: Instant;
}

/** A membership as its own user sees it. */
export interface MyMembership extends Membership {
  community: Community;
}

/** A current or pending member, as an admin sees them. */
export interface MemberDetails extends Membership, ContactDetails {
  fullName: string;
  /** The name on the roster, where a pending request came from an invitation. */
  invitedAs: string | null;
}

/** All that a guard may know of a member. */
export interface DirectoryEntry {
  userId: string;
  fullName: string;
  unitLabel: string;
}

/** Approved members by role, and the requests that wait. */
export type MemberCounts = Record<Role | "pending", number>;

/** The outcome of deciding many requests. `skipped` had been decided or withdrawn meanwhile. */
export interface Decisions {
  decided: number;
  skipped: number;
}

/** The ways in which an admin hands out the invite code. */
export interface Invite {
  code: string;
  /** Opens Join with the code filled in. */
  link: string;
  /** A whole document. */
  posterHtml: string;
}

export interface TimeZoneChoice {
  /** An IANA name. */
  name: string;
  countryName: string;
}

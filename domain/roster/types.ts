import type { Instant } from "@/domain/common/time";
import type { Role } from "@/domain/communities/types";

/** One person of a roster. */
export interface Invitee {
  unitLabel: string;
  fullName: string;
  email: string | null;
  /** E.164. */
  phone: string | null;
  role: Role;
}

/** Where something stands in the file, counted as a spreadsheet counts. */
export interface RowPlace {
  row: number;
  /** Only where several sheets were read. */
  sheet?: string;
}

/**
 * What confirming does with a row.
 * - `invite`: sends an invitation, in place of one that expired or went to another address.
 * - `update`: corrects the details of an open invitation, and sends nothing.
 * - `invited`, `joined`, `withdrawn`: nothing, since the person is known already.
 * - `skipped`: nothing, because of a problem.
 */
export type RowOutcome = "invite" | "update" | "invited" | "joined" | "withdrawn" | "skipped";

export interface RosterRow extends Invitee, RowPlace {
  outcome: RowOutcome;
}

export interface RosterProblem extends RowPlace {
  message: string;
}

export interface RosterPreview {
  rows: RosterRow[];
  problems: RosterProblem[];
  /** What was passed over or assumed in the file as a whole. */
  notes: string[];
}

export type RosterTally = Record<RowOutcome, number>;

export const INVITATION_STATUSES = ["open", "accepted", "withdrawn"] as const;
export type InvitationStatus = (typeof INVITATION_STATUSES)[number];

/** `held` waits for a sending limit to pass. `refused` has no such mailbox. */
export type Delivery = "queued" | "held" | "sent" | "refused";

export type InvitationState = Delivery | "expired" | "accepted" | "withdrawn";

/** An invitation as it is kept, less its secret. */
export interface StoredInvitation extends Invitee {
  id: string;
  communityId: string;
  /** The e-mail address or the phone number that it goes to. */
  sentTo: string;
  status: InvitationStatus;
  delivery: Delivery;
  issuedAt: Instant;
  expiresAt: Instant;
}

export interface Invitation extends Omit<StoredInvitation, "status" | "delivery"> {
  state: InvitationState;
}

export type RosterProgress = Record<InvitationState, number>;

/** What the holder of a link may know. Nothing of the name, which a stranger could then copy. */
export interface InvitationOffer {
  communityName: string;
  address: string;
  unitLabel: string;
  role: Role;
  expiresAt: Instant;
}

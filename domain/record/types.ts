import type { Instant, LocalDay } from "@/domain/common/time";
import type { Role } from "@/domain/communities/types";
import type { AuditAction, EventDetail } from "./actions";

/** Whom a line of the record is about. The record stores ids, so this is as things stand today. */
export interface Concerned {
  /** The visitor or visitors, the member, or whom a ban names. */
  people: { name: string | null; vehiclePlate: string | null }[];
  unitLabel: string;
  hostName: string | null;
  purpose: string | null;
  /** An admin's reason for a rejection, a revocation or a ban. */
  reason: string | null;
}

export interface RecordEvent extends Concerned {
  id: string;
  /** Its place in the community's chain, from 1. */
  seq: number;
  at: Instant;
  action: AuditAction;
  /** Null when the server acted by itself. */
  actorId: string | null;
  actorName: string | null;
  passId: string | null;
  detail: EventDetail;
}

export interface RecordStay extends Concerned {
  id: string;
  passId: string;
  checkedInAt: Instant;
  checkedInByName: string;
  checkedOutAt: Instant | null;
  checkedOutByName: string | null;
}

/** Someone who works the gate, or once did. */
export interface GateWorker {
  userId: string;
  fullName: string;
  role: Role;
  current: boolean;
}

export interface Tampering {
  /** `cut`: the chain is whole, but no longer holds the head that an export carried. */
  kind: "altered" | "removed" | "reordered" | "cut";
  /** The first event that is not as it was written. For `cut`, the export's head. */
  seq: number;
  /** When the last sound event before it happened. */
  soundUntil: Instant | null;
}

/** One step of a verification. Send `nextCursor` back until it is null. */
export interface Verification {
  checked: number;
  total: number;
  tampering: Tampering | null;
  nextCursor: string | null;
}

export interface Overview {
  insideNow: number;
  entriesToday: number;
  refusalsToday: number;
  /** Today's 24 hours, on the community's clock. */
  arrivalsByHour: number[];
  /** Oldest first, ending with today. */
  arrivalsByDay: { day: LocalDay; count: number }[];
}

import type { Instant, LocalDay } from "@/domain/common/time";
import type { Guest, PassStatus, VisitType } from "@/domain/passes/types";
import type { Schedule } from "./schedule";

/** Someone who comes on set days with one lasting code. Only its host and admins read it. */
export interface Regular extends Schedule {
  id: string;
  code: string;
  link: string;
  communityId: string;
  hostUserId: string;
  hostName: string;
  /** The host's unit today. Each day's pass keeps the unit of its own day. */
  unitLabel: string;
  visitType: VisitType;
  purpose: string;
  visitor: Guest;
  /** As a pass's. `cancelled` is an ended regular; `expired` is one past its last day. */
  status: PassStatus;
  paused: boolean;
  version: number;
  /** Why an admin rejected or ended it. */
  rejectReason: string | null;
  decidedBy: string | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** One stay of a regular, on the day whose window it belongs to. */
export interface RegularVisit {
  day: LocalDay;
  passId: string;
  checkedInAt: Instant;
  checkedOutAt: Instant | null;
}

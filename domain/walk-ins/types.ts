import type { Pass } from "@/domain/passes/types";

export type WalkInState = "waiting" | "confirmed" | "declined" | "unanswered" | "closed";

export const WALK_IN_ANSWERS = ["confirm", "decline"] as const;
export type WalkInAnswer = (typeof WALK_IN_ANSWERS)[number];

/** Another approved member of the host's unit. */
export interface Housemate {
  userId: string;
  fullName: string;
}

/** A walk-in as the gate sees it. The ways to reach the unit are there only while it waits. */
export interface WalkIn extends Pass {
  hostPhone: string | null;
  housemates: Housemate[];
}

import { walkInState } from "@/domain/walk-ins/rules";
import type { WalkIn, WalkInState } from "@/domain/walk-ins/types";
import type { IconName, Tone } from "@/src/theme";

type Glance = WalkInState | "banned";

/** What a guard must know of a request first. A ban outweighs whatever the host says. */
export function glanceAt(walkIn: WalkIn): Glance {
  return walkIn.visitors.some(({ ban }) => ban) ? "banned" : walkInState(walkIn);
}

export const WALK_IN_LOOKS: Record<Glance, { tone: Tone; icon: IconName }> = {
  confirmed: { tone: "good", icon: "check-circle" },
  waiting: { tone: "warn", icon: "clock" },
  banned: { tone: "danger", icon: "cancel" },
  declined: { tone: "danger", icon: "close-circle" },
  unanswered: { tone: "quiet", icon: "help-circle" },
  closed: { tone: "quiet", icon: "minus-circle-outline" },
};

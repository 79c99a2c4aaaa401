import type { PassRecord } from "@/domain/passes/types";
import { showPass, type Viewer } from "@/domain/passes/view";
import { isHousemate, isWaitingWalkIn } from "./rules";
import type { Housemate, WalkIn } from "./types";

/** An approved member. `phone` is the profile's, and may be empty. */
export interface Reachable extends Housemate {
  unitLabel: string;
  phone: string;
}

/** `members` holds at least the host and the rest of their unit. */
export function showWalkIn(
  pass: PassRecord,
  viewer: Viewer,
  members: Reachable[],
  now: Date,
): WalkIn {
  const reachable = isWaitingWalkIn(pass, now) ? members : [];
  return {
    ...showPass(pass, viewer, now),
    hostPhone: reachable.find(({ userId }) => userId === pass.hostUserId)?.phone || null,
    housemates: reachable
      .filter((member) => isHousemate(pass, member) && member.userId !== viewer.userId)
      .map(({ userId, fullName }) => ({ userId, fullName })),
  };
}

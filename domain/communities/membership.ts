import { invalid, notAllowed, notFound, type Refusal, wrongState } from "@/domain/api/refusal";
import { HOUR } from "@/domain/common/time";
import type { Membership, MembershipStatus, Role } from "./types";

/** A member's role and unit. */
export type Place = Pick<Membership, "role" | "unitLabel">;

/** A null unit clears it. */
export interface PlaceChange {
  role?: Role;
  unitLabel?: string | null;
}

export const INVITE_GUESSES = {
  name: "invite codes",
  most: 10,
  windowMs: HOUR,
  message: "Too many wrong invite codes",
};

export function unknownInviteCode(): Refusal {
  return invalid({ inviteCode: "No community has this code. Check it with your admin" });
}

/** Whether the user is a member, or waits to become one. */
export function isCurrent(status: MembershipStatus | undefined): boolean {
  return status === "approved" || status === "pending";
}

/** `status` is that of the user's earlier membership there, if any. */
export function checkCanJoin(status: MembershipStatus | undefined): void {
  if (status === "approved") {
    throw wrongState("already_member", "You are already a member of this community");
  }
  if (status === "pending") {
    throw wrongState("already_requested", "You have already asked to join this community");
  }
}

/** Only an admin manages a membership. Nobody else but its own user may know that it exists. */
export function checkManages(membership: Membership, userId: string, role: Role | null): void {
  if (role === "admin") return;
  throw membership.userId === userId ? notAllowed() : notFound("membership");
}

export function checkPending({ status }: Membership): void {
  if (status !== "pending") throw wrongState("not_pending", "This request is no longer waiting");
}

export function checkApproved({ status }: Membership): void {
  if (status !== "approved") throw wrongState("not_member", "This person is not a member");
}

export function checkCanLeave(membership: Membership, userId: string): void {
  if (membership.userId !== userId) throw notFound("membership");
  if (!isCurrent(membership.status)) {
    throw wrongState("not_member", "You are not a member of this community");
  }
}

/** Call before a membership ends or stops being an admin's. */
export function checkNotLastAdmin({ userId }: Membership, adminIds: string[]): void {
  if (adminIds.length === 1 && adminIds[0] === userId) {
    throw wrongState("last_admin", "A community needs an admin. Make another member admin first");
  }
}

export function placeAfter(current: Place, change: PlaceChange): Place {
  return {
    role: change.role ?? current.role,
    unitLabel: change.unitLabel === undefined ? current.unitLabel : (change.unitLabel ?? ""),
  };
}

/** The names of the values that `after` sets to something new. */
export function changedFields<Shape extends object>(
  before: Shape,
  after: Partial<Shape>,
): string[] {
  return Object.entries(after)
    .filter(([name, value]) => value !== undefined && value !== before[name as keyof Shape])
    .map(([name]) => name)
    .sort();
}

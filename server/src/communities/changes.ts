import { type MembershipNews, membershipNotice } from "@/domain/communities/notices";
import type { Membership } from "@/domain/communities/types";
import type { AuditAction } from "@/domain/record/actions";
import { notify } from "@/server/src/inbox/notify";
import { withdrawStaffNotices } from "@/server/src/inbox/withdraw";
import type { Transaction } from "@/server/src/platform/transaction";
import { audit, type NewEvent } from "@/server/src/record/audit";
import { saveMembership } from "./records";

type Cause = Pick<NewEvent, "action" | "actorId" | "detail">;

/** Stores a membership's new state with the event that explains it. */
export function recordMembership(tx: Transaction, membership: Membership, cause: Cause): void {
  saveMembership(tx, membership);
  if (membership.status === "removed" || cause.action === "membership_changed") {
    withdrawStaffNotices(tx, membership);
  }
  audit(tx, {
    ...cause,
    communityId: membership.communityId,
    subjectId: membership.id,
    detail: { role: membership.role, ...cause.detail },
    concerns: membership.userId,
  });
}

/** Records a decision about a member, and tells them unless it was their own. */
export function announceMembership(
  tx: Transaction,
  membership: Membership,
  communityName: string,
  cause: Cause & { action: MembershipNews & AuditAction },
): Membership {
  recordMembership(tx, membership, cause);
  if (cause.actorId !== membership.userId) {
    notify(tx, [membership.userId], membershipNotice(cause.action, membership, communityName));
  }
  return membership;
}

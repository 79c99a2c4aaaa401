import { type MembershipNews, membershipNotice } from "@/domain/communities/notices";
import type { Membership } from "@/domain/communities/types";
import type { AuditAction } from "@/domain/record/actions";
import { notifyEach } from "@/server/src/inbox/notify";
import { withdrawStaffNotices } from "@/server/src/inbox/withdraw";
import type { Transaction } from "@/server/src/platform/transaction";
import { audit, type NewEvent } from "@/server/src/record/audit";
import { saveMembership } from "./records";

type Cause = Pick<NewEvent, "action" | "actorId" | "detail">;
type Decision = Cause & { action: MembershipNews & AuditAction };

/** Records a change, and takes back the notices of a role that it ended. */
function followChange(tx: Transaction, membership: Membership, cause: Cause): void {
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

/** Stores a membership's new state with the event that explains it. */
export function recordMembership(tx: Transaction, membership: Membership, cause: Cause): void {
  saveMembership(tx, membership);
  followChange(tx, membership, cause);
}

/** Records a decision that has been stored, and tells each member whose own it was not. */
export function reportDecision(
  tx: Transaction,
  memberships: Membership[],
  communityName: string,
  cause: Decision,
): void {
  for (const membership of memberships) followChange(tx, membership, cause);
  const told = memberships.filter(({ userId }) => userId !== cause.actorId);
  notifyEach(
    tx,
    told.map((member) => [[member.userId], membershipNotice(cause.action, member, communityName)]),
  );
}

/** Stores a decision about a member, and reports it. */
export function announceMembership(
  tx: Transaction,
  membership: Membership,
  communityName: string,
  cause: Decision,
): Membership {
  saveMembership(tx, membership);
  reportDecision(tx, [membership], communityName, cause);
  return membership;
}

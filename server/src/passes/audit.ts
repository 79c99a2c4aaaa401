import type { PassRecord } from "@/domain/passes/types";
import type { AuditAction } from "@/domain/record/actions";
import type { Transaction } from "@/server/src/platform/transaction";
import { audit, type NewEvent } from "@/server/src/record/audit";

/** Records what happened to a pass as a whole, and refreshes its host's open screens. */
export function auditPass(
  tx: Transaction,
  pass: Pick<PassRecord, "id" | "communityId" | "hostUserId">,
  action: AuditAction,
  actorId: string | null,
  detail?: NewEvent["detail"],
): void {
  const { id: passId, communityId, hostUserId: concerns } = pass;
  audit(tx, { communityId, action, actorId, passId, detail, concerns });
}

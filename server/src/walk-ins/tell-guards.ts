import type { PassRecord } from "@/domain/passes/types";
import { outcomeNotice, type WalkInOutcome } from "@/domain/walk-ins/notices";
import { hearsOutcome } from "@/domain/walk-ins/rules";
import { notify } from "@/server/src/inbox/notify";
import type { Transaction } from "@/server/src/platform/transaction";

export async function tellGuards(
  tx: Transaction,
  pass: PassRecord,
  outcome: WalkInOutcome,
): Promise<void> {
  const staff = await tx.db
    .selectFrom("memberships")
    .select(["user_id as userId", "role"])
    .where("community_id", "=", pass.communityId)
    .where("role", "<>", "resident")
    .where("status", "=", "approved")
    .execute();
  const told = staff.filter((member) => hearsOutcome(pass, member)).map(({ userId }) => userId);
  notify(tx, told, outcomeNotice(pass, outcome));
}

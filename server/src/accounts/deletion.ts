import type { User } from "@/domain/accounts/types";
import type { Result } from "@/domain/api/routes";
import { toInstant } from "@/domain/common/time";
import { endAllMemberships } from "@/server/src/communities/ending";
import type { CallerTransaction } from "@/server/src/platform/subject";
import { warnOwner } from "./messages";
import { endSignIns, lockCaller } from "./sign-ins";

async function setRequestedAt(tx: CallerTransaction, at: Date | null): Promise<void> {
  await tx.db
    .updateTable("users")
    .set({ deletion_requested_at: at })
    .where("id", "=", tx.caller.userId)
    .execute();
}

export async function requestDeletion(tx: CallerTransaction): Promise<Result<"requestDeletion">> {
  const user = await lockCaller(tx);
  // Device tokens belong to sign-ins, and go with them.
  await endSignIns(tx, user.id);
  if (user.deletionRequestedAt) return { deletionRequestedAt: user.deletionRequestedAt };
  await setRequestedAt(tx, tx.now);
  await endAllMemberships(tx, user.id);
  await warnOwner(tx, user, "deletion");
  return { deletionRequestedAt: toInstant(tx.now) };
}

export async function keepAccount(tx: CallerTransaction): Promise<User> {
  const user = await lockCaller(tx);
  await setRequestedAt(tx, null);
  return { ...user, deletionRequestedAt: null };
}

import type { DraftedPass } from "@/domain/passes/create";
import { passRequestNotice } from "@/domain/passes/notices";
import type { PassRecord } from "@/domain/passes/types";
import { usersWith } from "@/server/src/communities/access";
import { notify } from "@/server/src/inbox/notify";
import type { Transaction } from "@/server/src/platform/transaction";
import { auditPass } from "./audit";
import { insertPass } from "./store";

/** Tells the admins of a pass that waits for them. */
export async function askForApproval(tx: Transaction, pass: PassRecord): Promise<void> {
  if (pass.status !== "pending") return;
  notify(tx, await usersWith(tx, pass.communityId, "admin"), passRequestNotice(pass));
}

/** Stores a host's new pass, records it, and asks for its approval if it needs one. */
export async function issuePass(tx: Transaction, drafted: DraftedPass): Promise<PassRecord> {
  const pass = await insertPass(tx, drafted);
  auditPass(tx, pass, "pass_created", pass.hostUserId, {
    status: pass.status,
    visitors: pass.guests.length,
  });
  await askForApproval(tx, pass);
  return pass;
}

import { draftedPass } from "@/domain/passes/create";
import { passRequestNotice } from "@/domain/passes/notices";
import type { PassDraft } from "@/domain/passes/schemas";
import type { PassRecord } from "@/domain/passes/types";
import { type Host, usersWith } from "@/server/src/communities/access";
import { notify } from "@/server/src/inbox/notify";
import { newId } from "@/server/src/platform/random";
import type { Transaction } from "@/server/src/platform/transaction";
import { auditPass } from "./audit";
import { insertPass } from "./store";

/** Tells the admins of a pass that waits for them. */
export async function askForApproval(tx: Transaction, pass: PassRecord): Promise<void> {
  if (pass.status !== "pending") return;
  notify(tx, await usersWith(tx, pass.communityId, "admin"), passRequestNotice(pass));
}

/** Makes a pass from a draft that `passDraftSchema` has checked. */
export async function issuePass(
  tx: Transaction,
  host: Host,
  draft: PassDraft,
): Promise<PassRecord> {
  const pass = await insertPass(tx, draftedPass(host, draft, newId));
  auditPass(tx, pass, "pass_created", host.userId, {
    status: pass.status,
    visitors: pass.guests.length,
  });
  await askForApproval(tx, pass);
  return pass;
}

import type { DraftedPass } from "@/domain/passes/create";
import { passRequestNotice } from "@/domain/passes/notices";
import type { PassRecord } from "@/domain/passes/types";
import { usersWith } from "@/server/src/communities/access";
import { notifyEach } from "@/server/src/inbox/notify";
import type { Transaction } from "@/server/src/platform/transaction";
import { auditPass } from "./audit";
import { insertPasses } from "./store";

/** Tells a community's admins of those of its passes that wait for them. */
export async function askForApproval(tx: Transaction, passes: PassRecord[]): Promise<void> {
  const waiting = passes.filter(({ status }) => status === "pending");
  if (!waiting[0]) return;
  const admins = await usersWith(tx, waiting[0].communityId, "admin");
  notifyEach(
    tx,
    waiting.map((pass) => [admins, passRequestNotice(pass)]),
  );
}

/** Stores a host's new passes under the ids that they bring, and records them. */
export async function issuePasses(
  tx: Transaction,
  passes: (DraftedPass & { id: string })[],
): Promise<void> {
  await insertPasses(tx, passes);
  for (const pass of passes) {
    const detail = { status: pass.status, visitors: pass.guests.length };
    auditPass(tx, pass, "pass_created", pass.hostUserId, detail);
  }
}

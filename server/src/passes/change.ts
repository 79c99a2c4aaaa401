import { approval, cancellation, rejection, revision, revocation } from "@/domain/passes/changes";
import type { PassChanges } from "@/domain/passes/changes";
import { passApprovedNotice, passRejectedNotice, passRevokedNotice } from "@/domain/passes/notices";
import type { PassEdit } from "@/domain/passes/schemas";
import type { Pass } from "@/domain/passes/types";
import { showPass } from "@/domain/passes/view";
import { readCommunity } from "@/server/src/communities/records";
import { notify } from "@/server/src/inbox/notify";
import { newId } from "@/server/src/platform/random";
import type { CallerTransaction } from "@/server/src/platform/subject";
import { auditPass } from "./audit";
import { askForApproval } from "./create";
import { lockPassAsCaller, type SeenPass } from "./records";
import { updatePass } from "./store";

type For<Input> = Input & { passId: string };

const DECISION_NOTICES = {
  pass_approved: passApprovedNotice,
  pass_rejected: passRejectedNotice,
  pass_revoked: passRevokedNotice,
};

/** Stores an admin's decision, records it and tells the host. */
async function decide(
  tx: CallerTransaction,
  passId: string,
  action: keyof typeof DECISION_NOTICES,
  changesTo: (seen: SeenPass) => PassChanges,
): Promise<Pass> {
  const seen = await lockPassAsCaller(tx, passId);
  const pass = await updatePass(tx, seen.pass, changesTo(seen));
  auditPass(tx, pass, action, seen.viewer.userId, { version: pass.version });
  notify(tx, [pass.hostUserId], DECISION_NOTICES[action](pass));
  return showPass(pass, seen.viewer, tx.now);
}

export function approvePass(tx: CallerTransaction, input: For<{ version: number }>): Promise<Pass> {
  return decide(tx, input.passId, "pass_approved", ({ pass, viewer }) =>
    approval(pass, viewer, input.version, tx.now),
  );
}

export function rejectPass(tx: CallerTransaction, input: For<{ reason: string }>): Promise<Pass> {
  return decide(tx, input.passId, "pass_rejected", ({ pass, viewer }) =>
    rejection(pass, viewer, input.reason, tx.now),
  );
}

export function revokePass(tx: CallerTransaction, input: For<{ reason: string }>): Promise<Pass> {
  return decide(tx, input.passId, "pass_revoked", ({ pass, viewer }) =>
    revocation(pass, viewer, input.reason, tx.now),
  );
}

export async function cancelPass(tx: CallerTransaction, input: For<unknown>): Promise<Pass> {
  const { pass, viewer } = await lockPassAsCaller(tx, input.passId);
  const cancelled = await updatePass(tx, pass, cancellation(pass, viewer, tx.now));
  auditPass(tx, pass, "pass_cancelled", viewer.userId);
  return showPass(cancelled, viewer, tx.now);
}

export async function editPass(tx: CallerTransaction, edit: For<PassEdit>): Promise<Pass> {
  const { pass, viewer } = await lockPassAsCaller(tx, edit.passId);
  const terms = { ...(await readCommunity(tx, pass.communityId)), now: tx.now, newId };
  const edited = await updatePass(tx, pass, revision(pass, viewer, edit, terms));
  const { status, version } = edited;
  auditPass(tx, pass, "pass_edited", viewer.userId, { status, version });
  await askForApproval(tx, [edited]);
  return showPass(edited, viewer, tx.now);
}

import { isStored } from "@/domain/gate/card";
import type { RefusedEntry } from "@/domain/gate/look-up";
import { banMatchNotice } from "@/domain/gate/notices";
import type { PassRecord } from "@/domain/passes/types";
import { usersWith } from "@/server/src/communities/access";
import { notify } from "@/server/src/inbox/notify";
import type { CallerTransaction } from "@/server/src/platform/subject";
import type { Transaction } from "@/server/src/platform/transaction";
import { audit } from "@/server/src/record/audit";

/** Tells the admins of each banned visitor on a pass that is at the gate, the first time only. */
async function reportBanMatches(tx: Transaction, pass: PassRecord): Promise<void> {
  if (pass.bans.length === 0) return;
  const untold = await tx.db
    .insertInto("ban_alerts")
    .values(
      pass.bans.map((ban) => ({ ban_id: ban.banId, pass_id: pass.id, visitor_id: ban.visitorId })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(["ban_id", "visitor_id"])
    .execute();
  if (untold.length === 0) return;

  const admins = await usersWith(tx, pass.communityId, "admin");
  for (const guest of pass.guests) {
    const banId = untold.find((row) => row.visitor_id === guest.id)?.ban_id;
    const match = pass.bans.find((ban) => ban.visitorId === guest.id && ban.banId === banId);
    if (match) notify(tx, admins, banMatchNotice(pass, guest, match));
  }
}

export async function recordRefusals(
  tx: CallerTransaction,
  communityId: string,
  pass: PassRecord | undefined,
  entries: RefusedEntry[],
): Promise<void> {
  const regularId = pass && !isStored(pass) ? pass.id : undefined;
  for (const { reason, visitorId } of entries) {
    audit(tx, {
      communityId,
      action: "entry_refused",
      actorId: tx.caller.userId,
      passId: regularId ? undefined : pass?.id,
      subjectId: regularId ?? visitorId,
      detail: { reason },
    });
  }
  if (pass) await reportBanMatches(tx, pass);
}

import { toInstant } from "@/domain/common/time";
import { guestsAtGate, openStayOf, refusedCheckIn, undoableStayOf } from "@/domain/gate/entry";
import { arrivalNotice, undoNotice } from "@/domain/gate/notices";
import type { FoundVia } from "@/domain/gate/types";
import { foundVia } from "@/domain/gate/via";
import type { Pass, PassRecord, Stay } from "@/domain/passes/types";
import { showPass } from "@/domain/passes/view";
import { notify } from "@/server/src/inbox/notify";
import { lockPassAsCaller } from "@/server/src/passes/records";
import { openName } from "@/server/src/accounts/names";
import { statement } from "@/server/src/platform/database";
import { newId } from "@/server/src/platform/random";
import type { CallerTransaction } from "@/server/src/platform/subject";
import { KeptRefusal } from "@/server/src/platform/transaction";
import { audit, type NewEvent } from "@/server/src/record/audit";
import { recordRefusals } from "./refusals";

interface Movement {
  passId: string;
  visitorIds: string[];
}

const OPEN = statement(
  "open-stay",
  `insert into stays (id, pass_id, visitor_id, community_id, in_at, in_by, due_out_at)
   values ($1, $2, $3, $4, $5, $6, $7)`,
);
// A request reads the clock before it waits for the lock, so its time can precede the check-in's.
const CLOSE = statement(
  "close-stay",
  "update stays set out_at = greatest(in_at, $2), out_by = $3 where id = $1",
);
const UNDO = statement("undo-stay", "update stays set undone_at = $2 where id = $1");

function auditStay(
  tx: CallerTransaction,
  pass: PassRecord,
  stay: Stay,
  event: Pick<NewEvent, "action" | "detail">,
): void {
  audit(tx, {
    ...event,
    communityId: pass.communityId,
    actorId: tx.caller.userId,
    passId: pass.id,
    subjectId: stay.visitorId,
    concerns: pass.hostUserId,
  });
}

export async function checkIn(
  tx: CallerTransaction,
  input: Movement & { via?: FoundVia },
): Promise<Pass> {
  const { userId, sealedName } = tx.caller;
  const { pass, viewer } = await lockPassAsCaller(tx, input.passId);
  const guests = guestsAtGate(pass, viewer, input.visitorIds);
  const refused = refusedCheckIn(pass, guests, tx.now);
  if (refused) {
    await recordRefusals(tx, pass.communityId, pass, refused.entries);
    throw new KeptRefusal(refused.refusal);
  }

  const via = foundVia(pass, input.via);
  const admission = {
    checkedInAt: toInstant(tx.now),
    checkedInBy: userId,
    checkedInByName: openName(tx.vault, sealedName),
    checkedOutAt: null,
  };
  const stays = [...pass.stays];
  for (const guest of guests) {
    const stay = { ...admission, id: newId(), visitorId: guest.id };
    stays.push(stay);
    tx.send(OPEN, [stay.id, pass.id, guest.id, pass.communityId, tx.now, userId, pass.endAt]);
    notify(tx, [pass.hostUserId], arrivalNotice(pass, guest, tx.now));
    auditStay(tx, pass, stay, { action: "check_in", detail: via && { via } });
  }
  return showPass({ ...pass, stays }, viewer, tx.now);
}

export async function checkOut(tx: CallerTransaction, input: Movement): Promise<Pass> {
  const { pass, viewer } = await lockPassAsCaller(tx, input.passId);
  const ended = guestsAtGate(pass, viewer, input.visitorIds).map((guest) =>
    openStayOf(pass, guest),
  );
  for (const stay of ended) {
    tx.send(CLOSE, [stay.id, tx.now, viewer.userId]);
    auditStay(tx, pass, stay, { action: "check_out" });
  }
  const stays = pass.stays.map((stay) =>
    ended.includes(stay) ? { ...stay, checkedOutAt: toInstant(tx.now) } : stay,
  );
  return showPass({ ...pass, stays }, viewer, tx.now);
}

/** The stay's row remains, marked, and so does its `check_in` event. */
export async function undoCheckIn(tx: CallerTransaction, input: Movement): Promise<Pass> {
  const { pass, viewer } = await lockPassAsCaller(tx, input.passId);
  const stays = new Set(pass.stays);
  for (const guest of guestsAtGate(pass, viewer, input.visitorIds)) {
    const stay = undoableStayOf(pass, guest, viewer, tx.now);
    stays.delete(stay);
    tx.send(UNDO, [stay.id, tx.now]);
    notify(tx, [pass.hostUserId], undoNotice(pass, guest));
    auditStay(tx, pass, stay, { action: "check_in_undone" });
  }
  return showPass({ ...pass, stays: [...stays] }, viewer, tx.now);
}

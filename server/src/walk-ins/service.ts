import type { Input } from "@/domain/api/routes";
import type { Pass, PassRecord } from "@/domain/passes/types";
import { showPass } from "@/domain/passes/view";
import { askingNotice, closedNotice } from "@/domain/walk-ins/notices";
import { answeredBy, closedBy, newWalkIn, requireHousemate } from "@/domain/walk-ins/rules";
import type { WalkInAnswer } from "@/domain/walk-ins/types";
import { holdHost } from "@/server/src/communities/access";
import { recordRefusals } from "@/server/src/gate/refusals";
import { notify } from "@/server/src/inbox/notify";
import { auditPass } from "@/server/src/passes/audit";
import { lockPassAsCaller, readPassAsCaller, type SeenPass } from "@/server/src/passes/records";
import { insertPass, type NewPass, updatePass } from "@/server/src/passes/store";
import { newId } from "@/server/src/platform/random";
import type { CallerTransaction, MemberTransaction } from "@/server/src/platform/subject";
import type { Transaction } from "@/server/src/platform/transaction";
import { reachHost } from "./reach-host";
import { tellGuards } from "./tell-guards";

/** The host is asked even about a ban match: an admin may yet clear the visitor as a namesake. */
async function ask(tx: CallerTransaction, request: NewPass): Promise<PassRecord> {
  const pass = await insertPass(tx, request);
  auditPass(tx, pass, "walk_in_requested", pass.createdBy);
  const [ban] = pass.bans;
  if (ban) {
    await recordRefusals(tx, pass.communityId, pass, [
      { reason: "banned", visitorId: ban.visitorId },
    ]);
  }
  notify(tx, [pass.hostUserId], askingNotice(pass));
  await reachHost(tx, pass);
  return pass;
}

export async function createWalkIn(
  tx: MemberTransaction,
  { communityId, hostUserId, visitorName, purpose, vehiclePlate = null }: Input<"createWalkIn">,
): Promise<Pass> {
  const host = await holdHost(tx, communityId, hostUserId);
  const guests = [{ id: newId(), name: visitorName, phone: null, vehiclePlate }];
  const pass = await ask(tx, newWalkIn(tx.caller.userId, host, { purpose, guests }, tx.now));
  return showPass(pass, tx.member, tx.now);
}

/** Stores the host's answer to a request that this transaction has locked. */
export async function storeAnswer(
  tx: Transaction,
  asked: PassRecord,
  given: { userId: string; answer: WalkInAnswer; via?: "link" },
): Promise<PassRecord> {
  const { userId, answer, via } = given;
  const outcome = answer === "confirm" ? "confirmed" : "declined";
  const pass = await updatePass(tx, asked, answeredBy(userId, asked, answer, tx.now));
  auditPass(tx, pass, `walk_in_${outcome}`, userId, via && { via });
  await tellGuards(tx, pass, outcome);
  return pass;
}

export async function answerWalkIn(
  tx: CallerTransaction,
  passId: string,
  answer: WalkInAnswer,
): Promise<Pass> {
  const { pass, viewer } = await lockPassAsCaller(tx, passId);
  return showPass(await storeAnswer(tx, pass, { userId: viewer.userId, answer }), viewer, tx.now);
}

async function close(
  tx: CallerTransaction,
  passId: string,
  cause?: "asked_another",
): Promise<SeenPass> {
  const { pass: waiting, viewer } = await lockPassAsCaller(tx, passId);
  const pass = await updatePass(tx, waiting, closedBy(viewer, waiting, tx.now));
  auditPass(tx, pass, "walk_in_closed", viewer.userId, cause && { cause });
  notify(tx, [pass.hostUserId], closedNotice(pass));
  return { pass, viewer };
}

export async function closeWalkIn(
  tx: CallerTransaction,
  { passId }: Input<"closeWalkIn">,
): Promise<Pass> {
  const { pass, viewer } = await close(tx, passId);
  return showPass(pass, viewer, tx.now);
}

export async function askAnotherHost(
  tx: CallerTransaction,
  { passId, hostUserId }: Input<"askAnotherHost">,
): Promise<Pass> {
  // A membership's lock comes before a pass's, so the community is learnt without one.
  const { communityId } = (await readPassAsCaller(tx, passId)).pass;
  const host = await holdHost(tx, communityId, hostUserId);
  const { pass: closed, viewer } = await close(tx, passId, "asked_another");
  requireHousemate(closed, host);
  // The visitor keeps their id, so that a namesake whom an admin has cleared stays cleared.
  const { purpose, guests } = closed;
  const pass = await ask(tx, newWalkIn(viewer.userId, host, { purpose, guests }, tx.now));
  return showPass(pass, viewer, tx.now);
}

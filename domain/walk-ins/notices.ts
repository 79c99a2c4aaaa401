import { type Notice, THEIR_NAME } from "@/domain/inbox/notice";
import type { PassRecord } from "@/domain/passes/types";

type Asked = Pick<
  PassRecord,
  "id" | "communityId" | "hostUserId" | "unitLabel" | "purpose" | "guests"
>;

export type WalkInOutcome = "confirmed" | "declined" | "unanswered";

/** A walk-in is for exactly one person. */
export function walkInName(pass: Pick<PassRecord, "guests">): string {
  return pass.guests.map((guest) => guest.name).join();
}

export function askingNotice(pass: Asked): Notice {
  return {
    communityId: pass.communityId,
    type: "walk_in",
    refId: pass.id,
    title: `${walkInName(pass)} is at the gate`,
    body: `Confirm or decline their visit: ${pass.purpose}`,
  };
}

export function closedNotice(pass: Asked): Notice {
  return {
    communityId: pass.communityId,
    type: "walk_in_closed",
    refId: pass.id,
    title: "Walk-in request closed",
    body: `The gate no longer needs your answer about ${walkInName(pass)}.`,
  };
}

/** What the guards are told. */
export function outcomeNotice(pass: Asked, outcome: WalkInOutcome): Notice {
  const host = pass.unitLabel ? `${THEIR_NAME} (${pass.unitLabel})` : THEIR_NAME;
  const visitor = walkInName(pass);
  const wording = {
    confirmed: { title: "Visit confirmed", body: `${host} confirmed ${visitor}.` },
    declined: { title: "Visit declined", body: `${host} declined ${visitor}. Do not admit them.` },
    unanswered: { title: "No answer", body: `${host} did not answer about ${visitor}.` },
  };
  return {
    communityId: pass.communityId,
    type: `visit_${outcome}`,
    refId: pass.id,
    aboutUserId: pass.hostUserId,
    ...wording[outcome],
  };
}

import { displayWindow } from "@/domain/common/time";
import { type Notice, THEIR_NAME } from "@/domain/inbox/notice";
import type { PassRecord } from "./types";
import { visitorsTitle } from "./wording";

function about(pass: PassRecord): Pick<Notice, "communityId" | "refId"> {
  return { communityId: pass.communityId, refId: pass.id };
}

function visit(pass: PassRecord): string {
  return `${visitorsTitle(pass.guests)}, ${displayWindow(pass.startAt, pass.endAt, pass.timeZone)}`;
}

/** For admins, when a pass is made or edited and needs their approval. */
export function passRequestNotice(pass: PassRecord): Notice {
  const host = pass.unitLabel ? `${THEIR_NAME} (${pass.unitLabel})` : THEIR_NAME;
  return {
    ...about(pass),
    type: "pass_request",
    aboutUserId: pass.hostUserId,
    title: pass.version > 1 ? "Edited pass needs approval" : "Pass needs approval",
    body: `${host} invites ${visit(pass)}.`,
  };
}

export function passApprovedNotice(pass: PassRecord): Notice {
  return { ...about(pass), type: "pass_approved", title: "Pass approved", body: `${visit(pass)}.` };
}

export function passRejectedNotice(pass: PassRecord): Notice {
  const body = `${visit(pass)}. Reason: ${pass.rejectReason}`;
  return { ...about(pass), type: "pass_rejected", title: "Pass rejected", body };
}

export function passRevokedNotice(pass: PassRecord): Notice {
  return { ...passRejectedNotice(pass), type: "pass_revoked", title: "Pass revoked" };
}

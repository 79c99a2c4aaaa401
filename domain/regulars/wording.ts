import { displayZone, formatDay } from "@/domain/common/time";
import type { Community } from "@/domain/communities/types";
import { type Notice, THEIR_NAME } from "@/domain/inbox/notice";
import type { Ticket } from "@/domain/passes/share";
import { displaySchedule } from "./schedule";
import type { Regular } from "./types";

export function regularTicket(
  regular: Regular,
  place: Pick<Community, "name" | "address">,
): Ticket {
  return {
    title: `Gate pass for ${regular.visitor.name}`,
    code: regular.code,
    link: regular.link,
    lines: [
      place.name,
      place.address,
      `${displaySchedule(regular)} (${displayZone(regular.timeZone)})`,
      `Until ${formatDay(regular.until)}`,
    ],
  };
}

function visits(regular: Regular): string {
  return `${regular.visitor.name}, ${displaySchedule(regular)}, until ${formatDay(regular.until)}`;
}

/** For admins, when a regular is made or edited and needs their approval. */
export function regularRequestNotice(regular: Regular): Notice {
  const unit = regular.unitLabel && ` (${regular.unitLabel})`;
  return {
    communityId: regular.communityId,
    refId: regular.id,
    type: "regular_request",
    aboutUserId: regular.hostUserId,
    title: regular.version > 1 ? "Edited regular needs approval" : "Regular needs approval",
    body: `${THEIR_NAME}${unit} invites ${visits(regular)}.`,
  };
}

/** For the host, once an admin has approved, rejected or revoked it. */
export function regularDecisionNotice(regular: Regular): Notice {
  const about = { communityId: regular.communityId, refId: regular.id };
  if (regular.status === "approved") {
    return {
      ...about,
      type: "regular_approved",
      title: "Regular approved",
      body: `${visits(regular)}.`,
    };
  }
  return {
    ...about,
    type: "regular_rejected",
    title: regular.status === "rejected" ? "Regular rejected" : "Regular revoked",
    body: `${visits(regular)}. Reason: ${regular.rejectReason}`,
  };
}

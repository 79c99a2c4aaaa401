import { hasAccess } from "@/domain/communities/roles";
import type { Role } from "@/domain/communities/types";
import type { Guest, Pass, PassRecord, Visitor } from "./types";
import { entryRefusal, latestStay, statusAt } from "./verdict";

/** Who is looking, and their approved role in the pass's community, if any. */
export interface Viewer {
  userId: string;
  role: Role | null;
}

export function maySeePass(pass: Pick<PassRecord, "hostUserId">, viewer: Viewer): boolean {
  return pass.hostUserId === viewer.userId || hasAccess(viewer.role, "staff");
}

/** Whether the viewer gets the code, the link, visitors' phones and an admin's reason. */
export function seesWholePass(pass: Pick<PassRecord, "hostUserId">, viewer: Viewer): boolean {
  return pass.hostUserId === viewer.userId || hasAccess(viewer.role, "admin");
}

function showVisitor(pass: PassRecord, guest: Guest, whole: boolean, now: Date): Visitor {
  const stay = latestStay(pass, guest.id);
  const refusal = entryRefusal(pass, guest.id, now);
  return {
    id: guest.id,
    passId: pass.id,
    name: guest.name,
    phone: whole ? guest.phone : null,
    vehiclePlate: guest.vehiclePlate,
    checkedInAt: stay?.checkedInAt ?? null,
    checkedOutAt: stay?.checkedOutAt ?? null,
    checkedInBy: stay?.checkedInBy ?? null,
    checkedInByName: stay?.checkedInByName ?? null,
    canEnter: refusal === null,
    refusal,
    ban: pass.bans.find((ban) => ban.visitorId === guest.id),
  };
}

/** The only way from a stored pass to an answer. It names each field, so none leaks by default. */
export function showPass(record: PassRecord, viewer: Viewer, now: Date): Pass {
  const whole = seesWholePass(record, viewer);
  // A resident could otherwise read the ban list by trying names.
  const pass = hasAccess(viewer.role, "staff") ? record : { ...record, bans: [] };
  return {
    id: pass.id,
    code: whole ? pass.code : undefined,
    link: whole ? pass.link : undefined,
    communityId: pass.communityId,
    timeZone: pass.timeZone,
    hostUserId: pass.hostUserId,
    hostName: pass.hostName,
    unitLabel: pass.unitLabel,
    visitType: pass.visitType,
    purpose: pass.purpose,
    startAt: pass.startAt,
    endAt: pass.endAt,
    status: statusAt(pass, now),
    origin: pass.origin,
    version: pass.version,
    rejectReason: whole ? pass.rejectReason : null,
    decidedBy: pass.decidedBy,
    createdBy: pass.createdBy,
    regularId: pass.regularId,
    createdAt: pass.createdAt,
    updatedAt: pass.updatedAt,
    visitors: pass.guests.map((guest) => showVisitor(pass, guest, whole, now)),
  };
}

import { localTime } from "@/domain/common/time";
import type { Notice } from "@/domain/inbox/notice";
import type { BanMatch, Guest, PassRecord } from "@/domain/passes/types";

const about = (pass: PassRecord): Pick<Notice, "communityId" | "refId"> => ({
  communityId: pass.communityId,
  refId: pass.id,
});

/** For the host. */
export function arrivalNotice(pass: PassRecord, guest: Guest, now: Date): Notice {
  return {
    ...about(pass),
    type: "check_in",
    title: `${guest.name} has arrived`,
    body: `Checked in at the gate at ${localTime(now, pass.timeZone)} · ${pass.purpose}`,
  };
}

/** For the host. */
export function undoNotice(pass: PassRecord, guest: Guest): Notice {
  return {
    ...about(pass),
    type: "check_in_undone",
    title: `${guest.name} has not come in`,
    body: "The guard checked them in by mistake, and has undone it.",
  };
}

/** For the community's admins. */
export function banMatchNotice(pass: PassRecord, guest: Guest, match: BanMatch): Notice {
  const what = match.matchedBy === "plate" ? `plate ${guest.vehiclePlate}` : "name";
  const where = pass.unitLabel ? `, visiting ${pass.unitLabel},` : "";
  return {
    ...about(pass),
    type: "ban_match",
    title: "Banned visitor at the gate",
    body: `${guest.name}${where} was stopped: their ${what} is on the ban list (${match.reason}).`,
  };
}

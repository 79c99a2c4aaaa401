import {
  addLocalDays,
  formatInZone,
  type Instant,
  localDay,
  localTime,
} from "@/domain/common/time";
import type { EntryRefusal, Guest, PassRecord } from "@/domain/passes/types";
import { latestStay } from "@/domain/passes/verdict";

/** "18:00" for today, "18:00 tomorrow", "18:00 yesterday", or else "18:00 on Thu 7 Jan". */
export function gateTime(moment: Instant, zone: string, now: Date): string {
  const time = localTime(moment, zone);
  const day = localDay(moment, zone);
  const today = localDay(now, zone);
  if (day === today) return time;
  if (day === addLocalDays(today, 1)) return `${time} tomorrow`;
  if (day === addLocalDays(today, -1)) return `${time} yesterday`;
  return `${time} on ${formatInZone(moment, zone, "EEE d MMM")}`;
}

/** What a guard is told when their check-in of this visitor is refused. */
export function refusalMessage(
  pass: PassRecord,
  guest: Guest,
  reason: EntryRefusal,
  now: Date,
): string {
  const at = (moment: Instant): string => gateTime(moment, pass.timeZone, now);
  const stay = latestStay(pass, guest.id);
  const admitted = stay && `${stay.checkedInByName} checked them in at ${at(stay.checkedInAt)}`;
  const messages: Record<EntryRefusal, string> = {
    cancelled: "This pass was cancelled",
    rejected: "This pass was rejected",
    expired: `This pass expired at ${at(pass.endAt)}`,
    pending_approval: "This pass is still waiting for approval",
    not_yet_valid: `This pass is not valid until ${at(pass.startAt)}`,
    banned: `${guest.name} is on the ban list`,
    already_inside: `${guest.name} is already inside: ${admitted}`,
    already_used: `${guest.name} has already used this pass: ${admitted}`,
  };
  return messages[reason];
}

import type { EntryRefusal, PassRecord, PassStatus, Stay, Verdict } from "./types";

type Timed = Pick<PassRecord, "status" | "startAt" | "endAt">;

export const VERDICT_LABELS: Record<Verdict, string> = {
  valid: "Valid",
  not_yet_valid: "Not yet valid",
  expired: "Expired",
  cancelled: "Cancelled",
  rejected: "Rejected",
  pending_approval: "Pending approval",
  unknown_code: "Unknown code",
};

export function isOpen(status: PassStatus): status is "pending" | "approved" {
  return status === "pending" || status === "approved";
}

/** The status by the clock, whether or not the expiry job has stored it. */
export function statusAt(pass: Timed, now: Date): PassStatus {
  return isOpen(pass.status) && now.getTime() >= Date.parse(pass.endAt) ? "expired" : pass.status;
}

export function verdictAt(pass: Timed, now: Date): Exclude<Verdict, "unknown_code"> {
  const status = statusAt(pass, now);
  if (status === "pending") return "pending_approval";
  if (status !== "approved") return status;
  return now.getTime() < Date.parse(pass.startAt) ? "not_yet_valid" : "valid";
}

export function latestStay(pass: Pick<PassRecord, "stays">, visitorId: string): Stay | undefined {
  return pass.stays.findLast((stay) => stay.visitorId === visitorId);
}

/** Why this visitor may not come in now, or null when they may. */
export function entryRefusal(pass: PassRecord, visitorId: string, now: Date): EntryRefusal | null {
  const verdict = verdictAt(pass, now);
  if (verdict !== "valid") return verdict;
  if (pass.bans.some((ban) => ban.visitorId === visitorId)) return "banned";
  const stay = latestStay(pass, visitorId);
  if (!stay) return null;
  if (stay.checkedOutAt === null) return "already_inside";
  return pass.allowsReentry ? null : "already_used";
}

/** Such a pass is over from the moment of the decision, whatever its end. */
export function isCutShort(status: PassStatus): boolean {
  return status === "rejected" || status === "cancelled";
}

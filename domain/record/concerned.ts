import type { PassRecord } from "@/domain/passes/types";
import type { AuditAction } from "./actions";
import type { Concerned } from "./types";

export const NOBODY: Concerned = {
  people: [],
  unitLabel: "",
  hostName: null,
  purpose: null,
  reason: null,
};

export type RecordedPass = Pick<
  PassRecord,
  "guests" | "unitLabel" | "hostName" | "purpose" | "rejectReason"
>;

/** The one visitor whom `subjectId` names, or else everyone on the pass. */
export function concernedOnPass(
  pass: RecordedPass,
  subjectId: string | null,
  action?: AuditAction,
): Concerned {
  const one = pass.guests.find((guest) => guest.id === subjectId);
  return {
    people: (one ? [one] : pass.guests).map(({ name, vehiclePlate }) => ({ name, vehiclePlate })),
    unitLabel: pass.unitLabel,
    hostName: pass.hostName,
    purpose: pass.purpose,
    reason: action === "pass_rejected" || action === "pass_revoked" ? pass.rejectReason : null,
  };
}

export function namesOf({ people }: Concerned): string[] {
  return people.flatMap(({ name }) => name ?? []);
}

export function platesOf({ people }: Concerned): string[] {
  return [...new Set(people.flatMap(({ vehiclePlate }) => vehiclePlate ?? []))];
}

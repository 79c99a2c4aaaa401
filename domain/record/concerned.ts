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

const WITH_REASON: (AuditAction | undefined)[] = [
  "pass_rejected",
  "pass_revoked",
  "regular_rejected",
  "regular_ended",
];

/** One visitor, or with no `visitorId` everyone. A regular counts as a pass for its one visitor. */
export function concernedOnPass(
  pass: RecordedPass,
  visitorId: string | null,
  action?: AuditAction,
): Concerned {
  return {
    people: pass.guests
      .filter(({ id }) => visitorId === null || id === visitorId)
      .map(({ name, vehiclePlate }) => ({ name, vehiclePlate })),
    unitLabel: pass.unitLabel,
    hostName: pass.hostName,
    purpose: pass.purpose,
    reason: WITH_REASON.includes(action) ? pass.rejectReason : null,
  };
}

export function concernedMember({
  fullName,
  unitLabel,
}: {
  fullName: string;
  unitLabel: string;
}): Concerned {
  return { ...NOBODY, people: [{ name: fullName, vehiclePlate: null }], unitLabel };
}

export function namesOf({ people }: Concerned): string[] {
  return people.flatMap(({ name }) => name ?? []);
}

export function platesOf({ people }: Concerned): string[] {
  return [...new Set(people.flatMap(({ vehiclePlate }) => vehiclePlate ?? []))];
}

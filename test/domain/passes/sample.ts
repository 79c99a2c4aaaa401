import type { PassRecord } from "@/domain/passes/types";

export const NOW = new Date("2027-03-01T09:00:00Z");

export function samplePass(changes: Partial<PassRecord> = {}): PassRecord {
  return {
    id: "pass",
    code: "K7M29XQP",
    link: "https://gate.example.com/v/secret",
    communityId: "community",
    timeZone: "Africa/Lagos",
    allowsReentry: false,
    hostUserId: "host",
    hostName: "Rosa Mendes",
    unitLabel: "B-12",
    visitType: "guest",
    purpose: "Family lunch",
    startAt: "2027-03-01T17:00:00.000Z",
    endAt: "2027-03-01T21:00:00.000Z",
    status: "approved",
    origin: "resident",
    version: 1,
    rejectReason: null,
    decidedBy: null,
    createdBy: "host",
    regularId: null,
    createdAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
    guests: [{ id: "ana", name: "Ana Cruz", phone: "+2348031234567", vehiclePlate: "AB 123" }],
    stays: [],
    bans: [],
    ...changes,
  };
}

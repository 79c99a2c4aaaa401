import { requirePhone } from "@/domain/api/input";
import { toInstant } from "@/domain/common/time";
import type { PassDraft, VisitorDraft } from "./schemas";
import type { Guest, PassRecord } from "./types";

/** An approved member, with what their community asks of a pass. */
export interface HostTerms {
  userId: string;
  communityId: string;
  unitLabel: string;
  country: string | null;
  requiresPassApproval: boolean;
}

export type DraftedPass = Pick<
  PassRecord,
  | "communityId"
  | "hostUserId"
  | "createdBy"
  | "unitLabel"
  | "origin"
  | "status"
  | "visitType"
  | "purpose"
  | "startAt"
  | "endAt"
  | "guests"
>;

/** A visitor as they are stored, with their phone in E.164. A bad one is refused under `path`. */
export function guestOf(
  visitor: VisitorDraft,
  id: string,
  country: string | null,
  path: string,
): Guest {
  return {
    id,
    name: visitor.name,
    phone: visitor.phone ? requirePhone(visitor.phone, country, `${path}.phone`) : null,
    vehiclePlate: visitor.vehiclePlate ?? null,
  };
}

export function guestsOf(
  visitors: VisitorDraft[],
  country: string | null,
  idFor: (visitor: VisitorDraft) => string,
): Guest[] {
  return visitors.map((visitor, at) =>
    guestOf(visitor, idFor(visitor), country, `visitors[${at}]`),
  );
}

/** The pass that a checked draft becomes, before it has a code. */
export function draftedPass(host: HostTerms, draft: PassDraft, newId: () => string): DraftedPass {
  return {
    communityId: host.communityId,
    hostUserId: host.userId,
    createdBy: host.userId,
    unitLabel: host.unitLabel,
    origin: "resident",
    status: host.requiresPassApproval ? "pending" : "approved",
    visitType: draft.visitType,
    purpose: draft.purpose,
    startAt: toInstant(draft.startAt),
    endAt: toInstant(draft.endAt),
    guests: guestsOf(draft.visitors, host.country, () => newId()),
  };
}

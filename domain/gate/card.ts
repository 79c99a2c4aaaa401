import type { Pass, Verdict, Visitor } from "@/domain/passes/types";
import { VERDICT_LABELS } from "@/domain/passes/verdict";

export function isInside(visitor: Visitor): boolean {
  return visitor.checkedInAt !== null && visitor.checkedOutAt === null;
}

/** A regular that isn't running has no day pass. It shows as a pass that bears its own id. */
export function isStored(pass: Pick<Pass, "id" | "regularId">): boolean {
  return pass.id !== pass.regularId;
}

/** The server's verdict on a pass that it has just sent: any but "valid" refuses every visitor. */
export function verdictOn(pass: Pass): Verdict {
  const refusal = pass.visitors[0]?.refusal;
  return refusal && refusal in VERDICT_LABELS ? (refusal as Verdict) : "valid";
}

import type { Progress } from "./progress";
import type { VisitType } from "./types";

export const VISIT_TYPE_LABELS: Record<VisitType, string> = {
  guest: "Guest",
  employee: "Employee",
  service: "Service",
  other: "Other",
};

export const STATUS_LABELS: Record<Progress, string> = {
  pending: "Pending",
  approved: "Approved",
  rejected: "Rejected",
  cancelled: "Cancelled",
  expired: "Expired",
  inside: "Inside",
  visited: "Visited",
};

/** Whose pass it is: "Ana Cruz", "Ana Cruz and Luis Díaz", "Ana Cruz and 5 others". */
export function visitorsTitle(visitors: readonly { name: string }[]): string {
  const names = visitors.map(({ name }) => name);
  return names.length > 2 ? `${names[0]} and ${names.length - 1} others` : names.join(" and ");
}

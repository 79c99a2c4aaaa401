import type { Approvals, RequestCounts } from "./types";

export function approvalTotal({ passes, memberships, regulars }: Approvals): number {
  return passes + memberships + regulars;
}

export function requestTotal({ walkIns, approvals }: RequestCounts): number {
  return approvals.reduce((sum, community) => sum + approvalTotal(community), walkIns);
}

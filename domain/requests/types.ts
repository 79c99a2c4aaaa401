import type { MailKind } from "./mail";

/** What waits for an admin's decision in one community. */
export interface Approvals {
  communityId: string;
  passes: number;
  memberships: number;
  regulars: number;
}

export interface RequestCounts {
  /** Walk-ins that wait for the caller's answer, in any community. */
  walkIns: number;
  /** One entry for each community where the caller is an admin. */
  approvals: Approvals[];
}

export interface MailChoices {
  kinds: MailKind[];
}

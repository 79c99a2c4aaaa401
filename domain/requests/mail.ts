import type { NotificationType } from "@/domain/inbox/types";

export const MAIL_KINDS = ["approvals", "bans", "decisions", "arrivals", "updates"] as const;
export type MailKind = (typeof MAIL_KINDS)[number];

/** Only admins are ever asked for an approval, so everyone else starts with no mail. */
export const DEFAULT_MAIL_KINDS: MailKind[] = ["approvals"];

/** Nobody gets more than one gathered mail in this many minutes. */
export const MINUTES_BETWEEN_MAILS = 15;

interface MailOption {
  label: string;
  hint: string;
  forAdmins: boolean;
  types: NotificationType[];
}

export const MAIL_OPTIONS: Record<MailKind, MailOption> = {
  approvals: {
    label: "Pending approvals",
    hint: "Passes, regulars and members that wait for you",
    forAdmins: true,
    types: ["pass_request", "regular_request", "membership_request"],
  },
  bans: {
    label: "Ban list matches",
    hint: "A visitor matches a ban in a community that you run",
    forAdmins: true,
    types: ["ban_match"],
  },
  decisions: {
    label: "Decisions",
    hint: "An admin decides about your pass or membership",
    forAdmins: false,
    types: [
      "pass_approved",
      "pass_rejected",
      "pass_revoked",
      "regular_approved",
      "regular_rejected",
      "membership_approved",
      "membership_rejected",
      "membership_changed",
      "membership_removed",
    ],
  },
  arrivals: {
    label: "Arrivals",
    hint: "Your visitor is checked in at the gate",
    forAdmins: false,
    types: ["check_in", "check_in_undone"],
  },
  updates: {
    label: "Community updates",
    hint: "An admin posts to all members",
    forAdmins: false,
    types: ["community_update"],
  },
};

/** Each kind once, in the order of the list. */
export function tidyMailKinds(kinds: readonly MailKind[]): MailKind[] {
  return MAIL_KINDS.filter((kind) => kinds.includes(kind));
}

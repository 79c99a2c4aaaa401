import type { CodePurpose } from "@/domain/accounts/codes";
import type { Guesses } from "@/domain/accounts/passwords";
import type { User } from "@/domain/accounts/types";
import type { Instant } from "@/domain/common/time";
import type { Community, Membership } from "@/domain/communities/types";
import type { BanInForce } from "@/domain/gate/bans";
import type { Ban } from "@/domain/gate/types";
import type { Notification } from "@/domain/inbox/types";
import type { PassRecord, Stay } from "@/domain/passes/types";
import type { Regular } from "@/domain/regulars/types";
import type { MailKind } from "@/domain/requests/mail";
import type { StoredInvitation } from "@/domain/roster/types";
import type { NewEvent } from "@/server/src/record/audit";

export interface Account {
  user: User;
  password: string | null;
  deviceSecrets: string[];
  mailKinds: MailKind[];
}

export interface SignIn {
  id: string;
  userId: string;
  createdAt: Instant;
  lastActiveAt: Instant;
  expiresAt: Date;
  lastTraded: string | null;
}

export interface Challenge {
  id: string;
  purpose: CodePurpose;
  /** Whose code it is: a new one takes the place of their last. */
  owner: string;
  recipient: string;
  code: string;
  tries: number;
  expiresAt: Date;
  firstPassword?: string;
}

export type StoredPass = Omit<
  PassRecord,
  "timeZone" | "allowsReentry" | "hostName" | "stays" | "bans"
>;

export interface StoredStay extends Omit<Stay, "checkedInByName"> {
  passId: string;
  communityId: string;
  checkedOutBy: string | null;
}

export type StoredBan = BanInForce &
  Pick<Ban, "communityId" | "createdBy" | "createdAt"> & { lifted: boolean };

export type StoredRegular = Omit<Regular, "timeZone" | "hostName" | "unitLabel">;

export interface StoredEvent extends NewEvent {
  id: string;
  seq: number;
  at: Instant;
}

export interface SentInvitation {
  invitation: StoredInvitation;
  secret: string;
  membershipId?: string;
}

/** All that the fake remembers. Each list is oldest first. */
export function emptyState() {
  return {
    serial: 0,
    accounts: [] as Account[],
    signIns: [] as SignIn[],
    accessTokens: new Map<string, { signInId: string; expiresAt: Date }>(),
    refreshTokens: new Map<string, { signInId: string; parentId: string | null }>(),
    challenges: [] as Challenge[],
    guesses: new Map<string, Guesses>(),
    counters: new Map<string, { count: number; expiresAt: Date }>(),
    retries: new Map<string, { request: string; answer: string }>(),
    communities: [] as Required<Community>[],
    memberships: [] as Membership[],
    invitations: [] as SentInvitation[],
    passes: [] as StoredPass[],
    stays: [] as StoredStay[],
    bans: [] as StoredBan[],
    banAlerts: new Set<string>(),
    regulars: [] as StoredRegular[],
    /** A pass's id, by its regular's id and its day. */
    dayPasses: new Map<string, string>(),
    notifications: [] as Notification[],
    events: [] as StoredEvent[],
    /** E-mails and texts, cut down to their code or link. */
    messages: [] as { to: string; text: string }[],
  };
}

export type State = ReturnType<typeof emptyState>;

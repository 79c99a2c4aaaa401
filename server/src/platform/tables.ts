import type { Generated } from "kysely";
import type { MembershipStatus, Role } from "@/domain/communities/types";
import type { NotificationType } from "@/domain/inbox/types";
import type { PassOrigin, PassStatus, VisitType } from "@/domain/passes/types";
import type { AuditAction } from "@/domain/record/actions";

export interface UsersTable {
  id: string;
  auth_uid: string;
  sealed_name: Buffer | null;
  sealed: Buffer | null;
  search_tokens: Generated<number[]>;
  created_at: Date;
  deletion_requested_at: Date | null;
  purged_at: Date | null;
}

export interface SignInsTable {
  id: string;
  user_id: string;
  sealed: Buffer | null;
  created_at: Date;
  expires_at: Date;
}

export interface CommunitiesTable {
  id: string;
  sealed: Buffer;
  invite_code_hash: Buffer;
  time_zone: string;
  country: string | null;
  requires_pass_approval: boolean;
  allows_reentry: Generated<boolean>;
  created_by: string;
  created_at: Date;
}

export interface MembershipsTable {
  id: string;
  user_id: string;
  community_id: string;
  role: Role;
  status: MembershipStatus;
  sealed_unit: Buffer;
  search_tokens: Generated<number[]>;
  created_at: Date;
}

export interface PassesTable {
  id: string;
  community_id: string;
  host_user_id: string;
  created_by: string;
  regular_id: string | null;
  code_hash: Buffer;
  link_hash: Buffer;
  visit_type: VisitType;
  origin: PassOrigin;
  status: PassStatus;
  version: Generated<number>;
  start_at: Date;
  end_at: Date;
  over_at: Date;
  decided_by: string | null;
  sealed: Buffer;
  search_tokens: number[];
  created_at: Date;
  updated_at: Date;
}

export interface StaysTable {
  id: string;
  pass_id: string;
  visitor_id: string;
  community_id: string;
  in_at: Date;
  in_by: string;
  out_at: Date | null;
  out_by: string | null;
  undone_at: Date | null;
}

export interface BansTable {
  id: string;
  community_id: string;
  sealed: Buffer;
  name_tokens: number[] | null;
  plate_tokens: number[] | null;
  cleared_visitor_ids: Generated<string[]>;
  created_by: string;
  created_at: Date;
  lifted_at: Date | null;
}

export interface CommunityUpdatesTable {
  id: string;
  community_id: string;
  author_id: string;
  sealed: Buffer;
  created_at: Date;
}

export interface NotificationsTable {
  id: string;
  user_id: string;
  community_id: string;
  type: NotificationType;
  ref_id: string;
  about_user_id: string | null;
  sealed: Buffer | null;
  read_at: Date | null;
  created_at: Date;
}

export interface AuditEventsTable {
  community_id: string;
  seq: number;
  id: string;
  at: Date;
  action: AuditAction;
  actor_id: string | null;
  pass_id: string | null;
  subject_id: string | null;
  detail: string | null;
  chain_hash: Buffer;
}

/** The tables that subjects share. A subject adds its own in its `tables.ts`, by merging. */
export interface Tables {
  users: UsersTable;
  sign_ins: SignInsTable;
  access_tokens: { token_hash: Buffer; sign_in_id: string; user_id: string; expires_at: Date };
  communities: CommunitiesTable;
  memberships: MembershipsTable;
  passes: PassesTable;
  stays: StaysTable;
  bans: BansTable;
  community_updates: CommunityUpdatesTable;
  notifications: NotificationsTable;
  audit_events: AuditEventsTable;
  audit_heads: { community_id: string; seq: number; chain_hash: Buffer };
  retry_records: {
    key_hash: Buffer;
    user_id: string;
    request_hash: Buffer;
    sealed: Buffer;
    expires_at: Date;
  };
  counters: { key_hash: Buffer; count: number; expires_at: Date };
  outbox: { id: string; user_ids: string[]; sealed: Buffer; created_at: Date };
  key_checks: { key_id: string; fingerprint: Buffer };
}

import type { Delivery, InvitationStatus } from "@/domain/roster/types";

export interface InvitationsTable {
  id: string;
  community_id: string;
  status: InvitationStatus;
  delivery: Delivery;
  held_until: Date | null;
  secret_hash: Buffer;
  person_hash: Buffer;
  email_hash: Buffer | null;
  phone_hash: Buffer | null;
  sealed: Buffer;
  search_tokens: number[];
  membership_id: string | null;
  accepted_at: Date | null;
  issued_at: Date;
  expires_at: Date;
  created_at: Date;
}

declare module "@/server/src/platform/tables" {
  interface Tables {
    invitations: InvitationsTable;
  }
}

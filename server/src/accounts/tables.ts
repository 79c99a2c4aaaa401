import type { CodePurpose } from "@/domain/accounts/codes";
import type { ContactKind } from "@/domain/accounts/types";

declare module "@/server/src/platform/tables" {
  interface SignInsTable {
    refreshed_at: Date | null;
    traded_hash: Buffer | null;
  }

  interface Tables {
    identities: {
      contact_hash: Buffer;
      user_id: string;
      kind: ContactKind;
      sealed: Buffer;
      confirmed_at: Date | null;
    };
    passwords: { user_id: string; sealed: Buffer };
    refresh_tokens: { token_hash: Buffer; sign_in_id: string; parent_hash: Buffer | null };
    known_devices: { device_hash: Buffer; user_id: string; expires_at: Date };
    password_guesses: { key_hash: Buffer; count: number; last_at: Date };
    challenges: {
      id: string;
      slot_hash: Buffer;
      purpose: CodePurpose;
      user_id: string | null;
      recipient_hash: Buffer;
      code_hash: Buffer;
      sealed: Buffer;
      tries: number;
      expires_at: Date;
    };
  }
}

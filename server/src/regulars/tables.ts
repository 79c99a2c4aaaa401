import type { PassStatus, VisitType } from "@/domain/passes/types";

declare module "@/server/src/platform/tables" {
  interface Tables {
    regulars: {
      id: string;
      community_id: string;
      host_user_id: string;
      code_hash: Buffer;
      link_hash: Buffer;
      visit_type: VisitType;
      status: PassStatus;
      paused: boolean;
      version: number;
      ends_at: Date;
      due_at: Date | null;
      decided_by: string | null;
      sealed: Buffer;
      search_tokens: number[];
      created_at: Date;
      updated_at: Date;
    };
    regular_days: { regular_id: string; day: string; pass_id: string };
  }
}

import type { Generated } from "kysely";

declare module "@/server/src/platform/tables" {
  interface PassesTable {
    guest_count: Generated<number>;
  }

  interface StaysTable {
    /** For an open stay, its pass's `over_at`. A trigger keeps them equal. */
    due_out_at: Date | null;
  }

  interface Tables {
    ban_alerts: { ban_id: string; pass_id: string; visitor_id: string };
  }
}

import type { Generated } from "kysely";

declare module "@/server/src/platform/tables" {
  interface PassesTable {
    guest_count: Generated<number>;
  }

  interface Tables {
    ban_alerts: { ban_id: string; pass_id: string; visitor_id: string };
  }
}

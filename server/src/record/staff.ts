import type { Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import type { GateWorker } from "@/domain/record/types";
import { openName } from "@/server/src/accounts/names";
import { pageOf, rowsAfter } from "@/server/src/platform/paging";
import type { MemberContext } from "@/server/src/platform/subject";

export async function listGateWorkers(
  ctx: MemberContext,
  { communityId, cursor }: Input<"listGateWorkers">,
): Promise<Page<GateWorker>> {
  // Anyone whose role has changed is a guard or an admin, or was one.
  const reassigned = ctx.db
    .selectFrom("audit_events")
    .select("subject_id")
    .where("community_id", "=", communityId)
    .where("action", "=", "membership_changed")
    .where("detail", "like", '%"fields":["role"%');
  const staff = ctx.db
    .selectFrom("memberships as m")
    .innerJoin("users as u", "u.id", "m.user_id")
    .select(["m.id", "m.created_at", "m.user_id", "m.role", "m.status", "u.sealed_name"])
    .where("m.community_id", "=", communityId)
    .where((where) => where("m.role", "<>", "resident").or("m.id", "in", reassigned))
    .where("m.status", "in", ["approved", "removed"]);
  const rows = await rowsAfter(cursor, staff, ["m.created_at", "m.id"], "asc");
  return pageOf(
    rows,
    (row) => ({ at: row.created_at, id: row.id }),
    (row) => ({
      userId: row.user_id,
      fullName: openName(ctx.vault, row.sealed_name),
      role: row.role,
      current: row.status === "approved",
    }),
  );
}

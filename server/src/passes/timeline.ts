import { NIL } from "uuid";
import type { Page } from "@/domain/api/route";
import { toInstant } from "@/domain/common/time";
import { type PassEvent, type TimelineEntry, timelineOf } from "@/domain/passes/timeline";
import { nameReader } from "@/server/src/accounts/names";
import { statement } from "@/server/src/platform/database";
import { PAGE_SIZE, pageOf, readCursor } from "@/server/src/platform/paging";
import type { CallerContext } from "@/server/src/platform/subject";
import type { AuditEventsTable } from "@/server/src/platform/tables";
import { readPassAsCaller } from "./records";

type EventRow = Pick<
  AuditEventsTable,
  "id" | "at" | "action" | "actor_id" | "subject_id" | "detail"
>;

const EVENTS = statement<EventRow & { sealed_name: Buffer | null }>(
  "events-of-pass",
  `select e.id, e.at, e.action, e.actor_id, e.subject_id, e.detail, u.sealed_name
   from audit_events e left join users u on u.id = e.actor_id
   where e.pass_id = $1 and (e.at, e.id) > ($2, $3)
   order by e.at, e.id limit ${PAGE_SIZE + 1}`,
);

export async function getPassTimeline(
  ctx: CallerContext,
  { passId, cursor }: { passId: string; cursor?: string },
): Promise<Page<TimelineEntry>> {
  const { pass, viewer } = await readPassAsCaller(ctx, passId);
  const after = readCursor(cursor) ?? { at: new Date(0), id: NIL };
  const nameOf = nameReader(ctx.vault);
  const { items, nextCursor } = pageOf(
    await ctx.run(EVENTS, [passId, after.at, after.id]),
    (row) => row,
    (row): PassEvent => ({
      id: row.id,
      action: row.action,
      at: toInstant(row.at),
      actorName: row.actor_id && nameOf(row.actor_id, row.sealed_name),
      subjectId: row.subject_id,
      detail: JSON.parse(row.detail ?? "{}") as PassEvent["detail"],
    }),
  );
  return { items: timelineOf(pass, items, viewer), nextCursor };
}

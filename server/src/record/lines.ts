import { DELETED_USER } from "@/domain/accounts/types";
import type { EventDetail } from "@/domain/record/actions";
import { concernedOnPass, NOBODY } from "@/domain/record/concerned";
import type { RecordEvent, RecordStay } from "@/domain/record/types";
import type { Context } from "@/server/src/platform/context";
import type { StaysTable } from "@/server/src/platform/tables";
import { type Ids, readNames, readOtherSubjects, readPasses, readRegulars } from "./concerned";
import type { EventRow } from "./event-queries";

/** A row that was tampered with must still be listed. Saying so is the job of verification. */
function readDetail(text: string | null): EventDetail {
  try {
    return { ...(JSON.parse(text ?? "{}") as EventDetail) };
  } catch {
    return {};
  }
}

export async function openEvents(ctx: Context, rows: EventRow[]): Promise<RecordEvent[]> {
  const column = (name: "actor_id" | "pass_id"): Ids => rows.map((row) => row[name]);
  const subjectIds = rows.flatMap((row) => (row.pass_id ? [] : (row.subject_id ?? [])));
  const names = await readNames(ctx, column("actor_id"));
  const passes = await readPasses(ctx, column("pass_id"));
  const regulars = await readRegulars(ctx, subjectIds);
  const subjects = await readOtherSubjects(ctx, subjectIds);
  return rows.map((row) => {
    const pass = passes.get(row.pass_id) ?? regulars.get(row.subject_id);
    return {
      id: row.id,
      seq: row.seq,
      at: row.at.toISOString(),
      action: row.action,
      actorId: row.actor_id,
      actorName: row.actor_id && (names.get(row.actor_id) ?? DELETED_USER),
      passId: row.pass_id,
      detail: readDetail(row.detail),
      ...(pass
        ? concernedOnPass(pass, row.pass_id && row.subject_id, row.action)
        : (subjects.get(row.subject_id) ?? NOBODY)),
    };
  });
}

export async function openStays(ctx: Context, rows: StaysTable[]): Promise<RecordStay[]> {
  const guardIds = rows.flatMap((row) => [row.in_by, row.out_by]);
  const passIds = rows.map((row) => row.pass_id);
  const names = await readNames(ctx, guardIds);
  const passes = await readPasses(ctx, passIds);
  return rows.map((row) => {
    const pass = passes.get(row.pass_id);
    return {
      id: row.id,
      passId: row.pass_id,
      checkedInAt: row.in_at.toISOString(),
      checkedInByName: names.get(row.in_by) ?? DELETED_USER,
      checkedOutAt: row.out_at?.toISOString() ?? null,
      checkedOutByName: names.get(row.out_by) ?? null,
      ...(pass ? concernedOnPass(pass, row.visitor_id) : NOBODY),
    };
  });
}

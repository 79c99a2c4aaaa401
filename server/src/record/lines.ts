import { DELETED_USER } from "@/domain/accounts/types";
import type { EventDetail } from "@/domain/record/actions";
import { concernedOnPass, NOBODY } from "@/domain/record/concerned";
import type { RecordEvent, RecordStay } from "@/domain/record/types";
import type { Context } from "@/server/src/platform/context";
import type { StaysTable } from "@/server/src/platform/tables";
import { readNamed } from "./concerned";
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
  const { names, visits, others } = await readNamed(ctx, {
    users: rows.map((row) => row.actor_id),
    passes: rows.map((row) => row.pass_id),
    subjects: rows.map((row) => (row.pass_id ? null : row.subject_id)),
  });
  return rows.map((row) => {
    const pass = visits.get(row.pass_id ?? row.subject_id);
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
        : (others.get(row.subject_id) ?? NOBODY)),
    };
  });
}

export async function openStays(ctx: Context, rows: StaysTable[]): Promise<RecordStay[]> {
  const { names, visits } = await readNamed(ctx, {
    users: rows.flatMap((row) => [row.in_by, row.out_by]),
    passes: rows.map((row) => row.pass_id),
  });
  return rows.map((row) => {
    const pass = visits.get(row.pass_id);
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

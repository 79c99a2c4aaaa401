import { DAY, later } from "@/domain/common/time";
import type { PassRecord } from "@/domain/passes/types";
import { dayPassOf, duePasses, fateOfDayPass } from "@/domain/regulars/day-pass";
import type { DayWindow } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import { auditPass } from "@/server/src/passes/audit";
import {
  lockPass,
  PASS_COLUMNS,
  PASS_TABLES,
  passReader,
  type PassRow,
} from "@/server/src/passes/records";
import { insertPass, updatePass } from "@/server/src/passes/store";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import { transact, type Transaction } from "@/server/src/platform/transaction";
import { lockRegular, readRegular } from "./records";

/** How long after a day's pass has ended other hours of that same day can still be open. */
export const DAY_IN_REACH = 2 * DAY;

const FIND = statement<PassRow>(
  "find-day-pass",
  `select ${PASS_COLUMNS} from ${PASS_TABLES}
   where p.id = (select pass_id from regular_days where regular_id = $1 and day = $2)`,
);
const FIND_DUE = statement<{ id: string }>(
  "find-due-regulars",
  "select id from regulars where due_at <= $1 and ($2::uuid is null or community_id = $2)",
);

export async function findDayPass(
  ctx: Context,
  regular: Regular,
  window: DayWindow,
): Promise<PassRecord | undefined> {
  const [row] = await ctx.run(FIND, [regular.id, window.day]);
  return row && passReader(ctx)(row);
}

/** The pass of that day, made if it is missing. One that was cancelled by itself stays so. */
export async function ensureDayPass(
  tx: Transaction,
  locked: Regular,
  window: DayWindow,
): Promise<PassRecord> {
  const made = await findDayPass(tx, locked, window);
  if (made) return made;
  const pass = await insertPass(tx, dayPassOf(locked, window));
  await tx.db
    .insertInto("regular_days")
    .values({ regular_id: locked.id, day: window.day, pass_id: pass.id })
    .execute();
  auditPass(tx, pass, "pass_created", null, { status: pass.status, visitors: 1, cause: "regular" });
  return pass;
}

export async function makeDuePassesOf(tx: Transaction, locked: Regular): Promise<void> {
  const { due, nextDueAt } = duePasses(locked, tx.now);
  for (const window of due) await ensureDayPass(tx, locked, window);
  await tx.db
    .updateTable("regulars")
    .set({ due_at: nextDueAt })
    .where("id", "=", locked.id)
    .execute();
}

/**
 * Makes today's passes, in one community or in all. A job does this after each midnight; the gate
 * does it again before it searches or counts, so it is right even if the job has not run.
 */
export async function makeDuePasses(ctx: Context, communityId?: string): Promise<void> {
  for (const { id } of await ctx.run(FIND_DUE, [ctx.now, communityId])) {
    await transact(ctx, async (tx) => {
      lockRegular(tx, id);
      await makeDuePassesOf(tx, await readRegular(tx, id));
    });
  }
}

/** Cancels the passes made under the regular's old terms, and frees their days for new ones. */
export async function withdrawDayPasses(
  tx: Transaction,
  locked: Regular,
  actorId: string,
): Promise<void> {
  const recent = await tx.db
    .selectFrom("passes")
    .select("id")
    .where("regular_id", "=", locked.id)
    .where("over_at", ">", later(tx.now, -DAY_IN_REACH))
    .where("status", "<>", "cancelled")
    .orderBy("id")
    .execute();
  for (const { id } of recent) {
    const pass = await lockPass(tx, id);
    const { cancel, freeDay } = fateOfDayPass(pass, locked, tx.now);
    if (cancel) {
      await updatePass(tx, pass, { status: "cancelled" });
      auditPass(tx, pass, "pass_cancelled", actorId, { cause: "regular" });
    }
    if (!freeDay) continue;
    await tx.db
      .deleteFrom("regular_days")
      .where("regular_id", "=", locked.id)
      .where("pass_id", "=", id)
      .execute();
  }
}

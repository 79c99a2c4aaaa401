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
  readPass,
} from "@/server/src/passes/records";
import { insertPasses, updatePass } from "@/server/src/passes/store";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import { newId } from "@/server/src/platform/random";
import { transact, type Transaction } from "@/server/src/platform/transaction";
import { lockSomeRegulars } from "./records";

/** How long after a day's pass has ended other hours of that same day can still be open. */
export const DAY_IN_REACH = 2 * DAY;

/** More than a page of a search, and few enough that nobody waits long for the locks. */
const REGULARS_PER_BATCH = 60;

interface RegularDay {
  regular: Pick<Regular, "id">;
  window: DayWindow;
}

/** SQL for those of some days that have no pass. Its two parameters take `dayLists`. */
export const unmadeAmong = (regularIds: string, days: string): string =>
  `unnest(${regularIds}::uuid[], ${days}::text[]) with ordinality as asked (id, day, place)
   where (select pass_id from regular_days where regular_id = asked.id and day = asked.day) is null`;

export const dayLists = (days: RegularDay[]): [string[], string[]] => [
  days.map(({ regular }) => regular.id),
  days.map(({ window }) => window.day),
];

const FIND = statement<PassRow>(
  "find-day-pass",
  `select ${PASS_COLUMNS} from ${PASS_TABLES}
   where p.id = (select pass_id from regular_days where regular_id = $1 and day = $2)`,
);
const FIND_DUE = statement<{ id: string }>(
  "find-due-regulars",
  "select id from regulars where due_at <= $1 order by community_id, id",
);
const FIND_UNMADE = statement<{ place: number }>(
  "find-unmade-days",
  `select place::integer from ${unmadeAmong("$1", "$2")}`,
);
const CLAIM_DAYS = statement(
  "claim-regular-days",
  `insert into regular_days (regular_id, day, pass_id)
   select * from unnest($1::uuid[], $2::text[], $3::uuid[])`,
);
const SET_DUE = statement(
  "set-regulars-due",
  "update regulars set due_at = ($2::timestamptz[])[array_position($1, id)] where id = any($1)",
);

export async function findDayPass(
  ctx: Context,
  regular: Regular,
  window: DayWindow,
): Promise<PassRecord | undefined> {
  const [row] = await ctx.run(FIND, [regular.id, window.day]);
  return row && passReader(ctx)(row);
}

export async function withoutPasses<Day extends RegularDay>(
  ctx: Context,
  days: Day[],
): Promise<Day[]> {
  if (days.length === 0) return [];
  return (await ctx.run(FIND_UNMADE, dayLists(days))).flatMap(({ place }) => days[place - 1] ?? []);
}

/** Makes the passes of days that have none, for regulars that this transaction has locked. */
async function makeDayPasses(
  tx: Transaction,
  days: { id: string; regular: Regular; window: DayWindow }[],
): Promise<void> {
  if (days.length === 0) return;
  const passes = days.map(({ id, regular, window }) => ({ ...dayPassOf(regular, window), id }));
  await insertPasses(tx, passes);
  tx.send(CLAIM_DAYS, [...dayLists(days), days.map(({ id }) => id)]);
  for (const pass of passes) {
    const detail = { status: pass.status, visitors: 1, cause: "regular" };
    auditPass(tx, pass, "pass_created", null, detail);
  }
}

/** The pass of that day, made if it is missing. One that was cancelled by itself stays so. */
export async function ensureDayPass(
  tx: Transaction,
  locked: Regular,
  window: DayWindow,
): Promise<PassRecord> {
  const made = await findDayPass(tx, locked, window);
  if (made) return made;
  const id = newId();
  await makeDayPasses(tx, [{ id, regular: locked, window }]);
  return readPass(tx, id);
}

export async function makeDuePassesOf(tx: Transaction, locked: Regular[]): Promise<void> {
  const plans = locked.map((regular) => ({ regular, ...duePasses(regular, tx.now) }));
  const days = plans.flatMap(({ regular, due }) =>
    due.map((window) => ({ id: newId(), regular, window })),
  );
  await makeDayPasses(tx, await withoutPasses(tx, days));
  tx.send(SET_DUE, [locked.map(({ id }) => id), plans.map(({ nextDueAt }) => nextDueAt)]);
}

/** Makes these regulars' passes for today, a batch in each transaction. */
export async function makeDuePassesFor(ctx: Context, regularIds: string[]): Promise<void> {
  const waiting = [...new Set(regularIds)];
  for (let first = waiting.shift(); first; first = waiting.shift()) {
    const others = waiting.splice(0, REGULARS_PER_BATCH - 1);
    const done = await transact(ctx, async (tx) => {
      const locked = await lockSomeRegulars(tx, [first, ...others]);
      await makeDuePassesOf(tx, locked);
      return new Set(locked.map(({ id }) => id));
    });
    waiting.push(...others.filter((id) => !done.has(id)));
  }
}

/** Makes today's passes in every community. The gate does not wait for this: see `unmade.ts`. */
export async function makeDuePasses(ctx: Context): Promise<void> {
  const regularIds = (await ctx.run(FIND_DUE, [ctx.now])).map(({ id }) => id);
  await makeDuePassesFor(ctx, regularIds);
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

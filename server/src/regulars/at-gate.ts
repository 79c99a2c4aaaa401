import type { GateAnswer } from "@/domain/gate/types";
import type { PassRecord } from "@/domain/passes/types";
import { isRunning, standingOf } from "@/domain/regulars/day-pass";
import { comingWindows, displaySchedule } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import type { Context } from "@/server/src/platform/context";
import { transact } from "@/server/src/platform/transaction";
import { ensureDayPass, findDayPass } from "./day-passes";
import { lockRegular, readRegular } from "./records";

interface RegularAtGate extends Pick<GateAnswer, "regular"> {
  /** For a regular that isn't running, this is no stored pass, and its id is the regular's. */
  pass: PassRecord;
}

async function passFor(ctx: Context, seen: Regular): Promise<PassRecord> {
  const windowOf = (regular: Regular) => isRunning(regular) && comingWindows(regular, ctx.now)[0];
  const expected = windowOf(seen);
  if (!expected) return standingOf(seen, ctx.now);
  return (
    (await findDayPass(ctx, seen, expected)) ??
    transact(ctx, async (tx) => {
      lockRegular(tx, seen.id);
      const regular = await readRegular(tx, seen.id);
      const window = windowOf(regular);
      return window ? ensureDayPass(tx, regular, window) : standingOf(regular, tx.now);
    })
  );
}

/** Where a regular's code leads: to the pass of the window that is open, or else of the next. */
export async function regularAtGate(ctx: Context, regularId: string): Promise<RegularAtGate> {
  const regular = await readRegular(ctx, regularId);
  const pass = await passFor(ctx, regular);
  const last = await ctx.db
    .selectFrom("passes as p")
    .innerJoin("stays as s", "s.pass_id", "p.id")
    .select(["s.pass_id", "s.visitor_id", "s.in_at", "s.out_at"])
    .where("p.regular_id", "=", regular.id)
    .where("s.undone_at", "is", null)
    .orderBy("p.start_at", "desc")
    .orderBy("s.id", "desc")
    .limit(1)
    .executeTakeFirst();
  const openStay =
    last && !last.out_at && last.pass_id !== pass.id
      ? { passId: last.pass_id, visitorId: last.visitor_id, checkedInAt: last.in_at.toISOString() }
      : undefined;
  return {
    pass,
    regular: { schedule: displaySchedule(regular), paused: regular.paused, openStay },
  };
}

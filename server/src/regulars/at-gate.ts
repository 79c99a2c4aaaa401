import { UNKNOWN_CODES } from "@/domain/gate/look-up";
import type { PassRecord } from "@/domain/passes/types";
import { isRunning, standingOf } from "@/domain/regulars/day-pass";
import { comingWindows, displaySchedule } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import type { Context } from "@/server/src/platform/context";
import { counterKey } from "@/server/src/platform/limits";
import type { MemberContext } from "@/server/src/platform/subject";
import { transact } from "@/server/src/platform/transaction";
import { ensureDayPass, findDayPass } from "./day-passes";
import { lockRegular, openRegular, readRegular, selectRegulars } from "./records";

export interface RegularAtGate {
  /** For a regular that isn't running, this is no stored pass, and its id is the regular's. */
  pass: PassRecord;
  regular: {
    schedule: string;
    paused: boolean;
    /** A stay from an earlier day that has no check-out yet. */
    openStay?: { passId: string; visitorId: string; checkedInAt: string };
  };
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
export async function regularAtGate(
  ctx: MemberContext,
  codeHash: Buffer,
): Promise<RegularAtGate | undefined> {
  const { communityId, userId } = ctx.member;
  const guessedOut = ctx.db
    .selectFrom("counters")
    .where("key_hash", "=", counterKey(ctx.vault, UNKNOWN_CODES, userId))
    .where("count", ">=", UNKNOWN_CODES.most)
    .where("expires_at", ">", ctx.now);
  const row = await selectRegulars(ctx)
    .where("r.code_hash", "=", codeHash)
    .where("r.community_id", "=", communityId)
    .where((where) => where.not(where.exists(guessedOut)))
    .executeTakeFirst();
  if (!row) return undefined;

  const regular = openRegular(ctx, row);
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

import { sql } from "kysely";
import type { Page } from "@/domain/api/route";
import { toInstant } from "@/domain/common/time";
import type { OpenStay } from "@/domain/gate/types";
import { statusAt } from "@/domain/passes/verdict";
import { nameReader } from "@/server/src/accounts/names";
import type { SealedPass } from "@/server/src/passes/records";
import { readCursor, writeCursor } from "@/server/src/platform/paging";
import type { MemberContext } from "@/server/src/platform/subject";

/** Larger than other pages, since a roll call needs everyone at once. */
const ROLL_PAGE_SIZE = 250;

/** In the order in which they are due out, which puts overstays first. */
export async function listInside(
  ctx: MemberContext,
  input: { cursor?: string },
): Promise<Page<OpenStay>> {
  const after = readCursor(input.cursor);
  const rows = await ctx.db
    .selectFrom("stays as s")
    .innerJoin("passes as p", "p.id", "s.pass_id")
    .innerJoin("communities as c", "c.id", "s.community_id")
    .innerJoin("users as h", "h.id", "p.host_user_id")
    .innerJoin("users as g", "g.id", "s.in_by")
    .select(["s.id", "s.pass_id", "s.visitor_id", "s.in_at", "s.in_by"])
    .select(["p.host_user_id", "p.status", "p.start_at", "p.end_at", "p.over_at", "p.sealed"])
    .select(["c.time_zone", "h.sealed_name as host_name", "g.sealed_name as guard_name"])
    .where("s.community_id", "=", ctx.member.communityId)
    .where("s.out_at", "is", null)
    .where("s.undone_at", "is", null)
    .where(after ? sql<boolean>`(s.due_out_at, s.id) > (${after.at}, ${after.id})` : sql.lit(true))
    .orderBy("s.due_out_at")
    .orderBy("s.id")
    .limit(ROLL_PAGE_SIZE + 1)
    .execute();

  const nameOf = nameReader(ctx.vault);
  const items = rows.slice(0, ROLL_PAGE_SIZE).map((row): OpenStay => {
    const { guests, unitLabel } = ctx.vault.open<SealedPass>(row.sealed);
    const guest = guests.find(({ id }) => id === row.visitor_id);
    if (!guest) throw new Error("A stay names a visitor whom its pass lacks");
    const times = { startAt: toInstant(row.start_at), endAt: toInstant(row.end_at) };
    return {
      id: row.id,
      passId: row.pass_id,
      visitorId: guest.id,
      visitorName: guest.name,
      vehiclePlate: guest.vehiclePlate,
      unitLabel,
      hostName: nameOf(row.host_user_id, row.host_name),
      timeZone: row.time_zone,
      checkedInAt: toInstant(row.in_at),
      checkedInBy: row.in_by,
      checkedInByName: nameOf(row.in_by, row.guard_name),
      dueOutAt: toInstant(row.over_at),
      overstay: row.over_at <= ctx.now,
      passStatus: statusAt({ ...times, status: row.status }, ctx.now),
    };
  });
  const last = rows.length > ROLL_PAGE_SIZE ? rows[ROLL_PAGE_SIZE - 1] : undefined;
  return { items, nextCursor: last ? writeCursor({ at: last.over_at, id: last.id }) : null };
}

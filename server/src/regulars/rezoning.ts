import { later } from "@/domain/common/time";
import { auditPass } from "@/server/src/passes/audit";
import { statement } from "@/server/src/platform/database";
import type { Transaction } from "@/server/src/platform/transaction";
import { DAY_IN_REACH } from "./day-passes";

const RECENT = `from passes p
  where community_id = $1 and over_at > $2 and regular_id is not null and status <> 'cancelled'`;

const MAKE_DUE = statement(
  "make-regulars-due",
  `update regulars set due_at = $3
   where community_id = $1 and status = 'approved' and not paused and ends_at > $2`,
);
// A statement of its own, so that the next one sees a check-in that this one waited for.
const LOCK = statement("lock-day-passes", `select ${RECENT} order by id for no key update`);
const WITHDRAW = statement<{ id: string; hostUserId: string }>(
  "withdraw-unused-day-passes",
  `with unused as (
     select id, regular_id ${RECENT}
       and not exists (select from stays where pass_id = p.id and undone_at is null)),
   freed as (
     delete from regular_days d using unused u
     where d.regular_id = u.regular_id and d.pass_id = u.id)
   update passes set status = 'cancelled', over_at = $3, updated_at = $3
   where id = any(array(select id from unused)) and status = 'approved' and over_at > $3
   returning id, host_user_id as "hostUserId"`,
);

/**
 * For a community whose time zone has changed. Regulars' hours are on its clock, so their unused day
 * passes are withdrawn. New ones are made as they are after any midnight.
 */
export async function rezoneRegulars(
  tx: Transaction,
  communityId: string,
  actorId: string,
): Promise<void> {
  const recent = [communityId, later(tx.now, -DAY_IN_REACH)];
  tx.send(MAKE_DUE, [...recent, tx.now]);
  tx.send(LOCK, recent);
  for (const pass of await tx.run(WITHDRAW, [...recent, tx.now])) {
    auditPass(tx, { ...pass, communityId }, "pass_cancelled", actorId, { cause: "regular" });
  }
}

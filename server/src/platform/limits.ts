import { type Refusal, tooOften } from "@/domain/api/refusal";
import { later, SECOND } from "@/domain/common/time";
import type { Context } from "./context";
import { statement } from "./database";
import type { Vault } from "./vault";

/** At most `most` times in a window that opens with the first. Counts live in the database. */
export interface Limit {
  name: string;
  most: number;
  windowMs: number;
  /** Such as "Too many wrong codes". The refusal adds when to try again. */
  message: string;
}

const SPEND = statement<{ count: number; expires_at: Date }>(
  "spend",
  `insert into counters as c (key_hash, count, expires_at) values ($1, 1, $3)
   on conflict (key_hash) do update set
     count = case when c.expires_at > $2 then c.count + 1 else 1 end,
     expires_at = case when c.expires_at > $2 and c.count > 0 then c.expires_at else $3 end
   returning count, expires_at`,
);
const REFUND = statement(
  "refund",
  "update counters set count = count - 1 where key_hash = $1 and count > 0",
);

export function counterKey(vault: Vault, limit: Limit, who: string): Buffer {
  return vault.hash(`limit ${limit.name}`, who);
}

export function overLimit(limit: Limit, expiresAt: Date, now: Date): Refusal {
  return tooOften(limit.message, (expiresAt.getTime() - now.getTime()) / SECOND);
}

/**
 * Counts one attempt, or refuses with 429. Spend before trying a guess and refund a right one, so
 * that parallel guesses can't slip past. In a transaction, a wrong guess throws `KeptRefusal`.
 */
export async function spend(ctx: Context, limit: Limit, who: string): Promise<void> {
  const key = counterKey(ctx.vault, limit, who);
  const [counter] = await ctx.run(SPEND, [key, ctx.now, later(ctx.now, limit.windowMs)]);
  if (counter && counter.count > limit.most) throw overLimit(limit, counter.expires_at, ctx.now);
}

export async function refund(ctx: Context, limit: Limit, who: string): Promise<void> {
  await ctx.run(REFUND, [counterKey(ctx.vault, limit, who)]);
}

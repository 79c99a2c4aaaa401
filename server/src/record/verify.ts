import type { Input } from "@/domain/api/routes";
import type { Tampering, Verification } from "@/domain/record/types";
import type { Context } from "@/server/src/platform/context";
import { statement } from "@/server/src/platform/database";
import type { AuditEventsTable } from "@/server/src/platform/tables";
import { BATCH_ROWS, inTurn } from "./batches";
import { chainHash } from "./chain";
import { diagnose } from "./diagnose";
import { BEFORE_FIRST_EVENT, currentHead, readHead, writeHead } from "./heads";

/** Few enough for a step to answer in a tenth of a second. */
export const EVENTS_PER_STEP = 2500;
/** The first read starts below every number, so that a row put before the first is seen. */
const BELOW_EVERY_SEQ = -(2 ** 32);

const EVENTS_AFTER = statement<AuditEventsTable>(
  "audit-events-after",
  `select community_id, seq, id, at, action, actor_id, pass_id, subject_id, detail, chain_hash
   from audit_events where community_id = $1 and seq > $2::bigint order by seq limit ${BATCH_ROWS}`,
);

async function timeOf(ctx: Context, communityId: string, seq: number): Promise<string | null> {
  const event = await ctx.db
    .selectFrom("audit_events")
    .select("at")
    .where("community_id", "=", communityId)
    .where("seq", "=", seq)
    .where("seq", ">", 0)
    .executeTakeFirst();
  return event?.at.toISOString() ?? null;
}

/** Follows the chain from the cursor, until it breaks or ends or a step's worth is checked. */
export async function verifyRecord(
  ctx: Context,
  { communityId, head, cursor }: Input<"verifyRecord">,
): Promise<Verification> {
  const exported = head ? readHead(ctx.vault, communityId, head, "head") : null;
  let sound = cursor ? readHead(ctx.vault, communityId, cursor, "cursor") : BEFORE_FIRST_EVENT;
  // Read before the events, so that one written meanwhile is never missed.
  const stored = await currentHead(ctx, communityId);

  const progress = (nextCursor: string | null): Verification => ({
    checked: sound.seq,
    total: Math.max(stored.seq, sound.seq),
    tampering: null,
    nextCursor,
  });
  const broken = async (kind: Tampering["kind"], seq = sound.seq + 1): Promise<Verification> => ({
    ...progress(null),
    tampering: { kind, seq, soundUntil: await timeOf(ctx, communityId, sound.seq) },
  });

  for (let read = 0; read < EVENTS_PER_STEP; read += BATCH_ROWS) {
    const after = sound.seq || BELOW_EVERY_SEQ;
    const events = await inTurn(() => ctx.run(EVENTS_AFTER, [communityId, after]));
    for (const event of events) {
      const { seq, chain_hash: hash } = event;
      if (seq !== sound.seq + 1 || !chainHash(ctx.vault, sound.hash, event).equals(hash)) {
        return broken(await diagnose(ctx, sound, event));
      }
      if (seq === exported?.seq && !hash.equals(exported.hash)) return broken("cut");
      sound = { seq, hash };
    }
    if (events.length < BATCH_ROWS) {
      // Every record holds at least the creation of its community.
      if (sound.seq < Math.max(stored.seq, 1)) return broken("removed");
      return exported && sound.seq < exported.seq ? broken("cut", exported.seq) : progress(null);
    }
  }
  return progress(writeHead(ctx.vault, communityId, sound));
}

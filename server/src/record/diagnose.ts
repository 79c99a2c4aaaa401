import type { Tampering } from "@/domain/record/types";
import type { Context } from "@/server/src/platform/context";
import type { AuditEventsTable } from "@/server/src/platform/tables";
import { chainHash } from "./chain";
import type { Head } from "./heads";

/** How many rows are tried in the broken place, and how long a closed-up gap is looked for. */
const REACH = 2000;

/** Says why `found`, the next row after the sound chain's end, doesn't follow from it. */
export async function diagnose(
  ctx: Context,
  sound: Head,
  found: AuditEventsTable,
): Promise<Tampering["kind"]> {
  const seq = sound.seq + 1;
  const remaining = ctx.db
    .selectFrom("audit_events")
    .selectAll()
    .where("community_id", "=", found.community_id)
    .where("seq", ">=", found.seq);

  // Wherever the rightful event was moved to, it is still among the earliest by its time.
  const earliest = await remaining.orderBy("at").orderBy("id").limit(REACH).execute();
  const moved = earliest.some((event) => {
    const hash = chainHash(ctx.vault, sound.hash, { ...event, seq });
    return event.seq !== seq && (hash.equals(event.chain_hash) || hash.equals(found.chain_hash));
  });
  if (moved) return "reordered";
  if (found.seq > seq) return "removed";

  // Where a gap was closed by renumbering, later events are sound under their old numbers.
  const next = await remaining.orderBy("seq").offset(1).limit(1).executeTakeFirst();
  for (let gap = 1; next && gap <= REACH; gap++) {
    const hash = chainHash(ctx.vault, found.chain_hash, { ...next, seq: next.seq + gap });
    if (hash.equals(next.chain_hash)) return "removed";
  }
  return "altered";
}

import type { AuditAction, EventDetail } from "@/domain/record/actions";
import { byteaInJson, statement } from "@/server/src/platform/database";
import { newId } from "@/server/src/platform/random";
import type { Transaction } from "@/server/src/platform/transaction";
import { chainHash, type UnsignedEvent } from "./chain";

export interface NewEvent {
  communityId: string;
  action: AuditAction;
  /** Null when the server acted by itself. */
  actorId: string | null;
  passId?: string;
  /** The visitor, membership, regular, invitation or ban that it is about. */
  subjectId?: string;
  detail?: EventDetail;
  /** The host or member whose open screens should refresh, besides guards' and admins'. */
  concerns?: string;
}

const LOCK_HEAD = statement<{ seq: number; chain_hash: Buffer }>(
  "lock-audit-head",
  "select seq, chain_hash from audit_heads where community_id = $1 for no key update",
);
const APPEND = statement(
  "append-audit-events",
  `with head as (update audit_heads set seq = $2, chain_hash = $3 where community_id = $1)
   insert into audit_events select * from json_populate_recordset(null::audit_events, $4)`,
);

/** Keyed by something that every copy of one transaction shares. */
const unwritten = new WeakMap<Transaction["beforeCommit"], NewEvent[]>();

async function appendToChain(
  tx: Transaction,
  communityId: string,
  events: NewEvent[],
): Promise<void> {
  const [head] = await tx.run(LOCK_HEAD, [communityId]);
  if (!head) throw new Error("A community has no audit head");
  let { seq, chain_hash: hash } = head;
  const rows = events.map(({ action, actorId, passId, subjectId, detail }) => {
    const event: UnsignedEvent = {
      community_id: communityId,
      seq: ++seq,
      id: newId(),
      at: tx.now,
      action,
      actor_id: actorId,
      pass_id: passId ?? null,
      subject_id: subjectId ?? null,
      detail: detail ? JSON.stringify(detail) : null,
    };
    hash = chainHash(tx.vault, hash, event);
    return { ...event, chain_hash: byteaInJson(hash) };
  });
  tx.send(APPEND, [communityId, seq, hash, JSON.stringify(rows)]);
}

/**
 * Adds an event to the security record, in the same transaction. Chains are locked last and in
 * order of id, which keeps each lock short and rules out a deadlock between them.
 */
export function audit(tx: Transaction, event: NewEvent): void {
  const events = unwritten.get(tx.beforeCommit) ?? [];
  if (events.length === 0) {
    unwritten.set(tx.beforeCommit, events);
    tx.beforeCommit.push(async () => {
      for (const id of [...new Set(events.map(({ communityId }) => communityId))].sort()) {
        await appendToChain(
          tx,
          id,
          events.filter(({ communityId }) => communityId === id),
        );
      }
    });
  }
  events.push(event);
  tx.hints.push({ kind: "changed", communityId: event.communityId, userId: event.concerns });
}

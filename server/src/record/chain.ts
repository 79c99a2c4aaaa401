import type { AuditEventsTable } from "@/server/src/platform/tables";
import type { Vault } from "@/server/src/platform/vault";

export type UnsignedEvent = Omit<AuditEventsTable, "chain_hash">;

/**
 * Signs an event together with the one before it. It covers ids and codes only, under LOOKUP_KEY,
 * so a purge or a rotation of the data keys leaves the chain whole.
 */
export function chainHash(vault: Vault, previous: Buffer, event: UnsignedEvent): Buffer {
  return vault.hash(
    "audit",
    JSON.stringify([
      previous.toString("base64"),
      event.community_id,
      event.seq,
      event.id,
      Number(event.at),
      event.action,
      event.actor_id,
      event.pass_id,
      event.subject_id,
      event.detail,
    ]),
  );
}

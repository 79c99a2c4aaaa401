import { sql } from "kysely";
import { later, toInstant } from "@/domain/common/time";
import { INVITATION_LIFE } from "@/domain/roster/invitations";
import { personKey } from "@/domain/roster/names";
import type { Invitee, StoredInvitation } from "@/domain/roster/types";
import { contactHash } from "@/server/src/accounts/contacts";
import { byteaInJson, statement } from "@/server/src/platform/database";
import { newSecret } from "@/server/src/platform/random";
import { indexTokens, PEOPLE } from "@/server/src/platform/search-tokens";
import type { Transaction } from "@/server/src/platform/transaction";
import type { Vault } from "@/server/src/platform/vault";
import { pacedMap } from "./pacing";
import type { InvitationsTable } from "./tables";

/** The secret is kept, sealed, so that a sending that is tried again carries the same link. */
export interface InvitationRecord extends StoredInvitation {
  secret: string;
}

type SealedInvitation = Invitee & Pick<InvitationRecord, "sentTo" | "secret">;

export const OPENED_COLUMNS = [
  "id",
  "community_id",
  "status",
  "delivery",
  "sealed",
  "issued_at",
  "expires_at",
] as const;

const REWRITTEN_COLUMNS = [
  "status",
  "secret_hash",
  "person_hash",
  "email_hash",
  "phone_hash",
  "sealed",
  "search_tokens",
] as const;
const SENDING_COLUMNS = [
  "delivery",
  "issued_at",
  "expires_at",
  "membership_id",
  "accepted_at",
] as const;

const saving = (name: string, columns: readonly string[]) =>
  statement(
    name,
    `insert into invitations select * from json_populate_recordset(null::invitations, $1)
     on conflict (id) do update set ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
  );
const SAVE = {
  corrected: saving("correct-invitations", REWRITTEN_COLUMNS),
  issued: saving("issue-invitations", [...REWRITTEN_COLUMNS, ...SENDING_COLUMNS]),
};

const ROWS_PER_INSERT = 100;

export function secretHash(vault: Vault, secret: string): Buffer {
  return vault.hash("invitation", secret);
}

export function personHash(
  vault: Vault,
  person: Pick<StoredInvitation, "communityId" | "unitLabel" | "fullName">,
): Buffer {
  return vault.hash(`invitee ${person.communityId}`, personKey(person));
}

export function openInvitation(
  vault: Vault,
  row: Pick<InvitationsTable, (typeof OPENED_COLUMNS)[number]>,
): InvitationRecord {
  return {
    id: row.id,
    communityId: row.community_id,
    ...vault.open<SealedInvitation>(row.sealed),
    status: row.status,
    delivery: row.delivery,
    issuedAt: toInstant(row.issued_at),
    expiresAt: toInstant(row.expires_at),
  };
}

/** An invitation with a new link and a new fortnight, waiting to be sent. */
export function issued(
  invitation: Invitee & Pick<StoredInvitation, "id" | "communityId" | "sentTo">,
  now: Date,
): InvitationRecord {
  return {
    ...invitation,
    secret: newSecret(128),
    status: "open",
    delivery: "queued",
    issuedAt: toInstant(now),
    expiresAt: toInstant(later(now, INVITATION_LIFE)),
  };
}

/** An invitation as JSON for `SAVE`. The columns that it leaves out become null. */
function toRow({ vault, now }: Transaction, invitation: InvitationRecord) {
  const { id, communityId, status, delivery, issuedAt, expiresAt, ...sealed } = invitation;
  return {
    id,
    community_id: communityId,
    status,
    delivery,
    secret_hash: byteaInJson(secretHash(vault, sealed.secret)),
    person_hash: byteaInJson(personHash(vault, invitation)),
    email_hash: sealed.email && byteaInJson(contactHash(vault, sealed.email)),
    phone_hash: sealed.phone && byteaInJson(contactHash(vault, sealed.phone)),
    sealed: byteaInJson(vault.seal(sealed satisfies SealedInvitation)),
    search_tokens: indexTokens(vault, PEOPLE, { texts: [sealed.fullName, sealed.unitLabel] }),
    issued_at: issuedAt,
    expires_at: expiresAt,
    created_at: now,
  } satisfies Partial<Record<keyof InvitationsTable, unknown>>;
}

/** Stores invitations that nobody has accepted. A correction leaves their sending to its job. */
export async function saveInvitations(
  tx: Transaction,
  invitations: InvitationRecord[],
  change: "issued" | "corrected",
): Promise<void> {
  for (let start = 0; start < invitations.length; start += ROWS_PER_INSERT) {
    const batch = invitations.slice(start, start + ROWS_PER_INSERT);
    const rows = await pacedMap(batch, (invitation) => toRow(tx, invitation));
    // PostgreSQL stores this batch while the next is sealed.
    tx.send(SAVE[change], [JSON.stringify(rows)]);
  }
}

/** Uses up the open invitations that have these hashes in `column`, each for its membership. */
export async function markAccepted(
  tx: Transaction,
  column: "secret_hash" | "person_hash",
  uses: { hash: Buffer; membershipId: string }[],
): Promise<void> {
  const hashes = uses.map(({ hash }) => hash);
  const membershipIds = uses.map(({ membershipId }) => membershipId);
  await sql`
    update invitations set status = 'accepted', membership_id = used.by, accepted_at = ${tx.now}
    from unnest(${hashes}::bytea[], ${membershipIds}::uuid[]) as used (hash, by)
    where ${sql.ref(column)} = used.hash and status = 'open'`.execute(tx.db);
}

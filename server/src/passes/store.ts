import type { PassChanges } from "@/domain/passes/changes";
import { passSearchable } from "@/domain/passes/search";
import type { PassRecord } from "@/domain/passes/types";
import { isCutShort } from "@/domain/passes/verdict";
import { newCode, newId, newSecret } from "@/server/src/platform/random";
import { indexTokens } from "@/server/src/platform/search-tokens";
import type { Transaction } from "@/server/src/platform/transaction";
import type { Vault } from "@/server/src/platform/vault";
import { passUnitToken } from "@/server/src/record/unit-token";
import { readPass, type SealedPass } from "./records";

type Changeable = Required<PassChanges>;

export type NewPass = Omit<Changeable, "version" | "rejectReason" | "decidedBy"> &
  Pick<PassRecord, "communityId" | "hostUserId" | "createdBy" | "unitLabel" | "origin"> &
  Partial<Pick<PassRecord, "regularId" | "decidedBy">>;

type Stored = Changeable & Pick<PassRecord, "communityId" | "unitLabel" | "code">;

/** All that it takes to make a row. */
export type Sealing = Pick<Transaction, "vault" | "now">;

export function codeHash(vault: Vault, code: string): Buffer {
  return vault.hash("pass code", code);
}

export function linkHash(vault: Vault, linkSecret: string): Buffer {
  return vault.hash("pass link", linkSecret);
}

/** What `passes.search_tokens` holds. */
export function passTokens(
  vault: Vault,
  pass: Pick<PassRecord, "communityId" | "unitLabel" | "guests">,
): number[] {
  const { communityId, unitLabel } = pass;
  const words = indexTokens(vault, communityId, passSearchable(pass));
  return [...words, passUnitToken(vault, communityId, unitLabel)];
}

function columnsOf({ vault, now }: Sealing, pass: Stored, linkSecret: string) {
  const { code, unitLabel, purpose, rejectReason, guests } = pass;
  const sealed: SealedPass = { code, linkSecret, unitLabel, purpose, rejectReason, guests };
  return {
    visit_type: pass.visitType,
    status: pass.status,
    version: pass.version,
    start_at: new Date(pass.startAt),
    end_at: new Date(pass.endAt),
    over_at: isCutShort(pass.status) ? now : new Date(pass.endAt),
    decided_by: pass.decidedBy,
    sealed: vault.seal(sealed),
    search_tokens: passTokens(vault, pass),
    guest_count: guests.length,
    updated_at: now,
  };
}

export function newPassRow(sealing: Sealing, pass: NewPass, id: string, code: string) {
  const linkSecret = newSecret(128);
  const stored = { decidedBy: null, ...pass, code, version: 1, rejectReason: null };
  return {
    ...columnsOf(sealing, stored, linkSecret),
    id,
    community_id: pass.communityId,
    host_user_id: pass.hostUserId,
    created_by: pass.createdBy,
    regular_id: pass.regularId ?? null,
    origin: pass.origin,
    code_hash: codeHash(sealing.vault, code),
    link_hash: linkHash(sealing.vault, linkSecret),
    created_at: sealing.now,
  };
}

/** Stores passes, each under a code that no other has. The caller writes their audit events. */
export async function insertPasses(
  tx: Transaction,
  passes: (NewPass & { id: string })[],
  drawCode = newCode,
): Promise<void> {
  if (passes.length === 0) return;
  const stored = await tx.db
    .insertInto("passes")
    .values(passes.map((pass) => newPassRow(tx, pass, pass.id, drawCode())))
    .onConflict((conflict) => conflict.column("code_hash").doNothing())
    .returning("id")
    .execute();
  const clashed = passes.filter((pass) => !stored.some(({ id }) => id === pass.id));
  await insertPasses(tx, clashed, drawCode);
}

export async function insertPass(
  tx: Transaction,
  pass: NewPass,
  drawCode = newCode,
): Promise<PassRecord> {
  const id = newId();
  await insertPasses(tx, [{ ...pass, id }], drawCode);
  return readPass(tx, id);
}

/** Stores changes to a pass that this transaction has locked. The caller writes the audit event. */
export async function updatePass(
  tx: Transaction,
  pass: PassRecord,
  changes: Partial<Changeable>,
): Promise<PassRecord> {
  const linkSecret = pass.link.slice(pass.link.lastIndexOf("/") + 1);
  await tx.db
    .updateTable("passes")
    .set(columnsOf(tx, { ...pass, ...changes }, linkSecret))
    .where("id", "=", pass.id)
    .execute();
  return readPass(tx, pass.id);
}

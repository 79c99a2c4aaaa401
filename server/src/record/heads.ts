import { invalid } from "@/domain/api/refusal";
import { NOT_A_HEAD } from "@/domain/record/wording";
import type { Context } from "@/server/src/platform/context";
import type { Vault } from "@/server/src/platform/vault";

/** An event's place and hash, which stand for the whole chain up to it. */
export interface Head {
  seq: number;
  hash: Buffer;
}

export const BEFORE_FIRST_EVENT: Head = { seq: 0, hash: Buffer.alloc(0) };

const HEAD_TEXT = /^(\d{1,9})-([0-9a-f]{64})-[0-9a-f]{16}$/;

export async function currentHead(ctx: Context, communityId: string): Promise<Head> {
  const head = await ctx.db
    .selectFrom("audit_heads")
    .select(["seq", "chain_hash as hash"])
    .where("community_id", "=", communityId)
    .executeTakeFirst();
  return head ?? BEFORE_FIRST_EVENT;
}

/** It is signed, so that a mistyped head, or another community's, is not taken for tampering. */
export function writeHead(vault: Vault, communityId: string, { seq, hash }: Head): string {
  const text = `${seq}-${hash.toString("hex")}`;
  return `${text}-${vault.hash(`audit head ${communityId}`, text).toString("hex", 0, 8)}`;
}

/** The head that `writeHead` wrote, or a 422 on `field`. */
export function readHead(vault: Vault, communityId: string, text: string, field: string): Head {
  const [, seq = "", hash = ""] = HEAD_TEXT.exec(text) ?? [];
  const head = { seq: Number(seq), hash: Buffer.from(hash, "hex") };
  if (writeHead(vault, communityId, head) !== text) throw invalid({ [field]: NOT_A_HEAD });
  return head;
}

import { notFound } from "@/domain/api/refusal";
import { readCode } from "@/domain/common/codes";
import { gateAnswer, refusedAtLookUp, UNKNOWN_CODES } from "@/domain/gate/look-up";
import type { GateAnswer } from "@/domain/gate/types";
import type { PassRecord } from "@/domain/passes/types";
import {
  PASS_COLUMNS,
  PASS_TABLES,
  passReader,
  type PassRow,
  readPass,
} from "@/server/src/passes/records";
import { codeHash } from "@/server/src/passes/store";
import { counterKey, spend } from "@/server/src/platform/limits";
import { sharedLookUp } from "@/server/src/platform/look-up";
import type { MemberContext } from "@/server/src/platform/subject";
import { transact } from "@/server/src/platform/transaction";
import { regularAtGate } from "@/server/src/regulars/at-gate";
import { recordRefusals } from "./refusals";

// A guard who has reached the limit finds nothing, and so is refused as for an unknown code.
const findByCode = sharedLookUp<PassRow | { id: null; regular: string | null }>(
  "find-by-code",
  { code_hash: "bytea", community_id: "uuid", counter: "bytea", now: "timestamptz" },
  `select pass.*,
     (select r.id from regulars r where pass.id is null
        and r.code_hash = asked.code_hash and r.community_id = asked.community_id) as regular
   from (select where not exists (
     select from counters
     where key_hash = asked.counter and count >= ${UNKNOWN_CODES.most} and expires_at > asked.now
   )) allowed
   left join (
     select ${PASS_COLUMNS} from ${PASS_TABLES}
     where p.code_hash = asked.code_hash and p.community_id = asked.community_id) pass on true`,
);

/** Only a refusal opens a transaction. */
async function answerFor(ctx: MemberContext, pass: PassRecord | undefined): Promise<GateAnswer> {
  const refused = refusedAtLookUp(pass, ctx.now);
  if (refused.length > 0) {
    await transact(ctx, (tx) => recordRefusals(tx, ctx.member.communityId, pass, refused));
  }
  return gateAnswer(pass, ctx.member, ctx.now);
}

export async function verifyCode(ctx: MemberContext, input: { code: string }): Promise<GateAnswer> {
  const { communityId, userId } = ctx.member;
  const hash = codeHash(ctx.vault, readCode(input.code));
  const row = await findByCode(ctx, [
    hash,
    communityId,
    counterKey(ctx.vault, UNKNOWN_CODES, userId),
    ctx.now,
  ]);
  if (row?.id === null && row.regular) {
    const { pass, regular } = await regularAtGate(ctx, row.regular);
    return { ...(await answerFor(ctx, pass)), regular };
  }
  if (row?.id) return answerFor(ctx, passReader(ctx)(row));

  await spend(ctx, UNKNOWN_CODES, userId);
  return answerFor(ctx, undefined);
}

export async function verifyPass(
  ctx: MemberContext,
  input: { passId: string },
): Promise<GateAnswer> {
  const pass = await readPass(ctx, input.passId);
  if (pass.communityId !== ctx.member.communityId) throw notFound("pass");
  return answerFor(ctx, pass);
}

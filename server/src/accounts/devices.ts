import { describeDevice } from "@/domain/accounts/sign-ins";
import type { DeviceSignIn } from "@/domain/accounts/types";
import { notFound } from "@/domain/api/refusal";
import type { Done, Page } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { toInstant } from "@/domain/common/time";
import { pageOf, rowsAfter } from "@/server/src/platform/paging";
import type { CallerContext, CallerTransaction } from "@/server/src/platform/subject";
import { transact } from "@/server/src/platform/transaction";
import { endSignIns } from "./sign-ins";

export async function listSignIns(
  { db, vault, now, caller }: CallerContext,
  { cursor }: Input<"listSignIns">,
): Promise<Page<DeviceSignIn>> {
  const signIns = db
    .selectFrom("sign_ins")
    .select(["id", "sealed", "created_at", "refreshed_at"])
    .where("user_id", "=", caller.userId)
    .where("expires_at", ">", now);
  const rows = await rowsAfter(cursor, signIns, ["created_at", "id"], "desc");
  return pageOf(
    rows,
    ({ created_at, id }) => ({ at: created_at, id }),
    (row) => ({
      id: row.id,
      device: row.sealed ? vault.open<string>(row.sealed) : describeDevice(""),
      current: row.id === caller.signInId,
      createdAt: toInstant(row.created_at),
      lastActiveAt: toInstant(row.refreshed_at ?? row.created_at),
    }),
  );
}

export async function signOut(ctx: CallerContext): Promise<Done> {
  const { userId, signInId } = ctx.caller;
  await transact(ctx, (tx) => endSignIns(tx, userId, { only: signInId }));
  return {};
}

export async function endSignIn(tx: CallerTransaction, input: Input<"endSignIn">): Promise<Done> {
  const ended = await endSignIns(tx, tx.caller.userId, { only: input.signInId });
  if (ended === 0) throw notFound("sign-in");
  return {};
}

export async function endOtherSignIns(tx: CallerTransaction): Promise<Done> {
  await endSignIns(tx, tx.caller.userId, { except: tx.caller.signInId });
  return {};
}

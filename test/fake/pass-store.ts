import { randomUUID } from "node:crypto";
import { notFound } from "@/domain/api/refusal";
import { type Instant, toInstant } from "@/domain/common/time";
import { matchBans } from "@/domain/gate/bans";
import type { PassChanges } from "@/domain/passes/changes";
import type { DraftedPass } from "@/domain/passes/create";
import type { Pass, PassRecord } from "@/domain/passes/types";
import { isCutShort, isOpen, statusAt } from "@/domain/passes/verdict";
import { maySeePass, showPass, type Viewer } from "@/domain/passes/view";
import type { AuditAction, EventDetail } from "@/domain/record/actions";
import {
  byId,
  type CallerContext,
  type Context,
  newCode,
  newId,
  PUBLIC_URL,
  sortedBy,
  where,
} from "./context";
import { audit } from "./news";
import { communityOf, nameOf, viewerIn } from "./people";
import type { StoredPass } from "./state";

export function readPass(ctx: Context, passId: string): PassRecord {
  const { state } = ctx;
  const pass = byId(state.passes, passId, "pass");
  const { id: communityId, timeZone, allowsReentry } = communityOf(ctx, pass.communityId);
  const bans = isOpen(pass.status) ? where(state.bans, { communityId, lifted: false }) : [];
  return {
    ...pass,
    timeZone,
    allowsReentry,
    hostName: nameOf(ctx, pass.hostUserId),
    stays: where(state.stays, { passId }).map((stay) => ({
      ...stay,
      checkedInByName: nameOf(ctx, stay.checkedInBy),
    })),
    bans: matchBans(pass.guests, bans),
  };
}

export function seePass(ctx: CallerContext, passId: string): [PassRecord, Viewer] {
  return withViewer(ctx, readPass(ctx, passId));
}

export function withViewer(ctx: CallerContext, pass: PassRecord): [PassRecord, Viewer] {
  const viewer = viewerIn(ctx, pass.communityId);
  if (!maySeePass(pass, viewer)) throw notFound("pass");
  return [pass, viewer];
}

/** The pass as it now stands, in the caller's view. */
export function shown(ctx: CallerContext, { id, communityId }: StoredPass): Pass {
  return showPass(readPass(ctx, id), viewerIn(ctx, communityId), ctx.now);
}

/** When a pass moves to the history. */
export function overAt({ status, updatedAt, endAt }: StoredPass): Instant {
  return isCutShort(status) ? updatedAt : endAt;
}

export const isOver = ({ now }: Context, pass: StoredPass): boolean => !isOpen(statusAt(pass, now));

/** In the order in which they are over. */
export function passesWhere(ctx: Context, wanted: Partial<StoredPass>): PassRecord[] {
  return sortedBy(where(ctx.state.passes, wanted), overAt).map(({ id }) => readPass(ctx, id));
}

export function openPasses(ctx: Context, wanted: Partial<StoredPass>): PassRecord[] {
  return passesWhere(ctx, wanted).filter((pass) => !isOver(ctx, pass));
}

export function auditPass(
  ctx: Context,
  pass: StoredPass,
  action: AuditAction,
  actorId: string | null,
  detail?: EventDetail,
): void {
  audit(
    ctx,
    { communityId: pass.communityId, passId: pass.id, action, actorId, detail },
    pass.hostUserId,
  );
}

export function insertPass(ctx: Context, drafted: DraftedPass): PassRecord {
  const id = newId(ctx);
  ctx.state.passes.push({
    regularId: null,
    decidedBy: null,
    ...drafted,
    id,
    code: newCode(),
    link: `${PUBLIC_URL}/v/${randomUUID()}`,
    version: 1,
    rejectReason: null,
    createdAt: toInstant(ctx.now),
    updatedAt: toInstant(ctx.now),
  });
  return readPass(ctx, id);
}

export function changePass(
  ctx: CallerContext,
  passId: string,
  changes: PassChanges,
  action: AuditAction,
  detail?: EventDetail,
): PassRecord {
  const stored = byId(ctx.state.passes, passId, "pass");
  Object.assign(stored, changes, { updatedAt: toInstant(ctx.now) });
  auditPass(ctx, stored, action, ctx.userId, detail);
  return readPass(ctx, passId);
}

export function cancelBecause(ctx: CallerContext, passId: string, cause: string): void {
  changePass(ctx, passId, { status: "cancelled" }, "pass_cancelled", { cause });
}

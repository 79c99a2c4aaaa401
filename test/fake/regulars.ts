import { randomUUID } from "node:crypto";
import { notFound } from "@/domain/api/refusal";
import { localDay, toInstant } from "@/domain/common/time";
import type { PassRecord } from "@/domain/passes/types";
import { isOpen } from "@/domain/passes/verdict";
import { seesWholePass } from "@/domain/passes/view";
import {
  draftedRegular,
  RECORDED_AS,
  type RegularAction,
  regularStatusAt,
  type RegularTerms,
  requireRegularAction,
  requireRoomForRegular,
  requireSeenVersion,
  whoHearsOf,
} from "@/domain/regulars/changes";
import {
  dayPassOf,
  duePasses,
  fateOfDayPass,
  isRunning,
  standingOf,
} from "@/domain/regulars/day-pass";
import type { regularRoutes } from "@/domain/regulars/routes";
import { comingWindows, type DayWindow, lastWindow } from "@/domain/regulars/schedule";
import { regularMatcher } from "@/domain/regulars/search";
import type { Regular } from "@/domain/regulars/types";
import { regularDecisionNotice, regularRequestNotice } from "@/domain/regulars/wording";
import {
  byId,
  type CallerContext,
  type Context,
  type Handlers,
  newCode,
  newId,
  onePage,
  pageOf,
  PUBLIC_URL,
  sortedBy,
  where,
} from "./context";
import { audit, notify } from "./news";
import { auditPass, cancelBecause, insertPass, passesWhere, readPass } from "./pass-store";
import { communityOf, hostIn, membershipOf, nameOf, usersWith, viewerIn } from "./people";
import type { StoredRegular } from "./state";

type Changes = Partial<StoredRegular>;

const ENDED: Changes = { status: "cancelled", paused: false };

const codeAndLink = () => ({ code: newCode(), link: `${PUBLIC_URL}/r/${randomUUID()}` });

export function regularsWhere(ctx: Context, wanted: Changes): Regular[] {
  return where(ctx.state.regulars, wanted).map((stored) => {
    const regular = {
      ...stored,
      timeZone: communityOf(ctx, stored.communityId).timeZone,
      hostName: nameOf(ctx, stored.hostUserId),
      unitLabel: membershipOf(ctx, stored.communityId, stored.hostUserId)!.unitLabel,
    };
    return { ...regular, status: regularStatusAt(regular, ctx.now) };
  });
}

export function pendingRegulars(ctx: Context, communityId: string): Regular[] {
  return where(regularsWhere(ctx, { communityId }), { status: "pending" });
}

function dayPass(ctx: Context, regular: Regular, window: DayWindow): PassRecord {
  const key = `${regular.id} ${window.day}`;
  const madeId = ctx.state.dayPasses.get(key);
  const made = madeId && readPass(ctx, madeId);
  if (made) return made;
  const pass = insertPass(ctx, dayPassOf(regular, window));
  ctx.state.dayPasses.set(key, pass.id);
  auditPass(ctx, pass, "pass_created", null, {
    status: pass.status,
    visitors: 1,
    cause: "regular",
  });
  return pass;
}

function withdrawDayPasses(ctx: CallerContext, changed: Regular, unusedOnly = false): void {
  for (const [key, passId] of ctx.state.dayPasses) {
    const pass = readPass(ctx, passId);
    if (pass.regularId !== changed.id || (unusedOnly && pass.stays.length > 0)) continue;
    const { cancel, freeDay } = fateOfDayPass(pass, changed, ctx.now);
    if (cancel) cancelBecause(ctx, passId, "regular");
    if (freeDay) ctx.state.dayPasses.delete(key);
  }
}

/** Unused day passes hold the old zone's hours, so they are made again when next needed. */
export function rezoneRegulars(ctx: CallerContext, communityId: string): void {
  for (const regular of regularsWhere(ctx, { communityId })) withdrawDayPasses(ctx, regular, true);
}

export function makeDuePasses(ctx: Context, which: Changes): void {
  for (const regular of regularsWhere(ctx, which)) {
    for (const window of duePasses(regular, ctx.now).due) dayPass(ctx, regular, window);
  }
}

/** The pass that a regular's code stands for at this moment. */
export function passOfRegular(ctx: Context, regular: Regular): PassRecord {
  const window = isRunning(regular) && comingWindows(regular, ctx.now)[0];
  return window ? dayPass(ctx, regular, window) : standingOf(regular, ctx.now);
}

export function endRegularsOf(ctx: CallerContext, theirs: Changes): void {
  for (const regular of where(ctx.state.regulars, theirs).filter(({ status }) => isOpen(status))) {
    const { id: subjectId, communityId } = Object.assign(regular, ENDED, {
      updatedAt: toInstant(ctx.now),
    });
    const detail = { cause: "membership_ended" };
    audit(ctx, { communityId, action: "regular_ended", actorId: ctx.userId, subjectId, detail });
  }
}

function seeRegular(ctx: CallerContext, id: string): Regular {
  const [regular] = regularsWhere(ctx, { id });
  if (regular && seesWholePass(regular, viewerIn(ctx, regular.communityId))) return regular;
  throw notFound("regular");
}

function termsIn(ctx: CallerContext, communityId: string, editedId?: string): RegularTerms {
  const host = hostIn(ctx, communityId);
  const own = regularsWhere(ctx, { communityId, hostUserId: ctx.userId });
  requireRoomForRegular(own.filter(({ id, status }) => isOpen(status) && id !== editedId).length);
  return { ...host, now: ctx.now, newId: () => newId(ctx) };
}

function followUp(ctx: CallerContext, id: string, action: keyof typeof RECORDED_AS): Regular {
  const regular = seeRegular(ctx, id);
  const { communityId, hostUserId, status, version } = regular;
  const event = { communityId, actorId: ctx.userId, subjectId: id, detail: { status, version } };
  audit(ctx, { ...event, action: RECORDED_AS[action] }, hostUserId);
  const hearer = whoHearsOf(action, status);
  if (hearer === "host") {
    notify(ctx, [hostUserId], regularDecisionNotice(regular));
  } else if (hearer === "admins") {
    notify(ctx, usersWith(ctx, communityId, "admin"), regularRequestNotice(regular));
  }
  makeDuePasses(ctx, { id });
  return regular;
}

function change<Input extends { regularId: string }>(
  action: RegularAction,
  changesTo: (ctx: CallerContext, input: Input, regular: Regular) => Changes,
): (ctx: CallerContext, input: Input) => Regular {
  return (ctx, input) => {
    const regular = seeRegular(ctx, input.regularId);
    requireRegularAction(action, regular, viewerIn(ctx, regular.communityId));
    const changes = { ...changesTo(ctx, input, regular), updatedAt: toInstant(ctx.now) };
    Object.assign(byId(ctx.state.regulars, regular.id, "regular"), changes);
    if (action !== "recode") withdrawDayPasses(ctx, seeRegular(ctx, regular.id));
    return followUp(ctx, regular.id, action);
  };
}

export const regulars: Handlers<typeof regularRoutes> = {
  createRegular(ctx, { communityId, ...draft }) {
    const id = newId(ctx);
    ctx.state.regulars.push({
      ...draftedRegular(draft, termsIn(ctx, communityId)),
      ...codeAndLink(),
      id,
      communityId,
      hostUserId: ctx.userId,
      paused: false,
      rejectReason: null,
      createdAt: toInstant(ctx.now),
      updatedAt: toInstant(ctx.now),
    });
    return followUp(ctx, id, "create");
  },
  listRegulars(ctx, { communityId, cursor }) {
    const own = regularsWhere(ctx, { communityId, hostUserId: ctx.userId });
    const endOf = (one: Regular): string =>
      isOpen(one.status) ? toInstant(lastWindow(one).end) : one.updatedAt;
    return pageOf(sortedBy(own, endOf).reverse(), cursor);
  },
  listPendingRegulars: (ctx, { communityId, cursor }) =>
    pageOf(pendingRegulars(ctx, communityId), cursor),
  searchRegulars(ctx, { communityId, query = "", cursor }) {
    const approved = where(regularsWhere(ctx, { communityId }), { status: "approved" });
    return pageOf(approved.filter(regularMatcher(query)).reverse(), cursor);
  },
  getRegular: (ctx, { regularId }) => seeRegular(ctx, regularId),
  listRegularVisits(ctx, { regularId, month }) {
    const { timeZone } = seeRegular(ctx, regularId);
    const visits = passesWhere(ctx, { regularId }).flatMap(({ id: passId, startAt, stays }) => {
      const day = localDay(startAt, timeZone);
      return stays.map(({ checkedInAt, checkedOutAt }) => ({
        day,
        passId,
        checkedInAt,
        checkedOutAt,
      }));
    });
    return onePage(visits.filter(({ day }) => day.startsWith(month)));
  },
  editRegular: change("edit", (ctx, draft, regular) =>
    draftedRegular(draft, termsIn(ctx, regular.communityId, regular.id), regular),
  ),
  pauseRegular: change("pause", () => ({ paused: true })),
  resumeRegular: change("resume", () => ({ paused: false })),
  recodeRegular: change("recode", codeAndLink),
  endRegular: change("end", () => ENDED),
  approveRegular: change("approve", (ctx, { version }, regular) => {
    requireSeenVersion(regular, version);
    return { status: "approved", decidedBy: ctx.userId };
  }),
  rejectRegular: change("reject", (ctx, { reason }) => ({
    status: "rejected",
    rejectReason: reason,
    decidedBy: ctx.userId,
  })),
  revokeRegular: change("revoke", (ctx, { reason }) => ({
    ...ENDED,
    rejectReason: reason,
    decidedBy: ctx.userId,
  })),
};

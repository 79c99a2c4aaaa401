import { notFound } from "@/domain/api/refusal";
import type { Input } from "@/domain/api/routes";
import { readCode } from "@/domain/common/codes";
import { searchFor } from "@/domain/common/search";
import { toInstant } from "@/domain/common/time";
import { isSameUnit } from "@/domain/common/units";
import { requireNamesake } from "@/domain/gate/bans";
import { isStored } from "@/domain/gate/card";
import {
  guestsAtGate,
  openStayOf,
  refusedCheckIn,
  staleCard,
  undoableStayOf,
} from "@/domain/gate/entry";
import {
  gateAnswer,
  gateSearchable,
  listedPass,
  refusedAtLookUp,
  type RefusedEntry,
  UNKNOWN_CODES,
} from "@/domain/gate/look-up";
import { arrivalNotice, banMatchNotice, undoNotice } from "@/domain/gate/notices";
import type { gateRoutes } from "@/domain/gate/routes";
import { endOfToday } from "@/domain/gate/today";
import type { Ban, GateAnswer, OpenStay } from "@/domain/gate/types";
import { foundVia } from "@/domain/gate/via";
import type { Pass, PassRecord } from "@/domain/passes/types";
import { latestStay, statusAt } from "@/domain/passes/verdict";
import type { AuditAction, EventDetail } from "@/domain/record/actions";
import { standingOf } from "@/domain/regulars/day-pass";
import { displaySchedule } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import { isWaitingWalkIn } from "@/domain/walk-ins/rules";
import {
  byId,
  type CallerContext,
  checkLimit,
  type Context,
  type Handlers,
  newId,
  pageOf,
  sortedBy,
  spend,
  where,
} from "./context";
import { audit, notify } from "./news";
import { isOver, openPasses, overAt, passesWhere, seePass, shown, withViewer } from "./pass-store";
import { communityOf, nameOf, usersWith, viewerIn } from "./people";
import { makeDuePasses, passOfRegular, regularsWhere } from "./regulars";
import type { StoredBan } from "./state";

export function recordRefusals(
  ctx: CallerContext,
  communityId: string,
  pass: PassRecord | undefined,
  entries: RefusedEntry[],
): void {
  for (const { reason, visitorId } of entries) {
    const about =
      pass && isStored(pass) ? { passId: pass.id, subjectId: visitorId } : { subjectId: pass?.id };
    audit(ctx, {
      ...about,
      communityId,
      action: "entry_refused",
      actorId: ctx.userId,
      detail: { reason },
    });
  }
  if (!pass || entries.length === 0) return;
  for (const guest of pass.guests) {
    const [match] = where(pass.bans, { visitorId: guest.id });
    const alert = `${match?.banId} ${pass.id} ${guest.id}`;
    if (!match || ctx.state.banAlerts.has(alert)) continue;
    ctx.state.banAlerts.add(alert);
    notify(ctx, usersWith(ctx, communityId, "admin"), banMatchNotice(pass, guest, match));
  }
}

function lookUp(ctx: CallerContext, communityId: string, pass?: PassRecord): GateAnswer {
  recordRefusals(ctx, communityId, pass, refusedAtLookUp(pass, ctx.now));
  return gateAnswer(pass, viewerIn(ctx, communityId), ctx.now);
}

function lookUpRegular(ctx: CallerContext, regular: Regular): GateAnswer {
  const pass = passOfRegular(ctx, regular);
  const [openStay] = passesWhere(ctx, { regularId: regular.id })
    .flatMap(({ id }) => where(ctx.state.stays, { passId: id }))
    .slice(-1)
    .filter(({ passId, checkedOutAt }) => !checkedOutAt && passId !== pass.id)
    .map(({ passId, visitorId, checkedInAt }) => ({ passId, visitorId, checkedInAt }));
  return {
    ...lookUp(ctx, regular.communityId, pass),
    regular: { schedule: displaySchedule(regular), paused: regular.paused, openStay },
  };
}

function auditVisitor(
  ctx: CallerContext,
  pass: PassRecord,
  subjectId: string,
  action: AuditAction,
  detail?: EventDetail,
): void {
  const { id: passId, communityId, hostUserId } = pass;
  audit(ctx, { communityId, action, actorId: ctx.userId, passId, subjectId, detail }, hostUserId);
}

function checkIn(ctx: CallerContext, input: Input<"checkInTogether">): Pass {
  // The card of a regular that isn't running names the regular in place of a pass.
  const [regular] = regularsWhere(ctx, { id: input.passId });
  const [pass, viewer] = regular
    ? withViewer(ctx, standingOf(regular, ctx.now))
    : seePass(ctx, input.passId);
  const guests = guestsAtGate(pass, viewer, input.visitorIds);
  const refused = refusedCheckIn(pass, guests, ctx.now);
  if (refused) {
    recordRefusals(ctx, pass.communityId, pass, refused.entries);
    throw refused.refusal;
  }
  if (regular) throw staleCard();
  const via = foundVia(pass, input.via);
  for (const guest of guests) {
    ctx.state.stays.push({
      id: newId(ctx),
      passId: pass.id,
      communityId: pass.communityId,
      visitorId: guest.id,
      checkedInAt: toInstant(ctx.now),
      checkedInBy: ctx.userId,
      checkedOutAt: null,
      checkedOutBy: null,
    });
    notify(ctx, [pass.hostUserId], arrivalNotice(pass, guest, ctx.now));
    auditVisitor(ctx, pass, guest.id, "check_in", { via });
  }
  return shown(ctx, pass);
}

function checkOut(ctx: CallerContext, { passId, visitorIds }: Input<"checkOutTogether">): Pass {
  const [pass, viewer] = seePass(ctx, passId);
  const stays = guestsAtGate(pass, viewer, visitorIds).map((guest) => openStayOf(pass, guest));
  for (const { id, visitorId } of stays) {
    Object.assign(byId(ctx.state.stays, id, "stay"), {
      checkedOutAt: toInstant(ctx.now),
      checkedOutBy: ctx.userId,
    });
    auditVisitor(ctx, pass, visitorId, "check_out");
  }
  return shown(ctx, pass);
}

function inside(ctx: Context, communityId: string): OpenStay[] {
  return passesWhere(ctx, { communityId }).flatMap((pass) =>
    where(pass.stays, { checkedOutAt: null }).map((stay) => {
      const guest = byId(pass.guests, stay.visitorId, "visitor");
      return {
        id: stay.id,
        passId: pass.id,
        visitorId: guest.id,
        visitorName: guest.name,
        vehiclePlate: guest.vehiclePlate,
        unitLabel: pass.unitLabel,
        hostName: pass.hostName,
        timeZone: pass.timeZone,
        checkedInAt: stay.checkedInAt,
        checkedInBy: stay.checkedInBy,
        checkedInByName: stay.checkedInByName,
        dueOutAt: overAt(pass),
        overstay: isOver(ctx, pass),
        passStatus: statusAt(pass, ctx.now),
      };
    }),
  );
}

function showBan(ctx: Context, { lifted, clearedVisitorIds, ...ban }: StoredBan): Ban {
  return {
    ...ban,
    createdByName: nameOf(ctx, ban.createdBy),
    namesakesCleared: clearedVisitorIds.length,
  };
}

function passIn(ctx: Context, { communityId, passId }: Input<"verifyPass">): PassRecord {
  return byId(passesWhere(ctx, { communityId }), passId, "pass");
}

export const gate: Handlers<typeof gateRoutes> = {
  verifyCode(ctx, { communityId, code }) {
    checkLimit(ctx, UNKNOWN_CODES, ctx.userId);
    const sought = { communityId, code: readCode(code) };
    const [regular] = regularsWhere(ctx, sought);
    if (regular) return lookUpRegular(ctx, regular);
    const [pass] = passesWhere(ctx, sought);
    if (!pass) spend(ctx, UNKNOWN_CODES, ctx.userId);
    return lookUp(ctx, communityId, pass);
  },
  verifyPass: (ctx, input) => lookUp(ctx, input.communityId, passIn(ctx, input)),
  checkIn: (ctx, input) => checkIn(ctx, { ...input, visitorIds: [input.visitorId] }),
  checkInTogether: checkIn,
  checkOut: (ctx, input) => checkOut(ctx, { ...input, visitorIds: [input.visitorId] }),
  checkOutTogether: checkOut,
  undoCheckIn(ctx, { passId, visitorIds }) {
    const [pass, viewer] = seePass(ctx, passId);
    const guests = guestsAtGate(pass, viewer, visitorIds);
    const undone = guests.map((guest) => undoableStayOf(pass, guest, viewer, ctx.now).id);
    ctx.state.stays = ctx.state.stays.filter(({ id }) => !undone.includes(id));
    for (const guest of guests) {
      notify(ctx, [pass.hostUserId], undoNotice(pass, guest));
      auditVisitor(ctx, pass, guest.id, "check_in_undone");
    }
    return shown(ctx, pass);
  },
  searchGate(ctx, { communityId, query = "", cursor }) {
    makeDuePasses(ctx, { communityId });
    const matches = searchFor(query);
    const found = openPasses(ctx, { communityId })
      .filter((pass) => matches(gateSearchable(pass)))
      .map((pass) => listedPass(pass, viewerIn(ctx, communityId), ctx.now));
    return pageOf(
      sortedBy(
        found,
        (pass) => `${isSameUnit(query, pass.unitLabel) ? 0 : 1} ${pass.startAt} ${pass.id}`,
      ),
      cursor,
    );
  },
  listInside: (ctx, { communityId, cursor }) => pageOf(inside(ctx, communityId), cursor),
  countAtGate(ctx, { communityId }) {
    makeDuePasses(ctx, { communityId });
    const midnight = endOfToday(communityOf(ctx, communityId).timeZone, ctx.now);
    const stays = inside(ctx, communityId);
    return {
      expectedToday: openPasses(ctx, { communityId, status: "approved" })
        .filter(({ startAt }) => new Date(startAt) < midnight)
        .flatMap((pass) => pass.guests.filter(({ id }) => !latestStay(pass, id))).length,
      inside: stays.length,
      overstays: where(stays, { overstay: true }).length,
      waiting: openPasses(ctx, { communityId }).filter((pass) => isWaitingWalkIn(pass, ctx.now))
        .length,
    };
  },
  listBans(ctx, { communityId, cursor }) {
    const bans = where(ctx.state.bans, { communityId, lifted: false }).reverse();
    return pageOf(
      bans.map((ban) => showBan(ctx, ban)),
      cursor,
    );
  },
  addBan(ctx, { communityId, name = null, vehiclePlate = null, reason }) {
    const made = {
      id: newId(ctx),
      communityId,
      createdBy: ctx.userId,
      createdAt: toInstant(ctx.now),
    };
    const ban = { ...made, name, vehiclePlate, reason, clearedVisitorIds: [], lifted: false };
    ctx.state.bans.push(ban);
    audit(ctx, { communityId, action: "ban_added", actorId: ctx.userId, subjectId: ban.id });
    return showBan(ctx, ban);
  },
  liftBan(ctx, { communityId, banId }) {
    const [ban] = where(ctx.state.bans, { communityId, id: banId, lifted: false });
    if (!ban) throw notFound("ban");
    ban.lifted = true;
    audit(ctx, { communityId, action: "ban_lifted", actorId: ctx.userId, subjectId: banId });
    return {};
  },
  clearNamesake(ctx, { banId, visitorId, ...ids }) {
    const pass = passIn(ctx, ids);
    requireNamesake(pass, banId, visitorId);
    byId(ctx.state.bans, banId, "ban").clearedVisitorIds.push(visitorId);
    auditVisitor(ctx, pass, visitorId, "namesake_cleared", { banId });
    return shown(ctx, pass);
  },
};

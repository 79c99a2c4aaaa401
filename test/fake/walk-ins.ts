import type { DraftedPass } from "@/domain/passes/create";
import type { Pass, PassRecord } from "@/domain/passes/types";
import { showPass } from "@/domain/passes/view";
import {
  askingNotice,
  closedNotice,
  outcomeNotice,
  type WalkInOutcome,
} from "@/domain/walk-ins/notices";
import type { walkInRoutes } from "@/domain/walk-ins/routes";
import {
  answeredBy,
  closedBy,
  hearsOutcome,
  isOnShow,
  newWalkIn,
  requireHousemate,
} from "@/domain/walk-ins/rules";
import type { WalkInAnswer } from "@/domain/walk-ins/types";
import { showWalkIn } from "@/domain/walk-ins/view";
import { type CallerContext, type Context, type Handlers, newId, pageOf } from "./context";
import { recordRefusals } from "./gate";
import { notify } from "./news";
import {
  auditPass,
  changePass,
  insertPass,
  openPasses,
  passesWhere,
  seePass,
  shown,
} from "./pass-store";
import { memberOf, membersWith, userOf, viewerIn } from "./people";

export function tellGuards(ctx: Context, pass: PassRecord, outcome: WalkInOutcome): void {
  const told = membersWith(ctx, pass.communityId, "staff").filter((one) => hearsOutcome(pass, one));
  notify(
    ctx,
    told.map(({ userId }) => userId),
    outcomeNotice(pass, outcome),
  );
}

export function waitingForCaller(ctx: CallerContext): PassRecord[] {
  return openPasses(ctx, { hostUserId: ctx.userId, origin: "walk_in", status: "pending" });
}

function ask(ctx: CallerContext, request: DraftedPass): Pass {
  const pass = insertPass(ctx, request);
  auditPass(ctx, pass, "walk_in_requested", ctx.userId);
  const [ban] = pass.bans;
  if (ban) recordRefusals(ctx, pass.communityId, pass, [{ ...ban, reason: "banned" }]);
  notify(ctx, [pass.hostUserId], askingNotice(pass));
  return shown(ctx, pass);
}

function answer(ctx: CallerContext, passId: string, given: WalkInAnswer): Pass {
  const outcome = given === "confirm" ? "confirmed" : "declined";
  const decision = answeredBy(ctx.userId, seePass(ctx, passId)[0], given, ctx.now);
  const pass = changePass(ctx, passId, decision, `walk_in_${outcome}`);
  tellGuards(ctx, pass, outcome);
  return shown(ctx, pass);
}

function close(ctx: CallerContext, passId: string, cause?: string): Pass {
  const [pass, viewer] = seePass(ctx, passId);
  changePass(ctx, passId, closedBy(viewer, pass, ctx.now), "walk_in_closed", { cause });
  notify(ctx, [pass.hostUserId], closedNotice(pass));
  return shown(ctx, pass);
}

export const walkIns: Handlers<typeof walkInRoutes> = {
  createWalkIn(ctx, { communityId, hostUserId, visitorName, purpose, vehiclePlate = null }) {
    const guests = [{ id: newId(ctx), name: visitorName, phone: null, vehiclePlate }];
    const host = memberOf(ctx, communityId, hostUserId);
    return ask(ctx, newWalkIn(ctx.userId, host, { purpose, guests }, ctx.now));
  },
  listWalkIns(ctx, { communityId, cursor }) {
    const members = membersWith(ctx, communityId, "member").map((member) => ({
      ...userOf(ctx, member.userId),
      ...member,
    }));
    const onShow = passesWhere(ctx, { communityId })
      .filter((pass) => isOnShow(pass, ctx.now))
      .map((pass) => showWalkIn(pass, viewerIn(ctx, communityId), members, ctx.now));
    return pageOf(onShow, cursor);
  },
  listMyWalkIns(ctx, { cursor }) {
    const host = { userId: ctx.userId, role: null };
    return pageOf(
      waitingForCaller(ctx).map((pass) => showPass(pass, host, ctx.now)),
      cursor,
    );
  },
  confirmWalkIn: (ctx, { passId }) => answer(ctx, passId, "confirm"),
  declineWalkIn: (ctx, { passId }) => answer(ctx, passId, "decline"),
  closeWalkIn: (ctx, { passId }) => close(ctx, passId),
  askAnotherHost(ctx, { passId, hostUserId }) {
    const [waiting, viewer] = seePass(ctx, passId);
    const { communityId, purpose, guests } = waiting;
    const host = memberOf(ctx, communityId, hostUserId);
    closedBy(viewer, waiting, ctx.now);
    requireHousemate(waiting, host);
    const request = newWalkIn(ctx.userId, host, { purpose, guests }, ctx.now);
    close(ctx, passId, "asked_another");
    return ask(ctx, request);
  },
};

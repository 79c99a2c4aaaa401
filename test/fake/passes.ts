import type { Page } from "@/domain/api/route";
import { splitGuests } from "@/domain/parties/party";
import type { partyRoutes } from "@/domain/parties/routes";
import {
  approval,
  cancellation,
  type PassChanges,
  rejection,
  revision,
  revocation,
} from "@/domain/passes/changes";
import { draftedPass, guestsOf, type HostTerms } from "@/domain/passes/create";
import { hasVisitorNamed, isWithin, type PassListQuery, scopeOf } from "@/domain/passes/lists";
import {
  passApprovedNotice,
  passRejectedNotice,
  passRequestNotice,
  passRevokedNotice,
} from "@/domain/passes/notices";
import { pastVisitors } from "@/domain/passes/presets";
import type { passRoutes } from "@/domain/passes/routes";
import type { PassDraft } from "@/domain/passes/schemas";
import { timelineOf } from "@/domain/passes/timeline";
import type { Pass, PassRecord } from "@/domain/passes/types";
import { showPass, type Viewer } from "@/domain/passes/view";
import {
  type CallerContext,
  type Context,
  type Handlers,
  newId,
  onePage,
  pageOf,
  sortedBy,
  where,
} from "./context";
import { notify } from "./news";
import {
  auditPass,
  changePass,
  insertPass,
  isOver,
  openPasses,
  passesWhere,
  readPass,
  seePass,
  shown,
} from "./pass-store";
import { communityOf, hostIn, nameOf, usersWith, viewerIn } from "./people";

const DECISION_NOTICES = {
  pass_approved: passApprovedNotice,
  pass_rejected: passRejectedNotice,
  pass_revoked: passRevokedNotice,
};

function submitted(ctx: CallerContext, pass: PassRecord): Pass {
  if (pass.status === "pending")
    notify(ctx, usersWith(ctx, pass.communityId, "admin"), passRequestNotice(pass));
  return shown(ctx, pass);
}

function issue(ctx: CallerContext, host: HostTerms, draft: PassDraft): Pass {
  const pass = insertPass(
    ctx,
    draftedPass(host, draft, () => newId(ctx)),
  );
  auditPass(ctx, pass, "pass_created", ctx.userId, {
    status: pass.status,
    visitors: pass.guests.length,
  });
  return submitted(ctx, pass);
}

function decide(
  ctx: CallerContext,
  passId: string,
  action: keyof typeof DECISION_NOTICES,
  changes: PassChanges,
): Pass {
  const { version } = readPass(ctx, passId);
  const pass = changePass(ctx, passId, changes, action, { version });
  notify(ctx, [pass.hostUserId], DECISION_NOTICES[action](pass));
  return shown(ctx, pass);
}

function list(ctx: CallerContext, input: PassListQuery & { query?: string }): Page<Pass> {
  const { communityId, when, query } = input;
  const whole =
    scopeOf(input, communityId ? viewerIn(ctx, communityId).role : null) === "community";
  const viewer: Viewer = { userId: ctx.userId, role: whole ? "admin" : null };
  const found = passesWhere(ctx, { communityId, hostUserId: whole ? undefined : ctx.userId })
    .filter((pass) => (!when || isOver(ctx, pass) === (when === "past")) && isWithin(input, pass))
    .filter(query ? hasVisitorNamed(query) : Boolean)
    .map((pass) => showPass(pass, viewer, ctx.now));
  return pageOf(when === "current" ? found : found.reverse(), input.cursor);
}

export function pendingPasses(ctx: Context, communityId: string): PassRecord[] {
  return sortedBy(
    openPasses(ctx, { communityId, status: "pending", origin: "resident" }),
    ({ id }) => id,
  );
}

export const passes: Handlers<typeof passRoutes & typeof partyRoutes> = {
  createPass: (ctx, draft) => issue(ctx, hostIn(ctx, draft.communityId), draft),
  createParty(ctx, party) {
    const host = hostIn(ctx, party.communityId);
    const groups = splitGuests(guestsOf(party.visitors, host.country, () => newId(ctx)));
    return onePage(groups.map((visitors) => issue(ctx, host, { ...party, visitors })));
  },
  listPasses: list,
  searchPasses: list,
  listPendingPasses: (ctx, { communityId, cursor }) =>
    pageOf(
      pendingPasses(ctx, communityId).map((pass) => shown(ctx, pass)),
      cursor,
    ),
  listPastVisitors(ctx) {
    const own = passesWhere(ctx, { hostUserId: ctx.userId, origin: "resident", regularId: null });
    return onePage(pastVisitors(own.reverse().flatMap(({ guests }) => guests)));
  },
  getPass: (ctx, { passId }) => showPass(...seePass(ctx, passId), ctx.now),
  getPassTimeline(ctx, { passId, cursor }) {
    const [pass, viewer] = seePass(ctx, passId);
    const events = where(ctx.state.events, { passId }).map((event) => ({
      ...event,
      actorName: event.actorId && nameOf(ctx, event.actorId),
      subjectId: event.subjectId ?? null,
      detail: event.detail ?? {},
    }));
    return pageOf(timelineOf(pass, events, viewer), cursor);
  },
  editPass(ctx, edit) {
    const [pass, viewer] = seePass(ctx, edit.passId);
    const terms = { ...communityOf(ctx, pass.communityId), now: ctx.now, newId: () => newId(ctx) };
    const changes = revision(pass, viewer, edit, terms);
    const { status, version } = { ...pass, ...changes };
    return submitted(ctx, changePass(ctx, pass.id, changes, "pass_edited", { status, version }));
  },
  cancelPass(ctx, { passId }) {
    const changes = cancellation(...seePass(ctx, passId), ctx.now);
    return shown(ctx, changePass(ctx, passId, changes, "pass_cancelled"));
  },
  approvePass: (ctx, { passId, version }) =>
    decide(ctx, passId, "pass_approved", approval(...seePass(ctx, passId), version, ctx.now)),
  rejectPass: (ctx, { passId, reason }) =>
    decide(ctx, passId, "pass_rejected", rejection(...seePass(ctx, passId), reason, ctx.now)),
  revokePass: (ctx, { passId, reason }) =>
    decide(ctx, passId, "pass_revoked", revocation(...seePass(ctx, passId), reason, ctx.now)),
};

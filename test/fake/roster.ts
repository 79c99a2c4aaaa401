import { randomUUID } from "node:crypto";
import type { UploadedFile } from "@/domain/api/route";
import type { Input } from "@/domain/api/routes";
import { later, toInstant } from "@/domain/common/time";
import { checkCanJoin, isCurrent } from "@/domain/communities/membership";
import { personMatcher } from "@/domain/communities/view";
import { notAWorkbook, rowGatherer, type Sheet, WORKBOOK_TYPE } from "@/domain/roster/files";
import {
  checkAcceptable,
  checkCanResend,
  checkUnused,
  INVITATION_LIFE,
  needsApproval,
  NO_INVITATIONS,
  ROSTER_LIMITS,
  showInvitation,
  stateOf,
  tally,
  TURNING_AWAY,
  unknownInvitation,
} from "@/domain/roster/invitations";
import { type KnownPerson, planImport, type PlannedRow, toPreview } from "@/domain/roster/plan";
import { readRoster, type Steps } from "@/domain/roster/reading";
import type { rosterRoutes } from "@/domain/roster/routes";
import type { Invitee, StoredInvitation } from "@/domain/roster/types";
import { WEB_APP_PATH } from "@/domain/common/web-app";
import type { AuditAction } from "@/domain/record/actions";
import { enrol } from "./communities";
import {
  byId,
  type CallerContext,
  type Context,
  type Handlers,
  newId,
  pageOf,
  PUBLIC_URL,
  spend,
  where,
} from "./context";
import { audit } from "./news";
import { communityOf, membershipOf, nameOf, userOf } from "./people";
import type { SentInvitation } from "./state";

function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Splits plain text at commas and tabs. Quoted cells and workbooks need the real server. */
function readSheet({ type, bytes }: UploadedFile): Sheet {
  if (type === WORKBOOK_TYPE) throw notAWorkbook();
  const sheet: Sheet = { rows: [] };
  const gather = rowGatherer();
  const lines = Buffer.from(bytes).toString().split(/\r?\n/);
  lines.forEach((line, at) => gather(sheet, { number: at + 1, cells: line.split(/[,\t]/) }));
  return sheet;
}

function invitationsIn({ state }: Context, communityId: string): StoredInvitation[] {
  return where(
    state.invitations.map(({ invitation }) => invitation),
    { communityId },
  );
}

function knownMembers(ctx: Context, communityId: string): KnownPerson[] {
  return where(ctx.state.memberships, { communityId })
    .filter(({ status }) => isCurrent(status))
    .map(({ userId, unitLabel }) => {
      const { fullName, phone, contactEmail, signInEmail, signInPhone } = userOf(ctx, userId);
      const contacts = [phone, contactEmail, signInEmail, signInPhone].flatMap((one) => one || []);
      return { fullName, unitLabel, contacts };
    });
}

function plan(
  ctx: Context,
  { communityId, file }: Input<"importRoster">,
): [PlannedRow[], string[]] {
  const { country } = communityOf(ctx, communityId);
  const { entries, notes } = finish(readRoster([readSheet(file)], country));
  const standing = {
    invitations: invitationsIn(ctx, communityId),
    members: knownMembers(ctx, communityId),
    whyNotTextable: () => null,
    now: ctx.now,
  };
  return [finish(planImport(entries, standing)), notes];
}

/** There is no queue, so an invitation is sent at once. */
function send(
  { state, now }: Context,
  to: Invitee & Pick<StoredInvitation, "id" | "communityId" | "sentTo">,
): void {
  const sent: SentInvitation = {
    secret: randomUUID(),
    invitation: {
      ...to,
      status: "open",
      delivery: "sent",
      issuedAt: toInstant(now),
      expiresAt: toInstant(later(now, INVITATION_LIFE)),
    },
  };
  const earlier = state.invitations.find(({ invitation }) => invitation.id === to.id);
  if (earlier) Object.assign(earlier, sent, { membershipId: undefined });
  else state.invitations.push(sent);
  state.messages.push({
    to: to.sentTo,
    text: `${PUBLIC_URL}${WEB_APP_PATH}/invitation#${sent.secret}`,
  });
}

function acceptable(ctx: CallerContext, secret: string): SentInvitation {
  const [sent] = where(ctx.state.invitations, { secret });
  if (!sent) throw unknownInvitation();
  const status = membershipOf(ctx, sent.invitation.communityId, ctx.userId)?.status;
  if (status !== "pending") checkCanJoin(status);
  checkAcceptable(sent.invitation, ctx.now);
  return sent;
}

function wasTurnedAway(ctx: CallerContext, communityId: string): boolean {
  const subjectId = membershipOf(ctx, communityId, ctx.userId)?.id ?? "";
  return where(ctx.state.events, { subjectId }).some(({ action }) => TURNING_AWAY.includes(action));
}

function auditInvitation(
  ctx: CallerContext,
  { id, communityId }: StoredInvitation,
  action: AuditAction,
): void {
  audit(ctx, { communityId, action, actorId: ctx.userId, subjectId: id });
}

export const roster: Handlers<typeof rosterRoutes> = {
  previewRoster: (ctx, input) => toPreview(...plan(ctx, input)),
  importRoster(ctx, input) {
    const { communityId } = input;
    const [rows] = plan(ctx, input);
    spend(ctx, ROSTER_LIMITS.imports, ctx.userId);
    for (const { outcome, earlier, invitee, sentTo } of rows) {
      if (outcome === "update" && earlier) Object.assign(earlier, invitee);
      if (outcome === "invite" && sentTo)
        send(ctx, { ...invitee, id: earlier?.id ?? newId(ctx), communityId, sentTo });
    }
    const counts = tally(rows);
    const detail = { rows: rows.length, invited: counts.invite, corrected: counts.update };
    audit(ctx, { communityId, action: "roster_imported", actorId: ctx.userId, detail });
    return counts;
  },
  getRosterProgress(ctx, { communityId }) {
    const progress = { ...NO_INVITATIONS };
    for (const invitation of invitationsIn(ctx, communityId))
      progress[stateOf(invitation, ctx.now)]++;
    return progress;
  },
  listInvitations(ctx, { communityId, status = "open", query, cursor }) {
    const found = where(invitationsIn(ctx, communityId), { status })
      .filter(query?.trim() ? personMatcher(query) : Boolean)
      .map((invitation) => showInvitation(invitation, ctx.now));
    return pageOf(found, cursor);
  },
  resendInvitation(ctx, { communityId, invitationId }) {
    const invitation = byId(invitationsIn(ctx, communityId), invitationId, "invitation");
    checkCanResend(invitation, ctx.now);
    spend(ctx, ROSTER_LIMITS.resends, invitationId);
    send(ctx, invitation);
    auditInvitation(ctx, invitation, "invitation_resent");
    return {};
  },
  withdrawInvitation(ctx, { communityId, invitationId }) {
    const invitation = byId(invitationsIn(ctx, communityId), invitationId, "invitation");
    checkUnused(invitation);
    if (invitation.status === "open") auditInvitation(ctx, invitation, "invitation_withdrawn");
    invitation.status = "withdrawn";
    return {};
  },
  readInvitation(ctx, { secret }) {
    const { communityId, unitLabel, role, expiresAt } = acceptable(ctx, secret).invitation;
    const { name, address } = communityOf(ctx, communityId);
    return { communityName: name, address, unitLabel, role, expiresAt };
  },
  acceptInvitation(ctx, { secret }) {
    const sent = acceptable(ctx, secret);
    const { communityId, role, unitLabel } = sent.invitation;
    const waits = needsApproval(
      sent.invitation,
      nameOf(ctx, ctx.userId),
      wasTurnedAway(ctx, communityId),
    );
    auditInvitation(ctx, sent.invitation, "invitation_accepted");
    const membership = enrol(ctx, {
      communityId,
      role,
      unitLabel,
      status: waits ? "pending" : "approved",
    });
    sent.invitation.status = "accepted";
    sent.membershipId = membership.id;
    return membership;
  },
};

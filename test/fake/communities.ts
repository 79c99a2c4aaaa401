import { toInstant } from "@/domain/common/time";
import { WEB_APP_PATH } from "@/domain/common/web-app";
import {
  changedFields,
  checkApproved,
  checkCanJoin,
  checkCanLeave,
  checkManages,
  checkNotLastAdmin,
  checkPending,
  INVITE_GUESSES,
  isCurrent,
  placeAfter,
  type PlaceChange,
  unknownInviteCode,
} from "@/domain/communities/membership";
import { type MembershipNews, membershipNotice } from "@/domain/communities/notices";
import type { communityRoutes } from "@/domain/communities/routes";
import type { MemberDetails, Membership, MyMembership } from "@/domain/communities/types";
import { asOwnMembership, directoryMatches, personMatcher } from "@/domain/communities/view";
import { typesClosedTo } from "@/domain/inbox/notice";
import type { AuditAction } from "@/domain/record/actions";
import { personKey } from "@/domain/roster/names";
import type { NewEvent } from "@/server/src/record/audit";
import {
  byId,
  type CallerContext,
  checkLimit,
  type Context,
  type Handlers,
  newCode,
  newId,
  onePage,
  pageOf,
  PUBLIC_URL,
  spend,
  where,
} from "./context";
import { audit, notify } from "./news";
import { cancelBecause, openPasses } from "./pass-store";
import { communityOf, membershipOf, membersWith, userOf, usersWith, viewerIn } from "./people";
import { endRegularsOf, rezoneRegulars } from "./regulars";

/** Stands in for the server's table of every zone. */
const ZONES = [
  { name: "Africa/Lagos", country: "NG", countryName: "Nigeria" },
  { name: "Europe/London", country: "GB", countryName: "United Kingdom" },
];

const countryOf = (name: string): string | null => where(ZONES, { name })[0]?.country ?? null;

type Cause = Pick<NewEvent, "action" | "actorId" | "detail">;

function record(ctx: Context, membership: Membership, cause: Cause): void {
  const { id, communityId, role, status, userId } = membership;
  const closed = typesClosedTo(status === "approved" ? role : null);
  const theirs = where(ctx.state.notifications, { userId, communityId });
  ctx.state.notifications = ctx.state.notifications.filter(
    (one) => !theirs.includes(one) || !closed.includes(one.type),
  );
  audit(ctx, { ...cause, communityId, subjectId: id, detail: { role, ...cause.detail } }, userId);
}

function announce(
  ctx: Context,
  membership: Membership,
  cause: Cause & { action: MembershipNews & AuditAction },
): void {
  record(ctx, membership, cause);
  if (cause.actorId === membership.userId) return;
  const { name } = communityOf(ctx, membership.communityId);
  notify(ctx, [membership.userId], membershipNotice(cause.action, membership, name));
}

type Terms = Pick<Membership, "communityId" | "role" | "unitLabel" | "status">;

function storeMembership(ctx: CallerContext, terms: Terms): Membership {
  const { state, userId } = ctx;
  const id = membershipOf(ctx, terms.communityId, userId)?.id ?? newId(ctx);
  const membership = { ...terms, id, userId, createdAt: toInstant(ctx.now) };
  state.memberships = [...state.memberships.filter((other) => other.id !== id), membership];
  return membership;
}

/** Lets the caller in, or asks the admins to. */
export function enrol(ctx: CallerContext, terms: Terms): MyMembership {
  const community = communityOf(ctx, terms.communityId);
  const membership = storeMembership(ctx, terms);
  if (terms.status === "approved") {
    announce(ctx, membership, { action: "membership_approved", actorId: null });
  } else {
    record(ctx, membership, { action: "membership_requested", actorId: ctx.userId });
    const notice = membershipNotice("membership_request", membership, community.name);
    notify(ctx, usersWith(ctx, community.id, "admin"), notice);
  }
  return asOwnMembership(membership, community);
}

function managed(ctx: CallerContext, membershipId: string): Membership {
  const membership = byId(ctx.state.memberships, membershipId, "membership");
  checkManages(membership, ctx.userId, viewerIn(ctx, membership.communityId).role);
  return membership;
}

/** Someone who joined by the invite code no longer needs their invitation. */
function settleInvitations(ctx: Context, member: MemberDetails): void {
  const invitations = ctx.state.invitations.map(({ invitation }) => invitation);
  for (const open of where(invitations, { communityId: member.communityId, status: "open" })) {
    if (personKey(open) === personKey(member)) open.status = "accepted";
  }
}

function releaseInvitations(ctx: Context, request: Membership): void {
  for (const sent of where(ctx.state.invitations, { membershipId: request.id })) {
    sent.invitation.status = "withdrawn";
  }
}

function decide(
  ctx: CallerContext,
  request: Membership,
  status: "approved" | "rejected",
  change: PlaceChange = {},
): Membership {
  checkPending(request);
  Object.assign(request, placeAfter(request, change), { status });
  announce(ctx, request, { action: `membership_${status}`, actorId: ctx.userId });
  if (status === "approved") settleInvitations(ctx, detailsOf(ctx, request));
  else releaseInvitations(ctx, request);
  return request;
}

function keepAnAdmin(ctx: Context, leaving: Membership): void {
  checkNotLastAdmin(leaving, usersWith(ctx, leaving.communityId, "admin"));
}

function end(ctx: CallerContext, membership: Membership): Membership {
  const actorId = ctx.userId;
  if (membership.status === "pending") releaseInvitations(ctx, membership);
  membership.status = "removed";
  if (actorId === membership.userId)
    record(ctx, membership, { action: "membership_left", actorId });
  else announce(ctx, membership, { action: "membership_removed", actorId });
  const theirs = { communityId: membership.communityId, hostUserId: membership.userId };
  endRegularsOf(ctx, theirs);
  for (const { id } of openPasses(ctx, theirs)) cancelBecause(ctx, id, "membership_ended");
  return membership;
}

export function endAllMemberships(ctx: CallerContext): void {
  for (const membership of where(ctx.state.memberships, { userId: ctx.userId })) {
    if (isCurrent(membership.status)) end(ctx, membership);
  }
}

export function ownMemberships(ctx: CallerContext): MyMembership[] {
  const own = where(ctx.state.memberships, { userId: ctx.userId });
  return own.map((one) => asOwnMembership(one, communityOf(ctx, one.communityId)));
}

function detailsOf(ctx: Context, membership: Membership): MemberDetails {
  const { fullName, phone, contactEmail, address } = userOf(ctx, membership.userId);
  const [sent] = where(ctx.state.invitations, { membershipId: membership.id });
  const invitedAs = sent && membership.status === "pending" ? sent.invitation.fullName : null;
  return { ...membership, fullName, phone, contactEmail, address, invitedAs };
}

export const communities: Handlers<typeof communityRoutes> = {
  listMyMemberships: (ctx) => onePage(ownMemberships(ctx)),
  createCommunity(ctx, { requiresPassApproval = false, allowsReentry = false, ...given }) {
    const communityId = newId(ctx);
    const community = {
      ...given,
      id: communityId,
      country: countryOf(given.timeZone),
      requiresPassApproval,
      allowsReentry,
      inviteCode: newCode(),
      createdBy: ctx.userId,
      createdAt: toInstant(ctx.now),
    };
    ctx.state.communities.push(community);
    storeMembership(ctx, { communityId, role: "admin", unitLabel: "", status: "approved" });
    audit(ctx, { communityId, action: "community_created", actorId: ctx.userId });
    return community;
  },
  updateCommunity(ctx, { communityId, ...changes }) {
    const community = communityOf(ctx, communityId);
    const fields = changedFields(community, changes);
    if (fields.length === 0) return community;
    const { requiresPassApproval, allowsReentry, timeZone } = Object.assign(community, changes);
    community.country = countryOf(timeZone);
    if (fields.includes("timeZone")) rezoneRegulars(ctx, communityId);
    const detail = { fields, requiresPassApproval, allowsReentry };
    audit(ctx, { communityId, action: "settings_changed", actorId: ctx.userId, detail });
    return community;
  },
  rotateInviteCode(ctx, { communityId }) {
    audit(ctx, { communityId, action: "invite_code_rotated", actorId: ctx.userId });
    return Object.assign(communityOf(ctx, communityId), { inviteCode: newCode() });
  },
  getInvite(ctx, { communityId }) {
    const code = communityOf(ctx, communityId).inviteCode;
    const link = `${PUBLIC_URL}${WEB_APP_PATH}/join?code=${code}`;
    return { code, link, posterHtml: `<!doctype html><p>${link}</p>` };
  },
  listTimeZones: () => onePage(ZONES.map(({ name, countryName }) => ({ name, countryName }))),
  joinCommunity(ctx, { inviteCode, unitLabel }) {
    checkLimit(ctx, INVITE_GUESSES, ctx.userId);
    const communityId = where(ctx.state.communities, { inviteCode })[0]?.id;
    if (!communityId) {
      spend(ctx, INVITE_GUESSES, ctx.userId);
      throw unknownInviteCode();
    }
    checkCanJoin(membershipOf(ctx, communityId, ctx.userId)?.status);
    return enrol(ctx, {
      communityId,
      role: "resident",
      unitLabel: unitLabel ?? "",
      status: "pending",
    });
  },
  approveMembership: (ctx, input) =>
    decide(ctx, managed(ctx, input.membershipId), "approved", input),
  rejectMembership: (ctx, { membershipId }) => decide(ctx, managed(ctx, membershipId), "rejected"),
  decideMemberships(ctx, { communityId, membershipIds, decision }) {
    const waiting = where(ctx.state.memberships, { communityId, status: "pending" });
    const named = waiting.filter(({ id }) => membershipIds.includes(id));
    for (const request of named) decide(ctx, request, decision);
    return { decided: named.length, skipped: new Set(membershipIds).size - named.length };
  },
  changeMembership(ctx, { membershipId, ...change }) {
    const membership = managed(ctx, membershipId);
    checkApproved(membership);
    const place = placeAfter(membership, change);
    const fields = changedFields(membership, place);
    if (fields.length === 0) return membership;
    if (place.role !== "admin") keepAnAdmin(ctx, membership);
    Object.assign(membership, place);
    announce(ctx, membership, {
      action: "membership_changed",
      actorId: ctx.userId,
      detail: { fields },
    });
    return membership;
  },
  removeMembership(ctx, { membershipId }) {
    const membership = managed(ctx, membershipId);
    checkApproved(membership);
    keepAnAdmin(ctx, membership);
    return end(ctx, membership);
  },
  leaveCommunity(ctx, { membershipId }) {
    const membership = byId(ctx.state.memberships, membershipId, "membership");
    checkCanLeave(membership, ctx.userId);
    keepAnAdmin(ctx, membership);
    return end(ctx, membership);
  },
  listMembers(ctx, { communityId, status = "approved", role, query, cursor }) {
    const all = where(ctx.state.memberships, { communityId, status, role }).map((one) =>
      detailsOf(ctx, one),
    );
    const found = query?.trim() ? all.filter(personMatcher(query)) : all;
    return pageOf(status === "pending" ? found : found.reverse(), cursor);
  },
  countMembers({ state }, { communityId }) {
    const counts = { resident: 0, guard: 0, admin: 0, pending: 0 };
    for (const { status, role } of where(state.memberships, { communityId })) {
      if (isCurrent(status)) counts[status === "pending" ? status : role]++;
    }
    return counts;
  },
  searchDirectory(ctx, { communityId, query = "" }) {
    const members = membersWith(ctx, communityId, "member").map((one) => detailsOf(ctx, one));
    return onePage(directoryMatches(members, query));
  },
};

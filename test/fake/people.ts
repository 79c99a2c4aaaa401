import type { User } from "@/domain/accounts/types";
import { notAllowed } from "@/domain/api/refusal";
import type { CommunityAccess } from "@/domain/api/route";
import { hasAccess } from "@/domain/communities/roles";
import type { Community, Membership } from "@/domain/communities/types";
import type { Viewer } from "@/domain/passes/view";
import { byId, type CallerContext, type Context, where } from "./context";
import type { Account } from "./state";

export function accountOf({ state }: Context, userId: string): Account {
  return state.accounts.find(({ user }) => user.id === userId)!;
}

export const userOf = (ctx: Context, userId: string): User => accountOf(ctx, userId).user;

export const nameOf = (ctx: Context, userId: string): string => userOf(ctx, userId).fullName;

export function communityOf({ state }: Context, communityId: string): Required<Community> {
  return byId(state.communities, communityId, "community");
}

/** In any state. */
export function membershipOf(
  ctx: Context,
  communityId: string,
  userId: string,
): Membership | undefined {
  return where(ctx.state.memberships, { communityId, userId })[0];
}

export function membersWith(
  ctx: Context,
  communityId: string,
  access: CommunityAccess,
): Membership[] {
  const members = where(ctx.state.memberships, { communityId, status: "approved" });
  return members.filter(({ role }) => hasAccess(role, access));
}

export function usersWith(ctx: Context, communityId: string, access: CommunityAccess): string[] {
  return membersWith(ctx, communityId, access).map(({ userId }) => userId);
}

export function memberOf(
  ctx: Context,
  communityId: string,
  userId: string,
): Membership | undefined {
  return where(membersWith(ctx, communityId, "member"), { userId })[0];
}

export function viewerIn(ctx: CallerContext, communityId: string): Viewer {
  return { userId: ctx.userId, role: memberOf(ctx, communityId, ctx.userId)?.role ?? null };
}

/** The terms on which the caller invites people there. */
export function hostIn(ctx: CallerContext, communityId: string): Community & Membership {
  const member = memberOf(ctx, communityId, ctx.userId);
  if (!member) throw notAllowed();
  return { ...communityOf(ctx, communityId), ...member };
}

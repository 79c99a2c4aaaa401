import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import type { Page } from "@/domain/api/route";
import { MINUTE } from "@/domain/common/time";
import type { Community, MyMembership } from "@/domain/communities/types";
import type { Viewer } from "@/domain/passes/view";
import { communityChosen, type Preferences } from "@/src/store/preferences";
import { useRead } from "./read";

export interface Memberships {
  /** In every state. Empty until they are loaded. */
  all: MyMembership[];
  approved: MyMembership[];
  /** Those that can be the active one: the approved, then the pending. */
  current: MyMembership[];
  query: UseQueryResult<Page<MyMembership>>;
}

export function useMemberships(): Memberships {
  const query = useRead("listMyMemberships", {}, { keep: true, staleTime: MINUTE });
  const items = query.data?.items;
  const groups = useMemo(() => {
    const all = items ?? [];
    const approved = all.filter(({ status }) => status === "approved");
    const pending = all.filter(({ status }) => status === "pending");
    return { all, approved, current: [...approved, ...pending] };
  }, [items]);
  return { ...groups, query };
}

/** The user's approved membership of that community. */
export function useMembership(communityId: string | undefined): MyMembership | null {
  return useMemberships().approved.find((mine) => mine.communityId === communityId) ?? null;
}

export interface InPlace<Found> {
  /** Undefined until both what was read and the user's memberships are in. */
  seen?: Found & { community: Community; viewer: Viewer };
  /** The read to show as loading or failed. */
  query: Pick<UseQueryResult, "error" | "refetch">;
}

/** Adds to what `query` has found its community, and the user's standing there. */
export function useInPlace<Found extends { communityId: string }>(
  found: Found | undefined,
  query: InPlace<Found>["query"],
): InPlace<Found> {
  const memberships = useMemberships();
  if (!found) return { query };
  const membership = memberships.all.find(({ communityId }) => communityId === found.communityId);
  if (!membership) return { query: memberships.query };
  const { community, userId, status, role } = membership;
  const viewer = { userId, role: status === "approved" ? role : null };
  return { seen: { ...found, community, viewer }, query };
}

/** The one that the header shows. It may still be pending. */
export function useActiveMembership(): MyMembership | null {
  const { current } = useMemberships();
  const chosen = useSelector((state: Preferences) => state.activeCommunityId);
  return current.find(({ communityId }) => communityId === chosen) ?? current[0] ?? null;
}

export function useChooseCommunity(): (communityId: string) => void {
  const dispatch = useDispatch();
  return useCallback((communityId) => void dispatch(communityChosen(communityId)), [dispatch]);
}

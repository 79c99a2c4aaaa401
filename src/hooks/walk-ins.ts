import { useEffect } from "react";
import type { DirectoryEntry } from "@/domain/communities/types";
import type { Pass } from "@/domain/passes/types";
import type { WalkIn } from "@/domain/walk-ins/types";
import { type PagedList, usePagedList } from "./paged-list";
import { useMe } from "./session";
import { useDebounced } from "./time";
import { useWrite, type Write } from "./write";

/** Every page, since the console puts the requests in an order of its own. */
export function useGateWalkIns(communityId: string): PagedList<WalkIn> {
  const list = usePagedList("listWalkIns", { communityId });
  const { hasMore, loadingMore, error, onLoadMore } = list;
  useEffect(() => {
    if (hasMore && !loadingMore && !error) onLoadMore();
  }, [hasMore, loadingMore, error, onLoadMore]);
  return list;
}

export function useMyWalkIns(): PagedList<Pass> {
  return usePagedList("listMyWalkIns", {});
}

/** The members whom the user could ask, which is anyone but themself. */
export function useHostSearch(communityId: string, typed: string): PagedList<DirectoryEntry> {
  const me = useMe();
  const query = useDebounced(typed.trim(), 150);
  const list = usePagedList("searchDirectory", { communityId, query }, { enabled: query !== "" });
  // An earlier search's names must not be there to tap.
  if (query !== typed.trim()) return { ...list, items: undefined, error: undefined };
  return { ...list, items: list.items?.filter(({ userId }) => userId !== me.id) };
}

const sentTo = ({ hostName }: Pass): string => `Request sent to ${hostName}`;

export function useCreateWalkIn(): Write<"createWalkIn"> {
  return useWrite("createWalkIn", { done: sentTo });
}

export function useAskAnotherHost(): Write<"askAnotherHost"> {
  return useWrite("askAnotherHost", { done: sentTo });
}

export function useCloseWalkIn(): Write<"closeWalkIn"> {
  return useWrite("closeWalkIn", { done: "Request closed" });
}

export function useConfirmWalkIn(): Write<"confirmWalkIn"> {
  return useWrite("confirmWalkIn", { done: "Visit confirmed. The gate has been told." });
}

export function useDeclineWalkIn(): Write<"declineWalkIn"> {
  return useWrite("declineWalkIn", { done: "Visit declined. The gate has been told." });
}

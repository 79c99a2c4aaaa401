import { type InfiniteData, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import type { Page } from "@/domain/api/route";
import type { Regular, RegularVisit } from "@/domain/regulars/types";
import { type InPlace, useInPlace } from "./memberships";
import { type PagedList, usePagedList } from "./paged-list";
import { usePutAnswer, useRead } from "./read";
import { useWrite, type Write } from "./write";

const DONE = {
  createRegular: undefined,
  editRegular: "Regular saved",
  pauseRegular: "Regular paused",
  resumeRegular: "Regular resumed",
  recodeRegular: "New code ready to share",
  endRegular: "Regular ended",
  approveRegular: "Regular approved",
  rejectRegular: "Regular rejected",
  revokeRegular: "Regular revoked",
};

export function useRegulars(communityId: string): PagedList<Regular> {
  return usePagedList("listRegulars", { communityId }, { keep: true });
}

export function usePendingRegulars(communityId: string): PagedList<Regular> {
  return usePagedList("listPendingRegulars", { communityId });
}

export function useRegularVisits(
  regularId: string,
  month: string,
): UseQueryResult<Page<RegularVisit>> {
  return useRead("listRegularVisits", { regularId, month });
}

/** A regular with its community. One of the user's own opens at once, and with no connection. */
export function useRegularInPlace(regularId: string): InPlace<{ regular: Regular }> {
  const listed = useQueryClient()
    .getQueriesData<InfiniteData<Page<Regular>>>({ queryKey: ["listRegulars"] })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
    .find(({ id }) => id === regularId);
  const query = useRead("getRegular", { regularId });
  const regular = query.data ?? listed;
  return useInPlace(regular && { regular, communityId: regular.communityId }, query);
}

/** A write that answers with the regular, which its screen then shows at once. */
export function useRegularWrite<Name extends keyof typeof DONE>(name: Name): Write<Name> {
  const put = usePutAnswer();
  return useWrite(name, {
    done: DONE[name],
    onSuccess: (regular: Regular) => put("getRegular", { regularId: regular.id }, regular),
  });
}

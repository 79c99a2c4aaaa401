import { useMemo } from "react";
import type { Input } from "@/domain/api/routes";
import { countOf } from "@/domain/common/text";
import { DAY } from "@/domain/common/time";
import type { MemberDetails, MyMembership, TimeZoneChoice } from "@/domain/communities/types";
import { LONGEST_GATE_QUERY } from "@/domain/gate/routes";
import type { Regular } from "@/domain/regulars/types";
import { useChooseCommunity, useMemberships } from "./memberships";
import { type PagedList, usePagedList } from "./paged-list";
import { usePutAnswer, useRead } from "./read";
import { useDebounced } from "./time";
import { useWrite, type Write } from "./write";

/** Makes a new membership the active one, without waiting for the list to be read again. */
export function useEnterCommunity(): (membership: MyMembership) => void {
  const { all } = useMemberships();
  const put = usePutAnswer();
  const choose = useChooseCommunity();
  return (membership) => {
    const items = [...all.filter(({ id }) => id !== membership.id), membership];
    put("listMyMemberships", {}, { items, nextCursor: null });
    choose(membership.communityId);
  };
}

export function useJoinCommunity(): Write<"joinCommunity"> {
  return useWrite("joinCommunity", { done: "Request sent", onSuccess: useEnterCommunity() });
}

export function useCreateCommunity(): Write<"createCommunity"> {
  const { query } = useMemberships();
  const choose = useChooseCommunity();
  return useWrite("createCommunity", {
    done: "Community created",
    onSuccess: ({ id }) => query.refetch().then(() => choose(id)),
  });
}

export function useUpdateCommunity(): Write<"updateCommunity"> {
  return useWrite("updateCommunity", { done: "Settings saved" });
}

export function useRotateInviteCode(): Write<"rotateInviteCode"> {
  return useWrite("rotateInviteCode", { done: "The invite code is replaced" });
}

export function useLeaveCommunity(done: string, onSuccess: () => void): Write<"leaveCommunity"> {
  return useWrite("leaveCommunity", { done, onSuccess });
}

export function useInvite(communityId: string) {
  return useRead("getInvite", { communityId }, { live: false });
}

/** The zones to choose from. `own` is always among them, also offline or under an old name. */
export function useTimeZones(own: string): TimeZoneChoice[] {
  const { data } = useRead("listTimeZones", {}, { live: false, staleTime: DAY });
  return useMemo(() => {
    const zones = data?.items ?? [];
    return zones.some(({ name }) => name === own)
      ? zones
      : [{ name: own, countryName: "" }, ...zones];
  }, [data, own]);
}

export function useMemberCounts(communityId: string) {
  return useRead("countMembers", { communityId });
}

export function useMembers({
  query = "",
  ...filter
}: Input<"listMembers">): PagedList<MemberDetails> {
  return usePagedList(
    "listMembers",
    { ...filter, query: useDebounced(query.trim()) },
    { keepPrevious: true },
  );
}

export function useCommunityRegulars(communityId: string, typed: string): PagedList<Regular> {
  const query = useDebounced(typed.trim().slice(0, LONGEST_GATE_QUERY));
  return usePagedList("searchRegulars", { communityId, query }, { keepPrevious: true });
}

export function useApproveMembership(): Write<"approveMembership"> {
  return useWrite("approveMembership", { done: "Membership approved" });
}

export function useDecideMemberships(): Write<"decideMemberships"> {
  return useWrite("decideMemberships", {
    done: ({ decided, skipped }, { decision }) =>
      `${countOf(decided, "request")} ${decision}${skipped > 0 ? `. ${skipped} no longer waited` : ""}`,
  });
}

export function useChangeMembership(): Write<"changeMembership"> {
  return useWrite("changeMembership", { done: "Member saved" });
}

export function useRemoveMembership(): Write<"removeMembership"> {
  return useWrite("removeMembership", { done: "Member removed" });
}

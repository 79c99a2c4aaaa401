import type { UseQueryResult } from "@tanstack/react-query";
import { requestTotal } from "@/domain/requests/counts";
import type { Approvals, MailChoices, RequestCounts } from "@/domain/requests/types";
import { usePutAnswer, useRead } from "./read";
import { useWrite, type Write } from "./write";

/** Undefined until they are known. */
export function useRequestCounts(): RequestCounts | undefined {
  return useRead("countRequests", {}).data;
}

/** How many requests wait for the user's answer, for the tab's badge. */
export function useRequestCount(): number {
  const counts = useRequestCounts();
  return counts ? requestTotal(counts) : 0;
}

export function useApprovals(communityId: string): Approvals | undefined {
  return useRequestCounts()?.approvals.find((counted) => counted.communityId === communityId);
}

export function useMailChoices(): UseQueryResult<MailChoices> {
  return useRead("getMailChoices", {}, { live: false });
}

export function useChooseMail(): Write<"setMailChoices"> {
  const put = usePutAnswer();
  return useWrite("setMailChoices", {
    quiet: true,
    refreshes: [],
    onSuccess: (choices) => put("getMailChoices", {}, choices),
  });
}

import {
  type InfiniteData,
  type QueryClient,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useRef } from "react";
import type { Page } from "@/domain/api/route";
import type { Input, RouteName } from "@/domain/api/routes";
import { LONGEST_GATE_QUERY } from "@/domain/gate/routes";
import type { PastVisitor } from "@/domain/passes/presets";
import type { TimelineEntry } from "@/domain/passes/timeline";
import type { Pass } from "@/domain/passes/types";
import { isRefusal, NoConnection } from "@/src/api/errors";
import { type InPlace, useInPlace } from "./memberships";
import { type PagedList, usePagedList } from "./paged-list";
import { usePutAnswer, useRead } from "./read";
import { useMe } from "./session";
import { useDebounced } from "./time";
import { useWrite, type Write } from "./write";

const PASS_LISTS: RouteName[] = ["listPasses", "searchPasses", "listPendingPasses"];

const DONE = {
  createPass: undefined,
  editPass: "Pass saved",
  cancelPass: "Pass cancelled",
  approvePass: "Pass approved",
  rejectPass: "Pass rejected",
  revokePass: "Pass revoked",
};

/** The copy of a pass that was read last, on its own or in any list. */
function freshestCopy(client: QueryClient, passId: string): Pass | undefined {
  const alone = client.getQueryState<Pass>(["getPass", { passId }]);
  let best = { pass: alone?.data, at: alone?.dataUpdatedAt ?? 0 };
  for (const name of PASS_LISTS) {
    for (const { state } of client.getQueryCache().findAll({ queryKey: [name] })) {
      if (state.dataUpdatedAt <= best.at) continue;
      const { pages = [] } = state.data as Partial<InfiniteData<Page<Pass>>>;
      const pass = pages.flatMap(({ items }) => items).find(({ id }) => id === passId);
      if (pass) best = { pass, at: state.dataUpdatedAt };
    }
  }
  return best.pass;
}

/** A pass that a list has shown opens at once, and with no connection. */
export function usePass(passId: string): { pass?: Pass; query: UseQueryResult<Pass> } {
  const me = useMe();
  const known = freshestCopy(useQueryClient(), passId);
  const query = useRead("getPass", { passId }, { keep: known?.hostUserId === me.id });
  // Reading `data` is what subscribes this component to it.
  const { data, error } = query;
  return { pass: isRefusal(error, 404) ? undefined : (known ?? data), query };
}

/** A pass with its community, and the user's standing there. */
export function usePassInPlace(passId: string): InPlace<{ pass: Pass }> {
  const { pass, query } = usePass(passId);
  return useInPlace(pass && { pass, communityId: pass.communityId }, query);
}

export function useCurrentPasses(communityId: string): PagedList<Pass> {
  return usePagedList("listPasses", { communityId, scope: "own", when: "current" }, { keep: true });
}

/** All of a community's current passes, or those that the gate's search finds for `typed`. */
export function useCommunityPasses(communityId: string, typed: string): PagedList<Pass> {
  const query = useDebounced(typed.trim().slice(0, LONGEST_GATE_QUERY));
  const all = usePagedList("listPasses", { communityId, scope: "community", when: "current" });
  const found = usePagedList(
    "searchGate",
    { communityId, query },
    { enabled: query !== "", keepPrevious: true },
  );
  return query === "" ? all : found;
}

export function usePendingPasses(communityId: string): PagedList<Pass> {
  return usePagedList("listPendingPasses", { communityId });
}

export function usePassTimeline(passId: string): PagedList<TimelineEntry> {
  return usePagedList("getPassTimeline", { passId });
}

export function usePastVisitors(): PastVisitor[] | undefined {
  return useRead("listPastVisitors", {}, { live: false }).data?.items;
}

/** A write that answers with the pass, which its screen then shows at once. */
export function usePassWrite<Name extends keyof typeof DONE>(name: Name): Write<Name> {
  const put = usePutAnswer();
  return useWrite(name, {
    done: DONE[name],
    onSuccess: (pass: Pass) => put("getPass", { passId: pass.id }, pass),
  });
}

type NewPass = Input<"createPass">;

/** Whether only the clock has moved: the start, and with it the end unless the user picked one. */
function isSameVisit(earlier: NewPass, pass: NewPass): boolean {
  const length = ({ startAt, endAt }: NewPass): number => Date.parse(endAt) - Date.parse(startAt);
  const rest = ({ startAt, endAt, ...others }: NewPass): string => JSON.stringify(others);
  const sameEnd = earlier.endAt === pass.endAt || length(earlier) === length(pass);
  return sameEnd && rest(earlier) === rest(pass);
}

/**
 * Makes a pass. One that starts `fromNow` has a later window on each try, which would make a second
 * pass after a lost reply. So the unanswered request is sent again, unless it has grown too old.
 */
export function useCreatePass(): {
  attempt: (pass: NewPass, fromNow: boolean) => Promise<Pass>;
  pending: boolean;
} {
  const write = usePassWrite("createPass");
  const unanswered = useRef<NewPass>(undefined);

  async function attempt(pass: NewPass, fromNow: boolean): Promise<Pass> {
    const earlier = unanswered.current;
    const repeats = fromNow && earlier && isSameVisit(earlier, pass);
    const sent = repeats ? earlier : pass;
    unanswered.current = undefined;
    try {
      return await write.attempt(sent);
    } catch (error) {
      if (repeats && isRefusal(error, 422)) return attempt(pass, fromNow);
      if (fromNow && error instanceof NoConnection) unanswered.current = sent;
      throw error;
    }
  }

  return { attempt, pending: write.pending };
}

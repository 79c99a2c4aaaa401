import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { RouteName } from "@/domain/api/routes";
import { MINUTE } from "@/domain/common/time";
import type { Ban, GateCounts, OpenStay } from "@/domain/gate/types";
import type { Pass } from "@/domain/passes/types";
import { visitorsTitle } from "@/domain/passes/wording";
import { useServices } from "@/src/context";
import { type PagedList, usePagedList } from "./paged-list";
import { useRead, useReadSettings } from "./read";
import { useDebounced } from "./time";
import { useWrite, type Write } from "./write";

/** What a check-in, a check-out or an undo can change while the guard is at the gate. */
const refreshes: RouteName[] = [
  "countAtGate",
  "listInside",
  "listWalkIns",
  "searchGate",
  "getPass",
];

const titleOf = (pass: Pass, { visitorIds }: { visitorIds: string[] }): string =>
  visitorsTitle(pass.visitors.filter(({ id }) => visitorIds.includes(id)));

/** An overstay begins with no event to announce it, so these are also read each minute. */
export function useGateCounts(communityId: string): GateCounts | undefined {
  return useRead("countAtGate", { communityId }, { refetchInterval: MINUTE }).data;
}

export function useGateSearch(
  communityId: string,
  typed: string,
): PagedList<Pass> & { query: string } {
  const query = useDebounced(typed, 150);
  const list = usePagedList("searchGate", { communityId, query }, { keepPrevious: true });
  return { ...list, query };
}

/** Everyone, not a page: a roll call must not end early. */
export function useInside(communityId: string): UseQueryResult<OpenStay[]> {
  const { api } = useServices();
  return useQuery<OpenStay[]>({
    ...useReadSettings({ refetchInterval: MINUTE }),
    queryKey: ["listInside", { communityId }, "everyone"],
    async queryFn({ signal }) {
      const stays = new Map<string, OpenStay>();
      let cursor: string | undefined;
      do {
        const page = await api.listInside({ communityId, cursor }, { signal });
        for (const stay of page.items) stays.set(stay.id, stay);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return [...stays.values()];
    },
  });
}

export function useCheckIn(): Write<"checkInTogether"> {
  return useWrite("checkInTogether", { refreshes });
}

export function useCheckOut(): Write<"checkOutTogether"> {
  return useWrite("checkOutTogether", {
    refreshes,
    done: (pass, input) => `${titleOf(pass, input)} checked out`,
  });
}

export function useUndoCheckIn(): Write<"undoCheckIn"> {
  return useWrite("undoCheckIn", { refreshes, done: "Check-in undone. The host has been told." });
}

export function useBans(communityId: string): PagedList<Ban> {
  return usePagedList("listBans", { communityId });
}

export function useAddBan(): Write<"addBan"> {
  return useWrite("addBan", { done: "Added to the ban list" });
}

export function useLiftBan(): Write<"liftBan"> {
  return useWrite("liftBan", { done: "Ban lifted" });
}

export function useClearNamesake(): Write<"clearNamesake"> {
  return useWrite("clearNamesake", { done: "Cleared. The ban no longer holds them back." });
}

import { useEffect, useMemo, useState } from "react";
import { searchWords } from "@/domain/common/text";
import { SECOND } from "@/domain/common/time";
import { isWithin, type PassListQuery } from "@/domain/passes/lists";
import { indexByVisitor } from "@/domain/passes/name-index";
import type { Pass } from "@/domain/passes/types";
import { type PagedList, usePagedList } from "./paged-list";
import { useDebounced } from "./time";

export type HistoryFilter = Pick<PassListQuery, "communityId" | "scope" | "from" | "to">;

interface History extends PagedList<Pass> {
  /** The words that `items` answer, or "" while nothing is searched for. */
  query: string;
}

const SCREENFUL = 12;
const LONGEST_QUERY = 80;
const PAST = { settled: true, live: false, staleTime: 30 * SECOND };

/** The history with no filter. The offline cache holds it where it is the user's own. */
export function useWholeHistory({ communityId, scope }: HistoryFilter = {}): PagedList<Pass> {
  const own = scope !== "community";
  const whose = own ? {} : { communityId, scope };
  const options = { ...PAST, keep: own, live: own };
  return usePagedList("listPasses", { ...whose, when: "past" }, options);
}

function useFilteredHistory(filter: HistoryFilter): PagedList<Pass> {
  const { communityId, scope, from, to } = filter;
  const narrowed = Boolean(from || to || (communityId && scope !== "community"));
  const whole = useWholeHistory(filter);
  // While unused it needs an input of its own: reads of one input would share their options.
  const part = usePagedList(
    "listPasses",
    narrowed ? { ...filter, when: "past" } : { scope: "own" },
    { ...PAST, enabled: narrowed },
  );
  const unreachable = part.offline && !part.items;
  const fromCache = useMemo(
    () =>
      unreachable
        ? whole.items?.filter(
            (pass) =>
              pass.communityId === (communityId ?? pass.communityId) &&
              isWithin({ from, to }, pass),
          )
        : undefined,
    [unreachable, whole.items, communityId, from, to],
  );
  if (!narrowed) return whole;
  return fromCache ? { ...part, items: fromCache } : part;
}

/** Past passes. A typed name is searched in those that are loaded, and by the server in the rest. */
export function useHistory(filter: HistoryFilter, typed: string): History {
  const list = useFilteredHistory(filter);
  const query = searchWords(typed).join(" ").slice(0, LONGEST_QUERY);
  const settled = useDebounced(query);
  const asksServer = query !== "" && list.hasMore;
  const current = asksServer && settled === query;
  const older = usePagedList(
    "searchPasses",
    { ...filter, when: "past", query: settled },
    { ...PAST, enabled: current },
  );

  const held = list.items;
  const findHeld = useMemo(() => indexByVisitor(held ?? []), [held]);
  const fromServer = current ? older.items : undefined;
  const items = useMemo(() => {
    if (query === "") return [];
    const found = findHeld(query);
    const ids = new Set(found.map(({ id }) => id));
    return [...found, ...(fromServer ?? []).filter(({ id }) => !ids.has(id))];
  }, [findHeld, query, fromServer]);

  // A page from the server may be empty, or hold only what is loaded: go on until there is more.
  const [reached, setReached] = useState({ query, count: 0 });
  const wanted = Math.max(SCREENFUL, reached.query === query ? reached.count + 1 : 0);
  const goesOn = current && older.hasMore && !older.error && items.length < wanted;
  useEffect(() => {
    if (goesOn && !older.loadingMore) older.onLoadMore();
  });

  if (query === "" || !held) return { ...list, query: "" };
  if (!asksServer) return { ...list, items, query };
  const busy = !current || older.loading || goesOn;
  return {
    ...older,
    items,
    query,
    error: current ? older.error : undefined,
    offline: current && older.offline,
    loading: busy,
    loadingMore: busy && items.length > 0,
    onLoadMore: () => setReached({ query, count: items.length }),
  };
}

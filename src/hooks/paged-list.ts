import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { Page } from "@/domain/api/route";
import type { Input, Result, RouteName } from "@/domain/api/routes";
import { callRoute } from "@/src/api/api";
import { type Failure, failureOf } from "@/src/api/errors";
import { type DatedPage, readSparingly } from "@/src/api/settled-pages";
import { useServices } from "@/src/context";
import { type ReadOptions, useReadSettings } from "./read";

type ListName = {
  [Name in RouteName]: Result<Name> extends Page<unknown> ? Name : never;
}[RouteName];

type ItemOf<Answer> = Answer extends Page<infer Item> ? Item : never;

interface ListOptions extends ReadOptions {
  /** For a list that grows at its top and seldom changes below: a refresh reads only the top. */
  settled?: boolean;
}

/** A list's state, under the names of `CardList`'s props. */
export interface PagedList<Item, Answer = Page<Item>> extends Failure {
  /** Undefined until the first page is in. */
  items: Item[] | undefined;
  /** For what a route says besides its items. */
  firstPage: Answer | undefined;
  hasMore: boolean;
  loading: boolean;
  loadingMore: boolean;
  onRefresh: () => Promise<unknown>;
  onLoadMore: () => void;
}

export function usePagedList<Name extends ListName>(
  name: Name,
  input: Omit<Input<Name>, "cursor">,
  { settled, ...options }: ListOptions = {},
): PagedList<ItemOf<Result<Name>>, Result<Name>> {
  type Answer = Page<ItemOf<Result<Name>>>;
  const { api } = useServices();
  const query = useInfiniteQuery({
    ...useReadSettings(options),
    queryKey: [name, input, "pages"],
    queryFn({ pageParam: cursor, signal, client, queryKey }): Promise<Answer> {
      const read = (): Promise<Answer> =>
        callRoute(api, name, { ...input, cursor }, { signal }) as Promise<Answer>;
      if (!settled) return read();
      const held = client.getQueryData<InfiniteData<DatedPage>>(queryKey);
      return readSparingly(read as () => Promise<DatedPage>, cursor, held) as Promise<Answer>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Answer) => page.nextCursor,
  });
  const pages = query.data?.pages;

  async function loadMore(): Promise<void> {
    // Asked for during a refresh, this only waits for it, so that the refresh isn't lost.
    const { data, isError } = await query.fetchNextPage({ cancelRefetch: false });
    if (!isError && data?.pages.length === pages?.length) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return {
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    firstPage: pages?.[0] as Result<Name> | undefined,
    hasMore: query.hasNextPage,
    loading: query.isPending && options.enabled !== false,
    loadingMore: query.isFetchingNextPage,
    ...failureOf(query.error),
    onRefresh: () => query.refetch(),
    onLoadMore: () => void (query.hasNextPage && loadMore()),
  };
}

import { type InfiniteData, InfiniteQueryObserver } from "@tanstack/react-query";
import { afterEach, expect, test, vi } from "vitest";
import { createQueryClient } from "@/src/api/cache";
import { type DatedPage, readSparingly, TRUSTED_FOR } from "@/src/api/settled-pages";

const PAGE = 3;

afterEach(() => void vi.useRealTimers());

/** Letters stand for items, newest first in the alphabet. All of them are loaded. */
async function loadedList(letters: string) {
  const server = { letters, reads: 0 };
  async function read(cursor = ""): Promise<DatedPage> {
    server.reads += 1;
    const rest = [...server.letters].filter((id) => id > cursor);
    const items = rest.slice(0, PAGE).map((id) => ({ id }));
    return { items, nextCursor: rest.length > PAGE ? rest[PAGE - 1] : null };
  }
  const list = new InfiniteQueryObserver(createQueryClient(), {
    queryKey: ["list"],
    queryFn: ({ pageParam, client, queryKey }) =>
      readSparingly(
        () => read(pageParam),
        pageParam,
        client.getQueryData<InfiniteData<DatedPage>>(queryKey),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: DatedPage) => page.nextCursor,
  });
  while ((await list.fetchNextPage()).hasNextPage);

  return async function refresh(now: string) {
    Object.assign(server, { letters: now, reads: 0 });
    const pages = (await list.refetch()).data!.pages;
    const shown = pages.flatMap(({ items }) => items.map(({ id }) => id)).join("");
    return { shown, reads: server.reads };
  };
}

test("a refresh reads only the first page, and loses nothing that was pushed off it", async () => {
  const refresh = await loadedList("klmnopqrst");
  for (const now of ["klmnopqrst", "jklmnopqrst", "hijklmnopqrst", "hijklmnopqrst"])
    expect(await refresh(now)).toEqual({ shown: now, reads: 1 });
});

test("every page is read when more than a page is new, or an item has gone", async () => {
  const refresh = await loadedList("klmnopqrst");
  expect(await refresh("abcdklmnopqrst")).toEqual({ shown: "abcdklmnopqr", reads: 4 });
  expect(await refresh("acdklmnopqrst")).toEqual({ shown: "acdklmnopqrs", reads: 4 });
  expect(await refresh("ac")).toEqual({ shown: "ac", reads: 1 });
});

test("a change far down shows once the held pages have aged", async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const refresh = await loadedList("klmnopqrst");
  vi.advanceTimersByTime(TRUSTED_FOR - 1);
  expect(await refresh("jklmnopqrt")).toEqual({ shown: "jklmnopqrst", reads: 1 });
  vi.advanceTimersByTime(1);
  expect(await refresh("jklmnopqrt")).toEqual({ shown: "jklmnopqrt", reads: 4 });
});

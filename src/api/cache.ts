import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { type InfiniteData, type Query, QueryClient } from "@tanstack/react-query";
import { type PersistedClient, persistQueryClient } from "@tanstack/react-query-persist-client";
import { DAY, SECOND } from "@/domain/common/time";
import type { KeyValueStorage } from "@/src/device/types";
import { isRefusal } from "./errors";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { keep: boolean; live: boolean };
  }
}

const CACHE_KEY = "gatelight.cache";
/** Raise it when a kept answer changes its shape: the stored cache is then dropped. */
const CACHE_FORMAT = "1";
const KEPT_FOR = 30 * DAY;
const KEPT_PAGES = 5;
/** Android can't read back a stored value of more than 2 MB. */
const KEPT_BYTES = 1_000_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // "always" makes a call fail when offline. By default it would wait, and be sent later.
      queries: {
        networkMode: "always",
        retry: (failures, error) => failures < 1 && isRefusal(error, 500),
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: "always", retry: false, gcTime: 0 },
    },
  });
}

/** Marks answers as stale, and reads again those that are on screen. */
export async function refreshQueries(
  client: QueryClient,
  predicate?: (query: Query) => boolean,
): Promise<void> {
  // Invalidation doesn't restart a first load, whose answer may be from before the change.
  const loading = client
    .getQueryCache()
    .findAll({ predicate, fetchStatus: "fetching" })
    .filter((query) => query.state.data === undefined);
  await client.invalidateQueries({ predicate });
  await client.invalidateQueries({ predicate: (query) => loading.includes(query) });
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}

/** Stores the newest answers that fit, as successes even where a later try failed. */
function serialize(saved: PersistedClient): string {
  let room = KEPT_BYTES;
  const queries = saved.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = new TextEncoder().encode(JSON.stringify(query)).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...saved, clientState: { queries, mutations: [] } });
}

/** The stored copy of the answers that are marked `keep`. */
export interface OfflineCache {
  /** Reads it, then keeps it up to date. */
  open(): Promise<void>;
  wipe(): Promise<void>;
}

export function createOfflineCache(client: QueryClient, storage: KeyValueStorage): OfflineCache {
  let close: (() => void) | undefined;

  return {
    async open() {
      close?.();
      let closed = false;
      const [unsubscribe, restored] = persistQueryClient({
        queryClient: client,
        buster: CACHE_FORMAT,
        maxAge: KEPT_FOR,
        persister: createAsyncStoragePersister({
          key: CACHE_KEY,
          throttleTime: SECOND / 2,
          serialize,
          storage: {
            getItem: (key) => storage.getItem(key),
            removeItem: (key) => storage.removeItem(key),
            // A throttled write can come due after the wipe.
            setItem: (key, value) => (closed ? undefined : storage.setItem(key, value)),
          },
        }),
        hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
        dehydrateOptions: {
          serializeData: firstPages,
          shouldDehydrateQuery: ({ meta, state }) =>
            meta?.keep === true && Date.now() - state.dataUpdatedAt < KEPT_FOR,
        },
      });
      close = () => {
        closed = true;
        unsubscribe();
      };
      // A copy that can't be read is dropped, and the app starts without it.
      await restored.catch(() => undefined);
    },
    wipe() {
      close?.();
      client.clear();
      return storage.removeItem(CACHE_KEY);
    },
  };
}

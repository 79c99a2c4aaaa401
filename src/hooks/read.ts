import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback, useContext } from "react";
import type { Input, Result, RouteName } from "@/domain/api/routes";
import { callRoute } from "@/src/api/api";
import { useServices } from "@/src/context";
import { ScreenShowing } from "@/src/context/screen";

export interface ReadOptions {
  /** Stores the answer for offline use. Only for the user's own data, never the gate's. */
  keep?: boolean;
  enabled?: boolean;
  /** Shows the last input's answer while the next one loads, as a search does. */
  keepPrevious?: boolean;
  /** False for a heavy read that shouldn't follow each change in the community. */
  live?: boolean;
  /** How long an answer serves a newly shown screen without being read again. */
  staleTime?: number;
  refetchInterval?: number | false;
}

/** React Query's settings for these options. */
export function useReadSettings(options: ReadOptions) {
  const { keep = false, live = true, enabled = true, keepPrevious, ...timing } = options;
  const showing = useContext(ScreenShowing);
  return {
    ...timing,
    ...(keep && { gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    enabled: enabled && showing,
    meta: { keep, live },
  };
}

/** One route's answer. It follows the user's writes and the live feed. */
export function useRead<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions = {},
): UseQueryResult<Result<Name>> {
  const { api } = useServices();
  return useQuery<unknown>({
    ...useReadSettings(options),
    queryKey: [name, input],
    queryFn: ({ signal }) => callRoute(api, name, input, { signal }),
  }) as UseQueryResult<Result<Name>>;
}

type PutAnswer = <Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  answer: Result<Name>,
) => void;

/** Puts what a write returned where `useRead` finds it, so that it shows without a round trip. */
export function usePutAnswer(): PutAnswer {
  const client = useQueryClient();
  return useCallback<PutAnswer>(
    (name, input, answer) => void client.setQueryData<unknown>([name, input], answer),
    [client],
  );
}

import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { isWrite } from "@/domain/api/route";
import { type Input, type Result, type RouteName, routes } from "@/domain/api/routes";
import { callRoute } from "@/src/api/api";
import { refreshQueries } from "@/src/api/cache";
import { isRefusal } from "@/src/api/errors";
import { useServices } from "@/src/context";
import { useFeedback } from "@/src/context/feedback";
import { useRetryKeys } from "./retry-keys";

/** These refusals mean that the screen was showing something that is no longer so. */
const OUT_OF_DATE = [403, 404, 409];

export interface WriteOptions<Name extends RouteName> {
  /** The toast after a success. Leave it out where the screen itself shows the result. */
  done?: string | ((result: Result<Name>, input: Input<Name>) => string);
  /** Runs before reads are refreshed, and also if the screen has closed. */
  onSuccess?: (result: Result<Name>, input: Input<Name>) => unknown;
  /** The reads that this write can change. All of them, if left out. */
  refreshes?: readonly RouteName[];
  /** No haptic after a success, for what the user didn't ask for in so many words. */
  quiet?: boolean;
}

export interface Write<Name extends RouteName> {
  /** For a button. A failure shows as a toast, and gives undefined. */
  send: (input: Input<Name>) => Promise<Result<Name> | undefined>;
  /** For a form's `submit`. A failure rejects, and shows nothing. */
  attempt: (input: Input<Name>) => Promise<Result<Name>>;
  pending: boolean;
  /** The input on its way, by which a list knows which of its rows is busy. */
  pendingInput: Input<Name> | undefined;
}

/**
 * Calls a route on demand. Until it succeeds, the same input goes with the same `Idempotency-Key`,
 * so trying again after a lost reply does nothing twice.
 */
export function useWrite<Name extends RouteName>(
  name: Name,
  { done, onSuccess, refreshes, quiet }: WriteOptions<Name> = {},
): Write<Name> {
  const { api } = useServices();
  const feedback = useFeedback();
  const client = useQueryClient();
  const keyFor = useRetryKeys(name);

  function refresh(): void {
    if (!isWrite(routes[name])) return;
    void refreshQueries(
      client,
      ({ queryKey }) => refreshes?.includes(queryKey[0] as RouteName) ?? true,
    );
  }

  const { mutateAsync, isPending, variables } = useMutation<Result<Name>, Error, Input<Name>>({
    mutationKey: [name],
    async mutationFn(input) {
      const call = isWrite(routes[name]) ? keyFor(input) : undefined;
      const result = await callRoute(api, name, input, { idempotencyKey: call?.key });
      call?.finish();
      return result as Result<Name>;
    },
    async onSuccess(result, input) {
      if (!quiet) feedback.succeeded(typeof done === "function" ? done(result, input) : done);
      await onSuccess?.(result, input);
      refresh();
    },
    onError(error) {
      if (OUT_OF_DATE.some((status) => isRefusal(error, status))) refresh();
    },
  });

  const attempt = mutateAsync as Write<Name>["attempt"];
  const send = useCallback(
    (input: Input<Name>) => attempt(input).catch((error: unknown) => void feedback.failed(error)),
    [attempt, feedback],
  );

  return { send, attempt, pending: isPending, pendingInput: isPending ? variables : undefined };
}

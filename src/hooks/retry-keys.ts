import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { isWrite, pathParameters } from "@/domain/api/route";
import { type RouteName, routes } from "@/domain/api/routes";
import { useServices } from "@/src/context";

interface UnfinishedCall {
  input: unknown;
  key: string;
  finish: () => void;
}

/** The id of the pass, regular or other thing that a write changes, where its path names one. */
function targetOf(name: RouteName, input: unknown): unknown {
  const [parameter] = isWrite(routes[name]) ? pathParameters(routes[name]) : [];
  return parameter && (input as Record<string, unknown>)[parameter];
}

/** Gives equal inputs the same `Idempotency-Key`, until that call is finished. */
export function useRetryKeys(name: RouteName): (input: unknown) => UnfinishedCall {
  const { queryClient, randomId } = useServices();
  const [unfinished] = useState(() => new Set<UnfinishedCall>());

  // After a check-out, a check-in is a new one, even if the reply to the first was lost.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "success") return;
        const other = event.mutation.options.mutationKey?.[0] as RouteName | undefined;
        const target = other && other !== name && targetOf(other, event.mutation.state.variables);
        for (const call of unfinished) {
          if (target && targetOf(name, call.input) === target) call.finish();
        }
      }),
    [name, queryClient, unfinished],
  );

  return (input) => {
    const call: UnfinishedCall = [...unfinished].find(
      (earlier) => replaceEqualDeep(earlier.input, input) === earlier.input,
    ) ?? { input, key: randomId(), finish: () => void unfinished.delete(call) };
    unfinished.add(call);
    return call;
  };
}

import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { failureOf } from "@/src/api/errors";
import { ErrorState } from "@/src/components/ErrorState";
import { Screen } from "@/src/components/Screen";
import { Skeletons, type SkeletonShape } from "@/src/components/Skeletons";

interface Props {
  query: Pick<UseQueryResult, "error" | "refetch">;
  shape?: SkeletonShape;
}

/** A screen's body until its read has an answer: skeletons, or what went wrong. */
export function NotLoaded({ query: { error, refetch }, shape = "banner" }: Props): ReactNode {
  return (
    <Screen>
      {error ? (
        <ErrorState {...failureOf(error)} onRetry={() => refetch()} />
      ) : (
        <Skeletons shape={shape} count={2} maxColumns={1} />
      )}
    </Screen>
  );
}

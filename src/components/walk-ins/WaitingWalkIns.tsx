import type { ReactNode } from "react";
import type { Pass } from "@/domain/passes/types";
import { walkInState } from "@/domain/walk-ins/rules";
import type { WalkIn } from "@/domain/walk-ins/types";
import { Notice } from "@/src/components/Notice";
import { SectionTitle } from "@/src/components/SectionTitle";
import { Stack } from "@/src/components/Stack";
import { useGateWalkIns } from "@/src/hooks/walk-ins";
import { WalkInCard } from "./WalkInCard";

interface Props {
  communityId: string;
  /** Called with a confirmed pass, to admit its visitor. */
  onOpen: (pass: Pass) => void;
}

const isOver = (walkIn: WalkIn): boolean => !["waiting", "confirmed"].includes(walkInState(walkIn));

/** In order of arrival, so that a confirmation moves no card from under the guard's thumb. */
function queueOrder(one: WalkIn, other: WalkIn): number {
  return (
    Number(isOver(one)) - Number(isOver(other)) || one.createdAt.localeCompare(other.createdAt)
  );
}

/** The gate's walk-ins and their answers. With none, it takes no room on the console. */
export function WaitingWalkIns({ communityId, onOpen }: Props): ReactNode {
  const { items = [], error, offline, onRefresh } = useGateWalkIns(communityId);
  // The console has its own warning for being offline.
  const problem = !offline && error;
  if (items.length === 0 && !problem) return null;
  return (
    <Stack gap="cards">
      <SectionTitle title="Walk-ins" />
      {!!problem && (
        <Notice tone="warn" message={problem} action={{ label: "Try again", onPress: onRefresh }} />
      )}
      {[...items].sort(queueOrder).map((walkIn) => (
        <WalkInCard key={walkIn.id} walkIn={walkIn} onOpen={() => onOpen(walkIn)} />
      ))}
    </Stack>
  );
}

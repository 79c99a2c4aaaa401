import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Pass } from "@/domain/passes/types";
import { walkInState } from "@/domain/walk-ins/rules";
import type { WalkIn } from "@/domain/walk-ins/types";
import { Notice } from "@/src/components/Notice";
import { Pill } from "@/src/components/Pill";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { useGateWalkIns } from "@/src/hooks/walk-ins";
import { space } from "@/src/theme";
import { glanceAt, WALK_IN_LOOKS } from "./looks";
import { WalkInRow } from "./WalkInRow";

/** As many rows as a phone is sure to show beneath the camera. */
const IN_SIGHT = 2;
const TALLIED = ["confirmed", "waiting", "banned", "declined", "unanswered"] as const;

interface Props {
  communityId: string;
  /** Called with a confirmed pass, to admit its visitor. */
  onOpen: (pass: Pass) => void;
}

const isOver = (walkIn: WalkIn): boolean => !["waiting", "confirmed"].includes(walkInState(walkIn));

/** In order of arrival, so that a confirmation moves no row from under the guard's thumb. */
function queueOrder(one: WalkIn, other: WalkIn): number {
  return (
    Number(isOver(one)) - Number(isOver(other)) || one.createdAt.localeCompare(other.createdAt)
  );
}

/** How many stand in each state, since a long queue runs on below the screen. */
function Tally({ queue }: { queue: WalkIn[] }): ReactNode {
  const states = queue.map(glanceAt);
  return (
    <Row wrap gap="xs">
      {TALLIED.map((state) => {
        const { length } = states.filter((other) => other === state);
        const label = `${length} ${state}`;
        return length > 0 && <Pill key={state} label={label} {...WALK_IN_LOOKS[state]} />;
      })}
    </Row>
  );
}

/** The gate's walk-ins and their answers. With none, it takes no room on the console. */
export function WaitingWalkIns({ communityId, onOpen }: Props): ReactNode {
  const { items = [], error, offline, onRefresh } = useGateWalkIns(communityId);
  // The console has its own warning for being offline.
  const problem = !offline && error;
  // A request that the gate itself closed is no news to it.
  const queue = items.filter((walkIn) => walkInState(walkIn) !== "closed").sort(queueOrder);
  if (queue.length === 0 && !problem) return null;
  const alone = queue.filter((walkIn) => !isOver(walkIn)).length === 1;
  return (
    <Stack role="group" aria-label="Walk-ins" style={styles.queue}>
      {!!problem && (
        <Notice tone="warn" message={problem} action={{ label: "Try again", onPress: onRefresh }} />
      )}
      {queue.length > IN_SIGHT && <Tally queue={queue} />}
      {queue.map((walkIn) => (
        <WalkInRow key={walkIn.id} walkIn={walkIn} alone={alone} onOpen={() => onOpen(walkIn)} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ queue: { gap: 6, paddingTop: space.sm } });

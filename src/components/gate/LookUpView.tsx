import { type ReactNode, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";
import type { CardEvents } from "@/src/hooks/gate-card";
import type { LookUp, Wanted } from "@/src/hooks/gate-look-up";
import { space } from "@/src/theme";
import { standingOf } from "./standing";
import { Checking, VerdictBanner } from "./VerdictBanner";
import { VerdictCard } from "./VerdictCard";

interface Props extends CardEvents {
  lookUp: LookUp;
  onLookUp: (wanted: Wanted) => void;
}

/** A look-up under way, its verdict, or why there is none. */
export function LookUpView({ lookUp, onLookUp, ...events }: Props): ReactNode {
  const { answer, problem } = useSyncExternalStore(lookUp.outcome.subscribe, lookUp.outcome.get);
  const close = (
    <Button label="Close" variant="tonal" size="large" onPress={() => events.onClose(lookUp.id)} />
  );

  if (problem) {
    return (
      <Stack gap="sm" style={styles.verdict}>
        <VerdictBanner
          standing={{ title: "Not checked", line: problem, tone: "quiet", icon: "alert-circle" }}
        >
          <Text style={styles.advice}>This says nothing about the pass, good or bad.</Text>
        </VerdictBanner>
        <ButtonRow>
          {close}
          <Button label="Try again" size="large" onPress={() => onLookUp(lookUp.wanted)} />
        </ButtonRow>
      </Stack>
    );
  }
  if (!answer) return <Checking />;
  const { pass } = answer;
  return (
    <Stack role="group" aria-label="Verdict" gap="sm" style={styles.verdict}>
      {pass ? (
        <VerdictCard lookUp={lookUp} first={{ ...answer, pass }} {...events} />
      ) : (
        <>
          <VerdictBanner standing={standingOf(answer, new Date())}>
            <Text style={styles.advice}>
              Check the code, or search by the visitor's name, unit or plate.
            </Text>
          </VerdictBanner>
          {close}
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  advice: { paddingVertical: space.sm },
  verdict: { flexShrink: 1 },
});

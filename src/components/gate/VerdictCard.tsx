import { type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { isInside } from "@/domain/gate/card";
import { gateTime } from "@/domain/gate/wording";
import { VISIT_TYPE_LABELS } from "@/domain/passes/wording";
import { Button } from "@/src/components/Button";
import { FactTiles } from "@/src/components/FactTiles";
import { IconButton } from "@/src/components/IconButton";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import {
  type CardEvents,
  type Movement,
  type PassAnswer,
  useGateCard,
} from "@/src/hooks/gate-card";
import type { LookUp } from "@/src/hooks/gate-look-up";
import { radius } from "@/src/theme";
import { GateVisitor } from "./GateVisitor";
import { useShort } from "./short";
import { standingOf } from "./standing";
import { REACTION_MS, useJustShown, useSteady } from "./steady";
import { VerdictBanner } from "./VerdictBanner";

/** As many visitors as a phone shows. The verdict does not wait for the rest to be drawn. */
const FIRST_ROWS = 6;

/** The check-out that a regular still owes on an earlier day's pass. */
function lateExit({ pass, regular }: PassAnswer): Movement | null {
  if (!regular?.openStay) return null;
  const { passId, visitorId: id } = regular.openStay;
  return { way: "out", passId, visitors: pass.visitors.map((visitor) => ({ ...visitor, id })) };
}

/** What the one tap does: it admits all who may enter, or else lets out all who are in. */
function mainMovement(answer: PassAnswer): Movement | null {
  const { id: passId, visitors } = answer.pass;
  const arriving = visitors.filter(({ canEnter }) => canEnter);
  if (arriving.length > 0) return { way: "in", passId, visitors: arriving };
  const leaving = visitors.filter(isInside);
  return leaving.length > 0 ? { way: "out", passId, visitors: leaving } : lateExit(answer);
}

function labelOf({ way, visitors: { length } }: Movement, onPass: number): string {
  if (onPass === 1) return `Check ${way}`;
  if (length < onPass) return `Check ${way} ${length} of ${onPass}`;
  return `Check ${way} ${length === 2 ? "both" : `all ${length}`}`;
}

/** A scan can put this card under a thumb that is on its way to something else. */
function deafFor({ interrupts, wanted }: LookUp): number {
  if (wanted.via !== "scan") return 0;
  return interrupts ? 1.5 * REACTION_MS : REACTION_MS / 2;
}

interface Props extends CardEvents {
  lookUp: LookUp;
  first: PassAnswer;
}

export function VerdictCard({ lookUp, first, ...events }: Props): ReactNode {
  const { answer, move, moving, unanswered } = useGateCard(lookUp, first, events);
  const { pass, regular } = answer;
  const { visitors } = pass;
  const main = unanswered ?? mainMovement(answer);
  const steady = useSteady(main?.way);
  const deaf = useJustShown(deafFor(lookUp));
  const short = useShort();
  const rows = useDeferredValue(visitors.length, Math.min(visitors.length, FIRST_ROWS));
  const held = deaf && lookUp.interrupts;
  const now = new Date();
  const close = (): void => events.onClose(lookUp.id);
  const kind = pass.origin === "walk_in" ? "Walk-in" : VISIT_TYPE_LABELS[pass.visitType];
  const exit = lateExit(answer);
  const occasion = (
    <Text tone="soft">
      {kind} · {pass.purpose}
      {regular && `\nRegular: ${regular.schedule}`}
    </Text>
  );

  return (
    <>
      <VerdictBanner standing={standingOf(answer, now)}>
        {short || visitors.length > 2 ? (
          <Text variant="heading">
            {[pass.unitLabel, pass.hostName].filter(Boolean).join(" · ")}
          </Text>
        ) : (
          <FactTiles
            large
            facts={[
              { label: "Unit", value: pass.unitLabel || "None", icon: "home-outline" },
              { label: "Host", value: pass.hostName, icon: "account-outline" },
            ]}
          />
        )}
        {!short && occasion}
        {[...visitors]
          .sort((one, other) => Number(!one.ban) - Number(!other.ban))
          .slice(0, rows)
          .map((visitor) => (
            <GateVisitor
              key={visitor.id}
              pass={pass}
              visitor={visitor}
              now={now}
              busy={moving?.visitors.length === 1 && moving.visitors[0]?.id === visitor.id}
              disabled={held || moving !== null}
              onMove={visitors.length > 1 ? move : undefined}
            />
          ))}
        {short && occasion}
        {regular?.openStay && exit && (
          <Notice
            tone="warn"
            message={`Inside since ${gateTime(regular.openStay.checkedInAt, pass.timeZone, now)}`}
            action={
              main?.way === "in" ? { label: "Check out", onPress: () => move(exit) } : undefined
            }
          />
        )}
      </VerdictBanner>
      {main ? (
        <Row>
          <IconButton icon="close" label="Close" tinted onPress={close} style={styles.close} />
          <Button
            label={unanswered ? "Try again" : labelOf(main, visitors.length)}
            icon={main.way === "in" ? "login" : "logout"}
            variant={main.way === "in" ? "good" : "filled"}
            size="large"
            loading={moving !== null}
            disabled={held || !steady}
            onPress={() => move(main)}
            style={styles.main}
          />
        </Row>
      ) : (
        <Button label="Close" variant="tonal" size="large" onPress={close} />
      )}
      {deaf && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}

const styles = StyleSheet.create({
  close: { width: 60, height: 60, borderRadius: radius.card },
  main: { flex: 1, minHeight: 60 },
});

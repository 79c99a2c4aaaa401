import { Fragment, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { gateTime } from "@/domain/gate/wording";
import { Button } from "@/src/components/Button";
import { Divider } from "@/src/components/Divider";
import { IconButton } from "@/src/components/IconButton";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import { type CardEvents, type PassAnswer, useGateCard } from "@/src/hooks/gate-card";
import type { LookUp } from "@/src/hooks/gate-look-up";
import { radius, space } from "@/src/theme";
import { Destination } from "./Destination";
import { MAIN_HEIGHT, MainButton } from "./MainButton";
import { lateExit, lineUp, mainMovement } from "./movement";
import { OnlyVisitor } from "./OnlyVisitor";
import { useShort } from "./short";
import { standingOf } from "./standing";
import { REACTION_MS, useJustShown, useSteady } from "./steady";
import { VerdictBanner } from "./VerdictBanner";
import { VisitorRow } from "./VisitorRow";

/** As many visitors as a phone shows. The verdict does not wait for the rest to be drawn. */
const FIRST_ROWS = 5;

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
  const sought = "sought" in lookUp.wanted ? lookUp.wanted.sought : undefined;
  const visitors = lineUp(pass.visitors, first.pass.visitors, sought);
  const only = visitors.length === 1;
  const main = unanswered ?? mainMovement(answer);
  const steady = useSteady(main?.way);
  const deaf = useJustShown(deafFor(lookUp));
  const short = useShort();
  const rows = useDeferredValue(visitors.length, Math.min(visitors.length, FIRST_ROWS));
  const held = deaf && lookUp.interrupts;
  const now = new Date();
  const close = (): void => events.onClose(lookUp.id);
  const exit = lateExit(answer);
  const destination = <Destination answer={answer} />;
  // Where only one of them may be in sight, it is the person at the gate.
  const visitorLeads = short && only;

  return (
    <>
      <VerdictBanner standing={standingOf(answer, now)}>
        {!visitorLeads && destination}
        {visitors.slice(0, rows).map((visitor) => (
          <Fragment key={visitor.id}>
            {!visitorLeads && <Divider />}
            {only ? (
              <OnlyVisitor pass={pass} visitor={visitor} now={now} />
            ) : (
              <VisitorRow
                pass={pass}
                visitor={visitor}
                now={now}
                disabled={held || moving !== null}
                onMove={move}
              />
            )}
            {visitorLeads && <Divider />}
          </Fragment>
        ))}
        {visitorLeads && destination}
        {regular?.openStay && exit && (
          <View style={styles.foot}>
            <Notice
              tone="warn"
              message={`Inside since ${gateTime(regular.openStay.checkedInAt, pass.timeZone, now)}`}
              action={
                main?.way === "in" ? { label: "Check out", onPress: () => move(exit) } : undefined
              }
            />
          </View>
        )}
      </VerdictBanner>
      {main ? (
        <Row>
          <IconButton icon="close" label="Close" tinted onPress={close} style={styles.close} />
          <MainButton
            movement={main}
            onPass={pass.visitors}
            again={unanswered !== null}
            loading={moving !== null}
            disabled={held || !steady}
            onPress={() => move(main)}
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
  close: { width: MAIN_HEIGHT, height: MAIN_HEIGHT, borderRadius: radius.card },
  foot: { paddingBottom: space.sm },
});

import { type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { useAppNavigation } from "@/app/navigation";
import type { MyMembership } from "@/domain/communities/types";
import { Button } from "@/src/components/Button";
import { CodeOrSearchBox } from "@/src/components/gate/CodeOrSearchBox";
import { ConsoleLayout } from "@/src/components/gate/ConsoleLayout";
import { GateStats } from "@/src/components/gate/GateStats";
import { KeyScanner } from "@/src/components/gate/KeyScanner";
import { LookUpView } from "@/src/components/gate/LookUpView";
import { RecentAdmissions } from "@/src/components/gate/RecentAdmissions";
import { Scanner } from "@/src/components/gate/Scanner";
import { SearchResults } from "@/src/components/gate/SearchResults";
import { StayAwake } from "@/src/components/gate/StayAwake";
import { Notice } from "@/src/components/Notice";
import { Row } from "@/src/components/Row";
import { WaitingWalkIns } from "@/src/components/walk-ins/WaitingWalkIns";
import { useInView } from "@/src/hooks/camera";
import { useAdmissions } from "@/src/hooks/gate-admissions";
import { useLookUp, type Wanted } from "@/src/hooks/gate-look-up";
import { useOffline } from "@/src/hooks/session";
import { useWide } from "@/src/theme";

/** The gate console. Every way of finding a pass ends in one verdict card, with no navigation. */
export function GatePanel({ membership }: { membership: MyMembership }): ReactNode {
  const { communityId } = membership;
  const navigation = useAppNavigation();
  const inView = useInView();
  const offline = useOffline();
  const wide = useWide();
  const box = useRef<TextInput>(null);
  const [typed, setTyped] = useState("");
  const { lookUp, start, close } = useLookUp(communityId, membership.community.timeZone);
  const { admissions, add, drop } = useAdmissions();

  const find = useCallback(
    (wanted: Wanted) => {
      start(wanted);
      setTyped("");
      box.current?.blur();
    },
    [start],
  );
  const read = useCallback((code: string) => find({ code, via: "scan" }), [find]);

  const type = useCallback(
    (text: string) => {
      close();
      setTyped(text);
    },
    [close],
  );

  function beginTyping(text: string): void {
    type(text);
    box.current?.focus();
  }

  const requestWalkIn = useCallback(() => {
    setTyped("");
    navigation.navigate("NewWalkIn", { communityId });
  }, [communityId, navigation]);

  // Kept from one look-up to the next, so that drawing a verdict doesn't wait for them.
  const surroundings = useMemo(
    () => ({
      stats: (
        <GateStats
          communityId={communityId}
          onOpenInside={() => navigation.navigate("Inside", { communityId })}
        />
      ),
      walkIns: (
        <WaitingWalkIns
          communityId={communityId}
          onOpen={(pass) => find({ passId: pass.id, via: "walk_in" })}
        />
      ),
      shortcuts: (
        <Row wrap>
          <Button
            label="Ban list"
            variant="outlined"
            onPress={() => navigation.navigate("Bans", { communityId })}
            style={styles.lesser}
          />
          <Button
            label="Walk-in request"
            icon="walk"
            onPress={requestWalkIn}
            style={styles.greater}
          />
        </Row>
      ),
    }),
    [communityId, navigation, find, requestWalkIn],
  );

  // A typed code that is unknown stays in the box: it has a slip in it, or it is a name or a plate.
  const text = lookUp?.mistyped ?? typed;
  const verdict = lookUp && (
    <LookUpView key={lookUp.id} lookUp={lookUp} onLookUp={find} onAdmitted={add} onClose={close} />
  );
  const searching = text.trim() !== "";
  const task = searching ? (
    <SearchResults
      communityId={communityId}
      typed={text}
      otherwise={verdict}
      onLookUp={find}
      onWalkIn={requestWalkIn}
    />
  ) : (
    verdict
  );
  const warning = offline && !task && (
    <Notice
      tone="warn"
      icon="wifi-off"
      message="Passes can't be verified until the connection is back."
    />
  );
  const recent = admissions.length > 0 && (
    <RecentAdmissions admissions={admissions} past={!!task} onUndone={drop} />
  );

  return (
    <>
      {inView && <StayAwake />}
      {inView && <KeyScanner onRead={read} onTyping={beginTyping} />}
      <ConsoleLayout
        {...surroundings}
        scanner={<Scanner inView={inView} crowded={!wide && !!task} onRead={read} />}
        notices={
          (warning || recent) && (
            <>
              {warning}
              {recent}
            </>
          )
        }
        task={task}
        searching={searching}
        box={<CodeOrSearchBox ref={box} value={text} onChange={type} onLookUp={find} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ lesser: { flexGrow: 1 }, greater: { flexGrow: 6 } });

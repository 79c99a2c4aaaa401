import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { passActions } from "@/domain/passes/changes";
import { passTicket } from "@/domain/passes/share";
import { isOpen, statusAt } from "@/domain/passes/verdict";
import { seesWholePass } from "@/domain/passes/view";
import { isWaitingWalkIn } from "@/domain/walk-ins/rules";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { CardGrid } from "@/src/components/CardGrid";
import { Hero } from "@/src/components/Hero";
import { Notice } from "@/src/components/Notice";
import { passFacts } from "@/src/components/passes/facts";
import { passTitle } from "@/src/components/passes/looks";
import { PassBadges } from "@/src/components/passes/PassBadges";
import {
  ApprovePass,
  CancelPass,
  RejectPass,
  RevokePass,
} from "@/src/components/passes/PassButtons";
import { PassTimeline } from "@/src/components/passes/PassTimeline";
import { PassVisitors } from "@/src/components/passes/PassVisitors";
import { ShareTicket } from "@/src/components/passes/ShareTicket";
import { TicketCard } from "@/src/components/passes/TicketCard";
import { Screen } from "@/src/components/Screen";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { Stack } from "@/src/components/Stack";
import { WalkInAnswer } from "@/src/components/walk-ins/WalkInAnswer";
import { usePassInPlace } from "@/src/hooks/passes";
import { useNow } from "@/src/hooks/time";

export function PassDetailScreen({ navigation, route }: ScreenProps<"PassDetail">): ReactNode {
  const { passId, readOnly } = route.params;
  const { seen, query } = usePassInPlace(passId);
  const now = useNow();
  if (!seen) return <NotLoaded query={query} />;

  const { pass, community, viewer } = seen;
  const { regularId, rejectReason } = pass;
  const status = statusAt(pass, now);
  const isHost = pass.hostUserId === viewer.userId;
  const waiting = isWaitingWalkIn(pass, now);
  const may = new Set(readOnly ? [] : passActions(pass, viewer, now));
  // Whoever is deciding on a pass needs its visitors in view, not its QR.
  const usable = !readOnly && !waiting && (isHost ? isOpen(status) : status === "approved");
  const ticket = usable ? passTicket(pass, community) : null;
  const share = ticket && <ShareTicket ticket={ticket} />;
  const cameToShare = isHost && !may.has("approve");

  function footer(): ReactNode {
    if (may.has("approve")) {
      return (
        <ButtonRow>
          <RejectPass pass={pass} />
          <ApprovePass pass={pass} />
        </ButtonRow>
      );
    }
    if (share && cameToShare) return share;
    if (!isHost) return may.has("revoke") && <RevokePass pass={pass} />;
    const repeat = (): void => navigation.navigate("NewPass", { fromPassId: passId });
    return !isOpen(status) && <Button label="Invite again" icon="repeat" onPress={repeat} />;
  }

  return (
    <Screen
      hero={
        <Hero
          title={passTitle(pass)}
          line={pass.purpose}
          badges={<PassBadges pass={pass} status={status} />}
        />
      }
      footer={footer()}
      onRefresh={() => query.refetch()}
    >
      <WalkInAnswer pass={pass} />
      {status === "pending" && !waiting && !may.has("approve") && (
        <Notice
          tone="warn"
          icon="clock-outline"
          message="The code works once an admin approves it."
        />
      )}
      {!!rejectReason && (
        <Notice
          tone="danger"
          title={status === "rejected" ? "Why it was rejected" : "Why it was revoked"}
          message={rejectReason}
        />
      )}
      <CardGrid maxColumns={2}>
        <Stack gap="cards">
          <TicketCard
            place={community}
            code={ticket?.code}
            facts={passFacts(pass, { host: !isHost, code: !ticket })}
          />
          {!cameToShare && share}
        </Stack>
        <Stack gap="cards">
          <PassVisitors pass={pass} />
          {may.has("cancel") && !waiting && (
            <ButtonRow>
              {may.has("edit") && (
                <Button
                  variant="outlined"
                  label="Edit"
                  icon="pencil-outline"
                  onPress={() => navigation.navigate("EditPass", { passId })}
                />
              )}
              <CancelPass pass={pass} />
            </ButtonRow>
          )}
          {regularId !== null && seesWholePass(pass, viewer) && (
            <Button
              variant="tonal"
              label="Open the regular"
              icon="calendar-sync-outline"
              onPress={() => navigation.navigate("RegularDetail", { regularId })}
            />
          )}
          <PassTimeline pass={pass} />
        </Stack>
      </CardGrid>
    </Screen>
  );
}

import type { ReactNode } from "react";
import { Linking } from "react-native";
import type { ScreenProps } from "@/app/navigation";
import { displayPhone } from "@/domain/common/phone";
import { dotted } from "@/domain/common/text";
import { isOpen } from "@/domain/passes/verdict";
import { regularActions } from "@/domain/regulars/changes";
import { regularTicket } from "@/domain/regulars/wording";
import { ButtonRow } from "@/src/components/ButtonRow";
import { Card } from "@/src/components/Card";
import { CardGrid } from "@/src/components/CardGrid";
import { Hero } from "@/src/components/Hero";
import { LinkRow } from "@/src/components/LinkRow";
import { Notice } from "@/src/components/Notice";
import { ShareTicket } from "@/src/components/passes/ShareTicket";
import { TicketCard } from "@/src/components/passes/TicketCard";
import { regularTiles } from "@/src/components/regulars/facts";
import { RegularBadges } from "@/src/components/regulars/RegularBadges";
import {
  ApproveRegular,
  FinalStep,
  PauseRegular,
  RefuseRegular,
} from "@/src/components/regulars/RegularButtons";
import { RegularMonth } from "@/src/components/regulars/RegularMonth";
import { Screen } from "@/src/components/Screen";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { Stack } from "@/src/components/Stack";
import { useFeedback } from "@/src/context/feedback";
import { useRegularInPlace } from "@/src/hooks/regulars";

export function RegularDetailScreen({
  navigation,
  route,
}: ScreenProps<"RegularDetail">): ReactNode {
  const { regularId } = route.params;
  const { seen, query } = useRegularInPlace(regularId);
  const feedback = useFeedback();
  if (!seen) return <NotLoaded query={query} />;

  const { regular, community, viewer } = seen;
  const { status, paused, visitor, rejectReason } = regular;
  const may = new Set(regularActions(regular, viewer));
  const usable = isOpen(status) && !paused && !may.has("approve");
  const isHost = regular.hostUserId === viewer.userId;
  const share = usable && <ShareTicket ticket={regularTicket(regular, community)} />;
  const details = dotted(
    regular.purpose,
    visitor.vehiclePlate,
    visitor.phone && displayPhone(visitor.phone),
  );
  return (
    <Screen
      hero={
        <Hero title={visitor.name} line={details} badges={<RegularBadges regular={regular} />} />
      }
      footer={
        may.has("approve") ? (
          <ButtonRow>
            <RefuseRegular regular={regular} />
            <ApproveRegular regular={regular} />
          </ButtonRow>
        ) : isHost ? (
          share
        ) : (
          may.has("revoke") && <RefuseRegular regular={regular} />
        )
      }
      onRefresh={() => query.refetch()}
    >
      {status === "pending" && usable && (
        <Notice
          tone="warn"
          icon="clock-outline"
          message="The code works once an admin approves it."
        />
      )}
      {!!rejectReason && <Notice tone="danger" title="The admin's reason" message={rejectReason} />}
      <CardGrid maxColumns={2}>
        <Stack gap="cards">
          <TicketCard
            place={community}
            code={usable ? regular.code : undefined}
            facts={regularTiles(regular, { host: !isHost })}
          />
          {!isHost && share}
        </Stack>
        <Stack gap="cards">
          {may.has("edit") && (
            <Card>
              {usable && (
                <LinkRow
                  icon="printer-outline"
                  label="Open the page to print"
                  hint="For someone with no smartphone"
                  onPress={() => Linking.openURL(regular.link).catch(feedback.failed)}
                />
              )}
              <LinkRow
                icon="pencil-outline"
                label={status === "expired" ? "Renew" : "Edit"}
                hint="Their code stays the same"
                onPress={() => navigation.navigate("EditRegular", { regularId })}
              />
              {(may.has("pause") || may.has("resume")) && <PauseRegular regular={regular} />}
              {may.has("recode") && <FinalStep regular={regular} step="recodeRegular" />}
              {may.has("end") && <FinalStep regular={regular} step="endRegular" />}
            </Card>
          )}
          <RegularMonth
            regular={regular}
            onOpenPass={(passId) => navigation.push("PassDetail", { passId, readOnly: true })}
          />
        </Stack>
      </CardGrid>
    </Screen>
  );
}

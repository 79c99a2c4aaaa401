import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import { DESKS } from "@/app/signed-in/communities/desks";
import { formatDay } from "@/domain/common/time";
import type { MyMembership } from "@/domain/communities/types";
import { CHARTED_DAYS, HOURS } from "@/domain/record/overview";
import type { Overview } from "@/domain/record/types";
import { approvalTotal } from "@/domain/requests/counts";
import { failureOf } from "@/src/api/errors";
import { CardGrid } from "@/src/components/CardGrid";
import { ErrorState } from "@/src/components/ErrorState";
import { ArrivalsChart, type Bar } from "@/src/components/record/ArrivalsChart";
import { Shortcuts } from "@/src/components/record/Shortcuts";
import { Screen } from "@/src/components/Screen";
import { Skeletons } from "@/src/components/Skeletons";
import { type Stat, StatTiles } from "@/src/components/StatTiles";
import { useOverview } from "@/src/hooks/record";
import { useApprovals } from "@/src/hooks/requests";
import { FirstSteps } from "./FirstSteps";

const SHORTCUTS = [
  // A tile leads to who is inside.
  ...DESKS.filter(({ screen }) => screen !== "Inside"),
  { screen: "Community", label: "Community", icon: "home-city-outline" },
] as const;

function hourBars({ arrivalsByHour }: Overview): Bar[] {
  return HOURS.map((time, hour) => ({
    name: `from ${time}`,
    tick: hour % 6 === 0 ? time : undefined,
    count: arrivalsByHour[hour] ?? 0,
  }));
}

function dayBars({ arrivalsByDay }: Overview): Bar[] {
  return arrivalsByDay.map(({ day, count }, index) => {
    const daysAgo = arrivalsByDay.length - 1 - index;
    const date = daysAgo === 0 ? "Today" : formatDay(day, "d MMM");
    return {
      name: `on ${formatDay(day, "EEE d MMM")}`,
      tick: daysAgo % 4 === 0 ? date : undefined,
      count,
    };
  });
}

export function OverviewPanel({
  membership: { communityId },
}: {
  membership: MyMembership;
}): ReactNode {
  const navigation = useAppNavigation();
  const { data: overview, error, refetch } = useOverview(communityId);
  const approvals = useApprovals(communityId);
  const unvisited = overview?.arrivalsByDay.every(({ count }) => count === 0);
  const stats: Stat[] = [
    {
      label: "Pending approvals",
      value: approvals && approvalTotal(approvals),
      icon: "clock-outline",
      tone: "warn",
      onPress: () => navigation.navigate("Tabs", { screen: "Requests" }),
    },
    {
      label: "Inside now",
      value: overview?.insideNow,
      icon: "account-multiple-outline",
      onPress: () => navigation.navigate("Inside", { communityId }),
    },
    {
      label: "Entries today",
      value: overview?.entriesToday,
      icon: "login",
      tone: "good",
      onPress: () => navigation.navigate("SecurityRecord", { communityId, today: "entry" }),
    },
    {
      label: "Refusals today",
      value: overview?.refusalsToday,
      icon: "cancel",
      tone: "danger",
      onPress: () => navigation.navigate("SecurityRecord", { communityId, today: "refusal" }),
    },
  ];

  return (
    <Screen width="wide" onRefresh={refetch}>
      {unvisited && <FirstSteps communityId={communityId} />}
      <StatTiles stats={stats} />
      <Shortcuts
        items={SHORTCUTS.map(({ screen, ...look }) => ({
          ...look,
          onPress: () => navigation.navigate(screen, { communityId }),
        }))}
      />
      {overview && (
        <CardGrid maxColumns={2}>
          <ArrivalsChart title="Arrivals by hour" period="today" bars={hourBars(overview)} />
          <ArrivalsChart
            title="Arrivals by day"
            period={`in ${CHARTED_DAYS} days`}
            bars={dayBars(overview)}
          />
        </CardGrid>
      )}
      {!overview && !error && <Skeletons shape="banner" count={2} maxColumns={2} />}
      {!overview && error && <ErrorState compact {...failureOf(error)} onRetry={() => refetch()} />}
    </Screen>
  );
}

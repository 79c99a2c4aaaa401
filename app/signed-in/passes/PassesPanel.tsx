import { type ReactNode, useCallback } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { useAppNavigation } from "@/app/navigation";
import type { MyMembership } from "@/domain/communities/types";
import { byProgress } from "@/domain/passes/progress";
import type { Pass, Verdict } from "@/domain/passes/types";
import { verdictAt } from "@/domain/passes/verdict";
import { isWaitingWalkIn } from "@/domain/walk-ins/rules";
import { CardList } from "@/src/components/CardList";
import { Deferred } from "@/src/components/Deferred";
import { PassCard } from "@/src/components/passes/PassCard";
import { QuickPasses } from "@/src/components/passes/QuickPasses";
import { SectionTitle } from "@/src/components/SectionTitle";
import { Stack } from "@/src/components/Stack";
import { type Stat, StatTiles } from "@/src/components/StatTiles";
import { WalkInRequest } from "@/src/components/walk-ins/WalkInRequest";
import { useWholeHistory } from "@/src/hooks/history";
import { useCurrentPasses } from "@/src/hooks/passes";
import { useNow } from "@/src/hooks/time";
import { space, useColumns, useCramped } from "@/src/theme";

const GROUPS: (Omit<Stat, "value"> & { verdict: Verdict })[] = [
  { verdict: "valid", label: "Active", icon: "ticket-confirmation-outline", tone: "good" },
  { verdict: "not_yet_valid", label: "Upcoming", icon: "calendar-clock-outline", tone: "info" },
  { verdict: "pending_approval", label: "Pending", icon: "timer-sand", tone: "warn" },
];

/** So that History has something to show if it is first opened offline. */
function HistoryAhead(): null {
  useWholeHistory();
  return null;
}

export function PassesPanel({ membership }: { membership: MyMembership }): ReactNode {
  const navigation = useAppNavigation();
  const list = useCurrentPasses(membership.communityId);
  // A pass made since the last tick has started all the same.
  const now = new Date(Math.max(useNow().getTime(), Date.now()));
  const open = useCallback(
    (pass: Pass) => navigation.navigate("PassDetail", { passId: pass.id }),
    [navigation],
  );

  const columns = useColumns();

  const current = list.items ?? [];
  const atGate = current.filter((pass) => isWaitingWalkIn(pass, now));
  const groups = GROUPS.map((group) => ({
    ...group,
    passes: current
      .filter((pass) => verdictAt(pass, now) === group.verdict && !atGate.includes(pass))
      .sort(byProgress),
  }));
  const stats = groups.map((group) => ({
    ...group,
    value: list.items && `${group.passes.length}${list.hasMore ? "+" : ""}`,
  }));
  // On a small phone, three noughts would push the empty state behind the add button.
  const showsStats = !useCramped() || list.items?.length !== 0;

  return (
    <CardList<Pass | string>
      {...list}
      items={
        list.items &&
        groups.flatMap(({ label, passes }) => (passes.length > 0 ? [label, ...passes] : []))
      }
      keyOf={(item) => (typeof item === "string" ? item : item.id)}
      isFullWidth={(item) => typeof item === "string"}
      renderItem={(item) =>
        typeof item === "string" ? (
          <SectionTitle title={item} />
        ) : (
          <PassCard pass={item} onOpen={open} />
        )
      }
      header={
        <Stack gap="cards" style={columns > 1 && styles.beside}>
          {atGate.length > 0 && (
            <Stack gap="cards" style={columns > 1 && spanning(1)}>
              {atGate.map((pass) => (
                <WalkInRequest key={pass.id} pass={pass} />
              ))}
            </Stack>
          )}
          <Stack gap="sm" style={columns > 1 && spanning(columns - 1)}>
            {showsStats && <StatTiles stats={stats} />}
            <QuickPasses membership={membership} onParty={() => navigation.navigate("NewParty")} />
          </Stack>
          <Deferred>
            <HistoryAhead />
          </Deferred>
        </Stack>
      }
      empty={{
        icon: "ticket-outline",
        title: "No passes yet – create one",
        message: "Your visitor gets a code to show at the gate, and you hear when they arrive.",
      }}
      action={{ label: "New pass", icon: "plus", onPress: () => navigation.navigate("NewPass") }}
    />
  );
}

/** As wide as that many of the list's columns, with the gaps between them. */
function spanning(columns: number): ViewStyle {
  return { flexGrow: columns, flexBasis: (columns - 1) * space.cards };
}

const styles = StyleSheet.create({ beside: { flexDirection: "row" } });

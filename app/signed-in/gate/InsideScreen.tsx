import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import { searchFor } from "@/domain/common/search";
import { countOf } from "@/domain/common/text";
import { localTime, SECOND } from "@/domain/common/time";
import type { OpenStay } from "@/domain/gate/types";
import { failureOf } from "@/src/api/errors";
import { Button } from "@/src/components/Button";
import { CardList } from "@/src/components/CardList";
import { RollCallCard } from "@/src/components/gate/RollCallCard";
import { StayCard } from "@/src/components/gate/StayCard";
import { ProgressBar } from "@/src/components/ProgressBar";
import { SearchBox } from "@/src/components/SearchBox";
import { SectionTitle } from "@/src/components/SectionTitle";
import { useInside } from "@/src/hooks/gate";
import { useHoldScreen } from "@/src/hooks/hold";
import { useMe } from "@/src/hooks/session";
import { useNow } from "@/src/hooks/time";

function matching(stays: OpenStay[], query: string): OpenStay[] {
  const matches = searchFor(query);
  return stays.filter(({ visitorName, unitLabel, hostName, vehiclePlate }) =>
    matches({ texts: [visitorName, unitLabel, hostName], plates: [vehiclePlate] }),
  );
}

/** For letting people out, for the handover at the end of a shift, and for the roll call in a fire. */
export function InsideScreen({ route }: ScreenProps<"Inside">): ReactNode {
  const {
    data: stays,
    dataUpdatedAt,
    error,
    isPending,
    refetch,
  } = useInside(route.params.communityId);
  const userId = useMe().id;
  const now = useNow(10 * SECOND);
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed.trim());
  const shown = useMemo(() => (stays && query ? matching(stays, query) : stays), [stays, query]);
  // Null outside a roll call. The ticks stay on this screen, so they need no connection.
  const [ticks, setTicks] = useState<Record<string, boolean> | null>(null);
  useHoldScreen(Object.values(ticks ?? {}).includes(true));

  function header(all: OpenStay[], zone: string): ReactNode {
    const overstays = all.filter((stay) => stay.overstay).length;
    const found = all.filter((stay) => ticks?.[stay.id]).length;
    const state = ticks ? `${found} accounted for` : countOf(overstays, "overstay");
    return (
      <>
        <SectionTitle
          large
          title={countOf(all.length, "visitor")}
          subtitle={`${state} · as of ${localTime(dataUpdatedAt, zone)}`}
          right={
            <Button
              label={ticks ? "End roll call" : "Roll call"}
              icon={ticks ? undefined : "clipboard-check-outline"}
              variant="outlined"
              size="small"
              onPress={() => setTicks(ticks ? null : {})}
            />
          }
        />
        {ticks && (
          <ProgressBar label="Accounted for" value={found} total={all.length} tone="good" />
        )}
        <SearchBox label="Name, unit or plate" value={typed} onChange={setTyped} />
      </>
    );
  }

  return (
    <CardList
      items={shown}
      loading={isPending}
      {...failureOf(error)}
      onRefresh={refetch}
      maxColumns={2}
      header={stays?.[0] && header(stays, stays[0].timeZone)}
      empty={
        stays?.length
          ? { icon: "account-search-outline", title: "Nobody inside matches" }
          : {
              icon: "account-group-outline",
              title: "Nobody is inside",
              message: "Visitors are listed here from check-in until check-out.",
            }
      }
      keyOf={(stay) => stay.id}
      renderItem={(stay) =>
        ticks ? (
          <RollCallCard
            stay={stay}
            found={ticks[stay.id] ?? false}
            onChange={(found) => setTicks({ ...ticks, [stay.id]: found })}
          />
        ) : (
          <StayCard key={stay.id} stay={stay} userId={userId} now={now} />
        )
      }
    />
  );
}

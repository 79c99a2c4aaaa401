import { type ReactNode, useMemo, useState } from "react";
import { type ScreenProps, useAppNavigation } from "@/app/navigation";
import { displayZone } from "@/domain/common/time";
import type { Community } from "@/domain/communities/types";
import { filtersInUse, type RecordFilter, type RecordView } from "@/domain/record/filter";
import { EVENT_KINDS, type EventKind } from "@/domain/record/kinds";
import { usualPeriods, wholeDay } from "@/domain/record/periods";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { CardList } from "@/src/components/CardList";
import { ErrorState } from "@/src/components/ErrorState";
import { AppliedFilters } from "@/src/components/record/AppliedFilters";
import { underDayHeadings } from "@/src/components/record/line-look";
import { RecordFilters } from "@/src/components/record/RecordFilters";
import { RecordRow, RecordTitles } from "@/src/components/record/RecordRow";
import { VerifySheet } from "@/src/components/record/VerifySheet";
import { Row } from "@/src/components/Row";
import { Screen } from "@/src/components/Screen";
import { SearchBox } from "@/src/components/SearchBox";
import { SectionTitle } from "@/src/components/SectionTitle";
import { Segments } from "@/src/components/Segments";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { Suggestions } from "@/src/components/Suggestions";
import { useMembership, useMemberships } from "@/src/hooks/memberships";
import { useRecord, useRecordExport } from "@/src/hooks/record";
import { useDebounced } from "@/src/hooks/time";
import { useCramped, useWide } from "@/src/theme";

const VIEWS: { value: RecordView; label: string }[] = [
  { value: "events", label: "Events" },
  { value: "inside", label: "Who was inside" },
];

export function SecurityRecordScreen({ route }: ScreenProps<"SecurityRecord">): ReactNode {
  const { query } = useMemberships();
  const membership = useMembership(route.params.communityId);
  if (membership?.role === "admin")
    return <RecordDesk community={membership.community} today={route.params.today} />;
  if (!query.data) return <NotLoaded query={query} shape="row" />;
  return (
    <Screen>
      <ErrorState refused={403} />
    </Screen>
  );
}

function openingFilter(kind: EventKind | undefined, zone: string): RecordFilter {
  return kind && EVENT_KINDS.includes(kind) ? { ...wholeDay(new Date(), zone), kinds: [kind] } : {};
}

function RecordDesk({ community, today }: { community: Community; today?: EventKind }): ReactNode {
  const { id: communityId, timeZone: zone } = community;
  const navigation = useAppNavigation();
  const wide = useWide();
  const cramped = useCramped();
  const [view, setView] = useState<RecordView>("events");
  const [sheet, setSheet] = useState<"filters" | "verify">();
  const [typed, setTyped] = useState("");
  const [chosen, setChosen] = useState(() => openingFilter(today, zone));
  const applied = view === "inside" ? { ...chosen, kinds: undefined } : chosen;
  const filter = { ...applied, query: useDebounced(typed.trim()) || undefined };
  const record = useRecord(communityId, view, filter);
  const exporting = useRecordExport(zone);
  const items = useMemo(
    () => record.items && underDayHeadings(record.items, zone),
    [record.items, zone],
  );

  const change = (patch: RecordFilter): void => setChosen({ ...chosen, ...patch });
  const closeSheet = (): void => setSheet(undefined);
  const periods = usualPeriods(new Date(), zone);
  function clear(): void {
    setChosen({});
    setTyped("");
  }

  const Tools = wide ? Row : ButtonRow;
  const tools = (
    <Tools>
      <Button
        size="small"
        variant="outlined"
        icon={wide ? "shield-check-outline" : undefined}
        label="Verify record"
        onPress={() => setSheet("verify")}
      />
      <Button
        size="small"
        icon={wide ? "download-outline" : undefined}
        label="Export CSV"
        loading={exporting.pending}
        onPress={() => exporting.send({ communityId, view, ...filter })}
      />
    </Tools>
  );
  const header = (
    <>
      <SectionTitle
        large={!cramped}
        title={community.name}
        subtitle={`Shown in ${displayZone(zone)}`}
        right={wide && tools}
      />
      {!wide && tools}
      <Segments label="Record views" options={VIEWS} value={view} onChange={setView} />
      <SearchBox
        label="Search by name or plate"
        placeholder="Name or plate"
        value={typed}
        onChange={setTyped}
        filtered={filtersInUse(applied).length > 0}
        onFilter={() => setSheet("filters")}
      />
      <AppliedFilters community={community} filter={applied} onChange={change} />
      {view === "inside" && !chosen.from && !chosen.to && (
        <Suggestions
          items={["Choose times", ...periods.map(({ label }) => label)]}
          onPick={(picked) => {
            const period = periods.find(({ label }) => label === picked);
            if (period) change({ from: period.from, to: period.to });
            else setSheet("filters");
          }}
        />
      )}
    </>
  );

  return (
    <>
      <CardList
        {...record}
        items={items}
        header={header}
        skeleton="row"
        keyOf={({ id }) => id}
        isFullWidth={() => true}
        renderItem={(item) =>
          "day" in item ? (
            <>
              <SectionTitle title={item.day} />
              <RecordTitles />
            </>
          ) : (
            <RecordRow
              line={item}
              zone={zone}
              onOpenPass={(passId) => navigation.navigate("PassDetail", { passId, readOnly: true })}
            />
          )
        }
        empty={
          filtersInUse(filter).length > 0
            ? {
                icon: "magnify",
                title: "Nothing matches",
                action: { label: "Clear search and filters", onPress: clear },
              }
            : {
                icon: "door-open",
                title: "Nobody has come in yet",
                message: "Each check-in at the gate is listed here.",
              }
        }
      />
      <RecordFilters
        community={community}
        view={view}
        visible={sheet === "filters"}
        value={applied}
        onApply={setChosen}
        onClose={closeSheet}
      />
      {sheet === "verify" && <VerifySheet community={community} onClose={closeSheet} />}
    </>
  );
}

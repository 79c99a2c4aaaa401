import type { ReactNode } from "react";
import { ROLE_LABELS } from "@/domain/communities/roles";
import type { Community } from "@/domain/communities/types";
import { periodProblem, type RecordFilter, type RecordView } from "@/domain/record/filter";
import { EVENT_KINDS, KIND_LABELS } from "@/domain/record/kinds";
import { Button } from "@/src/components/Button";
import { FilterPanes, type FilterSection } from "@/src/components/FilterPanes";
import { Notice } from "@/src/components/Notice";
import { OptionList } from "@/src/components/OptionList";
import { PickMany } from "@/src/components/PickMany";
import { Spinner } from "@/src/components/Spinner";
import { TextBox } from "@/src/components/TextBox";
import { useGateWorkers } from "@/src/hooks/record";
import { PeriodBoxes } from "./PeriodBoxes";

interface Props {
  community: Community;
  view: RecordView;
  visible: boolean;
  value: RecordFilter;
  onApply: (filter: RecordFilter) => void;
  onClose: () => void;
}

const KINDS = EVENT_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));

export function RecordFilters({ community, view, ...sheet }: Props): ReactNode {
  const sections: FilterSection<RecordFilter>[] = [
    {
      label: "Time",
      isSet: ({ from, to }) => !!(from ?? to),
      render: (draft, change) => (
        <PeriodBoxes zone={community.timeZone} value={draft} onChange={change} />
      ),
    },
    {
      label: "Unit",
      isSet: ({ unit }) => !!unit,
      render: ({ unit }, change) => (
        <TextBox
          label="Unit"
          hint="The whole label, such as B-12"
          maxLength={100}
          value={unit ?? ""}
          onChange={(typed) => change({ unit: typed.trimStart() })}
        />
      ),
    },
    {
      label: "Guard",
      isSet: ({ actorId }) => !!actorId,
      render: ({ actorId = "" }, change) => (
        <GuardOptions
          communityId={community.id}
          value={actorId}
          onChange={(chosen) => change({ actorId: chosen || undefined })}
        />
      ),
    },
  ];
  if (view === "events") {
    sections.push({
      label: "Kind",
      isSet: ({ kinds }) => !!kinds?.length,
      render: ({ kinds = [] }, change) => (
        <PickMany
          label="Kind"
          options={KINDS}
          value={kinds}
          onChange={(chosen) => change({ kinds: chosen })}
        />
      ),
    });
  }
  return (
    <FilterPanes
      {...sheet}
      cleared={{}}
      sections={sections}
      canApply={(draft) => !periodProblem(draft)}
    />
  );
}

interface GuardOptionsProps {
  communityId: string;
  value: string;
  onChange: (userId: string) => void;
}

function GuardOptions({ communityId, ...choice }: GuardOptionsProps): ReactNode {
  const {
    items = [],
    loading,
    error,
    hasMore,
    loadingMore,
    onLoadMore,
    onRefresh,
  } = useGateWorkers(communityId);
  const workers = items.map(({ userId, fullName, role, current }) => ({
    value: userId,
    label: fullName,
    hint: current ? ROLE_LABELS[role] : "No longer a member",
  }));
  return (
    <>
      <OptionList
        label="Guard"
        options={[{ value: "", label: "Anyone" }, ...workers]}
        {...choice}
      />
      {loading && <Spinner label="Loading" />}
      {!!error && (
        <Notice tone="warn" message={error} action={{ label: "Try again", onPress: onRefresh }} />
      )}
      {hasMore && (
        <Button variant="text" label="Show more" loading={loadingMore} onPress={onLoadMore} />
      )}
    </>
  );
}

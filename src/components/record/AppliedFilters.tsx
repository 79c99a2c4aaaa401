import type { ReactNode } from "react";
import { displayMoment, displayWindow } from "@/domain/common/time";
import type { Community } from "@/domain/communities/types";
import type { RecordFilter } from "@/domain/record/filter";
import { KIND_LABELS } from "@/domain/record/kinds";
import { Chip } from "@/src/components/Chip";
import { Row } from "@/src/components/Row";
import { useGateWorkers } from "@/src/hooks/record";

interface Props {
  community: Community;
  filter: RecordFilter;
  onChange: (change: RecordFilter) => void;
}

function periodLabel({ from, to }: RecordFilter, zone: string): string | undefined {
  if (from) return to ? displayWindow(from, to, zone) : `From ${displayMoment(from, zone)}`;
  return to && `Before ${displayMoment(to, zone)}`;
}

/** A chip for each filter that is on. A tap takes it off. */
export function AppliedFilters({ community, filter, onChange }: Props): ReactNode {
  const { unit, actorId, kinds = [] } = filter;
  const guard = useGateWorkers(community.id).items?.find(({ userId }) => userId === actorId);
  const possible: [label: string | null | undefined, without: RecordFilter][] = [
    [periodLabel(filter, community.timeZone), { from: undefined, to: undefined }],
    [unit && `Unit ${unit}`, { unit: undefined }],
    [actorId && `By ${guard?.fullName ?? "one guard"}`, { actorId: undefined }],
    [kinds.map((kind) => KIND_LABELS[kind]).join(", "), { kinds: undefined }],
  ];
  const chips = possible.flatMap(([label, without]) =>
    label ? (
      <Chip
        key={label}
        icon="close"
        label={label}
        aria-label={`${label}, remove filter`}
        onPress={() => onChange(without)}
      />
    ) : (
      []
    ),
  );
  return chips.length > 0 && <Row wrap>{chips}</Row>;
}

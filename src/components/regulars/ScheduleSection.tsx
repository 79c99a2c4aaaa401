import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { displayZone } from "@/domain/common/time";
import type { Community } from "@/domain/communities/types";
import { crossesMidnight, WEEKDAYS } from "@/domain/regulars/schedule";
import type { RegularDraft } from "@/domain/regulars/schemas";
import { ButtonRow } from "@/src/components/ButtonRow";
import { useBinding } from "@/src/components/form/bind";
import { WallClockField } from "@/src/components/form/WallClockField";
import { Labelled } from "@/src/components/Labelled";
import { PickMany } from "@/src/components/PickMany";
import { SectionCard } from "@/src/components/SectionCard";

const DAY_OPTIONS = WEEKDAYS.map((name, index) => ({ value: index + 1, label: name.slice(0, 3) }));

export function ScheduleSection({ community }: { community: Community }): ReactNode {
  const { control } = useFormContext<RegularDraft>();
  const days = useBinding({ control, name: "days", deps: ["until"] }, [] as number[]);
  const [from, to] = useWatch({ control, name: ["from", "to"] });
  return (
    <SectionCard
      title={community.name}
      subtitle={`Hours are in ${displayZone(community.timeZone)}`}
      icon="map-marker-outline"
    >
      <Labelled label="Days" error={days.error}>
        <PickMany label="Days" options={DAY_OPTIONS} value={days.value} onChange={days.pick} />
      </Labelled>
      <ButtonRow>
        <WallClockField
          control={control}
          name="from"
          deps={["to", "until"]}
          mode="time"
          label="From"
        />
        <WallClockField
          control={control}
          name="to"
          deps={["until"]}
          mode="time"
          label="To"
          hint={to && crossesMidnight({ from, to }) ? "The next day" : undefined}
        />
      </ButtonRow>
      <WallClockField
        control={control}
        name="until"
        mode="date"
        label="Last day"
        hint="Up to a year away"
      />
    </SectionCard>
  );
}

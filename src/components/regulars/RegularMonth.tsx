import { type ReactNode, useState } from "react";
import { countOf } from "@/domain/common/text";
import { addLocalDays, formatDay, localDay, localTime } from "@/domain/common/time";
import type { Regular, RegularVisit } from "@/domain/regulars/types";
import { failureOf } from "@/src/api/errors";
import { ErrorState } from "@/src/components/ErrorState";
import { IconButton } from "@/src/components/IconButton";
import { LinkRow } from "@/src/components/LinkRow";
import { Row } from "@/src/components/Row";
import { SectionCard } from "@/src/components/SectionCard";
import { Spinner } from "@/src/components/Spinner";
import { useRegularVisits } from "@/src/hooks/regulars";
import { useNow } from "@/src/hooks/time";
import { MonthGrid } from "./MonthGrid";

interface Props {
  regular: Regular;
  onOpenPass: (passId: string) => void;
}

function inAndOut({ checkedInAt, checkedOutAt }: RegularVisit, zone: string): string {
  const out = checkedOutAt ? `out ${localTime(checkedOutAt, zone)}` : "not checked out";
  return `In ${localTime(checkedInAt, zone)}, ${out}`;
}

/** The days on which a regular came, a month at a time. */
export function RegularMonth({ regular: { id, timeZone }, onOpenPass }: Props): ReactNode {
  const today = localDay(useNow(), timeZone);
  const [month, setMonth] = useState(today.slice(0, 7));
  const { data, error, refetch } = useRegularVisits(id, month);
  const came = new Set(data?.items.map(({ day }) => day));
  const turn = (months: 1 | -1): void =>
    setMonth(addLocalDays(`${month}-15`, 30 * months).slice(0, 7));
  return (
    <SectionCard
      title={formatDay(`${month}-01`, "MMMM yyyy")}
      subtitle={data && (came.size > 0 ? `Came on ${countOf(came.size, "day")}` : "No visits")}
      right={
        <Row gap={0}>
          <IconButton icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
          <IconButton icon="chevron-right" label="Next month" onPress={() => turn(1)} />
        </Row>
      }
    >
      <MonthGrid month={month} marked={came} today={today} />
      {data?.items.map((visit) => (
        <LinkRow
          key={visit.checkedInAt}
          label={formatDay(visit.day, "EEEE dd MMM")}
          hint={inAndOut(visit, timeZone)}
          onPress={() => onOpenPass(visit.passId)}
        />
      ))}
      {!data &&
        (error ? (
          <ErrorState compact {...failureOf(error)} onRetry={() => refetch()} />
        ) : (
          <Spinner />
        ))}
    </SectionCard>
  );
}

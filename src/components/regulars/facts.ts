import { formatDay } from "@/domain/common/time";
import { displayDays, displayHours } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import type { Fact, FactTile } from "@/src/components/FactTiles";
import { hostFact } from "@/src/components/passes/facts";
import { withZoneNote } from "@/src/components/zone-note";

export function hoursOf(regular: Regular): string {
  return withZoneNote(displayHours(regular), new Date(), regular.timeZone);
}

export function regularFacts(regular: Regular): Fact[] {
  return [
    { label: "Days", value: displayDays(regular.days), icon: "calendar-sync-outline" },
    { label: "Hours", value: hoursOf(regular), icon: "clock-outline" },
    { label: "Last day", value: formatDay(regular.until), icon: "calendar-check-outline" },
    hostFact(regular),
  ];
}

/** The tiles of a regular's ticket: always its times, and its host where that is wanted. */
export function regularTiles(regular: Regular, wanted: { host: boolean }): FactTile[] {
  const { days, until } = regular;
  const times: FactTile[] = [
    { label: "Hours", over: displayDays(days), value: hoursOf(regular), icon: "clock-outline" },
    {
      label: "Last day",
      over: formatDay(until, "EEEE"),
      value: formatDay(until),
      icon: "calendar-check-outline",
    },
  ];
  return wanted.host ? [...times, hostFact(regular)] : times;
}

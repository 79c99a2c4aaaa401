import { formatDay } from "@/domain/common/time";
import { displayDays, displayHours } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import type { Fact } from "@/src/components/FactTiles";
import { hostAndUnit } from "@/src/components/passes/looks";
import { withZoneNote } from "@/src/components/zone-note";

export function hoursOf(regular: Regular): string {
  return withZoneNote(displayHours(regular), new Date(), regular.timeZone);
}

export function regularFacts(regular: Regular): Fact[] {
  return [
    { label: "Days", value: displayDays(regular.days), icon: "calendar-sync-outline" },
    { label: "Hours", value: hoursOf(regular), icon: "clock-outline" },
    { label: "Last day", value: formatDay(regular.until), icon: "calendar-check-outline" },
    { label: "Host", value: hostAndUnit(regular), icon: "home-outline" },
  ];
}

import { displayDays, displayHours } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import { formatDay } from "@/domain/regulars/wording";
import type { Fact } from "@/src/components/FactTiles";
import { withZoneNote } from "@/src/components/zone-note";

export function hoursOf(regular: Regular): string {
  return withZoneNote(displayHours(regular), new Date().toISOString(), regular.timeZone);
}

export function regularFacts(regular: Regular): Fact[] {
  const host = [regular.hostName, regular.unitLabel].filter(Boolean).join(", ");
  return [
    { label: "Days", value: displayDays(regular.days), icon: "calendar-sync-outline" },
    { label: "Hours", value: hoursOf(regular), icon: "clock-outline" },
    { label: "Last day", value: formatDay(regular.until), icon: "calendar-check-outline" },
    { label: "Host", value: host, icon: "home-outline" },
  ];
}

import { displayZone, isElsewhere, type Instant } from "@/domain/common/time";

/** Adds " (Lagos time)" to a time shown in `zone`, if the device's clock differs at that moment. */
export function withZoneNote(text: string, moment: Instant | Date, zone: string): string {
  return isElsewhere(zone, moment) ? `${text} (${displayZone(zone)})` : text;
}

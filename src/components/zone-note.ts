import { tzOffset } from "@date-fns/tz";
import { displayZone, type Instant } from "@/domain/common/time";

/** Adds " (Lagos time)" to a time shown in `zone`, if the device's clock differs at that moment. */
export function withZoneNote(text: string, moment: Instant | Date, zone: string): string {
  const at = new Date(moment);
  return tzOffset(zone, at) === -at.getTimezoneOffset() ? text : `${text} (${displayZone(zone)})`;
}

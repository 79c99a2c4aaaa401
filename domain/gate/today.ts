import { addLocalDays, atLocal, localDay } from "@/domain/common/time";

/** The community's next midnight. A pass that starts before it is expected today. */
export function endOfToday(zone: string, now: Date): Date {
  return atLocal(addLocalDays(localDay(now, zone), 1), "00:00", zone);
}

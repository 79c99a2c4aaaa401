import {
  addLocalDays,
  displayMoment,
  HOUR,
  type Instant,
  localDay,
  localTime,
  MINUTE,
} from "@/domain/common/time";

/** "5 min ago", "Yesterday, 18:00", and from then on the date. */
export function displayAge(at: Instant, now: Date, zone: string): string {
  const age = now.getTime() - Date.parse(at);
  if (age < MINUTE) return "Just now";
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  const [day, today] = [localDay(at, zone), localDay(now, zone)];
  if (day === today) return `Today, ${localTime(at, zone)}`;
  if (day === addLocalDays(today, -1)) return `Yesterday, ${localTime(at, zone)}`;
  return displayMoment(at, zone);
}

import { displayMoment, HOUR, type Instant, MINUTE } from "@/domain/common/time";

/** "5 min ago" for an hour, and from then on the day and time. */
export function displayAge(at: Instant, now: Date, zone: string): string {
  const age = now.getTime() - Date.parse(at);
  if (age < MINUTE) return "Just now";
  return age < HOUR ? `${Math.floor(age / MINUTE)} min ago` : displayMoment(at, zone, now);
}

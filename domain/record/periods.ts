import { addLocalDays, atLocal, type Instant, localDay, toInstant } from "@/domain/common/time";

export interface Period {
  from: Instant;
  to: Instant;
}

/** Gives the moment of a local time, that many days from today. */
function localMoments(now: Date, zone: string): (days: number, time?: string) => Instant {
  const today = localDay(now, zone);
  return (days, time = "00:00") => toInstant(atLocal(addLocalDays(today, days), time, zone));
}

export function wholeDay(now: Date, zone: string): Period {
  const at = localMoments(now, zone);
  return { from: at(0), to: at(1) };
}

/** The stretches of time that managers most ask about, on the community's clock. */
export function usualPeriods(now: Date, zone: string): (Period & { label: string })[] {
  const at = localMoments(now, zone);
  return [
    { label: "Last night", from: at(-1, "22:00"), to: at(0, "06:00") },
    { label: "Today", ...wholeDay(now, zone) },
    { label: "Yesterday", from: at(-1), to: at(0) },
    { label: "Last 7 days", from: at(-6), to: at(1) },
  ];
}

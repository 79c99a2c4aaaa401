import { addLocalDays, atLocal, type LocalDay, localDay } from "@/domain/common/time";
import type { Overview } from "./types";

export const CHARTED_DAYS = 14;
export const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, "0")}:00`);

/** The spans that arrivals are counted in: each earlier day, then each of today's hours. */
export interface ArrivalSpans {
  days: LocalDay[];
  starts: Date[];
  todayStart: Date;
  end: Date;
}

export function arrivalSpans(now: Date, zone: string): ArrivalSpans {
  const today = localDay(now, zone);
  const startOf = (day: LocalDay): Date => atLocal(day, "00:00", zone);
  const days = Array.from({ length: CHARTED_DAYS }, (_, index) =>
    addLocalDays(today, index + 1 - CHARTED_DAYS),
  );
  return {
    days,
    starts: [...days.slice(0, -1).map(startOf), ...HOURS.map((hour) => atLocal(today, hour, zone))],
    todayStart: startOf(today),
    end: startOf(addLocalDays(today, 1)),
  };
}

/** `countIn` gives the arrivals from the start with that index until the next. */
export function chartArrivals(
  { days }: ArrivalSpans,
  countIn: (span: number) => number,
): Pick<Overview, "entriesToday" | "arrivalsByHour" | "arrivalsByDay"> {
  const today = days.length - 1;
  const arrivalsByHour = HOURS.map((_, hour) => countIn(today + hour));
  const entriesToday = arrivalsByHour.reduce((sum, count) => sum + count);
  return {
    entriesToday,
    arrivalsByHour,
    arrivalsByDay: days.map((day, index) => ({
      day,
      count: index === today ? entriesToday : countIn(index),
    })),
  };
}

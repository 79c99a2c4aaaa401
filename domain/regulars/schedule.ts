import {
  addLocalDays,
  atLocal,
  DAY,
  localDay,
  type LocalDay,
  type LocalTime,
} from "@/domain/common/time";

/** Index 0 is weekday 1. */
export const WEEKDAYS = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];

export interface Hours {
  /** 1 is Monday. */
  days: number[];
  from: LocalTime;
  /** Earlier than `from` for a window that crosses midnight. */
  to: LocalTime;
}

export interface Schedule extends Hours {
  /** The last day on which a window may start. */
  until: LocalDay;
  timeZone: string;
}

/** One day's hours. A window belongs to the day on which it starts. */
export interface DayWindow {
  day: LocalDay;
  start: Date;
  end: Date;
}

/** A clock change can swallow a short window, so the next may be two weeks off. */
const DAYS_TO_LOOK_AHEAD = 14;

export function weekdayOf(day: LocalDay): number {
  return new Date(`${day}T00:00:00Z`).getUTCDay() || 7;
}

export function crossesMidnight({ from, to }: Pick<Hours, "from" | "to">): boolean {
  return to < from;
}

function comesOn(schedule: Schedule, day: LocalDay): boolean {
  return day <= schedule.until && schedule.days.includes(weekdayOf(day));
}

function windowOn(schedule: Schedule, day: LocalDay): DayWindow {
  const lastDay = crossesMidnight(schedule) ? addLocalDays(day, 1) : day;
  return {
    day,
    start: atLocal(day, schedule.from, schedule.timeZone),
    end: atLocal(lastDay, schedule.to, schedule.timeZone),
  };
}

function windowsFrom(
  schedule: Schedule,
  [first, step]: [LocalDay, 1 | -1],
  keep: (window: DayWindow) => boolean,
  most: number,
): DayWindow[] {
  const windows: DayWindow[] = [];
  for (let offset = 0; offset <= DAYS_TO_LOOK_AHEAD + 1 && windows.length < most; offset++) {
    const day = addLocalDays(first, offset * step);
    if (day > schedule.until) break;
    if (!comesOn(schedule, day)) continue;
    const window = windowOn(schedule, day);
    if (window.end > window.start && keep(window)) windows.push(window);
  }
  return windows;
}

/** Up to `most` windows that have not ended yet, the open or next one first. */
export function comingWindows(schedule: Schedule, now: Date, most = 1): DayWindow[] {
  const yesterday = addLocalDays(localDay(now, schedule.timeZone), -1);
  return windowsFrom(schedule, [yesterday, 1], ({ end }) => end > now, most);
}

export function hasWindowLeft(schedule: Schedule, now: Date): boolean {
  // Working a window out is slow, and only near the last day can there be none.
  const endsLater = Date.parse(schedule.until) - now.getTime() > (DAYS_TO_LOOK_AHEAD + 2) * DAY;
  return endsLater || comingWindows(schedule, now).length > 0;
}

/**
 * Makes a function that gives the coming windows that start before the next midnight. Use one for
 * many schedules, as it remembers what each pair of hours comes to on the clock.
 */
export function todaysWindowFinder(now: Date): (schedule: Schedule) => DayWindow[] {
  const days = WEEKDAYS.map((_, index) => index + 1);
  const known = new Map<string, DayWindow[]>();
  return (schedule) => {
    const key = `${schedule.from} ${schedule.to} ${schedule.timeZone}`;
    const daily =
      known.get(key) ??
      comingWindows({ ...schedule, days, until: localDay(now, schedule.timeZone) }, now, Infinity);
    known.set(key, daily);
    return daily.filter(({ day }) => comesOn(schedule, day));
  };
}

export function lastWindow(schedule: Schedule): DayWindow {
  const [last] = windowsFrom(schedule, [schedule.until, -1], () => true, 1);
  return last ?? windowOn(schedule, schedule.until);
}

/** "Mon–Fri", "Mon, Wed, Fri" or "Every day". */
export function displayDays(days: number[]): string {
  if (days.length === WEEKDAYS.length) return "Every day";
  const runs: string[][] = [];
  WEEKDAYS.forEach((name, index) => {
    if (!days.includes(index + 1)) return;
    if (!days.includes(index)) runs.push([]);
    runs.at(-1)?.push(name.slice(0, 3));
  });
  return runs
    .map((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(", ")))
    .join(", ");
}

/** "08:00 – 17:00", or "22:00 – 06:00 next day". */
export function displayHours(hours: Hours): string {
  return `${hours.from} – ${hours.to}${crossesMidnight(hours) ? " next day" : ""}`;
}

export function displaySchedule(hours: Hours): string {
  return `${displayDays(hours.days)}, ${displayHours(hours)}`;
}

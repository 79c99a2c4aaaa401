import fc from "fast-check";
import { expect, test } from "vitest";
import { addLocalDays, DAY, HOUR, MINUTE } from "@/domain/common/time";
import {
  comingWindows,
  displaySchedule,
  hasWindowLeft,
  lastWindow,
  type Schedule,
} from "@/domain/regulars/schedule";

const cleaner: Schedule = {
  days: [1, 2, 3, 4, 5],
  from: "08:00",
  to: "17:00",
  until: "2027-12-31",
  timeZone: "Europe/London",
};
const next = (changes: Partial<Schedule>, now: string) => {
  const [window] = comingWindows({ ...cleaner, ...changes }, new Date(now));
  return window && [window.day, window.start.toISOString(), window.end.toISOString()].join(" ");
};

test("08:00 stays 08:00 on the wall when the clocks change", () => {
  expect(next({}, "2027-03-26T09:00Z")).toBe(
    "2027-03-26 2027-03-26T08:00:00.000Z 2027-03-26T17:00:00.000Z",
  );
  expect(next({}, "2027-03-27T09:00Z")).toBe(
    "2027-03-29 2027-03-29T07:00:00.000Z 2027-03-29T16:00:00.000Z",
  );
});

test("a night belongs to the day it starts, also on the last day", () => {
  const night = { days: [5], from: "22:00", to: "06:00", until: "2027-01-08" };
  expect(next(night, "2027-01-09T05:59Z")).toBe(
    "2027-01-08 2027-01-08T22:00:00.000Z 2027-01-09T06:00:00.000Z",
  );
  expect(next(night, "2027-01-08T03:00Z")).toMatch(/^2027-01-08 /);
  expect(next(night, "2027-01-09T06:00Z")).toBeUndefined();
});

test("hours that the clock change skips wait for the next week", () => {
  expect(next({ days: [7], from: "01:30", to: "02:00" }, "2027-03-21T12:00Z")).toMatch(
    /^2027-04-04 /,
  );
});

test("the last window is on the last chosen weekday", () => {
  expect(lastWindow({ ...cleaner, until: "2027-01-10" }).end).toEqual(
    new Date("2027-01-08T17:00Z"),
  );
});

test.each([
  [[1, 2, 3, 4, 5], "17:00", "Mon–Fri, 08:00 – 17:00"],
  [[7, 1, 3, 6], "17:00", "Mon, Wed, Sat, Sun, 08:00 – 17:00"],
  [[1, 2, 3, 4, 5, 6, 7], "06:00", "Every day, 08:00 – 06:00 next day"],
])("words the days %j", (days, to, text) => {
  expect(displaySchedule({ days, from: "08:00", to })).toBe(text);
});

/** Each zone with moments at which its clocks change, or any moment where they never do. */
const ZONES: [string, string][] = [
  ["Europe/London", "2027-03-28T01:00Z"],
  ["Europe/London", "2027-10-31T01:00Z"],
  ["America/New_York", "2027-03-14T07:00Z"],
  ["America/New_York", "2027-11-07T06:00Z"],
  ["America/Santiago", "2027-04-04T03:00Z"],
  ["America/Santiago", "2027-09-05T04:00Z"],
  ["Australia/Lord_Howe", "2027-04-03T15:00Z"],
  ["Australia/Lord_Howe", "2027-10-02T15:30Z"],
  ["Asia/Kathmandu", "2027-06-01T00:00Z"],
  ["Pacific/Kiritimati", "2027-12-31T10:00Z"],
];

/** The wall clock by Intl alone, to check the schedule against. */
function wallClock(time: number, timeZone: string) {
  const [day, clock] = new Date(time).toLocaleString("sv", { timeZone }).split(" ");
  return { day, clock: clock.slice(0, 5) };
}

test("a regular is within hours exactly when the community's wall clock says so", () => {
  const clock = fc
    .integer({ min: 0, max: 47 })
    .map((n) => new Date(n * 30 * MINUTE).toISOString().slice(11, 16));
  const cases = fc.record({
    zone: fc.constantFrom(...ZONES),
    days: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    from: clock,
    to: clock,
    quarters: fc.integer({ min: -200, max: 200 }),
    daysLeft: fc.integer({ min: -2, max: 20 }),
  });
  fc.assert(
    fc.property(cases, ({ zone: [timeZone, change], days, from, to, quarters, daysLeft }) => {
      fc.pre(from !== to);
      const now = Date.parse(change) + quarters * 15 * MINUTE;
      const wall = wallClock(now, timeZone);
      const until = addLocalDays(wall.day, daysLeft);
      const schedule = { days, from, to, until, timeZone };
      const [window] = comingWindows(schedule, new Date(now));
      const comesOn = (day: string) =>
        day <= until && days.includes(new Date(day).getUTCDay() || 7);

      expect(window === undefined).toBe(lastWindow(schedule).end.getTime() <= now);
      expect(hasWindowLeft(schedule, new Date(now))).toBe(window !== undefined);
      if (window) {
        expect(comesOn(window.day)).toBe(true);
        expect(window.end.getTime() - window.start.getTime()).toBeLessThan(DAY + HOUR);
      }
      // Within an hour of the change, some wall times come twice or never.
      if (Math.abs(now - Date.parse(change)) <= HOUR) return;
      const byWall =
        from < to
          ? comesOn(wall.day) && wall.clock >= from && wall.clock < to
          : (comesOn(wall.day) && wall.clock >= from) ||
            (comesOn(addLocalDays(wall.day, -1)) && wall.clock < to);
      expect(window !== undefined && window.start.getTime() <= now).toBe(byWall);
    }),
    { seed: 2027, numRuns: 1500 },
  );
});

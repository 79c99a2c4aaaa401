import { TZDate, tzOffset } from "@date-fns/tz";
import { format } from "date-fns/format";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** ISO 8601 with an offset. */
export type Instant = string;
/** "2027-01-07", in some community's zone. */
export type LocalDay = string;
/** "18:00", in some community's zone. */
export type LocalTime = string;

type Moment = Instant | Date | number;

export function toInstant(moment: Moment): Instant {
  return new Date(moment).toISOString();
}

export function later(moment: Moment, milliseconds: number): Date {
  return new Date(new Date(moment).getTime() + milliseconds);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

/** A phone knows only the zones of its last system update. These came after Android 7. */
const OLDER_NAMES = new Map([
  ["America/Ciudad_Juarez", "America/Denver"],
  ["America/Coyhaique", "Etc/GMT+3"],
  ["America/Nuuk", "America/Godthab"],
  ["America/Punta_Arenas", "Etc/GMT+3"],
  ["Asia/Atyrau", "Etc/GMT-5"],
  ["Asia/Famagusta", "Asia/Nicosia"],
  ["Asia/Qostanay", "Etc/GMT-5"],
  ["Asia/Yangon", "Asia/Rangoon"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["Europe/Saratov", "Etc/GMT-4"],
  ["Pacific/Kanton", "Pacific/Enderbury"],
]);

function knownName(zone: string): string {
  const older = OLDER_NAMES.get(zone);
  return older && Number.isNaN(tzOffset(zone, new Date(0))) ? older : zone;
}

/** Whether the device's clock and that of `zone` differ at that moment. */
export function isElsewhere(zone: string, moment: Moment): boolean {
  const at = new Date(moment);
  return tzOffset(knownName(zone), at) !== -at.getTimezoneOffset();
}

export function isLocalDay(text: string): boolean {
  const time = Date.parse(`${text}T00:00:00Z`);
  return (
    /^[12]\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(time) && toInstant(time).startsWith(text)
  );
}

/** Formats with a date-fns pattern, on the wall clock of `zone`. */
export function formatInZone(moment: Moment, zone: string, pattern: string): string {
  return format(new TZDate(new Date(moment).getTime(), knownName(zone)), pattern);
}

/** "2027-01-07 18:00:00", which spreadsheets of every locale read. It costs less than a pattern. */
export function wallClock(moment: Moment, zone: string): string {
  const offset = tzOffset(knownName(zone), new Date(moment)) * MINUTE;
  return toInstant(later(moment, offset)).slice(0, 19).replace("T", " ");
}

export function localDay(moment: Moment, zone: string): LocalDay {
  return wallClock(moment, zone).slice(0, 10);
}

export function localTime(moment: Moment, zone: string): LocalTime {
  return wallClock(moment, zone).slice(11, 16);
}

/** The moment when the wall clock of `zone` shows that day and time. */
export function atLocal(day: LocalDay, time: LocalTime, zone: string): Date {
  const [year = 0, month = 1, date = 1] = day.split("-").map(Number);
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  return new Date(new TZDate(year, month - 1, date, hours, minutes, knownName(zone)).getTime());
}

export function addLocalDays(day: LocalDay, days: number): LocalDay {
  return toInstant(later(`${day}T00:00:00Z`, days * DAY)).slice(0, 10);
}

/** Formats a calendar day, which has no zone, with a date-fns pattern. */
export function formatDay(day: LocalDay, pattern = "dd MMM yyyy"): string {
  return format(new Date(`${day}T12:00:00`), pattern);
}

/** "Today", "Tomorrow", "Yesterday" or "Thu 07 Jan", and "07 Jan 2027" in another year. */
export function relativeDay(day: LocalDay, today: LocalDay): string {
  if (day === today) return "Today";
  if (day === addLocalDays(today, 1)) return "Tomorrow";
  if (day === addLocalDays(today, -1)) return "Yesterday";
  return day.slice(0, 4) === today.slice(0, 4) ? formatDay(day, "EEE dd MMM") : formatDay(day);
}

/** "07 Jan 2027, 18:00". Given `now` it is "Today, 18:00", which suits no text that is kept or sent. */
export function displayMoment(moment: Moment, zone: string, now?: Date): string {
  if (!now) return formatInZone(moment, zone, "dd MMM yyyy, HH:mm");
  return `${relativeDay(localDay(moment, zone), localDay(now, zone))}, ${localTime(moment, zone)}`;
}

/** "07 Jan 2027, 18:00 – 22:00", with both days when the window spans several. */
export function displayWindow(start: Moment, end: Moment, zone: string, now?: Date): string {
  const from = displayMoment(start, zone, now);
  const to = displayMoment(end, zone, now);
  const sameDay = from.slice(0, -5) === to.slice(0, -5);
  return `${from} – ${sameDay ? to.slice(-5) : to}`;
}

/** "Lagos time" for Africa/Lagos. */
export function displayZone(zone: string): string {
  const place = zone.slice(zone.lastIndexOf("/") + 1).replace(/_/g, " ");
  return place === "UTC" || zone.startsWith("Etc/GMT") ? zone : `${place} time`;
}

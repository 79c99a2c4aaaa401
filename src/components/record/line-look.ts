import { formatInZone, type Instant, localDay, localTime, SECOND } from "@/domain/common/time";
import type { AuditAction } from "@/domain/record/actions";
import { ACTIONS, type EventKind } from "@/domain/record/kinds";
import type { RecordEvent, RecordStay } from "@/domain/record/types";
import { eventNote, NEVER_CHECKED_OUT } from "@/domain/record/wording";
import type { RecordLine } from "@/src/hooks/record";
import type { IconName, Tone } from "@/src/theme";

/** What an event or a stay shows, besides whom it concerns. */
export interface LineLook {
  icon: IconName;
  tone: Tone;
  title: string;
  note: string;
  by: string;
  time: string;
  /** An event's number in the chain. */
  mark?: string;
}

const KIND_LOOKS: Record<EventKind, Pick<LineLook, "icon" | "tone">> = {
  entry: { icon: "login", tone: "good" },
  exit: { icon: "logout", tone: "quiet" },
  refusal: { icon: "cancel", tone: "danger" },
  undo: { icon: "undo", tone: "warn" },
  decision: { icon: "clipboard-check-outline", tone: "info" },
  pass: { icon: "ticket-outline", tone: "info" },
  membership: { icon: "account-outline", tone: "info" },
  ban: { icon: "shield-alert-outline", tone: "warn" },
  administration: { icon: "cog-outline", tone: "quiet" },
};
const DENIALS: AuditAction[] = [
  "pass_rejected",
  "pass_revoked",
  "walk_in_declined",
  "regular_rejected",
];

function eventLook(event: RecordEvent, zone: string): LineLook {
  const { kind, title } = ACTIONS[event.action];
  return {
    ...KIND_LOOKS[DENIALS.includes(event.action) ? "refusal" : kind],
    title,
    note: eventNote(event),
    by: event.actorName === null ? "Automatic" : `By ${event.actorName}`,
    time: formatInZone(event.at, zone, "HH:mm:ss"),
    mark: `No. ${event.seq}`,
  };
}

function stayLook(stay: RecordStay, zone: string): LineLook {
  const { checkedInAt, checkedInByName, checkedOutAt, checkedOutByName } = stay;
  const arrival = {
    by: `In by ${checkedInByName}`,
    note: "",
    time: `In at ${localTime(checkedInAt, zone)}`,
  };
  if (!checkedOutAt) {
    return {
      ...arrival,
      icon: "clock-alert-outline",
      tone: "warn",
      title: NEVER_CHECKED_OUT,
    };
  }
  const sameDay = localDay(checkedInAt, zone) === localDay(checkedOutAt, zone);
  return {
    ...arrival,
    ...KIND_LOOKS.exit,
    title: `Stayed until ${formatInZone(checkedOutAt, zone, sameDay ? "HH:mm" : "HH:mm 'on' d MMM")}`,
    by:
      checkedOutByName === checkedInByName
        ? `In and out by ${checkedInByName}`
        : `${arrival.by}, out by ${checkedOutByName}`,
  };
}

export function lineLook(line: RecordLine, zone: string): LineLook {
  return "action" in line ? eventLook(line, zone) : stayLook(line, zone);
}

export interface DayHeading {
  id: string;
  day: string;
}

const timeOf = (line: RecordLine): Instant => ("action" in line ? line.at : line.checkedInAt);

const secondOf = ({ at }: RecordEvent): number => Math.floor(Date.parse(at) / SECOND);

/**
 * An event is timed when its request arrives and numbered when it is stored, so two that overlap
 * can swap. Times show to the second, and within a second the numbers decide.
 */
function newestFirst(one: RecordLine, other: RecordLine): number {
  if (!("action" in one && "action" in other))
    return Date.parse(timeOf(other)) - Date.parse(timeOf(one));
  return secondOf(other) - secondOf(one) || other.seq - one.seq;
}

export function underDayHeadings(lines: RecordLine[], zone: string): (RecordLine | DayHeading)[] {
  let lastDay = "";
  return [...lines].sort(newestFirst).flatMap((line) => {
    const day = formatInZone(timeOf(line), zone, "EEEE, d MMMM yyyy");
    const isNew = day !== lastDay;
    lastDay = day;
    return isNew ? [{ id: day, day }, line] : [line];
  });
}

import { countOf } from "@/domain/common/text";
import { formatInZone, HOUR, wallClock } from "@/domain/common/time";
import { namesOf, platesOf } from "./concerned";
import type { RecordView } from "./filter";
import { ACTIONS } from "./kinds";
import { asTextCell } from "./spreadsheet";
import type { Concerned, RecordEvent, RecordStay } from "./types";
import { AUTOMATIC, eventNote, NEVER_CHECKED_OUT } from "./wording";

export const EXPORTS = { name: "exports", most: 60, windowMs: HOUR, message: "Too many exports" };

/** How the lines of one view are laid out in an export. */
export interface Table<Line> {
  header: string[];
  cells: (line: Line) => string[];
}

/** The first cell of an export's last row. A file without that row was cut short. */
export const END_OF_EXPORT = "End of export";

const CONCERNED_HEADER = ["Name", "Plate", "Unit", "Host", "Purpose"];

function concernedCells(line: Concerned): string[] {
  const { unitLabel, hostName, purpose } = line;
  return [namesOf(line).join(", "), platesOf(line).join(", "), unitLabel, hostName, purpose].map(
    (text) => asTextCell(text ?? ""),
  );
}

// The UTC columns tell apart the two hours that share a name when the clocks go back.
export function eventTable(zone: string): Table<RecordEvent> {
  return {
    header: [
      `Time (${zone})`,
      "Event",
      ...CONCERNED_HEADER,
      "By",
      "Note",
      "Number",
      "Action",
      "UTC",
    ],
    cells: (event) => [
      wallClock(event.at, zone),
      ACTIONS[event.action].title,
      ...concernedCells(event),
      asTextCell(event.actorName ?? AUTOMATIC),
      asTextCell(eventNote(event)),
      String(event.seq),
      event.action,
      event.at,
    ],
  };
}

export function stayTable(zone: string): Table<RecordStay> {
  const times = [`In (${zone})`, `Out (${zone})`];
  return {
    header: [...times, ...CONCERNED_HEADER, "Checked in by", "Checked out by", "In UTC", "Out UTC"],
    cells: (stay) => [
      wallClock(stay.checkedInAt, zone),
      stay.checkedOutAt ? wallClock(stay.checkedOutAt, zone) : NEVER_CHECKED_OUT,
      ...concernedCells(stay),
      asTextCell(stay.checkedInByName),
      asTextCell(stay.checkedOutByName ?? ""),
      stay.checkedInAt,
      stay.checkedOutAt ?? "",
    ],
  };
}

export function closingRow(header: string[], rows: number, head: string): string[] {
  const cells = [END_OF_EXPORT, countOf(rows, "row"), "Chain head", head];
  return header.map((_, column) => cells[column] ?? "");
}

export function exportFileName(view: RecordView, now: Date, zone: string): string {
  const subject = view === "inside" ? "who-was-inside" : "security-record";
  return `${subject}-${formatInZone(now, zone, "yyyy-MM-dd-HHmm")}.csv`;
}

export function isWholeExport(csv: string): boolean {
  const lastRowAt = csv.lastIndexOf("\n", csv.length - 2) + 1;
  return csv.endsWith("\n") && csv.startsWith(END_OF_EXPORT, lastRowAt);
}

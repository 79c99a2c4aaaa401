import { invalid, type Refusal, tooLarge } from "@/domain/api/refusal";

export const MOST_ROWS = 10_000;
export const MOST_BYTES = 5 * 2 ** 20;
/** Cells further right are passed over. */
export const MOST_COLUMNS = 200;

export const WORKBOOK_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
export const ROSTER_TYPES = [
  "text/csv",
  "text/tab-separated-values",
  "text/plain",
  WORKBOOK_TYPE,
] as const;

/** A row that holds something, with its cells as a spreadsheet shows them. */
export interface SheetRow {
  number: number;
  cells: string[];
}

export interface Sheet {
  /** A workbook's sheets have names. Delimited text has none. */
  name?: string;
  rows: SheetRow[];
}

export function unreadable(message: string): Refusal {
  return invalid({ file: message });
}

export function tooManyRows(): Refusal {
  return tooLarge("The roster has more than 10,000 rows. Split it, and import each part.");
}

export function tooManyBytes(): Refusal {
  return tooLarge(
    "The file holds more than 5 MB. Keep only the roster's sheet, or save it as CSV.",
  );
}

export function notUtf8(): Refusal {
  return unreadable(
    'This file is not UTF-8 text. In your spreadsheet choose Save As, then "CSV UTF-8" or "Excel Workbook (.xlsx)".',
  );
}

export function notAWorkbook(): Refusal {
  return unreadable(
    'This file is not a readable .xlsx workbook. Remove any password, and save it again as "Excel Workbook (.xlsx)" or "CSV UTF-8".',
  );
}

/** Titles, headers and totals take rows too. People are counted exactly once rows are read. */
const MOST_FILLED_ROWS = MOST_ROWS + 1000;

/** Nothing, a table's rule such as `:---:`, or the fence that a chat puts round pasted text. */
const DECORATION = /^[\s:=+|_\p{Pd}\u2500-\u257f]*$|^(```|~~~)\S*\s*$/u;

/** Adds a row unless it is blank, and refuses as soon as one file has given too many. */
export function rowGatherer(): (sheet: Sheet, row: SheetRow) => void {
  let filled = 0;
  return (sheet, { number, cells }) => {
    const kept = Array.from(cells.slice(0, MOST_COLUMNS), (cell = "") => cell);
    if (kept.every((cell) => DECORATION.test(cell))) return;
    if (++filled > MOST_FILLED_ROWS) throw tooManyRows();
    sheet.rows.push({ number, cells: kept });
  };
}

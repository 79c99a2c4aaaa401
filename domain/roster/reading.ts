import { countOf } from "@/domain/common/text";
import {
  cellText,
  readEmail,
  type Reading,
  readName,
  readPhone,
  readRole,
  readUnit,
} from "./cells";
import {
  type Column,
  findLayout,
  isHeader,
  type Layout,
  layoutUnder,
  missingColumn,
} from "./columns";
import { MOST_ROWS, type Sheet, type SheetRow, tooManyRows, unreadable } from "./files";
import type { Invitee, RowPlace } from "./types";

/** One row as it was read. */
export interface Entry {
  place: RowPlace;
  invitee: Invitee;
  problems: string[];
  /** False where a problem leaves too little to invite the person. */
  usable: boolean;
}

export interface Roster {
  entries: Entry[];
  notes: string[];
}

/** Long work that pauses after each small step, so that its caller can do other things between. */
export type Steps<Result> = Generator<void, Result>;

const HEADER_ADVICE = "Start with a row that names the columns: Unit, Name, E-mail, Phone, Role.";
const TOTAL = /^((grand |sub-? ?)?totals?|sum|count)\b/i;

/** "Name" beside "Surname" is the first name, unless it holds the surname already. */
function wholeName(name: string, first: string, last: string): string {
  if (!name) return `${first} ${last}`.trim();
  if (first && last) return name;
  const lacked = (part: string): string => (` ${name} `.includes(` ${part} `) ? "" : part);
  return `${lacked(first)} ${name} ${lacked(last)}`.trim();
}

function firstUsable(texts: string[], read: (text: string) => Reading): Reading {
  const readings = texts.map(read);
  return readings.find(({ value }) => value) ?? readings[0] ?? { value: null };
}

function readRow(
  cells: string[],
  { columns }: Layout,
  country: string | null,
): Omit<Entry, "place"> {
  const all = (column: Column): string[] =>
    (columns[column] ?? []).map((index) => cellText(cells[index])).filter(Boolean);
  const one = (column: Column): string => all(column)[0] ?? "";

  const typedName = wholeName(one("name"), one("firstName"), one("lastName"));
  const name = readName(typedName);
  const unit = readUnit(one("unit"), all("block").join("-"), one("street"));
  const role = readRole(one("role"));
  // A column headed "Contact" holds both kinds.
  const email = firstUsable(
    [...all("email"), ...all("phone").filter((text) => text.includes("@"))],
    readEmail,
  );
  const phone = firstUsable(
    all("phone").filter((text) => !text.includes("@")),
    (text) => readPhone(text, country),
  );

  const problems = [unit, name, email, phone, role].flatMap(({ problem }) => problem ?? []);
  const homeless = unit.value === "" && role.value === "resident";
  const reachable = Boolean(email.value ?? phone.value);
  if (typedName && homeless) problems.push("A resident needs a unit");
  if (typedName && !reachable && !email.problem && !phone.problem) {
    problems.push("There is no e-mail address or phone");
  }
  return {
    invitee: {
      unitLabel: unit.value ?? one("unit"),
      fullName: typedName,
      email: email.value,
      phone: phone.value,
      role: role.value ?? "resident",
    },
    problems,
    usable: reachable && !homeless && [unit, name, role].every(({ value }) => value !== null),
  };
}

function isTotal({ cells }: SheetRow): boolean {
  return TOTAL.test(cellText(cells.find((cell) => cell.trim())));
}

/** A separator that wasn't quoted pushes the rest of its row into the wrong columns. */
function overflows({ cells }: SheetRow, { header }: Layout): boolean {
  return header !== null && cells.slice(header.cells.length).some((cell) => cell.trim());
}

function complete(layout: Layout): Layout {
  const missing = missingColumn(layout);
  if (!missing) return layout;
  throw unreadable(
    `The header in row ${layout.header?.number} has no column for ${missing}. ${HEADER_ADVICE}`,
  );
}

function* readSheet(sheet: Sheet, first: Layout, country: string | null): Steps<Roster> {
  const entries: Entry[] = [];
  const notes: string[] = [];
  const start = first.header?.number ?? 0;
  const totals: number[] = [];
  let layout = first;
  for (const row of sheet.rows) {
    yield;
    if (row.number === start) continue;
    if (row.number > start && isHeader(row)) {
      layout = complete(layoutUnder(row));
      continue;
    }
    const entry = { place: { row: row.number }, ...readRow(row.cells, layout, country) };
    const { email, phone } = entry.invitee;
    // Above the header stands a title, unless sorting has moved the header down among the people.
    if (row.number < start && !email && !phone) continue;
    if (!email && !phone && isTotal(row)) totals.push(row.number);
    else if (sheet.name === undefined && overflows(row, layout)) {
      const problem =
        "There are more cells than the header has. Put quotes around text with a comma";
      entries.push({ ...entry, problems: [problem], usable: false });
    } else entries.push(entry);
  }
  if (!first.header)
    notes.push("With no header, columns are read as unit, name, e-mail, phone, role");
  if (first.unused.length > 0) {
    notes.push(`Columns not used: ${first.unused.map((title) => title.slice(0, 40)).join(", ")}`);
  }
  if (totals.length > 0) {
    notes.push(`Left out ${countOf(totals.length, "row")} of totals, from row ${totals[0]}`);
  }
  return { entries, notes };
}

/** Sheets often stand for blocks, whose flats have the same numbers. */
function unitOnTwoSheets(entries: Entry[]): string[] {
  const sheets = new Map<string, string | undefined>();
  for (const {
    place,
    invitee: { unitLabel },
  } of entries) {
    if (unitLabel && (sheets.get(unitLabel) ?? place.sheet) !== place.sheet) {
      return [
        `Unit ${unitLabel} is on two sheets. If these are different homes, add a Block column`,
      ];
    }
    sheets.set(unitLabel, place.sheet);
  }
  return [];
}

/** Reads every sheet that is a roster. `country` is the one whose local phone formats apply. */
export function* readRoster(sheets: Sheet[], country: string | null): Steps<Roster> {
  const filled: { sheet: Sheet; layout: Layout | null }[] = [];
  for (const sheet of sheets) {
    if (sheet.rows.length > 0) filled.push({ sheet, layout: yield* findLayout(sheet.rows) });
  }
  if (filled.length === 0) throw unreadable("The file is empty.");
  const rosters = filled.filter(({ layout }) => layout && !missingColumn(layout)).length;
  if (rosters === 0) {
    for (const { layout } of filled) if (layout) complete(layout);
    throw unreadable(`No header was found. ${HEADER_ADVICE}`);
  }

  const entries: Entry[] = [];
  const notes: string[] = [];
  for (const { sheet, layout } of filled) {
    const missing = layout ? missingColumn(layout) : "the unit and the name";
    if (!layout || missing) {
      notes.push(`The sheet "${sheet.name}" is left out: it has no column for ${missing}`);
      continue;
    }
    const part = yield* readSheet(sheet, layout, country);
    for (const entry of part.entries) {
      entries.push(
        rosters > 1 ? { ...entry, place: { ...entry.place, sheet: sheet.name } } : entry,
      );
    }
    notes.push(...part.notes.map((note) => (rosters > 1 ? `${sheet.name}: ${note}` : note)));
  }
  if (entries.length > MOST_ROWS) throw tooManyRows();
  if (entries.length === 0) throw unreadable("There is nobody under the header.");
  return { entries, notes: [...notes, ...unitOnTwoSheets(entries)] };
}

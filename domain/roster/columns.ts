import { cleanLine, searchWords } from "@/domain/common/text";
import { type SheetRow, unreadable } from "./files";
import type { Steps } from "./reading";

/** The usual wording of each column, best first, after `FILLERS` are dropped. "|" joins equals. */
const WORDINGS = {
  unit: [
    "unit|flat|apartment|apt|flat unit|unit flat|apt unit|unit apt|house flat|flat house",
    "house|villa|door|suite|condo|house unit|unit house",
    "home|lot|plot|room|residence",
    "property|address|home address|house address|street address",
  ],
  block: ["block|tower|wing|building|bldg|blk"],
  street: ["street"],
  name: [
    "name|names|fullname|name surname",
    "owner name|tenant name|occupant name|homeowner name|display name",
    "resident|residents|member|person|owner|tenant|occupant|homeowner|householder",
  ],
  firstName: ["first name|first names|firstname|first|given name|given names|forename"],
  lastName: ["last name|lastname|last|surname|family name"],
  email: ["email|emails|mail", "personal email|home email|owner email|tenant email", "work email"],
  phone: [
    "mobile|mobile phone|mob|cell|cell phone|cellphone|gsm|sms|phone mobile",
    "phone|phones|telephone|tel|ph|owner phone|tenant phone|owner mobile|tenant mobile",
    "contact|whatsapp|home phone|work phone",
  ],
  role: ["role|roles|user role", "member type|resident type|user type|account type|position"],
};

const FILLERS =
  /^(no|nr|num|number|id|label|code|full|primary|main|resident|member|contact|optional|required|of|the|and|or|s|1)$/;

/** A title and notes may stand above the header. */
const HEADER_SEARCH_ROWS = 50;

export type Column = keyof typeof WORDINGS;

export interface Layout {
  /** The indexes of the cells that hold each thing, best first. */
  columns: Partial<Record<Column, number[]>>;
  /** Null where the rows start at once, in the usual order. */
  header: SheetRow | null;
  /** The titles of the columns that are not read. */
  unused: string[];
}

interface Meaning {
  column: Column;
  rank: number;
}

const MEANINGS = new Map<string, Meaning>(
  Object.entries(WORDINGS).flatMap(([column, ranks]) =>
    ranks.flatMap((equals, rank) =>
      equals.split("|").map((wording) => [wording, { column: column as Column, rank }] as const),
    ),
  ),
);

const USUAL_ORDER: Layout["columns"] = { unit: [0], name: [1], email: [2], phone: [3], role: [4] };

function meaningOf(title: string): Meaning | undefined {
  if (title.length > 80) return undefined;
  const words = searchWords(title.replace(/\(.*\)/, "").replace(/([a-z])([A-Z])/g, "$1 $2"));
  const telling = words.filter((word) => !FILLERS.test(word));
  const wording = (telling.length > 0 ? telling : words.slice(0, 1))
    .join(" ")
    .replace("whats app", "whatsapp")
    .replace(/\be mail/, "email")
    .replace(/(mail|unit) address$/, "$1")
    .replace(/^(unit|flat|block|tower|building|street) name$/, "$1");
  return MEANINGS.get(words.join(" ")) ?? MEANINGS.get(wording);
}

/** How many of a roster's columns these cells name. */
export function knownColumns(cells: string[]): number {
  return new Set(cells.flatMap((title) => meaningOf(title)?.column ?? [])).size;
}

/** A header can come again further down, where pages or tables were joined. */
export function isHeader({ cells }: SheetRow): boolean {
  return !cells.some((cell) => cell.includes("@")) && knownColumns(cells) >= 3;
}

/** A row that names only two columns is found too, so that the missing one can be named. */
function* findHeader(rows: SheetRow[]): Steps<SheetRow | undefined> {
  let partial: SheetRow | undefined;
  for (const row of rows.slice(0, HEADER_SEARCH_ROWS)) {
    yield;
    if (isHeader(row)) return row;
    if (!partial && knownColumns(row.cells) >= 2) partial = row;
  }
  return partial;
}

/** What a roster needs and this layout lacks, such as "the unit". */
export function missingColumn({ columns }: Layout): string | undefined {
  if (!columns.unit) return "the unit";
  if (!columns.name && !columns.firstName && !columns.lastName) return "the name";
  return columns.email || columns.phone ? undefined : "an e-mail address or a phone";
}

export function layoutUnder(header: SheetRow): Layout {
  const titles = header.cells.map(cleanLine);
  const meanings = titles
    .flatMap((title, index) => {
      const meaning = meaningOf(title);
      return meaning ? [{ ...meaning, index }] : [];
    })
    .sort((a, b) => a.rank - b.rank || a.index - b.index);

  const columns: Layout["columns"] = {};
  for (const { column, rank, index } of meanings) {
    const best = meanings.find((meaning) => meaning.column === column);
    if (!best || best.index === index) columns[column] = [index];
    else if (["email", "phone", "block"].includes(column)) columns[column]?.push(index);
    else if (best.rank === rank) {
      throw unreadable(
        `In row ${header.number}, the columns "${titles[best.index]}" and "${titles[index]}" seem to hold the same thing. Remove or rename one.`,
      );
    }
  }
  // A street tells houses apart. Beside flats it is only the building's postal address.
  if (!/house|plot/i.test(titles[columns.unit?.[0] ?? -1] ?? "")) delete columns.street;

  const used = Object.values(columns).flat();
  return {
    columns,
    header,
    unused: titles.filter((title, index) => title && !used.includes(index)),
  };
}

/** Null for a sheet that is no roster. */
export function* findLayout(rows: SheetRow[]): Steps<Layout | null> {
  const header = yield* findHeader(rows);
  if (header) return layoutUnder(header);
  // With no header, only a unit with a digit and a name with none show which column is which.
  const inUsualOrder = rows.slice(0, 3).some(({ cells: [unit = "", name = "", email = ""] }) => {
    return /\d/.test(unit) && /^\D+$/.test(name) && email.includes("@");
  });
  return inUsualOrder ? { columns: USUAL_ORDER, header: null, unused: [] } : null;
}

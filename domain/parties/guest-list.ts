import { cleanLine } from "@/domain/common/text";

/** One guest as read from pasted text. Nothing is checked here: the form does that. */
export interface ListedGuest {
  name: string;
  phone: string;
  vehiclePlate: string;
  /** Where the reading was a judgement, what the host should look at. */
  note?: string;
}

export interface GuestList {
  guests: ListedGuest[];
  /** Lines that named nobody, such as a title or a header. */
  skipped: string[];
}

type Column = "name" | "first" | "last" | "phone" | "plate" | "other";

const HEADERS: [Column, RegExp][] = [
  ["first", /^(first|given|fore) ?names?$|^first$/i],
  ["last", /^(last|family|sur) ?names?$|^last$/i],
  ["name", /^((full|guest|visitor)('?s)? )?names?$|^(guest|visitor|invitee|attendee)s?$/i],
  [
    "phone",
    /^((tele|cell |mobile )?phone|tel|mobile|cell|whatsapp|contact)( (number|no))?\.?$|^number$/i,
  ],
  [
    "plate",
    /^((vehicle|car|licen[cs]e|number) )?(plate|reg(istration)?)( (number|no))?\.?$|^(car|vehicle)$/i,
  ],
];

const CLOCK = String.raw`\d{1,2}[:.]\d\d`;
/** "[07/01/2027, 18:03] Rosa: " and "07/01/2027, 18:03 - Rosa: ", as chat apps copy messages. */
const CHAT_STAMP = new RegExp(
  String.raw`^(\[[^\]]{0,20}${CLOCK}[^\]]{0,20}\]|[\d/.-]{6,10},? ${CLOCK}[^-]{0,8} -) [^:]{1,40}: ?`,
);
const BULLET =
  /^(?:\d\ufe0f?\u20e3|\[[ xX]?\]|[-–—*•·◦▪‣●○>☐☑☒✓✔\s]|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\ufe0f|\u200d)+/u;
const NUMBERING = /^[(#]?\d{1,3}(?:\s*[.):–—-]+\s*|\s+)(?=[^\d\s(])|^[(#]?\d{1,3}[.)]?$/;
const DECORATION = /(?:\p{Extended_Pictographic}|\p{Emoji_Modifier}|[✓✔*"“”])(?:\ufe0f|\u200d)*/gu;
const TITLE =
  /:$|^(\S+ ){0,4}(guest ?list|guests|invitees|attendees|rsvps?)( (for|[-–(]).*)?$|^total\b/i;
const PHONE = /\(?\+?\d(?:[\s().\p{Pd}]{0,3}\d){6,}/u;
const EMAIL = /<?[^\s@]+@\S+\.\S+/;
const PLUS_ONES = /\(?(?:\+ ?\d{1,2}(?!\d)|\bplus (?:one|two|\d))[^,]*$/i;
const ASIDE = /\([^()]+\)/;
const PLATE = /^(?=.*\d)(?=.*[A-Z])[A-Z\d][A-Z\d -]{2,10}[A-Z\d]$/;
const AND = / (?:and|&) /i;
const LOOSE_ENDS = /^[\s,:;–—-]+|[\s,:;()–—-]+$/g;
const LONGEST_LINE = 20_000;

const isOneWord = (text: string): boolean => !text.includes(" ");
const leftOut = (parts: string[]): string | undefined =>
  parts.length > 0 ? `Left out: ${parts.join(", ")}` : undefined;

function withoutMarks(line: string): string {
  return line.replace(CHAT_STAMP, "").replace(BULLET, "").replace(NUMBERING, "");
}

/** Reads "Ana Cruz - 0803 123 4567 (+1)". */
function readPerson(text: string): ListedGuest {
  let rest = text;
  const take = (pattern: RegExp): string => {
    const found = pattern.exec(rest)?.[0] ?? "";
    rest = rest.replace(pattern, " ");
    return found;
  };
  take(EMAIL);
  const phone = take(PHONE).replace(/^\((?!.*\))/, "");
  if (phone) take(/\b(tel|phone|mob(ile)?|cell)\b[.:]?\s*\)?\s*$/i);
  const extras = take(PLUS_ONES).replace(/[()]/g, "").trim();
  const aside = take(ASIDE);
  const name = cleanLine(rest.replace(DECORATION, " ")).replace(LOOSE_ENDS, "");
  let note = leftOut(aside ? [aside] : []);
  if (AND.test(name)) note = "This looks like two people. Each needs a row of their own.";
  if (extras) note = `“${extras}” was left out. Add each extra guest by name.`;
  return { name, phone, vehiclePlate: "", note };
}

function readHeader(cells: string[]): Column[] | null {
  const columns = cells.map(
    (cell) => HEADERS.find(([, words]) => words.test(cell))?.[0] ?? "other",
  );
  return columns.includes("name") || columns.includes("first") ? columns : null;
}

function readByHeader(cells: string[], columns: Column[]): ListedGuest {
  const cell = (column: Column): string => cells[columns.indexOf(column)] ?? "";
  const person = readPerson(`${cell("first") || cell("name")} ${cell("last")}`);
  return { ...person, phone: cell("phone") || person.phone, vehiclePlate: cell("plate") };
}

/** Each text starts a guest, and the phones and plates that follow are theirs. */
function readCells(cells: string[]): ListedGuest[] {
  const guests: ListedGuest[] = [];
  for (const cell of cells.map(withoutMarks).filter(Boolean)) {
    const last = guests.at(-1);
    const person = readPerson(cell);
    if (last && !person.phone && PLATE.test(cell)) last.vehiclePlate ||= cell;
    else if (last && !person.name) last.phone ||= person.phone;
    else if (last && !last.name) Object.assign(last, person, { phone: last.phone });
    else guests.push(person);
  }
  return guests;
}

/** Folds several texts into one guest: the first `nameParts` are the name. */
function asOneGuest(parts: ListedGuest[], nameParts: number, joint: string): ListedGuest {
  const names = parts.map((part) => part.name);
  return {
    name: names.slice(0, nameParts).join(joint),
    phone: parts.find((part) => part.phone)?.phone ?? "",
    vehiclePlate: parts.find((part) => part.vehiclePlate)?.vehiclePlate ?? "",
    note: parts[0]?.note ?? leftOut(names.slice(nameParts)),
  };
}

/** A spreadsheet row with no header is one guest, whose name may take two columns. */
function readRow(cells: string[]): ListedGuest[] {
  const parts = readCells(cells);
  return [asOneGuest(parts, isOneWord(parts[0]?.name ?? "") ? 2 : 1, " ")];
}

function readSentence(cells: string[], isOnlyLine: boolean): ListedGuest[] {
  const parts = readCells(cells);
  const people = readCells(cells.flatMap((cell) => cell.replace(/^(and|&) /i, "").split(AND)));
  const allFullNames = people.every(({ name }) => !isOneWord(name));
  if (allFullNames || (parts.length > 1 && (isOnlyLine || people.length > 2))) return people;
  if (parts.length < 2) return parts;
  return [
    { ...asOneGuest(parts, 2, ", "), note: "Read as one person. If these are two, add a row." },
  ];
}

function cellsOf(line: string): string[] {
  if (line.includes("\t")) return line.split("\t").map(cleanLine);
  // Separators inside double quotes belong to their cell, as in a saved CSV.
  const cells = withoutMarks(cleanLine(line)).matchAll(/((?:"[^"]*"|[^,;|，、])*)(?:[,;|，、]|$)/g);
  return [...cells].map(([, cell = ""]) => cleanLine(cell.replace(/"/g, "")));
}

/** Reads a guest list as people keep them: in a chat, a note or a spreadsheet's columns. */
export function readGuestList(text: string): GuestList {
  const lines = text
    .replace(/[\u200e\u200f]/g, "")
    .split(/[\r\n\u2028\u2029]+/)
    .filter((line) => /[\p{L}\d]/u.test(withoutMarks(cleanLine(line))));
  const list: GuestList = { guests: [], skipped: [] };
  let columns: Column[] | null = null;
  for (const line of lines) {
    const cells = line.length > LONGEST_LINE ? [] : cellsOf(line);
    const header = readHeader(cells);
    let guests: ListedGuest[] = [];
    if (header) columns = cells.filter(Boolean).length > 1 ? header : null;
    else if (TITLE.test(cleanLine(cells.join(" ").replace(DECORATION, "")))) guests = [];
    else if (columns) guests = [readByHeader(cells, columns)];
    else guests = line.includes("\t") ? readRow(cells) : readSentence(cells, lines.length === 1);
    const named = guests.filter(({ name, phone }) => name || phone);
    if (named.length > 0) list.guests.push(...named);
    else list.skipped.push(cleanLine(line));
  }
  return list;
}

import { posix } from "node:path";
import { format, isDateFormat } from "numfmt";
import { Refusal } from "@/domain/api/refusal";
import { MOST_COLUMNS, notAWorkbook, rowGatherer, type Sheet } from "@/domain/roster/files";
import { type Element, openArchive, type WalkPart } from "./archive";

/*
 * The small xlsx readers drop number formats, so a unit shown as 007 reads 7, and they parse a
 * sheet in one go. A roster needs only each cell's shown text, which takes four kinds of part.
 */

type ShowNumber = (value: number) => string;

interface Book {
  walk: WalkPart;
  texts: string[];
  styles: ShowNumber[];
  gather: ReturnType<typeof rowGatherer>;
}

/** The formats that a workbook names only by number. The rest of those show plain digits. */
const BUILT_IN_DATE = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const BUILT_IN: Record<string, string> = { 2: "0.00", 12: "# ?/?", 13: "# ??/??" };
/** Bounds the work that a crafted list of ranges could ask for. */
const MOST_MERGED_CELLS = 100_000;

const asDigits: ShowNumber = (value) => String(Number(value.toPrecision(15)));
const asDate: ShowNumber = (value) => format("yyyy-mm-dd", value);

function numberStyle(id: string, custom: string | undefined): ShowNumber {
  const code = custom ?? BUILT_IN[id];
  if (code === undefined) return BUILT_IN_DATE.test(id) ? asDate : asDigits;
  if (/general|e[+-]|^@$/i.test(code)) return asDigits;
  // Zeros and letters of a format are part of a unit or phone. Its decimals and thousands are not.
  return (value) => {
    if (isDateFormat(code)) return asDate(value);
    if (Number.isInteger(value) && /[0#][.,][0#]/.test(code)) return asDigits(value);
    return format(code, value, { throws: false });
  };
}

/** A piece of a cell's text. Phonetic guides are not shown. */
const isText = ({ name, parent }: Element): boolean => name === "t" && parent?.name !== "rPh";

const unescaped = (text: string): string =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

/** "C7" is column 2 of row 7. */
function position(reference: string): { column: number; row: number } {
  const [, letters = "", digits = ""] = /^([A-Z]{1,3})(\d+)$/.exec(reference) ?? [];
  if (!letters) throw notAWorkbook();
  const count = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { column: count - 1, row: Number(digits) };
}

/** The paths of the parts that a part refers to, by their ids and by their kinds. */
async function readLinks(walk: WalkPart, part: string): Promise<Map<string, string>> {
  const { dir, base } = posix.parse(part);
  const links = new Map<string, string>();
  await walk(posix.join(dir, "_rels", `${base}.rels`), ({ attributes: { Id, Type, Target } }) => {
    if (!Id || !Type || !Target) return;
    for (const key of [Id, posix.basename(Type)]) links.set(key, posix.resolve(dir, Target));
  });
  return links;
}

async function readSharedTexts(walk: WalkPart, path = ""): Promise<string[]> {
  const texts: string[] = [];
  let text = "";
  await walk(path, (element) => {
    if (isText(element)) text += element.text;
    if (element.name !== "si") return;
    texts.push(unescaped(text));
    text = "";
  });
  return texts;
}

async function readStyles(walk: WalkPart, path = ""): Promise<ShowNumber[]> {
  const codes = new Map<string, string | undefined>();
  const styles: ShowNumber[] = [];
  await walk(path, ({ parent, attributes: { numFmtId = "0", formatCode } }) => {
    if (parent?.name === "numFmts") codes.set(numFmtId, formatCode?.slice(0, 255));
    if (parent?.name === "cellXfs") styles.push(numberStyle(numFmtId, codes.get(numFmtId)));
  });
  return styles;
}

function shownText({ texts, styles }: Book, { attributes }: Element, stored: string): string {
  const { t: type = "n", s: style = "0" } = attributes;
  if (stored === "") return "";
  if (type === "s") return texts[Number(stored)] ?? "";
  if (type === "n") return (styles[Number(style)] ?? asDigits)(Number(stored));
  return unescaped(stored);
}

/** A cell merged down over a household's rows, as a unit often is, belongs to each of them. */
function spreadMerged({ rows }: Sheet, ranges: string[]): void {
  const cellsOf = new Map(rows.map(({ number, cells }) => [number, cells]));
  let spread = 0;
  for (const range of ranges) {
    const [top, bottom] = range.split(":").map(position);
    const text = top && cellsOf.get(top.row)?.[top.column];
    if (!text || !bottom) continue;
    for (let row = top.row + 1; row <= bottom.row && ++spread <= MOST_MERGED_CELLS; row++) {
      const cells = cellsOf.get(row);
      while (cells && cells.length < top.column) cells.push("");
      if (cells) cells[top.column] = text;
    }
  }
}

async function readSheet(book: Book, name: string, path: string): Promise<Sheet> {
  const sheet: Sheet = { name, rows: [] };
  const merged: string[] = [];
  let number = 0;
  let cells: string[] = [];
  let stored = "";
  await book.walk(path, (element) => {
    const { r: reference, ref: range } = element.attributes;
    if (element.name === "v" || isText(element)) stored += element.text;
    else if (element.name === "c") {
      const column = reference ? position(reference).column : cells.length;
      if (column < MOST_COLUMNS) cells[column] = shownText(book, element, stored);
      stored = "";
    } else if (element.name === "row" && element.parent?.name === "sheetData") {
      number = Number(reference) || number + 1;
      book.gather(sheet, { number, cells });
      cells = [];
    } else if (element.name === "mergeCell" && range) merged.push(range);
  });
  spreadMerged(sheet, merged);
  return sheet;
}

async function readSheets(walk: WalkPart): Promise<Sheet[]> {
  const main = (await readLinks(walk, "/")).get("officeDocument") ?? "/xl/workbook.xml";
  const links = await readLinks(walk, main);
  const listed: Element["attributes"][] = [];
  await walk(main, ({ name, attributes }) => {
    if (name === "sheet") listed.push(attributes);
  });
  if (listed.length === 0) throw notAWorkbook();
  const book = {
    walk,
    texts: await readSharedTexts(walk, links.get("sharedStrings")),
    styles: await readStyles(walk, links.get("styles")),
    gather: rowGatherer(),
  };
  const sheets: Sheet[] = [];
  for (const { id = "", name = "", state = "visible" } of listed) {
    const path = links.get(id);
    if (path && state === "visible") sheets.push(await readSheet(book, name.slice(0, 31), path));
  }
  return sheets;
}

/** The sheets of an xlsx file that aren't hidden, with each cell as a spreadsheet shows it. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readSheets(await openArchive(bytes));
  } catch (error) {
    throw error instanceof Refusal ? error : notAWorkbook();
  }
}

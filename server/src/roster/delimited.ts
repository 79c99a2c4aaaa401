import { pipeline } from "node:stream/promises";
import { CsvError, parse } from "csv-parse";
import { knownColumns } from "@/domain/roster/columns";
import {
  MOST_ROWS,
  notUtf8,
  rowGatherer,
  type Sheet,
  tooManyRows,
  unreadable,
} from "@/domain/roster/files";
import { inPieces } from "./pacing";

const SEPARATORS = ["\t", ";", ",", "|"];
/** Excel's own way to name the separator. It shows no row for this line. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(\r\n?|\n)/i;
const SAMPLE_LENGTH = 4096;
const LONGEST_ROW = 100_000;
/** Rows of empty cells aren't people, but reading them takes as long. */
const MOST_RECORDS = 5 * MOST_ROWS;

function decode(bytes: Uint8Array): string {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    // Plain Latin text in UTF-16 is valid UTF-8 too, with a zero beside each letter.
    if (!text.includes("\0")) return text;
  } catch {
    throw notUtf8();
  }
  throw notUtf8();
}

/** The separator that splits the best header out of the first lines, or else the commonest there. */
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const lines = sample.split(/[\r\n]+/);
  const [best] = SEPARATORS.map((separator) => ({
    separator,
    titles: Math.max(1, ...lines.map((line) => knownColumns(line.split(separator)))),
    uses: sample.split(separator).length,
  })).sort((a, b) => b.titles - a.titles || b.uses - a.uses);
  return best?.separator ?? ",";
}

/** A spreadsheet saves every row that was ever formatted, which can be a million empty ones. */
function withoutEmptyTail(text: string, separator: string): string {
  const empty = `${separator}\r\n `;
  let end = text.length;
  while (end > 0 && empty.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

/** Reads CSV, or cells copied from a spreadsheet. */
export async function readDelimited(bytes: Uint8Array): Promise<Sheet> {
  const whole = decode(bytes);
  const text = whole.replace(SEPARATOR_LINE, "");
  const delimiter = SEPARATOR_LINE.exec(whole)?.[1] ?? separatorOf(text);
  const sheet: Sheet = { rows: [] };
  const gather = rowGatherer();
  let number = 0;
  const parser = parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_empty_lines: true,
    max_record_size: LONGEST_ROW,
    on_record: (cells: string[], { records, empty_lines }) => {
      if (records > MOST_RECORDS) throw tooManyRows();
      number = records + empty_lines;
      gather(sheet, { number, cells });
      return null;
    },
  });
  try {
    await pipeline(inPieces(Buffer.from(withoutEmptyTail(text, delimiter))), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${number + 1} never ends. Look there for a quote (") that isn't closed.`);
  }
  return sheet;
}

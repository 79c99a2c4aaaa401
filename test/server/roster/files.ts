import { strToU8, zipSync } from "fflate";
import { WORKBOOK_TYPE } from "@/domain/roster/files";

export const HEADER = "Unit,Name,E-mail,Phone,Role";

export const csv = (...lines: string[]) => ({
  type: "text/csv",
  bytes: Buffer.from(lines.join("\n")),
});

/** A number may have a format: a code, or the number of a built-in one. */
type Cell = string | number | null | { value: number; format: string | number };

interface SheetDraft {
  name?: string;
  rows: Cell[][];
  hidden?: boolean;
  merged?: string;
  /** More XML for the end of the sheet's data. */
  tail?: string;
}

const RELATION = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** A workbook laid out as Excel writes one. */
export function xlsx(...sheets: SheetDraft[]) {
  const texts: string[] = [];
  const formats: (string | number)[] = [0];
  const cellXml = (cell: Cell, at: string) => {
    if (cell === null) return "";
    if (typeof cell === "string") return `<c r="${at}" t="s"><v>${texts.push(cell) - 1}</v></c>`;
    if (typeof cell === "number") return `<c r="${at}"><v>${cell}</v></c>`;
    return `<c r="${at}" s="${formats.push(cell.format) - 1}"><v>${cell.value}</v></c>`;
  };
  const each = <Item>(items: Item[], xml: (item: Item, index: number) => string) =>
    items.map(xml).join("");
  const rowXml = (cells: Cell[], index: number) =>
    `<row r="${index + 1}">${each(cells, (cell, column) => cellXml(cell, `${"ABCDEFGH"[column]}${index + 1}`))}</row>`;
  const link = (id: string, kind: string, target: string) =>
    `<Relationship Id="${id}" Type="${RELATION}/${kind}" Target="${target}"/>`;

  const parts: Record<string, string> = {};
  sheets.forEach(({ rows, merged, tail = "" }, index) => {
    const merges = merged ? `<mergeCells><mergeCell ref="${merged}"/></mergeCells>` : "";
    parts[`xl/worksheets/${index}.xml`] =
      `<worksheet><sheetData>${each(rows, rowXml)}${tail}</sheetData>${merges}</worksheet>`;
  });
  parts["_rels/.rels"] =
    `<Relationships>${link("book", "officeDocument", "xl/workbook.xml")}</Relationships>`;
  parts["xl/_rels/workbook.xml.rels"] = `<Relationships>
    ${link("texts", "sharedStrings", "sharedStrings.xml")}${link("styles", "styles", "/xl/styles.xml")}
    ${each(sheets, (_, index) => link(`sheet${index}`, "worksheet", `worksheets/${index}.xml`))}
  </Relationships>`;
  const listed = each(
    sheets,
    ({ name = "Sheet1", hidden }, index) =>
      `<sheet name="${name}" state="${hidden ? "hidden" : "visible"}" r:id="sheet${index}"/>`,
  );
  parts["xl/workbook.xml"] =
    `<workbook xmlns:r="${RELATION}"><sheets>${listed}</sheets></workbook>`;
  parts["xl/sharedStrings.xml"] = `<sst>${each(texts, (text) => `<si><t>${text}</t></si>`)}</sst>`;
  const codes = each(formats, (code, index) =>
    typeof code === "string" ? `<numFmt numFmtId="${164 + index}" formatCode='${code}'/>` : "",
  );
  const styles = each(
    formats,
    (code, index) => `<xf numFmtId="${typeof code === "string" ? 164 + index : code}"/>`,
  );
  parts["xl/styles.xml"] =
    `<styleSheet><numFmts>${codes}</numFmts><cellXfs>${styles}</cellXfs></styleSheet>`;

  const packed = Object.fromEntries(
    Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]),
  );
  return { type: WORKBOOK_TYPE, bytes: zipSync(packed) };
}

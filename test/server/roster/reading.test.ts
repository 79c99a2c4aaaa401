import fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { UploadedFile } from "@/domain/api/route";
import { WORKBOOK_TYPE } from "@/domain/roster/files";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { csv, HEADER, xlsx } from "./files";

const server = await serverForFile();
const { admin, communityId } = await makeEstate(server);
const preview = (file: UploadedFile) => admin.api.previewRoster({ communityId, file });

const TITLES = HEADER.split(",");
const ROW = "007,José Díaz,jose@example.com,+2348031234567,resident";
const JOSE = {
  unitLabel: "007",
  fullName: "José Díaz",
  email: "jose@example.com",
  phone: "+2348031234567",
  role: "resident",
  outcome: "invite",
};
const split = (separator: string) => [HEADER, ROW].map((line) => line.replaceAll(",", separator));
const withCell = (column: number, text: string) =>
  csv(HEADER, ROW.split(",").with(column, text).join(","));

describe("files as people save them read like a clean one", () => {
  it.each<[string, UploadedFile]>([
    ["a clean file", csv(HEADER, ROW)],
    ["semicolons", csv(...split(";"))],
    ["tabs", csv(...split("\t"))],
    ["a sep= line", csv("sep=;", ...split(";"))],
    ["a byte-order mark and Windows line ends", csv(`\ufeff${HEADER}\r`, `${ROW}\r`, "")],
    [
      "a title with commas over semicolons",
      csv(
        "Residents, by unit, name, e-mail, and so on, as of May, 2027, final, v2, copy",
        "",
        ...split(";"),
      ),
    ],
    [
      "blank rows, a repeated header and a total",
      csv(HEADER, ",,,,", ROW, "", HEADER, "Total,1,,,"),
    ],
    ["a million empty rows at the end", csv(HEADER, ROW, ",,,\n".repeat(1_000_000))],
    [
      "other wording, order and columns",
      csv(
        "Mobile No.,Unit type,EMAIL ADDRESS,Emergency contact name,Resident's Name,Flat #",
        "0803 123 4567,2BHK, Jose@Example.com ,Eva Díaz,José Díaz,007",
      ),
    ],
    [
      "first and last names",
      csv("Surname,First name,Apt,Email,Tel", "Díaz,José,007,jose@example.com,8031234567"),
    ],
    ["the API's own names", csv("unitLabel,fullName,email,phone,role", ROW)],
    ["pasted cells with no header", csv(split("\t")[1]!)],
    [
      "pasted cells with empty ones",
      csv(
        ["Notes", "Unit", "Role", "Name", "Email", "Phone"].join("\t"),
        "\t007\t\tJosé Díaz\tjose@example.com\t08031234567",
      ),
    ],
    ["text in a chat's fence", csv("```csv", HEADER, ROW, "```")],
    [
      "a Markdown table",
      csv(`| ${split(" | ")[0]} |`, "|:--|---|---|--:|:-:|", `| ${split(" | ")[1]} |`),
    ],
    ["a terminal's colours", withCell(1, "\u001b[01;31m\u001b[KJosé\u001b[m\u001b[K Díaz")],
    ["a header sorted to the bottom", csv(ROW, HEADER)],
    ["a unit kept as text by a formula", withCell(0, '="007"')],
    ["an address with a name", withCell(2, "José Díaz <jose@example.com>")],
    ["a phone that lost its plus", withCell(3, "2348031234567")],
    ["a phone that became a decimal", withCell(3, "8031234567.0")],
    ["an owner", withCell(4, "Owner")],
    ["a workbook", xlsx({ rows: [TITLES, ROW.split(",")] })],
    [
      "numbers with formats",
      xlsx({
        rows: [
          TITLES,
          [
            { value: 7, format: "000" },
            "José Díaz",
            "jose@example.com",
            { value: 2348031234567, format: "0.00E+00" },
          ],
        ],
      }),
    ],
    [
      "a cover sheet and a hidden one",
      xlsx(
        { name: "Cover", rows: [["Jacaranda Court"]] },
        { name: "Old", hidden: true, rows: [TITLES, ["1", "Moved Away", "gone@example.com"]] },
        { rows: [["Roster"], [], TITLES, ROW.split(",")] },
      ),
    ],
    [
      "a stray cell in the far corner",
      xlsx({
        rows: [TITLES, ROW.split(",")],
        tail: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
      }),
    ],
  ])("%s", async (_, file) => {
    expect(await preview(file)).toMatchObject({ rows: [JOSE], problems: [] });
  });
});

describe("units", () => {
  const units = async (file: UploadedFile) =>
    (await preview(file)).rows.map(({ unitLabel }) => unitLabel);

  it("join a block to its flat, once", async () => {
    const flats = ["A,101", "B,101", "B,B-102", "1,101", "1,1"].map(
      (flat, at) => `${flat},Person ${at},p${at}@example.com`,
    );
    expect(await units(csv("Block,Flat,Name,Email", ...flats))).toEqual([
      "A-101",
      "B-101",
      "B-102",
      "1-101",
      "1-1",
    ]);
  });

  it("read as the spreadsheet shows them, merged cells too", async () => {
    const cells = [
      12,
      null,
      { value: 7, format: '"B-"00' },
      { value: 1.1, format: 2 },
      { value: 1001, format: "#,##0.00" },
    ];
    const rows = cells.map((unit, at) => [unit, `Person ${at}`, `p${at}@example.com`]);
    expect(await units(xlsx({ rows: [TITLES, ...rows], merged: "A2:A3" }))).toEqual([
      "12",
      "12",
      "B-07",
      "1.10",
      "1001",
    ]);
  });

  it("come from every sheet, with a warning where two sheets share one", async () => {
    const sheet = (name: string) => ({
      name,
      rows: [TITLES, [101, `Person ${name}`, `${name}@example.com`]],
    });
    expect(await preview(xlsx(sheet("East"), sheet("West")))).toMatchObject({
      rows: [
        { sheet: "East", row: 2 },
        { sheet: "West", row: 2 },
      ],
      notes: [expect.stringContaining("Unit 101 is on two sheets")],
    });
  });
});

describe("a problem names its row and its cause", () => {
  it.each<[string, UploadedFile, string]>([
    ['the date "01-Feb"', withCell(0, "01-Feb"), "skipped"],
    [
      'the date "2027-02-01"',
      xlsx({ rows: [TITLES, [{ value: 46419, format: 16 }, "José Díaz", "jose@example.com"]] }),
      "skipped",
    ],
    ['the number "1.00E+02"', withCell(0, "1.00E+02"), "skipped"],
    ["spreadsheet error #REF!", withCell(0, "#REF!"), "skipped"],
    ["needs a unit", withCell(0, ""), "skipped"],
    ["no name", withCell(1, ""), "skipped"],
    ["garbled", withCell(1, "JosÃ© Diaz"), "skipped"],
    ["more cells than the header", withCell(1, "Díaz, José"), "skipped"],
    ['"Chairman" is not a role', withCell(4, "Chairman"), "skipped"],
    [
      '"jose@example" is not an e-mail address',
      csv(HEADER, "007,José Díaz,jose@example"),
      "skipped",
    ],
    ["no e-mail address or phone", csv(HEADER, "007,José Díaz,n/a,-"), "skipped"],
    ["sends no text messages", withCell(2, ""), "skipped"],
    ['shortened the phone to "2.348E+12"', withCell(3, "2.348E+12"), "invite"],
    ['"0803 123" is not a phone number', withCell(3, "0803 123"), "invite"],
    ["If it means 1001", withCell(0, '"1,001"'), "invite"],
    ["is read as +44 7400 123456", withCell(3, "447400123456"), "invite"],
    ["only +234 803 123 4567 is used", withCell(3, "08031234567 / 08051234567"), "invite"],
  ])("%s", async (cause, file, outcome) => {
    expect(await preview(file)).toMatchObject({
      rows: [{ row: 2, outcome }],
      problems: [{ row: 2, message: expect.stringContaining(cause) }],
    });
  });

  it("counts rows as a spreadsheet does", async () => {
    const { problems } = await preview(
      csv("Roster", "", `${HEADER},Notes`, `${ROW},"two\nlines"`, ",,,", ROW),
    );
    expect(problems).toEqual([{ row: 6, message: "This is the same person as in row 4" }]);
  });
});

describe("a file that can't be read is refused with what to do", () => {
  const homes = (count: number) =>
    Array.from({ length: count }, (_, home) => `${home},Person ${home},p${home}@example.com`);
  const padded = xlsx({ rows: [TITLES], tail: " ".repeat(6 * 2 ** 20) });
  const understated = Buffer.from(padded.bytes);
  understated.writeUInt32LE(100, understated.indexOf("PK\x01\x02", 0, "latin1") + 24);

  it.each<[string, UploadedFile, number, string]>([
    [
      "Windows text",
      { type: "text/csv", bytes: Buffer.from(`${HEADER}\n${ROW}`, "latin1") },
      422,
      "CSV UTF-8",
    ],
    ["UTF-16", { type: "text/csv", bytes: Buffer.from(HEADER, "utf16le") }, 422, "CSV UTF-8"],
    ["nothing", csv(" "), 422, "empty"],
    ["only a header", csv(HEADER), 422, "nobody"],
    ["no header", csv("José Díaz,007,jose@example.com"), 422, "No header"],
    [
      "no unit column",
      csv("Name,Email", "José Díaz,jose@example.com"),
      422,
      "no column for the unit",
    ],
    [
      "two people a row",
      csv("Unit,Owner name,Tenant name,Email"),
      422,
      '"Owner name" and "Tenant name"',
    ],
    ["an open quote", csv(HEADER, ROW, '8,"Eva,eva@example.com', ROW), 422, "Row 3"],
    [
      "a cut workbook",
      { type: WORKBOOK_TYPE, bytes: padded.bytes.subarray(0, 500) },
      422,
      "save it again",
    ],
    [
      "a workbook that understates its size",
      { type: WORKBOOK_TYPE, bytes: understated },
      422,
      "save it again",
    ],
    ["10,001 rows", csv(HEADER, ...homes(10_001)), 413, "10,000 rows"],
    ["more than 5 MB", csv("x".repeat(5 * 2 ** 20 + 1)), 413, "5 MB"],
    ["more than 5 MB once unpacked", padded, 413, "5 MB"],
  ])("%s", async (_, file, status, advice) => {
    await expect(preview(file)).rejects.toMatchObject({
      status,
      message: expect.stringContaining(advice),
    });
  });

  it("but 10,000 rows are read", async () => {
    expect((await preview(csv("A title", HEADER, ...homes(10_000)))).rows).toHaveLength(10_000);
  });

  it("and no damage to a file makes the server fail", async () => {
    const files = fc.constantFrom(csv(HEADER, ROW), xlsx({ rows: [TITLES, ROW.split(",")] }));
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(files, damage, async ({ type, bytes: whole }, changes) => {
        const bytes = Buffer.from(whole);
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        expect([200, 413, 422]).toContain(
          await preview({ type, bytes }).then(
            () => 200,
            ({ status }) => status,
          ),
        );
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { asTextCell } from "@/domain/record/spreadsheet";

const FORMULAS = ["=1+1", "+2348031234567", "-cmd", "@SUM(A1)", "＝1+1"];
const VALUES = ["007", "12", "1-2", "3/4", "1E5", "12:30", "3 pm", "Mar 5", "5 June", "(12)", "$5"];
const CONSTANTS = ["TRUE", "#N/A", "'t Hooft"];

test.each([...FORMULAS, ...VALUES, ...CONSTANTS])("%s is marked as text", (text) => {
  expect(asTextCell(text)).toBe(`'${text}`);
});

test.each(["", "B-12", "A-1", "12B", "LND 482 KJ", "May", "Marta 5", "O'Brien", "李 5"])(
  "%j is left as it is",
  (text) => {
    expect(asTextCell(text)).toBe(text);
  },
);

test("no formula can start a cell, even where cells are split at semicolons", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."=+-@;\"' a1") });
  fc.assert(
    fc.property(texts, (text) => {
      const cell = asTextCell(text.trim());
      expect(cell).not.toMatch(/(^|;[\s"]*)[=+\-@]/);
      expect(cell.replaceAll("'", "")).toBe(text.trim().replaceAll("'", ""));
    }),
    { seed: 7, numRuns: 1000 },
  );
});

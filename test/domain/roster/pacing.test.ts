import { expect, test } from "vitest";
import { readRoster } from "@/domain/roster/reading";

test("the search for a header pauses at each row, since wide ones add up to seconds", () => {
  const rows = Array.from({ length: 50 }, (_, at) => ({ number: at + 1, cells: ["Minutes"] }));
  const steps = readRoster([{ rows }], "NG");
  let pauses = 0;
  expect(() => {
    while (!steps.next().done) pauses++;
  }).toThrow("No header was found");
  expect(pauses).toBe(rows.length);
});

import { expect, test } from "vitest";
import { createBurstWatch, createSightings, looksLikeCode } from "@/domain/gate/reading";

test("a QR that stays in view is read once, and again after it has been away", () => {
  const isNew = createSightings();
  const times = [0, 500, 1000, 3000, 5000, 7000, 10_000];
  expect(times.filter((at) => isNew("K7M29XQP", at))).toEqual([0, 10_000]);
});

test("two QRs in view together are each read once", () => {
  const isNew = createSightings();
  expect(["A", "B", "A", "B"].filter((text, frame) => isNew(text, frame * 300))).toEqual([
    "A",
    "B",
  ]);
});

/** Each change is what it adds to the box, and how many milliseconds after the last. */
function scannedFrom(...changes: [added: string, gap: number][]) {
  const watch = createBurstWatch();
  let [text, at] = ["", 0];
  for (const [added, gap] of changes) {
    watch.changed(text, (at += gap));
    text += added;
  }
  return watch.scanned(text);
}
const keys = (text: string, gap: number) => [...text].map((key): [string, number] => [key, gap]);

test("a scanner's keys are told from the search that they follow", () => {
  expect(scannedFrom(...keys("K7M29XQP", 10))).toBe("K7M29XQP");
  expect(scannedFrom(...keys("ana", 200), ["K", 900], ...keys("7M29XQP", 10))).toBe("K7M29XQP");
});

test("typing and pasting are not a scan", () => {
  expect(scannedFrom(...keys("K7M29XQP", 150))).toBeNull();
  expect(scannedFrom(["K7M29XQP", 0])).toBeNull();
});

test("any eight letters and digits are worth verifying", () => {
  expect(["k7m2-9xqp", "OOOO 1111", "K7M2", "ana maria cruz"].filter(looksLikeCode)).toEqual([
    "k7m2-9xqp",
    "OOOO 1111",
  ]);
});

import { expect, it } from "vitest";
import { displayWindow } from "@/domain/common/time";

/** Half past midnight on Tuesday in Lagos, and still Monday in UTC. */
const NOW = new Date("2027-03-01T23:30:00Z");

it.each([
  ["2027-03-02T18:00", "2027-03-02T22:00", "Today, 18:00 – 22:00"],
  ["2027-03-01T23:00", "2027-03-02T03:00", "Yesterday, 23:00 – Today, 03:00"],
  ["2027-03-03T00:00", "2027-03-04T00:00", "Tomorrow, 00:00 – Thu 04 Mar, 00:00"],
  ["2027-12-31T20:00", "2028-01-01T02:00", "Fri 31 Dec, 20:00 – 01 Jan 2028, 02:00"],
  ["2026-03-02T09:00", "2026-03-02T10:00", "02 Mar 2026, 09:00 – 10:00"],
])("%s to %s on the community's clock reads %s", (start, end, text) => {
  expect(displayWindow(`${start}+01:00`, `${end}+01:00`, "Africa/Lagos", NOW)).toBe(text);
});

import { describe, expect, it } from "vitest";
import { DAY, HOUR, later, MINUTE, SECOND } from "@/domain/common/time";
import { displayAge } from "@/domain/inbox/age";
import { destinationOf } from "@/domain/inbox/destination";
import { groupArrivals, groupKey } from "@/domain/inbox/groups";
import type { Notification, NotificationType } from "@/domain/inbox/types";

/** 10:00 in Lagos. */
const AT = "2027-03-01T09:00:00Z";

const note = (type: NotificationType, refId = "r1", id = "n1") =>
  ({ id, type, refId, createdAt: AT }) as Notification;

describe("the inbox's cards", () => {
  it("gather each pass's arrivals where the latest stands, and nothing else", () => {
    const groups = groupArrivals([
      note("check_in", "party", "5"),
      note("check_in", "lunch", "4"),
      note("check_in_undone", "lunch", "3"),
      note("check_in", "party", "2"),
      note("pass_approved", "party", "1"),
    ]);
    expect(groups.map((group) => group.map(({ id }) => id))).toEqual([
      ["5", "2"],
      ["4"],
      ["3"],
      ["1"],
    ]);
  });

  it("keep an arrival that was undone beneath its undo, under a key of its own", () => {
    const groups = groupArrivals([
      note("check_in", "party", "4"),
      note("check_in", "party", "3"),
      note("check_in_undone", "party", "2"),
      note("check_in", "party", "1"),
    ]);
    expect(groups.map((group) => group.map(({ id }) => id))).toEqual([["4", "3"], ["2"], ["1"]]);
    expect(groups.map(groupKey)).toEqual(["3", "2", "1"]);
  });

  it.each([
    [-5 * SECOND, "Just now"],
    [59 * MINUTE, "59 min ago"],
    [13 * HOUR, "Today, 10:00"],
    [14 * HOUR, "Yesterday, 10:00"],
    [2 * DAY, "Mon 01 Mar, 10:00"],
  ])("%i ms on, are dated %s", (age, text) => {
    expect(displayAge(AT, later(AT, age), "Africa/Lagos")).toBe(text);
  });
});

describe("a tap", () => {
  it.each<[NotificationType, number, string]>([
    ["check_in", 0, "/passes/r1"],
    ["pass_request", 0, "/passes/r1"],
    ["regular_approved", 0, "/regulars/r1"],
    ["walk_in", 29, "/requests?segment=walk-ins"],
    ["walk_in", 30, "/passes/r1"],
    ["visit_confirmed", 119, "/?segment=gate"],
    ["visit_confirmed", 120, "/passes/r1"],
    ["membership_request", 0, "/requests?segment=members"],
    ["membership_approved", 0, "/"],
    ["membership_removed", 0, "/communities"],
    ["community_update", 0, "/notifications"],
    ["from_a_newer_server" as NotificationType, 0, "/notifications"],
  ])("on %s after %i minutes opens %s", (type, minutes, path) => {
    expect(destinationOf(note(type), later(AT, minutes * MINUTE))).toBe(path);
  });
});

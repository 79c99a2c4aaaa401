import { expect, test } from "vitest";
import type { AuditAction, EventDetail } from "@/domain/record/actions";
import { eventNote, verificationText } from "@/domain/record/wording";

test.each<[AuditAction, EventDetail, string]>([
  [
    "settings_changed",
    {
      fields: ["timeZone", "requiresPassApproval"],
      requiresPassApproval: true,
      allowsReentry: true,
    },
    "New time zone · Pass approval turned on",
  ],
  ["settings_changed", { fields: ["allowsReentry"], allowsReentry: false }, "Re-entry turned off"],
  ["membership_approved", { role: "admin" }, "As an admin"],
  ["membership_changed", { role: "guard", fields: ["role"] }, "Became a guard"],
  ["membership_changed", { role: "guard", fields: ["unitLabel"] }, "Unit changed"],
  ["regular_edited", { status: "pending" }, "Sent for approval"],
  ["regular_recoded", { status: "pending" }, ""],
  ["update_posted", { recipients: 12 }, "Sent to 12 members"],
  ["record_exported", { view: "events", filters: [] }, "Events"],
  ["record_exported", { view: "inside", filters: ["time"] }, "Who was inside · Filtered by time"],
])("%s with %j reads %j", (action, detail, note) => {
  expect(eventNote({ action, detail, reason: null })).toBe(note);
});

test("a cut record names the export's event that is gone", () => {
  const tampering = { kind: "cut", seq: 40, soundUntil: null } as const;
  expect(verificationText({ checked: 30, total: 30, tampering, nextCursor: null }, "UTC")).toEqual({
    title: "The end of the record was cut off",
    body: expect.stringContaining("Event 40 of the export is gone"),
  });
});

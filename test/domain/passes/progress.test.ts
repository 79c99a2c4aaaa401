import { expect, it } from "vitest";
import { type Progress, progressOf } from "@/domain/passes/progress";
import type { PassStatus, Visitor } from "@/domain/passes/types";

const AT = "2027-03-01T09:00:00Z";
const VISITORS = {
  awaited: { checkedInAt: null, checkedOutAt: null },
  in: { checkedInAt: AT, checkedOutAt: null },
  out: { checkedInAt: AT, checkedOutAt: AT },
};

it.each<[PassStatus, (keyof typeof VISITORS)[], Progress]>([
  ["pending", ["awaited"], "pending"],
  ["approved", ["awaited"], "approved"],
  ["approved", ["out", "in", "awaited"], "approved"],
  ["approved", ["out", "in"], "inside"],
  ["approved", ["out", "out"], "visited"],
  ["expired", ["awaited"], "expired"],
  ["expired", ["in", "awaited"], "visited"],
  ["cancelled", ["in"], "cancelled"],
])("a pass that is %s, with visitors %j, shows as %s", (status, states, progress) => {
  const visitors = states.map((state) => VISITORS[state] as Visitor);
  expect(progressOf({ status, visitors })).toBe(progress);
});

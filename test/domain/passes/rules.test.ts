import fc from "fast-check";
import { expect, test } from "vitest";
import { Refusal } from "@/domain/api/refusal";
import { HOUR, later, MINUTE, toInstant } from "@/domain/common/time";
import {
  approval,
  cancellation,
  type PassAction,
  passActions,
  type PassChanges,
  rejection,
  revision,
  revocation,
} from "@/domain/passes/changes";
import { blankDraft, errandDraft, repeatDraft } from "@/domain/passes/presets";
import { passDraftSchema, repeatedNames } from "@/domain/passes/schemas";
import type { PassRecord } from "@/domain/passes/types";
import { showPass, type Viewer } from "@/domain/passes/view";
import { NOW, samplePass } from "./sample";

const RUNS = { seed: 20270301, numRuns: 3000 };
const at = (offset: number) => toInstant(later(NOW, offset));
const near = (...edges: number[]) =>
  fc
    .tuple(fc.constantFrom(...edges), fc.integer({ min: -1, max: 1 }))
    .map(([edge, by]) => edge + by);
const seldom = <Value>(usual: Value, rare: Value) => fc.constantFrom(usual, usual, usual, rare);

const STAY = {
  id: "stay",
  visitorId: "ana",
  checkedInAt: at(0),
  checkedInBy: "guard",
  checkedInByName: "Gideon",
  checkedOutAt: null,
};
const passes = fc
  .record({
    start: near(-2 * HOUR, -HOUR, 0, HOUR),
    length: fc.constantFrom(MINUTE, HOUR, 720 * HOUR),
    status: fc.constantFrom("pending", "approved", "rejected", "cancelled", "expired"),
    origin: seldom<PassRecord["origin"]>("resident", "walk_in"),
    regularId: seldom(null, "regular"),
    stays: seldom([], [STAY]),
  })
  .map(({ start, length, ...rest }) =>
    samplePass({ ...rest, startAt: at(start), endAt: at(start + length) }),
  );
const viewers = fc.record({
  userId: fc.constantFrom("host", "other"),
  role: fc.constantFrom("resident", "guard", "admin", null),
});

/** The changes that the rules allow, by action. */
function allowed(pass: PassRecord, viewer: Viewer, requiresPassApproval = false) {
  const terms = { country: "NG", requiresPassApproval, now: NOW, newId: () => "new" };
  const attempts: Record<PassAction, () => PassChanges> = {
    edit: () => revision(pass, viewer, { purpose: "Dinner" }, terms),
    cancel: () => cancellation(pass, viewer, NOW),
    approve: () => approval(pass, viewer, pass.version, NOW),
    reject: () => rejection(pass, viewer, "No", NOW),
    revoke: () => revocation(pass, viewer, "No", NOW),
  };
  return Object.entries(attempts).flatMap(([action, attempt]) => {
    try {
      return [{ action, status: attempt().status ?? pass.status }];
    } catch (error) {
      if (error instanceof Refusal) return [];
      throw error;
    }
  });
}

test("a status moves only along these lines, by these people, and never after the end", () => {
  const seen = new Set<string>();
  fc.assert(
    fc.property(passes, viewers, fc.boolean(), (pass, viewer, strict) => {
      for (const { action, status } of allowed(pass, viewer, strict)) {
        seen.add(`${action}: ${pass.status} to ${status}`);
        expect(pass.endAt > at(0)).toBe(true);
        if (action === "edit" || action === "cancel") expect(viewer.userId).toBe("host");
        else expect(viewer.role).toBe("admin");
        if (action === "approve" || action === "reject") expect(pass.origin).toBe("resident");
        if (action !== "edit") continue;
        expect(pass).toMatchObject({ origin: "resident", regularId: null, stays: [] });
        expect(pass.status === "pending" || pass.startAt > at(0)).toBe(true);
        expect(status).toBe(strict ? "pending" : pass.status);
      }
    }),
    RUNS,
  );
  expect([...seen].sort()).toEqual([
    "approve: pending to approved",
    "cancel: approved to cancelled",
    "cancel: pending to cancelled",
    "edit: approved to approved",
    "edit: approved to pending",
    "edit: pending to pending",
    "reject: pending to rejected",
    "revoke: approved to cancelled",
  ]);
});

test("the app offers exactly the actions that the server accepts", () => {
  fc.assert(
    fc.property(passes, viewers, (pass, viewer) => {
      expect(passActions(showPass(pass, viewer, NOW), viewer, NOW)).toEqual(
        allowed(pass, viewer).map(({ action }) => action),
      );
    }),
    RUNS,
  );
});

test("a window is accepted exactly within its limits", () => {
  fc.assert(
    fc.property(
      near(-5 * MINUTE, 0, 9000 * HOUR),
      near(-HOUR, 0, HOUR, 720 * HOUR),
      (start, length) => {
        const draft = {
          ...errandDraft("taxi", NOW),
          startAt: at(start),
          endAt: at(start + length),
        };
        expect(passDraftSchema.isValidSync(draft, { context: { now: NOW } })).toBe(
          start >= -5 * MINUTE && length > 0 && length <= 720 * HOUR,
        );
      },
    ),
    { ...RUNS, numRuns: 600 },
  );
});

test("a delivery, a repeat of any pass and a filled-in new one are all valid at any moment", () => {
  fc.assert(
    fc.property(passes, fc.nat(9000 * HOUR), (pass, offset) => {
      const now = later(NOW, offset);
      const drafts = [
        errandDraft("delivery", now),
        repeatDraft(showPass(pass, { userId: "host", role: "resident" }, now), now),
        { ...blankDraft(now), purpose: "Visit", visitors: [{ name: "Ana" }] },
      ];
      return drafts.every((draft) =>
        passDraftSchema.isValidSync(draft, { context: { now, country: "GB" } }),
      );
    }),
    { ...RUNS, numRuns: 300 },
  );
});

test("a name repeats under any case, spacing, normal form and invisible character", () => {
  const disguises = fc.array(
    fc.constantFrom<(name: string) => string>(
      (name) => name.toUpperCase(),
      (name) => name.normalize("NFD"),
      (name) => ` ${name.replace(" ", "\u00a0\t")}`,
      (name) => `\u200b${name}\u200d`,
    ),
  );
  const names = fc.constantFrom("José Díaz", "Jürgen Straße", "Οδυσσέας Παππάς", "李 小龙");
  fc.assert(
    fc.property(names, disguises, (name, steps) => {
      const disguised = steps.reduce<string>((text, step) => step(text), name);
      expect(repeatedNames([name, "Jose Diaz", disguised])).toEqual([2]);
    }),
    { ...RUNS, numRuns: 300 },
  );
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { toInstant } from "@/domain/common/time";
import { refusedCheckIn } from "@/domain/gate/entry";
import { gateAnswer } from "@/domain/gate/look-up";
import { gateTime } from "@/domain/gate/wording";
import type { PassRecord } from "@/domain/passes/types";

const NOW = new Date("2027-03-01T09:00:00Z");
const GUARD = { userId: "guard", role: "guard" } as const;
const SEEDED = { seed: 2027, numRuns: 2000 };
const at = (offset: number) => toInstant(NOW.getTime() + offset);

/** Times are a few milliseconds from now, so that both edges of the window come up often. */
const situations = fc.record({
  status: fc.constantFrom("pending", "approved", "rejected", "cancelled", "expired"),
  start: fc.integer({ min: -4, max: 2 }),
  length: fc.integer({ min: 1, max: 6 }),
  stay: fc.constantFrom("none", "open", "ended"),
  banned: fc.boolean(),
  allowsReentry: fc.boolean(),
});
type Situation = typeof situations extends fc.Arbitrary<infer Value> ? Value : never;

function passIn({ status, start, length, stay, banned, allowsReentry }: Situation) {
  const checkedOutAt = stay === "ended" ? at(-1) : null;
  return {
    status,
    allowsReentry,
    timeZone: "UTC",
    startAt: at(start),
    endAt: at(start + length),
    guests: [{ id: "ana", name: "Ana" }],
    stays: stay === "none" ? [] : [{ visitorId: "ana", checkedInAt: at(-2), checkedOutAt }],
    bans: banned ? [{ visitorId: "ana" }] : [],
  } as PassRecord;
}

test("the verdict is the first that applies, in order of precedence", () => {
  const property = fc.property(situations, (situation) => {
    const { status, start, length } = situation;
    const applies = {
      cancelled: status === "cancelled",
      rejected: status === "rejected",
      expired: status === "expired" || start + length <= 0,
      pending_approval: status === "pending",
      not_yet_valid: start > 0,
      valid: true,
    };
    const [first] = Object.entries(applies).find(([, holds]) => holds)!;
    expect(gateAnswer(passIn(situation), GUARD, NOW).verdict).toBe(first);
  });
  fc.assert(property, SEEDED);
});

test("the card and the check-in agree on who may enter", () => {
  const property = fc.property(situations, (situation) => {
    const { stay, banned, allowsReentry } = situation;
    const pass = passIn(situation);
    const answer = gateAnswer(pass, GUARD, NOW);
    const unused = stay === "none" || (stay === "ended" && allowsReentry);
    const mayEnter = answer.verdict === "valid" && !banned && unused;

    expect(answer.pass?.visitors[0]?.canEnter).toBe(mayEnter);
    expect(refusedCheckIn(pass, pass.guests, NOW) === null).toBe(mayEnter);
  });
  fc.assert(property, SEEDED);
});

test.each([
  ["2027-03-01T22:59:00Z", "23:59"],
  ["2027-03-01T23:00:00Z", "00:00 tomorrow"],
  ["2027-02-28T17:00:00Z", "18:00 yesterday"],
  ["2027-03-06T07:00:00Z", "08:00 on Sat 6 Mar"],
])("at a gate in Lagos, %s reads as %s", (moment, words) => {
  expect(gateTime(moment, "Africa/Lagos", NOW)).toBe(words);
});

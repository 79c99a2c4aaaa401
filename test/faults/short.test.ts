import { expect, test } from "vitest";
import { MINUTE } from "@/domain/common/time";
import { differences } from "./reckoning";
import { runTrial } from "./trial";

test("the reckoning notices what is lost and what is there twice", () => {
  expect(differences(["a", "b", "c"], ["c", "a", "a"])).toEqual(["extra a", "missing b"]);
});

test(
  "kills, outages and dropped replies lose nothing and repeat nothing",
  { timeout: 6 * MINUTE },
  async () => {
    const outcome = await runTrial({
      kills: 4,
      writes: 800,
      signal: AbortSignal.timeout(5 * MINUTE),
    });

    expect(outcome).toMatchObject({ problems: [], kills: 4, databaseCuts: 2, mailOutages: 1 });
    expect(outcome.writes).toBeGreaterThanOrEqual(800);
    expect(outcome.droppedReplies).toBeGreaterThan(0);
    expect(outcome.mails).toBeGreaterThan(0);
  },
);

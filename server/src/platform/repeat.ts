import { setTimeout as sleep } from "node:timers/promises";

/** Runs `step` again and again, with a pause after each, until the signal or a failure. */
export async function repeat(
  pauseMs: number,
  signal: AbortSignal,
  step: () => Promise<unknown>,
): Promise<void> {
  while (!signal.aborted) {
    await step();
    await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
  }
}

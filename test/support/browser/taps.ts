import type { Page } from "@playwright/test";

/** How many times the page was pressed while `flow` ran. Typing with `fill` presses nothing. */
export async function countTaps(page: Page, flow: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener("pointerdown", () => seen.taps++, { capture: true });
    return seen;
  });
  await flow();
  return counter.evaluate((seen) => seen.taps);
}

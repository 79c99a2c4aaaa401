import type { Page } from "@playwright/test";

/** A screenshot, taken once two in a row agree or it is clear that they never will. */
export async function steadyScreenshot(page: Page): Promise<Buffer> {
  let last = await page.screenshot({ animations: "disabled" });
  for (let tries = 0; tries < 8; tries++) {
    const next = await page.screenshot({ animations: "disabled" });
    if (next.equals(last)) break;
    last = next;
  }
  return last;
}

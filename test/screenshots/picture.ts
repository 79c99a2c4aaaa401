import path from "node:path";
import type { Browser, Page } from "@playwright/test";
import { ROOT } from "@/scripts/release/paths";
import { expect, steadyScreenshot } from "@/test/support/browser";

const STYLE = `
  body { margin: 0 }
  main { display: inline-flex; gap: 24px }
  img { border: 1px solid darkgray; border-radius: 24px }`;

/** A screenshot, once the page shows that text and nothing is focused or pointed at. */
export async function shoot(page: Page, shows: string | RegExp): Promise<Buffer> {
  await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.mouse.move(0, 0);
  await page.evaluate(() => (document.activeElement as HTMLElement | null)?.blur());
  return steadyScreenshot(page);
}

/** Writes the screenshots side by side to docs/images, on a ground that suits light and dark pages. */
export async function savePicture(browser: Browser, name: string, shots: Buffer[]): Promise<void> {
  const page = await browser.newPage();
  const images = shots.map(
    (shot) => `<img src="data:image/png;base64,${shot.toString("base64")}">`,
  );
  await page.setContent(`<style>${STYLE}</style><main>${images.join("")}</main>`);
  await page
    .locator("main")
    .screenshot({ path: path.join(ROOT, "docs/images", `${name}.png`), omitBackground: true });
  await page.close();
}

import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Page } from "@playwright/test";
import { PNG } from "pngjs";

const GAP = 12;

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

/** Saves the pages as they stand, each in light and dark, side by side in one PNG. */
export async function look(pages: Page | Page[], file: string): Promise<void> {
  const shots = [];
  for (const page of [pages].flat()) {
    const wasDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      shots.push(PNG.sync.read(await steadyScreenshot(page)));
    }
    await page.emulateMedia({ colorScheme: wasDark ? "dark" : "light" });
  }

  const sheet = new PNG({
    width: shots.reduce((sum, shot) => sum + shot.width + GAP, -GAP),
    height: Math.max(...shots.map((shot) => shot.height)),
  });
  sheet.data.fill(128);
  let left = 0;
  for (const shot of shots) {
    PNG.bitblt(shot, sheet, 0, 0, shot.width, shot.height, left, 0);
    left += shot.width + GAP;
  }
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, PNG.sync.write(sheet));
}

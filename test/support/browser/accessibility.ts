import { expect, type Page } from "@playwright/test";
import axe from "axe-core";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

export async function expectAccessible(page: Page): Promise<void> {
  // Evaluated, since the page's content policy rightly refuses an added script.
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  // Reduced motion stills the app's own animations. Of the browser's, only a spinner never ends.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ effect, playState }) =>
          playState !== "running" || effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await page.evaluate(
    (runOnly) =>
      (window as unknown as { axe: typeof axe }).axe.run({ runOnly, resultTypes: ["violations"] }),
    WCAG_22_AA,
  );
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect(problems, `WCAG 2.2 AA at ${page.url()}`).toEqual([]);
}

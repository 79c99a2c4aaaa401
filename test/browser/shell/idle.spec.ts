import { expect, test } from "@/test/support/browser";

test("under a screen that a link opened, Home's skeletons keep still", async ({ estate, open }) => {
  const page = await open(estate.resident, "/passes/new", { motion: true });
  await expect(page.getByLabel("Name of visitor 1")).toBeVisible();
  const opacities = await page.getByLabel("Loading").evaluate(async (skeletons) => {
    const seen = new Set<string>();
    for (let frame = 0; frame < 20; frame++) {
      await new Promise(requestAnimationFrame);
      seen.add(getComputedStyle(skeletons).opacity);
    }
    return seen.size;
  });
  expect(opacities).toBe(1);
});

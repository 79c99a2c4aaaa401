import type { Locator, Page } from "@playwright/test";
import { expect, expectAccessible, test } from "@/test/support/browser";
import type { Estate } from "@/test/support/estate";
import { button, tapLiveFeed } from "./steps";

const toast = (page: Page) => page.getByRole("alert").filter({ hasText: "Water off" });

const announce = ({ admin, communityId }: Estate) =>
  admin.api.postUpdate({ communityId, title: "Water off", body: "From ten to noon. ".repeat(20) });

/** The controls in sight that share any of their area with the toast. */
function controlsUnder(shown: Locator): Promise<string[]> {
  return shown.evaluate((note) => {
    const over = note.getBoundingClientRect();
    const front = note.closest("[role=dialog]") ?? document;
    return [...front.querySelectorAll("button, input, [role=tab], [role=radio]")]
      .filter((one) => !note.contains(one) && one.checkVisibility({ opacityProperty: true }))
      .filter((one) => {
        const { left, right, top, bottom } = one.getBoundingClientRect();
        return left < over.right && right > over.left && top < over.bottom && bottom > over.top;
      })
      .map((one) => one.ariaLabel ?? one.textContent);
  });
}

const takesTaps = (control: Locator) =>
  control.evaluate((one) => {
    const { x, y, width, height } = one.getBoundingClientRect();
    return one.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

for (const width of [320, 1280]) {
  test(`at ${width} wide, news covers and moves nothing on the gate's console`, async ({
    estate,
    open,
  }) => {
    const page = await open(estate.guard, "/", { width, height: 568 });
    await tapLiveFeed(page);
    const segments = page.getByRole("tablist", { name: "Home sections" });
    const before = await segments.boundingBox();

    await announce(estate);
    expect(await controlsUnder(toast(page))).toEqual([]);
    expect(await segments.boundingBox()).toEqual(before);
    expect(await takesTaps(page.getByRole("button", { name: /^Profile/ }))).toBe(true);
    await expectAccessible(page);
  });
}

test("over a sheet that fills a small phone, news leaves the sheet's controls clear", async ({
  estate,
  open,
}) => {
  const page = await open(estate.resident, "/communities/new", { width: 320, height: 568 });
  await tapLiveFeed(page);
  await page.getByRole("button", { name: /^Time zone/ }).click();
  await expect(button(page, "Close")).toBeVisible();

  await announce(estate);
  expect(await controlsUnder(page.getByRole("dialog").locator(toast(page)))).toEqual([]);
  await expectAccessible(page);
});

import type { Locator, Page } from "@playwright/test";
import { expect } from "@/test/support/browser";

const MOST_STOPS = 80;

/** Runs in the page. Says what is wrong with the focus, if a sighted user couldn't find it. */
function focusFault(): string | null {
  const focused = document.activeElement;
  // Past the last control, it is with the browser's own.
  if (!focused || focused === document.body) return null;
  const name = focused.ariaLabel ?? focused.textContent.slice(0, 60);

  const { left, top, width, height } = focused.getBoundingClientRect();
  const uncovered = [0.25, 0.5, 0.75].some((part) =>
    focused.contains(document.elementFromPoint(left + width * part, top + height * part)),
  );
  if (!uncovered) return `out of sight: ${name}`;

  const hasCaret = focused.matches("input, textarea");
  const { outlineStyle, outlineWidth } = getComputedStyle(focused);
  const hasRing = outlineStyle !== "none" && parseFloat(outlineWidth) > 0;
  return hasCaret || hasRing ? null : `no ring: ${name}`;
}

/** Someone with a keyboard and no pointer. At each stop, the focus must be there to see. */
export function keysOf(page: Page) {
  const expectFocusSeen = () => expect.poll(() => page.evaluate(focusFault)).toBeNull();

  async function tabTo(target: Locator, key: "Tab" | "Shift+Tab" = "Tab") {
    await expect(target).toBeEnabled();
    for (let stops = 0; stops < MOST_STOPS; stops++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press(key);
      await expectFocusSeen();
    }
    await expect(target).toBeFocused();
  }

  return {
    tabTo,
    async press(target: Locator, key: "Enter" | "Space" = "Enter") {
      await tabTo(target);
      await page.keyboard.press(key);
    },
    async type(target: Locator, text: string) {
      await tabTo(target);
      await page.keyboard.type(text);
    },
    async expectBackOn(target: Locator) {
      await expect(page.getByRole("dialog")).toBeHidden();
      await expect(target).toBeFocused();
      await expectFocusSeen();
    },
  };
}

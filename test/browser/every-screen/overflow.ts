import type { Page } from "@playwright/test";

/** The text and controls that reach past the window's side, outside a strip made to scroll sideways. */
export function overflowing(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function inStrip(element: Element | null): boolean {
      if (!element) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      return (overflowX === "auto" && overflowY === "hidden") || inStrip(element.parentElement);
    }

    const { clientWidth, scrollWidth } = document.documentElement;
    const faults = scrollWidth > clientWidth ? ["the page"] : [];
    for (const element of document.body.querySelectorAll("*")) {
      const hasText = [...element.childNodes].some((node) => node instanceof Text);
      if (!hasText && !element.matches("button, input, textarea, svg, [role]")) continue;
      if (!element.checkVisibility({ visibilityProperty: true }) || inStrip(element)) continue;
      // Words that end in an ellipsis are as wide as they would be without it.
      if (getComputedStyle(element.parentElement!).textOverflow === "ellipsis") continue;
      const { left, right, width } = element.getBoundingClientRect();
      if (width > 0 && (left < -1 || right > clientWidth + 1)) {
        faults.push(element.textContent || element.outerHTML.slice(0, 120));
      }
    }
    return faults;
  });
}

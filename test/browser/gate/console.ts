import type { Page } from "@playwright/test";
import { expect } from "@/test/support/browser";

/** The parts of a guard's open console. */
function consoleOf(page: Page) {
  const card = page.getByRole("group", { name: "Verdict" });
  const box = page.getByRole("searchbox", { name: "Code, name, unit or plate" });
  const button = (name: string | RegExp) => page.getByRole("button", { name, exact: true });
  return {
    page,
    card,
    box,
    button,
    isReady: () => expect(button(/^Inside now: \d/)).toBeVisible(),
    says: (verdict: string) => expect(card.getByRole("heading")).toHaveText(verdict),
    /** As a USB or Bluetooth scanner does it: keys and Enter, to whatever has the focus. */
    scanByKeys: (text: string | undefined) => page.keyboard.type(`${text}\n`),
    async enter(text: string) {
      await box.fill(text);
      await box.press("Enter");
    },
  };
}

export async function readyConsole(opening: Promise<Page>) {
  const gate = consoleOf(await opening);
  await gate.isReady();
  return gate;
}

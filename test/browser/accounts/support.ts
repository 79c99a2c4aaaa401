import type { Page } from "@playwright/test";

export const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

/** What Home says to someone who has no community yet. */
export const emptyHome = (page: Page) => page.getByText("Join or create a community");

export const codeIn = ({ text }: { text: string }) => text.match(/\b\d{6,8}\b/)![0];

/** Fills fields by their labels, and presses Enter in the last. */
export async function enter(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await page.keyboard.press("Enter");
}

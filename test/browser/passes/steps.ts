import type { Page } from "@playwright/test";
import type { Person } from "@/test/support/estate";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

/** Screens beneath the top one stay in the page, hidden. */
export const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const qr = (page: Page) => page.getByRole("img", { name: "QR code of this pass" });

export const passesOf = async (person: Person) => (await person.api.listPasses()).items;

export async function fillOneGuest(page: Page, name = "Ana Cruz") {
  await page.getByLabel("Name of visitor 1").fill(name);
  await page.getByLabel("Purpose").fill("Family lunch");
}

import type { Locator } from "@playwright/test";
import { DAY } from "@/domain/common/time";
import { expect, test } from "@/test/support/browser";
import { button, signInAs } from "./steps";

const boxesOf = (things: Locator) =>
  things.evaluateAll((all) => all.map((one) => JSON.stringify(one.getBoundingClientRect())).sort());

test("on the way in, an error moves no field and the next step keeps the wordmark's place", async ({
  open,
}) => {
  const page = await open(null);
  const wordmark = page.getByText("Gatelight", { exact: true }).filter({ visible: true });
  await expect(button(page, "Use a phone number")).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  const [fields, mark] = [await boxesOf(page.locator("input")), await boxesOf(wordmark)];

  await signInAs(page, { email: "nobody@example.com" });
  await expect(page.getByText("Wrong e-mail address or password")).toBeVisible();
  expect(await boxesOf(page.locator("input"))).toEqual(fields);

  await button(page, "Forgot password?").click();
  await expect(button(page, "Send code")).toBeVisible();
  expect(await boxesOf(wordmark)).toEqual(mark);
});

test("a list that is turned and turned back keeps its search, and leaves no gaps", async ({
  estate,
  server,
  open,
}) => {
  for (const name of ["Ana Li", `Ana ${"Featherstonehaugh ".repeat(3)}`, "Ana Oh", "Ana Wu"]) {
    await estate.makePass({ visitors: [{ name }] });
  }
  await server.clock.advance(DAY);
  const page = await open(estate.resident, "/history");
  const cards = page.getByRole("button").filter({ hasText: "Ana " });
  await page.getByRole("searchbox").fill("Ana");
  await expect(cards).toHaveCount(4);
  await page.evaluate(() => document.fonts.ready);
  const upright = await boxesOf(cards);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => boxesOf(cards)).not.toEqual(upright);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(() => boxesOf(cards)).toEqual(upright);
  await expect(page.getByRole("searchbox")).toHaveValue("Ana");
});

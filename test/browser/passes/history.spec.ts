import type { Page } from "@playwright/test";
import { DAY, HOUR } from "@/domain/common/time";
import { countTaps, expect, expectAccessible, test } from "@/test/support/browser";
import { makeEstate } from "@/test/support/estate";
import { button, fillOneGuest, qr, shown } from "./steps";

const named = (name: string) => ({ visitors: [{ name }] });
const cards = (page: Page) => page.getByRole("button", { name: /Family lunch/ });

async function filterFrom(page: Page, day: string) {
  await page.getByRole("button", { name: "Filters" }).first().click();
  await page.getByRole("tab", { name: "Dates" }).click();
  await page.getByLabel("First day").fill(day);
  await button(page, "Apply").click();
}

test("acceptance check 10: History filtered by a community lists only its passes", async ({
  server,
  estate,
  open,
}) => {
  const other = await makeEstate(server, { name: "Palm Grove" });
  await other.makePass(named("Pia Palm"), await other.addMember(estate.resident, "resident", "7"));
  await estate.makePass(named("Jack Jacaranda"));
  await server.clock.advance(DAY);
  const page = await open(estate.resident, "/history");
  await expect(cards(page)).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("radio", { name: "Palm Grove" }).click();
  await button(page, "Apply").click();
  await expect(cards(page)).toHaveText([/Pia Palm/]);

  await filterFrom(page, "2027-03-02");
  await expect(shown(page, "No past visits")).toBeVisible();
});

test("acceptance check 11: offline, History and passes show from the cache, and Create fails", async ({
  server,
  estate,
  open,
}) => {
  await estate.makePass(named("Paul Past"));
  await server.clock.advance(DAY);
  await estate.makePass(named("Cora Current"));
  const page = await open(estate.resident, "/");
  await page.waitForFunction(() =>
    ["Paul Past", "Cora Current"].every((name) =>
      sessionStorage["gatelight.cache"]?.includes(name),
    ),
  );
  await page.context().setOffline(true);

  await page.getByRole("tab", { name: "History" }).click();
  await expect(cards(page)).toHaveText([/Paul Past/]);
  await expect(shown(page, "Offline")).toBeVisible();

  await filterFrom(page, "2027-03-02");
  await expect(cards(page)).toHaveCount(0);
  await filterFrom(page, "2027-03-01");
  await expect(cards(page)).toHaveText([/Paul Past/]);

  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("button", { name: /Cora Current/ }).click();
  await expect(qr(page)).toBeVisible();

  for (const name of ["Back", "New pass"]) await button(page, name).click();
  await fillOneGuest(page, "Olu Offline");
  await button(page, "Create pass").click();
  await expect(shown(page, "No connection – try again")).toBeVisible();
  await expect(page.getByLabel("Name of visitor 1")).toHaveValue("Olu Offline");
});

test("search finds a pass on a page that isn't loaded, and says No match only when it is so", async ({
  server,
  estate,
  open,
}) => {
  await estate.makePass(named("Ana María Cruz"));
  await server.clock.advance(HOUR);
  await Promise.all(Array.from({ length: 120 }, (_, n) => estate.makePass(named(`Guest ${n}`))));
  await server.clock.advance(DAY);
  const page = await open(estate.admin, "/history");
  await expect(cards(page).first()).toContainText("Rosa Mendes, B-12");

  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await page.route("**/passes/search", (route) => held.then(() => route.continue()));
  const asked = page.waitForRequest("**/passes/search");
  await page.getByRole("searchbox").fill("cruz maria");
  await asked;
  await expect(shown(page, "No match")).toHaveCount(0);
  answer();
  await expect(cards(page)).toHaveText([/Ana María Cruz/]);

  await page.getByRole("searchbox").fill("zebra");
  await expect(shown(page, "No match")).toBeVisible();
});

test("a past pass opens read-only, and becomes a new one in 2 taps", async ({
  server,
  estate,
  open,
}) => {
  const visitors = [{ name: "Luis Díaz", phone: "+2348031234567", vehiclePlate: "AB 123" }];
  await estate.makePass({ visitors });
  await server.clock.advance(DAY);
  const page = await open(estate.resident, "/history");
  await cards(page).click();
  await expect(button(page, "Invite again")).toBeVisible();
  await expect(page.getByRole("button", { name: /Share|Edit|Cancel/ })).toHaveCount(0);
  await button(page, "Back").click();

  const taps = await countTaps(page, async () => {
    for (const name of ["Invite again: Luis Díaz", "Create pass"]) await button(page, name).click();
  });
  expect(taps).toBe(2);
  await expect(qr(page)).toBeVisible();
  const { items } = await estate.resident.api.listPasses({ when: "current" });
  expect(items).toMatchObject([{ purpose: "Family lunch", visitors }]);
});

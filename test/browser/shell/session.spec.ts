import type { Page } from "@playwright/test";
import { MINUTE } from "@/domain/common/time";
import { expect, test } from "@/test/support/browser";
import { makeEstate } from "@/test/support/estate";
import { button, signInAs, tab, tapLiveFeed } from "./steps";

const stored = (page: Page) =>
  page.evaluate(() => JSON.stringify([{ ...sessionStorage }, { ...localStorage }]));

test("one guard signs out, offline, and nothing of them remains for the next", async ({
  server,
  estate,
  open,
}) => {
  const theirs = new RegExp(`Gideon|Jacaranda|Ana María|${estate.guard.id}|${estate.communityId}`);
  await estate.makePass({}, estate.guard);
  const elsewhere = await makeEstate(server, { name: "Palm Grove" });
  const next = await elsewhere.addMember("Nia Night", "guard");
  const page = await open(estate.guard, "/profile");
  await expect.poll(() => stored(page)).toContain("Jacaranda");

  await page.context().setOffline(true);
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await stored(page)).not.toMatch(theirs);
  expect(await stored(page)).not.toContain("accessToken");

  await page.context().setOffline(false);
  await signInAs(page, next);
  await expect(page).toHaveURL("/app/");
  await tab(page, "Notifications").click();
  await expect.poll(() => stored(page)).toContain("Palm Grove");
  expect((await stored(page)) + (await page.content())).not.toMatch(theirs);
});

test("a spent access token is renewed unnoticed", async ({ server, estate, open }) => {
  const page = await open(estate.resident, "/notifications");
  await expect(tab(page, "Notifications, 1")).toBeVisible();
  await server.clock.advance(20 * MINUTE);
  await button(page, "Mark all read").click();
  await expect(tab(page, "Notifications")).toHaveAccessibleName("Notifications");
});

test("an open app signs out when its sign-in is ended elsewhere", async ({ estate, open }) => {
  const page = await open(estate.resident);
  await tapLiveFeed(page);
  await estate.resident.api.requestDeletion();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await stored(page)).not.toContain("Rosa");
});

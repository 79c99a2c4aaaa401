import { invalid, notAllowed } from "@/domain/api/refusal";
import { expect, expectAccessible, type Open, test } from "@/test/support/browser";
import type { Estate } from "@/test/support/estate";
import { button, signInAs, tab } from "./steps";

async function draftUpdate(estate: Estate, open: Open) {
  const page = await open(estate.admin, "/notifications");
  await button(page, "Post update").click();
  await page.getByLabel("Title").fill("Water");
  await page.getByLabel("Message").fill("Off at noon.");
  return page;
}

const postedCount = async ({ resident }: Estate) =>
  (await resident.api.listNotifications()).items.filter(({ title }) => title === "Water").length;

test("offline, a write fails, keeps what was typed and is never sent later", async ({
  estate,
  open,
}) => {
  const page = await draftUpdate(estate, open);
  const banner = page.getByRole("status").filter({ hasText: "Offline" });
  await page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await button(page, "Post").click();
  await expect(page.getByText("No connection – try again")).toBeVisible();

  await page.context().setOffline(false);
  await expect(banner).toBeHidden();
  await expect(page.getByLabel("Message")).toHaveValue("Off at noon.");
  await button(page, "Cancel").click();
  await button(page, "Discard").click();
  await button(page, "Mark all read").click();
  await expect(tab(page, "Notifications")).toHaveAccessibleName("Notifications");
  expect(await postedCount(estate)).toBe(0);
});

test("trying again after a lost reply does nothing twice", async ({ estate, open }) => {
  const page = await draftUpdate(estate, open);
  await page.route(
    "**/updates",
    (route) => route.fetch().then(() => route.abort("connectionreset")),
    { times: 1 },
  );
  await button(page, "Post").click();
  await expect.poll(() => postedCount(estate)).toBe(1);
  await button(page, "Post").click();
  await expect(page).toHaveURL("/app/notifications");
  expect(await postedCount(estate)).toBe(1);
});

test('a 422 shows at its field, and a 403 as "not allowed"', async ({ estate, open }) => {
  const page = await draftUpdate(estate, open);
  const refusals = [invalid({ title: "That title is taken" }), notAllowed()];
  await page.route("**/updates", (route) => {
    const refusal = refusals.shift()!;
    return route.fulfill({ status: refusal.status, json: refusal.toBody() });
  });
  await button(page, "Post").click();
  await expect(page.getByLabel("Title")).toHaveAccessibleDescription(/That title is taken/);
  await expect(page.getByLabel("Title")).toBeFocused();
  await page.getByLabel("Title").fill("Water again");
  await button(page, "Post").click();
  await expect(page.getByRole("alert")).toContainText("not allowed");
});

test("a read that is refused names the cause, and offers the way back and no retry", async ({
  estate,
  open,
}) => {
  const page = await open(estate.resident);
  const causes = {
    [`/communities/${estate.communityId}/members`]: "You are not allowed to see this",
    [`/passes/${estate.admin.id}`]: "That pass was not found",
  };
  for (const [path, cause] of Object.entries(causes)) {
    await page.goto(`/app${path}`);
    await expect(page.getByText(cause)).toBeVisible();
    await expect(button(page, "Try again").or(page.getByRole("searchbox"))).toHaveCount(0);
    await button(page, "Go back").click();
    await expect(tab(page, "Home")).toBeVisible();
  }
});

test("leaving a form with changes asks first, by the browser's reload and Back too", async ({
  estate,
  open,
}) => {
  const page = await draftUpdate(estate, open);
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(page.getByLabel("Title")).toHaveValue("Water");

  const asking = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asking).dismiss();

  await page.evaluate(() => history.back());
  await button(page, "Discard").click();
  await expect(button(page, "Post update")).toBeVisible();
  await expect(page).toHaveURL("/app/notifications");
});

test("with the server away, a restarted app shows what it saved, then recovers by itself", async ({
  estate,
  open,
}) => {
  const page = await open(estate.resident, "/notifications");
  await page.waitForFunction(() =>
    sessionStorage.getItem("gatelight.cache")?.includes("membership_approved"),
  );
  const isApi = ({ pathname }: URL) => !pathname.startsWith("/app");
  await page.route(isApi, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByRole("img", { name: "Unread" })).toBeVisible();

  await page.unroute(isApi);
  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
});

test("a screen that crashes offers a way back", async ({ estate, open, problems }) => {
  const pass = await estate.makePass();
  const page = await open(estate.resident);
  await page.route(
    ({ pathname }) => pathname === `/passes/${pass.id}`,
    (route) => route.fulfill({ json: { ...pass, visitors: null } }),
  );
  await page.goto(`/app/passes/${pass.id}`);
  await expect(page.getByText("This screen stopped working")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Go back").click();
  await expect(tab(page, "Home")).toBeVisible();
  expect(problems.splice(0).join()).toContain("TypeError");
});

test("the signed-in part loads on a second try if its download fails", async ({
  estate,
  open,
  problems,
}) => {
  const page = await open(null);
  await page.route(/SignedIn-.*\.js/, (route) => route.abort("internetdisconnected"), { times: 1 });
  await signInAs(page, estate.resident);
  await button(page, "Try again").click();
  await expect(tab(page, "Home")).toBeVisible();
  expect(problems).toEqual([]);
});

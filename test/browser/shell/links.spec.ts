import { expect, expectAccessible, test } from "@/test/support/browser";
import { PASSWORD, signUp } from "@/test/support/estate";
import { button, signInAs, tab } from "./steps";

test("a link waits through a reload and sign-in, and Back then leads Home", async ({
  estate,
  open,
}) => {
  const pass = await estate.makePass();
  const page = await open(null, `/passes/${pass.id}`);
  await expect(page).toHaveURL("/app/sign-in");
  await expect(page).toHaveTitle("Sign in · Gatelight");
  await page.reload();
  await signInAs(page, estate.resident);
  await expect(page).toHaveURL(`/app/passes/${pass.id}`);

  await page.reload();
  await button(page, "Back").click();
  await expect(tab(page, "Home")).toHaveAttribute("aria-selected", "true");
  await expect(page).toHaveURL("/app/");
  await expect(page).toHaveTitle("Home · Gatelight");
});

test("a link waits through profile setup", async ({ server, estate, open }) => {
  const account = { email: "nia@example.com", password: PASSWORD };
  await server.client().signUp(account);
  const link = `/join?code=${estate.community.inviteCode}`;
  const page = await open(null, link);
  await signInAs(page, account);
  await page.getByLabel("Full name").fill("Nia Newcomer");
  await button(page, "Continue").click();
  await expect(page).toHaveURL(`/app${link}`);
});

test("sign-in says that an invitation waits, and only then", async ({ open }) => {
  const notice = "Your invitation opens next";
  for (const link of ["/join?code=KHZGDFMP", "/invitation#secret"]) {
    const page = await open(null, link);
    await expect(page.getByText(notice)).toBeVisible();
    await expectAccessible(page);
    await button(page, "Sign up").click();
    await expect(button(page, "Create account")).toBeVisible();
  }

  const page = await open(null, "/settings");
  await expect(button(page, "Sign up")).toBeVisible();
  await expect(page.getByText(notice)).toBeHidden();
});

test("a link outlives a stored sign-in that has ended", async ({ server, estate, open }) => {
  const page = await open(estate.resident);
  await page.waitForFunction(() => sessionStorage.getItem("gatelight.cache")?.includes("Rosa"));
  await page.goto("/health");
  await server.query("delete from sign_ins where user_id = $1", [estate.resident.id]);
  await page.goto("/app/settings");
  await signInAs(page, estate.resident);
  await expect(page).toHaveURL("/app/settings");
});

test("an address that names no screen opens Home", async ({ estate, open }) => {
  const page = await open(estate.resident, "/no/such/screen");
  await expect(tab(page, "Home")).toHaveAttribute("aria-selected", "true");
  await expect(page).toHaveURL("/app/");
});

test("Home follows a membership from none, through waiting, to its role", async ({
  server,
  estate,
  open,
}) => {
  const person = await signUp(server, "Nia Newcomer");
  const page = await open(person);
  await expect(page.getByText("Join or create a community")).toBeVisible();
  await expectAccessible(page);

  const { id } = await person.api.joinCommunity({ inviteCode: estate.community.inviteCode });
  await expect(page.getByText("The admins have your request")).toBeVisible();
  await expectAccessible(page);

  await estate.admin.api.approveMembership({ membershipId: id, role: "admin" });
  const segments = page.getByRole("tablist", { name: "Home sections" }).getByRole("tab");
  await expect(segments).toHaveText(["Overview", "Passes", "Regulars", "Gate"]);

  await segments.nth(2).press("Enter");
  await expect(page).toHaveURL("/app/?segment=regulars");
  await page.reload();
  await tab(page, "Notifications").click();
  await expect(page.getByText("Regulars", { exact: true }).first()).toBeHidden();
  await tab(page, "Home").click();
  await expect(segments.nth(2)).toHaveAttribute("aria-selected", "true");
});

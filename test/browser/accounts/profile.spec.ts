import { readFile } from "node:fs/promises";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { PASSWORD, signUp } from "@/test/support/estate";
import { button, codeIn, emptyHome, enter, field } from "./support";

test("acceptance check 12: confirming Delete my data signs out and records the request", async ({
  server,
  estate,
  open,
}) => {
  const { id, email } = estate.resident;
  const requestedAt = async () =>
    (await server.query("select deletion_requested_at as at from users where id = $1", [id]))[0].at;
  const page = await open(estate.resident, "/profile");
  await button(page, "Delete my data").click();
  await expect(page.getByRole("dialog", { name: "Delete your data?" })).toBeVisible();
  await expectAccessible(page);
  expect(await requestedAt()).toBeNull();

  const refused: string[] = [];
  page.on("response", (response) => {
    if (response.status() === 401 && response.url().includes("/auth/"))
      refused.push(response.url());
  });
  await button(page, "Delete").click();
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await requestedAt()).toBeInstanceOf(Date);

  await enter(page, { "E-mail": email, Password: PASSWORD });
  await expect(button(page, "Keep my account")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await button(page, "Keep my account").click();
  await expect(emptyHome(page)).toBeVisible();
  expect(await requestedAt()).toBeNull();
  expect(refused).toEqual([]);
});

test("a last admin is offered a handover before deleting", async ({ estate, open }) => {
  const page = await open(estate.admin, "/profile");
  await button(page, "Delete my data").click();
  await button(page, "Choose another admin").click();
  await expect(page).toHaveURL(`/app/communities/${estate.communityId}/members`);
});

test("an edited profile shows at once, and is in the download", async ({ server, open }) => {
  const page = await open(await signUp(server, "Rosa Mendes"), "/profile");
  await button(page, "Edit profile").click();
  await page.getByRole("textbox", { name: "Phone" }).fill("07400 123456");
  await page.getByRole("textbox", { name: "City" }).fill("Leeds");
  await button(page, "Save").click();
  await expect(page.getByText("+44 7400 123456", { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Settings/).click();
  const downloading = page.waitForEvent("download");
  await button(page, /^Download my data/).click();
  const { user } = JSON.parse(await readFile(await (await downloading).path(), "utf8"));
  expect(user).toMatchObject({ phone: "+447400123456", address: { city: "Leeds" } });
});

test("Settings adds a phone, signs a device out, and changes password and theme", async ({
  server,
  open,
  mailbox,
}) => {
  const rosa = await signUp(server, "Rosa Mendes");
  const elsewhere = await open(rosa, "/");
  await expect(emptyHome(elsewhere)).toBeVisible();
  const page = await open(rosa, "/settings");

  await button(page, /^Sign-in phone/).click();
  await enter(page, { "Phone number": "07400 123456", Password: PASSWORD });
  await field(page, "Code").fill(codeIn(await mailbox.waitForSms("+447400123456")));
  await expect(button(page, /^Sign-in phone \+44 7400 123456/)).toBeVisible();

  await button(page, "Signed-in devices").click();
  await expect(button(page, "Sign out")).toHaveCount(2);
  await expectAccessible(page);
  await button(page, "Sign out").first().click();
  await expect(button(elsewhere, "Sign in")).toBeVisible();
  await button(page, "Back").click();

  const password = "amber kettle on the porch";
  await button(page, "Change password").click();
  await enter(page, { "Current password": PASSWORD, "New password": password });
  await page.getByRole("radio", { name: "Dark" }).click();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  expect((await server.client().signIn({ email: rosa.email, password })).user.id).toBe(rosa.id);
});

import { expect, expectAccessible, test } from "@/test/support/browser";
import { makeEstate, signUp } from "@/test/support/estate";

test("an admin's count leads to what waits, also in their other community", async ({
  server,
  estate,
  open,
}) => {
  const newcomer = await signUp(server, "Kofi Mensah");
  await newcomer.api.joinCommunity({ inviteCode: estate.community.inviteCode, unitLabel: "7" });
  const other = await makeEstate(server, { name: "Palm Grove", requiresPassApproval: true });
  await other.addMember(estate.admin, "admin");
  await other.makePass();

  const admin = await open(estate.admin, "/");
  await expect(admin.getByRole("tab", { name: "Requests, 2" })).toBeVisible();
  await admin.getByRole("button", { name: /Pending approvals/ }).click();
  await expect(admin.getByRole("group", { name: "Kofi Mensah" })).toBeVisible();
  await expectAccessible(admin);

  await admin.getByRole("button", { name: "1 waiting in Palm Grove" }).click();
  await admin.getByRole("button", { name: /^Approve/ }).click();
  await expect(admin.getByRole("tab", { name: "Requests, 1" })).toBeVisible();
  await expect(admin.getByRole("tab", { name: "Passes", selected: true })).toBeVisible();
});

test("a resident chooses in Settings what reaches them by e-mail", async ({ estate, open }) => {
  const page = await open(estate.resident, "/settings");
  await page.getByRole("switch", { name: /Arrivals/ }).click();
  await expect(page.getByRole("switch", { name: /Arrivals/ })).toBeChecked();
  await expect(page.getByRole("switch", { name: /Pending approvals/ })).toBeHidden();
  await expect
    .poll(async () => (await estate.resident.api.getMailChoices()).kinds)
    .toContain("arrivals");
});

import { displayCode } from "@/domain/common/codes";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { signUp } from "@/test/support/estate";

const CODE = /^[2-9A-Z]{4}-[2-9A-Z]{4}$/;

test("acceptance check 2: an approved member sees it and is notified", async ({ server, open }) => {
  const admin = await open(await signUp(server, "Amara Okafor"), "/communities");
  await expect(
    admin.getByText("Join or create a community").filter({ visible: true }),
  ).toBeVisible();
  await admin.getByRole("button", { name: "Create community" }).click();
  await admin.getByLabel("Name").fill("Palm Grove");
  await admin.getByLabel("Address").fill("3 Ring Road, Accra");
  await admin.getByRole("button", { name: "Time zone: Africa/Lagos" }).click();
  await admin.getByRole("searchbox").fill("ghana");
  await admin.getByRole("radio", { name: "Africa/Accra" }).click();
  await admin.getByRole("button", { name: "Create", exact: true }).click();
  const code = await admin.getByText(CODE).innerText();
  await expectAccessible(admin);

  const member = await open(await signUp(server, "Nia Adeyemi"), `/join?code=${code}`);
  await member.getByLabel("Unit", { exact: true }).fill("A-7");
  await member.getByRole("button", { name: "Join", exact: true }).click();
  await expect(member.getByText("Request sent")).toBeVisible();
  await member.goto("/app/communities");
  const membership = member.getByRole("button", { name: /Palm Grove.*Unit A-7/ });
  await expect(membership).toContainText("Pending");

  await admin.getByRole("button", { name: "Requests to join" }).click();
  await admin
    .getByRole("group", { name: "Nia Adeyemi" })
    .getByRole("button", { name: "Approve" })
    .click();
  await admin.getByRole("dialog").getByRole("button", { name: "Approve" }).click();

  await expect(membership).toContainText("Approved");
  await member.goto("/app/notifications");
  await expect(
    member.getByText("You have joined Palm Grove as a resident, unit A-7."),
  ).toBeVisible();
});

test("an admin decides many requests at once", async ({ server, estate, open }) => {
  const { admin, community, communityId } = estate;
  for (const name of ["Nia Adeyemi", "Tom Reed", "Lena Park"]) {
    await (await signUp(server, name)).api.joinCommunity({ inviteCode: community.inviteCode });
  }
  const page = await open(admin, "/requests?segment=members");
  await page.getByRole("checkbox", { name: "Select all" }).click();
  await page.getByRole("checkbox", { name: "Select Tom Reed" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Approve 2" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Approve" }).click();
  await page
    .getByRole("group", { name: "Tom Reed" })
    .getByRole("button", { name: "Reject" })
    .click();
  await page.getByRole("dialog").getByRole("button", { name: "Reject" }).click();
  await expect(page.getByText("No requests to join")).toBeVisible();
  expect(await admin.api.countMembers({ communityId })).toMatchObject({ resident: 3, pending: 0 });
});

test("an admin changes and removes a member, but can't leave as the last admin", async ({
  estate,
  open,
}) => {
  const page = await open(estate.admin, `/communities/${estate.communityId}`);
  await page.getByRole("button", { name: /^Members/ }).click();
  await page.getByRole("searchbox").fill("b12");
  await expect(page.getByRole("button", { name: "Gideon Bello" })).toBeHidden();
  await page.getByRole("button", { name: "Rosa Mendes" }).click();
  await page.getByRole("radio", { name: "Guard" }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: /Rosa Mendes.*Guard/ }).click();
  await page.getByRole("button", { name: "Remove member" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(page.getByText("No match")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Leave community" }).click();
  await page.getByRole("button", { name: "Leave", exact: true }).click();
  await expect(page.getByRole("dialog")).toContainText("Make another member admin first");
});

test("an admin replaces and shares the invite code, and saves a setting", async ({
  server,
  estate,
  open,
}) => {
  const { admin, communityId } = estate;
  const current = async () => (await admin.api.listMyMemberships()).items[0]!.community;
  const page = await open(admin, `/communities/${communityId}`);
  await page.getByRole("button", { name: "Replace code" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Replace" }).click();
  await expect(page.getByText(CODE)).not.toHaveText(displayCode(estate.community.inviteCode!));
  await page.getByRole("button", { name: "Share" }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${server.url}/app/join?code=${(await current()).inviteCode}`);

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: "Passes need approval" }).click();
  await admin.api.updateCommunity({ communityId, name: "Renamed Elsewhere" });
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Save", exact: true })).toBeHidden();
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue("Renamed Elsewhere");
  expect(await current()).toMatchObject({ name: "Renamed Elsewhere", requiresPassApproval: true });
});

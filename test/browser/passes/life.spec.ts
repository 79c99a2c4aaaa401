import { HOUR } from "@/domain/common/time";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { makeEstate } from "@/test/support/estate";
import { button, fillOneGuest, passesOf, qr, shown } from "./steps";

const STRICT = { requiresPassApproval: true };

test("acceptance check 5: where approval is required, a pass is pending and the admin is told", async ({
  server,
  open,
}) => {
  const { admin, resident } = await makeEstate(server, STRICT);
  const desk = await open(admin, "/notifications");
  const page = await open(resident, "/passes/new");
  await fillOneGuest(page);
  await button(page, "Create pass").click();
  await expect(shown(page, "Pending")).toBeVisible();

  await desk
    .getByRole("button", { name: /Pass needs approval/ })
    .first()
    .click();
  expect((await admin.api.listNotifications()).items[0]).toMatchObject({ type: "pass_request" });
  await button(desk, "Approve").click();
  await expect(shown(page, "Approved").first()).toBeVisible();
});

test("acceptance check 6: the resident sees a rejection with its reason", async ({
  server,
  open,
}) => {
  const estate = await makeEstate(server, STRICT);
  const page = await open(estate.resident, `/passes/${(await estate.makePass()).id}`);
  const desk = await open(estate.admin, "/requests?segment=passes");
  await button(desk, "Reject").click();
  await expect(button(desk, "Reject pass")).toBeDisabled();
  await desk.getByLabel("Reason").fill("No parking");
  await expectAccessible(desk);
  await button(desk, "Reject pass").click();

  await expect(shown(desk, "No passes to approve")).toBeVisible();
  await expect(shown(page, "Rejected").first()).toBeVisible();
  await expect(shown(page, "No parking")).toBeVisible();
  await expect(qr(page)).toHaveCount(0);
});

test("the host edits a pass before its start, and cancels it", async ({ server, estate, open }) => {
  const visitors = [{ name: "Ana Cruz" }, { name: "Luis Díaz", vehiclePlate: "AB 123" }];
  const pass = await estate.makePass({ visitors, startAt: server.clock.in(HOUR) });
  const page = await open(estate.resident, `/passes/${pass.id}`);
  for (const name of ["Edit", "Remove visitor 1", "Dinner", "Save changes"])
    await button(page, name).click();
  await expect(page.getByRole("heading", { name: "Luis Díaz", exact: true })).toBeVisible();

  await button(page, "Cancel pass").click();
  await page.getByRole("dialog").getByRole("button", { name: "Cancel pass" }).click();
  await expect(page.getByRole("listitem")).toHaveText([
    /Created/,
    /Edited/,
    /Cancelled.*Rosa Mendes/,
  ]);
  expect(await passesOf(estate.resident)).toMatchObject([
    { status: "cancelled", purpose: "Dinner", startAt: pass.startAt, visitors: [visitors[1]] },
  ]);
});

test("an admin revokes an approved pass with a reason", async ({ estate, open }) => {
  const desk = await open(estate.admin, `/passes/${(await estate.makePass()).id}`);
  await button(desk, "Revoke").click();
  await desk.getByLabel("Reason").fill("Road works");
  await desk.keyboard.press("Enter");
  await expect(shown(desk, "Why it was revoked")).toBeVisible();
  expect(await passesOf(estate.resident)).toMatchObject([
    { status: "cancelled", rejectReason: "Road works" },
  ]);
});

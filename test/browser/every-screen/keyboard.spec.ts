import type { Page } from "@playwright/test";
import { expect, test } from "@/test/support/browser";
import { makeEstate, PASSWORD } from "@/test/support/estate";
import { button, field } from "../accounts/support";
import { readyConsole } from "../gate/console";
import { keysOf } from "./keys";

const tab = (page: Page, name: string) => page.getByRole("tab", { name });

test("by keyboard, a resident signs in, makes a pass and shares it", async ({ estate, open }) => {
  const page = await open(null);
  const keys = keysOf(page);
  await keys.type(field(page, "E-mail"), estate.resident.email);
  await keys.type(field(page, "Password"), `${PASSWORD}\n`);

  await keys.press(button(page, "New pass"));
  await keys.type(field(page, "Name of visitor 1"), "Ada Obi");
  await keys.press(page.getByRole("radio", { name: "Service" }), "Space");
  await keys.type(field(page, "Purpose"), "Boiler check");
  await keys.press(button(page, "Create pass"));

  await keys.press(button(page, "Share"));
  const [pass] = (await estate.resident.api.listPasses({ when: "current" })).items;
  expect(pass).toMatchObject({ visitType: "service", purpose: "Boiler check" });
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(pass!.link);

  await keys.press(button(page, "As picture"));
  await keys.tabTo(button(page, "Share picture"));
  await page.keyboard.press("Escape");
  await keys.expectBackOn(button(page, "As picture"));
});

test("the focus never hides behind the tab bar or the add button", async ({ estate, open }) => {
  for (const letter of "ABCDEFGH") await estate.makePass({ visitors: [{ name: `Al ${letter}` }] });
  const page = await open(estate.resident, "/", { width: 320, height: 568 });
  await expect(button(page, /^Al /).first()).toBeVisible();
  await keysOf(page).tabTo(button(page, "New pass"));

  const desk = await open(estate.admin, "/", { width: 320, height: 480 });
  await keysOf(desk).tabTo(button(desk, "Community"));
});

test("Tab goes through a long list in the order shown, also after news", async ({
  estate,
  open,
}) => {
  const { admin, communityId, resident } = estate;
  const post = (number: number) =>
    admin.api.postUpdate({ communityId, title: `Notice ${number}`, body: "Water is off." });
  for (let number = 10; number < 40; number++) await post(number);
  const page = await open(resident, "/notifications");
  const card = (number: number) => button(page, new RegExp(`Notice ${number}`));
  await expect(card(39)).toBeVisible();
  await post(40);
  await button(page, "Dismiss").click();

  await card(40).focus();
  for (let number = 39; number >= 10; number--) {
    await expect(card(number)).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(card(number)).toBeFocused();
  }
});

test("a click beside a dialog closes it and gives the focus back", async ({ estate, open }) => {
  const page = await open(estate.resident);
  const keys = keysOf(page);
  await keys.press(button(page, "Delivery"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.mouse.click(5, 5);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(button(page, "Delivery")).toBeFocused();
});

test("by keyboard, a guard verifies a code and checks the visitor in", async ({ estate, open }) => {
  const { id: passId, code } = await estate.makePass();
  const gate = await readyConsole(open(estate.guard));
  const keys = keysOf(gate.page);

  await keys.type(gate.box, `${code}\n`);
  await gate.says("Valid");
  await keys.tabTo(gate.button("Check in"), "Shift+Tab");
  await gate.page.keyboard.press("Enter");
  await keys.tabTo(gate.button(/^Undo/));
  const { visitors } = await estate.resident.api.getPass({ passId });
  expect(visitors[0]!.checkedInAt).not.toBeNull();
});

test("by keyboard, an admin thinks better of a rejection and approves", async ({
  server,
  open,
}) => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const { id: passId } = await estate.makePass();
  const page = await open(estate.admin, "/", { width: 1280, height: 800 });
  const keys = keysOf(page);

  await keys.press(button(page, "Pending approvals: 1"));
  await keys.press(button(page, "Reject"));
  await expect(field(page, "Reason")).toBeFocused();
  await keys.tabTo(button(page, "Cancel"));
  await page.keyboard.press("Tab");
  await expect(field(page, "Reason")).toBeFocused();
  await page.keyboard.press("Shift+Tab");
  await expect(button(page, "Cancel")).toBeFocused();
  await page.keyboard.press("Escape");
  await keys.expectBackOn(button(page, "Reject"));

  await keys.press(button(page, "Approve"), "Space");
  await expect(page.getByText("No passes to approve")).toBeVisible();
  expect((await estate.resident.api.getPass({ passId })).status).toBe("approved");
});

test("by keyboard, a resident answers a walk-in", async ({ estate, open }) => {
  const { communityId, guard, resident } = estate;
  const { id: passId } = await guard.api.createWalkIn({
    communityId,
    hostUserId: resident.id,
    visitorName: "Tunde Bakare",
    purpose: "Delivery",
  });
  const page = await open(resident);
  const keys = keysOf(page);

  await keys.press(tab(page, "Requests, 1"));
  await keys.press(button(page, "Confirm"));
  await expect(page.getByText("Nobody is waiting")).toBeVisible();
  expect((await resident.api.getPass({ passId })).status).toBe("approved");
});

test("by keyboard, a resident filters History", async ({ server, estate, open }) => {
  const { resident } = estate;
  const harbour = await makeEstate(server, { name: "Harbour View" });
  await harbour.addMember(resident, "resident", "704");
  for (const { id: passId } of [
    await estate.makePass({ purpose: "Family lunch" }),
    await harbour.makePass({ purpose: "Sailing trip" }, resident),
  ]) {
    await resident.api.cancelPass({ passId });
  }
  const page = await open(resident);
  const keys = keysOf(page);

  await keys.press(tab(page, "History"), "Space");
  await expect(page.getByText("Family lunch")).toBeVisible();
  await keys.press(button(page, "Filters"));
  await keys.press(page.getByRole("radio", { name: "Harbour View" }), "Space");
  await keys.press(button(page, "Apply"));
  await keys.expectBackOn(button(page, "Filters, on"));
  await expect(page.getByText("Family lunch")).toBeHidden();
  await expect(page.getByText("Sailing trip")).toBeVisible();
});

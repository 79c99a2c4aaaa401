import { button, tab, tapLiveFeed } from "@/test/browser/shell/steps";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { makeEstate, signUp } from "@/test/support/estate";

test("a check-in reaches the host's open app, and arrivals on one pass share a card", async ({
  estate,
  open,
}) => {
  const pass = await estate.makePass({ visitors: [{ name: "Ana Cruz" }, { name: "Bola Ade" }] });
  const checkIn = (index: number) =>
    estate.guard.api.checkIn({ passId: pass.id, visitorId: pass.visitors[index]!.id });
  await estate.resident.api.markAllRead();
  const host = await open(estate.resident, "/notifications");
  await tapLiveFeed(host);

  await checkIn(0);
  await expect(host.getByRole("alert")).toContainText("Ana Cruz has arrived");
  await expect(tab(host, "Notifications, 1")).toBeVisible();

  await checkIn(1);
  const card = host.getByRole("button", { name: /2 arrivals/ });
  await expect(card).toContainText(/Bola Ade has arrived\s+Ana Cruz has arrived/);
  await expect(card.getByRole("img", { name: "Unread" })).toBeVisible();
  await expectAccessible(host);

  await card.click();
  await expect(host).toHaveURL(`/app/passes/${pass.id}`);
  await button(host, "Back").press("Enter");
  await expect(tab(host, "Notifications")).toHaveAccessibleName("Notifications");
  await expect(card.getByRole("img", { name: "Unread" })).toBeHidden();
});

test("an app that was cut off catches up, and shows nothing twice", async ({ estate, open }) => {
  const { admin, resident, communityId } = estate;
  const page = await open(resident, "/notifications");
  const feed = await tapLiveFeed(page);
  const cards = (title: string) =>
    page.getByRole("button", { name: new RegExp(`${title}.*Unread`) });
  await expect(tab(page, "Notifications, 1")).toBeVisible();

  feed.cut();
  await admin.api.postUpdate({ communityId, title: "Missed", body: "While you were away." });
  await feed.mend();
  await expect(cards("Missed")).toHaveCount(1);

  feed.sayEverythingTwice();
  await admin.api.postUpdate({ communityId, title: "Echoed", body: "Said twice." });
  await expect(tab(page, "Notifications, 3")).toBeVisible();
  await expect(cards("Echoed")).toHaveCount(1);
});

test("a notification from another community switches to it", async ({ server, estate, open }) => {
  const other = await makeEstate(server, { name: "Palm Grove" });
  await other.addMember(estate.resident, "admin");
  const newcomer = await signUp(server, "Pita Waiting");
  await newcomer.api.joinCommunity({ inviteCode: other.community.inviteCode });

  const page = await open(estate.resident, "/notifications");
  await page.getByRole("button", { name: /switch community/ }).click();
  await page.getByRole("radio", { name: /Jacaranda Court/ }).click();
  await page.getByRole("button", { name: /Pita Waiting/ }).click();
  await expect(page).toHaveURL("/app/requests?segment=members");
  await expect(page.getByRole("button", { name: /^Palm Grove.*switch community/ })).toBeVisible();
});

test("an admin posts an update, which a member reads and marks", async ({ estate, open }) => {
  const member = await open(estate.resident, "/notifications");
  const admin = await open(estate.admin, "/notifications");
  await button(admin, "Post update").click();
  await button(admin, "Post").click();
  await expect(admin.getByText("Enter a title")).toBeVisible();
  await expectAccessible(admin);

  await admin.getByLabel("Title").fill("Water off on Friday");
  await admin.getByLabel("Message").fill("The tanks are being cleaned. ".repeat(10));
  await button(admin, "Post").click();
  await expect(admin).toHaveURL("/app/notifications");

  await expect(tab(member, "Notifications, 2")).toBeVisible();
  await expect(button(member, "Post update")).toBeHidden();
  await button(member, "Read more").click();
  await expect(tab(member, "Notifications, 1")).toBeVisible();
  await button(member, "Mark all read").press("Enter");
  await expect(member.getByRole("img", { name: "Unread" })).toHaveCount(0);
});

import { MINUTE } from "@/domain/common/time";
import { readyConsole } from "@/test/browser/gate/console";
import { askAbout } from "@/test/server/walk-ins/support";
import { countTaps, expect, expectAccessible, test } from "@/test/support/browser";

test("acceptance check 9: a resident confirms a guard's walk-in request, and the guard is told", async ({
  estate,
  open,
}) => {
  const guard = await open(estate.guard, "/");
  const host = await open(estate.resident, "/");

  const taps = await countTaps(guard, async () => {
    await guard.getByRole("button", { name: "Walk-in request" }).click();
    await guard.getByRole("searchbox", { name: "Resident's unit or name" }).fill("b12");
    await guard.getByRole("button", { name: /Rosa Mendes/ }).click();
    await expect(guard.getByLabel("Visitor name")).toBeFocused();
    await guard.getByLabel("Visitor name").fill("Tunde Bakare");
    await guard.getByRole("button", { name: "Delivery" }).click();
    await guard.getByRole("button", { name: "Send request" }).click();
  });
  expect(taps).toBe(4);
  const waiting = guard.getByRole("group", { name: "Tunde Bakare" });
  await expect(waiting.getByRole("timer")).toHaveText(/\d\d:\d\d left/);
  await expectAccessible(guard);

  await host.getByRole("tab", { name: "Requests, 1" }).click();
  const request = host.getByRole("group", { name: "Tunde Bakare" });
  await expect(request).toContainText("At the gate of Jacaranda Court");
  await expectAccessible(host);
  await request.getByRole("button", { name: "Confirm" }).click();
  await expect(host.getByText("Nobody is waiting")).toBeVisible();

  await expect(waiting).toContainText("Confirmed");
  const { items } = await estate.guard.api.listWalkIns({ communityId: estate.communityId });
  expect(items).toMatchObject([{ origin: "walk_in", status: "approved" }]);
  await waiting.getByRole("button", { name: "Open pass" }).click();
  await guard.getByRole("button", { name: "Check in", exact: true }).click();
  await expect(guard.getByRole("button", { name: "Open pass" })).toBeHidden();

  await guard.getByRole("tab", { name: /^Notifications/ }).click();
  await expect(guard.getByText("Rosa Mendes (B-12) confirmed Tunde Bakare.").first()).toBeVisible();
});

test("a guard asks another member of the unit in one tap, who declines from the e-mail", async ({
  estate,
  open,
  mailbox,
}) => {
  await estate.resident.api.updateMe({ phone: "+2348031234567" });
  const housemate = await estate.addMember("Luis Mendes", "resident", "B-12");
  const welcome = await mailbox.waitForMail(housemate.email, /\b\d{6}\b/);
  await housemate.api.confirmEmail({ code: /\b\d{6}\b/.exec(welcome.text)![0] });
  await askAbout(estate);

  const guard = await open(estate.guard, "/");
  await expect(guard.getByRole("button", { name: "Call Rosa Mendes" })).toBeVisible();
  await expect(guard.getByText("+234 803 123 4567")).toBeVisible();
  await guard.getByRole("button", { name: "Ask Luis Mendes instead" }).click();
  await expect(guard.getByText("+234 803 123 4567")).toBeHidden();

  const { text } = await mailbox.waitForMail(housemate.email, /at the gate/);
  const page = await open(null, /http\S+/.exec(text)![0]);
  await expectAccessible(page);
  await page.getByRole("button", { name: "Decline" }).click();
  await expect(page.getByRole("heading", { name: "Visit declined" })).toBeVisible();
  await expect(guard.getByRole("group", { name: "Tunde Bakare" })).toContainText("Declined");
});

test("a queue of walk-ins is counted in sight, and leaves the camera a quarter of the screen", async ({
  server,
  estate,
  open,
}) => {
  const { api } = estate.resident;
  const ask = async (visitorName: string) => ({
    passId: (await askAbout(estate, { visitorName })).id,
  });
  await ask("Ada Obi");
  await server.clock.advance(31 * MINUTE);
  for (const name of ["Bola Ahmed", "Chidi Eze", "Dayo Ojo"]) await ask(name);
  await api.confirmWalkIn(await ask("Efe Igho"));
  await api.declineWalkIn(await ask("Femi Kuti"));

  const { page, button } = await readyConsole(open(estate.guard, "/", { camera: true }));
  for (const count of ["1 confirmed", "3 waiting", "1 declined", "1 unanswered"]) {
    await expect(page.getByText(count)).toBeInViewport({ ratio: 1 });
  }
  expect((await page.locator("video").boundingBox())!.height).toBeGreaterThanOrEqual(844 / 4);
  await expect(page.getByRole("group", { name: "Ada Obi" })).toContainText("No answer");

  await expect(button("Close request")).toHaveCount(0);
  await button(/^Chidi Eze Waiting/).click();
  await button("Close request").click();
  await expect(page.getByText("2 waiting")).toBeVisible();
  await expect(page.getByRole("group", { name: "Chidi Eze" })).toHaveCount(0);
});

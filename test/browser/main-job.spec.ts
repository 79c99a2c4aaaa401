import type { Page } from "@playwright/test";
import { expect, test } from "@/test/support/browser";
import { PASSWORD } from "@/test/support/estate";
import { button, emptyHome, enter, field } from "./accounts/support";

async function signUpAs(page: Page, fullName: string): Promise<Page> {
  await button(page, "Sign up").click();
  await enter(page, { "E-mail": `${fullName.replace(" ", ".")}@example.com`, Password: PASSWORD });
  await enter(page, { "Full name": fullName });
  await expect(emptyHome(page)).toBeVisible();
  return page;
}

test("three new people: a resident makes a pass, a guard scans it, the host hears at once", async ({
  open,
  camera,
}) => {
  const admin = await signUpAs(await open(null, "/"), "Amara Okafor");
  const resident = await signUpAs(await open(null, "/", { dark: true }), "Rosa Mendes");
  const guard = await signUpAs(await open(null, "/", { camera: true }), "Gideon Bello");

  await test.step("one creates a community and approves the others", async () => {
    await button(admin, /^Create community/).click();
    await field(admin, "Name").fill("Jacaranda Court");
    await field(admin, "Address").fill("14 Marina Road, Lagos");
    await button(admin, "Create").click();
    const inviteCode = await admin.getByText(/^[2-9A-Z]{4}-[2-9A-Z]{4}$/).innerText();

    for (const [page, unit] of [
      [resident, "B-12"],
      [guard, ""],
    ] as const) {
      await button(page, /^Join/).click();
      await field(page, "Invite code").fill(inviteCode.toLowerCase());
      await field(page, "Unit").fill(unit);
      await button(page, "Join").click();
      await expect(page.getByText("Request sent")).toBeVisible();
    }

    await admin.getByRole("button", { name: "Requests to join" }).click();
    for (const [name, role] of [
      ["Rosa Mendes", "Resident"],
      ["Gideon Bello", "Guard"],
    ]) {
      const request = admin.getByRole("group", { name });
      await request.getByRole("button", { name: "Approve" }).click();
      await admin.getByRole("radio", { name: role }).click();
      await admin.getByRole("dialog").getByRole("button", { name: "Approve" }).click();
      await expect(request).toBeHidden();
    }
  });

  await test.step("the resident makes a pass", async () => {
    await expect(resident.getByText("No passes yet – create one")).toBeVisible();
    await button(resident, "New pass").click();
    await field(resident, "Name of visitor 1").fill("Ana María Cruz");
    await button(resident, "Dinner").click();
    await button(resident, "Create pass").click();
  });

  await test.step("the guard scans the QR on the resident's screen, and checks her in", async () => {
    await camera.show(resident.getByRole("img", { name: /QR/ }));
    const verdict = guard.getByRole("group", { name: "Verdict" });
    await expect(verdict.getByRole("heading", { name: "Valid", exact: true })).toBeVisible();
    await expect(verdict).toContainText("B-12");
    await expect(verdict).toContainText("Rosa Mendes");
    await button(guard, "Check in").click();
  });

  await test.step("the host's open app shows it with no refresh", async () => {
    await expect(resident.getByText("Ana María Cruz has arrived")).toBeVisible();
    await button(resident, "Back").click();
    await resident.getByRole("tab", { name: /^Notifications, \d/ }).click();
    await expect(button(resident, /Ana María Cruz has arrived/).first()).toBeVisible();
  });
});

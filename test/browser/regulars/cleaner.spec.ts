import { expect, expectAccessible, test } from "@/test/support/browser";
import { makeEstate } from "@/test/support/estate";
import { makeCleaner } from "@/test/support/regulars";

test("a Monday-to-Friday cleaner is admitted on two days with one QR, and refused on Saturday", async ({
  server,
  estate,
  open,
  camera,
}) => {
  const host = await open(estate.resident, "/");
  await host.getByRole("tab", { name: "Regulars" }).click();
  await host.getByRole("button", { name: "New regular" }).click();
  await host.getByLabel("Name").fill("Blessing Adeyemi");
  await host.getByRole("button", { name: "Add regular" }).click();
  await expect(host.getByLabel("Purpose", { exact: true })).toBeFocused();
  await expect(host.getByText("Enter the purpose of the visit")).toBeInViewport();
  await host.getByRole("button", { name: "Cleaning" }).click();
  await host.getByLabel("Last day").fill("2028-06-01");
  await expect(host.getByText("Choose a day within a year")).toBeVisible();
  await expect(host.getByRole("button", { name: "Add regular" })).toBeDisabled();
  await host.getByLabel("Last day").fill("2027-06-01");
  await host.getByRole("button", { name: "Add regular" }).click();
  const qr = await host.getByRole("img", { name: /QR/ }).screenshot({ scale: "css" });

  const guard = await open(estate.guard, "/", { camera: true });
  const verdict = guard.getByRole("group", { name: "Verdict" });
  const checkIn = guard.getByRole("button", { name: "Check in", exact: true });
  async function arrive(moment: string, heading: string) {
    await server.clock.set(moment);
    await guard.reload();
    await camera.show(qr);
    await expect(verdict.getByRole("heading", { name: heading, exact: true })).toBeVisible();
    await camera.clear();
  }

  for (const morning of ["2027-03-01T10:30+01:00", "2027-03-02T08:05+01:00"]) {
    await arrive(morning, "Valid");
    await checkIn.click();
    await expect(guard.getByRole("button", { name: /^Undo/ })).toBeVisible();
  }
  await arrive("2027-03-06T09:00+01:00", "Not yet valid");
  await expect(verdict).toContainText("From 08:00 on Mon 8 Mar");
  await expect(checkIn).toBeHidden();

  await expect(host.getByText("Came on 2 days")).toBeVisible();
  await expect(host.getByRole("button", { name: /Tuesday 02 Mar.*In 08:0/ })).toBeVisible();
  await expectAccessible(host);
});

test("an admin approves a regular, and its host pauses, re-codes and ends it", async ({
  server,
  open,
}) => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const { id: regularId, code } = await makeCleaner(estate);
  const verdictOf = async (typed: string) =>
    (await estate.guard.api.verifyCode({ communityId: estate.communityId, code: typed })).verdict;

  const admin = await open(estate.admin, "/requests");
  await admin
    .getByRole("group", { name: "Blessing Adeyemi" })
    .getByRole("button", { name: "Approve" })
    .click();
  await expect.poll(() => verdictOf(code)).toBe("valid");

  const host = await open(estate.resident, `/regulars/${regularId}`);
  await host.getByRole("button", { name: /^Pause/ }).click();
  await expect.poll(() => verdictOf(code)).toBe("cancelled");
  await host.getByRole("button", { name: /^Resume/ }).click();
  await host.getByRole("button", { name: /^New code/ }).click();
  await host.getByRole("button", { name: "Make new code" }).click();
  await expect(host.getByRole("dialog")).toBeHidden();
  const newCode = await host.getByText(/^[2-9A-Z]{4}-[2-9A-Z]{4}$/).innerText();
  expect([await verdictOf(code), await verdictOf(newCode)]).toEqual(["unknown_code", "valid"]);

  await host.getByRole("button", { name: "End regular" }).click();
  await host.getByRole("dialog").getByRole("button", { name: "End regular" }).click();
  await expect(host.getByText("Ended", { exact: true })).toBeVisible();
  expect(await verdictOf(newCode)).toBe("cancelled");
});

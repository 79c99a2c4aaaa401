import { readFile } from "node:fs/promises";
import { arrive, asOwner, readExport } from "@/test/server/record/support";
import { expect, expectAccessible, test } from "@/test/support/browser";

test("a manager finds who was inside at night by plate, exports it and verifies the record", async ({
  server,
  estate,
  open,
}) => {
  await (await arrive(estate, { name: "Day Visitor", vehiclePlate: "LND 482 KJ" })).leave();
  await arrive(estate, { name: "Never Left" });
  await server.clock.set("2027-03-02T02:30:00+01:00");
  await (await arrive(estate, { name: "Night Caller", vehiclePlate: "LND 482 KJ" })).leave();
  await server.clock.set("2027-03-02T09:00:00+01:00");

  const page = await open(estate.admin, "/", { width: 1280, timeZone: "America/New_York" });
  await expect(page.getByRole("img", { name: "Arrivals by hour. from 02:00: 1" })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Security record" }).click();
  await page.getByRole("tab", { name: "Who was inside" }).click();
  await page.getByRole("button", { name: "Choose times" }).click();
  await page.getByLabel("From", { exact: true }).fill("2027-03-02T02:00");
  await page.getByLabel("To", { exact: true }).fill("2027-03-02T04:00");
  await page.getByRole("button", { name: "Apply" }).click();
  const stays = page.getByRole("button", { name: /In (and out )?by Gideon Bello/ });
  await expect(stays).toHaveCount(2);
  await expect(stays.filter({ hasText: "Never Left" })).toContainText("Not checked out");

  await page.getByRole("searchbox", { name: "Search by name or plate" }).fill("482kj");
  await expect(stays).toHaveText([/In at 02:30.*Night Caller/]);
  await expectAccessible(page);

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export CSV" }).click();
  const csv = await readFile(await (await download).path(), "utf8");
  const { lines, head } = readExport(csv);
  expect(csv.slice(0, 3)).toBe("\ufeffIn");
  expect(lines).toMatchObject([{ Name: "Night Caller", Unit: "B-12" }]);

  await page.getByRole("button", { name: "Verify record" }).click();
  await page.getByLabel("Chain head").fill(head);
  const verify = page.getByRole("button", { name: "Verify", exact: true });
  await verify.click();
  await expect(page.getByText("The record is intact")).toBeVisible();
  await asOwner(server, "delete from audit_events where seq = 12");
  await verify.click();
  await expect(page.getByText("Event 12 was removed")).toBeVisible();
});

test("a small phone shows all four of the overview's counts whole", async ({ estate, open }) => {
  const page = await open(estate.admin, "/", { width: 320, height: 568 });
  for (const name of ["Pending approvals", "Inside now", "Entries today", "Refusals today"]) {
    await expect(page.getByRole("button", { name: `${name}: 0` })).toBeInViewport({ ratio: 1 });
  }
});

import { readFile } from "node:fs/promises";
import { HOUR } from "@/domain/common/time";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { PASSWORD } from "@/test/support/estate";

const HOMES = Array.from({ length: 600 }, (_, index) => {
  const unit = String(index + 1).padStart(3, "0");
  const name = unit === "007" ? "Nia Adéyemi" : `Neighbour ${unit}`;
  return `${name};${unit};0803 123 4${unit};home${unit}@example.com`;
});
const ROSTER = [
  "\ufeffJacaranda Court residents",
  "",
  "Full name;Flat no.;Mobile;E-mail address",
  ...HOMES,
  "Tom Reed;601;;tom@example",
].join("\r\n");

test("a manager brings in 600 homes, then finds a night-time visitor and exports the record", async ({
  server,
  estate,
  open,
  mailbox,
}) => {
  test.slow();
  const { admin, guard, communityId } = estate;
  const desk = await open(admin, `/communities/${communityId}`, { width: 1280, height: 800 });
  await desk.getByRole("button", { name: /^Roster/ }).click();
  await expect(desk.getByText("No roster yet")).toBeVisible();
  await desk.getByRole("button", { name: "Import roster" }).click();
  const chooser = desk.waitForEvent("filechooser");
  await desk.getByRole("button", { name: "Choose a file" }).click();
  await (
    await chooser
  ).setFiles({ name: "homes.csv", mimeType: "text/csv", buffer: Buffer.from(ROSTER) });

  await expect(desk.getByRole("group", { name: "Row 604" })).toContainText(
    '"tom@example" is not an e-mail address',
  );
  await desk.getByRole("tab", { name: "All rows" }).click();
  await expect(desk.getByRole("group", { name: "Row 10", exact: true })).toContainText(
    /007.*Nia Adéyemi.*\+234 803 123 4007/,
  );
  await expectAccessible(desk);
  expect((await admin.api.listInvitations({ communityId })).items).toEqual([]);
  await desk.getByRole("button", { name: "Invite 600 people" }).click();
  await desk.getByRole("dialog").getByRole("button", { name: "Send" }).click();
  await expect(desk.getByRole("progressbar", { name: /of 600 invitations/ })).toBeVisible();

  const { text } = await mailbox.waitForMail("home007@example.com", /invitation#/);
  const phone = await open(null, /http\S+/.exec(text)![0]);
  await phone.getByRole("button", { name: "Sign up" }).click();
  await phone.getByRole("textbox", { name: "E-mail" }).fill("home007@example.com");
  await phone.getByRole("textbox", { name: "Password" }).fill(PASSWORD);
  await phone.getByRole("button", { name: "Create account" }).click();
  await phone.getByLabel("Full name").fill("Nia Adeyemi");
  await phone.getByRole("button", { name: "Continue" }).click();
  await phone.getByRole("button", { name: "Accept invitation" }).click();
  await expect(phone.getByText("No passes yet – create one")).toBeVisible();
  expect((await admin.api.listMembers({ communityId, query: "nia" })).items).toMatchObject([
    { status: "approved", role: "resident", unitLabel: "007" },
  ]);
  await expect(desk.getByText("1 of 600 invitations accepted")).toBeVisible({ timeout: 120_000 });
  expect(mailbox.messages.filter((mail) => mail.text.includes("invitation#"))).toHaveLength(600);
  await expectAccessible(desk);

  // 02:30 in Lagos.
  await server.clock.set("2027-03-02T01:30:00Z");
  for (const visitor of [
    { name: "Kofi Mensah", vehiclePlate: "LND-482-KJ" },
    { name: "Ana Cruz" },
  ]) {
    const pass = await estate.makePass({ visitors: [visitor] });
    await guard.api.checkIn({ passId: pass.id, visitorId: pass.visitors[0]!.id });
  }
  await server.clock.advance(7 * HOUR);

  const record = await open(admin, `/communities/${communityId}/record`, {
    width: 1280,
    height: 800,
  });
  await record.getByRole("tab", { name: "Who was inside" }).click();
  await record.getByText("Last night").click();
  await expect(record.getByText("Ana Cruz")).toBeVisible();
  await record.getByRole("searchbox", { name: "Search by name or plate" }).fill("482kj");
  await expect(record.getByText("Ana Cruz")).toBeHidden();
  await expect(record.getByText("Kofi Mensah")).toBeVisible();
  const download = record.waitForEvent("download");
  await record.getByRole("button", { name: "Export CSV" }).click();
  const exported = await readFile(await (await download).path(), "utf8");
  expect(exported).toMatch(/Kofi Mensah.*LND-482-KJ/);
  expect(exported).toContain("02:30");
  expect(exported).not.toContain("Ana Cruz");
});

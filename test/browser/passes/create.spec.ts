import { displayCode } from "@/domain/common/codes";
import { HOUR, MINUTE } from "@/domain/common/time";
import { countTaps, expect, expectAccessible, test } from "@/test/support/browser";
import { makeEstate, signUp } from "@/test/support/estate";
import { button, fillOneGuest, passesOf, qr, shown } from "./steps";

test("acceptance check 1: with no membership, New pass prompts to join and offers no form", async ({
  server,
  open,
}) => {
  const page = await open(await signUp(server, "Nadia Newcomer"), "/");
  await button(page, "New pass").click();
  await expect(button(page, "Join With an invite code")).toBeVisible();
  await expect(shown(page, "Join or create a community")).toBeVisible();
  await expect(button(page, "Create pass")).toHaveCount(0);
});

test("acceptance check 3: a pass for 3 visitors tomorrow is approved, with its QR and code", async ({
  estate,
  open,
}) => {
  const page = await open(estate.resident, "/passes/new");
  await fillOneGuest(page, "Ana Cruz");
  for (const name of ["Luis Díaz", "ANA  cruz"]) {
    await button(page, "Add visitor").click();
    await page.keyboard.type(name);
  }
  await expect(shown(page, "This name is already on the pass")).toBeVisible();
  await expect(button(page, "Create pass")).toBeDisabled();
  await page.getByLabel("Name of visitor 1").fill("Eva Novak");
  await expect(shown(page, "This name is already on the pass")).toHaveCount(0);
  await page.getByLabel("Start").fill("2027-03-02T18:00");
  await expectAccessible(page);
  await button(page, "Create pass").click();

  await expect(qr(page)).toBeVisible();
  const [pass] = await passesOf(estate.resident);
  expect(pass).toMatchObject({
    startAt: "2027-03-02T17:00:00.000Z",
    endAt: "2027-03-02T21:00:00.000Z",
    visitors: [{ name: "Eva Novak" }, { name: "Luis Díaz" }, { name: "ANA cruz" }],
  });
  await expect(shown(page, "Approved")).toBeVisible();
  await expect(shown(page, displayCode(pass!.code!))).toBeVisible();
  await expectAccessible(page);
});

test("acceptance check 4: an end before the start shows an error and disables submit", async ({
  estate,
  open,
}) => {
  const page = await open(estate.resident, "/passes/new");
  await fillOneGuest(page);
  await expect(button(page, "Create pass")).toBeEnabled();
  await page.getByLabel("End", { exact: true }).fill("2027-03-01T08:00");
  await expect(shown(page, "The end must be after the start")).toBeVisible();
  await expect(button(page, "Create pass")).toBeDisabled();
});

test("one guest takes a typed name and 4 taps from Home to sharing the code as text", async ({
  estate,
  open,
}) => {
  const page = await open(estate.resident, "/");
  await expect(shown(page, "No passes yet – create one")).toBeVisible();
  const taps = await countTaps(page, async () => {
    await button(page, "New pass").click();
    await expect(page.getByLabel("Name of visitor 1")).toBeFocused();
    await page.keyboard.type("Ana Cruz");
    for (const name of ["Dinner", "Create pass", "Share"]) await button(page, name).click();
  });
  expect(taps).toBe(4);

  await expect(shown(page, "Copied")).toBeVisible();
  const [pass] = await passesOf(estate.resident);
  const text = await page.evaluate(() => navigator.clipboard.readText());
  for (const part of [displayCode(pass!.code!), "14 Marina Road", "Lagos time", pass!.link!]) {
    expect(text).toContain(part);
  }
});

test("the form opens with its place and times in view, also for many visitors invited again", async ({
  estate,
  open,
}) => {
  const { id } = await estate.makePass({
    visitors: [..."ABCDEF"].map((letter) => ({ name: `Al ${letter}` })),
  });
  for (const path of ["/passes/new", `/passes/new?fromPassId=${id}`]) {
    const page = await open(estate.resident, path);
    await expect(page.getByRole("heading", { name: "Jacaranda Court" })).toBeInViewport();
    await expect(page.getByLabel("End", { exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test("on a small phone, Share needs no scrolling", async ({ estate, open }) => {
  const { id } = await estate.makePass();
  const page = await open(estate.resident, `/passes/${id}`, { width: 320, height: 568 });
  await expect(button(page, "Share")).toBeInViewport({ ratio: 1 });
});

test("a delivery takes at most 3 taps and no typing, and the gate finds it by unit", async ({
  estate,
  open,
}) => {
  const page = await open(estate.resident, "/");
  const taps = await countTaps(page, async () => {
    for (const name of ["Delivery", "Create pass"]) await button(page, name).click();
  });
  expect(taps).toBeLessThanOrEqual(3);
  await expect(shown(page, "Delivery driver")).toBeVisible();
  await expectAccessible(page);

  const { items } = await estate.guard.api.searchGate({
    communityId: estate.communityId,
    query: "b12",
  });
  expect(items).toMatchObject([{ visitType: "service", visitors: [{ canEnter: true }] }]);
  expect(Date.parse(items[0]!.endAt) - Date.parse(items[0]!.startAt)).toBe(2 * HOUR);
});

test("a visitor invited before is suggested, with phone and plate", async ({ estate, open }) => {
  const luis = { name: "Luis Díaz", phone: "+2348031234567", vehiclePlate: "LND 482 KJ" };
  await estate.makePass({ visitors: [luis, { name: "Eva Novak" }] });
  const page = await open(estate.resident, "/passes/new");
  await page.getByLabel("Name of visitor 1").fill("diaz");
  await expect(button(page, "Luis Díaz")).toBeVisible();
  await expect(button(page, "Eva Novak")).toHaveCount(0);
  for (const name of ["Luis Díaz", "Dinner", "Create pass"]) await button(page, name).click();
  await expect(qr(page)).toBeVisible();
  expect(
    (await passesOf(estate.resident)).find(({ purpose }) => purpose === "Dinner"),
  ).toMatchObject({ visitors: [luis] });
});

test("a form left open keeps its window from now", async ({ server, estate, open }) => {
  const page = await open(estate.resident, "/passes/new");
  await fillOneGuest(page);
  await server.clock.advance(10 * MINUTE);
  await expect(page.getByLabel("Start")).toHaveValue(/T10:1\d/);
  await expect(page.getByLabel("End", { exact: true })).toHaveValue(/T14:1\d/);
  await button(page, "Create pass").click();
  await expect(qr(page)).toBeVisible();
});

test("trying again minutes after a lost reply makes no second pass", async ({
  server,
  estate,
  open,
}) => {
  const page = await open(estate.resident, "/passes/new");
  await fillOneGuest(page);
  await page.route(
    `${server.url}/passes`,
    (route) => route.fetch().then(() => route.abort("internetdisconnected")),
    { times: 1 },
  );
  await button(page, "Create pass").click();
  await expect(shown(page, "No connection – try again")).toBeVisible();
  await server.clock.advance(10 * MINUTE);
  await expect(page.getByLabel("Start")).toHaveValue(/T10:1\d/);
  await button(page, "Create pass").click();
  await expect(qr(page)).toBeVisible();
  expect(await passesOf(estate.resident)).toHaveLength(1);
});

test("a host in London picks 18:00 for a community in Lagos, and it is 18:00 there", async ({
  estate,
  open,
}) => {
  const page = await open(estate.resident, "/passes/new", { timeZone: "Europe/London" });
  await fillOneGuest(page);
  await page.getByLabel("Start").fill("2027-03-02T18:00");
  await button(page, "Create pass").click();
  await expect(shown(page, "From (Lagos time)").locator("../..")).toContainText(
    /Tue 02 Mar 2027\s*18:00/,
  );
  expect(await passesOf(estate.resident)).toMatchObject([{ startAt: "2027-03-02T17:00:00.000Z" }]);
});

test("17:00 on a November day in London, picked in July, is 17:00Z", async ({ server, open }) => {
  await server.clock.set("2027-07-01T09:00:00Z");
  const { resident } = await makeEstate(server, { timeZone: "Europe/London" });
  const page = await open(resident, "/passes/new", { timeZone: "Europe/London" });
  await fillOneGuest(page);
  await page.getByLabel("Start").fill("2027-11-10T17:00");
  await button(page, "Create pass").click();
  await expect(qr(page)).toBeVisible();
  expect(await passesOf(resident)).toMatchObject([{ startAt: "2027-11-10T17:00:00.000Z" }]);
});

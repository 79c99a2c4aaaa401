import { MINUTE } from "@/domain/common/time";
import { countTaps, expect, expectAccessible, test } from "@/test/support/browser";
import { readyConsole } from "./console";

const CREW = ["Ada Obi", "Bola Ahmed", "Chidi Eze", "Dayo Ojo", "Efe Igho", "Femi Kuti"];

test("a busy morning at the gate, tap by tap", async ({
  server,
  estate,
  open,
  camera,
  mailbox,
}) => {
  const { communityId, admin, resident, guard, makePass } = estate;
  const welcome = await mailbox.waitForMail(resident.email, /\b\d{6}\b/);
  await resident.api.confirmEmail({ code: /\b\d{6}\b/.exec(welcome.text)![0] });
  const lingerer = await makePass({
    visitors: [{ name: "Tom Late" }],
    endAt: server.clock.in(5 * MINUTE),
  });
  await admin.api.checkIn({ passId: lingerer.id, visitorId: lingerer.visitors[0]!.id });
  const linked = await makePass();
  await makePass({ visitors: [{ name: "Luis Díaz", vehiclePlate: "KJA-4821" }] });
  const van = await makePass({ visitors: CREW.map((name) => ({ name })) });
  const printed = await makePass({ visitors: [{ name: "Ngozi Bello" }] });
  const unwanted = await makePass({
    visitors: [{ name: "Mo Ali" }, { name: "Kay Stone", vehiclePlate: "LND 900 XY" }],
  });
  await admin.api.addBan({ communityId, vehiclePlate: "lnd900xy", reason: "Forced the barrier" });
  await server.clock.advance(10 * MINUTE);

  const gate = await readyConsole(open(guard, "/", { camera: true }));
  const { page, button } = gate;
  const taps: Record<string, number> = {};
  async function car(name: string, flow: () => Promise<unknown>) {
    taps[name] = await test.step(name, () => countTaps(page, flow));
  }
  async function admit(label: string, who: string) {
    await button(label).click();
    await expect(button(`Undo for ${who}`)).toBeVisible();
    await expect(gate.card).toBeHidden();
  }

  await car("the QR on the visitor's page", async () => {
    const visitor = await open(null, linked.link);
    await camera.show(visitor.getByRole("img", { name: "QR code of this pass" }));
    await gate.says("Valid");
    await admit("Check in", "Ana María Cruz");
    await camera.clear();
  });

  await car("a lost code, by the plate's last four", async () => {
    await gate.box.click();
    await page.keyboard.type("4821");
    await expect(button(/Luis Díaz/)).toBeVisible();
    await expectAccessible(page);
    await button(/Luis Díaz/).click();
    await admit("Check in", "Luis Díaz");
  });

  await car("a van of six", async () => {
    await camera.showText(van.code!);
    await admit("Check in all 6", "Ada Obi and 5 others");
    await camera.clear();
  });

  await car("a typed scan", async () => {
    await gate.scanByKeys(printed.code);
    await admit("Check in", "Ngozi Bello");
  });

  await car("an undo", async () => {
    await button("Undo for Ngozi Bello").click();
    await expect(button("Undo for Ngozi Bello")).toBeHidden();
  });

  await car("a banned plate, and its passenger", async () => {
    await gate.scanByKeys(unwanted.code);
    await expect(gate.card).toContainText(/Kay Stone.*Banned plate.*Forced the barrier/);
    await expect(button("Check in Kay Stone")).toHaveCount(0);
    await admit("Check in 1 of 2 Mo Ali", "Mo Ali");
  });

  await car("a walk-in, confirmed from the e-mail", async () => {
    await button("Walk-in request").click();
    await page.getByRole("searchbox", { name: "Resident's unit or name" }).fill("b12");
    await button(/Rosa Mendes/).click();
    await expect(page.getByLabel("Visitor name")).toBeFocused();
    await page.keyboard.type("Sam Courier");
    await button("Delivery").click();
    await button("Send request").click();
    await expect(page.getByRole("group", { name: "Sam Courier" })).toContainText("Waiting");

    const { text } = await mailbox.waitForMail(resident.email, /Sam Courier/);
    const host = await open(null, /http\S+/.exec(text)![0]);
    await host.getByRole("button", { name: "Confirm" }).click();
    await button("Open pass").click();
    await admit("Check in", "Sam Courier");
  });

  await car("the handover list", async () => {
    await page.setViewportSize({ width: 390, height: 2400 });
    await button("Inside now: 11").click();
    await expect(page.getByText(/^1 overstay/)).toBeVisible();
    const inside = ["Tom Late", "Ana María Cruz", "Luis Díaz", ...CREW, "Mo Ali", "Sam Courier"];
    for (const name of inside) await expect(button(`Check out ${name}`)).toBeVisible();
    await expect(button(/^Check out/).first()).toHaveAccessibleName("Check out Tom Late");
    await expect(page.getByRole("group", { name: "Tom Late" })).toContainText(/B-12.*Overstay/);
    await expectAccessible(page);
  });

  await car("the overstayer leaves", async () => {
    await button("Check out Tom Late").click();
    await expect(page.getByRole("heading", { name: "10 visitors" })).toBeVisible();
  });

  expect(taps).toEqual({
    "the QR on the visitor's page": 1,
    "a lost code, by the plate's last four": 3,
    "a van of six": 1,
    "a typed scan": 1,
    "an undo": 1,
    "a banned plate, and its passenger": 1,
    "a walk-in, confirmed from the e-mail": 6,
    "the handover list": 1,
    "the overstayer leaves": 1,
  });
  const entries = await server.query(
    `select detail::json->>'via' as via, count(*)::integer from audit_events
     where action = 'check_in' and actor_id = $1 group by 1 order by 1`,
    [guard.id],
  );
  expect(entries).toEqual([
    { via: "scan", count: 9 },
    { via: "search", count: 1 },
    { via: "walk_in", count: 1 },
  ]);
  const heard = async (person: typeof admin) =>
    (await person.api.listNotifications()).items.map(({ type }) => type);
  expect(await heard(admin)).toContain("ban_match");
  expect(await heard(resident)).toContain("check_in_undone");

  await page.context().setOffline(true);
  await button("Roll call").click();
  await page.getByRole("checkbox", { name: "Mo Ali" }).click();
  await expect(page.getByText(/^1 accounted for/)).toBeVisible();
});

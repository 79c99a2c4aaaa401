import { loadSample, type Sample } from "@/dev/sample";
import { MINUTE } from "@/domain/common/time";
import type { Pass } from "@/domain/passes/types";
import { readyConsole } from "@/test/browser/gate/console";
import { expect, test as browserTest } from "@/test/support/browser";
import { savePicture, shoot } from "./picture";

const DESK = { width: 1280, height: 760 };
const DARK = { dark: true };

const GUEST_LIST = `Guests for Saturday:
1. Nadia Rahman
2. Karim Rahman, LND 554 KA
3. Esther Cole +1
4. Bruno Costa`;

const ROSTER = `Flat,Resident,Email address,Role
E-01,Beatriz Almeida,beatriz@example.com,Owner
F-01,Amina Bakare,amina@example.com,Owner
F-02,Lars Nilsen,lars@example.com,Tenant
F-03,Mei Tanaka,mei@example,Tenant
F-04,Carlos Vega,carlos@example.com,Owner
,Sunday Akpan,sunday@example.com,Security`;

const test = browserTest.extend<{
  sample: Sample;
  save: (name: string, ...shots: Buffer[]) => Promise<void>;
}>({
  async sample({ server }, use) {
    // An afternoon in mid-month, so that the day's chart and the month's calendar are part filled.
    await server.clock.set("2027-03-17T16:00:00+01:00");
    await use(await loadSample(server));
  },
  save: ({ browser }, use) => use((name, ...shots) => savePicture(browser, name, shots)),
});

test("the README", async ({ sample: { resident, guard, admin, passes }, open, camera, save }) => {
  const pass = await open(resident, `/passes/${passes.valid.id}`);
  const gate = await readyConsole(open(guard, "/", { camera: true }));
  await camera.show(pass.getByRole("img", { name: "QR code of this pass" }));
  await gate.says("Valid");
  await save(
    "tour",
    await shoot(await open(resident), "Daniel Oyelaran"),
    await shoot(pass, "Timeline"),
    await shoot(gate.page, "Daniel Oyelaran"),
    await shoot(await open(resident, "/notifications"), "has arrived"),
    await shoot(await open(admin, "/", DARK), "Arrivals by hour"),
  );
});

test("residents", async ({ sample: { resident, passes, regular }, open, save }) => {
  const form = await open(resident, "/passes/new");
  await form.getByLabel("Name of visitor 1").fill("Isabel Duarte");
  await form.getByRole("textbox", { name: "Purpose" }).fill("Dinner");
  await save(
    "pass",
    await shoot(form, "Visitors"),
    await shoot(await open(resident, `/passes/${passes.partlyInside.id}`), "Timeline"),
    await shoot(await open(null, passes.partlyInside.link), "Show this at the gate"),
  );

  const party = await open(resident, "/parties/new");
  await party.getByRole("textbox", { name: "Guest list" }).fill(GUEST_LIST);
  await party.getByRole("button", { name: "Read list" }).click();
  const month = await open(resident, `/regulars/${regular.id}`);
  await month.getByText(/^Came on/).evaluate((line) => line.scrollIntoView({ block: "center" }));
  await save(
    "regulars",
    await shoot(await open(resident, "/?segment=regulars"), "Blessing Okon"),
    await shoot(month, /^Came on/),
    await shoot(party, "1 to check"),
  );

  await save(
    "news",
    await shoot(await open(resident, "/requests", DARK), "Emeka Obi"),
    await shoot(await open(resident, "/notifications", DARK), "Pass rejected"),
    await shoot(await open(resident, "/history", DARK), "Invite again"),
  );
});

test("guards", async ({ sample: { guard, passes, jacaranda }, open, camera, save }) => {
  const gate = await readyConsole(open(guard, "/", { camera: true }));
  const scan = async (code: string | undefined, shows: string): Promise<Buffer> => {
    await camera.showText(code ?? "");
    await expect(gate.card).toContainText(shows);
    await expect(gate.card.getByRole("button", { disabled: true })).toHaveCount(0);
    return shoot(gate.page, shows);
  };
  await save(
    "verdicts",
    await scan(passes.valid.code, "Daniel Oyelaran"),
    await scan(passes.banned.code, "Peter Amadi"),
    await scan(passes.cancelled.code, "Camille Laurent"),
  );
  await camera.clear();

  const night = await readyConsole(open(guard, "/", { ...DARK, camera: true }));
  const waiting = await shoot(night.page, "Emeka Obi");
  await night.box.fill("b12");
  await save(
    "gate",
    waiting,
    await shoot(night.page, "Daniel Oyelaran"),
    await shoot(await open(guard, `/communities/${jacaranda.id}/inside`, DARK), "Viktor Petrov"),
  );
});

test("admins", async ({ sample: { admin, guard, passes, jacaranda }, server, open, save }) => {
  const communityId = jacaranda.id;
  const community = `/communities/${communityId}`;
  const visitor = (pass: Pass, place = 0) => ({
    passId: pass.id,
    visitorId: pass.visitors[place]?.id,
  });
  const atGate = [
    () => guard.api.checkOut(visitor(passes.overstayed)),
    () => guard.api.checkIn({ ...visitor(passes.partlyInside, 2), via: "search" }),
    () => guard.api.verifyCode({ communityId, code: passes.banned.code }),
    () => guard.api.checkIn({ ...visitor(passes.banned, 1), via: "typed" }),
    () => guard.api.verifyCode({ communityId, code: passes.cancelled.code }),
    () => guard.api.checkOut(visitor(passes.partlyInside, 1)),
    () => guard.api.checkIn({ ...visitor(passes.valid), via: "scan" }),
  ];
  for (const event of atGate) {
    await server.clock.advance(2.3 * MINUTE);
    await event();
  }

  await save("overview", await shoot(await open(admin, "/", DESK), "Arrivals by hour"));
  await save(
    "approvals",
    await shoot(await open(admin, community), "Requests to join"),
    await shoot(await open(admin, "/requests?segment=members"), "Farida Karimi"),
    await shoot(await open(admin, "/requests?segment=passes"), "Birthday party"),
  );

  const roster = await open(admin, `${community}/roster/import`, DESK);
  await roster.getByRole("textbox", { name: "Pasted cells" }).fill(ROSTER);
  await roster.getByRole("button", { name: "Preview" }).click();
  await roster.getByRole("tab", { name: "All rows" }).click();
  await save("roster", await shoot(roster, "Amina Bakare"));

  await save(
    "record",
    await shoot(await open(admin, `${community}/record`, DESK), "Entry refused"),
  );
});

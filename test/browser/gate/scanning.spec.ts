import { HOUR } from "@/domain/common/time";
import { expect, test } from "@/test/support/browser";
import { readyConsole } from "./console";

const only = (name: string) => ({ visitors: [{ name }] });

test("the camera looks each QR up once, never stalls, and stops when covered", async ({
  estate,
  open,
  camera,
}) => {
  const first = await estate.makePass(only("Ada Obi"));
  const second = await estate.makePass(only("Bola Ahmed"));
  const gate = await readyConsole(open(estate.guard, "/", { camera: true }));
  const asked: string[] = [];
  gate.page.on("request", (request) => {
    if (request.url().endsWith("/gate/verify")) asked.push(request.postDataJSON().code);
  });
  const video = gate.page.locator("video");
  const filmed = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);

  await camera.showText("https://shop.example/menu");
  await gate.says("Unknown code");
  await camera.showText(first.code!);
  await gate.says("Valid");
  await gate.button("Close").click();
  // Four more seconds of film, in which the camera reports this QR again and again.
  await expect.poll(filmed).toBeGreaterThan((await filmed()) + 4);
  await expect(gate.card).toBeHidden();
  await camera.showText(second.code!);
  await expect(gate.card).toContainText("Bola Ahmed");
  expect(asked).toEqual(["https://shop.example/menu", first.code, second.code]);

  const stream = await video.evaluateHandle((element: HTMLVideoElement) => element.srcObject);
  await gate.page.getByRole("tab", { name: "History" }).click();
  await expect.poll(() => stream.evaluate((source) => (source as MediaStream).active)).toBe(false);
  const stored = await gate.page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
  expect(stored).toContain("Jacaranda Court");
  expect(stored).not.toContain("Ada Obi");
});

test("a scanner's Enter presses no focused button, and its keys join no half-typed search", async ({
  estate,
  open,
}) => {
  const first = await estate.makePass(only("Ada Obi"));
  const second = await estate.makePass(only("Bola Ahmed"));
  const gate = await readyConsole(open(estate.guard, "/", { width: 1280, height: 800 }));

  await gate.scanByKeys(first.code);
  await gate.button("Check in").focus();
  await gate.scanByKeys(second.code);
  await expect(gate.card).toContainText("Bola Ahmed");
  await gate.button("Close").focus();
  await gate.scanByKeys("Table 12 at the cafe");
  await gate.says("Unknown code");

  await gate.page.keyboard.type("bol");
  await expect(gate.box).toBeFocused();
  await expect(gate.button(/Bola Ahmed/)).toBeVisible();
  await gate.box.evaluate((box, code) => {
    // In one go, since keys sent from outside the page can come as slowly as a person's.
    for (const key of code) document.execCommand("insertText", false, key);
    box.dispatchEvent(new KeyboardEvent("keydown", { key: "Enter", bubbles: true }));
  }, first.code!);
  await expect(gate.card).toContainText("Ada Obi");
  const { communityId } = estate;
  expect((await estate.guard.api.listInside({ communityId })).items).toEqual([]);

  await gate.button("Check in").press("Enter");
  await expect(gate.button("Undo for Ada Obi")).toBeVisible();
});

test("a late reply never replaces a newer card", async ({ server, estate, open }) => {
  const slow = await estate.makePass(only("Ada Obi"));
  const next = await estate.makePass({
    startAt: "2027-03-02T08:00:00+01:00",
    endAt: server.clock.in(48 * HOUR),
  });
  const gate = await readyConsole(open(estate.guard, "/"));
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await gate.page.route("**/gate/verify", async (route) => {
    if (route.request().postDataJSON().code === slow.code) await held;
    await route.continue();
  });

  await gate.scanByKeys(slow.code);
  await expect(gate.page.getByText("Checking…")).toBeVisible();
  await gate.scanByKeys(next.code);
  await gate.says("Not yet valid");
  const late = gate.page.waitForResponse("**/gate/verify");
  release();
  await (await late).finished();
  await gate.page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));

  await gate.says("Not yet valid");
  await expect(gate.card).toContainText("From 08:00 tomorrow");
});

test("a tap begun on one pass admits nobody on the pass that a scan puts under it", async ({
  estate,
  open,
}) => {
  const first = await estate.makePass(only("Ada Obi"));
  const second = await estate.makePass(only("Bola Ahmed"));
  const gate = await readyConsole(open(estate.guard, "/"));
  await gate.scanByKeys(first.code);
  await gate.button("Check in").hover();

  await gate.page.mouse.down();
  await gate.scanByKeys(second.code);
  await expect(gate.card).toContainText("Bola Ahmed");
  await expect(gate.button("Check in")).toBeEnabled();
  await gate.page.mouse.up();

  await gate.button("Close").click();
  await gate.scanByKeys(second.code);
  await gate.says("Valid");
  const { communityId } = estate;
  expect((await estate.guard.api.listInside({ communityId })).items).toEqual([]);
});

test("eight letters that are a name, not a code, still find their pass", async ({
  estate,
  open,
}) => {
  await estate.makePass(only("Margaret Obi"));
  const gate = await readyConsole(open(estate.guard, "/"));
  await expect(gate.page.getByText("Margaret")).toHaveCount(0);
  await gate.enter("margaret");
  await gate.button(/Margaret Obi/).click();
  await gate.says("Valid");
});

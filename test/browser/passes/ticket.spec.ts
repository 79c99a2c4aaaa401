import { readFile } from "node:fs/promises";
import type { Locator } from "@playwright/test";
import { PNG } from "pngjs";
import { displayCode } from "@/domain/common/codes";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { button, qr, shown } from "./steps";

/** The lengths of the white and black runs across the QR's first finder, in modules. */
async function runsThroughFinder(image: Locator) {
  const { width, data } = PNG.sync.read(await image.screenshot());
  const module = width / 29;
  const row = Math.round(7.5 * module) * width;
  const pixels = Array.from({ length: width }, (_, x) => {
    const colour = data.toString("hex", (row + x) * 4, (row + x) * 4 + 3);
    return { ffffff: "w", "000000": "b" }[colour] ?? "";
  });
  const runs = pixels.join("").match(/w+|b+/g) ?? [];
  return runs.slice(0, 6).map((run) => `${run[0]}${Math.round(run.length / module)}`);
}

test("in the dark, the QR is black on white with a margin of four modules", async ({
  estate,
  open,
}) => {
  const pass = await estate.makePass();
  const app = await open(estate.resident, `/passes/${pass.id}`, { dark: true });
  const visitor = await open(null, pass.link!, { dark: true });
  for (const page of [app, visitor]) {
    expect(await runsThroughFinder(qr(page))).toEqual(["w4", "b1", "w1", "b3", "w1", "b1"]);
  }
  await expect(shown(visitor, displayCode(pass.code!))).toBeVisible();
  await expectAccessible(visitor);
});

test("a pass shared as a picture scans at the gate", async ({ estate, open, camera }) => {
  const host = await open(estate.resident, `/passes/${(await estate.makePass()).id}`);
  await button(host, "As picture").click();
  const download = host.waitForEvent("download");
  await button(host, "Share picture").click();
  const png = await readFile(await (await download).path());

  const guard = await open(estate.guard, "/", { camera: true });
  await camera.show(png);
  await expect(guard.getByRole("heading", { name: "Valid", exact: true })).toBeVisible();
});

import type { Page } from "@playwright/test";
import { loadSample } from "@/dev/sample";
import { VERDICT_LABELS } from "@/domain/passes/verdict";
import { expect, expectAccessible, test } from "@/test/support/browser";
import { overflowing } from "./overflow";
import { registeredScreens } from "./registered";
import { reach, resolve } from "./tour";
import { TOURS } from "./tours";

const SMALL_PHONE = { width: 320, height: 720 };
const DESK = { width: 1280, height: 800 };

const registered = registeredScreens();
const sights = TOURS.flatMap((tour) => tour.sights);

test.describe.configure({ mode: "parallel" });

test("each registered screen, tab, segment and verdict has an entry", () => {
  const screens = new Set(sights.flatMap(({ screen }) => screen ?? []));
  expect([...screens].sort()).toEqual([...registered.keys()].sort());
  expect(sights.map(({ shows }) => shows)).toEqual(
    expect.arrayContaining(Object.values(VERDICT_LABELS)),
  );
});

async function turn(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The page hears of the change at its next frame, and is idle again once it has drawn it.
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestIdleCallback(drawn))),
  );
}

for (const tour of TOURS) {
  test(`${tour.name}: all is accessible in light and dark, and nothing overflows`, async ({
    server,
    mailbox,
    open,
  }) => {
    test.slow();
    const world = { ...(await loadSample(server, { days: 1 })), server, mailbox };
    const page = await open(await resolve(tour.person, world), "about:blank", {
      ...(tour.desk ? DESK : SMALL_PHONE),
      camera: tour.camera,
    });

    const schemes: ("light" | "dark")[] = ["light", "dark"];
    for (const sight of tour.sights) {
      await test.step(sight.name, async () => {
        await reach(page, world, sight);
        if (sight.screen) {
          await expect(page).toHaveTitle(`${registered.get(sight.screen)} · Gatelight`);
        }
        await expect.poll(() => overflowing(page)).toEqual([]);
        for (const scheme of schemes) {
          await turn(page, scheme);
          await expectAccessible(page);
        }
        schemes.reverse();
      });
    }
  });
}

import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";
import { type Mailbox, startMailbox } from "@/dev/mailbox";
import { type Estate, makeEstate, PASSWORD } from "@/test/support/estate";
import { type Camera, createCamera } from "./camera";
import { findChromium, QUIET_FLAGS } from "./chromium";
import { gatherProblems } from "./problems";
import { type Site, startSite } from "./site";

export { expectAccessible } from "./accessibility";
export { steadyScreenshot } from "./screenshot";
export { countTaps } from "./taps";
export { expect };

interface Visit {
  dark?: boolean;
  width?: number;
  height?: number;
  /** Device pixels for each CSS pixel. */
  scale?: number;
  /** Grants the camera. Without it the app sees "denied". */
  camera?: boolean;
  timeZone?: string;
  /** Motion is reduced unless this is set. */
  motion?: boolean;
}

/** `path` is a screen's, without /app, or a whole URL. Each page is a browser of its own. */
export type Open = (
  person: { email: string; password?: string } | null,
  path?: string,
  visit?: Visit,
) => Promise<Page>;

interface Fixtures {
  /** More server settings: `test.use({ environment: { SMS_URL: "" } })`. */
  environment: Record<string, string>;
  mailbox: Mailbox;
  server: Site;
  estate: Estate;
  camera: Camera;
  /** Console errors and uncaught ones. Any that are left at the end fail the test. */
  problems: string[];
  open: Open;
}

export const test = base.extend<Fixtures, { lens: Awaited<ReturnType<typeof createCamera>> }>({
  lens: [
    async ({}, use) => {
      const lens = await createCamera();
      await use(lens);
      await lens.remove();
    },
    { scope: "worker" },
  ],
  launchOptions: [
    ({ lens }, use) =>
      use({ executablePath: findChromium(), args: [...QUIET_FLAGS, ...lens.flags] }),
    { scope: "worker" },
  ],
  environment: [{}, { option: true }],
  async camera({ lens }, use) {
    await use(lens.camera);
    await lens.camera.clear();
  },
  async mailbox({}, use) {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  async server({ mailbox, environment }, use) {
    const site = await startSite(mailbox, environment);
    await use(site);
    const failures = site.logLines.filter((line) => line.includes("A request failed"));
    await site.close();
    expect(failures, "unexpected errors on the server").toEqual([]);
  },
  estate: async ({ server }, use) => use(await makeEstate(server)),
  async problems({}, use) {
    const problems: string[] = [];
    await use(problems);
    expect(problems, "errors in the browser").toEqual([]);
  },
  async open({ browser, server, problems }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (person, path = "/", visit = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width: visit.width ?? 390, height: visit.height ?? 844 },
        deviceScaleFactor: visit.scale,
        colorScheme: visit.dark ? "dark" : "light",
        reducedMotion: visit.motion ? "no-preference" : "reduce",
        locale: "en-GB",
        timezoneId: visit.timeZone ?? "Africa/Lagos",
        permissions: ["clipboard-read", "clipboard-write", ...(visit.camera ? ["camera"] : [])],
      });
      contexts.push(context);
      gatherProblems(context, problems);
      await server.clock.join(context);

      const page = await context.newPage();
      if (person) {
        const { email, password = PASSWORD } = person;
        const { accessToken, refreshToken } = await server.client().signIn({ email, password });
        // Once only, so that a reload keeps a sign-out or a refreshed token.
        await page.addInitScript((tokens) => {
          if (window.name || window !== top || !location.host) return;
          window.name = "signed in";
          sessionStorage.setItem("gatelight.tokens", tokens);
        }, JSON.stringify({ accessToken, refreshToken }));
      }
      await page.goto(path.startsWith("/") ? `/app${path}` : path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

import type { Page } from "@playwright/test";
import { PASSWORD } from "@/test/support/estate";

export const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });

export const tab = (page: Page, name: string) =>
  page.getByRole("tablist", { name: "Main" }).getByRole("tab", { name });

export async function signInAs(page: Page, { email }: { email: string }) {
  await page.getByLabel("E-mail", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page, "Sign in").click();
}

/** Reloads the page with its live feed passing through the test, and waits until that is ready. */
export async function tapLiveFeed(page: Page) {
  let isCut = false;
  let hangUp = () => {};
  let repeats = 1;
  let onReady = () => {};
  const ready = () => new Promise<void>((resolve) => (onReady = resolve));

  await page.routeWebSocket(/\/live$/, (socket) => {
    if (isCut) return socket.close();
    const server = socket.connectToServer();
    hangUp = () => void socket.close();
    server.onMessage((message) => {
      for (let count = 0; count < repeats; count++) socket.send(message);
      if (message === '{"type":"ready"}') onReady();
    });
  });
  await Promise.all([ready(), page.reload()]);

  return {
    cut() {
      isCut = true;
      hangUp();
    },
    mend() {
      isCut = false;
      return ready();
    },
    sayEverythingTwice: () => void (repeats = 2),
  };
}

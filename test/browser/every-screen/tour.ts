import type { Locator, Page } from "@playwright/test";
import type { AppParams, HomeSegment, RequestSegment, TabParams } from "@/app/navigation/types";
import type { Mailbox } from "@/dev/mailbox";
import type { Sample } from "@/dev/sample";
import { expect } from "@/test/support/browser";
import type { Site } from "@/test/support/browser/site";

export type World = Sample & { server: Site; mailbox: Mailbox };
export type Step = (page: Page, world: World) => Promise<unknown>;
type Known<Value> = Value | ((world: World) => Value | Promise<Value>);

/** One thing to look at: a screen, a state of it, a sheet, a dialog or a server page. */
export interface Sight {
  name: string;
  /** The registered screen that this entry stands for. */
  screen?: keyof AppParams | keyof TabParams | `Home/${HomeSegment}` | `Requests/${RequestSegment}`;
  /** A path without /app, or a whole URL. Without it, the steps go on from the sight before. */
  at?: Known<string>;
  steps?: Step[];
  /** Text that is there only once the sight is. */
  shows: string | RegExp;
}

/** Sights that one person sees in turn, on a fresh copy of the sample data. */
export interface Tour {
  name: string;
  person: Known<{ email: string } | null>;
  /** For the layouts that only a wide screen has. */
  desk?: true;
  camera?: true;
  sights: Sight[];
}

export const resolve = async <Value>(known: Known<Value>, world: World): Promise<Value> =>
  known instanceof Function ? known(world) : known;

/** An open dialog hides the rest, which may have a button of the same name. */
const front = (page: Page): Locator => page.locator("body").or(page.getByRole("dialog")).last();

export const press =
  (name: string | RegExp, role: Parameters<Page["getByRole"]>[0] = "button"): Step =>
  (page) =>
    front(page).getByRole(role, { name, exact: true }).first().click();

export const fill =
  (label: string, text: Known<string>): Step =>
  async (page, world) =>
    page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .last()
      .fill(await resolve(text, world));

export const enter: Step = (page) => page.keyboard.press("Enter");

export const dismiss: Step = press(/^(Cancel|Close|Keep \w+)$/);

export const inJacaranda = (path: string) => (world: World) =>
  `/communities/${world.jacaranda.id}${path}`;

export const passPath = (state: keyof World["passes"]) => (world: World) =>
  `/passes/${world.passes[state].id}`;

export async function reach(page: Page, world: World, sight: Sight): Promise<void> {
  if (sight.at) {
    const address = await resolve(sight.at, world);
    await page.goto(address.startsWith("/") ? `/app${address}` : address);
  }
  for (const step of sight.steps ?? []) await step(page, world);
  const words = page.getByText(sight.shows).or(page.getByLabel(sight.shows));
  await expect(words.filter({ visible: true }).first()).toBeVisible();
  if (sight.shows !== "Loading") {
    await expect(page.getByLabel(/^(Loading|Searching)/).filter({ visible: true })).toHaveCount(0);
  }
  await page.evaluate(() => document.fonts.ready);
}

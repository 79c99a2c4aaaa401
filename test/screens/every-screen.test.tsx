import { existsSync, readdirSync } from "node:fs";
import { describe, expect, it, jest } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import type { Screens } from "@/app/navigation/types";
import { busyEstate, type Who } from "@/test/screens/support/busy-estate";
import { fakeEstate } from "@/test/screens/support/on-fake";
import { press } from "@/test/screens/support/steps";
import { PASSWORD } from "@/test/support/estate";

/* Each step fails on a crash, on anything in the console, and on text outside a Text. */

const tablesIn = (folder: string): Screens[] =>
  existsSync(`${folder}/screens.ts`)
    ? Object.values(jest.requireActual<Record<string, Screens>>(`@/${folder}/screens`))
    : [];

const screensOf = (tables: Screens[]) =>
  tables
    .flatMap((table) => Object.entries(table))
    .map(([name, { path, title, fragment }]) => ({
      name,
      title,
      path: fragment ? `${path}#:${fragment}` : path,
    }));

const SIGNED_OUT = screensOf(tablesIn("app/signed-out"));
const SIGNED_IN = screensOf(
  readdirSync("app/signed-in").flatMap((subject) => tablesIn(`app/signed-in/${subject}`)),
);

/** These draw no header, so their titles don't show. */
const OWN_HEADINGS: Record<string, string> = {
  PhoneSignIn: "Your phone number",
  ResetPassword: "We'll mail you a code to choose a new one.",
};

/** The buttons of a screen that open a sheet or a dialog, by its path. */
const OVERLAYS: Record<string, (string | RegExp)[]> = {
  "": [/switch community/],
  history: ["Filters"],
  "requests?segment=members": ["Approve", "Reject"],
  "communities/new": [/^Time zone/],
  "communities/:communityId/members": [/Gideon Bello/],
  "communities/:communityId/record": ["Verify record", "Filters"],
  "passes/:passId": ["Cancel pass"],
  profile: ["Delete my data"],
};

function userOf(path: string): Who {
  if (path.includes(":secret")) return "applicant";
  return path.includes(":communityId") ? "admin" : "resident";
}

async function expectLoaded(text: string | RegExp): Promise<void> {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect(screen.queryByLabelText("Loading")).toBeNull();
  expect(screen.queryByText("This didn't load")).toBeNull();
}

async function visit(who: Who, path: string, text: string | RegExp): Promise<void> {
  await (await busyEstate()).openAs(who, path);
  await expectLoaded(text);
  for (const button of OVERLAYS[path] ?? []) {
    await press(button);
    await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  }
}

describe("signed out", () => {
  it.each(SIGNED_OUT)("$name renders", async ({ name, path, title }) => {
    const app = await (await fakeEstate()).open(null);
    await app.goTo(path);
    if (name === "ResetPassword") await press("Forgot password?");
    await expectLoaded(OWN_HEADINGS[name] ?? title);
  });

  it("KeepAccount renders after a deletion request", async () => {
    const { open, resident } = await fakeEstate();
    const { api, email } = resident;
    await api.requestDeletion();
    await open({ tokens: () => api.signIn({ email, password: PASSWORD }) });
    await expectLoaded("Keep my account");
  });
});

describe("signed in", () => {
  it.each(SIGNED_IN)("$name renders", ({ path, title }) => visit(userOf(path), path, title));

  it.each<[Who, string, string | RegExp]>([
    ["resident", "", "Upcoming"],
    ["resident", "?segment=regulars", "Musa Danjuma"],
    ["resident", "requests", "Tunde Bakare"],
    ["resident", "history", "Ana María Cruz"],
    ["guard", "", "Tunde Bakare"],
    ["guard", "passes/:usedPassId", "Vik Strand"],
    ["admin", "", "Overview"],
    ["admin", "requests?segment=passes", "Ana María Cruz"],
    ["admin", "requests?segment=members", "Priya Raghavan"],
    ["admin", "requests?segment=regulars", "Musa Danjuma"],
    ["admin", "notifications", "Water off"],
    ["applicant", "", /The admins have your request/],
  ])("the %s's /%s renders", visit);
});

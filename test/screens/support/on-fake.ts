import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
// First, since it stands in for native modules that the app imports.
import { setCameraPermission } from "./native";
import { later, toInstant } from "@/domain/common/time";
import { DatePicker } from "@/src/device/phone/DatePicker";
import { startFake } from "@/test/fake";
import { makeEstate, type Person } from "@/test/support/estate";
import { openApp } from "./phone";
import { settle } from "./steps";

/** Monday, 10:00 in Lagos. */
const START = new Date("2027-03-01T09:00:00Z");

// The preset's own screen has text at twice the size.
const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: SCREEN, screen: SCREEN });

/** The app and the fake share Jest's clock. */
const clock = {
  now: () => new Date(),
  in: (milliseconds: number) => toInstant(later(Date.now(), milliseconds)),
  advance: (milliseconds: number) => jest.setSystemTime(Date.now() + milliseconds),
};

/** A crash that the app catches, or anything on the console, fails the test. */
const problems: unknown[] = [];
const report = (...problem: unknown[]): void => void problems.push(problem);

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  jest.spyOn(console, "error").mockImplementation(report);
  jest.spyOn(console, "warn").mockImplementation(report);
  setCameraPermission(true);
});

afterEach(() => expect(problems.splice(0)).toEqual([]));

/** An estate on a new fake, and a way to open the app on it as anyone. */
export async function fakeEstate(settings?: object) {
  const fake = startFake(clock);

  async function open(person: Pick<Person, "tokens"> | null, path = "") {
    const network = fake.connect();
    const services = { backend: network.backend, DatePicker, crashes: { identify() {}, report } };
    let phone = await openApp({
      ...services,
      signedIn: await person?.tokens(),
      link: `gatelight://${path}`,
    });
    const { sharing, storage, tokens } = phone;
    await settle();

    return {
      sharing,
      tokens,
      loseReplyTo: network.loseReplyTo,
      callsTo: (route: (typeof network.heard)[number]) =>
        network.heard.filter((name) => name === route).length,
      async goTo(next: string) {
        await phone.openLink(`gatelight://${next}`);
        await settle();
      },
      async setOffline(offline: boolean) {
        network.setOffline(offline);
        await phone.setConnected(!offline);
        await settle();
      },
      /** Starts the app afresh, with only what it stored on the phone. */
      async restart() {
        screen.unmount();
        phone = await openApp({ ...services, sharing, storage, tokens });
        await settle();
      },
    };
  }

  return { ...(await makeEstate(fake, settings)), fake, clock, open };
}

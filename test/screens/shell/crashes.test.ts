import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { afterAll, expect, it, jest } from "@jest/globals";
import { sentryCrashes } from "@/src/device/crashes";

// Loading Sentry starts an interval, which would outlast the test.
jest.useFakeTimers();
const Sentry = jest.requireActual<typeof import("@sentry/react-native")>("@sentry/react-native");
jest.useRealTimers();

const USER_ID = "0195529c-7a00-7000-8000-000000000001";

const envelopes: string[] = [];
const standIn = createServer(async (incoming, reply) => {
  envelopes.push(await text(incoming));
  reply.setHeader("connection", "close").end("{}");
});

/** The preset's `fetch` has no network behind it. */
globalThis.fetch = ((url: string, { method, body }: { method: string; body: string }) =>
  new Promise((resolve, reject) => {
    request(url, { method }, (reply) =>
      resolve({ status: reply.resume().statusCode, headers: new Map() }),
    )
      .on("error", reject)
      .end(body);
  })) as typeof fetch;

afterAll(() => Sentry.close());

it("stays off with no DSN", async () => {
  sentryCrashes(undefined).report(new Error("Unheard"));
  await new Promise(setImmediate);
  expect(Sentry.getClient()).toBeUndefined();
});

it("sends an error with the user's id and no personal text, and is silent if it can't", async () => {
  await once(standIn.listen(0, "127.0.0.1"), "listening");
  const appsOwnHandler = jest.fn();
  let handler: (error: Error, fatal: boolean) => unknown = appsOwnHandler;
  Object.assign(globalThis, {
    ErrorUtils: {
      getGlobalHandler: () => handler,
      setGlobalHandler: (next: typeof handler) => (handler = next),
    },
  });
  const sent = () => new Promise(setImmediate).then(() => Sentry.flush());

  const crashes = sentryCrashes(
    `http://key@127.0.0.1:${(standIn.address() as AddressInfo).port}/1`,
  );
  crashes.identify(USER_ID);
  await sent();
  Sentry.addBreadcrumb({ message: "Checked in Ana Cruz" });
  const cause = new Error("14 Marina Road");
  await handler(
    new RangeError("No pass for Ana Cruz\n at Marina (+2348031234567)", { cause }),
    true,
  );
  await sent();
  crashes.identify(null);
  crashes.report({ visitor: "Ana Cruz" });
  await sent();
  await once(standIn.close(), "close");

  const events = envelopes.map((envelope) => JSON.parse(envelope.split("\n")[2]!));
  expect(events.map(({ user }) => user)).toEqual([{ id: USER_ID }, undefined]);
  expect(events[0]).toMatchObject({
    level: "fatal",
    exception: { values: [{ type: "RangeError" }] },
  });
  expect(events[0].exception.values[0].stacktrace.frames).not.toEqual([]);
  expect(envelopes.join()).not.toMatch(/Ana|Cruz|Marina|2348031234567|breadcrumbs/);
  expect(appsOwnHandler).toHaveBeenCalledTimes(1);

  const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "warn")];
  crashes.report(new Error("Nobody is listening"));
  await sent();
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});

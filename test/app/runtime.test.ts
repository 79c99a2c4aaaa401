import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import type { SignedIn, Tokens } from "@/domain/accounts/types";
import { DAY, SECOND } from "@/domain/common/time";
import { apiFrom, type Call } from "@/src/api/api";
import { NoConnection } from "@/src/api/errors";
import { type Runtime, type Services, startRuntime } from "@/src/context/runtime";
import { communityChosen } from "@/src/store/preferences";

const GIDEON = { accessToken: "a", refreshToken: "r", user: { id: "gideon" } } as SignedIn;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const settle = () => vi.advanceTimersByTimeAsync(5 * SECOND);

/** A phone whose storage outlives each start of the app. */
function phone() {
  const state = {
    tokens: null as Tokens | null,
    stored: new Map<string, string>(),
    calls: [] as { name: string; accessToken?: string }[],
    answer: (async () => ({})) as Call,
    setConnected: (_connected: boolean) => {},
    clearAlerts: vi.fn(),
    clearShared: vi.fn(),
  };
  const services: Partial<Record<keyof Services, unknown>> &
    Pick<Services, "backend" | "tokens" | "storage" | "connectivity"> = {
    tokens: {
      read: async () => state.tokens,
      write: async (tokens) => void (state.tokens = tokens),
      clear: async () => void (state.tokens = null),
    },
    storage: {
      getItem: async (key) => state.stored.get(key) ?? null,
      setItem: async (key, value) => void state.stored.set(key, value),
      removeItem: async (key) => void state.stored.delete(key),
    },
    connectivity: { watch: (listener) => ((state.setConnected = listener), () => {}) },
    sharing: { clear: state.clearShared },
    alerts: { clear: state.clearAlerts },
    crashes: { identify: () => {} },
    backend: (credentials) => ({
      api: apiFrom((name, input, options) => {
        state.calls.push({ name, accessToken: credentials.get()?.accessToken });
        return state.answer(name, input, options);
      }),
      live: { open: () => ({ wake() {}, close() {} }) },
    }),
  };
  async function start() {
    const app = startRuntime(services as Services);
    await settle();
    return app;
  }
  async function signIn() {
    const app = await start();
    await app.session.begin(GIDEON);
    return app;
  }
  return Object.assign(state, { start, signIn, text: () => [...state.stored.values()].join() });
}

const read = (app: Runtime, name: string, keep: boolean, queryFn: () => unknown) =>
  app.queryClient.fetchQuery({ queryKey: [name], queryFn, meta: { keep, live: true } });
const noConnection = () => Promise.reject(new NoConnection());

describe("the offline cache", () => {
  it("holds what opted in through a restart, and nothing else", async () => {
    const device = phone();
    const app = await device.signIn();
    await read(app, "passes", true, () => "Ana Cruz");
    await read(app, "look-up", false, () => "Bola Ade");
    await settle();

    const restarted = await device.start();
    expect(restarted.status.get()).toBe("signedIn");
    expect(restarted.queryClient.getQueryData(["passes"])).toBe("Ana Cruz");
    expect(device.text()).not.toContain("Bola");
  });

  it("keeps an answer whose later read failed", async () => {
    const device = phone();
    const app = await device.signIn();
    await read(app, "passes", true, () => "Ana Cruz");
    await expect(read(app, "passes", true, noConnection)).rejects.toThrow();
    await settle();

    const { queryClient } = await device.start();
    expect(queryClient.getQueryState(["passes"])).toMatchObject({
      status: "success",
      data: "Ana Cruz",
    });
  });

  it.each([
    [29, "Ana Cruz"],
    [31, undefined],
  ])("after %i days holds %s", async (days, expected) => {
    const device = phone();
    await read(await device.signIn(), "passes", true, () => "Ana Cruz");
    await settle();
    vi.setSystemTime(Date.now() + days * DAY);
    expect((await device.start()).queryClient.getQueryData(["passes"])).toBe(expected);
  });

  it("leaves out what is too large to be read back", async () => {
    const device = phone();
    const app = await device.signIn();
    await read(app, "passes", true, () => "Ana Cruz");
    await read(app, "huge", true, () => "x".repeat(3_000_000));
    await settle();
    expect(device.text()).toContain("Ana Cruz");
    expect(device.text().length).toBeLessThan(10_000);
  });
});

describe("signing out", () => {
  it("wipes tokens, cache, choices, shared files and shown notifications, offline too", async () => {
    const device = phone();
    const app = await device.signIn();
    app.store.dispatch(communityChosen("jacaranda"));
    await settle();
    await read(app, "passes", true, () => "Ana Cruz");
    device.answer = noConnection;

    await app.session.signOut();
    await settle();
    expect(app.status.get()).toBe("signedOut");
    expect(device.tokens).toBeNull();
    expect(device.text()).not.toMatch(/Ana|jacaranda|gideon/);
    expect(app.queryClient.getQueryCache().getAll()).toEqual([]);
    // Once at the signed-out start, and once now.
    expect(device.clearAlerts).toHaveBeenCalledTimes(2);
    expect(device.clearShared).toHaveBeenCalledTimes(2);
  });

  it("ends the sign-in on the server", async () => {
    const device = phone();
    await (await device.signIn()).session.signOut();
    expect(device.calls).toEqual([{ name: "signOut", accessToken: "a" }]);
  });

  it("drops an answer that arrives afterwards", async () => {
    const device = phone();
    const app = await device.signIn();
    device.answer = async (name) => (name === "getMe" ? app.session.signOut() : {});
    await expect(app.api.getMe({})).rejects.toMatchObject({ status: 401 });
  });
});

describe("being offline", () => {
  it("follows the device and the latest call", async () => {
    const device = phone();
    const { api, offline } = await device.signIn();
    const startedEarlier = api.getMe({});
    device.setConnected(false);
    await startedEarlier;
    expect(offline.get()).toBe(true);

    await api.getMe({});
    expect(offline.get()).toBe(false);

    device.answer = noConnection;
    await expect(api.getMe({})).rejects.toThrow();
    expect(offline.get()).toBe(true);
  });
});

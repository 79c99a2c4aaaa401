import type { ServerResponse } from "node:http";
import { describe, expect, it } from "vitest";
import { invalid, notAllowed, notSignedIn, Refusal, tooOften } from "@/domain/api/refusal";
import type { RouteSpec } from "@/domain/api/route";
import { createClient } from "@/src/api/client";
import { NoConnection, problemText } from "@/src/api/errors";
import { createTransport, REQUEST_TIMEOUT } from "@/src/api/transport";
import { answer, credentialsHolding, type Heard, scriptedServer } from "./scripted-server";

const OLD = { accessToken: "old-access", refreshToken: "old-refresh" };
const NEW = { accessToken: "new-access", refreshToken: "new-refresh" };
const UPDATE = { communityId: "c1", title: "Water", body: "Off at noon" };

type Script = Parameters<typeof scriptedServer>[0];

async function clientOf(script: Script, timeout?: number) {
  const { origin, heard } = await scriptedServer(script);
  const { credentials, store } = await credentialsHolding({ ...OLD });
  const send = createTransport(origin, timeout);
  const refreshes = () => heard.filter(({ url }) => url === "/auth/refresh");
  return { api: createClient(send, credentials), send, credentials, store, heard, refreshes };
}

const refuse = (reply: ServerResponse, refusal: Refusal, headers = {}) =>
  answer(reply, refusal.status, refusal.toBody(), headers);

/** Takes only the new access token, and leaves refreshing to `onRefresh`. */
const expired =
  (onRefresh: (reply: ServerResponse) => unknown): Script =>
  ({ url, headers }: Heard, reply) => {
    if (url === "/auth/refresh") return onRefresh(reply);
    if (headers.authorization !== "Bearer new-access") return refuse(reply, notSignedIn());
    answer(reply, 200, { id: "me" });
  };

describe("a request", () => {
  it("carries the bearer token and the idempotency key", async () => {
    const { api, heard } = await clientOf((_, reply) => answer(reply, 200, { id: "u1" }));
    expect(await api.postUpdate(UPDATE, { idempotencyKey: "k1" })).toEqual({ id: "u1" });
    expect(heard[0]).toMatchObject({
      method: "POST",
      url: "/communities/c1/updates",
      headers: { authorization: "Bearer old-access", "idempotency-key": "k1" },
    });
    expect(JSON.parse(String(heard[0]?.body))).toEqual({ title: "Water", body: "Off at noon" });
  });

  it("uploads exactly a file's bytes, and keeps a download's byte-order mark", async () => {
    const { send, heard } = await clientOf((_, reply) => reply.end("\ufeffunit,Díaz"));
    const route: RouteSpec = {
      method: "POST",
      path: "/files",
      summary: "",
      access: "user",
      upload: { types: ["text/csv"], maxBytes: 10 },
      download: "text/csv",
    };
    const file = { type: "text/csv", bytes: Uint8Array.of(1, 2, 255, 4).subarray(1, 3) };
    expect(await send(route, { file }, {})).toBe("\ufeffunit,Díaz");
    expect(heard[0]?.headers["content-type"]).toBe("text/csv");
    expect([...heard[0]!.body]).toEqual([2, 255]);
  });
});

describe("a refusal", () => {
  it("keeps a 422's fields and a 429's wait", async () => {
    const { api } = await clientOf(({ method }, reply) =>
      method === "POST"
        ? refuse(reply, invalid({ title: "Enter a title" }))
        : refuse(reply, tooOften("Too many", 30), { "retry-after": "30" }),
    );
    await expect(api.postUpdate(UPDATE)).rejects.toMatchObject({
      status: 422,
      fields: { title: "Enter a title" },
    });
    await expect(api.getMe({})).rejects.toMatchObject({ status: 429, retryAfterSeconds: 30 });
  });

  it.each([notAllowed(), new Refusal(403, "host_only", "Only the host can answer")])(
    'reads "not allowed" for a 403, and signs nobody out: %s',
    async (refusal) => {
      const { api, store } = await clientOf((_, reply) => refuse(reply, refusal));
      expect(await api.getMe({}).catch(problemText)).toContain("not allowed");
      expect(store.tokens).toEqual(OLD);
    },
  );
});

describe("no connection", () => {
  it.each<[string, Script]>([
    ["a cut connection", (_, reply) => reply.destroy()],
    ["a proxy's 502", (_, reply) => reply.writeHead(502).end("Bad gateway")],
    ["the database being away", (_, reply) => refuse(reply, new Refusal(503, "away", "Away"))],
    ["a proxy's 504", (_, reply) => reply.writeHead(504).end()],
    ["a Wi-Fi portal's page", (_, reply) => reply.end("<html>Accept our terms</html>")],
  ])("is what %s becomes, and the write is sent once", async (_, script) => {
    const { api, heard } = await clientOf(script);
    expect(await api.postUpdate(UPDATE).catch(problemText)).toBe("No connection – try again");
    expect(heard).toHaveLength(1);
  });

  it("is what silence becomes after the timeout, which is 15 seconds", async () => {
    const { api, store } = await clientOf(() => undefined, 50);
    await expect(api.getMe({})).rejects.toBeInstanceOf(NoConnection);
    expect(store.tokens).toEqual(OLD);
    expect(REQUEST_TIMEOUT).toBe(15_000);
  });
});

describe("a 401", () => {
  it("gets one refresh for any number of calls, which repeat with their keys", async () => {
    const { api, store, heard, refreshes } = await clientOf(
      expired((reply) => answer(reply, 200, NEW)),
    );
    const reads = Array.from({ length: 5 }, () => api.getMe({}));
    await Promise.all([...reads, api.postUpdate(UPDATE, { idempotencyKey: "k1" })]);
    expect(refreshes()).toHaveLength(1);
    expect(store.tokens).toEqual(NEW);
    expect(heard.flatMap(({ headers }) => headers["idempotency-key"] ?? [])).toEqual(["k1", "k1"]);
  });

  it("signs out when the refresh is refused", async () => {
    const { api, store } = await clientOf(expired((reply) => refuse(reply, notSignedIn())));
    await expect(api.getMe({})).rejects.toMatchObject({ status: 401 });
    expect(store.tokens).toBeNull();
  });

  it("signs out, with no second refresh, when the new token is refused too", async () => {
    const { api, store, refreshes } = await clientOf(
      expired((reply) => answer(reply, 200, { ...NEW, accessToken: "also-refused" })),
    );
    await expect(api.getMe({})).rejects.toMatchObject({ status: 401 });
    expect(refreshes()).toHaveLength(1);
    expect(store.tokens).toBeNull();
  });

  it.each<[string, (reply: ServerResponse) => unknown]>([
    ["loses its reply", (reply) => reply.destroy()],
    ["gets a 429", (reply) => refuse(reply, tooOften("Busy", 1))],
    ["gets a 500", (reply) => refuse(reply, new Refusal(500, "internal", "Sorry"))],
  ])("leaves the user signed in when the refresh %s", async (_, fail) => {
    let tries = 0;
    const { api, store, refreshes } = await clientOf(
      expired((reply) => (++tries === 1 ? fail(reply) : answer(reply, 200, NEW))),
    );
    await expect(api.getMe({})).rejects.toThrow();
    expect(store.tokens).toEqual(OLD);
    expect(await api.getMe({})).toEqual({ id: "me" });
    expect(String(refreshes()[1]?.body)).toContain("old-refresh");
  });

  it("doesn't sign the user back in when the refresh ends after a sign-out", async () => {
    const client = await clientOf(
      expired(async (reply) => {
        await client.credentials.set(null);
        answer(reply, 200, NEW);
      }),
    );
    await client.api.getMe({});
    expect(client.store.tokens).toBeNull();
  });
});

import { describe, expect, it, onTestFinished } from "vitest";
import { WebSocket, WebSocketServer } from "ws";
import { notSignedIn } from "@/domain/api/refusal";
import { LIVE_CLOSE } from "@/domain/inbox/live";
import { backendAt } from "@/src/api/backend";
import { reconnectDelay } from "@/src/api/live-feed";
import { answer, credentialsHolding, scriptedServer } from "./scripted-server";

// Node 20 has no WebSocket of its own.
Object.assign(globalThis, { WebSocket });

async function openFeed(accessToken: string) {
  const { server, origin } = await scriptedServer(({ url, headers }, reply) => {
    if (url === "/auth/refresh") answer(reply, 200, { accessToken: "good", refreshToken: "next" });
    else if (headers.authorization === "Bearer good") answer(reply, 200, {});
    else answer(reply, 401, notSignedIn().toBody());
  });
  const sockets = new WebSocketServer({ server, path: "/live" });
  const greetings: string[] = [];
  sockets.on("connection", (socket) =>
    socket.once("message", (text) => {
      greetings.push(JSON.parse(String(text)).accessToken);
      if (greetings.at(-1) !== "good") return socket.close(LIVE_CLOSE.notSignedIn);
      socket.send('{"type":"ready"}');
      socket.on("message", () => socket.send('{"type":"pong"}'));
    }),
  );
  const { credentials } = await credentialsHolding({ accessToken, refreshToken: "first" });
  const heard: string[] = [];
  const feed = backendAt(origin)(credentials).live.open(({ type }) => heard.push(type));
  onTestFinished(() => feed.close());
  await expect.poll(() => heard).toEqual(["ready"]);
  return { feed, heard, greetings, sockets };
}

describe("the live feed's client", () => {
  it("reconnects by itself, and says so for the app to catch up", async () => {
    const { heard, sockets } = await openFeed("good");
    for (const socket of sockets.clients) socket.terminate();
    await expect.poll(() => heard).toEqual(["ready", "ready"]);
  });

  it("renews a stale token", async () => {
    const { greetings } = await openFeed("stale");
    expect([greetings[0], greetings.at(-1)]).toEqual(["stale", "good"]);
  });

  it("checks an open connection when woken, and opens no second one", async () => {
    const { feed, heard, greetings } = await openFeed("good");
    feed.wake();
    await expect.poll(() => heard).toEqual(["ready", "pong"]);
    expect(greetings).toHaveLength(1);
  });

  it("hangs up when closed", async () => {
    const { feed, sockets } = await openFeed("good");
    feed.close();
    await expect.poll(() => sockets.clients.size).toBe(0);
  });

  it("spreads its tries out, and never waits more than 20 seconds", () => {
    const delays = Array.from({ length: 100 }, () => reconnectDelay(2000));
    expect(new Set(delays).size).toBeGreaterThan(50);
    expect(Math.min(...delays)).toBeGreaterThanOrEqual(5000);
    expect(Math.max(...delays)).toBeLessThanOrEqual(20_000);
  });
});

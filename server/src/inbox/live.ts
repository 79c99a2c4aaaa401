import type { WebSocket } from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import { Refusal } from "@/domain/api/refusal";
import { SECOND } from "@/domain/common/time";
import { HEARTBEAT_INTERVAL, LIVE_CLOSE, LIVE_PATH } from "@/domain/inbox/live";
import { admitCaller } from "@/server/src/accounts/caller";
import { contextOf, type Platform } from "@/server/src/platform/context";
import { Audience, type Listener } from "./audience";
import { createRelay, tell } from "./relay";

export const GREETING_DEADLINE = 10 * SECOND;
export const MAX_SOCKETS_PER_USER = 20;
const GOODBYE_DEADLINE = SECOND;

function accessTokenIn(greeting: Buffer): string | null {
  try {
    const { accessToken } = JSON.parse(greeting.toString()) as { accessToken?: unknown };
    return typeof accessToken === "string" ? accessToken : null;
  } catch {
    return null;
  }
}

/** Serves the live feed. A socket proves itself once, and then lasts as long as its sign-in. */
export async function mountLiveFeed(app: FastifyInstance, platform: Platform): Promise<void> {
  const audience = new Audience();
  const relay = createRelay(platform, audience);
  const silent = new WeakSet<WebSocket>();
  await platform.bus.listen(relay);

  async function greet(socket: WebSocket, greeting: Buffer): Promise<void> {
    const accessToken = accessTokenIn(greeting);
    if (accessToken === null) return socket.close(LIVE_CLOSE.badGreeting);
    const { caller } = await admitCaller(contextOf(platform), accessToken, "user");
    if (socket.readyState !== socket.OPEN) return;

    const { userId, signInId } = caller;
    const listener: Listener = { userId, signInId, socket, staffOf: null };
    audience.add(listener);
    socket.on("close", () => audience.remove(listener));
    socket.on("message", () => tell(socket, { type: "pong" }));
    for (const oldest of audience.ofUser(caller.userId).slice(0, -MAX_SOCKETS_PER_USER)) {
      oldest.socket.close(LIVE_CLOSE.tryLater);
    }
    // The relay says `ready`, so that no change of access can slip in between.
    relay([{ kind: "access", userId: caller.userId }]);
  }

  app.get(LIVE_PATH, { websocket: true }, (socket) => {
    const deadline = setTimeout(() => socket.close(LIVE_CLOSE.noGreeting), GREETING_DEADLINE);
    socket.on("close", () => clearTimeout(deadline));
    socket.on("pong", () => silent.delete(socket));
    socket.once("message", (greeting: Buffer) => {
      clearTimeout(deadline);
      greet(socket, greeting).catch((error: unknown) => {
        const refused = error instanceof Refusal && error.status < 500;
        socket.close(refused ? LIVE_CLOSE.notSignedIn : LIVE_CLOSE.tryLater);
      });
    });
  });

  const heartbeat = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
    // A sign-in that runs out sends no hint.
    relay(audience.everyone().map(({ userId }) => ({ kind: "access", userId })));
  }, HEARTBEAT_INTERVAL);

  app.addHook("preClose", (done) => {
    clearInterval(heartbeat);
    // The plugin says goodbye to each. A phone out of range never answers, and can't be waited for.
    for (const socket of app.websocketServer.clients) {
      const deadline = setTimeout(() => socket.terminate(), GOODBYE_DEADLINE);
      socket.on("close", () => clearTimeout(deadline));
    }
    done();
  });
}

import { once } from "node:events";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import type { WebSocket } from "ws";
import { DAY, MINUTE } from "@/domain/common/time";
import { HEARTBEAT_INTERVAL, LIVE_CLOSE } from "@/domain/inbox/live";
import { GREETING_DEADLINE, MAX_SOCKETS_PER_USER } from "@/server/src/inbox/live";
import { notifyEach } from "@/server/src/inbox/notify";
import { tell } from "@/server/src/inbox/relay";
import { contextOf } from "@/server/src/platform/context";
import { transact } from "@/server/src/platform/transaction";
import { type Estate, makeEstate, PASSWORD, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { startServer } from "@/test/support/server";
import { listenAs, openSocket } from "./socket";

const server = await serverForFile();

const post = ({ admin, communityId }: Estate, title: string) =>
  admin.api.postUpdate({ communityId, title, body: "From ten until noon." });

const secondProcess = () => startServer({ environment: server.environment, clock: server.clock });

function fakeTimers(...toFake: ("setTimeout" | "setInterval")[]) {
  vi.useFakeTimers({ toFake });
  onTestFinished(() => void vi.useRealTimers());
}

describe("the greeting", () => {
  it.each([
    ['{"accessToken":"guessed"}', LIVE_CLOSE.notSignedIn],
    ['{"accessToken":7}', LIVE_CLOSE.badGreeting],
    ["null", LIVE_CLOSE.badGreeting],
    ["hello", LIVE_CLOSE.badGreeting],
  ])("%s closes the socket with %i", async (greeting, code) => {
    const { socket, closed, messages } = await openSocket(server);
    socket.send(greeting);
    expect(await closed).toBe(code);
    expect(messages).toEqual([]);
  });

  it("may not be large", async () => {
    const { socket, closed } = await openSocket(server);
    socket.send("x".repeat(2000));
    expect(await closed).toBe(1009);
  });

  it("must come in time", async () => {
    await server.listen();
    fakeTimers("setTimeout");
    const { closed } = await openSocket(server);
    vi.advanceTimersByTime(GREETING_DEADLINE);
    vi.useRealTimers();
    expect(await closed).toBe(LIVE_CLOSE.noGreeting);
  });
});

describe("delivery", () => {
  it("reaches a socket on another process, as the inbox has it", async () => {
    const estate = await makeEstate(server);
    const other = await secondProcess();
    onTestFinished(() => other.close());
    const line = await listenAs(other, estate.resident);
    await post(estate, "Water");
    await expect.poll(line.updates).toEqual(["Water"]);
    const { items } = await estate.resident.api.listNotifications();
    expect(line.heard("notification").at(-1)?.notification).toEqual(items[0]);
  });

  it("brings a thousand notices of one transaction, each once and in order", async () => {
    const { communityId, resident } = await makeEstate(server);
    const line = await listenAs(server, resident);
    const titles = Array.from({ length: 1000 }, (_, at) => `Guest ${at} has arrived`);
    const about = { communityId, type: "check_in", refId: communityId, body: "" } as const;
    await transact(contextOf(server.platform), async (tx) =>
      notifyEach(
        tx,
        titles.map((title) => [[resident.id], { ...about, title }]),
      ),
    );
    const arrivals = () =>
      line
        .heard("notification")
        .flatMap(({ notification: { type, title } }) => (type === "check_in" ? title : []));
    await expect.poll(arrivals).toEqual(titles);
  });

  it("tells a community's staff of its changes, and nobody else", async () => {
    const [estate, elsewhere] = [await makeEstate(server), await makeEstate(server)];
    const guard = await listenAs(server, estate.guard);
    const resident = await listenAs(server, estate.resident);
    const stranger = await listenAs(server, elsewhere.guard);
    const change = { type: "changed", communityId: estate.communityId };

    await post(estate, "First");
    await post(estate, "Second");
    await post(elsewhere, "Their own");
    await expect.poll(() => guard.messages).toContainEqual(change);
    await expect.poll(resident.updates).toEqual(["First", "Second"]);
    await expect.poll(stranger.updates).toEqual(["Their own"]);
    expect([...resident.messages, ...stranger.messages]).not.toContainEqual(change);
  });

  it("outlasts the access token with which the socket opened", async () => {
    const estate = await makeEstate(server);
    const line = await listenAs(server, estate.resident);
    server.clock.advance(20 * MINUTE);
    await post(estate, "Water");
    await expect.poll(line.updates).toEqual(["Water"]);
  });

  it("says to catch up after the process was cut off from the database", async () => {
    const estate = await makeEstate(server);
    const line = await listenAs(server, estate.resident);
    await server.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and query = 'listen gatelight'`,
    );
    await expect.poll(() => line.heard("ready")).toHaveLength(2);
    await post(estate, "Water");
    await expect.poll(line.updates).toEqual(["Water"]);
  });
});

describe("losing access", () => {
  it("closes a signed-out socket, and not the user's others", async () => {
    const estate = await makeEstate(server);
    const { email } = estate.resident;
    const tokens = await server.client().signIn({ email, password: PASSWORD });
    const leaving = await listenAs(server, { tokens: async () => tokens });
    const staying = await listenAs(server, estate.resident);

    await server.client(() => tokens.accessToken).signOut();
    expect(await leaving.closed).toBe(LIVE_CLOSE.notSignedIn);
    await post(estate, "Water");
    await expect.poll(staying.updates).toEqual(["Water"]);
  });

  it("tells an ended sign-in nothing, even if no hint said that it ended", async () => {
    const estate = await makeEstate(server);
    const line = await listenAs(server, estate.resident);
    await server.query("delete from sign_ins where user_id = $1", [estate.resident.id]);
    await post(estate, "Water");
    expect(await line.closed).toBe(LIVE_CLOSE.notSignedIn);
    expect(line.updates()).toEqual([]);
  });

  it("tells a removed guard nothing more of that community", async () => {
    const [estate, elsewhere] = [await makeEstate(server), await makeEstate(server)];
    await elsewhere.addMember(estate.guard, "resident", "A-1");
    const line = await listenAs(server, estate.guard);
    await estate.admin.api.removeMembership({ membershipId: estate.guard.membershipId });
    await post(elsewhere, "Before");
    await expect.poll(line.updates).toEqual(["Before"]);

    line.messages.length = 0;
    await post(estate, "Not for them");
    await post(elsewhere, "After");
    await expect.poll(line.updates).toEqual(["After"]);
    expect(JSON.stringify(line.messages)).not.toContain(estate.communityId);
  });
});

describe("upkeep", () => {
  it("drops a socket that stops answering, and closes one whose sign-in ran out", async () => {
    const person = await signUp(server, "Rosa Mendes");
    fakeTimers("setInterval");
    const other = await secondProcess();
    onTestFinished(() => other.close());
    const dead = await listenAs(other, person, { autoPong: false });
    const alive = await listenAs(other, person);

    async function beat() {
      vi.advanceTimersByTime(HEARTBEAT_INTERVAL);
      await once(alive.socket, "ping");
      // The answer to this follows the server's reading of the pong.
      alive.socket.send('{"type":"ping"}');
      await once(alive.socket, "message");
    }
    await beat();
    await beat();
    expect(await dead.closed).toBe(1006);
    expect(alive.heard("pong")).toHaveLength(2);

    server.clock.advance(31 * DAY);
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL);
    expect(await alive.closed).toBe(LIVE_CLOSE.notSignedIn);
  });

  it("drops a socket that has fallen behind, and queues no more for it", () => {
    const slow = {
      OPEN: 1,
      readyState: 1,
      bufferedAmount: 2 ** 20,
      send: vi.fn(),
      terminate: vi.fn(),
    };
    tell(slow as unknown as WebSocket, { type: "ready" });
    expect(slow.terminate).toHaveBeenCalledOnce();
    expect(slow.send).not.toHaveBeenCalled();
  });

  it("closes a user's oldest socket when they open too many", async () => {
    const person = await signUp(server, "Rosa Mendes");
    const oldest = await listenAs(server, person);
    for (let count = 0; count < MAX_SOCKETS_PER_USER; count++) await listenAs(server, person);
    expect(await oldest.closed).toBe(LIVE_CLOSE.tryLater);
  });

  it("says goodbye on stopping, and doesn't wait for a socket that can't answer", async () => {
    const person = await signUp(server, "Rosa Mendes");
    const other = await secondProcess();
    const [polite, deaf] = [await listenAs(other, person), await listenAs(other, person)];
    deaf.socket.pause();
    await other.close();
    expect(await polite.closed).not.toBe(1006);
    await expect.poll(() => other.app.websocketServer.clients.size).toBe(0);
  });
});

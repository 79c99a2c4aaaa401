import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";
import { type Database, statement } from "./database";

/** News for open sockets. It holds ids only, and may be lost: the database is the truth. */
export type Hint =
  | { kind: "notification"; userId: string; id: string }
  /** For the community's guards and admins, and for the one member whom it concerns. */
  | { kind: "changed"; communityId: string; userId?: string }
  /** Sign-ins or memberships of this user have changed. */
  | { kind: "access"; userId: string }
  /** Hints may have been lost, so every socket should catch up. */
  | { kind: "gap" };

export type HintListener = (hints: Hint[]) => void;

/** Carries hints to every server process, this one included. */
export interface Bus {
  publish: (hints: Hint[]) => void;
  /** Resolves once this process hears. */
  listen: (listener: HintListener) => Promise<void>;
  close: () => Promise<void>;
}

const CHANNEL = "gatelight";
/** A hint takes at most 120 bytes, and PostgreSQL limits a payload to 8,000. */
const HINTS_PER_PAYLOAD = 60;
const RECONNECT_MS = 500;
/** The pause after a batch, in which a busy server gathers the next. */
const GATHER_MS = 10;
const NOTIFY = statement("notify", `select pg_notify('${CHANNEL}', unnest($1::text[]))`);

export function openBus(config: pg.ClientConfig, database: Database, log: Logger): Bus {
  const listeners: HintListener[] = [];
  const waiting: Hint[] = [];
  let sending: Promise<void> | undefined;
  let client: pg.Client | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  // NOTIFY serialises the commits that contain it, so hints go out after theirs, in batches.
  async function sendWaiting(): Promise<void> {
    while (waiting.length > 0) {
      const payloads: string[] = [];
      while (waiting.length > 0)
        payloads.push(JSON.stringify(waiting.splice(0, HINTS_PER_PAYLOAD)));
      await database.run(NOTIFY, [payloads]).catch(async () => {
        await sleep(RECONNECT_MS);
        waiting.length = 0;
        if (!closed) waiting.push({ kind: "gap" });
      });
      await sleep(GATHER_MS);
    }
    sending = undefined;
  }

  function deliver(hints: Hint[]): void {
    for (const listener of listeners) listener(hints);
  }

  async function connect(): Promise<void> {
    client = new pg.Client(config);
    client.on("notification", ({ payload }) => deliver(JSON.parse(payload ?? "[]") as Hint[]));
    client.on("error", () => log.warn("The live listener lost its connection"));
    client.once("end", () => {
      if (closed) return;
      retry = setTimeout(() => {
        connect().then(
          () => deliver([{ kind: "gap" }]),
          () => undefined,
        );
      }, RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  return {
    publish(hints) {
      for (const hint of hints) waiting.push(hint);
      if (waiting.length > 0) sending ??= sendWaiting();
    },
    async listen(listener) {
      listeners.push(listener);
      if (!client) await connect();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([sending, client?.end()]);
    },
  };
}

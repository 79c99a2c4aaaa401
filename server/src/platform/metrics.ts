import { timingSafeEqual } from "node:crypto";
import type { FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import { notSignedIn } from "@/domain/api/refusal";
import type { Platform } from "./context";
import { statement } from "./database";
import { queueOf } from "./overload";

const OUTBOX = statement<{ waiting: number; oldest: Date | null }>(
  "measure-outbox",
  "select count(*)::integer as waiting, min(created_at) as oldest from outbox",
);

/** Serves Prometheus metrics at /metrics, to callers who hold the token. */
export function serveMetrics(app: FastifyInstance, platform: Platform, token: string): void {
  const { database, gateDatabase, vault, clock } = platform;
  const registry = new Registry();
  const registers = [registry];
  const gauge = (name: string, help: string, labelNames: string[] = []): Gauge =>
    new Gauge({ name: `gatelight_${name}`, help, labelNames, registers });

  collectDefaultMetrics({ register: registry });
  const databaseUp = gauge("database_up", "1 if PostgreSQL answers");
  const connections = gauge("database_connections", "Open connections", ["pool"]);
  const queue = gauge("database_queue", "Work that waits for a connection", ["pool"]);
  const sockets = gauge("live_sockets", "Open sockets of the live feed");
  const unsent = gauge("outbox_messages", "Mail and SMS not yet sent, by any process");
  const oldestUnsent = gauge("outbox_oldest_seconds", "Age of the oldest unsent message");
  const durations = new Histogram({
    name: "gatelight_request_seconds",
    help: "Time to answer a request",
    labelNames: ["method", "route", "status"],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
    registers,
  });

  app.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? "unknown", status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const expected = vault.hash("metrics", `Bearer ${token}`);
  app.get("/metrics", async (request, reply) => {
    const given = vault.hash("metrics", request.headers.authorization ?? "");
    if (!timingSafeEqual(given, expected)) throw notSignedIn();

    for (const [name, pooled] of Object.entries({ general: database, gate: gateDatabase })) {
      connections.set({ pool: name }, pooled.pool.totalCount);
      queue.set({ pool: name }, queueOf(pooled));
    }
    sockets.set(app.websocketServer.clients.size);
    const [outbox] = await gateDatabase.run(OUTBOX).catch(() => []);
    databaseUp.set(outbox ? 1 : 0);
    if (outbox) {
      unsent.set(outbox.waiting);
      oldestUnsent.set(outbox.oldest ? (clock().getTime() - outbox.oldest.getTime()) / 1000 : 0);
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}

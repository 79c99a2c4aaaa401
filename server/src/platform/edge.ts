import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";
import type { Settings } from "./settings";

/** What every answer carries, and which other origins may call. A page sets its own policy. */
export async function guardEdge(app: FastifyInstance, settings: Settings): Promise<void> {
  const headers: Record<string, string> = {
    "cache-control": "no-store",
    "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    "referrer-policy": "no-referrer",
    "x-content-type-options": "nosniff",
  };
  if (settings.publicUrl.startsWith("https:")) {
    headers["strict-transport-security"] = "max-age=31536000";
  }
  app.addHook("onRequest", (request, reply, done) => {
    void reply.headers(headers).header("x-request-id", request.id);
    done();
  });

  if (settings.corsOrigins.length === 0) return;
  await app.register(cors, {
    origin: settings.corsOrigins,
    methods: ["GET", "POST", "PATCH", "DELETE"],
    allowedHeaders: ["authorization", "content-type", "idempotency-key"],
    exposedHeaders: ["content-disposition", "date", "retry-after", "x-request-id"],
    maxAge: 7200,
  });
}

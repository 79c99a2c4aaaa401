import { randomBytes } from "node:crypto";
import type { FastifyInstance } from "fastify";
import pino, { type DestinationStream, type Logger } from "pino";
import { SendFailure } from "./senders";

/** A message can quote the value that caused it, so only an error's kind and place are logged. */
export function describeFailure(error: unknown): object {
  if (error instanceof SendFailure) return { reason: error.message };
  if (!(error instanceof Error)) return { kind: typeof error };
  const { name, code, message, stack = "" } = error as NodeJS.ErrnoException;
  return { kind: name, code, frames: stack.replace(message, "").match(/(?<=^ +at ).+/gm) };
}

export function openLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      // Plugins log errors, requests and paths under these names. A path can hold a link's secret.
      serializers: { err: describeFailure, req: () => undefined, path: () => undefined },
      hooks: {
        logMethod(line, write) {
          const [first] = line as unknown[];
          const err = first instanceof Error ? first : (first as { err?: unknown } | null)?.err;
          write.apply(this, err ? [{ err }, "A library reported an error"] : line);
        },
      },
    },
    // Gathered, since a write for each request would be a large share of a quick one's cost.
    destination ??
      pino.destination({ sync: false, minLength: 4096, maxLength: 2 ** 24, periodicFlush: 200 }),
  );
}

/** Ids that differ across processes, and cost only a count. */
export function requestIds(): () => string {
  const prefix = randomBytes(4).toString("hex");
  let count = 0;
  return () => `${prefix}-${++count}`;
}

/** One line for each request. It names the route's pattern, never the address that was asked. */
export function logRequests(app: FastifyInstance): void {
  app.addHook("onResponse", (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}

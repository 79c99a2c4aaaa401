import type { FastifyError, FastifyInstance } from "fastify";
import { isDatabaseAway } from "@/server/src/platform/errors";
import { sendPage } from "./frame";
import { messagePage } from "./message";

const AWAY = messagePage({
  tone: "warn",
  label: "Not available right now",
  note: "Reload this page in a moment.",
});

/** Within `scope`, a database that is away gets a page that people can read, and not JSON. */
export function showOutagesAsPages(scope: FastifyInstance): void {
  scope.setErrorHandler((error: FastifyError, _request, reply) => {
    if (!isDatabaseAway(error)) throw error;
    return sendPage(reply.header("retry-after", 1), { ...AWAY, statusCode: 503 });
  });
}

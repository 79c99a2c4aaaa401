import type { FastifyError, FastifyInstance } from "fastify";
import { isDatabaseAway } from "@/server/src/platform/errors";
import { sendPage } from "./frame";
import { messagePage } from "./message";
import { linkButton } from "./parts";

const NOT_READ = "The fault is on our side. Keep this link, and try again in a moment.";
const NOT_STORED = "Your answer may not have reached the gate. Try again in a moment.";
/** An empty address is the page's own, so the page need not hold its secret. */
const TRY_AGAIN = linkButton("Try again", "");

/** Within `scope`, a database that is away gets a page that people can read, and not JSON. */
export function showOutagesAsPages(scope: FastifyInstance): void {
  scope.setErrorHandler((error: FastifyError, request, reply) => {
    if (!isDatabaseAway(error)) throw error;
    const note = request.method === "POST" ? NOT_STORED : NOT_READ;
    const page = messagePage({ tone: "warn", label: "Not available right now", note }, TRY_AGAIN);
    return sendPage(reply.header("retry-after", 1), { ...page, statusCode: 503 });
  });
}

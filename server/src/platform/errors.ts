import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal, tooLarge } from "@/domain/api/refusal";

/** Socket errors, and PostgreSQL's classes for lost connections, no resources and shutdown. */
const AWAY_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;
const AWAY_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge("The request is too large");
  if (error.statusCode === 415) {
    return new Refusal(415, "unsupported_type", "This route doesn't take that Content-Type");
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, "bad_request", "The request could not be read");
  }
  if (AWAY_CODE.test(error.code) || AWAY_MESSAGE.test(error.message)) {
    return new Refusal(503, "unavailable", "No connection – try again", { retryAfterSeconds: 1 });
  }
  return null;
}

/** The one place where an error becomes an answer. Nothing of an unexpected one is shown. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let refusal = refusalFor(error);
  if (!refusal) {
    // A message can quote the value that caused it, so only its kind and its place are logged.
    const frames = error.stack?.split("\n").filter((line) => /^\s+at /.test(line));
    request.log.error({ name: error.name, code: error.code, frames }, "A request failed");
    refusal = new Refusal(500, "internal", "Something went wrong on the server");
  }
  if (refusal.retryAfterSeconds) void reply.header("retry-after", refusal.retryAfterSeconds);
  void reply.code(refusal.status).type("application/json").send(refusal.toBody());
}

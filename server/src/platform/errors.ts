import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal, tooLarge } from "@/domain/api/refusal";
import { describeFailure } from "./log";

/** Socket errors, and PostgreSQL's codes for lost connections, no resources, shutdown, deadlock. */
const AWAY_CODE =
  /^(ECONN\w+|E\w+UNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3}|40P01)$/;
const AWAY_MESSAGE =
  /Connection terminated|timeout (exceeded when trying to connect|expired)|not queryable/;

/** Whether the same request could succeed if it were sent again a little later. */
export function isDatabaseAway(error: NodeJS.ErrnoException): boolean {
  return (
    error.syscall === "connect" ||
    AWAY_CODE.test(error.code ?? "") ||
    AWAY_MESSAGE.test(error.message)
  );
}

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return tooLarge("The request is too large");
  if (error.statusCode === 415) {
    return new Refusal(415, "unsupported_type", "This route doesn't take that Content-Type");
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, "bad_request", "The request could not be read");
  }
  if (isDatabaseAway(error)) {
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
    request.log.error({ failure: describeFailure(error) }, "A request failed");
    refusal = new Refusal(500, "internal", "Something went wrong on the server");
  }
  if (refusal.retryAfterSeconds) void reply.header("retry-after", refusal.retryAfterSeconds);
  void reply.code(refusal.status).type("application/json").send(refusal.toBody());
}

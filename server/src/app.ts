import websocket from "@fastify/websocket";
import Fastify, {
  errorCodes,
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
} from "fastify";
import { notFound } from "@/domain/api/refusal";
import type { Platform } from "./platform/context";
import { statement } from "./platform/database";
import { guardEdge } from "./platform/edge";
import { answerError } from "./platform/errors";
import { logRequests, requestIds } from "./platform/log";
import { serveMetrics } from "./platform/metrics";
import { registerRoutes } from "./router";

const BODY_BYTES = 128 * 1024;
const SOCKET_MESSAGE_BYTES = 1024;
const SLOWEST_CLIENT_MS = 120_000;
const PING = statement("ping", "select");

/** Builds the server without listening, so that tests can inject requests. */
export async function buildApp(platform: Platform): Promise<FastifyInstance> {
  const { settings, gateDatabase } = platform;
  const app = Fastify({
    loggerInstance: platform.log as FastifyBaseLogger,
    // Fastify's own lines hold the address, and a link's secret is part of its address.
    logController: new LogController({ disableRequestLogging: true }),
    // With no options, pino takes its quick path.
    childLoggerFactory: (logger, bindings) => logger.child(bindings),
    genReqId: requestIds(),
    bodyLimit: BODY_BYTES,
    requestTimeout: SLOWEST_CLIENT_MS,
    connectionTimeout: SLOWEST_CLIENT_MS,
    // A request that arrives on an open connection while the server stops is still answered.
    return503OnClosing: false,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: answerError,
  });
  logRequests(app);
  if (settings.metricsToken) serveMetrics(app, platform, settings.metricsToken);
  await guardEdge(app, settings);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound("route");
  });

  // Many clients send a content type on a POST that has no body: JSON's, or a form's.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body === "") done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
  app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (_request, body, done) =>
    done(body.length === 0 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );

  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_BYTES } });
  app.get("/health", async () => {
    await gateDatabase.run(PING);
    return { status: "ready" };
  });
  await registerRoutes(app, platform);
  return app;
}

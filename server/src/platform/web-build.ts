import helmet from "@fastify/helmet";
import files from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { WEB_APP_PATH } from "@/domain/common/web-app";
import type { Settings } from "./settings";

/** The export names each file in these folders by a hash of its content. */
const HASHED = /^(_expo|assets)\//;
const FILE = /\.\w+$/;

function contentPolicy({ publicUrl, sentryOrigin }: Settings): Record<string, string[]> {
  return {
    defaultSrc: ["'none'"],
    // The QR decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // React Native for Web writes its style sheet as it runs.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:", "blob:"],
    fontSrc: ["'self'"],
    connectSrc: [
      "'self'",
      publicUrl.replace(/^http/, "ws"),
      ...(sentryOrigin ? [sentryOrigin] : []),
    ],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  };
}

/** Serves the app's web build from `root`. Any address that isn't a file is one of its screens. */
export async function serveWebBuild(
  app: FastifyInstance,
  settings: Settings,
  root: string,
): Promise<void> {
  await app.register(async (scope) => {
    // The API's policy allows nothing, and would win over the one below.
    scope.addHook("onRequest", (_request, reply, done) => {
      void reply.removeHeader("content-security-policy");
      done();
    });
    await scope.register(helmet, {
      contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(settings) },
      strictTransportSecurity: false,
      xFrameOptions: { action: "deny" },
    });
    await scope.register(files, { root, serve: false, preCompressed: true });

    for (const path of ["/", WEB_APP_PATH])
      scope.get(path, (_request, reply) => reply.redirect(`${WEB_APP_PATH}/`));
    scope.get<{ Params: { "*": string } }>(
      `${WEB_APP_PATH}/*`,
      ({ params: { "*": path } }, reply) => {
        void reply.header("vary", "accept-encoding");
        if (HASHED.test(path)) return reply.sendFile(path, { maxAge: "1y", immutable: true });
        return reply
          .header("permissions-policy", "camera=(self), microphone=(), geolocation=()")
          .sendFile(FILE.test(path) ? path : "index.html");
      },
    );
  });
}

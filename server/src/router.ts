import type { FastifyInstance, FastifyRequest } from "fastify";
import { readInput } from "@/domain/api/input";
import { invalid, notFound, Refusal, tooLarge } from "@/domain/api/refusal";
import { isWrite, type RouteSpec } from "@/domain/api/route";
import { routes } from "@/domain/api/routes";
import { isId } from "@/domain/common/fields";
import { gateRoutes } from "@/domain/gate/routes";
import { walkInRoutes } from "@/domain/walk-ins/routes";
import { admitCaller } from "./accounts/caller";
import { contextOf, type Platform } from "./platform/context";
import { refuseIfBusy } from "./platform/overload";
import { once } from "./platform/retries";
import type { Download, RequestContext } from "./platform/subject";
import { transact } from "./platform/transaction";
import { subjects } from "./subjects";

/** Each subject's `Handlers` type holds the exact pairing of route, context and input. */
type Handler = (ctx: RequestContext, input: object) => Promise<unknown>;
type Request = FastifyRequest<{ Params: Record<string, string> }>;

const LONGEST_KEY = 200;
/** What a car at the barrier waits on. A guard's token may need refreshing at any moment. */
const GATE_ROUTES = new Set([...Object.keys({ ...gateRoutes, ...walkInRoutes }), "refresh"]);

function idsOf(request: Request): Record<string, string> {
  const ids: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params)) {
    ids[name] = value.toLowerCase();
    if (!isId(ids[name])) throw notFound(name.replace(/Id$/, ""));
  }
  return ids;
}

/** A parameter with no value, as in `?communityId=&when=past`, counts as left out. */
function queryOf({ query }: Request): object {
  return Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ""));
}

/** The body in the form in which a repeat is compared with the first attempt. */
function comparableBody({ body }: Request): string | Buffer {
  if (Buffer.isBuffer(body)) return body;
  try {
    return JSON.stringify(body ?? {});
  } catch {
    throw tooLarge("The request is nested too deeply");
  }
}

function inputOf(route: RouteSpec, request: Request, now: Date): object {
  if (route.upload) {
    if (!Buffer.isBuffer(request.body)) {
      throw new Refusal(
        415,
        "unsupported_type",
        `Send a file as ${route.upload.types.join(" or ")}`,
      );
    }
    const type = request.headers["content-type"]?.split(";")[0]?.trim().toLowerCase();
    return { file: { type, bytes: request.body } };
  }
  const sent = route.method === "GET" ? queryOf(request) : request.body;
  return route.input ? (readInput(route.input, sent, { now }) as object) : {};
}

async function answer(
  platform: Platform,
  route: RouteSpec,
  handler: Handler,
  request: Request,
): Promise<unknown> {
  const ids = idsOf(request);
  const client = { address: request.ip, userAgent: request.headers["user-agent"] ?? "" };
  const anonymous = { ...contextOf(platform), client };
  const handle = (ctx: RequestContext): Promise<unknown> =>
    handler(ctx, { ...inputOf(route, request, ctx.now), ...ids });
  if (route.access === "anyone") return handle(anonymous);

  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const admitted = await admitCaller(anonymous, token, route.access, ids.communityId);
  const ctx = { ...anonymous, ...admitted };
  if (!isWrite(route)) return handle(ctx);

  const idempotencyKey = request.headers["idempotency-key"]?.toString();
  if (!idempotencyKey) return transact(ctx, handle);
  if (idempotencyKey.length > LONGEST_KEY) {
    throw invalid({ "Idempotency-Key": `Use at most ${LONGEST_KEY} characters` });
  }
  const attempt = {
    userId: ctx.caller.userId,
    idempotencyKey,
    route: `${request.method} ${request.url}`,
    body: comparableBody(request),
  };
  // Input is read under the claim, since a repeat gets its answer even if the rules now say no.
  return once(ctx, attempt, handle);
}

function register(
  app: FastifyInstance,
  platform: Platform,
  route: RouteSpec,
  handler: Handler,
): void {
  app.route<{ Params: Record<string, string> }>({
    method: route.method,
    url: route.path,
    bodyLimit: route.upload?.maxBytes,
    exposeHeadRoute: false,
    handler: async (request, reply) => {
      refuseIfBusy(platform.database);
      const result = await answer(platform, route, handler, request);
      if (!route.download) return result;
      const { fileName, content } = result as Download;
      return reply
        .type(`${route.download}; charset=utf-8`)
        .header("content-disposition", `attachment; filename="${encodeURIComponent(fileName)}"`)
        .send(content);
    },
  });
}

/** Serves every route of the domain's table with its subject's handler. */
export async function registerRoutes(app: FastifyInstance, general: Platform): Promise<void> {
  const table: Record<string, RouteSpec> = routes;
  const atGate = { ...general, database: general.gateDatabase };
  for (const subject of subjects) {
    for (const [name, handler] of Object.entries<Handler>(subject.handlers)) {
      const route = table[name];
      if (!route) throw new Error(`The handler ${name} has no route`);
      const platform = GATE_ROUTES.has(name) ? atGate : general;
      const { upload } = route;
      if (!upload) {
        register(app, platform, route, handler);
        continue;
      }
      await app.register((scope, _options, done) => {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser([...upload.types], { parseAs: "buffer" }, (_, bytes, parsed) =>
          parsed(null, bytes),
        );
        scope.setErrorHandler((error: { statusCode?: number } & Error) => {
          const megabytes = Math.round(upload.maxBytes / 2 ** 20);
          throw error.statusCode === 413
            ? tooLarge(`The file is larger than ${megabytes} MB`)
            : error;
        });
        register(scope, platform, route, handler);
        done();
      });
    }
    const { mount } = subject;
    if (!mount) continue;
    await app.register(async (scope) => {
      scope.addHook("preHandler", async () => refuseIfBusy(general.database));
      await mount(scope, general);
    });
  }
}

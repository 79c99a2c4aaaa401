import { deletionRequested } from "@/domain/accounts/deletion";
import { readInput } from "@/domain/api/input";
import { keyReused, notAllowed, notFound, notSignedIn } from "@/domain/api/refusal";
import type { HttpRequest } from "@/domain/api/request";
import { isWrite, type RouteSpec } from "@/domain/api/route";
import { type RouteName, type Routes, routes } from "@/domain/api/routes";
import { isId } from "@/domain/common/fields";
import { hasAccess } from "@/domain/communities/roles";
import { accounts } from "./accounts";
import { communities } from "./communities";
import type { CallerContext, Context, Handlers } from "./context";
import { gate } from "./gate";
import { inbox } from "./inbox";
import { passes } from "./passes";
import { userOf, viewerIn } from "./people";
import { record } from "./record";
import { regulars } from "./regulars";
import { requests } from "./requests";
import { roster } from "./roster";
import { signInWith } from "./sign-ins";
import { walkIns } from "./walk-ins";

const handlers: Handlers<Routes> = {
  ...accounts,
  ...communities,
  ...roster,
  ...passes,
  ...regulars,
  ...gate,
  ...walkIns,
  ...requests,
  ...inbox,
  ...record,
};

export interface Request extends HttpRequest {
  accessToken?: string;
  idempotencyKey?: string;
}

const MATCHERS = Object.entries<RouteSpec>(routes).map(([name, { method, path }]) => ({
  name: name as RouteName,
  pattern: new RegExp(`^${method} ${path.replace(/:(\w+)/g, "(?<$1>[^/?]+)")}(\\?|$)`),
}));

export function matchRoute({ method, url }: HttpRequest): {
  name: RouteName;
  ids: Record<string, string>;
} {
  for (const { name, pattern } of MATCHERS) {
    const match = pattern.exec(`${method} ${url}`);
    if (match) return { name, ids: { ...match.groups } };
  }
  throw notFound("address");
}

function admit(
  ctx: Context,
  access: Exclude<RouteSpec["access"], "anyone">,
  accessToken?: string,
  communityId = "",
): CallerContext {
  const signIn = signInWith(ctx, accessToken);
  if (!signIn) throw notSignedIn();
  const caller = { ...ctx, userId: signIn.userId, signInId: signIn.id };
  if (access === "account") return caller;
  if (userOf(ctx, caller.userId).deletionRequestedAt) throw deletionRequested();
  if (access === "user" || hasAccess(viewerIn(caller, communityId).role, access)) return caller;
  throw notAllowed();
}

function inputOf(route: RouteSpec, { url, contentType, body }: HttpRequest, now: Date): object {
  if (route.upload) return { file: { type: contentType, bytes: body } };
  if (!route.input) return {};
  const query = Object.fromEntries(
    [...new URLSearchParams(url.split("?")[1])].filter(([, value]) => value !== ""),
  );
  return readInput(route.input, typeof body === "string" ? JSON.parse(body) : query, { now });
}

/** Gives the body of a success, or throws a `Refusal`. */
export function answer(ctx: Context, request: Request): string {
  const { name, ids } = matchRoute(request);
  for (const [parameter, id] of Object.entries(ids)) {
    if (!isId(id)) throw notFound(parameter.replace(/Id$/, ""));
  }
  const route: RouteSpec = routes[name];
  const handler = handlers[name] as (ctx: Context, input: object) => unknown;
  function handle(as: Context): string {
    const result = handler(as, { ...inputOf(route, request, ctx.now), ...ids });
    return route.download ? String(result) : JSON.stringify(result);
  }
  if (route.access === "anyone") return handle(ctx);

  const caller = admit(ctx, route.access, request.accessToken, ids.communityId);
  if (!isWrite(route) || !request.idempotencyKey) return handle(caller);

  const key = `${caller.userId} ${request.idempotencyKey}`;
  const sent = `${request.method} ${request.url} ${String(request.body)}`;
  const first = ctx.state.retries.get(key) ?? { request: sent, answer: handle(caller) };
  if (first.request !== sent) throw keyReused();
  ctx.state.retries.set(key, first);
  return first.answer;
}

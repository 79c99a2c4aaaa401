import { Refusal } from "@/domain/api/refusal";
import { type HttpRequest, toHttpRequest } from "@/domain/api/request";
import type { RouteSpec } from "@/domain/api/route";
import { type Input, type Result, type RouteName, routes } from "@/domain/api/routes";

/** One method for each route. A refusal is thrown: `await expect(call).rejects.toMatchObject(...)`. */
export type Client = {
  [Name in RouteName]: (
    input?: Partial<Input<Name>>,
    options?: { idempotencyKey?: string },
  ) => Promise<Result<Name>>;
};

export type Transport = (
  request: HttpRequest & { headers: Record<string, string> },
) => Promise<{ status: number; text: string; retryAfter?: unknown }>;

export function clientOver(
  transport: Transport,
  accessToken?: () => Promise<string> | string,
): Client {
  const call = async (route: RouteSpec, input?: object, idempotencyKey?: string) => {
    const request = toHttpRequest(route, input);
    const headers: Record<string, string> = {};
    if (request.contentType) headers["content-type"] = request.contentType;
    if (accessToken) headers.authorization = `Bearer ${await accessToken()}`;
    if (idempotencyKey) headers["idempotency-key"] = idempotencyKey;
    const { status, text, retryAfter } = await transport({ ...request, headers });
    if (status === 200) return route.download ? text : JSON.parse(text);
    const { code, message, fields } = JSON.parse(text).error;
    throw new Refusal(status, code, message, {
      fields,
      retryAfterSeconds: Number(retryAfter) || undefined,
    });
  };
  return Object.fromEntries(
    Object.entries(routes).map(([name, route]) => [
      name,
      (input?: object, options?: { idempotencyKey?: string }) =>
        call(route, input, options?.idempotencyKey),
    ]),
  ) as Client;
}

/** Reaches a server that listens at `origin`. */
export function httpTransport(origin: string): Transport {
  return async ({ method, url, headers, body }) => {
    const reply = await fetch(origin + url, { method, headers, body: body as BodyInit });
    return {
      status: reply.status,
      text: await reply.text(),
      retryAfter: reply.headers.get("retry-after"),
    };
  };
}

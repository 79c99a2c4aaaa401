import fc from "fast-check";
import { expect, test } from "vitest";
import type { SchemaFieldDescription } from "yup";
import { type HttpRequest, toHttpRequest } from "@/domain/api/request";
import { pathParameters, type RouteSpec } from "@/domain/api/route";
import { routes } from "@/domain/api/routes";
import { HOUR } from "@/domain/common/time";
import { WITH_SMS } from "@/test/server/accounts/support";
import type { Person } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { CASES, ROUTE_NAMES, stage } from "./cases";

const server = await serverForFile({ environment: WITH_SMS });

const draw = <Value>(source: fc.Arbitrary<Value>, numRuns: number) =>
  fc.sample(source, { seed: 20270301, numRuns });

const BROKEN_JSON = ["{", '{"a":}', "\u0000", '{"__proto__":{}}', `"${"x".repeat(200_000)}"`];
const NOT_OBJECTS = ["[]", "7", '"text"', "true"];
const NOT_IDS = ["7", "null", "\u0000", "0".repeat(36)];
const BY_TYPE = { string: "text", number: 7, boolean: true, array: [[]], object: { toString: 7 } };

/** Values of the right type that a rule, a date library or the database may trip on. */
const AWKWARD: Record<string, unknown[]> = {
  string: [
    ...["", "\u0000", "An\u0000na", "An\ud800na", "%_\\'\"{},", "ﷺ".repeat(40), "x".repeat(5000)],
    ...["2027-02-30", "2999-12-31", "1000-01-01T00:00:00+23:59", "2999-12-31T23:59:59Z", "24:00"],
    "00000000-0000-0000-0000-000000000000",
    "99999999999999_00000000-0000-0000-0000-000000000000",
    "9".repeat(12),
    ...draw(fc.string({ unit: "binary", minLength: 3 }), 4),
  ],
  number: [0, -1, 1.5, 2 ** 31, 1e308],
  array: [[], [null], Array(5000).fill({})],
  object: [{}],
};

type Path = (string | number)[];

/** Every place in a body that its schema names, with the type that belongs there. */
function placesIn(field: SchemaFieldDescription, path: Path = []): { path: Path; type: string }[] {
  const parts: [string | number, SchemaFieldDescription][] =
    "fields" in field ? Object.entries(field.fields) : [];
  if ("innerType" in field) parts.push([0, field.innerType as SchemaFieldDescription]);
  return parts.flatMap(([key, part]) => [
    { path: [...path, key], type: part.type },
    ...placesIn(part, [...path, key]),
  ]);
}

function replaced(whole: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const part = replaced((whole as Record<string, unknown> | undefined)?.[key], rest, value);
  return typeof key === "number" ? [part] : { ...(whole as object), [key]: part };
}

async function send(caller: Person, { method, url, contentType, body }: HttpRequest) {
  const authorization = `Bearer ${(await caller.tokens()).accessToken}`;
  const headers = { authorization, ...(contentType && { "content-type": contentType }) };
  const reply = await server.app.inject({
    method,
    url,
    headers,
    payload: body && Buffer.from(body),
  });
  if (reply.statusCode === 200) return "accepted";
  const explained = reply.statusCode < 500 && /\w/.test(reply.json().error.message);
  return explained
    ? "refused"
    : `${reply.statusCode}: ${server.logLines.findLast((line) => line.includes('"level":50'))}`;
}

test.each(ROUTE_NAMES)(
  "%s refuses malformed input with a message, and never fails",
  async (name) => {
    // A new hour, so that no limit from an earlier route answers in place of this one's checks.
    server.clock.advance(HOUR);
    const route: RouteSpec = routes[name];
    const { caller, inputFor } = await stage(server, name);
    let input = await inputFor(caller);
    const changed = (path: Path, value: unknown) =>
      toHttpRequest(route, replaced(input, path, value) as object);
    const withBody = (body: string | Uint8Array) => ({ ...toHttpRequest(route, input), body });
    const places = route.input ? placesIn(route.input.describe()) : [];

    const malformed = pathParameters(route).flatMap((id) =>
      NOT_IDS.map((text) => changed([id], text)),
    );
    if (route.upload) {
      malformed.push(...draw(fc.uint8Array({ minLength: 64 }), 10).map(withBody));
    } else if (route.method !== "GET") {
      malformed.push(...[...BROKEN_JSON, ...(route.input ? NOT_OBJECTS : [])].map(withBody));
      for (const { path, type } of places) {
        const others = Object.entries(BY_TYPE).filter(([other]) => other !== type);
        malformed.push(...others.map(([, value]) => changed(path, value)));
      }
    }
    malformed.push({ ...toHttpRequest(route, input), url: `${route.path}%E0%A4%A` });
    for (const request of malformed) {
      expect(await send(caller, request), `${request.url} ${request.body?.slice(0, 400)}`).toBe(
        "refused",
      );
    }

    for (const { path, type } of places) {
      for (const value of [null, ...(AWKWARD[type] ?? [])]) {
        // An address can't carry half of a character.
        if (route.method === "GET" && /\p{Surrogate}/u.test(String(value))) continue;
        const outcome = await send(caller, changed(path, value));
        expect(outcome, `${path.join(".")} = ${JSON.stringify(value).slice(0, 80)}`).toMatch(
          /^(refused|accepted)$/,
        );
        const usedUp = outcome === "accepted" && route.method !== "GET" && !route.readOnly;
        if (usedUp && !CASES[name][2]) input = await inputFor(caller);
      }
    }
  },
);

import type { Definition } from "ts-json-schema-generator";
import { type Access, isWrite, pathParameters, type RouteSpec } from "@/domain/api/route";
import { routes } from "@/domain/api/routes";
import { answerSchemas } from "./answers";
import { inputSchema } from "./inputs";

export const OPENAPI_FILE = new URL("../../docs/openapi.json", import.meta.url);

const CALLERS: Record<Access, string> = {
  anyone: "Needs no sign-in.",
  account: "For a signed-in user, also while their deletion waits.",
  user: "For a signed-in user. An object that they may not see gets 404.",
  member: "For the community's members.",
  staff: "For the community's guards and admins.",
  admin: "For the community's admins.",
};

const json = (schema: Definition | undefined): object => ({ "application/json": { schema } });

function operation(name: string, route: RouteSpec, answer: Definition): object {
  const input = route.input && inputSchema(route.input.describe());
  const [query, body] = route.method === "GET" ? [input] : [undefined, input];
  const file = route.upload && {
    description: `At most ${route.upload.maxBytes} bytes.`,
    required: true,
    content: Object.fromEntries(route.upload.types.map((type) => [type, {}])),
  };
  return {
    operationId: name,
    summary: route.summary,
    description: CALLERS[route.access],
    security: route.access === "anyone" ? [] : undefined,
    parameters: [
      ...pathParameters(route).map((name) => ({
        name,
        in: "path",
        required: true,
        schema: { type: "string", format: "uuid" },
      })),
      ...Object.entries(query?.properties ?? {}).map(([name, schema]) => ({
        name,
        in: "query",
        required: query?.required?.includes(name),
        schema,
      })),
      ...(isWrite(route) ? [{ $ref: "#/components/parameters/IdempotencyKey" }] : []),
    ],
    requestBody: file ?? (body && { required: "required" in body, content: json(body) }),
    responses: {
      200: {
        description: "Success",
        content: route.download ? { [route.download]: {} } : json(answer),
      },
      default: { $ref: "#/components/responses/Refusal" },
    },
  };
}

export function openApiDocument(): object {
  const { answers, schemas } = answerSchemas();
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<RouteSpec>(routes)) {
    const answer = answers[name];
    if (!answer) throw new Error(`Declare ${name} as answers<Type>().to(...) in a routes.ts`);
    const methods = (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {});
    methods[route.method.toLowerCase()] = operation(name, route, answer);
  }

  return {
    openapi: "3.1.0",
    info: {
      title: "Gatelight",
      version: "1",
      description:
        "Visitor gate passes for residential communities. Answers may gain fields. Besides these routes, the server has GET /health and the WebSocket /live.",
    },
    security: [{ accessToken: [] }],
    paths,
    components: {
      securitySchemes: { accessToken: { type: "http", scheme: "bearer" } },
      parameters: {
        IdempotencyKey: {
          name: "Idempotency-Key",
          in: "header",
          description: "For 24 hours, a repeat with the same key gets the first success's answer.",
          schema: { type: "string", maxLength: 200 },
        },
      },
      responses: {
        Refusal: {
          description:
            "400 unreadable, 401 not signed in, 403 not allowed, 404 not found, 409 wrong state, 413 too large, 415 wrong content type, 422 field errors, 429 too often, 503 busy or database away. The last two carry Retry-After.",
          content: json(answers.ErrorBody),
        },
      },
      schemas,
    },
  };
}

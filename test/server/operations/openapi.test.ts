import { readFile } from "node:fs/promises";
import Ajv from "ajv/dist/2020";
import { expect, test } from "vitest";
import { loadSample } from "@/dev/sample";
import type { RouteSpec } from "@/domain/api/route";
import { routes } from "@/domain/api/routes";
import { OPENAPI_FILE, openApiDocument } from "@/scripts/openapi/document";
import { serverForFile } from "@/test/support/file-server";

const document = JSON.parse(JSON.stringify(openApiDocument()));
const ajv = new Ajv({ strict: false, validateFormats: false }).addSchema(document, "api");
const mismatches = new Set<string>();
const answered = new Set<string>();

const server = await serverForFile();
server.app.addHook("onSend", async ({ method, routeOptions, body }, reply, payload) => {
  const path = routeOptions.url?.replace(/:(\w+)/g, "{$1}") ?? "";
  const operation = document.paths[path]?.[method.toLowerCase()];
  if (reply.statusCode !== 200 || !operation?.responses[200].content["application/json"]?.schema)
    return;

  const check = (part: string, value: unknown) => {
    const place = `api#/paths/${encodeURIComponent(path.replaceAll("/", "~1"))}/${method.toLowerCase()}`;
    if (ajv.validate(`${place}/${part}/content/application~1json/schema`, value)) return;
    mismatches.add(`${operation.operationId} ${part}: ${ajv.errorsText()}`);
  };
  answered.add(operation.operationId);
  check("responses/200", JSON.parse(payload as string));
  if (operation.requestBody?.content["application/json"]) check("requestBody", body);
});

test("docs/openapi.json is what the routes give (npm run openapi writes it)", async () => {
  expect(JSON.parse(await readFile(OPENAPI_FILE, "utf8"))).toEqual(document);
});

test("the server has every route that is described", async () => {
  await server.app.ready();

  const missing = Object.values<RouteSpec>(routes).filter(
    ({ method, path }) => !server.app.hasRoute({ method, url: path }),
  );
  expect(missing).toEqual([]);
});

test("real requests and answers fit their schemas", async () => {
  const { admin, resident, jacaranda, passes, regular } = await loadSample(server, { days: 1 });
  const { id: passId, code } = passes.partlyInside;
  const input = {
    communityId: jacaranda.id,
    passId,
    regularId: regular.id,
    code,
    query: "mendes",
    when: "current",
  };
  for (const [name, route] of Object.entries<RouteSpec>(routes)) {
    if (route.upload || (route.method !== "GET" && !route.readOnly)) continue;
    await Promise.allSettled([admin.api[name](input), resident.api[name](input)]);
  }

  expect([...mismatches]).toEqual([]);
  expect(answered.size).toBeGreaterThan(40);
});

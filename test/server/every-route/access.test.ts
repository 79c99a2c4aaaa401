import { expect, test } from "vitest";
import { routes } from "@/domain/api/routes";
import { statusOf, WITH_SMS } from "@/test/server/accounts/support";
import { serverForFile } from "@/test/support/file-server";
import { ROUTE_NAMES, stage } from "./cases";
import { CALLERS } from "./scene";

const server = await serverForFile({ environment: WITH_SMS });

test("every route has an entry in cases.ts", () => {
  expect([...ROUTE_NAMES].sort()).toEqual(Object.keys(routes).sort());
});

test.each(ROUTE_NAMES)("%s answers each kind of caller as intended", async (name) => {
  const { answers, caller, personOf, inputFor } = await stage(server, name);
  const refused = CALLERS.filter((kind) => answers[kind] !== 200);
  const allowed = CALLERS.filter((kind) => answers[kind] === 200);
  const othersRequest = await inputFor(caller);

  const statuses: Record<string, number> = {};
  for (const kind of [...refused, ...allowed]) {
    const api = kind === "signedOut" ? server.client() : personOf(kind).api;
    const input = allowed.includes(kind) ? await inputFor(personOf(kind)) : othersRequest;
    statuses[kind] = await statusOf(api[name](input));
  }
  expect(statuses).toEqual(answers);
});

import { expect, test } from "vitest";
import { type Page, pathParameters, type RouteSpec } from "@/domain/api/route";
import { type RouteName, routes } from "@/domain/api/routes";
import { ROUTE_NAMES, stage } from "@/test/server/every-route/cases";
import { CALLERS } from "@/test/server/every-route/scene";
import type { Client } from "@/test/support/client";
import { signUp } from "@/test/support/estate";
import { type Outcome, outcomeOf, twinsForFile } from "./support";

const { server, fake, agreeOn } = await twinsForFile();

const NOBODYS_ID = "0badc0de-0000-7000-8000-000000000000";

const allOf = (names: string[], value: unknown) =>
  Object.fromEntries(names.map((name) => [name, value]));

/** Follows a list's cursor, since the server may cut a page short where the fake doesn't. */
async function toTheEnd(api: Client, name: RouteName, input: object): Promise<unknown> {
  const answer = await api[name](input);
  const { items, nextCursor: cursor } = answer as Partial<Page<unknown>>;
  if (!items || !cursor) return answer;
  const rest = (await toTheEnd(api, name, { ...input, cursor })) as Page<unknown>;
  return { ...rest, items: [...items, ...rest.items] };
}

test("every route has a case", () => {
  expect([...ROUTE_NAMES].sort()).toEqual(Object.keys(routes).sort());
});

test.each(ROUTE_NAMES)(
  "%s answers alike: each caller, bad input, unknown ids and a repeat",
  (name) =>
    agreeOn(async (backend) => {
      const route: RouteSpec = routes[name];
      const { answers, caller, personOf, inputFor } = await stage(backend, name);
      const outcomes: (Outcome & { asked: string })[] = [];
      async function note(asked: string, call: Promise<unknown>, status?: number) {
        const outcome = await outcomeOf(call);
        if (status) expect(outcome, asked).toMatchObject({ status });
        await backend.drainJobs();
        // The fake knows two zones: the next test holds them against the server's list.
        outcomes.push({ asked, ...outcome, ...(name === "listTimeZones" && { body: null }) });
      }

      const valid = await inputFor(caller);
      const sendWith = (changes: object) => caller.api[name]({ ...valid, ...changes });
      if (route.input)
        await note("wrong types", sendWith(allOf(Object.keys(route.input.fields), [{}])), 422);
      for (const id of pathParameters(route)) {
        await note(`malformed ${id}`, sendWith({ [id]: "seven" }), 404);
        await note(`unknown ${id}`, sendWith({ [id]: NOBODYS_ID }));
      }
      for (const kind of CALLERS.filter((one) => answers[one] !== 200)) {
        const api = kind === "signedOut" ? backend.client() : personOf(kind).api;
        await note(kind, api[name](valid), answers[kind]);
      }
      for (const kind of CALLERS.filter((one) => answers[one] === 200)) {
        const api = kind === "signedOut" ? backend.client() : personOf(kind).api;
        const input = await inputFor(personOf(kind));
        await note(kind, toTheEnd(api, name, input), 200);
        await note(`${kind} again`, toTheEnd(api, name, input));
      }
      return outcomes;
    }),
);

test("the fake's time zones are among the server's", async () => {
  const [real, few] = await Promise.all(
    [server, fake].map(async (backend) => (await signUp(backend, "Zara Obi")).api.listTimeZones()),
  );
  expect(few!.items).not.toEqual([]);
  expect(real).toEqual({ ...few, items: expect.arrayContaining(few!.items) });
});

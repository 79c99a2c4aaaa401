import { expect, test } from "vitest";
import { makeEstate, type Person } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

/* Requests as HTTP libraries and gate devices send them, which the app's own client never does. */

const server = await serverForFile();
const { communityId, admin, resident, guard, makePass } = await makeEstate(server);

async function send(who: Person, line: string, headers: object = {}, payload?: string) {
  const [method, url] = line.split(" ") as ["GET" | "POST", string];
  const authorization = `Bearer ${(await who.tokens()).accessToken}`;
  return server.app.inject({ method, url, payload, headers: { authorization, ...headers } });
}

test.each(["application/x-www-form-urlencoded", "text/plain", "application/json"])(
  "a POST with no body may be labelled %s",
  async (type) => {
    const { id, visitors } = await makePass();
    const checkIn = `POST /passes/${id}/visitors/${visitors[0].id}/check-in`;
    expect((await send(guard, checkIn, { "content-type": type }, "")).statusCode).toBe(200);
  },
);

test("a body that is not JSON is refused for its type", async () => {
  const form = { "content-type": "application/x-www-form-urlencoded" };
  const verify = `POST /communities/${communityId}/gate/verify`;
  expect((await send(guard, verify, form, "code=22222222")).statusCode).toBe(415);
});

test("a query parameter with no value counts as left out", async () => {
  const { id } = await makePass();
  const reply = await send(resident, "GET /passes?communityId=&when=current&cursor=");
  expect(reply.json().items).toContainEqual(expect.objectContaining({ id }));
});

test("a deeply nested body gets a 4xx, also with an Idempotency-Key", async () => {
  const headers = { "content-type": "application/json", "idempotency-key": "nested" };
  const body = `{"purpose":${"[".repeat(50_000)}${"]".repeat(50_000)}}`;
  expect((await send(resident, "POST /passes", headers, body)).statusCode).toBeLessThan(500);
});

test("an admin who names a community lists its passes", async () => {
  const { id } = await makePass();
  const reply = await send(admin, `GET /passes?communityId=${communityId}&when=current`);
  expect(reply.json().items).toContainEqual(expect.objectContaining({ id }));
});

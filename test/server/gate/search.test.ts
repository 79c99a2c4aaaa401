import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import { serverForFile } from "@/test/support/file-server";
import { makeGatehouse, named } from "./gatehouse";

const server = await serverForFile();
const { communityId, guard, admin, resident, makePass, addMember } = await makeGatehouse(server);
const neighbour = await addMember("Tunde O'Brien", "resident", "A-7");

await makePass({
  ...named("Ana Lopez"),
  startAt: server.clock.in(DAY),
  endAt: server.clock.in(DAY + HOUR),
});
await makePass(named("Ana María Cruz"));
await makePass({ visitors: [{ name: "Luis Díaz", vehiclePlate: "KJA-4821-AB" }] }, neighbour);
await makePass({ ...named("Ana Expired"), endAt: server.clock.in(MINUTE) });
await resident.api.cancelPass({ passId: (await makePass(named("Ana Cancelled"))).id });
await (await makeGatehouse(server)).makePass(named("Ana Elsewhere"));
server.clock.advance(MINUTE);

async function find(query: string | undefined) {
  const { items } = await guard.api.searchGate({ communityId, query });
  return items.map((pass) => pass.visitors[0]!.name);
}

test.each([
  ["dí", "Luis Díaz"],
  ["diaz", "Luis Díaz"],
  ["cruz ana", "Ana María Cruz"],
  ["21ab", "Luis Díaz"],
  ["a482", "Luis Díaz"],
  ["kja 4821-ab", "Luis Díaz"],
  ["KJA4821AB", "Luis Díaz"],
  ["a7", "Luis Díaz"],
  ["obrien", "Luis Díaz"],
  ["A-7, luis tunde 482", "Luis Díaz"],
  ["mendes maria b12", "Ana María Cruz"],
])("%j finds %s", async (query, name) => {
  expect(await find(query)).toEqual([name]);
});

test.each([undefined, "", "  ", "%", "diaz mendes", "KJA4821AC"])(
  "%j finds no names",
  async (query) => expect(await find(query)).toEqual([]),
);

test("finds this community's current passes, then its upcoming ones, and none that is over", async () => {
  expect(await find("ana")).toEqual(["Ana María Cruz", "Ana Lopez"]);
});

test("lists no code or link, even for an admin", async () => {
  const { items } = await admin.api.searchGate({ communityId, query: "cruz" });
  expect(items).toHaveLength(1);
  expect(items[0]).not.toHaveProperty("code");
  expect(items[0]).not.toHaveProperty("link");
});

test("pages a long answer, and finds a match that lies behind a page of near misses", async () => {
  for (let count = 0; count < 55; count++) await makePass(named("Christine Obi"));
  await makePass(named("Christopher Obi"));

  expect(await find("christopher")).toEqual(["Christopher Obi"]);
  const first = await guard.api.searchGate({ communityId, query: "chris" });
  const cursor = first.nextCursor!;
  const second = await guard.api.searchGate({ communityId, query: "chris", cursor });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(56);
  expect(second.nextCursor).toBeNull();
});

test("a delivery to the typed unit comes before a page of plates that hold its number", async () => {
  const car = { visitors: [{ name: "Kemi Ade", vehiclePlate: "LND-9900" }] };
  for (let count = 0; count < 51; count++) await makePass(car);
  const { id } = await makePass(
    named("Delivery driver"),
    await addMember("Ife Ojo", "resident", "99"),
  );

  const first = await guard.api.searchGate({ communityId, query: "99" });
  expect(first.items[0].id).toBe(id);
  const cursor = first.nextCursor!;
  const second = await guard.api.searchGate({ communityId, query: "99", cursor });
  expect(second.items.map(({ unitLabel }) => unitLabel)).toEqual(["B-12", "B-12"]);
});

import { expect, test } from "vitest";
import type { Page } from "@/domain/api/route";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import type { Pass } from "@/domain/passes/types";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const { clock } = server;
const when = "past" as const;

const purposes = async (page: Promise<Page<Pass>>) =>
  (await page).items.map((pass) => pass.purpose);

async function everyPage(read: (cursor?: string) => Promise<Page<Pass>>) {
  const pages = [await read()];
  for (let cursor; (cursor = pages.at(-1)!.nextCursor);) pages.push(await read(cursor));
  return pages.map(({ items }) => items.map(({ id }) => id));
}

test("a range of days is read in each community's own zone", async () => {
  const lagos = await makeEstate(server);
  const auckland = await makeEstate(server, { timeZone: "Pacific/Auckland" });
  const host = await auckland.addMember(lagos.resident, "resident", "7");
  // 00:30 on the 3rd in Lagos, and 12:30 on the 3rd in Auckland.
  const night = { startAt: "2027-03-02T23:30:00Z", endAt: "2027-03-02T23:45:00Z" };
  // The afternoon of the 3rd in Lagos, and the small hours of the 4th in Auckland.
  const noon = { startAt: "2027-03-03T12:00:00Z", endAt: "2027-03-03T13:00:00Z" };
  await lagos.makePass({ ...night, purpose: "Lagos night" });
  await auckland.makePass({ ...noon, purpose: "Auckland night" }, host);
  await lagos.makePass({ endAt: "2027-03-02T23:00:00Z", purpose: "Until midnight" });
  const dropped = await lagos.makePass({ ...noon, purpose: "Called off" });
  await host.api.cancelPass({ passId: dropped.id });
  clock.advance(5 * DAY);

  const on = (range: object) => purposes(host.api.listPasses({ when, ...range }));
  expect(await on({ from: "2027-03-03", to: "2027-03-03" })).toEqual(["Lagos night", "Called off"]);
  expect(await on({ from: "2027-03-04" })).toEqual(["Auckland night"]);
  expect(await on({ to: "2027-03-02" })).toEqual(["Until midnight"]);
  expect(await on({ communityId: auckland.communityId })).toEqual(["Auckland night"]);
  await expect(on({ from: "2027-03-04", to: "2027-03-03" })).rejects.toMatchObject({ status: 422 });
});

test("a pass is current until it ends or is cancelled, with no job run", async () => {
  const { resident, makePass, communityId } = await makeEstate(server);
  await makePass({ purpose: "Long", endAt: clock.in(2 * HOUR) });
  await makePass({ purpose: "Short", endAt: clock.in(HOUR) });
  await resident.api.cancelPass({ passId: (await makePass({ purpose: "Dropped" })).id });
  const list = (when?: "current" | "past") =>
    purposes(resident.api.listPasses({ communityId, when }));

  expect([await list("current"), await list("past")]).toEqual([["Short", "Long"], ["Dropped"]]);
  clock.advance(HOUR);
  expect([await list("current"), await list("past")]).toEqual([["Long"], ["Short", "Dropped"]]);
  expect(await list()).toEqual(["Long", "Short", "Dropped"]);
});

test("people list their own passes, and only an admin the community's", async () => {
  const { admin, resident, guard, makePass, communityId } = await makeEstate(server);
  const outsider = (await makeEstate(server)).admin;
  await makePass({ purpose: "Rosa's" });
  await makePass({ purpose: "Amara's" }, admin);
  const whole = { communityId, scope: "community" as const };

  expect(await purposes(admin.api.listPasses({ communityId, scope: "own" }))).toEqual(["Amara's"]);
  expect(await purposes(admin.api.listPasses(whole))).toEqual(["Amara's", "Rosa's"]);
  expect(await purposes(outsider.api.listPasses({ communityId }))).toEqual([]);
  expect(await purposes(resident.api.searchPasses({ query: "ana" }))).toEqual(["Rosa's"]);
  for (const { api } of [resident, guard, outsider]) {
    await expect(api.listPasses(whole)).rejects.toMatchObject({ status: 403 });
    await expect(api.listPasses({ ...whole, from: "2027-01-01" })).rejects.toMatchObject({
      status: 403,
    });
    await expect(api.searchPasses({ ...whole, query: "ana" })).rejects.toMatchObject({
      status: 403,
    });
  }
  await expect(admin.api.listPasses({ scope: "community" })).rejects.toMatchObject({ status: 422 });
});

test("pages hold every pass once, also where many share one moment", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const { admin, resident, communityId } = estate;
  const made = await Promise.all(Array.from({ length: 105 }, () => estate.makePass()));
  const ids = made.map(({ id }) => id).sort();

  const pending = await everyPage((cursor) => admin.api.listPendingPasses({ communityId, cursor }));
  const current = await everyPage((cursor) => resident.api.listPasses({ when: "current", cursor }));
  clock.advance(DAY);
  const past = await everyPage((cursor) => resident.api.listPasses({ when, cursor }));

  expect(past.map((page) => page.length)).toEqual([50, 50, 5]);
  expect([pending.flat(), current.flat(), past.flat().reverse()]).toEqual([ids, ids, ids]);
});

test("search finds one visitor by the starts of their names, in any order, without accents", async () => {
  const { resident, makePass } = await makeEstate(server);
  await makePass({ purpose: "Díaz", visitors: [{ name: "Luis Díaz" }] });
  await makePass({ purpose: "Cruz" });
  await makePass({ purpose: "Two", visitors: [{ name: "Ana Bell" }, { name: "Tom Cruz" }] });
  const find = (query: string) => purposes(resident.api.searchPasses({ query }));

  expect([await find("dí"), await find("diaz"), await find("cruz ana")]).toEqual([
    ["Díaz"],
    ["Díaz"],
    ["Cruz"],
  ]);
  expect([await find("iaz"), await find("?!")]).toEqual([[], []]);
});

test("a search that has found nothing yet hands back a cursor, and so never ends early", async () => {
  const { resident, makePass } = await makeEstate(server);
  const wanted = await makePass({ visitors: [{ name: "Christopher Obi" }] });
  clock.advance(MINUTE);
  const visitors = [{ name: "Christine Obi" }];
  await Promise.all(Array.from({ length: 160 }, () => makePass({ visitors })));
  const pages = await everyPage((cursor) =>
    resident.api.searchPasses({ query: "christopher", cursor }),
  );
  expect(pages).toEqual([[], [wanted.id]]);
});

test("a host is offered each of their own past visitors once, as last invited", async () => {
  const { admin, resident, makePass } = await makeEstate(server);
  await makePass({ visitors: [{ name: "ana cruz" }, { name: "Luis Díaz" }] });
  await makePass({ visitors: [{ name: "Delivery driver" }] });
  await makePass({ visitors: [{ name: "Somebody Else" }] }, admin);
  const ana = { name: "Ana Cruz", phone: "+2348031234567", vehiclePlate: "AB 123" };
  await makePass({ visitors: [ana] });
  expect((await resident.api.listPastVisitors()).items).toEqual([
    ana,
    { name: "Luis Díaz", phone: null, vehiclePlate: null },
  ]);
});

test("a job merges new passes into the search index, so that no request has to", async () => {
  const { makePass } = await makeEstate(server);
  const mergedPages = async () =>
    (await server.query("select gin_clean_pending_list('passes_by_search')::int as n"))[0].n;
  await makePass();
  expect(await mergedPages()).toBeGreaterThan(0);
  await makePass();
  await server.runJob("merge_search_indexes");
  expect(await mergedPages()).toBe(0);
});

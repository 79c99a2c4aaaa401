import { expect, test } from "vitest";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const guests = (count: number) =>
  Array.from({ length: count }, (_, at) => ({ name: `Guest ${at + 1}` }));

test("200 guests become ten passes, in the list's order", async () => {
  const { resident, draft } = await makeEstate(server);
  const { items } = await resident.api.createParty(draft({ visitors: guests(200) }));
  expect(items.map(({ visitors }) => visitors.length)).toEqual(Array(10).fill(20));
  expect(items.flatMap(({ visitors }) => visitors)).toMatchObject(guests(200));
  expect(new Set(items.map(({ code }) => code)).size).toBe(10);
});

test.each([
  ["visitors", guests(201)],
  ["visitors[30].name", [...guests(30), { name: "GUEST  1" }]],
  ["visitors[30].phone", [...guests(30), { name: "Ana Cruz", phone: "12" }]],
])("a fault at %s makes no pass at all", async (path, visitors) => {
  const { resident, draft, communityId } = await makeEstate(server);
  await expect(resident.api.createParty(draft({ visitors }))).rejects.toMatchObject({
    status: 422,
    fields: { [path]: expect.any(String) },
  });
  expect((await resident.api.listPasses({ communityId, when: "current" })).items).toEqual([]);
});

test("the admins are asked about each of a party's passes", async () => {
  const { admin, resident, draft } = await makeEstate(server, { requiresPassApproval: true });
  const { items: passes } = await resident.api.createParty(draft({ visitors: guests(41) }));
  const { items: news } = await admin.api.listNotifications();
  const asked = news.filter(({ type }) => type === "pass_request").map(({ refId }) => refId);
  expect(asked).toHaveLength(3);
  expect(asked.sort()).toEqual(passes.map(({ id }) => id).sort());
});

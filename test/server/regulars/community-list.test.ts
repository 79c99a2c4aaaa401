import { expect, test } from "vitest";
import { DAY, SECOND } from "@/domain/common/time";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { CLEANER, makeCleaner } from "@/test/support/regulars";

const server = await serverForFile();

async function estateWithList() {
  const estate = await makeEstate(server);
  const { admin, communityId } = estate;
  const neighbour = await estate.addMember("Kofi Mensah", "resident", "C-7");
  async function add(name: string, changes: object = {}, host = estate.resident) {
    server.clock.advance(SECOND);
    const draft = { communityId, ...CLEANER, visitor: { name }, ...changes };
    return { regularId: (await host.api.createRegular(draft)).id };
  }
  const names = async (query?: string) =>
    (await admin.api.searchRegulars({ communityId, query })).items.map(
      ({ visitor }) => visitor.name,
    );
  return { ...estate, neighbour, add, names };
}

test("an admin's list has every home's approved regulars, paused ones too, and no others", async () => {
  const { admin, resident, neighbour, communityId, add, names } = await estateWithList();
  await add("Active");
  await resident.api.pauseRegular(await add("Paused"));
  await add("Next Door", {}, neighbour);
  await resident.api.endRegular(await add("Ended"));
  await admin.api.revokeRegular({ ...(await add("Revoked")), reason: "Theft" });
  await add("Expired", { until: "2027-03-01" });
  await admin.api.updateCommunity({ communityId, requiresPassApproval: true });
  await add("Pending");
  await makeCleaner(await makeEstate(server));
  server.clock.advance(DAY);

  expect(await names()).toEqual(["Next Door", "Paused", "Active"]);
});

test("it is searched by name, host, unit and part of a plate", async () => {
  const { neighbour, add, names } = await estateWithList();
  await add("Blessing Adéyemi");
  await add("", { visitor: { name: "Sunday Akpan", vehiclePlate: "KJA 482 GH" } }, neighbour);

  for (const query of ["adeyemi", "rosa", "b12", "blessing b-12"])
    expect(await names(query)).toEqual(["Blessing Adéyemi"]);
  for (const query of ["482g", "mensah sunday", "C-7"])
    expect(await names(query)).toEqual(["Sunday Akpan"]);
  for (const query of ["blessing kofi", "blessinx"]) expect(await names(query)).toEqual([]);
});

test("its pages hold each regular once", async () => {
  const { admin, resident, neighbour, communityId, add } = await estateWithList();
  const made = [];
  for (let count = 0; count < 52; count++)
    made.unshift((await add(`Driver ${count}`, {}, count % 2 ? resident : neighbour)).regularId);

  const first = await admin.api.searchRegulars({ communityId });
  const second = await admin.api.searchRegulars({ communityId, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(made);
  expect(second).toMatchObject({ items: { length: 2 }, nextCursor: null });
});

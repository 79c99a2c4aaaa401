import { expect, test } from "vitest";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();

test("each place is offered once, under today's name", async () => {
  const { admin } = await makeEstate(server);
  const names = (await admin.api.listTimeZones()).items.map(({ name }) => name);
  const renamed = {
    "Africa/Asmera": "Africa/Asmara",
    "Africa/Timbuktu": "Africa/Bamako",
    "America/Coral_Harbour": "America/Atikokan",
    "America/Virgin": "America/St_Thomas",
    "Antarctica/South_Pole": "Antarctica/McMurdo",
    "Asia/Calcutta": "Asia/Kolkata",
    "Atlantic/Jan_Mayen": "Arctic/Longyearbyen",
    Iceland: "Atlantic/Reykjavik",
    "Pacific/Ponape": "Pacific/Pohnpei",
    "Pacific/Truk": "Pacific/Chuuk",
  };
  expect(names).toEqual(expect.arrayContaining([...Object.values(renamed), "Africa/Accra"]));
  expect(names.filter((name) => name in renamed)).toEqual([]);
});

test("a community keeps a zone's old name, and its country", async () => {
  const { admin, communityId } = await makeEstate(server, { timeZone: "Africa/Asmera" });
  expect(await admin.api.updateCommunity({ communityId, allowsReentry: true })).toMatchObject({
    timeZone: "Africa/Asmera",
    country: "ER",
  });
});

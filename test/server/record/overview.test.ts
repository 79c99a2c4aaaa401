import { expect, test } from "vitest";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { arrive } from "./support";

const server = await serverForFile();

test("the overview counts by the community's clock, also on the day that it changes", async () => {
  server.clock.set("2027-03-13T23:30:00-05:00");
  const estate = await makeEstate(server, { timeZone: "America/New_York" });
  const { admin, guard, communityId } = estate;
  await arrive(estate, { name: "Last Night" });
  await guard.api.verifyCode({ communityId, code: "ZZZZZZZZ" });

  server.clock.set("2027-03-14T00:00:00-05:00");
  await (await arrive(estate, { name: "At Midnight" })).leave();
  server.clock.set("2027-03-14T03:10:00-04:00");
  await arrive(estate, { name: "After The Change" });
  const mistake = await arrive(estate, { name: "Undone Entry" });
  await guard.api.undoCheckIn({ passId: mistake.passId, visitorIds: [mistake.visitorId] });
  await guard.api.verifyCode({ communityId, code: "YYYYYYYY" });

  const overview = await admin.api.getOverview({ communityId });
  expect(overview).toMatchObject({ insideNow: 2, entriesToday: 2, refusalsToday: 1 });
  expect(overview.arrivalsByHour).toEqual([1, 0, 0, 1, ...Array(20).fill(0)]);
  expect(overview.arrivalsByDay).toHaveLength(14);
  expect(overview.arrivalsByDay.slice(-3)).toEqual([
    { day: "2027-03-12", count: 0 },
    { day: "2027-03-13", count: 1 },
    { day: "2027-03-14", count: 2 },
  ]);
});

import { expect, test } from "vitest";
import { DAY } from "@/domain/common/time";
import { askAbout } from "@/test/server/walk-ins/support";
import { makeEstate, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { makeCleaner } from "@/test/support/regulars";

const server = await serverForFile();

test("each person's count is what waits for them now, with no job needed to lower it", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const { admin, resident, guard, community, communityId } = estate;
  await estate.makePass();
  await estate.makePass();
  await askAbout(estate);
  await (
    await signUp(server, "Kofi Mensah")
  ).api.joinCommunity({ inviteCode: community.inviteCode });
  await makeCleaner(estate, { until: "2027-03-02" });

  expect(await resident.api.countRequests()).toEqual({ walkIns: 1, approvals: [] });
  expect(await guard.api.countRequests()).toEqual({ walkIns: 0, approvals: [] });
  expect(await admin.api.countRequests()).toEqual({
    walkIns: 0,
    approvals: [{ communityId, passes: 2, memberships: 1, regulars: 1 }],
  });

  server.clock.advance(3 * DAY);
  expect(await resident.api.countRequests()).toMatchObject({ walkIns: 0 });
  expect((await admin.api.countRequests()).approvals).toEqual([
    { communityId, passes: 0, memberships: 1, regulars: 0 },
  ]);
});

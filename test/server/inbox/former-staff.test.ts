import { expect, test } from "vitest";
import { makeEstate, type Person } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();

const typesIn = async ({ api }: Person) =>
  (await api.listNotifications()).items.map(({ type }) => type).sort();

test("news of other people's visits and of bans leaves an inbox with the role that brought it", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const { communityId, admin, resident, guard, addMember, makePass } = estate;
  const deputy = await addMember("Dayo Cole", "admin");
  const { membershipId } = deputy;
  await admin.api.addBan({ communityId, name: "Victor Kane", reason: "Restraining order" });
  await makePass();
  const walkIn = { hostUserId: resident.id, visitorName: "Victor Kane", purpose: "Visit" };
  const { id: passId } = await deputy.api.createWalkIn({ communityId, ...walkIn });
  await resident.api.declineWalkIn({ passId });
  expect(await typesIn(deputy)).toEqual(
    expect.arrayContaining(["ban_match", "pass_request", "visit_declined"]),
  );

  await admin.api.changeMembership({ membershipId, role: "guard" });
  expect(await typesIn(deputy)).toEqual([
    "membership_approved",
    "membership_changed",
    "visit_declined",
  ]);
  await admin.api.changeMembership({ membershipId, role: "resident" });
  expect(await deputy.api.downloadMyData()).not.toMatch(/Victor|Restraining|Rosa|Cruz/);
  await admin.api.removeMembership({ membershipId: guard.membershipId });
  expect(await typesIn(guard)).toEqual(["membership_approved", "membership_removed"]);
  expect(await typesIn(admin)).toContain("ban_match");
});

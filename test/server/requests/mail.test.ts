import { expect, test } from "vitest";
import { MINUTE } from "@/domain/common/time";
import { codeSentTo } from "@/test/server/accounts/support";
import { arrive } from "@/test/server/record/support";
import { makeEstate, type Person, signUp } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();

const confirmAddress = async ({ api, email }: Person) =>
  api.confirmEmail({ code: await codeSentTo(server, email) });

async function nextMinute() {
  server.clock.advance(MINUTE);
  await server.runJob("mail_digests");
}

async function digestsTo({ email }: Person) {
  await server.drainJobs();
  return server.mails.filter(({ to, text }) => to === email && text.includes("Settings"));
}

test("a busy hour of approvals reaches an admin as four mails, with none left out", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  await confirmAddress(estate.admin);
  for (let minute = 1; minute <= 60; minute++) {
    if (minute <= 46) await estate.makePass({ visitors: [{ name: `Guest <${minute}>` }] });
    await nextMinute();
  }
  const mails = await digestsTo(estate.admin);
  expect(mails).toHaveLength(4);
  expect(mails[1]!.subject).toBe("Jacaranda Court: 15 requests are waiting for your approval");
  expect(mails[1]!.text).toContain("https://gate.example.com/app/requests");
  expect(mails.flatMap(({ text }) => text.match(/Guest <\d+>/g))).toEqual(
    Array.from({ length: 46 }, (_, index) => `Guest <${index + 1}>`),
  );
});

test("what is already decided is not mailed, and an edited request is mailed once", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const { admin, resident, community } = estate;
  await confirmAddress(admin);
  const decided = await estate.makePass();
  await admin.api.approvePass({ passId: decided.id, version: decided.version });
  await nextMinute();
  expect(await digestsTo(admin)).toEqual([]);

  const edited = await estate.makePass({ startAt: server.clock.in(30 * MINUTE) });
  await admin.api.approvePass({ passId: edited.id, version: edited.version });
  await resident.api.editPass({ passId: edited.id, purpose: "Dinner instead" });
  await (
    await signUp(server, "Kofi Mensah")
  ).api.joinCommunity({ inviteCode: community.inviteCode });
  server.clock.advance(MINUTE);
  await Promise.all([server.runJob("mail_digests"), server.runJob("mail_digests")]);
  expect(await digestsTo(admin)).toMatchObject([
    {
      subject: expect.stringContaining("2 requests"),
      text: expect.stringContaining("Kofi Mensah"),
    },
  ]);
});

test("an unconfirmed address, an admin who opted out and a former admin get nothing", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const optedOut = await estate.addMember("Opted Out", "admin");
  const former = await estate.addMember("Former Admin", "admin");
  const reader = await estate.addMember("Still Reading", "admin");
  for (const admin of [optedOut, former, reader]) await confirmAddress(admin);
  await optedOut.api.setMailChoices({ kinds: [] });
  await estate.makePass();
  await estate.admin.api.changeMembership({ membershipId: former.membershipId, role: "guard" });
  await nextMinute();
  for (const admin of [estate.admin, optedOut, former]) expect(await digestsTo(admin)).toEqual([]);
  expect(await digestsTo(reader)).toHaveLength(1);
});

test("a resident gets only the kinds that they choose, from then on", async () => {
  const estate = await makeEstate(server);
  const { admin, resident, communityId } = estate;
  await confirmAddress(resident);
  await arrive(estate, { name: "Before Choosing" });
  await nextMinute();
  expect(await digestsTo(resident)).toEqual([]);

  await resident.api.setMailChoices({ kinds: ["updates", "arrivals", "updates"] });
  expect(await resident.api.getMailChoices()).toEqual({ kinds: ["arrivals", "updates"] });
  const { passId } = await arrive(estate, { name: "After Choosing" });
  await admin.api.revokePass({ passId, reason: "Not chosen" });
  await admin.api.postUpdate({ communityId, title: "Water", body: "Off until noon" });
  await nextMinute();
  const [mail, ...others] = await digestsTo(resident);
  expect(others).toEqual([]);
  expect(mail!.text).toMatch(/After Choosing has arrived[^]*Water: Off until noon/);
  expect(mail!.text).not.toMatch(/Before Choosing|Not chosen/);
});

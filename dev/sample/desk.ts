import type { TestServer } from "@/test/support/server";
import type { Diary } from "./diary";
import { enrol } from "./enrol";
import type { SampleEstate } from "./estate";
import { APPLICANTS, ROSTER } from "./people";

/** What the admins have done, and what waits for them. */
export function writeDesk(diary: Diary, estate: SampleEstate, server: TestServer): void {
  const { admin, harbourAdmin, jacaranda, harbour } = estate;
  const communityId = jacaranda.id;

  diary.write(diary.day(9, 11), async () => {
    await admin.api.addBan({
      communityId,
      vehiclePlate: "GGE 771 XK",
      reason: "Forced the barrier",
    });
    await admin.api.addBan({ communityId, name: "Trevor Blake", reason: "Threatened a guard" });
  });
  diary.write(diary.day(6, 9), () =>
    admin.api.postUpdate({
      communityId,
      title: "Visitor parking has moved",
      body: "Visitors now park behind Block D. The bays by the gate are for deliveries, 15 minutes at most.",
    }),
  );
  diary.write(diary.day(3, 16), () =>
    harbourAdmin.api.postUpdate({
      communityId: harbour.id,
      title: "The roof terrace is open again",
      body: "Thank you for your patience during the repairs. It is open from 08:00 to 22:00.",
    }),
  );
  diary.write(diary.ago(140), () =>
    admin.api.postUpdate({
      communityId,
      title: "Water off tomorrow, 10:00 to 13:00",
      body: "The tanks of Blocks A and B are being cleaned. Please store what you need tonight.",
    }),
  );

  const file = { type: "text/csv", bytes: Buffer.from(ROSTER) };
  diary.write(diary.day(2, 10), async () => {
    await admin.api.importRoster({ communityId, file });
    await server.drainJobs();
  });
  APPLICANTS.forEach(([name, unitLabel], place) => {
    diary.write(diary.ago(45 + 200 * place), async () => {
      const applicant = await enrol(server, name, unitLabel);
      await applicant.api.joinCommunity({ inviteCode: jacaranda.inviteCode, unitLabel });
    });
  });
}

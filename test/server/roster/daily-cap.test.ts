import { expect, test } from "vitest";
import { DAY } from "@/domain/common/time";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { csv, HEADER } from "./files";

const server = await serverForFile({ environment: { INVITATION_DAILY_CAP: "2" } });

async function invited() {
  await server.runJob("tend_invitations");
  await server.drainJobs();
  return server.mails.filter(({ subject }) => subject.startsWith("Join")).map(({ to }) => to);
}

test("invitations past the server's daily cap wait for the next day, and none is lost", async () => {
  const { admin, communityId } = await makeEstate(server);
  const rows = [
    "A-1,Nia Ade,nia@example.com",
    "A-2,Tom Reed,tom@example.com",
    "A-3,Mei Lin,mei@example.com",
  ];
  await admin.api.importRoster({ communityId, file: csv(HEADER, ...rows) });
  expect(await invited()).toHaveLength(2);
  server.clock.advance(DAY);
  expect((await invited()).sort()).toEqual([
    "mei@example.com",
    "nia@example.com",
    "tom@example.com",
  ]);
});

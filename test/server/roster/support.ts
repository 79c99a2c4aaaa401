import { beforeEach } from "vitest";
import { DAY } from "@/domain/common/time";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { csv, HEADER } from "./files";

export const NIA = "A-1,Nia Adeyemi,nia@example.com";

/** A server for one test file that mails and texts invitations, and estates with a roster on it. */
export async function serverWithRosters() {
  const server = await serverForFile({
    environment: { SMS_URL: "https://sms.example.com", SMS_COUNTRIES: "NG", SMS_DAILY_CAP: "2" },
  });

  // Each test starts with fresh sending limits.
  beforeEach(() => server.clock.advance(DAY));

  /** Works the queue, and gives the invitations that it sent. */
  async function sent() {
    await server.drainJobs();
    return [...server.mails.splice(0), ...server.texts.splice(0)].flatMap((message) => {
      const secret = /https:\/\/gate\.example\.com\/app\/invitation#([\w-]{22})/.exec(
        message.text,
      )?.[1];
      return secret ? [{ ...message, secret }] : [];
    });
  }

  async function estateWith(...rows: string[]) {
    const estate = await makeEstate(server);
    const {
      communityId,
      admin: { api },
    } = estate;
    const importRows = (...lines: string[]) =>
      api.importRoster({ communityId, file: csv(HEADER, ...lines) });
    const waiting = async (query?: string) =>
      (await api.listInvitations({ communityId, query })).items;
    const progress = () => api.getRosterProgress({ communityId });
    if (rows.length > 0) await importRows(...rows);
    const messages = await sent();
    const first = { communityId, invitationId: (await waiting())[0]?.id };
    return {
      ...estate,
      api,
      importRows,
      waiting,
      progress,
      messages,
      first,
      secret: messages[0]?.secret,
    };
  }

  return { server, sent, estateWith };
}

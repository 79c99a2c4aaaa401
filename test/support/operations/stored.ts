import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { PASSWORD } from "@/test/support/estate";
import type { TestServer } from "@/test/support/server";

export async function runTool(tool: string, ...words: string[]): Promise<string> {
  return (await promisify(execFile)(tool, words, { maxBuffer: Infinity })).stdout;
}

/** Opens every encrypted value in the database, and says how many there are. */
export async function openEverySeal(server: TestServer): Promise<number> {
  const columns = await server.query(`select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name ~ '^sealed(_|$)'`);
  let count = 0;
  for (const { table_name: table, column_name: column } of columns) {
    const rows = await server.query(
      `select ${column} as sealed from ${table} where ${column} is not null`,
    );
    count += rows.map(({ sealed }) => server.platform.vault.open(sealed)).length;
  }
  return count;
}

/** What the sample estate shows, read in ways that need each stored hash, token and seal. */
export async function readSample(server: TestServer) {
  async function signIn(email: string) {
    const { accessToken } = await server.client().signIn({ email, password: PASSWORD });
    return server.client(() => accessToken);
  }
  const [resident, admin] = [await signIn("rosa@example.com"), await signIn("amara@example.com")];
  const memberships = (await admin.listMyMemberships()).items;
  const { communityId } = memberships[0];
  const current = (await resident.listPasses({ when: "current" })).items;
  const { code, link } = current.find(({ visitors }) => visitors[0].name === "Daniel Oyelaran")!;
  const ids = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);

  return {
    profile: await resident.getMe(),
    memberships,
    current,
    past: ids(await resident.listPasses({ when: "past" })),
    inbox: (await resident.listNotifications()).items.map(({ title, body }) => `${title}: ${body}`),
    inside: (await admin.listInside({ communityId })).items,
    regulars: (await resident.listRegulars({ communityId })).items,
    bans: (await admin.listBans({ communityId })).items,
    invitations: (await admin.listInvitations({ communityId, query: "weiss" })).items,
    membersByName: (await admin.listMembers({ communityId, query: "mendes" })).items,
    passesByPlate: ids(await admin.searchGate({ communityId, query: "482" })),
    verdict: (await admin.verifyCode({ communityId, code })).verdict,
    linkOpens: (await server.app.inject(new URL(link!).pathname)).body.includes("Jacaranda Court"),
    record: await admin.verifyRecord({ communityId }),
  };
}

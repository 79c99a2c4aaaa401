import { type Estate, type Person, signUp } from "@/test/support/estate";
import type { TestServer } from "@/test/support/server";

export async function askToJoin(
  server: TestServer,
  { community }: Estate,
  name: string,
  unitLabel?: string,
) {
  const person = await signUp(server, name);
  const membership = await person.api.joinCommunity({
    inviteCode: community.inviteCode,
    unitLabel,
  });
  return { person, membership, membershipId: membership.id };
}

export const inboxOf = async ({ api }: Person) => (await api.listNotifications()).items;

export const membershipOf = async ({ api }: Person) => (await api.listMyMemberships()).items[0]!;

export const recordOf = (server: TestServer, communityId: string) =>
  server.query("select * from audit_events where community_id = $1 order by seq", [communityId]);

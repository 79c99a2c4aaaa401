import { HOUR, MINUTE } from "@/domain/common/time";
import type { Community, Role } from "@/domain/communities/types";
import type { Client } from "./client";

/** Anything that answers the API: the real server or the fake. */
export interface Backend {
  client: (accessToken?: () => Promise<string> | string) => Client;
  clock: { now: () => Date };
}

export const PASSWORD = "violet lantern at dusk";

let people = 0;

/** A new account with a profile. Its `api` stays signed in, however far the clock moves. */
export async function signUp(backend: Backend, fullName: string, profile: object = {}) {
  const anyone = backend.client();
  const email = `person${++people}@example.com`;
  const credentials = { email, password: PASSWORD };
  const signedIn = await anyone.signUp(credentials);
  let current = Promise.resolve({
    accessToken: signedIn.accessToken,
    refreshToken: signedIn.refreshToken,
  });
  let issuedAt = backend.clock.now().getTime();

  const tokens = () => {
    if (backend.clock.now().getTime() - issuedAt >= 14 * MINUTE) {
      issuedAt = backend.clock.now().getTime();
      current = current.then((old) => anyone.refresh(old)).catch(() => anyone.signIn(credentials));
    }
    return current;
  };
  const api = backend.client(async () => (await tokens()).accessToken);
  await api.updateMe({ fullName, ...profile });
  return { id: signedIn.user.id, fullName, email, api, tokens };
}

export type Person = Awaited<ReturnType<typeof signUp>>;

/** A community with an admin, a resident of unit B-12 and a guard, all made through the API. */
export async function makeEstate(backend: Backend, settings: object = {}) {
  const admin = await signUp(backend, "Amara Okafor");
  const community: Community = await admin.api.createCommunity({
    name: "Jacaranda Court",
    address: "14 Marina Road, Lagos",
    timeZone: "Africa/Lagos",
    ...settings,
  });
  const communityId = community.id;

  /** Signs someone up, or takes an existing person, and has the admin approve them. */
  async function addMember(who: string | Person, role: Role = "resident", unitLabel?: string) {
    const person = typeof who === "string" ? await signUp(backend, who) : who;
    const { id } = await person.api.joinCommunity({ inviteCode: community.inviteCode, unitLabel });
    await admin.api.approveMembership({ membershipId: id, role, unitLabel });
    return { ...person, membershipId: id };
  }

  const resident = await addMember("Rosa Mendes", "resident", "B-12");
  const guard = await addMember("Gideon Bello", "guard");

  /** The body of a pass for one guest, from now for four hours. */
  const draft = (changes: object = {}) => ({
    communityId,
    visitType: "guest" as const,
    purpose: "Family lunch",
    startAt: backend.clock.now().toISOString(),
    endAt: new Date(backend.clock.now().getTime() + 4 * HOUR).toISOString(),
    visitors: [{ name: "Ana María Cruz" }],
    ...changes,
  });
  const makePass = (changes: object = {}, host: Person = resident) =>
    host.api.createPass(draft(changes));

  return { community, communityId, admin, resident, guard, addMember, draft, makePass };
}

export type Estate = Awaited<ReturnType<typeof makeEstate>>;

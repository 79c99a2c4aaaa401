import type { Community, Role } from "@/domain/communities/types";
import type { Person } from "@/test/support/estate";
import type { TestServer } from "@/test/support/server";
import { enrol } from "./enrol";
import { NEIGHBOURS } from "./people";

export interface SampleEstate {
  jacaranda: Community;
  harbour: Community;
  /** Of Jacaranda Court. The resident has a flat at Harbour View too. */
  admin: Person;
  guard: Person;
  nightGuard: Person;
  resident: Person;
  neighbours: Person[];
  harbourAdmin: Person;
  harbourGuard: Person;
}

/** Two communities and their people. */
export async function foundEstate(server: TestServer, timeZone: string): Promise<SampleEstate> {
  async function found(adminName: string, name: string, address: string) {
    const admin = await enrol(server, adminName);
    const community = await admin.api.createCommunity({ name, address, timeZone });
    async function add(who: string | Person, role: Role, unitLabel?: string): Promise<Person> {
      const person = typeof who === "string" ? await enrol(server, who, unitLabel) : who;
      const { id } = await person.api.joinCommunity({
        inviteCode: community.inviteCode,
        unitLabel,
      });
      await admin.api.approveMembership({ membershipId: id, role, unitLabel });
      return person;
    }
    return { admin, community, add };
  }

  const jacaranda = await found("Amara Okafor", "Jacaranda Court", "14 Marina Road, Port Alder");
  const resident = await jacaranda.add("Rosa Mendes", "resident", "B-12");
  const neighbours: Person[] = [];
  for (const [name, unit] of NEIGHBOURS)
    neighbours.push(await jacaranda.add(name, "resident", unit));
  const harbour = await found("Henrik Lindqvist", "Harbour View", "2 Lighthouse Quay, Port Alder");
  await harbour.add(resident, "resident", "704");

  return {
    jacaranda: jacaranda.community,
    harbour: harbour.community,
    admin: jacaranda.admin,
    guard: await jacaranda.add("Gideon Bello", "guard"),
    nightGuard: await jacaranda.add("Noor Siddiqui", "guard"),
    resident,
    neighbours,
    harbourAdmin: harbour.admin,
    harbourGuard: await harbour.add("Ibrahim Sesay", "guard"),
  };
}

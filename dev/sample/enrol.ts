import type { Tokens } from "@/domain/accounts/types";
import { later, MINUTE } from "@/domain/common/time";
import { PASSWORD, type Person } from "@/test/support/estate";
import type { TestServer } from "@/test/support/server";

/** Signs up as firstname@example.com, with a phone number from a range reserved for fiction. */
export async function enrol(server: TestServer, fullName: string, unit = ""): Promise<Person> {
  const email = `${fullName.split(" ")[0]?.toLowerCase()}@example.com`;
  const digits = Buffer.from(fullName).reduce((sum, byte) => sum + byte) % 100;
  const { user, ...first } = await server.client().signUp({ email, password: PASSWORD });

  let current: Tokens = first;
  let issuedAt = server.clock.now();
  async function tokens(): Promise<Tokens> {
    if (server.clock.now() > later(issuedAt, 10 * MINUTE)) {
      issuedAt = server.clock.now();
      current = await server.client().refresh(current);
    }
    return current;
  }

  const api = server.client(async () => (await tokens()).accessToken);
  await api.updateMe({
    fullName,
    phone: `+120255501${String(digits).padStart(2, "0")}`,
    contactEmail: email,
    address: { unit, street: "14 Marina Road", city: "Port Alder" },
  });
  return { id: user.id, fullName, email, api, tokens };
}

import { expect, test } from "vitest";
import { LIVE_CLOSE } from "@/domain/inbox/live";
import type { LiveMessage } from "@/domain/inbox/types";
import { listenAs } from "@/test/server/inbox/socket";
import { type Backend, makeEstate, type Person } from "@/test/support/estate";
import { twinsForFile } from "./support";

const { server, fake, agreeOn } = await twinsForFile();

async function listen(backend: Backend, person: Person) {
  if (backend === server) return listenAs(server, person);
  const messages: LiveMessage[] = [];
  const { accessToken } = await person.tokens();
  const closed = new Promise<number>((resolve) => {
    fake.listen(accessToken, {
      onMessage: (message) => messages.push(message),
      onRefused: () => resolve(LIVE_CLOSE.notSignedIn),
    });
  });
  return { messages, closed };
}

test("a host's live feed tells of an arrival, and ends with their sign-in", () =>
  agreeOn(async (backend) => {
    const { resident, guard, makePass } = await makeEstate(backend);
    const { id: passId, visitors } = await makePass();
    const { messages, closed } = await listen(backend, resident);
    await guard.api.checkIn({ passId, visitorId: visitors[0]!.id });

    const latest = () => messages.slice(-2);
    await expect
      .poll(latest)
      .toMatchObject([{ notification: { type: "check_in" } }, { type: "changed" }]);
    await resident.api.signOut();
    expect(await closed).toBe(LIVE_CLOSE.notSignedIn);
    return [messages[0], ...latest()];
  }));

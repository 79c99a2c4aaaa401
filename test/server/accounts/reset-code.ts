import { MINUTE } from "@/domain/common/time";
import type { TestServer } from "@/test/support/server";
import { codeSentTo, OTHER_PASSWORD } from "./support";

/** Asks for a reset code, and gives the body that uses it. */
export async function resetFor(server: TestServer, email: string) {
  server.clock.advance(MINUTE);
  await server.client().requestPasswordReset({ email });
  return { email, code: await codeSentTo(server, email), password: OTHER_PASSWORD };
}

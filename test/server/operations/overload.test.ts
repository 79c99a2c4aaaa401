import { expect, test } from "vitest";
import { LONGEST_QUEUE, queueOf } from "@/server/src/platform/overload";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const { communityId, guard, resident, makePass } = await makeEstate(server);

test("with every other connection taken, the surplus is shed at once and the gate goes on", async () => {
  const pass = await makePass();
  const { database, settings } = server.platform;
  const taken = await Promise.all(
    Array.from({ length: settings.databasePoolSize }, () => database.pool.connect()),
  );
  const queued = Array.from({ length: LONGEST_QUEUE }, () => resident.api.getMe());

  try {
    await expect.poll(() => queueOf(database)).toBe(LONGEST_QUEUE);
    const busy = { status: 503, code: "busy", retryAfterSeconds: 1 };
    await expect(
      server.client().signIn({ email: resident.email, password: "a guess" }),
    ).rejects.toMatchObject(busy);
    await expect(makePass()).rejects.toMatchObject(busy);
    expect((await server.app.inject(new URL(pass.link!).pathname)).statusCode).toBe(503);

    expect(await guard.api.verifyCode({ communityId, code: pass.code })).toMatchObject({
      verdict: "valid",
    });
    const admitted = await guard.api.checkIn({ passId: pass.id, visitorId: pass.visitors[0].id });
    expect(admitted.visitors[0].checkedInAt).not.toBeNull();
    expect((await server.app.inject("/health")).statusCode).toBe(200);
  } finally {
    for (const connection of taken) connection.release();
  }
  expect(await Promise.all(queued)).toHaveLength(LONGEST_QUEUE);
});

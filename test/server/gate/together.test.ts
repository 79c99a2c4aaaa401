import { expect, test } from "vitest";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const [here, there] = [await makeEstate(server), await makeEstate(server)];

test("look-ups that arrive together each get their own caller's answer", async () => {
  const [ours, theirs] = [await here.makePass(), await there.makePass()];
  const stranger = { api: server.client(() => "no-such-token") };
  const cases = [
    [here.guard, here, ours.code, ours.id],
    [stranger, here, ours.code, 401],
    [here.guard, here, theirs.code, "unknown_code"],
    [there.guard, there, theirs.code, theirs.id],
    [here.guard, there, theirs.code, 403],
    [here.resident, here, ours.code, 403],
    [there.admin, there, "ZZZZ2222", "unknown_code"],
  ] as const;
  const crowd = Array.from({ length: 12 }, () => cases).flat();

  const answers = await Promise.all(
    crowd.map(([{ api }, { communityId }, code]) =>
      api.verifyCode({ communityId, code: code! }).then(
        ({ pass, verdict }) => pass?.id ?? verdict,
        ({ status }) => status,
      ),
    ),
  );
  expect(answers).toEqual(crowd.map(([, , , expected]) => expected));
});

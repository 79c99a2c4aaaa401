import { expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/common/time";
import { OTHER_PASSWORD } from "@/test/server/accounts/support";
import { type Estate, makeEstate } from "@/test/support/estate";
import { outcomeOf, type Twin, twinsForFile } from "./support";

const { onBoth } = await twinsForFile();

const file = {
  type: "text/csv",
  bytes: Buffer.from("Unit,Name,E-mail\nA-1,Ada Obi,ada@example.com"),
};

type Attempt = (estate: Estate, backend: Twin) => Promise<unknown>;

const LIMITS: [what: string, allowed: number, attempt: Attempt][] = [
  [
    "wrong passwords",
    10,
    ({ resident: { api, email } }) => api.signIn({ email, password: OTHER_PASSWORD }),
  ],
  ["codes in a minute", 1, ({ guard }) => guard.api.requestPhoneCode({ phone: "+2348021234567" })],
  [
    "codes in an hour",
    5,
    ({ guard }, { clock }) => {
      clock.advance(MINUTE);
      return guard.api.requestPasswordReset({ email: "nobody@example.com" });
    },
  ],
  ["wrong invite codes", 10, ({ guard }) => guard.api.joinCommunity({ inviteCode: "22222222" })],
  [
    "unknown pass codes",
    30,
    ({ guard, communityId }) => guard.api.verifyCode({ communityId, code: "22222222" }),
  ],
  ["roster imports", 20, ({ admin, communityId }) => admin.api.importRoster({ communityId, file })],
  [
    "exports",
    60,
    ({ admin, communityId }) => admin.api.exportRecord({ communityId, view: "inside" }),
  ],
  ["data downloads", 10, ({ resident }) => resident.api.downloadMyData()],
];

test.each(LIMITS)("%s meet 429 after %i, until time has passed", (_, allowed, attempt) =>
  onBoth(async (backend) => {
    const estate = await makeEstate(backend);
    const next = async () => (await outcomeOf(attempt(estate, backend))).status;
    for (let count = 0; count < allowed; count++) expect(await next()).not.toBe(429);
    expect(await next()).toBe(429);
    backend.clock.advance(HOUR);
    expect(await next()).not.toBe(429);
  })(),
);

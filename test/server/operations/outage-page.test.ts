import { expect, test } from "vitest";
import { sentTo, signUpConfirmed } from "@/test/server/accounts/support";
import { askAbout } from "@/test/server/walk-ins/support";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { duringOutage } from "@/test/support/operations/outage";
import { makeCleaner } from "@/test/support/regulars";

const server = await serverForFile();
const estate = await makeEstate(server);
const host = await estate.addMember(await signUpConfirmed(server, "Kofi Mensah"), "resident", "7");
await askAbout(estate, { hostUserId: host.id });
const walkInLink = /\/w\/[\w-]+/.exec((await sentTo(server, host.email)).join())![0];

test("with the database away, each kind of link gives a page to read, and the API still JSON", async () => {
  const { link } = await estate.makePass();
  const regular = await makeCleaner(estate);
  const links = [link!, `${link}/visit.ics`, regular.link, walkInLink];
  const authorization = `Bearer ${(await host.tokens()).accessToken}`;

  const [api, ...pages] = await duringOutage(server, [
    { url: "/me", headers: { authorization } },
    ...links.map((url) => ({ url })),
  ]);

  expect(api!.json()).toMatchObject({ error: { code: "unavailable" } });
  for (const { statusCode, headers, body } of pages) {
    expect(statusCode).toBe(503);
    expect(headers).toMatchObject({
      "content-type": "text/html; charset=utf-8",
      "cache-control": "no-store",
      "retry-after": "1",
    });
    expect(body).toMatch(/Not available right now.*Keep this link.*href="">Try again/);
  }
});

test("a host who answers a walk-in during an outage is told, and can answer again", async () => {
  const [reply] = await duringOutage(server, [
    {
      method: "POST",
      url: walkInLink,
      headers: { "content-type": "application/x-www-form-urlencoded" },
      payload: "answer=confirm",
    },
  ]);

  expect(reply!.statusCode).toBe(503);
  expect(reply!.body).toContain("Your answer may not have reached the gate");
  expect((await server.app.inject({ url: walkInLink })).body).toContain('value="confirm"');
});

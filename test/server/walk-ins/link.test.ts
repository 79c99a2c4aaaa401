import { expect, test } from "vitest";
import { MINUTE } from "@/domain/common/time";
import {
  codeSentTo,
  newPhone,
  sentTo,
  signUpConfirmed,
  WITH_SMS,
} from "@/test/server/accounts/support";
import { makeEstate, PASSWORD } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { askAbout, toldOf } from "./support";

const server = await serverForFile({ environment: WITH_SMS });

const requestsTo = async (recipient: string) =>
  (await sentTo(server, recipient)).filter((text) => text.includes("at the gate"));
const linkIn = (text = "") => /\/w\/[\w-]+/.exec(text)![0];
const visit = (url: string) => server.app.inject({ url });
const press = (url: string, answer: string) =>
  server.app.inject({
    method: "POST",
    url,
    headers: { "content-type": "application/x-www-form-urlencoded" },
    payload: `answer=${answer}`,
  });

async function askByMail(changes: object = {}) {
  const estate = await makeEstate(server);
  const host = await estate.addMember(
    await signUpConfirmed(server, "Kofi Mensah"),
    "resident",
    "7",
  );
  const { id: passId } = await askAbout(estate, { hostUserId: host.id, ...changes });
  const link = linkIn((await requestsTo(host.email))[0]);
  const status = async () => (await host.api.getPass({ passId })).status;
  return { estate, host, passId, link, status };
}

test("opening the link changes nothing, and its Confirm works once", async () => {
  const { estate, link, status } = await askByMail({ visitorName: "Tunde <b>Bakare" });
  expect((await visit(link)).body).toContain("Tunde &lt;b&gt;Bakare is at the gate");
  await visit(`${link}?answer=confirm`);
  await press(link, "perhaps");
  expect(await status()).toBe("pending");

  expect((await press(link, "confirm")).statusCode).toBe(303);
  await press(link, "decline");
  await press(link, "confirm");
  expect(await status()).toBe("approved");
  expect(await toldOf(estate.guard, "visit_confirmed")).toHaveLength(1);

  const { body } = await visit(link);
  expect(body).toContain("Visit confirmed");
  expect(body).not.toMatch(/Tunde|Jacaranda|<form/);
  expect(server.logLines.join()).not.toContain(link.slice(3));
});

test("its Decline rejects the walk-in, in the host's name", async () => {
  const { estate, link, status } = await askByMail();
  await press(link, "decline");
  expect(await status()).toBe("rejected");
  const { items } = await estate.admin.api.searchRecord({ communityId: estate.communityId });
  expect(items[0]).toMatchObject({
    action: "walk_in_declined",
    actorName: "Kofi Mensah",
    detail: { via: "link" },
  });
});

type Asked = Awaited<ReturnType<typeof askByMail>>;

test.each([
  ["30 minutes have passed", "expired", () => server.clock.advance(30 * MINUTE)],
  [
    "the guard has closed it",
    "cancelled",
    (it: Asked) => it.estate.guard.api.closeWalkIn({ passId: it.passId }),
  ],
  [
    "the host has been removed",
    "cancelled",
    (it: Asked) => it.estate.admin.api.removeMembership({ membershipId: it.host.membershipId }),
  ],
])("the link is spent once %s", async (_, ending, end) => {
  const asked = await askByMail();
  await end(asked);
  await press(asked.link, "confirm");
  expect(await asked.status()).toBe(ending);
  expect((await visit(asked.link)).body).not.toMatch(/Tunde|<form/);
});

test("a link that is cut short or mistyped answers nothing", async () => {
  const { link, status } = await askByMail();
  for (const wrong of [link.slice(0, -4), `${link.slice(0, -8)}AAAAAAAA`]) {
    expect((await visit(wrong)).statusCode).toBe(404);
    expect((await press(wrong, "confirm")).statusCode).toBe(404);
  }
  expect(await status()).toBe("pending");
});

test("an unconfirmed address and the profile's phone get nothing", async () => {
  const estate = await makeEstate(server);
  const phone = newPhone();
  await estate.resident.api.updateMe({ phone });
  await askAbout(estate);
  expect(await requestsTo(estate.resident.email)).toEqual([]);
  expect(await requestsTo(phone)).toEqual([]);
});

async function withConfirmedPhone() {
  const estate = await makeEstate(server);
  const phone = newPhone();
  await estate.resident.api.offerPhone({ phone, password: PASSWORD });
  await estate.resident.api.confirmPhone({ code: await codeSentTo(server, phone) });
  return { estate, phone };
}

test("a phone gets nothing once its country may no longer be texted", async () => {
  const { estate, phone } = await withConfirmedPhone();
  const { countries } = server.platform.settings.sms!;
  countries.push("NG");
  await askAbout(estate).finally(() => countries.pop());
  expect(await requestsTo(phone)).toEqual([]);
});

test("a confirmed phone gets the link by SMS, ten times an hour at most", async () => {
  const { estate, phone } = await withConfirmedPhone();
  for (let count = 0; count < 11; count++) await askAbout(estate);
  const texts = await requestsTo(phone);
  expect(texts).toHaveLength(10);
  expect((await visit(linkIn(texts[0]))).body).toContain("Tunde Bakare is at the gate");
  expect(await toldOf(estate.resident, "walk_in")).toHaveLength(11);
});

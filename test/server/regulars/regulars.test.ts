import { beforeEach, expect, test } from "vitest";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { CLEANER, makeCleaner } from "@/test/support/regulars";
import { START } from "@/test/support/server";

const server = await serverForFile();
/** A day of March 2027, whose first is a Monday, on the wall clock of Lagos. */
const inMarch = (dayAndTime: string) => server.clock.set(`2027-03-${dayAndTime}+01:00`);
beforeEach(() => server.clock.set(START));

async function withCleaner(settings = {}, changes = {}) {
  const estate = await makeEstate(server, settings);
  const regular = await makeCleaner(estate, changes);
  const { communityId, guard } = estate;
  const scan = (code = regular.code) => guard.api.verifyCode({ communityId, code });
  const admit = async () => {
    const { pass } = await scan();
    const stay = { passId: pass.id, visitorId: pass.visitors[0].id };
    await guard.api.checkIn(stay);
    return stay;
  };
  const page = async (link = regular.link) => server.app.inject(new URL(link).pathname);
  return {
    ...estate,
    host: estate.resident.api,
    regular,
    regularId: regular.id,
    scan,
    admit,
    page,
  };
}

test("one code leads to an ordinary pass for each day, with no job run", async () => {
  const { scan, admit, host, guard, regularId, communityId } = await withCleaner();
  const monday = await admit();
  await expect(admit()).rejects.toMatchObject({ status: 409 });
  inMarch("01T15:00");
  await guard.api.checkOut(monday);
  inMarch("02T08:00");
  const tuesday = await admit();
  expect(tuesday.passId).not.toBe(monday.passId);

  inMarch("06T10:00");
  expect(await scan()).toMatchObject({
    verdict: "not_yet_valid",
    pass: { startAt: "2027-03-08T07:00:00.000Z", unitLabel: "B-12" },
    regular: { schedule: "Mon–Fri, 08:00 – 17:00", openStay: tuesday },
  });
  await expect(admit()).rejects.toMatchObject({ status: 409 });

  const history = await host.listPasses({ communityId, when: "past" });
  expect(history.items.map(({ id }) => id)).toEqual([tuesday.passId, monday.passId]);
  const { items } = await host.listNotifications();
  expect(items.filter(({ type }) => type === "check_in")).toHaveLength(2);
  expect((await host.listRegularVisits({ regularId, month: "2027-03" })).items).toMatchObject([
    {
      day: "2027-03-01",
      checkedInAt: "2027-03-01T09:00:00.000Z",
      checkedOutAt: "2027-03-01T14:00:00.000Z",
    },
    { day: "2027-03-02", checkedOutAt: null },
  ]);
});

test("a night's visit belongs to the day on which its window starts", async () => {
  const { admit, scan, host, regularId } = await withCleaner(
    {},
    { days: [3], from: "22:00", to: "06:00" },
  );
  server.clock.set("2027-04-01T02:00+01:00");
  await admit();
  expect((await host.listRegularVisits({ regularId, month: "2027-03" })).items).toMatchObject([
    { day: "2027-03-31" },
  ]);
  server.clock.set("2027-04-01T06:00+01:00");
  expect((await scan()).verdict).toBe("expired");
});

test("guards who scan together, and the job, make one pass between them", async () => {
  const { scan, regularId } = await withCleaner();
  inMarch("02T09:00");
  await Promise.all([...Array.from({ length: 8 }, () => scan()), server.runJob("make_day_passes")]);
  expect(await server.query("select from passes where regular_id = $1", [regularId])).toHaveLength(
    2,
  );
});

test("search, counts and bans see today's pass before anyone has scanned it", async () => {
  const { guard, admin, communityId, scan } = await withCleaner();
  inMarch("02T07:00");
  expect((await guard.api.searchGate({ communityId, query: "blessing" })).items).toHaveLength(1);
  inMarch("03T09:00");
  expect(await guard.api.countAtGate({ communityId })).toMatchObject({ expectedToday: 1 });
  await admin.api.addBan({ communityId, name: "adeyemi blessing", reason: "Theft" });
  expect((await scan()).pass.visitors[0]).toMatchObject({ canEnter: false, refusal: "banned" });
});

test("it is approved once, and again after an edit", async () => {
  const { scan, admin, host, regularId, communityId } = await withCleaner({
    requiresPassApproval: true,
  });
  expect((await scan()).verdict).toBe("pending_approval");
  expect((await admin.api.listPendingRegulars({ communityId })).items).toHaveLength(1);
  await expect(host.approveRegular({ regularId, version: 1 })).rejects.toMatchObject({
    status: 403,
  });
  await admin.api.approveRegular({ regularId, version: 1 });
  inMarch("02T09:00");
  const { verdict, pass } = await scan();
  expect(verdict).toBe("valid");

  await host.editRegular({ regularId, ...CLEANER, to: "20:00" });
  expect((await scan()).verdict).toBe("pending_approval");
  expect((await host.getPass({ passId: pass.id })).status).toBe("cancelled");
  await expect(admin.api.approveRegular({ regularId, version: 1 })).rejects.toMatchObject({
    code: "stale_version",
  });
  await admin.api.rejectRegular({ regularId, reason: "No evening staff" });
  expect(await scan()).toMatchObject({ verdict: "rejected", pass: { rejectReason: null } });
  expect((await host.listNotifications()).items[0].body).toContain("No evening staff");
  const asked = (await admin.api.listNotifications()).items.filter(
    ({ type }) => type === "regular_request",
  );
  expect(asked).toHaveLength(2);
});

test("a pause stops a card that a guard already has open, and a resume lets them in", async () => {
  const { scan, admit, host, guard, regularId, page } = await withCleaner();
  const { pass } = await scan();
  await host.pauseRegular({ regularId });
  await expect(
    guard.api.checkIn({ passId: pass.id, visitorId: pass.visitors[0].id }),
  ).rejects.toMatchObject({ status: 409 });
  expect(await scan()).toMatchObject({ verdict: "cancelled", regular: { paused: true } });
  expect((await page()).body).toContain("Paused");
  await host.resumeRegular({ regularId });
  await expect(admit()).resolves.toBeDefined();
});

test("a day that an admin revoked stays revoked, and the next day works", async () => {
  const { scan, host, admin, regularId } = await withCleaner();
  await admin.api.revokePass({ passId: (await scan()).pass.id, reason: "Fumigation" });
  await host.pauseRegular({ regularId });
  await host.resumeRegular({ regularId });
  expect((await scan()).verdict).toBe("cancelled");
  inMarch("02T09:00");
  expect((await scan()).verdict).toBe("valid");
});

test("a new code retires the old code and link", async () => {
  const { scan, host, regularId, page } = await withCleaner(
    {},
    { visitor: { name: "Bea Ola", phone: "0803 123 4567" } },
  );
  const { code, link, visitor } = await host.recodeRegular({ regularId });
  expect(visitor.phone).toBe("+2348031234567");
  expect([(await scan()).verdict, (await scan(code)).verdict]).toEqual(["unknown_code", "valid"]);
  expect((await page()).statusCode).toBe(404);
  const { body } = await page(link);
  expect(body).toContain(`${code.slice(0, 4)}-${code.slice(4)}`);
  expect(body).not.toContain("8031234567");
});

test("it ends by its host, by an admin, and with the host's membership", async () => {
  const [ended, revoked, removed] = [await withCleaner(), await withCleaner(), await withCleaner()];
  await ended.host.endRegular({ regularId: ended.regularId });
  await revoked.admin.api.revokeRegular({ regularId: revoked.regularId, reason: "Complaints" });
  await removed.admin.api.removeMembership({ membershipId: removed.resident.membershipId });
  await removed.addMember(removed.resident, "resident", "B-12");
  inMarch("02T09:00");
  for (const { scan, page, host, regularId, regular } of [ended, revoked, removed]) {
    expect(await scan()).toMatchObject({
      verdict: "cancelled",
      pass: { visitors: [{ canEnter: false }] },
    });
    expect((await page()).body).not.toContain(regular.code.slice(0, 4) + "-");
    await expect(host.editRegular({ regularId, ...CLEANER })).rejects.toMatchObject({
      status: 409,
    });
  }
});

test("one that has run out is renewed under the same code", async () => {
  const { scan, host, regularId } = await withCleaner({}, { until: "2027-03-01" });
  inMarch("02T09:00");
  expect((await scan()).verdict).toBe("expired");
  await host.editRegular({ regularId, ...CLEANER });
  expect((await scan()).verdict).toBe("valid");
});

test("its code is unknown at another gate, and to a guard who has guessed too often", async () => {
  const [here, there] = [await withCleaner(), await withCleaner()];
  expect(await there.scan(here.regular.code)).toEqual({ verdict: "unknown_code" });
  await expect(here.guard.api.getRegular({ regularId: here.regularId })).rejects.toMatchObject({
    status: 404,
  });
  for (let guess = 0; guess < 30; guess++) await here.scan("22222222");
  await expect(here.scan()).rejects.toMatchObject({ status: 429 });
});

test.each([
  [{ until: "2028-03-05" }, { until: "Choose a day within a year" }],
  [
    { until: "2027-03-03", days: [6] },
    { until: expect.stringContaining("no visit would be left") },
  ],
  [{ days: [] }, { days: "Choose at least one day" }],
  [{ days: [0] }, { "days[0]": "Must be a whole number from 1 to 7" }],
  [{ to: "08:00" }, { to: "The end must differ from the start" }],
  [{ from: "8 am" }, { from: "Use a time like 08:00" }],
])("%j is refused with its cause", async (changes, fields) => {
  await expect(withCleaner({}, changes)).rejects.toMatchObject({ status: 422, fields });
});

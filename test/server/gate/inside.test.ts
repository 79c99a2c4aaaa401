import { beforeEach, expect, test } from "vitest";
import { HOUR, MINUTE } from "@/domain/common/time";
import { serverForFile } from "@/test/support/file-server";
import { START } from "@/test/support/server";
import { everyoneOn, makeGatehouse, named, visitorOf } from "./gatehouse";

const server = await serverForFile();
beforeEach(() => server.clock.set(START));

test("lists who is in, since when and for which unit, overstays first", async () => {
  const { makePass, guard, resident, communityId } = await makeGatehouse(server);
  const party = await makePass(named("On Time", "Gone Home"));
  const cancelled = await makePass(named("Not Wanted"));
  const brief = await makePass({ ...named("Too Long"), endAt: server.clock.in(MINUTE) });
  for (const pass of [party, cancelled, brief]) await guard.api.checkInTogether(everyoneOn(pass));
  server.clock.advance(5 * MINUTE);
  await guard.api.checkOut(visitorOf(party, 1));
  await resident.api.cancelPass({ passId: cancelled.id });

  expect((await guard.api.listInside({ communityId })).items).toMatchObject([
    { visitorName: "Too Long", overstay: true, passStatus: "expired", dueOutAt: brief.endAt },
    { visitorName: "Not Wanted", overstay: true, passStatus: "cancelled" },
    {
      ...visitorOf(party),
      visitorName: "On Time",
      overstay: false,
      unitLabel: "B-12",
      hostName: "Rosa Mendes",
      checkedInAt: START.toISOString(),
      checkedInByName: "Gideon Bello",
    },
  ]);
  expect(await guard.api.countAtGate({ communityId })).toMatchObject({ inside: 3, overstays: 2 });
});

test("a roll of several pages names everyone once", async () => {
  const { makePass, guard, communityId } = await makeGatehouse(server);
  for (let van = 0; van < 13; van++) {
    const names = Array.from({ length: 20 }, (_, seat) => `Guest ${van}-${seat}`);
    await guard.api.checkInTogether(everyoneOn(await makePass(named(...names))));
  }
  const first = await guard.api.listInside({ communityId });
  const second = await guard.api.listInside({ communityId, cursor: first.nextCursor! });

  const names = [...first.items, ...second.items].map((stay) => stay.visitorName);
  expect([names.length, new Set(names).size, second.nextCursor]).toEqual([260, 260, null]);
});

test("counts the visitors who can still come before the community's midnight", async () => {
  const { makePass, guard, resident, communityId } = await makeGatehouse(server);
  const endAt = "2027-03-02T09:00:00+01:00";
  const van = await makePass(named("Ada", "Bola", "Chidi"));
  await makePass({ startAt: "2027-03-01T23:59:00+01:00", endAt });
  await makePass({ startAt: "2027-03-02T00:00:00+01:00", endAt });
  await resident.api.cancelPass({ passId: (await makePass()).id });
  const expected = async () => (await guard.api.countAtGate({ communityId })).expectedToday;

  expect(await expected()).toBe(4);
  await guard.api.checkIn(visitorOf(van));
  expect(await expected()).toBe(3);
  server.clock.advance(4 * HOUR);
  expect(await expected()).toBe(1);
});

test("counts a walk-in as waiting until its time runs out", async () => {
  const { guard, resident, communityId } = await makeGatehouse(server);
  const request = { communityId, hostUserId: resident.id, visitorName: "Sam", purpose: "Parcel" };
  await guard.api.createWalkIn(request);
  expect((await guard.api.countAtGate({ communityId })).waiting).toBe(1);
  server.clock.advance(30 * MINUTE);
  expect((await guard.api.countAtGate({ communityId })).waiting).toBe(0);
});

import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY } from "@/domain/common/time";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { CLEANER } from "@/test/support/regulars";
import { statusOf } from "./accounts/support";

const server = await serverForFile({ environment: { DATABASE_POOL_SIZE: "10" } });
const ROUNDS = 9;
const DAILY = { ...CLEANER, days: [1, 2, 3, 4, 5, 6, 7], until: "2028-02-01" };
const ENDINGS = ["removal", "leaving", "deletion"] as const;

test("every subject's writes at once never deadlock, and an ending leaves nothing open", async () => {
  const { communityId, admin, resident, guard, addMember, makePass } = await makeEstate(server);
  for (let round = 0; round < ROUNDS; round++) {
    const host = await addMember("Hana Sato", "resident", "B-12");
    const { membershipId } = host;
    const { id: regularId, code } = await host.api.createRegular({ communityId, ...DAILY });
    server.clock.advance(DAY);
    const pass = await makePass({ visitors: [{ name: "Ana Cruz" }, { name: "Vic Kane" }] }, host);
    const [guest, banned] = pass.visitors.map(({ id }) => ({ passId: pass.id, visitorId: id }));
    const ban = await admin.api.addBan({ communityId, name: "Vic Kane", reason: "Theft" });
    const request = { communityId, hostUserId: host.id, visitorName: "Vic Kane", purpose: "Visit" };
    const walkIn = { passId: (await guard.api.createWalkIn(request)).id };
    const admitRegular = async () => {
      const { pass } = await guard.api.verifyCode({ communityId, code });
      if (pass) await guard.api.checkIn({ passId: pass.id, visitorId: pass.visitors[0].id });
    };
    const end = {
      removal: () => admin.api.removeMembership({ membershipId }),
      leaving: () => host.api.leaveCommunity({ membershipId }),
      deletion: () => host.api.requestDeletion(),
    }[ENDINGS[round % ENDINGS.length]];
    const timeZone = round % 2 ? "Africa/Lagos" : "Africa/Nairobi";
    const writes: (() => Promise<unknown>)[] = [
      end,
      admitRegular,
      admitRegular,
      () => makePass({}, host),
      () => host.api.cancelPass(guest),
      () => host.api.createRegular({ communityId, ...DAILY }),
      () => host.api.editRegular({ regularId, ...DAILY, to: "20:00" }),
      () => host.api.pauseRegular({ regularId }).then(() => host.api.resumeRegular({ regularId })),
      () => host.api.recodeRegular({ regularId }),
      () => host.api.confirmWalkIn(walkIn),
      () => host.api.updateMe({ fullName: "Hana Ito" }),
      () => host.api.markAllRead(),
      () => guard.api.checkIn(guest).then(() => guard.api.checkOut(guest)),
      () => guard.api.checkIn(banned),
      () => guard.api.createWalkIn(request),
      () => guard.api.askAnotherHost({ ...walkIn, hostUserId: resident.id }),
      () => admin.api.clearNamesake({ communityId, banId: ban.id, ...banned }),
      () => admin.api.liftBan({ communityId, banId: ban.id }),
      () => admin.api.changeMembership({ membershipId, role: "guard" }),
      () => admin.api.updateCommunity({ communityId, timeZone }),
      () => admin.api.postUpdate({ communityId, title: "Water", body: "Off at noon" }),
      () => server.runJob("make_day_passes"),
      () => server.runJob("expire_passes"),
    ];
    const orders = fc.shuffledSubarray(writes, { minLength: writes.length });
    const [order] = fc.sample(orders, { seed: round, numRuns: 1 });
    const statuses = await Promise.all(order.map((write) => statusOf(write())));

    expect(statuses.filter((status) => !(status < 500))).toEqual([]);
    const leftOpen = await server.query(
      `select id from passes where host_user_id = $1 and over_at > $2
       union all select id from regulars where host_user_id = $1 and status <> 'cancelled'`,
      [host.id, server.clock.now()],
    );
    expect(leftOpen).toEqual([]);
  }
  expect(await server.query("select from stays group by visitor_id having count(*) > 1")).toEqual(
    [],
  );
  expect((await admin.api.verifyRecord({ communityId })).tampering).toBeNull();
});

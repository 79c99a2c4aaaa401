import { describe, expect, test } from "vitest";
import { HOUR, localTime, MINUTE } from "@/domain/common/time";
import { serverForFile } from "@/test/support/file-server";
import { everyoneOn, makeGatehouse, named, visitorOf } from "./gatehouse";

const server = await serverForFile();
const staysOf = (passId: string) =>
  server.query("select * from stays where pass_id = $1 order by id", [passId]);

describe("a check-in", () => {
  test("admits one visitor, tells the host, and records how the pass was found", async () => {
    const { makePass, guard, resident, events, inbox } = await makeGatehouse(server);
    const pass = await makePass(named("Ana Cruz", "Luis Díaz"));
    const { visitors } = await guard.api.checkIn({ ...visitorOf(pass), via: "search" });

    expect(visitors).toMatchObject([
      { checkedInAt: server.clock.in(0), checkedInBy: guard.id, checkedInByName: "Gideon Bello" },
      { checkedInAt: null, canEnter: true },
    ]);
    expect((await guard.api.getPass({ passId: pass.id })).visitors).toEqual(visitors);
    expect(await inbox(resident, "check_in")).toMatchObject([
      { refId: pass.id, title: "Ana Cruz has arrived" },
    ]);
    expect(await events("check_in")).toMatchObject([
      { actorId: guard.id, passId: pass.id, subjectId: visitors[0]!.id, detail: { via: "search" } },
    ]);
  });

  test("admits several at once, each once, or else none of them", async () => {
    const { makePass, guard, resident, inbox } = await makeGatehouse(server);
    const pass = await makePass(named("Ada", "Bola", "Chidi"));
    await guard.api.checkIn(visitorOf(pass));
    await expect(guard.api.checkInTogether(everyoneOn(pass))).rejects.toMatchObject({
      code: "already_inside",
    });
    expect(await staysOf(pass.id)).toHaveLength(1);

    const rest = everyoneOn(pass).visitorIds.slice(1);
    await guard.api.checkInTogether({ passId: pass.id, visitorIds: [...rest, ...rest] });
    expect(await staysOf(pass.id)).toHaveLength(3);
    expect(await inbox(resident, "check_in")).toHaveLength(3);
  });

  test("is refused to the host, and hidden from other communities", async () => {
    const { makePass, resident, guard } = await makeGatehouse(server);
    const other = await makeGatehouse(server);
    const visitor = visitorOf(await makePass());
    const { id: passId } = await makePass();

    await expect(resident.api.checkIn(visitor)).rejects.toMatchObject({ status: 403 });
    await expect(other.guard.api.checkIn(visitor)).rejects.toMatchObject({ status: 404 });
    await expect(guard.api.checkIn({ ...visitor, passId })).rejects.toMatchObject({ status: 404 });
  });

  test("whose reply was lost succeeds again, with one stay and one notification", async () => {
    const { makePass, guard, resident, inbox } = await makeGatehouse(server);
    const pass = await makePass();
    const first = await guard.api.checkIn(visitorOf(pass), { idempotencyKey: "lost" });
    server.clock.advance(5 * HOUR);

    expect(await guard.api.checkIn(visitorOf(pass), { idempotencyKey: "lost" })).toEqual(first);
    expect(await staysOf(pass.id)).toHaveLength(1);
    expect(await inbox(resident, "check_in")).toHaveLength(1);
  });

  test("that was too early is recorded, and succeeds later under the same key", async () => {
    const { makePass, guard, events } = await makeGatehouse(server);
    const visitor = visitorOf(await makePass({ startAt: server.clock.in(MINUTE) }));
    const attempt = () => guard.api.checkIn(visitor, { idempotencyKey: "early" });
    await expect(attempt()).rejects.toMatchObject({ status: 409, code: "not_yet_valid" });
    server.clock.advance(MINUTE);
    await attempt();

    expect(await events("entry_refused", "check_in")).toMatchObject([
      { subjectId: visitor.visitorId, detail: { reason: "not_yet_valid" } },
      { subjectId: visitor.visitorId, action: "check_in" },
    ]);
  });
});

describe("races", () => {
  test("of 50 simultaneous check-ins one wins, and the rest hear who and when", async () => {
    const { makePass, guard, admin, resident, events, inbox } = await makeGatehouse(server);
    const pass = await makePass();
    const outcomes = await Promise.allSettled(
      Array.from({ length: 50 }, (_, turn) =>
        (turn % 2 ? guard : admin).api.checkIn(visitorOf(pass), { idempotencyKey: `${turn}` }),
      ),
    );

    const won = outcomes.filter((outcome) => outcome.status === "fulfilled");
    const lost = outcomes.filter((outcome) => outcome.status === "rejected");
    expect(won).toHaveLength(1);
    const winner = won[0]!.value.visitors[0]!.checkedInByName;
    const time = localTime(server.clock.now(), "Africa/Lagos");
    expect(new Set(lost.map(({ reason }) => `${reason.status} ${reason.message}`))).toEqual(
      new Set([`409 Ana María Cruz is already inside: ${winner} checked them in at ${time}`]),
    );
    expect(await staysOf(pass.id)).toHaveLength(1);
    expect(await events("check_in")).toHaveLength(1);
    expect(await inbox(resident, "check_in")).toHaveLength(1);
  });

  test("a check-in that races a cancel comes wholly before it or is refused", async () => {
    const { makePass, guard, resident, events } = await makeGatehouse(server);
    for (let round = 0; round < 40; round++) {
      const pass = await makePass(named("Ada", "Bola"));
      const admit = () => guard.api.checkIn(visitorOf(pass));
      const cancel = () => resident.api.cancelPass({ passId: pass.id });
      await Promise.allSettled(round % 2 ? [admit(), cancel()] : [cancel(), admit()]);

      const order = (await events("check_in", "pass_cancelled", "entry_refused"))
        .filter((event) => event.passId === pass.id)
        .map((event) => event.action);
      const admitted = (await staysOf(pass.id)).length > 0;
      expect(order).toEqual(
        admitted ? ["check_in", "pass_cancelled"] : ["pass_cancelled", "entry_refused"],
      );
      await expect(guard.api.checkIn(visitorOf(pass, 1))).rejects.toMatchObject({
        code: "cancelled",
      });
    }
  });
});

describe("a check-out", () => {
  test("needs an open stay", async () => {
    const { makePass, guard } = await makeGatehouse(server);
    const visitor = visitorOf(await makePass());
    await expect(guard.api.checkOut(visitor)).rejects.toMatchObject({ code: "not_checked_in" });
    await guard.api.checkIn(visitor);
    await guard.api.checkOut(visitor);
    await expect(guard.api.checkOut(visitor)).rejects.toMatchObject({ status: 409 });
  });

  test("works on a pass that has expired or was cancelled", async () => {
    const { makePass, guard, resident, events } = await makeGatehouse(server);
    const passes = [await makePass(), await makePass(named("Ada", "Bola"))];
    for (const pass of passes) await guard.api.checkInTogether(everyoneOn(pass));
    await resident.api.cancelPass({ passId: passes[0]!.id });
    server.clock.advance(5 * HOUR);

    for (const pass of passes) {
      const { visitors } = await guard.api.checkOutTogether(everyoneOn(pass));
      expect(visitors).toMatchObject(visitors.map(() => ({ checkedOutAt: server.clock.in(0) })));
      expect((await guard.api.getPass({ passId: pass.id })).visitors).toEqual(visitors);
    }
    expect(await events("check_out")).toHaveLength(3);
  });

  test("is final, unless the community allows re-entry, when each stay has its row", async () => {
    const { makePass, guard, admin, communityId } = await makeGatehouse(server);
    const pass = await makePass();
    const visitor = visitorOf(pass);
    await guard.api.checkIn(visitor);
    await guard.api.checkOut(visitor);
    await expect(guard.api.checkIn(visitor)).rejects.toMatchObject({ code: "already_used" });

    await admin.api.updateCommunity({ communityId, allowsReentry: true });
    server.clock.advance(MINUTE);
    await guard.api.checkIn(visitor);
    expect((await guard.api.getPass({ passId: pass.id })).visitors).toMatchObject([
      { checkedInAt: server.clock.in(0), checkedOutAt: null },
    ]);
    expect(await staysOf(pass.id)).toHaveLength(2);
  });
});

describe("an undo", () => {
  test("frees the visitors to enter, tells the host, and leaves both in the record", async () => {
    const { makePass, guard, resident, communityId, events, inbox } = await makeGatehouse(server);
    const pass = await makePass(named("Ada", "Bola"));
    await guard.api.checkInTogether(everyoneOn(pass));
    server.clock.advance(2 * MINUTE);
    const { visitors } = await guard.api.undoCheckIn(everyoneOn(pass));

    expect(visitors).toMatchObject(Array(2).fill({ checkedInAt: null, canEnter: true }));
    expect((await guard.api.listInside({ communityId })).items).toEqual([]);
    expect(await inbox(resident, "check_in_undone")).toHaveLength(2);
    expect(await events("check_in", "check_in_undone")).toHaveLength(4);
    await guard.api.checkIn(visitorOf(pass));
    expect(await staysOf(pass.id)).toHaveLength(3);
  });

  test("is refused to another guard, after a check-out, and after two minutes", async () => {
    const { makePass, guard, admin } = await makeGatehouse(server);
    const [left, stayed] = [everyoneOn(await makePass()), everyoneOn(await makePass())];
    await guard.api.checkInTogether(left);
    await guard.api.checkOutTogether(left);
    await guard.api.checkInTogether(stayed);

    await expect(admin.api.undoCheckIn(stayed)).rejects.toMatchObject({ status: 403 });
    await expect(guard.api.undoCheckIn(left)).rejects.toMatchObject({ status: 409 });
    server.clock.advance(2 * MINUTE + 1);
    await expect(guard.api.undoCheckIn(stayed)).rejects.toMatchObject({ code: "undo_too_late" });
  });
});

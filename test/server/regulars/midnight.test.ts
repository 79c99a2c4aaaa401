import { beforeEach, expect, test } from "vitest";
import type { Pass } from "@/domain/passes/types";
import { contextOf } from "@/server/src/platform/context";
import { PAGE_SIZE } from "@/server/src/platform/paging";
import { transact } from "@/server/src/platform/transaction";
import { lockRegular, readRegular } from "@/server/src/regulars/records";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { CLEANER } from "@/test/support/regulars";
import { START } from "@/test/support/server";

const server = await serverForFile();
beforeEach(() => server.clock.set(START));
/** The tests start on Monday 1 March 2027, in Lagos. */
const turnToTuesday = () => server.clock.set("2027-03-02T00:00:05+01:00");
/** More than one page, and more than one of the job's batches. */
const MANY = 70;

async function estateWithGate() {
  const estate = await makeEstate(server);
  const { guard, communityId } = estate;
  const neighbour = await estate.addMember("Kofi Mensah", "resident", "C");
  const add = (name: string, changes: object = {}, host = estate.resident) =>
    host.api.createRegular({ communityId, ...CLEANER, visitor: { name }, ...changes });
  async function addMany() {
    const names = Array.from({ length: MANY }, (_, count) => `Cook ${count}`);
    for (const [count, name] of names.entries()) {
      const terms = { days: [2], from: `0${9 - (count % 3)}:00` };
      await add(name, terms, count < 45 ? estate.resident : neighbour);
    }
    return names;
  }
  const expected = async () => (await guard.api.countAtGate({ communityId })).expectedToday;
  const stored = async () =>
    (await server.query("select from passes where community_id = $1", [communityId])).length;
  return { ...estate, add, addMany, expected, stored };
}

test("the count makes no pass, and is the same before the job as after it", async () => {
  const { resident, guard, communityId, add, expected, stored } = await estateWithGate();
  const scan = async ({ code }: { code: string }) =>
    (await guard.api.verifyCode({ communityId, code })).pass;
  await add("Daily");
  await add("Last Night And Tonight", { from: "22:00", to: "06:00" });
  await scan(await add("Scanned Early", { days: [1, 2], to: "09:00" }));
  const { id: passId } = await scan(await add("Day Off", { days: [2] }));
  await resident.api.cancelPass({ passId });
  await resident.api.pauseRegular({ regularId: (await add("Paused")).id });
  await add("Wednesdays", { days: [3] });
  turnToTuesday();

  const before = await stored();
  expect(await expected()).toBe(4);
  expect(await stored()).toBe(before);
  await server.runJob("make_day_passes");
  expect(await expected()).toBe(4);
  expect(await stored()).toBe(before + 2);
});

test("after days without the job, only those who still come are counted", async () => {
  const { add, expected } = await estateWithGate();
  await add("Daily");
  await add("Finished", { until: "2027-03-03" });
  await add("Tuesdays", { days: [2] });
  await add("Gone Home", { to: "09:00" });
  server.clock.set("2027-03-04T12:00+01:00");
  expect(await expected()).toBe(1);
});

test("a search makes only a page of passes, and its pages hold each once and in order", async () => {
  const { guard, communityId, add, addMany, stored } = await estateWithGate();
  const names = await addMany();
  await add("Driver", { days: [2] });
  turnToTuesday();

  const first = await guard.api.searchGate({ communityId, query: "c" });
  expect(await stored()).toBe(PAGE_SIZE + 1);
  const second = await guard.api.searchGate({ communityId, query: "c", cursor: first.nextCursor! });
  expect(second.nextCursor).toBeNull();
  expect(await stored()).toBe(MANY);

  const found: Pass[] = [...first.items, ...second.items];
  expect(found.map(({ visitors }) => visitors[0]?.name).sort()).toEqual(names.sort());
  const order = found.map(({ unitLabel, startAt }) => `${unitLabel === "C" ? 0 : 1} ${startAt}`);
  expect(order).toEqual(order.toSorted());
});

test("while the job and searches make passes together, each is made and counted once", async () => {
  const { guard, communityId, addMany, expected, stored } = await estateWithGate();
  await addMany();
  turnToTuesday();

  const search = () => guard.api.searchGate({ communityId, query: "cook" });
  const making = Promise.all([search(), search(), server.runJob("make_day_passes")]);
  do expect(await expected()).toBe(MANY);
  while ((await stored()) < MANY);
  const [one, other] = await making;
  expect([one.items.length, other.items.length]).toEqual([PAGE_SIZE, PAGE_SIZE]);
  expect(await stored()).toBe(MANY);
  const events = await server.query(
    "select from audit_events where community_id = $1 and action = 'pass_created'",
    [communityId],
  );
  expect(events).toHaveLength(MANY);
});

test("a regular that is being changed holds up no other, and gets its pass afterwards", async () => {
  const { add, stored } = await estateWithGate();
  await add("Before", { days: [2] });
  const held = await add("Held", { days: [2] });
  await add("After", { days: [2] });
  turnToTuesday();

  const { job } = await transact(contextOf(server.platform), async (tx) => {
    lockRegular(tx, held.id);
    await readRegular(tx, held.id);
    const running = server.runJob("make_day_passes");
    await expect.poll(stored, { timeout: 10_000 }).toBe(2);
    return { job: running };
  });
  await job;
  expect(await stored()).toBe(3);
});

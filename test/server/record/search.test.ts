import { describe, expect, test } from "vitest";
import type { Page } from "@/domain/api/route";
import { DAY, HOUR, MINUTE } from "@/domain/common/time";
import { namesOf } from "@/domain/record/concerned";
import type { RecordFilter } from "@/domain/record/filter";
import type { RecordEvent } from "@/domain/record/types";
import { eventNote } from "@/domain/record/wording";
import { MOST_SCANNED } from "@/server/src/record/event-queries";
import { MOST_LISTED_PASSES } from "@/server/src/record/narrowing";
import { type Estate, makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { makeCleaner } from "@/test/support/regulars";
import { arrive } from "./support";

const server = await serverForFile();

async function eventsOf({ admin, communityId }: Estate, filter: RecordFilter = {}) {
  const events: RecordEvent[] = [];
  let page: Page<RecordEvent> | undefined;
  do {
    page = await admin.api.searchRecord({
      communityId,
      ...filter,
      cursor: page?.nextCursor ?? undefined,
    });
    events.push(...page.items);
  } while (page.nextCursor);
  return events;
}

const summary = (events: RecordEvent[]) =>
  events.map((event) => `${event.action} ${namesOf(event).join()}`.trim());

describe("a morning's record", async () => {
  const estate = await makeEstate(server);
  const { admin, guard, communityId } = estate;
  const host = await estate.addMember("Kofi Mensah", "resident", "7");
  const nightGuard = await estate.addMember("Nkechi Obi", "guard");
  server.clock.advance(MINUTE);
  const from = server.clock.in(0);
  const ana = await arrive(estate, { name: "Ana María Cruz", vehiclePlate: "LND-787-KJ" });
  server.clock.advance(MINUTE);
  const to = server.clock.in(0);
  const luis = await arrive(estate, { name: "Luis Díaz" }, { host, guard: nightGuard });
  await nightGuard.api.undoCheckIn({ passId: luis.passId, visitorIds: [luis.visitorId] });
  await ana.leave();
  await guard.api.verifyCode({ communityId, code: "ZZZZZZZZ" });
  await admin.api.updateCommunity({ communityId, allowsReentry: true });
  await admin.api.addBan({ communityId, vehiclePlate: "BAD 001", reason: "Theft" });
  await arrive(await makeEstate(server), { name: "Ana María Cruz" });

  test("lists what happened, newest first, with who did it and to whom", async () => {
    const events = await eventsOf(estate, { from });
    expect(events.map((event) => [event.action, event.actorName, eventNote(event)])).toEqual([
      ["ban_added", "Amara Okafor", "Reason: Theft"],
      ["settings_changed", "Amara Okafor", "Re-entry turned on"],
      ["entry_refused", "Gideon Bello", "Unknown code"],
      ["check_out", "Gideon Bello", ""],
      ["check_in_undone", "Nkechi Obi", ""],
      ["check_in", "Nkechi Obi", "QR scanned"],
      ["pass_created", "Kofi Mensah", ""],
      ["check_in", "Gideon Bello", "QR scanned"],
      ["pass_created", "Rosa Mendes", ""],
    ]);
    expect(events.at(-2)).toMatchObject({
      at: from,
      people: [{ name: "Ana María Cruz", vehiclePlate: "LND-787-KJ" }],
      unitLabel: "B-12",
      hostName: "Rosa Mendes",
    });
  });

  const ANA = ["check_out", "check_in", "pass_created"].map((what) => `${what} Ana María Cruz`);
  const LUIS = ["check_in_undone", "check_in", "pass_created"].map((what) => `${what} Luis Díaz`);
  const KOFI = ["approved", "requested"].map((what) => `membership_${what} Kofi Mensah`);

  test.each<[string, RecordFilter, string[]]>([
    ["time", { from, to }, ANA.slice(1)],
    ["unit, and not a plate with that digit", { unit: "7" }, [...LUIS, ...KOFI]],
    ["unit, however it is spelt", { unit: "b 12", kinds: ["entry"] }, [ANA[1]!]],
    ["guard", { actorId: nightGuard.id, from }, LUIS.slice(0, 2)],
    ["kinds", { kinds: ["refusal", "exit"] }, ["entry_refused", ANA[0]!]],
    ["a visitor's name", { query: "cruz ana" }, ANA],
    ["a name without its accent", { query: "diaz" }, LUIS],
    ["part of a plate", { query: "87kj" }, ANA],
    ["a member's name", { query: "kofi" }, [...LUIS, ...KOFI]],
    ["a banned plate", { query: "bad001" }, ["ban_added"]],
    ["a name in the wrong unit", { query: "ana", unit: "7" }, []],
    ["punctuation alone", { query: "%" }, []],
  ])("filters by %s", async (_, filter, expected) => {
    expect(summary(await eventsOf(estate, filter))).toEqual(expected);
  });

  test("refuses a window that ends before it starts", async () => {
    await expect(eventsOf(estate, { from: to, to: from })).rejects.toMatchObject({ status: 422 });
  });

  test("offers removed guards as filters too", async () => {
    await admin.api.removeMembership({ membershipId: nightGuard.membershipId });
    expect((await admin.api.listGateWorkers({ communityId })).items).toMatchObject([
      { fullName: "Amara Okafor", role: "admin", current: true },
      { fullName: "Gideon Bello", current: true },
      { fullName: "Nkechi Obi", current: false },
    ]);
  });
});

test("a guard who has become a resident is still offered as a filter", async () => {
  const { admin, guard, communityId } = await makeEstate(server);
  await admin.api.changeMembership({ membershipId: guard.membershipId, role: "resident" });
  const { items } = await admin.api.listGateWorkers({ communityId });
  expect(items.map(({ userId }) => userId)).toEqual([admin.id, guard.id]);
});

test("a name finds that visitor's entry, and not those of the others on the pass", async () => {
  const estate = await makeEstate(server);
  const pass = await estate.makePass({ visitors: [{ name: "Ana Cruz" }, { name: "Femi Ade" }] });
  const visitorIds = pass.visitors.map(({ id }) => id);
  await estate.guard.api.checkInTogether({ passId: pass.id, visitorIds });
  const events = await eventsOf(estate, { query: "femi", kinds: ["entry"] });
  expect(summary(events)).toEqual(["check_in Femi Ade"]);
});

test("a regular's own events name the visitor, and are found by their plate", async () => {
  const estate = await makeEstate(server, { requiresPassApproval: true });
  const visitor = { name: "Grace Eze", vehiclePlate: "ABJ 311 XA" };
  const { id: regularId } = await makeCleaner(estate, { visitor });
  await estate.admin.api.rejectRegular({ regularId, reason: "No parking" });
  const events = await eventsOf(estate, { query: "311xa" });
  expect(summary(events)).toEqual(["regular_rejected Grace Eze", "regular_created Grace Eze"]);
  expect(events.map(eventNote)).toEqual(["Reason: No parking", "Sent for approval"]);
});

test("a name on too many passes to list is still found on each, once", async () => {
  const estate = await makeEstate(server);
  const copies = MOST_LISTED_PASSES + 10;
  for (const [name, count] of [
    ["Daily Cleaner", copies],
    ["Someone Else", 2500],
  ] as const) {
    const pass = await estate.makePass({ visitors: [{ name }] });
    await server.query(
      `with copy as (
         insert into passes (id, code_hash, link_hash, community_id, host_user_id, created_by,
           visit_type, origin, status, start_at, end_at, over_at, sealed, search_tokens,
           created_at, updated_at)
         select gen_random_uuid(), sha256(code_hash || n::text::bytea),
           sha256(link_hash || n::text::bytea), community_id, host_user_id, created_by, visit_type,
           origin, status, start_at, end_at, over_at, sealed, search_tokens, created_at, updated_at
         from passes, generate_series(1, $2) n where id = $1 returning *)
       insert into audit_events (community_id, seq, id, at, action, pass_id, chain_hash)
       select community_id, $2 * 100 + row_number() over (), id, created_at, 'pass_created', id, ''
       from copy`,
      [pass.id, count],
    );
  }
  const events = await eventsOf(estate, { query: "cleaner" });
  expect(events).toHaveLength(copies + 1);
  expect(new Set(events.map(({ passId }) => passId)).size).toBe(copies + 1);
});

test("a guard's events are each found once, also beyond what one request scans", async () => {
  const estate = await makeEstate(server);
  const { admin, guard, communityId } = estate;
  for (const name of ["Beyond", "At The Edge", "Recent"]) {
    server.clock.advance(HOUR);
    if (name === "Recent") {
      const skip = "update audit_heads set seq = seq + $2 where community_id = $1";
      await server.query(skip, [communityId, MOST_SCANNED - 2]);
    }
    await arrive(estate, { name });
  }
  expect((await admin.api.searchRecord({ communityId, actorId: guard.id })).items).toHaveLength(2);
  const events = await eventsOf(estate, { actorId: guard.id, kinds: ["entry"] });
  expect(events.flatMap(namesOf)).toEqual(["Recent", "At The Edge", "Beyond"]);
});

test("who was inside between two times includes long stays and those who never left", async () => {
  const estate = await makeEstate(server);
  const { admin, guard, communityId } = estate;
  const after = (time: number) => server.clock.advance(time);
  await arrive(estate, { name: "Never Left", vehiclePlate: "NVR 100" });
  after(HOUR);
  const lodger = await arrive(estate, { name: "Long Stay" });
  const goneBefore = await arrive(estate, { name: "Gone Before" });
  after(3 * DAY);
  await goneBefore.leave();
  const evening = await arrive(estate, { name: "Left During" });
  after(HOUR);

  const window = { communityId, from: server.clock.in(0), to: server.clock.in(2 * HOUR) };
  after(HOUR);
  await evening.leave();
  await (await arrive(estate, { name: "Quick Visit" })).leave();
  const mistake = await arrive(estate, { name: "Undone Entry" });
  await guard.api.undoCheckIn({ passId: mistake.passId, visitorIds: [mistake.visitorId] });
  after(HOUR);
  await arrive(estate, { name: "Came After" });
  await lodger.leave();

  const { items } = await admin.api.searchStays(window);
  expect(items.flatMap(namesOf)).toEqual(["Quick Visit", "Left During", "Long Stay", "Never Left"]);
  expect((await admin.api.searchStays({ ...window, query: "r100" })).items).toMatchObject([
    { checkedInByName: "Gideon Bello", checkedOutAt: null, unitLabel: "B-12" },
  ]);
  expect((await admin.api.searchStays({ ...window, actorId: admin.id })).items).toEqual([]);
});

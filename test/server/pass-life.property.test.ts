import fc from "fast-check";
import { expect, test } from "vitest";
import { Refusal } from "@/domain/api/refusal";
import { HOUR, MINUTE } from "@/domain/common/time";
import { type Estate, makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const estates = [
  await makeEstate(server),
  await makeEstate(server, { requiresPassApproval: true }),
];

const RECORDED_AS = {
  create: "pass_created",
  edit: "pass_edited",
  approve: "pass_approved",
  reject: "pass_rejected",
  cancel: "pass_cancelled",
  checkIn: "check_in",
  checkOut: "check_out",
};
type Move = keyof typeof RECORDED_AS;

const WEIGHTS = {
  create: 3,
  edit: 2,
  approve: 4,
  reject: 1,
  cancel: 1,
  checkIn: 7,
  checkOut: 4,
  advance: 4,
  expiryJob: 1,
};
const step = fc.record({
  move: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([move, weight]) => Array(weight).fill(move)),
  ),
  back: fc.nat(1),
  visitor: fc.nat(1),
  lead: fc.constantFrom(0, 0, HOUR),
  // Whole hours land exactly on a start or an end.
  span: fc.constantFrom(MINUTE, HOUR - 1, HOUR, HOUR, 2 * HOUR),
});

/** What the test believes of a pass. It is kept with none of the product's rules. */
interface Belief {
  id: string;
  status: string;
  start: number;
  end: number;
  version: number;
  visitorIds: string[];
  places: ("outside" | "inside" | "left")[];
  events: string[];
}

function isAllowed(move: Move, pass: Belief, visitor: number): boolean {
  const now = server.clock.now().getTime();
  const status = now >= pass.end ? "over" : pass.status;
  return {
    create: true,
    edit: status === "pending" || (status === "approved" && now < pass.start),
    approve: status === "pending",
    reject: status === "pending",
    cancel: status === "pending" || status === "approved",
    checkIn: status === "approved" && now >= pass.start && pass.places[visitor] === "outside",
    checkOut: pass.places[visitor] === "inside",
  }[move];
}

function attempt(
  { resident, admin, guard, makePass }: Estate,
  move: Move,
  pass: Belief,
  visitor: number,
  window: object,
) {
  const [passId, visitorId] = [pass.id, pass.visitorIds[visitor]];
  return {
    create: () => makePass({ ...window, visitors: [{ name: "Ana Cruz" }, { name: "Ben Okoro" }] }),
    edit: () => resident.api.editPass({ passId, ...window }),
    approve: () => admin.api.approvePass({ passId, version: pass.version }),
    reject: () => admin.api.rejectPass({ passId, reason: "No parking" }),
    cancel: () => resident.api.cancelPass({ passId }),
    checkIn: () => guard.api.checkIn({ passId, visitorId }),
    checkOut: () => guard.api.checkOut({ passId, visitorId }),
  }[move]();
}

async function expectStored(pass: Belief) {
  const [stored] = await server.query(
    `select status, version,
       (select count(*)::integer from stays where pass_id = p.id) as entries,
       (select count(out_at)::integer from stays where pass_id = p.id) as exits,
       array(select action from audit_events
         where pass_id = p.id and action <> 'entry_refused' order by seq) as events
     from passes p where id = $1`,
    [pass.id],
  );
  expect(stored).toEqual({
    status: pass.status,
    version: pass.version,
    entries: pass.places.filter((place) => place !== "outside").length,
    exits: pass.places.filter((place) => place === "left").length,
    events: pass.events,
  });
}

test("no sequence admits on an invalid pass, or changes one without its audit event", async () => {
  const outcomes = new Set<string>();
  const sequences = fc.array(step, { minLength: 20, maxLength: 30 });

  const property = fc.asyncProperty(fc.nat(1), sequences, async (which, steps) => {
    const estate = estates[which];
    const passes: Belief[] = [];
    for (const { move, back, visitor, lead, span } of steps) {
      const now = server.clock.now().getTime();
      if (move === "advance") server.clock.advance(span);
      if (move === "expiryJob") {
        await server.runJob("expire_passes");
        for (const pass of passes) {
          if (now < pass.end || !["pending", "approved"].includes(pass.status)) continue;
          pass.status = "expired";
          pass.events.push("pass_expired");
          outcomes.add("expiry");
        }
      }
      if (move === "create") {
        const blank = {
          id: "",
          status: "",
          start: 0,
          end: 0,
          version: 0,
          visitorIds: [],
          events: [],
        };
        passes.unshift({ ...blank, places: ["outside", "outside"] });
      }
      const pass = (move !== "create" && passes[back]) || passes[0];
      if (!pass || !(move in RECORDED_AS)) continue;

      const allowed = isAllowed(move, pass, visitor);
      const window = { startAt: server.clock.in(lead), endAt: server.clock.in(lead + span) };
      const answer = await attempt(estate, move, pass, visitor, window).catch((error) => error);
      outcomes.add(`${move} ${allowed}`);
      expect(answer instanceof Refusal ? answer.status : 200).toBe(allowed ? 200 : 409);
      if (!allowed) continue;

      pass.events.push(RECORDED_AS[move]);
      if (move === "create" || move === "edit") {
        Object.assign(pass, { id: answer.id, start: now + lead, end: now + lead + span });
        pass.visitorIds = answer.visitors.map(({ id }) => id);
        pass.status = estate.community.requiresPassApproval ? "pending" : "approved";
        pass.version++;
      }
      pass.status =
        { approve: "approved", reject: "rejected", cancel: "cancelled" }[move] ?? pass.status;
      pass.places[visitor] = { checkIn: "inside", checkOut: "left" }[move] ?? pass.places[visitor];
    }
    for (const pass of passes) await expectStored(pass);
  });

  await fc.assert(property, { seed: 2027, numRuns: 50 });
  // Each move was both allowed and refused; only a create never is refused, and the job expired some.
  expect(outcomes.size).toBe(2 * Object.keys(RECORDED_AS).length);
});

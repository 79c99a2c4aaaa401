import { HOUR, MINUTE } from "@/domain/common/time";
import type { Pass, VisitType } from "@/domain/passes/types";
import type { Person } from "@/test/support/estate";
import type { Diary } from "./diary";
import type { SampleEstate } from "./estate";

type State =
  | "valid"
  | "partlyInside"
  | "overstayed"
  | "upcoming"
  | "pending"
  | "rejected"
  | "cancelled"
  | "revoked"
  | "banned"
  | "waitingWalkIn";
export type SamplePasses = Record<State, Pass>;

/** A pass in each state, as things stand now. Gives a reader, for after the diary is played. */
export function writePresent(diary: Diary, estate: SampleEstate): () => SamplePasses {
  const { admin, guard, resident, jacaranda, harbour } = estate;
  const [tunde = resident, priya = resident, , leila = resident] = estate.neighbours;
  const passes = {} as SamplePasses;
  const halfHour = Math.floor(diary.now.getTime() / (30 * MINUTE)) * 30 * MINUTE;

  /** `hours` count from now. A visitor is "name" or "name, plate". */
  const invite = (
    host: Person,
    visitType: VisitType,
    purpose: string,
    hours: [number, number],
    visitors: string[],
    community = jacaranda,
  ): Promise<Pass> =>
    host.api.createPass({
      communityId: community.id,
      visitType,
      purpose,
      startAt: new Date(halfHour + hours[0] * HOUR).toISOString(),
      endAt: new Date(halfHour + hours[1] * HOUR).toISOString(),
      visitors: visitors.map((visitor) => {
        const [name = "", vehiclePlate] = visitor.split(", ");
        return { name, vehiclePlate };
      }),
    });
  const walkIn = (host: Person, visitorName: string, purpose: string): Promise<Pass> =>
    guard.api.createWalkIn({
      communityId: jacaranda.id,
      hostUserId: host.id,
      visitorName,
      purpose,
    });
  const admit = (pass: Pass, count = 1): Promise<Pass> =>
    guard.api.checkInTogether({
      passId: pass.id,
      visitorIds: pass.visitors.slice(0, count).map(({ id }) => id),
      via: pass.origin === "walk_in" ? "walk_in" : "scan",
    });
  const at = <Result>(minutesAgo: number, act: () => Promise<Result>): (() => Result) =>
    diary.write(diary.ago(minutesAgo), act);
  const keep = (state: State, minutesAgo: number, make: () => Promise<Pass>): unknown =>
    at(minutesAgo, async () => (passes[state] = await make()));

  keep("overstayed", 400, () =>
    invite(tunde, "service", "Kitchen fitting", [-5, -1], ["Viktor Petrov, EKY 905 VN"]),
  );
  at(280, () => admit(passes.overstayed));
  keep("partlyInside", 300, () =>
    invite(
      resident,
      "guest",
      "Family get-together",
      [-1, 6],
      ["Ana María Cruz, KJA 482 AB", "Diego Cruz", "Lucía Cruz", "Teresa Mendes"],
    ),
  );
  at(38, () => admit(passes.partlyInside, 2));
  keep("valid", 200, () =>
    invite(
      resident,
      "guest",
      "Staying for a few days",
      [-0.5, 72],
      ["Daniel Oyelaran, LND 217 GH"],
    ),
  );
  keep("upcoming", 190, () =>
    invite(resident, "service", "Plumber for the shower", [24, 27], ["Marek Kowalski"]),
  );
  at(185, () =>
    invite(resident, "guest", "Sailing trip", [48, 56], ["Freya Olsen", "Arne Olsen"], harbour),
  );
  keep("cancelled", 180, () => invite(resident, "guest", "Tennis", [3, 6], ["Camille Laurent"]));
  at(120, () => resident.api.cancelPass({ passId: passes.cancelled.id }));
  keep("revoked", 175, () =>
    invite(priya, "service", "Furniture delivery", [2, 5], ["Musa Danjuma"]),
  );
  at(110, () =>
    admin.api.revokePass({ passId: passes.revoked.id, reason: "The service lift is out today" }),
  );
  keep("banned", 170, () =>
    invite(
      leila,
      "service",
      "Window cleaning",
      [-1, 24],
      ["Rick Sloane, GGE 771 XK", "Peter Amadi"],
    ),
  );

  const confirmed = at(95, () => walkIn(priya, "Joy Nwosu", "Pharmacy delivery"));
  at(93, () => priya.api.confirmWalkIn({ passId: confirmed().id }));
  at(92, () => admit(confirmed()));
  const declined = at(80, () => walkIn(tunde, "Colin Marsh", "Selling solar panels"));
  at(78, () => tunde.api.declineWalkIn({ passId: declined().id }));
  at(70, () => walkIn(leila, "Bola Ajayi", "Dropping off keys"));
  keep("waitingWalkIn", 1, () => walkIn(resident, "Emeka Obi", "Flower delivery"));

  // Last of all, so that none of the ordinary visits waits for approval.
  at(0, () => admin.api.updateCommunity({ communityId: jacaranda.id, requiresPassApproval: true }));
  keep("rejected", 0, () =>
    invite(resident, "service", "Piano movers", [26, 30], ["Stefan Iliev, KJA 660 TR"]),
  );
  at(0, () =>
    admin.api.rejectPass({ passId: passes.rejected.id, reason: "No parking for a lorry" }),
  );
  keep("pending", 0, () =>
    invite(
      resident,
      "guest",
      "Birthday party",
      [52, 58],
      ["Nadia Rahman", "Karim Rahman", "Esther Cole"],
    ),
  );
  at(0, () => invite(tunde, "employee", "Painting the balcony", [22, 30], ["João Ferreira"]));

  return () => passes;
}

import type { Diary } from "./diary";
import type { SampleEstate } from "./estate";
import { ERRANDS, FIRST_NAMES, LAST_NAMES } from "./people";

/** Busy in the morning and again after work, with the odd late taxi. */
const HOURS = [
  2, 7, 7, 8, 8, 8, 8, 9, 9, 9, 10, 11, 12, 13, 14, 15, 16, 17, 17, 18, 18, 18, 19, 20,
];

/** Ordinary visits, the same ones each time. */
export function writePast(diary: Diary, estate: SampleEstate, days: number): void {
  let seed = 2027;
  const below = (limit: number): number => (seed = (seed * 48271) % 0x7fffffff) % limit;
  const oneOf = <Item>(items: readonly Item[]): Item => items[below(items.length)] as Item;
  const hosts = [estate.resident, estate.resident, ...estate.neighbours];

  function writeVisit(daysAgo: number): void {
    const hour = oneOf(HOURS);
    const at = (hoursLater: number): Date => diary.day(daysAgo, hour + hoursLater);
    const host = oneOf(hosts);
    const atHarbour = host === estate.resident && below(3) === 0;
    const onDuty = hour >= 6 && hour < 18 ? estate.guard : estate.nightGuard;
    const guard = atHarbour ? estate.harbourGuard : onDuty;
    const [visitType, purpose] = oneOf(ERRANDS);
    const family = oneOf(LAST_NAMES);
    const first = below(FIRST_NAMES.length);
    const plate = below(2) ? `${oneOf(["KJA", "LND", "EKY"])} ${100 + below(900)} PA` : null;
    const visitors = FIRST_NAMES.slice(
      first,
      first + (visitType === "guest" ? 1 + below(3) : 1),
    ).map((name, place) => ({
      name: `${name} ${family}`,
      vehiclePlate: place === 0 ? plate : null,
    }));

    const pass = diary.write(at(-2), () =>
      host.api.createPass({
        communityId: (atHarbour ? estate.harbour : estate.jacaranda).id,
        visitType,
        purpose,
        startAt: at(0).toISOString(),
        endAt: at(4).toISOString(),
        visitors,
      }),
    );
    if (below(10) === 0) return;

    const everyone = () => ({ passId: pass().id, visitorIds: pass().visitors.map(({ id }) => id) });
    const arrival = below(55) / 60;
    const stay = visitType === "service" ? 0.3 : 1 + below(110) / 60;
    const via = oneOf(["scan", "scan", "scan", "typed", "search"] as const);
    diary.write(at(arrival), () => guard.api.checkInTogether({ ...everyone(), via }));
    diary.write(at(arrival + stay), () => guard.api.checkOutTogether(everyone()));
  }

  for (let daysAgo = days; daysAgo >= 0; daysAgo--) {
    for (let left = 8 + below(8); left > 0; left--) writeVisit(daysAgo);
  }
}

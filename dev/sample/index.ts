import type { Regular } from "@/domain/regulars/types";
import type { TestServer } from "@/test/support/server";
import { writeDesk } from "./desk";
import { Diary } from "./diary";
import { foundEstate, type SampleEstate } from "./estate";
import { writePast } from "./past";
import { type SamplePasses, writePresent } from "./present";
import { writeRegulars } from "./regulars";

export type Sample = SampleEstate & { passes: SamplePasses; regular: Regular };

/** Plays an estate's life through the real API, ending at the clock's present time. */
export async function loadSample(
  server: TestServer,
  { timeZone = "Africa/Lagos", days = 14 } = {},
): Promise<Sample> {
  const diary = new Diary(server.clock.now(), timeZone);
  server.clock.set(diary.day(days + 10, 10));
  const estate = await foundEstate(server, timeZone);
  // The one short cut: nobody is there to read the confirmation codes.
  await server.query("update identities set confirmed_at = $1", [server.clock.now()]);

  writePast(diary, estate, days);
  writeDesk(diary, estate, server);
  const regular = writeRegulars(diary, estate, days);
  const passes = writePresent(diary, estate);
  for (let hoursAgo = 0; hoursAgo < 24 * (days + 1); hoursAgo++) {
    diary.write(diary.day(0, 24 - hoursAgo), () => server.runJob("expire_passes"));
  }
  diary.write(diary.ago(39), () => server.runJob("expire_passes"));
  for (const person of [estate.resident, estate.guard, estate.admin, estate.harbourAdmin]) {
    diary.write(diary.ago(150), () => person.api.markAllRead());
  }

  await diary.play(server.clock);
  return { ...estate, passes: passes(), regular: regular() };
}

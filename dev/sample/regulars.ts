import type { Regular } from "@/domain/regulars/types";
import type { Diary } from "./diary";
import type { SampleEstate } from "./estate";

/** The resident's regulars and their visits. Gives a reader of the cleaner. */
export function writeRegulars(diary: Diary, estate: SampleEstate, days: number): () => Regular {
  const { resident, guard } = estate;
  const communityId = estate.jacaranda.id;
  const until = diary.day(-180, 12).toISOString().slice(0, 10);

  function writeRegular(
    name: string,
    purpose: string,
    weekdays: number[],
    from: number,
    to: number,
  ): () => Regular {
    const clockTime = (hour: number): string => `${String(hour).padStart(2, "0")}:00`;
    const regular = diary.write(diary.day(days + 1, 19), () =>
      resident.api.createRegular({
        communityId,
        visitType: "employee",
        purpose,
        visitor: { name },
        days: weekdays,
        from: clockTime(from),
        to: clockTime(to),
        until,
      }),
    );

    for (let daysAgo = days; daysAgo >= 0; daysAgo--) {
      if (!weekdays.includes(diary.weekday(daysAgo))) continue;
      const lateness = (1 + (daysAgo % 5)) / 15;
      const visit = diary.write(diary.day(daysAgo, from + lateness), async () => {
        const { pass } = await guard.api.verifyCode({ communityId, code: regular().code });
        const visitor = { passId: pass?.id, visitorId: pass?.visitors[0]?.id };
        await guard.api.checkIn({ ...visitor, via: "scan" });
        return visitor;
      });
      diary.write(diary.day(daysAgo, to - lateness), () => guard.api.checkOut(visit()));
    }
    return regular;
  }

  writeRegular("Paolo Bianchi", "Piano lessons", [2, 6], 15, 17);
  return writeRegular("Blessing Okon", "Cleaning", [1, 2, 3, 4, 5], 8, 13);
}

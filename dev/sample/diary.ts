import { tz } from "@date-fns/tz";
import { addMinutes, getISODay, startOfDay, subDays } from "date-fns";
import { MINUTE } from "@/domain/common/time";

/** Things that happened before `now`. They are written in any order and played in order of time. */
export class Diary {
  readonly #entries: { at: Date; act: () => Promise<unknown> }[] = [];

  constructor(
    readonly now: Date,
    readonly timeZone: string,
  ) {}

  /** Negative minutes are in the future. */
  ago(minutes: number): Date {
    return new Date(this.now.getTime() - minutes * MINUTE);
  }

  /** That hour of an earlier day, in the estate's zone. */
  day(daysAgo: number, hour: number): Date {
    const midnight = subDays(startOfDay(this.now, { in: tz(this.timeZone) }), daysAgo);
    return new Date(addMinutes(midnight, Math.round(hour * 60)));
  }

  /** 1 is Monday. */
  weekday(daysAgo: number): number {
    return getISODay(this.day(daysAgo, 12), { in: tz(this.timeZone) });
  }

  /** Gives a reader of the result, for later entries. What lies in the future never happens. */
  write<Result>(at: Date, act: () => Promise<Result>): () => Result {
    let result: Result;
    if (at <= this.now) this.#entries.push({ at, act: async () => (result = await act()) });
    return () => result;
  }

  /** A clock that runs by itself is never set back, which would put events out of order. */
  async play(clock: { now: () => Date; set: (moment: Date) => unknown }): Promise<void> {
    const reach = (moment: Date): unknown => moment > clock.now() && clock.set(moment);
    for (const { at, act } of this.#entries.sort((a, b) => a.at.getTime() - b.at.getTime())) {
      await reach(at);
      await act();
    }
    await reach(this.now);
  }
}

import { DAY, later } from "@/domain/common/time";
import type { Job } from "./jobs";

/** By then no code, link or invitation in a message still works. */
const LONGEST_UNSENT = 14 * DAY;

/** Clears the platform's own spent rows. */
export const sweepPlatform: Job = {
  name: "sweep_platform",
  schedule: "*/10 * * * *",
  async run({ db, now, platform }) {
    await db.deleteFrom("retry_records").where("expires_at", "<=", now).execute();
    await db.deleteFrom("counters").where("expires_at", "<=", now).execute();
    const { numDeletedRows: count } = await db
      .deleteFrom("outbox")
      .where("created_at", "<=", later(now, -LONGEST_UNSENT))
      .executeTakeFirst();
    if (count > 0) platform.log.error({ count }, "Messages that could not be sent were dropped");
  },
};

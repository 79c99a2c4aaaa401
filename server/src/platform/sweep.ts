import type { Job } from "./jobs";

/** Clears the platform's own spent rows. */
export const sweepPlatform: Job = {
  name: "sweep_platform",
  schedule: "*/10 * * * *",
  async run({ db, now }) {
    await db.deleteFrom("retry_records").where("expires_at", "<=", now).execute();
    await db.deleteFrom("counters").where("expires_at", "<=", now).execute();
  },
};

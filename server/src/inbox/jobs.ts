import { DAY, later } from "@/domain/common/time";
import type { Job } from "@/server/src/platform/jobs";

const KEPT_FOR = 365 * DAY;

/** An inbox is news, not the record: what happened stays in the audit events. */
export const sweepInbox: Job = {
  name: "sweep_inbox",
  schedule: "17 3 * * *",
  async run({ db, now }) {
    await db.deleteFrom("notifications").where("created_at", "<", later(now, -KEPT_FOR)).execute();
  },
};

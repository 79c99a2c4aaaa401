import { GUESS_MEMORY_MS } from "@/domain/accounts/passwords";
import { later } from "@/domain/common/time";
import type { Job } from "@/server/src/platform/jobs";

/** A sign-in takes its refresh tokens and device tokens with it. */
const EXPIRING = ["challenges", "access_tokens", "sign_ins", "known_devices"] as const;

export const sweepAccounts: Job = {
  name: "sweep_accounts",
  schedule: "*/10 * * * *",
  async run({ db, now }) {
    for (const table of EXPIRING) {
      await db.deleteFrom(table).where("expires_at", "<=", now).execute();
    }
    const forgotten = later(now, -GUESS_MEMORY_MS);
    await db.deleteFrom("password_guesses").where("last_at", "<=", forgotten).execute();
  },
};

import pg from "pg";
import type { Platform } from "./context";
import { openPool } from "./database";
import { repeat } from "./repeat";

const PAUSE_MS = 500;
const PATIENCE_MS = 1500;
/** One miss may be a single dropped connection, or this process being busy. */
const MISSES_WHEN_AWAY = 2;
const NAME = "gatelight watch";
const WATCHERS = `select pid from pg_stat_activity
  where datname = current_database() and application_name = '${NAME}'`;

/**
 * Keeps asking PostgreSQL which server processes it sees. No answer means that it is away. A
 * process that has gone may have committed something and died before it told the others.
 */
export async function watchDatabase(platform: Platform, signal: AbortSignal): Promise<void> {
  const { settings, link, bus, log } = platform;
  const probe = openPool({
    connectionString: settings.databaseUrl,
    application_name: NAME,
    max: 1,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
  });
  let misses = 0;
  let known: number[] = [];

  await repeat(PAUSE_MS, signal, async () => {
    try {
      const seen = (await probe.query<{ pid: number }>(WATCHERS)).rows.map(({ pid }) => pid);
      if (known.some((pid) => !seen.includes(pid))) bus.publish([{ kind: "gap" }]);
      known = seen;
    } catch (error) {
      // A refusal, such as for too many connections, is an answer: open ones may work.
      if (!(error instanceof pg.DatabaseError)) {
        if (++misses !== MISSES_WHEN_AWAY) return;
        log.error("The database is away");
        return link.cut();
      }
    }
    if (misses >= MISSES_WHEN_AWAY) log.info("The database is back");
    misses = 0;
    link.restore();
  });
  await probe.end();
}

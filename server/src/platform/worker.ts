import { EventEmitter } from "node:events";
import { parseCronItems, run, type WorkerEvents } from "graphile-worker";
import type { Platform } from "./context";
import { openPool } from "./database";
import { type Job, workerOptions } from "./jobs";
import { describeFailure } from "./log";
import { repeat } from "./repeat";

const PAUSE_MS = 2000;
const JOBS_AT_ONCE = 4;
const AHEAD_OF_MAIL = -1;

/** Left alone, the queue keeps a dead worker's jobs locked for four hours. */
const FREE_ORPHANS = `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
  from graphile_worker.jobs
  where locked_at < now() - interval '5 seconds'
    and not exists (select from pg_stat_activity where application_name = locked_by)
  having count(*) > 0`;

/** Left alone, its pauses between tries grow to hours, and it gives up after 25. */
const SHORTEN_PAUSES = `select count(*) from graphile_worker.reschedule_jobs(
  array(select id from graphile_worker.jobs where attempts > 3 and locked_at is null),
  run_at => now() + interval '30 seconds', attempts => 3)`;

/** Works until the signal or until the database is lost. A connection named for it shows it alive. */
async function workShift(platform: Platform, jobs: Job[], signal: AbortSignal): Promise<void> {
  const pgPool = openPool({ ...platform.link.config, max: 4 });
  const schedules = jobs.flatMap(({ name, schedule }) =>
    schedule
      ? [{ task: name, match: schedule, options: { jobKey: name, priority: AHEAD_OF_MAIL } }]
      : [],
  );
  const events: WorkerEvents = new EventEmitter();
  let name = "";
  events.on("pool:create", ({ workerPool }) => (name = workerPool.id));

  try {
    const runner = await run({
      ...workerOptions(platform, jobs),
      pgPool,
      events,
      concurrency: JOBS_AT_ONCE,
      parsedCronItems: parseCronItems(schedules),
      // Unbatched, a failure to mark a job as done is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const ended = new AbortController();
    const end = (): void => ended.abort();
    signal.addEventListener("abort", end, { signal: ended.signal });
    if (signal.aborted) end();
    runner.promise.then(end, end);

    try {
      const presence = await pgPool.connect();
      await repeat(PAUSE_MS, ended.signal, async () => {
        await presence.query("select set_config('application_name', $1, false)", [name]);
        await presence.query(FREE_ORPHANS);
        await presence.query(SHORTEN_PAUSES);
      })
        .then(() => runner.stop())
        .finally(() => presence.release(true));
    } finally {
      // It refuses to stop twice, and it may have stopped by itself.
      await runner.stop().catch(() => runner.promise);
    }
  } finally {
    await pgPool.end();
  }
}

/** Works the queue and the schedules until the signal, starting afresh after any fault. */
export function workJobs(platform: Platform, jobs: Job[], signal: AbortSignal): Promise<void> {
  return repeat(PAUSE_MS, signal, () =>
    workShift(platform, jobs, signal).catch((error: unknown) => {
      platform.log.warn({ failure: describeFailure(error) }, "The job queue was interrupted");
    }),
  );
}

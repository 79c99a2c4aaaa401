import {
  Logger,
  parseCronItems,
  run,
  runMigrations,
  type Runner,
  runOnce,
  type RunnerOptions,
} from "graphile-worker";
import type pg from "pg";
import { type Context, contextOf, type Platform } from "./context";
import { statement } from "./database";

export interface Job {
  name: string;
  /** A crontab pattern, in UTC. One process runs each occurrence. */
  schedule?: string;
  /** `id` is what `enqueue` was given. A job may run again after a crash, so it must be repeatable. */
  run: (ctx: Context, id: string) => Promise<void>;
}

const ADD_JOBS = statement(
  "add-jobs",
  `select count(*) from graphile_worker.add_jobs(array(
     select ($1, json_build_object('id', id), null, null, null, null, $3::smallint, null)
       ::graphile_worker.job_spec
     from unnest($2::text[]) as id))`,
);

/** Queues one run of a job for each id. The queue holds ids only, and so no personal text. */
export async function enqueue(
  ctx: Context,
  job: Pick<Job, "name">,
  ids: string[],
  urgency: "now" | "bulk" = "now",
): Promise<void> {
  await ctx.run(ADD_JOBS, [job.name, ids, urgency === "now" ? 0 : 10]);
}

function workerOptions(platform: Platform, jobs: Job[]): RunnerOptions {
  return {
    connectionString: platform.settings.databaseUrl,
    maxPoolSize: 4,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => {
      if (["error", "warning"].includes(level)) platform.log.warn(message);
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        (payload: unknown) => job.run(contextOf(platform), (payload as { id?: string }).id ?? ""),
      ]),
    ),
  };
}

export function migrateJobQueue(pgPool: pg.Pool): Promise<void> {
  return runMigrations({ pgPool, logger: new Logger(() => () => undefined) });
}

/** Works the queue and the schedules until stopped. */
export function startJobs(platform: Platform, jobs: Job[]): Promise<Runner> {
  const scheduled = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { backfillPeriod: 0, jobKey: name } }] : [],
  );
  return run({ ...workerOptions(platform, jobs), parsedCronItems: parseCronItems(scheduled) });
}

/** Works what is due in the queue, and returns. */
export function drainJobs(platform: Platform, jobs: Job[]): Promise<void> {
  return runOnce({ ...workerOptions(platform, jobs), concurrency: 1 });
}

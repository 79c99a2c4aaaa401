import { Logger, runMigrations, runOnce, type RunnerOptions } from "graphile-worker";
import type pg from "pg";
import { type Context, contextOf, type Platform } from "./context";
import { statement } from "./database";
import { describeFailure } from "./log";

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

/** The queue's own lines quote errors' messages, which could hold personal text. */
const logger = new Logger(() => () => undefined);

export function workerOptions(platform: Platform, jobs: Job[]): RunnerOptions {
  const task = (job: Job) => async (payload: unknown) => {
    try {
      await job.run(contextOf(platform), (payload as { id?: string }).id ?? "");
    } catch (error) {
      platform.log.warn({ job: job.name, failure: describeFailure(error) }, "A job failed");
      throw new Error("The job failed. The server's log says why.", { cause: error });
    }
  };
  const taskList = Object.fromEntries(jobs.map((job) => [job.name, task(job)]));
  return { logger, taskList, noHandleSignals: true };
}

export function migrateJobQueue(pgPool: pg.Pool): Promise<void> {
  return runMigrations({ pgPool, logger });
}

/** Works what is due in the queue, and returns. */
export function drainJobs(platform: Platform, jobs: Job[]): Promise<void> {
  return runOnce({
    ...workerOptions(platform, jobs),
    connectionString: platform.settings.databaseUrl,
    maxPoolSize: 2,
  });
}

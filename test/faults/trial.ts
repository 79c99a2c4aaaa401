import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@/domain/common/time";
import { makeEstate } from "@/test/support/estate";
import { installRelease, type Release } from "@/test/support/operations/release";
import { patientBackend } from "./client";
import { type Cluster, startCluster } from "./cluster";
import { Ledger, playRound } from "./load";
import { reckon } from "./reckoning";

const CLIENTS = 12;
const COMMUNITIES = 4;
const UNFINISHED = `select from outbox
  union all select from passes where status = 'approved' and end_at < now() + interval '1 minute'`;

interface Plan {
  kills: number;
  writes: number;
  /** Bounds the whole trial. */
  signal: AbortSignal;
  onKill?: (kills: number, writes: number) => void;
}

async function stress(release: Release, cluster: Cluster, ledger: Ledger, plan: Plan) {
  const { signal } = plan;
  const pause = (milliseconds: number) => sleep(milliseconds, undefined, { signal });
  const backend = patientBackend(cluster, signal);
  const estates = await Promise.all(Array.from({ length: COMMUNITIES }, () => makeEstate(backend)));
  await release.query("update identities set confirmed_at = now()");
  backend.beginFaults();

  // These are left for the schedule, which both processes keep, to expire once.
  for (const estate of estates) {
    const { id } = await estate.makePass({
      endAt: new Date(Date.now() + 10 * SECOND).toISOString(),
    });
    ledger.wrote("pass_created", id);
    ledger.wrote("pass_expired", id);
  }

  const faults = { kills: 0, databaseCuts: 0, databaseSilences: 0, mailOutages: 0 };
  async function makeTrouble(): Promise<void> {
    for (let turn = 0; turn < plan.kills; turn++) {
      if (turn % 4 === 0) {
        cluster.smtp.cut();
        faults.mailOutages++;
      }
      while (ledger.writes.length < ((turn + 1) * plan.writes) / (plan.kills + 1)) await pause(20);
      await cluster.killAndRestart(turn % 2);
      cluster.smtp.restore();
      if (turn % 10 === 3) {
        cluster.database.silence();
        faults.databaseSilences++;
        await pause(5 * SECOND);
      }
      if (turn % 2 === 1) {
        cluster.database.cut();
        faults.databaseCuts++;
        await pause(randomInt(1500));
        cluster.database.restore();
      }
      faults.kills++;
      plan.onKill?.(faults.kills, ledger.writes.length);
    }
  }

  let rounds = 0;
  async function keepBusy(): Promise<void> {
    while (!signal.aborted && (faults.kills < plan.kills || ledger.writes.length < plan.writes)) {
      await playRound(estates[randomInt(COMMUNITIES)], ledger, rounds++);
    }
  }

  await Promise.all([makeTrouble(), ...Array.from({ length: CLIENTS }, keepBusy)]);
  while ((await release.query(UNFINISHED)).length > 0) await pause(250);
  return { ...faults, ...backend.tally };
}

/** Runs a mixed load against two release processes while things break, and then takes stock. */
export async function runTrial(plan: Plan) {
  const release = await installRelease();
  const over = new AbortController();
  try {
    const cluster = await startCluster(release);
    const ledger = new Ledger();
    plan.signal.addEventListener("abort", () => over.abort(plan.signal.reason));
    const faults = await stress(release, cluster, ledger, { ...plan, signal: over.signal });
    const crashes = await cluster.stop();
    return {
      ...faults,
      writes: ledger.writes.length,
      notifications: ledger.notifications.length,
      mails: ledger.mails.length,
      repeatedMails:
        release.mailbox.messages.filter(({ text }) => text.includes("Courier")).length -
        ledger.mails.length,
      problems: [...crashes, ...(await reckon(release, ledger))],
    };
  } finally {
    over.abort();
    await release.remove();
  }
}

import { startProxy } from "@/test/support/operations/proxy";
import type { Release } from "@/test/support/operations/release";

/** Two release processes, which reach PostgreSQL and the mail server through proxies. */
export async function startCluster(release: Release) {
  const database = await startProxy(release.environment.DATABASE_URL, 5432);
  const smtp = await startProxy(release.mailbox.smtpUrl);
  const start = () => release.start({ DATABASE_URL: database.url, SMTP_URL: smtp.url });

  const processes = await Promise.all([start(), start()]);
  const started = [...processes];
  return {
    database,
    smtp,
    /** Where the two listen, or listened until a moment ago. */
    urls: () => processes.map(({ url }) => url),
    async killAndRestart(which: number) {
      await processes[which].kill("SIGKILL");
      processes[which] = await start();
      started.push(processes[which]);
    },
    /** Stops both, and gives the output of each process that ended in any other way than asked. */
    async stop() {
      await Promise.all(processes.map((process) => process.kill("SIGTERM")));
      await Promise.all([database.close(), smtp.close()]);
      const ends = await Promise.all(started.map(({ exited }) => exited));
      return ends.filter(({ code }) => code).map(({ output }) => output);
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

import type { Mailbox } from "@/dev/mailbox";
import { freePort } from "@/dev/ports";
import { WEB_BUILD } from "@/scripts/release/paths";
import { serveWebBuild } from "@/server/src/platform/web-build";
import { workJobs } from "@/server/src/platform/worker";
import { jobs } from "@/server/src/subjects";
import { startServer } from "@/test/support/server";
import { sharedClock } from "./clock";

/** The real server with the web build. Queued jobs run by themselves, scheduled ones by `runJob`. */
export async function startSite(mailbox: Mailbox, environment: Record<string, string>) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const clock = sharedClock();
  const server = await startServer({
    clock,
    realSenders: true,
    environment: {
      PUBLIC_URL: url,
      SMTP_URL: mailbox.smtpUrl,
      SMS_URL: mailbox.smsUrl,
      ...environment,
    },
  });
  await serveWebBuild(server.app, server.platform.settings, WEB_BUILD);
  await server.app.listen({ host: "127.0.0.1", port });

  const stopping = new AbortController();
  const unscheduled = jobs.map((job) => ({ ...job, schedule: undefined }));
  const working = workJobs(server.platform, unscheduled, stopping.signal);
  return {
    ...server,
    url,
    clock,
    async close() {
      stopping.abort();
      await working;
      server.app.server.closeAllConnections();
      await server.close();
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;

import type { Mailbox } from "@/dev/mailbox";
import { freePort } from "@/dev/ports";
import { WEB_BUILD } from "@/scripts/release/paths";
import { tokenHash } from "@/server/src/accounts/caller";
import { serveWebBuild } from "@/server/src/platform/web-build";
import { workJobs } from "@/server/src/platform/worker";
import { jobs } from "@/server/src/subjects";
import { startServer, type TestServer } from "@/test/support/server";
import { sharedClock } from "./clock";

/**
 * A jump of the clock between a refresh and its retry would expire the new token too, and the app
 * would rightly sign out. So a sign-in's first token expires as usual, and refreshed ones last.
 */
function outlastClockJumps({ app, platform, query }: TestServer): void {
  app.addHook("onSend", async (request, reply, payload) => {
    if (request.url !== "/auth/refresh" || reply.statusCode !== 200) return;
    await query(
      `update access_tokens set expires_at = sign_ins.expires_at
       from sign_ins where sign_ins.id = sign_in_id and token_hash = $1`,
      [tokenHash(platform.vault, JSON.parse(payload as string).accessToken)],
    );
  });
}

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
  outlastClockJumps(server);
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

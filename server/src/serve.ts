import type { FastifyInstance } from "fastify";
import { closePlatform } from "./open-platform";
import type { Platform } from "./platform/context";
import { StartupError } from "./platform/startup-error";
import { watchDatabase } from "./platform/watch";
import { workJobs } from "./platform/worker";
import { jobs } from "./subjects";

export interface Serving {
  address: string;
  /** Takes no more connections, lets requests and jobs in flight finish, and disconnects. */
  stop: () => Promise<void>;
}

/** Listens, works the jobs and watches the database. */
export async function serve(app: FastifyInstance, platform: Platform): Promise<Serving> {
  const { host, port } = platform.settings;
  await app.ready();
  const address = await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(`Can't listen on ${host}:${port} (${code}). Check HOST and PORT.`);
  });
  const stopping = new AbortController();
  const background = [
    watchDatabase(platform, stopping.signal),
    workJobs(platform, jobs, stopping.signal),
  ];

  return {
    address,
    async stop() {
      stopping.abort();
      // A kept-alive connection that was busy at this moment would otherwise hold the server open.
      const closer = setInterval(() => app.server.closeIdleConnections(), 50);
      await Promise.all([app.close(), ...background]).finally(() => clearInterval(closer));
      await closePlatform(platform);
    },
  };
}

import type { InjectOptions } from "fastify";
import { startServer, type TestServer } from "@/test/support/server";
import { startProxy } from "./proxy";

/** What a second server on the same data replies to these requests, once its database has stopped. */
export async function duringOutage(
  { environment }: Pick<TestServer, "environment">,
  requests: InjectOptions[],
) {
  const database = await startProxy(environment.DATABASE_URL!, 5432);
  const server = await startServer({ environment: { ...environment, DATABASE_URL: database.url } });
  try {
    database.cut();
    return await Promise.all(requests.map((request) => server.app.inject(request)));
  } finally {
    await server.close();
    await database.close();
  }
}

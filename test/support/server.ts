import { randomBytes } from "node:crypto";
import { throwawayDatabase } from "@/dev/database";
import { buildApp } from "@/server/src/app";
import { closePlatform, openPlatform } from "@/server/src/open-platform";
import { contextOf } from "@/server/src/platform/context";
import { drainJobs } from "@/server/src/platform/jobs";
import type { Mail, Sms } from "@/server/src/platform/senders";
import { readSettings } from "@/server/src/platform/settings";
import { commands, jobs } from "@/server/src/subjects";
import { clientOver } from "./client";

/** A Monday morning. */
export const START = new Date("2027-03-01T09:00:00Z");

export const newKey = () => randomBytes(32).toString("base64");

export function setClock(start = START) {
  let time = start.getTime();
  return {
    now: () => new Date(time),
    /** The ISO time that many milliseconds from now. */
    in: (milliseconds: number) => new Date(time + milliseconds).toISOString(),
    advance: (milliseconds: number) => void (time += milliseconds),
    set: (moment: string | Date) => void (time = new Date(moment).getTime()),
  };
}

export function testEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "8",
    PUBLIC_URL: "https://gate.example.com",
    DATA_KEYS: `one:${newKey()}`,
    LOOKUP_KEY: newKey(),
    SMTP_URL: "smtp://127.0.0.1:2525",
    MAIL_FROM: "Gatelight <gate@example.com>",
  };
}

interface Options {
  /** With a DATABASE_URL, such as another server's `environment`, no database is made or dropped. */
  environment?: Record<string, string>;
  clock?: ReturnType<typeof setClock>;
  /** Send by the SMTP and SMS settings, where the default is to gather in `mails` and `texts`. */
  realSenders?: boolean;
}

/** The real server on a database of its own, with a clock that moves only when told to. */
export async function startServer(options: Options = {}) {
  const database = options.environment?.DATABASE_URL ? null : await throwawayDatabase("test");
  const environment = { ...testEnvironment(database?.url ?? ""), ...options.environment };
  const settings = readSettings(environment);
  const clock = options.clock ?? setClock();
  const mails: Mail[] = [];
  const texts: Sms[] = [];
  const logLines: string[] = [];
  const gathering = {
    mail: async (mail: Mail) => void mails.push(mail),
    sms: settings.sms && (async (sms: Sms) => void texts.push(sms)),
  };
  const platform = await openPlatform(settings, {
    clock: clock.now,
    senders: options.realSenders ? undefined : gathering,
    logTo: { write: (line) => void logLines.push(line) },
  });
  const app = await buildApp(platform);
  let address: Promise<string> | undefined;

  return {
    app,
    platform,
    environment,
    clock,
    mails,
    texts,
    logLines,
    /** The API as the holder of this access token sees it, or as someone signed out. */
    client: (accessToken?: () => Promise<string> | string) =>
      clientOver(async ({ method, url, headers, body }) => {
        const payload = body === undefined ? undefined : Buffer.from(body);
        const reply = await app.inject({ method, url, headers, payload });
        if (reply.statusCode === 500)
          console.error(logLines.findLast((line) => /"level":50/.test(line)));
        return {
          status: reply.statusCode,
          text: reply.body,
          retryAfter: reply.headers["retry-after"],
        };
      }, accessToken),
    /** Listens on a free port, for sockets, and gives its address. */
    listen: () => (address ??= app.listen({ host: "127.0.0.1", port: 0 })),
    query: async (text: string, values?: unknown[]) =>
      (await platform.database.pool.query(text, values)).rows,
    /** Runs a scheduled job now. */
    runJob: (name: string) => jobs.find((job) => job.name === name)!.run(contextOf(platform), ""),
    /** Works the queue, which sends waiting mail and SMS. */
    drainJobs: () => drainJobs(platform, jobs),
    async runCommand(name: string, ...words: string[]) {
      const lines: string[] = [];
      const command = commands.find((candidate) => candidate.name === name)!;
      await command.run(contextOf(platform), words, (line) => lines.push(line));
      return lines.join("\n");
    },
    async close() {
      await app.close();
      await closePlatform(platform);
      await database?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { throwawayDatabase } from "@/dev/database";
import { startMailbox } from "@/dev/mailbox";
import { ROOT } from "@/scripts/release/paths";
import { buildServer } from "@/scripts/release/server";
import { openPool } from "@/server/src/platform/database";
import { clientOver, httpTransport } from "@/test/support/client";
import { testEnvironment } from "@/test/support/server";

type Environment = Record<string, string>;

/** A freshly built release server, with an empty database and a mailbox, ready to be run. */
export async function installRelease() {
  // Inside the project, so that the build finds its packages.
  await mkdir(path.join(ROOT, ".cache"), { recursive: true });
  const folder = await mkdtemp(path.join(ROOT, ".cache/release-"));
  await Promise.all([buildServer(folder), mkdir(path.join(folder, "web"))]);
  const database = await throwawayDatabase("test");
  const pool = openPool({ connectionString: database.url, max: 2 });
  const mailbox = await startMailbox();
  const environment = {
    ...testEnvironment(database.url),
    DATABASE_POOL_SIZE: "4",
    PORT: "0",
    SMTP_URL: mailbox.smtpUrl,
  };
  const children = new Set<ChildProcess>();

  function launch(entry: "main" | "operator", words: string[], changes: Environment = {}) {
    const child = spawn(process.execPath, [path.join(folder, `server/${entry}.js`), ...words], {
      env: { ...environment, ...changes },
    });
    children.add(child);
    /** All that it printed, but for the lines of ordinary requests. */
    const lines: string[] = [];
    const listening = new Promise<string>((resolve) => {
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on("line", (line) => {
          if (!line.includes('"status":')) lines.push(line);
          const address = /listening at (http:[^"]+)/.exec(line)?.[1];
          if (address) resolve(address);
        });
      }
    });
    const exited = once(child, "close").then(([code]) => {
      children.delete(child);
      return { code: code as number | null, output: lines.join("\n") };
    });
    return { child, lines, listening, exited };
  }

  return {
    environment,
    mailbox,
    pool,
    query: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
    operator: (...words: string[]) => launch("operator", words).exited,
    /** Resolves once the process listens, and rejects with what it printed if it ends instead. */
    async start(changes?: Environment) {
      const { child, lines, listening, exited } = launch("main", [], changes);
      const url = await Promise.race([listening, exited]);
      if (typeof url !== "string") throw new Error(`Exit ${url.code}: ${url.output}`);
      return {
        url,
        lines,
        exited,
        clock: { now: () => new Date() },
        client: (token?: () => Promise<string> | string) => clientOver(httpTransport(url), token),
        kill(signal: NodeJS.Signals) {
          child.kill(signal);
          return exited;
        },
      };
    },
    async remove() {
      for (const child of children) child.kill("SIGKILL");
      await Promise.all([pool.end(), mailbox.close(), rm(folder, { recursive: true })]);
      await database.drop();
    },
  };
}

export type Release = Awaited<ReturnType<typeof installRelease>>;

import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { DAY } from "@/domain/common/time";
import { jobs } from "@/server/src/subjects";
import { WITH_SMS } from "@/test/server/accounts/support";
import type { Client } from "@/test/support/client";
import { serverForFile } from "@/test/support/file-server";
import { ROUTE_NAMES, stage } from "./cases";

const PERSONAL =
  /name|phone|email|address|street|city|^unit|plate|purpose|reason|title|body|query|password|token|secret|code$/i;
/** Anything shorter would turn up in random bytes by chance. */
const SHORTEST = 5;

const real = await serverForFile({ environment: { ...WITH_SMS, LOG_LEVEL: "debug" } });
const texts = new Set<string>();
const links = new Set<string>();

function note(value: unknown, key = ""): void {
  if (typeof value === "string") {
    if (key === "link") links.add(value);
    else if (PERSONAL.test(key) && value.length >= SHORTEST) texts.add(value.toLowerCase());
  } else if (value && typeof value === "object" && !ArrayBuffer.isView(value)) {
    for (const [name, part] of Object.entries(value)) note(part, name);
  }
}

/** The server, with clients that note all the personal text that they send or get. */
const server: typeof real = {
  ...real,
  client: (accessToken) =>
    new Proxy(real.client(accessToken), {
      get: (client, name: keyof Client) => async (input: object) => {
        const answer = await client[name](input, { idempotencyKey: randomUUID() });
        // These two list the world's countries and zones.
        if (name !== "getSignInOptions" && name !== "listTimeZones") note([input, answer]);
        return answer;
      },
    }),
};

/** Every row of every table, the job queue's too, with bytes read as text. */
async function dump() {
  const tables = await server.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const values: string[] = [];
  for (const { name } of tables) {
    for (const row of await server.query(`select * from ${name}`)) {
      for (const value of Object.values(row)) {
        values.push(Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value));
      }
    }
  }
  return values.join("\n");
}

function leaksIn(haystack: string) {
  const lower = haystack.toLowerCase();
  // A one-time code is a leak only where it stands alone, and not within some longer number.
  return [...texts].filter((text) =>
    /^\d+$/.test(text)
      ? new RegExp(`(?<![\\w.-])${text}(?![\\w-])`).test(lower)
      : lower.includes(text),
  );
}

test("after a day of every route and job, neither a dump nor the log holds personal text", async () => {
  for (const name of ROUTE_NAMES) {
    const { caller, inputFor } = await stage(server, name);
    await caller.api[name](await inputFor(caller));
  }
  const withUnsentMail = await dump();
  await server.drainJobs();
  for (const { to, text } of [...server.mails, ...server.texts]) {
    texts.add(to);
    for (const [link] of text.matchAll(/https:\S+\/\w\/[\w-]{22}/g)) links.add(link);
  }
  for (const link of links) {
    await server.app.inject(new URL(link).pathname);
    texts.add(link.split(/[/=]/).at(-1)!.toLowerCase());
  }
  server.clock.advance(DAY);
  for (const job of jobs) if (job.schedule) await server.runJob(job.name);

  expect([...texts]).toEqual(expect.arrayContaining(["rosa mendes", "kja 482 xy", "family lunch"]));
  expect(leaksIn(withUnsentMail)).toEqual([]);
  expect(leaksIn(await dump())).toEqual([]);
  expect(leaksIn(server.logLines.join("\n"))).toEqual([]);

  await server.query("create table careless as select convert_to('Rosa Mendes', 'utf8')");
  expect(leaksIn(await dump())).toContain("rosa mendes");
}, 180_000);

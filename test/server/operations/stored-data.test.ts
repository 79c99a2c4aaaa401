import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { throwawayDatabase } from "@/dev/database";
import { loadSample } from "@/dev/sample";
import { ROOT } from "@/scripts/release/paths";
import { openPool } from "@/server/src/platform/database";
import { openEverySeal, readSample, runTool } from "@/test/support/operations/stored";
import { setClock, startServer } from "@/test/support/server";

const FIXTURES = path.join(ROOT, "test/fixtures/stored");

async function emptyDatabase(): Promise<string> {
  const { url, drop } = await throwawayDatabase("test");
  onTestFinished(drop);
  return url;
}

async function serverForTest(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}

test.each(await readdir(FIXTURES))("a database from migration %s opens whole", async (name) => {
  const read = (file: string) => readFile(path.join(FIXTURES, name, file));
  const facts = JSON.parse(String(await read("facts.json")));
  const DATABASE_URL = await emptyDatabase();
  const loader = openPool({ connectionString: DATABASE_URL });
  await loader.query(String(gunzipSync(await read("database.sql.gz"))));
  await loader.end();

  const server = await serverForTest({
    environment: { DATABASE_URL, ...facts.throwawayKeys },
    clock: setClock(new Date(facts.now)),
  });

  expect(await openEverySeal(server)).toBeGreaterThanOrEqual(facts.seals);
  expect(await readSample(server)).toMatchObject(facts.sample);
});

test("a backup made with pg_dump restores whole, unsent mail included", async ({ skip }) => {
  await runTool("pg_dump", "--version").catch(() => skip("pg_dump is not on PATH"));
  const folder = await mkdtemp(path.join(tmpdir(), "gatelight-backup-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const backup = path.join(folder, "gatelight.dump");
  const original = await serverForTest();
  const { resident } = await loadSample(original, { days: 1 });

  await runTool(
    "pg_dump",
    "--format=custom",
    `--file=${backup}`,
    original.environment.DATABASE_URL,
  );
  const DATABASE_URL = await emptyDatabase();
  await runTool(
    "pg_restore",
    "--no-owner",
    "--single-transaction",
    `--dbname=${DATABASE_URL}`,
    backup,
  );
  const restored = await serverForTest({ environment: { ...original.environment, DATABASE_URL } });

  expect(await openEverySeal(restored)).toBe(await openEverySeal(original));
  const sample = await readSample(restored);
  expect(sample).toEqual(await readSample(original));
  expect(sample).toMatchObject({ verdict: "valid", linkOpens: true, record: { tampering: null } });
  await restored.drainJobs();
  expect(restored.mails.map(({ to }) => to)).toContain(resident.email);
});

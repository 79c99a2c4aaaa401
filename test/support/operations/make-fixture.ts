import { mkdir, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { loadSample } from "@/dev/sample";
import { ROOT } from "@/scripts/release/paths";
import { startServer } from "@/test/support/server";
import { openEverySeal, readSample, runTool } from "./stored";

const latest = (await readdir(path.join(ROOT, "server/migrations"))).sort().at(-1)!.slice(0, 4);
const folder = path.join(ROOT, "test/fixtures/stored", latest);
const server = await startServer();

try {
  await loadSample(server, { days: 1 });
  const dump = await runTool(
    "pg_dump",
    "--no-owner",
    "--no-privileges",
    "--rows-per-insert=500",
    server.environment.DATABASE_URL,
  );
  // Without psql's own commands and a newer server's setting, any client can run it on any version.
  const sql = dump.replace(/^(\\|SET transaction_timeout).*$/gm, "");
  const { DATA_KEYS, LOOKUP_KEY } = server.environment;
  const facts = {
    throwawayKeys: { DATA_KEYS, LOOKUP_KEY },
    now: server.clock.now(),
    seals: await openEverySeal(server),
    sample: await readSample(server),
  };

  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, "database.sql.gz"), gzipSync(sql));
  await writeFile(path.join(folder, "facts.json"), `${JSON.stringify(facts, null, 2)}\n`);
  console.log(`Wrote ${path.relative(ROOT, folder)}`);
} finally {
  await server.close();
}

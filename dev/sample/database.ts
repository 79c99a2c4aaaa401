import { existsSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { ownDatabase } from "@/dev/database";
import { setClock, startServer } from "@/test/support/server";
import { loadSample } from ".";

/** Written last, so that a load that was interrupted starts again. */
const LOADED = new URL("../.local/sample-loaded", import.meta.url);

/** The address of the development database, which is filled on first use and kept after that. */
export async function sampleDatabase(
  name: string,
  settings: Record<string, string>,
  reset: boolean,
): Promise<string> {
  const found = await ownDatabase(name);
  if (!found.isNew) {
    if (existsSync(LOADED) && !reset) return found.url;
    await found.drop();
    await ownDatabase(name);
  }

  console.log(`Loading sample data into the database ${name}…`);
  await rm(LOADED, { force: true });
  const environment = { ...settings, DATABASE_URL: found.url };
  const server = await startServer({ environment, clock: setClock(new Date()) });
  await loadSample(server, { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  await server.drainJobs();
  await server.close();
  await writeFile(LOADED, "");
  return found.url;
}

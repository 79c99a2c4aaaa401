import { readdir, readFile } from "node:fs/promises";
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from "kysely";
import { openPool } from "./database";
import { migrateJobQueue } from "./jobs";
import { StartupError } from "./startup-error";

const MIGRATION_LOCK = 0x6761_7465;

async function readMigrations(folder: URL): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(folder)) {
    if (!file.endsWith(".sql")) continue;
    migrations[file.slice(0, -4)] = {
      up: async (db) => {
        await sql.raw(await readFile(new URL(file, folder), "utf8")).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies the SQL files of `folder` that the database lacks. Processes take turns. */
export async function migrate(databaseUrl: string, folder: URL): Promise<void> {
  const pool = openPool({ connectionString: databaseUrl, max: 3, connectionTimeoutMillis: 10_000 });
  const turn = await pool.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new StartupError(`The database at DATABASE_URL can't be used: ${message || code}.`);
  });
  try {
    await turn.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    const { error } = await new Migrator({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      provider: { getMigrations: () => readMigrations(folder) },
      allowUnorderedMigrations: true,
    }).migrateToLatest();
    if (
      error instanceof Error &&
      /previously executed migration .* is missing/.test(error.message)
    ) {
      throw new StartupError(
        "The database was migrated by a newer Gatelight. Upgrade this server.",
      );
    }
    if (error) throw new Error("A migration failed", { cause: error });
    await migrateJobQueue(pool);
  } finally {
    turn.release();
    await pool.end();
  }
}

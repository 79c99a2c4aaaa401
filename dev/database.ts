import { randomBytes } from "node:crypto";
import pg from "pg";
import { StartupError } from "@/server/src/platform/startup-error";

const LOCAL_SERVER = "postgres://gatelight:gatelight@127.0.0.1:5432/postgres";
const END_OWN_SESSIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = $1 and usename = current_user`;

/** Development, tests and the benchmark use this only to create databases of their own. */
const serverUrl = process.env.DATABASE_URL || LOCAL_SERVER;

export interface OwnDatabase {
  url: string;
  /** False when it was there already. */
  isNew: boolean;
  drop: () => Promise<void>;
}

async function onServer<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      [
        `PostgreSQL at ${client.host}:${client.port} can't be used: ${message || code}.`,
        "Start it and give Gatelight a role:",
        `  sudo -u postgres psql -c "create role gatelight login createdb password 'gatelight'"`,
        "or set DATABASE_URL to a server and a role that may create databases.",
      ].join("\n"),
    );
  } finally {
    await client.end();
  }
}

/** The database of that name, created if it is missing. */
export async function ownDatabase(name: string): Promise<OwnDatabase> {
  const quoted = pg.escapeIdentifier(name);
  const isNew = await onServer(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount === 0) await client.query(`create database ${quoted} template template0`);
    return rowCount === 0;
  });
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    isNew,
    drop: async () => {
      await onServer(async (client) => {
        // `with (force)` fails when it meets autovacuum, which an ordinary role may not signal.
        await client.query(END_OWN_SESSIONS, [name]);
        await client.query(`drop database if exists ${quoted}`);
      });
    },
  };
}

export function throwawayDatabase(purpose: string): Promise<OwnDatabase> {
  return ownDatabase(`gatelight_${purpose}_${randomBytes(6).toString("hex")}`);
}

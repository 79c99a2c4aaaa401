import { type Connection, statement } from "./database";
import type { Settings } from "./settings";

/*
 * A process names its database connections after the key that it writes with, and a server always
 * holds one open to listen. So PostgreSQL's list of connections tells which keys are in use.
 */

const PREFIX = "gatelight:";

const IN_USE = statement<{ key_id: string }>(
  "keys-in-use",
  `select distinct substr(application_name, length($1) + 1) as key_id from pg_stat_activity
   where datname = current_database() and starts_with(application_name, $1)`,
);

export function namedDatabaseUrl({ databaseUrl, dataKeys }: Settings): string {
  const separator = databaseUrl.includes("?") ? "&" : "?";
  return `${databaseUrl}${separator}application_name=${PREFIX}${dataKeys[0].id}`;
}

export async function keysInUse({ run }: Connection): Promise<string[]> {
  return (await run(IN_USE, [PREFIX])).map(({ key_id }) => key_id);
}

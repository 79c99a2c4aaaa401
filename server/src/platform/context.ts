import type { Logger } from "pino";
import type { Bus } from "./bus";
import type { Connection, Database } from "./database";
import type { DatabaseLink } from "./link";
import type { Senders } from "./senders";
import type { Settings } from "./settings";
import type { Vault } from "./vault";

/** What one server process is built from. */
export interface Platform {
  settings: Settings;
  link: DatabaseLink;
  database: Database;
  /** A pool that only the gate uses, so that no other load makes it wait for a connection. */
  gateDatabase: Database;
  vault: Vault;
  clock: () => Date;
  senders: Senders;
  bus: Bus;
  log: Logger;
}

/** What one request or job works with. `now` is read once, so all of it sees one time. */
export interface Context extends Connection {
  platform: Platform;
  settings: Settings;
  vault: Vault;
  now: Date;
}

export function contextOf(platform: Platform): Context {
  const { settings, vault, database } = platform;
  return { platform, settings, vault, now: platform.clock(), db: database.db, run: database.run };
}

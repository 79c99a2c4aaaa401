import type { DestinationStream } from "pino";
import { openBus } from "./platform/bus";
import type { Platform } from "./platform/context";
import { openDatabase } from "./platform/database";
import { checkKeys } from "./platform/key-checks";
import { namedDatabaseUrl } from "./platform/keys-in-use";
import { openLink } from "./platform/link";
import { openLog } from "./platform/log";
import { migrate } from "./platform/migrate";
import { realSenders } from "./platform/senders";
import type { Settings } from "./platform/settings";
import { openVault } from "./platform/vault";

/** The release build keeps this layout: its entries sit in a folder beside `migrations`. */
const MIGRATIONS = new URL("../migrations/", import.meta.url);

export interface PlatformParts extends Partial<Pick<Platform, "clock" | "senders">> {
  logTo?: DestinationStream;
}

/** Migrates the database, checks the keys against it, and connects. */
export async function openPlatform(
  settings: Settings,
  parts: PlatformParts = {},
): Promise<Platform> {
  await migrate(settings.databaseUrl, MIGRATIONS);
  const link = openLink(namedDatabaseUrl(settings));
  const poolConfig = { ...link.config, max: settings.databasePoolSize };
  const database = openDatabase(poolConfig);
  try {
    await checkKeys(database, settings);
  } catch (error) {
    await database.close();
    throw error;
  }
  const gateDatabase = openDatabase(poolConfig);
  const log = openLog(settings.logLevel, parts.logTo);
  return {
    settings,
    link,
    database,
    gateDatabase,
    log,
    vault: openVault(settings.dataKeys, settings.lookupKey),
    bus: openBus(link.config, gateDatabase, log),
    clock: parts.clock ?? (() => new Date()),
    senders: parts.senders ?? realSenders(settings),
  };
}

export async function closePlatform(platform: Platform): Promise<void> {
  await platform.bus.close();
  await Promise.all([platform.database.close(), platform.gateDatabase.close()]);
}

import { type DestinationStream, pino } from "pino";
import { openBus } from "./platform/bus";
import type { Platform } from "./platform/context";
import { openDatabase } from "./platform/database";
import { checkKeys } from "./platform/key-checks";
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
  const database = openDatabase(settings.databaseUrl, settings.databasePoolSize);
  try {
    await checkKeys(database, settings);
  } catch (error) {
    await database.close();
    throw error;
  }
  const log = pino({ level: settings.logLevel }, parts.logTo);
  return {
    settings,
    database,
    log,
    vault: openVault(settings.dataKeys, settings.lookupKey),
    bus: openBus(settings.databaseUrl, database, log),
    clock: parts.clock ?? (() => new Date()),
    senders: parts.senders ?? realSenders(settings),
  };
}

export async function closePlatform(platform: Platform): Promise<void> {
  await platform.bus.close();
  await platform.database.close();
}

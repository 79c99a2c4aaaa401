import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";

const FILE = new URL(".local/keys.json", import.meta.url);

export interface LocalKeys {
  /** Named with the keys, since a database opens only with its own. Two clones never share one. */
  database: string;
  DATA_KEYS: string;
  LOOKUP_KEY: string;
}

/** This clone's development keys, made on first use. */
export async function localKeys(): Promise<LocalKeys> {
  if (!existsSync(FILE)) {
    const keys: LocalKeys = {
      database: `gatelight_dev_${randomBytes(4).toString("hex")}`,
      DATA_KEYS: `dev:${randomBytes(32).toString("base64")}`,
      LOOKUP_KEY: randomBytes(32).toString("base64"),
    };
    await mkdir(new URL(".", FILE), { recursive: true });
    await writeFile(FILE, JSON.stringify(keys, null, 2), { mode: 0o600 });
  }
  return JSON.parse(await readFile(FILE, "utf8")) as LocalKeys;
}

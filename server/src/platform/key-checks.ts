import { createHmac } from "node:crypto";
import type { Connection } from "./database";
import type { Settings } from "./settings";
import { StartupError } from "./startup-error";

/** Stands for LOOKUP_KEY in `key_checks`. No data key's id can have a space. */
const LOOKUP_KEY_ID = "lookup key";

function fingerprint(key: Buffer): Buffer {
  return createHmac("sha256", key).update("key check").digest();
}

/** Remembers the keys that this database has met, and refuses to go on without one of them. */
export async function checkKeys({ db }: Connection, settings: Settings): Promise<void> {
  const keys = [...settings.dataKeys, { id: LOOKUP_KEY_ID, bytes: settings.lookupKey }];
  const given = keys.map(({ id, bytes }) => ({ key_id: id, fingerprint: fingerprint(bytes) }));

  async function compare(): Promise<void> {
    for (const known of await db.selectFrom("key_checks").selectAll().execute()) {
      const key = given.find(({ key_id }) => key_id === known.key_id);
      if (key?.fingerprint.equals(known.fingerprint)) continue;
      const name =
        known.key_id === LOOKUP_KEY_ID ? "LOOKUP_KEY" : `The key "${known.key_id}" of DATA_KEYS`;
      throw new StartupError(
        key
          ? `${name} is not the one that this database was written with.`
          : `${name} is missing, and stored data may still need it.`,
      );
    }
  }

  // First, so that a refused start registers nothing; again, in case another process won the insert.
  await compare();
  const writing = given.filter(({ key_id }, index) => index === 0 || key_id === LOOKUP_KEY_ID);
  await db
    .insertInto("key_checks")
    .values(writing)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await compare();
}

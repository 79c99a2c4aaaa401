import { randomBytes } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { countOf } from "@/domain/common/text";
import { toInstant } from "@/domain/common/time";
import type { Context } from "@/server/src/platform/context";
import { keysInUse } from "@/server/src/platform/keys-in-use";
import { StartupError } from "@/server/src/platform/startup-error";
import type { OperatorCommand } from "@/server/src/platform/subject";
import { columnsUnderOldKeys, resealColumn } from "./resealing";

const LOCKED_ROWS_PAUSE_MS = 250;

export const newKey: OperatorCommand = {
  name: "new-key",
  usage: "",
  summary: "Make a data key. Add it last to DATA_KEYS everywhere, then first, then run rotate-keys",
  async run({ now }, _words, print) {
    const id = `${toInstant(now).slice(0, 7)}-${randomBytes(2).toString("hex")}`;
    print(`${id}:${randomBytes(32).toString("base64")}`);
    print("");
    print("1. Keep a copy of the key, apart from your database backups.");
    print("2. With several servers, add it at the end of DATA_KEYS on each, and restart each.");
    print("3. Put it first in DATA_KEYS on each server, and restart each.");
    print("4. Run rotate-keys with the same settings. It says when the old keys may go.");
  },
};

/** Such a process would go on writing under the old key, and may be unable to read the new. */
async function refuseStaleProcesses(ctx: Context): Promise<void> {
  const newest = ctx.settings.dataKeys[0].id;
  const stale = (await keysInUse(ctx)).find((id) => id !== newest);
  if (stale === undefined) return;
  throw new StartupError(
    `A running server writes with the key "${stale}", but this command has "${newest}" first. ` +
      "Restart every server with the new key first in DATA_KEYS, and run this again.",
  );
}

export const rotateKeys: OperatorCommand = {
  name: "rotate-keys",
  usage: "",
  summary: "Encrypt all data again under the first of DATA_KEYS. Safe to stop and to run again",
  async run(ctx, _words, print) {
    const [newest, ...older] = ctx.settings.dataKeys;
    for (;;) {
      await refuseStaleProcesses(ctx);
      const columns = await columnsUnderOldKeys(ctx);
      if (columns.length === 0) break;
      for (const sealed of columns) {
        const moved = await resealColumn(ctx, sealed);
        const outcome = moved > 0 ? `${countOf(moved, "value")} done` : "waiting for locked rows";
        print(`${sealed.table}.${sealed.column}: ${outcome}`);
        if (moved === 0) await pause(LOCKED_ROWS_PAUSE_MS);
      }
    }
    await refuseStaleProcesses(ctx);
    print(`All data is under the key "${newest.id}".`);
    for (const { id } of older) {
      await ctx.db.deleteFrom("key_checks").where("key_id", "=", id).execute();
      print(`The key "${id}" may be removed from DATA_KEYS. Earlier backups still need it.`);
    }
  },
};

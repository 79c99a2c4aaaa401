import { expect, onTestFinished, test } from "vitest";
import { throwawayDatabase } from "@/dev/database";
import { rotateKeys } from "@/server/src/accounts/key-commands";
import { contextOf } from "@/server/src/platform/context";
import { makeEstate, PASSWORD } from "@/test/support/estate";
import { newKey, setClock, startServer, testEnvironment } from "@/test/support/server";
import { everythingSealed } from "./support";

const OLD = `old:${newKey()}`;
const NEW = `new:${newKey()}`;

/** An estate written under the old key, and ways to run servers on it with other keys. */
async function deployment() {
  const database = await throwawayDatabase("test");
  onTestFinished(() => database.drop());
  const [environment, clock] = [testEnvironment(database.url), setClock()];
  async function start(...keys: string[]) {
    const server = await startServer({
      clock,
      environment: { ...environment, DATA_KEYS: keys.join() },
    });
    let closed: Promise<void> | undefined;
    const close = () => (closed ??= server.close());
    onTestFinished(close);
    const resident = server.client(async () => (await estate.resident.tokens()).accessToken);
    const rotate = (print: (line: string) => void) =>
      rotateKeys.run(contextOf(server.platform), [], print);
    return { ...server, close, resident, rotate };
  }
  const first = await start(OLD);
  const estate = await makeEstate(first);
  for (let pass = 0; pass < 150; pass++) await estate.makePass();

  async function restart() {
    await first.close();
    return start(NEW, OLD);
  }
  return { estate, first, start, restart };
}

test("a rotation that is interrupted loses nothing, and finishes when it is run again", async () => {
  const { estate, start, restart } = await deployment();
  const server = await restart();
  const before = await everythingSealed(server);

  const interrupt = (line: string) => {
    if (line.startsWith("passes.")) throw new Error("Interrupted");
  };
  await expect(server.rotate(interrupt)).rejects.toThrow("Interrupted");
  expect(await everythingSealed(server)).toEqual(before);
  await expect(start(NEW)).rejects.toThrow('"old" of DATA_KEYS is missing');

  const report = await server.runCommand("rotate-keys");
  expect(report).not.toContain("passes.");
  expect(report).toContain('The key "old" may be removed');
  const withoutOld = await start(NEW);
  expect(await everythingSealed(withoutOld)).toEqual(before);
  await withoutOld.client().signIn({ email: estate.resident.email, password: PASSWORD });
  await expect(withoutOld.runCommand("verify-record")).resolves.toBeTypeOf("string");
});

test("a rotation waits for a row that is being written, and keeps what was written", async () => {
  const { estate, restart } = await deployment();
  const server = await restart();
  const writer = await server.platform.database.pool.connect();
  await writer.query("begin");
  await writer.query("update users set sealed_name = $1 where id = $2", [
    server.platform.vault.seal("Rosa Mendes-Bello"),
    estate.resident.id,
  ]);

  let committed: Promise<void> | undefined;
  await server.rotate((line) => {
    if (line.includes("waiting")) committed ??= writer.query("commit").then(() => writer.release());
  });
  expect(committed).toBeDefined();
  expect((await server.resident.getMe()).fullName).toBe("Rosa Mendes-Bello");
});

test("requests go on during a rotation, and none of their writes is lost", async () => {
  const server = await (await deployment()).restart();
  let rotating = true;
  const rotation = server.runCommand("rotate-keys").finally(() => (rotating = false));
  let fullName = "";
  for (let edit = 0; rotating; edit++) {
    ({ fullName } = await server.resident.updateMe({ fullName: `Rosa ${edit}` }));
    expect((await server.resident.listPasses({ when: "current" })).items).toHaveLength(50);
  }
  await rotation;
  expect((await server.resident.getMe()).fullName).toBe(fullName);
});

test("a rotation is refused while a server still writes with the old key", async () => {
  const { first, start } = await deployment();
  const second = await start(NEW, OLD);
  await expect(second.runCommand("rotate-keys")).rejects.toThrow('writes with the key "old"');
  expect((await first.resident.getMe()).fullName).toBe("Rosa Mendes");
});

test("new-key prints a key that a server takes", async () => {
  const { first, start } = await deployment();
  const [key = ""] = (await first.runCommand("new-key")).split("\n");
  expect((await start(key, OLD)).platform.settings.dataKeys).toHaveLength(2);
});

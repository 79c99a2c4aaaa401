import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { EXPO_CLI, EXPO_OFFLINE } from "@/scripts/release/expo";
import { StartupError } from "@/server/src/platform/startup-error";

/** Starts Expo on dev/, and resolves once it answers. It ends with this process. */
export async function startBundler(
  port: number,
  serverPort: number,
): Promise<{ exited: Promise<unknown> }> {
  const expo = spawn(process.execPath, [EXPO_CLI, "start", "--port", String(port)], {
    cwd: import.meta.dirname,
    stdio: "inherit",
    env: {
      ...EXPO_OFFLINE,
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? "0" : "1",
      ...process.env,
      EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort),
    },
  });
  const exited = once(expo, "exit");
  process.once("exit", () => expo.kill());

  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => null))?.ok) {
    if (expo.exitCode !== null || expo.signalCode) throw new StartupError("Expo did not start.");
    await sleep(200);
  }
  return { exited };
}

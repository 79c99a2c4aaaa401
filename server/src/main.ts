import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { buildApp } from "./app";
import { openPlatform } from "./open-platform";
import { readSettings } from "./platform/settings";
import { exitWith } from "./platform/startup-error";
import { serveWebBuild } from "./platform/web-build";
import { serve } from "./serve";

const WEB_BUILD = fileURLToPath(new URL("../web/", import.meta.url));
const LONGEST_STOP_MS = 25_000;

try {
  const settings = readSettings(process.env);
  const platform = await openPlatform(settings);
  const app = await buildApp(platform);
  await serveWebBuild(app, settings, WEB_BUILD);

  const signalled = new Promise((stop) => process.on("SIGTERM", stop).on("SIGINT", stop));
  const serving = await serve(app, platform);
  await signalled;
  platform.log.info("Stopping");
  const timedOut = await Promise.race([serving.stop(), sleep(LONGEST_STOP_MS, true)]);
  platform.log.info(timedOut ? "Stopped with work unfinished" : "Stopped");
  process.exit(0);
} catch (error) {
  exitWith(error);
}

import { buildApp } from "./app";
import { closePlatform, openPlatform } from "./open-platform";
import { startJobs } from "./platform/jobs";
import { readSettings } from "./platform/settings";
import { StartupError } from "./platform/startup-error";
import { jobs } from "./subjects";

try {
  const settings = readSettings(process.env);
  const platform = await openPlatform(settings);
  const app = await buildApp(platform);
  const worker = await startJobs(platform, jobs);
  await app.listen({ host: settings.host, port: settings.port });
  await new Promise((stop) => process.once("SIGTERM", stop).once("SIGINT", stop));
  await Promise.all([app.close(), worker.stop()]);
  await closePlatform(platform);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

import { networkInterfaces } from "node:os";
import { buildApp } from "@/server/src/app";
import { openPlatform } from "@/server/src/open-platform";
import { readSettings } from "@/server/src/platform/settings";
import { exitWith, StartupError } from "@/server/src/platform/startup-error";
import { serve } from "@/server/src/serve";
import { PASSWORD } from "@/test/support/estate";
import { startBundler } from "./bundler";
import { localKeys } from "./keys";
import { startMailbox } from "./mailbox";
import { freePort } from "./ports";
import { sampleDatabase } from "./sample/database";
import { LOGINS } from "./sample/people";

/** Every interface, so that a phone on the same network can reach the server. */
const host = process.env.HOST || "0.0.0.0";
const networkAddresses = Object.values(networkInterfaces())
  .flatMap((addresses) => addresses ?? [])
  .filter(({ family, internal }) => family === "IPv4" && !internal)
  .map(({ address }) => address);

function portFrom(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  return freePort(port, host)
    .then((free) => freePort(free))
    .catch(() => {
      throw new StartupError(`Port ${port} is taken. Free it, or set ${setting} to another.`);
    });
}

try {
  const port = await portFrom("PORT", 3000);
  const appPort = await portFrom("APP_PORT", 8081);
  const mailbox = await startMailbox(await portFrom("MAILBOX_PORT", 8025));
  const { database, ...keys } = await localKeys();
  const environment = {
    LOG_LEVEL: "warn",
    ...process.env,
    ...keys,
    HOST: host,
    PORT: String(port),
    PUBLIC_URL: `http://${host === "0.0.0.0" ? (networkAddresses[0] ?? "localhost") : host}:${port}`,
    CORS_ORIGINS: ["localhost", "127.0.0.1", ...networkAddresses]
      .map((name) => `http://${name}:${appPort}`)
      .join(),
    SMTP_URL: mailbox.smtpUrl,
    SMS_URL: mailbox.smsUrl,
    SMS_BODY: "",
    MAIL_FROM: "Gatelight <gate@example.com>",
  };
  const DATABASE_URL = await sampleDatabase(
    database,
    environment,
    process.argv.includes("--reset"),
  );

  const platform = await openPlatform(readSettings({ ...environment, DATABASE_URL }));
  const app = await buildApp(platform);
  // Links in mail lead to the release's web build, whose place Expo takes here.
  for (const path of ["/", "/app/*"]) {
    app.get(path, ({ hostname, url }, reply) =>
      reply.redirect(`http://${hostname}:${appPort}${url}`),
    );
  }
  const serving = await serve(app, platform);

  const signalled = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
  const { exited } = await startBundler(appPort, port);
  console.log(`
Gatelight is running. Ctrl-C stops it, and "npm run dev -- --reset" renews the sample data.

  App      http://localhost:${appPort}/app/
  Mailbox  ${mailbox.url}
  Server   ${environment.PUBLIC_URL}

Sample logins, all with the password "${PASSWORD}":

${LOGINS.map(({ email, about }) => `  ${email.padEnd(22)} ${about}`).join("\n")}
`);

  await Promise.race([signalled, exited]);
  await serving.stop();
  process.exit(0);
} catch (error) {
  exitWith(error);
}

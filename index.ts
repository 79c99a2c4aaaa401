import { registerApp } from "@/app/register";
import { backendAt } from "@/src/api/backend";
import type { Alerts } from "@/src/device/alerts";
import { sentryCrashes } from "@/src/device/crashes";
import { createDevice } from "@/src/device/current";

/** The web build comes from the server that it talks to. A phone build is told where that is. */
function serverUrl(): string {
  if (process.env.EXPO_OS === "web") return window.location.origin;
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, and build the app again");
}

function systemAlerts(): Alerts | undefined {
  if (process.env.EXPO_OS !== "web") {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps it out of the web build
    const phone = require("@/src/device/phone/alerts") as { notifeeAlerts: () => Alerts };
    return phone.notifeeAlerts();
  }
}

registerApp({
  ...createDevice(),
  backend: backendAt(serverUrl()),
  crashes: sentryCrashes(process.env.EXPO_PUBLIC_SENTRY_DSN),
  alerts: systemAlerts(),
});

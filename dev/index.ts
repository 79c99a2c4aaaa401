import Constants from "expo-constants";
import { registerApp } from "@/app/register";
import { backendAt } from "@/src/api/backend";
import { sentryCrashes } from "@/src/device/crashes";
import { createDevice } from "@/src/device/current";
import { localPushChannel } from "./push-channel";

/** The server runs beside the bundler, so a phone that loaded the bundle can reach it too. */
const host =
  process.env.EXPO_OS === "web"
    ? window.location.hostname
    : (Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost");
const serverUrl = `http://${host}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT}`;
const device = createDevice();

// Expo Go lacks notifee's native module, so there are no system alerts here.
registerApp({
  ...device,
  backend: backendAt(serverUrl),
  crashes: sentryCrashes(process.env.EXPO_PUBLIC_SENTRY_DSN),
  push: localPushChannel(serverUrl, device.tokens),
});

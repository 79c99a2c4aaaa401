/* eslint-disable @typescript-eslint/no-require-imports -- an import would bundle both platforms */
import type { Device } from "./types";

/** Expo inlines `EXPO_OS`, so each release bundle holds only its own platform's services. */
export const { createDevice } = (
  process.env.EXPO_OS === "web" ? require("./browser") : require("./phone")
) as { createDevice: () => Device };

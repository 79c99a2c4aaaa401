import { notSignedIn, Refusal } from "@/domain/api/refusal";
import type { Connectivity } from "@/src/device/types";
import { type Api, apiFrom, callRoute } from "./api";
import type { Credentials } from "./credentials";
import { NoConnection } from "./errors";
import { createSignal, type Watched } from "./signal";

/**
 * Learns from the device, and from each call's fate, whether the server can be reached. The latest
 * evidence wins: a device can have Wi-Fi and no server, or no internet and a server on its own LAN.
 */
export function watchCalls(
  inner: Api,
  connectivity: Connectivity,
  credentials: Credentials,
): { api: Api; offline: Watched<boolean> } {
  const offline = createSignal(false);
  let clock = 0;
  let latest = 0;

  function learn(reached: boolean, asOf: number): void {
    if (asOf < latest) return;
    latest = asOf;
    offline.set(!reached);
  }

  connectivity.watch((connected) => learn(connected, ++clock));

  const api = apiFrom(async (name, input, options) => {
    const startedAt = ++clock;
    const generation = credentials.generation();
    try {
      const answer = await callRoute(inner, name, input, options);
      // An answer that outlives its sign-in must not reach the next user's cache.
      if (credentials.generation() !== generation) throw notSignedIn();
      learn(true, startedAt);
      return answer;
    } catch (error) {
      if (error instanceof NoConnection) learn(false, startedAt);
      else if (error instanceof Refusal) learn(true, startedAt);
      throw error;
    }
  });

  return { api, offline };
}

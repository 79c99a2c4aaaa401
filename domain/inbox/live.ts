import { SECOND } from "@/domain/common/time";

export const LIVE_PATH = "/live";

/** Under the minute after which proxies commonly drop a quiet connection. */
export const HEARTBEAT_INTERVAL = 30 * SECOND;

/** Why the server closes a socket. */
export const LIVE_CLOSE = {
  tryLater: 1013,
  badGreeting: 4400,
  notSignedIn: 4401,
  noGreeting: 4408,
} as const;

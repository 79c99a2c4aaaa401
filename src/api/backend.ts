import type { Api } from "./api";
import { createClient } from "./client";
import type { Credentials } from "./credentials";
import { createLiveFeed, type LiveFeed } from "./live-feed";
import { createTransport } from "./transport";

/** The server, as seen by whoever holds these credentials. */
export type Backend = (credentials: Credentials) => { api: Api; live: LiveFeed };

export function backendAt(serverUrl: string): Backend {
  const origin = serverUrl.replace(/\/+$/, "");
  return (credentials) => {
    const api = createClient(createTransport(origin), credentials);
    return { api, live: createLiveFeed(origin, api, credentials) };
  };
}

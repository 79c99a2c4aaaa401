import { toHttpRequest } from "@/domain/api/request";
import type { RouteName } from "@/domain/api/routes";
import type { LiveMessage } from "@/domain/inbox/types";
import type { Backend } from "@/src/api/backend";
import { createClient } from "@/src/api/client";
import { NoConnection } from "@/src/api/errors";
import type { LiveSubscription } from "@/src/api/live-feed";
import type { Transport } from "@/src/api/transport";
import { matchRoute, type Request } from "./router";

export interface LiveListener {
  onMessage: (message: LiveMessage) => void;
  /** The token is stale, or its sign-in has ended. */
  onRefused: () => void;
}

export interface Host {
  send: (request: Request) => string;
  /** Gives a function that hangs up. */
  listen: (accessToken: string | undefined, listener: LiveListener) => () => void;
}

/** One device's network. The app's own client runs over it, so only the sockets are left out. */
export function connectTo(host: Host) {
  /** The calls that reached the fake, oldest first. */
  const heard: RouteName[] = [];
  const unanswered = new Set<RouteName>();
  const feeds = new Set<LiveSubscription>();
  let offline = false;

  const transport: Transport = async (route, input, { accessToken, idempotencyKey }) => {
    if (offline) throw new NoConnection();
    const request = toHttpRequest(route, input);
    const { name } = matchRoute(request);
    heard.push(name);
    const text = host.send({ ...request, accessToken, idempotencyKey });
    if (unanswered.delete(name)) throw new NoConnection();
    return route.download ? text : JSON.parse(text);
  };

  const backend: Backend = (credentials) => {
    const api = createClient(transport, credentials);
    function open(onMessage: LiveListener["onMessage"]): LiveSubscription {
      let hangUp: (() => void) | undefined;
      function disconnect(): void {
        hangUp?.();
        hangUp = undefined;
      }
      /** Any call renews a stale token, or signs the user out. */
      function onRefused(): void {
        disconnect();
        api.getMe({}).then(feed.wake, () => undefined);
      }
      const feed = {
        wake(): void {
          if (offline || !feeds.has(feed)) disconnect();
          else hangUp ??= host.listen(credentials.get()?.accessToken, { onMessage, onRefused });
        },
        close(): void {
          feeds.delete(feed);
          disconnect();
        },
      };
      feeds.add(feed);
      feed.wake();
      return feed;
    }
    return { api, live: { open } };
  };

  return {
    backend,
    heard,
    setOffline(isOffline: boolean): void {
      offline = isOffline;
      for (const feed of feeds) feed.wake();
    },
    /** That route's next success takes effect, but its answer never arrives. */
    loseReplyTo: (name: RouteName): void => void unanswered.add(name),
  };
}

export type Connection = ReturnType<typeof connectTo>;

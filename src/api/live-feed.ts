import { SECOND } from "@/domain/common/time";
import { HEARTBEAT_INTERVAL, LIVE_CLOSE, LIVE_PATH } from "@/domain/inbox/live";
import type { LiveMessage } from "@/domain/inbox/types";
import type { Api } from "./api";
import type { Credentials } from "./credentials";
import { REQUEST_TIMEOUT } from "./transport";

export interface LiveSubscription {
  /** Checks the connection now, such as when the app returns to the foreground. */
  wake(): void;
  close(): void;
}

/** The signed-in user's news. Each `ready` follows a gap, in which messages may have been missed. */
export interface LiveFeed {
  open(listener: (message: LiveMessage) => void): LiveSubscription;
}

/** Spread out, so that an estate's phones don't all return at once to a restarted server. */
export function reconnectDelay(failures: number): number {
  const longest = Math.min(20 * SECOND, SECOND * 2 ** failures);
  return longest * (0.25 + 0.75 * Math.random());
}

export function createLiveFeed(serverUrl: string, api: Api, credentials: Credentials): LiveFeed {
  const address = serverUrl.replace(/^http/, "ws") + LIVE_PATH;

  function open(listener: (message: LiveMessage) => void): LiveSubscription {
    let socket: WebSocket | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;

    /** There is one thing to wait for at a time: an answer, the next check or the next try. */
    function after(delay: number, step: () => void): void {
      clearTimeout(timer);
      timer = setTimeout(step, delay);
    }

    function hangUp(): void {
      clearTimeout(timer);
      if (!socket) return;
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }

    function retry(): void {
      hangUp();
      after(reconnectDelay(failures++), connect);
    }

    /** A socket that died with its network looks open until something is asked of it. */
    function check(): void {
      socket?.send(JSON.stringify({ type: "ping" }));
      after(5 * SECOND, retry);
    }

    function connect(): void {
      if (!credentials.get()) return;
      socket = new WebSocket(address);
      after(REQUEST_TIMEOUT, retry);
      socket.onopen = () => {
        socket?.send(JSON.stringify({ accessToken: credentials.get()?.accessToken }));
      };
      socket.onmessage = ({ data }) => {
        failures = 0;
        after(HEARTBEAT_INTERVAL, check);
        listener(JSON.parse(String(data)) as LiveMessage);
      };
      socket.onclose = ({ code }) => {
        // Any call renews a stale token, or signs the user out if the sign-in has ended.
        if (code === LIVE_CLOSE.notSignedIn) api.getMe({}).catch(() => undefined);
        retry();
      };
    }

    connect();
    return {
      wake() {
        if (!socket) connect();
        else if (socket.readyState === WebSocket.OPEN) check();
      },
      close: hangUp,
    };
  }

  return { open };
}

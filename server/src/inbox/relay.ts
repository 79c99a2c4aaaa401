import type { WebSocket } from "@fastify/websocket";
import { LIVE_CLOSE } from "@/domain/inbox/live";
import type { LiveMessage } from "@/domain/inbox/types";
import type { Hint, HintListener } from "@/server/src/platform/bus";
import { contextOf, type Platform } from "@/server/src/platform/context";
import { describeFailure } from "@/server/src/platform/log";
import type { Audience, Listener } from "./audience";
import { readNotifications, readStandings } from "./queries";

/** A socket this far behind is dropped. Its app reconnects, and catches up from the inbox. */
const MAX_UNSENT_BYTES = 256 * 1024;
/** Few enough that telling them holds up the gate for only a few milliseconds. */
const HINTS_PER_BATCH = 400;

export function tell(socket: WebSocket, message: LiveMessage): void {
  if (socket.readyState !== socket.OPEN) return;
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

function concerned(audience: Audience, hint: Hint): Listener[] {
  if (hint.kind === "gap") return audience.everyone();
  const named = hint.userId ? audience.ofUser(hint.userId) : [];
  return hint.kind === "changed" ? [...named, ...audience.staffOf(hint.communityId)] : named;
}

/**
 * Reads what the hints point to, and gives the function that tells it. A hint of a sign-out can be
 * lost, so each sign-in is checked again before it gets any text.
 */
async function readNews(
  platform: Platform,
  audience: Audience,
  hints: Hint[],
): Promise<() => void> {
  const listeners = [...new Set(hints.flatMap((hint) => concerned(audience, hint)))];
  const signInIds = listeners.map(({ signInId }) => signInId);
  const ids = hints.flatMap((hint) =>
    hint.kind === "notification" && concerned(audience, hint).length > 0 ? hint.id : [],
  );
  const afterGap = hints.some(({ kind }) => kind === "gap");
  try {
    const ctx = contextOf(platform);
    const [standings, notifications] = await Promise.all([
      readStandings(ctx, signInIds),
      readNotifications(ctx, ids),
    ]);
    return () => {
      for (const listener of listeners) {
        const staffOf = standings.get(listener.signInId);
        if (!staffOf) listener.socket.close(LIVE_CLOSE.notSignedIn);
        else if (afterGap || !listener.staffOf) tell(listener.socket, { type: "ready" });
        audience.setStaffOf(listener, staffOf ?? []);
      }
      for (const notification of notifications) {
        for (const { socket, staffOf } of audience.ofUser(notification.userId)) {
          if (staffOf) tell(socket, { type: "notification", notification });
        }
      }
    };
  } catch (error) {
    platform.log.warn({ failure: describeFailure(error) }, "Live news could not be read");
    return () => listeners.forEach(({ socket }) => socket.close(LIVE_CLOSE.tryLater));
  }
}

/** However many changes a batch holds, a socket hears of each community once. */
function relayChanges(audience: Audience, hints: Hint[]): void {
  const told = new Map<string, Set<Listener>>();
  for (const hint of hints) {
    if (hint.kind !== "changed") continue;
    const { communityId } = hint;
    const already = told.get(communityId) ?? new Set();
    told.set(communityId, already);
    for (const listener of concerned(audience, hint)) {
      if (!listener.staffOf || already.has(listener)) continue;
      already.add(listener);
      tell(listener.socket, { type: "changed", communityId });
    }
  }
}

/** Turns hints into messages, in order, a batch at a time. One is told while the next is read. */
export function createRelay(platform: Platform, audience: Audience): HintListener {
  const waiting: Hint[] = [];
  let busy = false;

  async function work(): Promise<void> {
    busy = true;
    while (waiting.length > 0) {
      const hints = waiting.splice(0, HINTS_PER_BATCH);
      const news = hints.filter(({ kind }) => kind !== "changed");
      const tellNews = await readNews(platform, audience, news);
      // By then the next batch's queries are on their way.
      setImmediate(() => {
        tellNews();
        relayChanges(audience, hints);
      });
    }
    busy = false;
  }

  return (hints) => {
    waiting.push(...hints);
    if (!busy) void work();
  };
}

import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { clientOver, httpTransport, type Transport } from "@/test/support/client";
import type { Cluster } from "./cluster";

const ONE_DROP_IN = 25;

/** Tries again with the same key after no answer or a 503, as a user of the app does. */
export function patientBackend(cluster: Cluster, signal: AbortSignal) {
  const tally = { retries: 0, droppedReplies: 0 };

  const transport: Transport = async (request) => {
    const keyed = { ...request, headers: { ...request.headers, "idempotency-key": randomUUID() } };
    for (; ; tally.retries++) {
      const sent = httpTransport(cluster.urls()[randomInt(2)])(keyed).catch(() => null);
      if (randomInt(ONE_DROP_IN) === 0) {
        // Not waited for, so the repeat may overtake it, meet it or follow it.
        tally.droppedReplies++;
      } else {
        const reply = await sent;
        if (reply && reply.status !== 503) return reply;
      }
      await sleep(randomInt(80));
      signal.throwIfAborted();
    }
  };

  let isPatient = false;
  return {
    tally,
    clock: { now: () => new Date() },
    /** Sign-up has no retry key, so people are set up before any reply is dropped. */
    beginFaults: () => void (isPatient = true),
    client: (token?: () => Promise<string> | string) =>
      clientOver(
        (request) => (isPatient ? transport : httpTransport(cluster.urls()[0]))(request),
        token,
      ),
  };
}

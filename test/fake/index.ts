import { Refusal } from "@/domain/api/refusal";
import { toInstant } from "@/domain/common/time";
import type { LiveMessage } from "@/domain/inbox/types";
import { isOpen } from "@/domain/passes/verdict";
import { walkInState } from "@/domain/walk-ins/rules";
import { clientOver, type Transport } from "@/test/support/client";
import { connectTo, type Host, type LiveListener } from "./connection";
import type { Context } from "./context";
import { auditPass, isOver, readPass } from "./pass-store";
import { answer } from "./router";
import { liveSignIns, signInWith } from "./sign-ins";
import { emptyState, type SignIn } from "./state";
import { tellGuards } from "./walk-ins";

function expirePasses(ctx: Context): void {
  for (const pass of ctx.state.passes.filter((one) => isOpen(one.status) && isOver(ctx, one))) {
    Object.assign(pass, { status: "expired", updatedAt: toInstant(ctx.now) });
    auditPass(ctx, pass, "pass_expired", null);
    if (pass.origin === "walk_in" && walkInState(pass) === "unanswered") {
      tellGuards(ctx, readPass(ctx, pass.id), "unanswered");
    }
  }
}

const JOBS = { expire_passes: expirePasses };

/** Like anything from a socket, it arrives after the call that caused it. */
function deliver(step: () => void): void {
  void Promise.resolve().then(step);
}

/** The whole API in memory. It keeps the data, and leaves every decision to `domain/`. */
export function startFake<Clock extends { now: () => Date }>(clock: Clock) {
  const state = emptyState();
  const listeners = new Map<LiveListener, SignIn>();

  function tell(userIds: string[], message: LiveMessage): void {
    const text = JSON.stringify(message);
    for (const [listener, { userId }] of listeners) {
      if (!userIds.includes(userId)) continue;
      deliver(() => listeners.has(listener) && listener.onMessage(JSON.parse(text)));
    }
  }

  const context = (): Context => ({ state, now: clock.now(), tell });

  function dropSignedOut(): void {
    for (const [listener, signIn] of listeners) {
      if (liveSignIns(context()).includes(signIn)) continue;
      listeners.delete(listener);
      deliver(listener.onRefused);
    }
  }

  const host: Host = {
    send(request) {
      try {
        return answer(context(), request);
      } finally {
        dropSignedOut();
      }
    },
    listen(accessToken, listener) {
      const signIn = signInWith(context(), accessToken);
      if (signIn) listeners.set(listener, signIn);
      deliver(signIn ? () => listener.onMessage({ type: "ready" }) : listener.onRefused);
      return () => void listeners.delete(listener);
    },
  };

  const transport: Transport = async ({ headers, ...request }) => {
    const accessToken = headers.authorization?.replace("Bearer ", "");
    const idempotencyKey = headers["idempotency-key"];
    try {
      return { status: 200, text: host.send({ ...request, accessToken, idempotencyKey }) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, retryAfterSeconds: retryAfter } = error;
      return { status, text: JSON.stringify(error.toBody()), retryAfter };
    }
  };

  return {
    clock,
    /** The API as the holder of this access token sees it, or as someone signed out. */
    client: (accessToken?: () => Promise<string> | string) => clientOver(transport, accessToken),
    /** A network for one device: its `backend` goes into the app's services. */
    connect: () => connectTo(host),
    listen: host.listen,
    /** Runs a scheduled job now. */
    runJob: async (name: keyof typeof JOBS) => JOBS[name](context()),
    get mails() {
      return state.messages.filter(({ to }) => to.includes("@"));
    },
    get texts() {
      return state.messages.filter(({ to }) => !to.includes("@"));
    },
    /** Messages are sent at once, so nothing ever waits. */
    drainJobs: async () => {},
  };
}

export type Fake = ReturnType<typeof startFake>;

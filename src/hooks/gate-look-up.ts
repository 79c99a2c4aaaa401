import { useCallback, useEffect, useRef, useState } from "react";
import { localTime } from "@/domain/common/time";
import type { GateAnswer } from "@/domain/gate/types";
import { problemText } from "@/src/api/errors";
import { createSignal, type Watched } from "@/src/api/signal";
import { useServices } from "@/src/context";

export type Wanted =
  | { via: "scan" | "typed"; code: string }
  /** `sought` holds the ids of the visitors whom a search matched. */
  | { via: "search" | "walk_in"; passId: string; sought?: string[] };

/** With neither, the look-up is still under way. */
interface Outcome {
  answer?: GateAnswer;
  problem?: string;
}

/** One question to the server. */
export interface LookUp {
  id: number;
  wanted: Wanted;
  /** It took the place of a card that the guard had not finished with. */
  interrupts: boolean;
  /** Apart from the console's state, so that a reply draws its verdict and nothing else. */
  outcome: Watched<Outcome>;
  /** What the guard typed, once it has proved to be no pass's code. */
  mistyped?: string;
}

/** No code is nearly this long, so the rest of a stranger's QR need not leave the device. */
const LONGEST_SENT = 200;
const AFTER_OPENING_MS = 500;

/** The console's one look-up. Starting another takes the last verdict off the screen at once. */
export function useLookUp(
  communityId: string,
  zone: string,
): {
  lookUp: LookUp | null;
  start: (wanted: Wanted) => void;
  /** With an id, it closes only that look-up and leaves a newer one alone. */
  close: (id?: number) => void;
} {
  const { api } = useServices();
  const [lookUp, setLookUp] = useState<LookUp | null>(null);
  const count = useRef(0);

  // A device is slow to work out its first local time, and the first car should not wait for that.
  useEffect(() => {
    const timer = setTimeout(() => localTime(Date.now(), zone), AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, [zone]);

  const start = useCallback(
    (wanted: Wanted) => {
      const id = ++count.current;
      const outcome = createSignal<Outcome>({});
      function finish(answer: GateAnswer): void {
        outcome.set({ answer });
        if (answer.verdict !== "unknown_code" || wanted.via !== "typed") return;
        setLookUp((shown) => (shown?.id === id ? { ...shown, mistyped: wanted.code } : shown));
      }
      const asking =
        "code" in wanted
          ? api.verifyCode({ communityId, code: wanted.code.slice(0, LONGEST_SENT) })
          : api.verifyPass({ communityId, passId: wanted.passId });
      asking.then(finish, (error: unknown) => outcome.set({ problem: problemText(error) }));
      setLookUp((shown) => {
        const earlier = shown?.outcome.get().answer;
        return { id, wanted, outcome, interrupts: earlier ? !!earlier.pass : !!shown?.interrupts };
      });
    },
    [api, communityId],
  );

  const close = useCallback(
    (id?: number) => setLookUp((shown) => (id === undefined || shown?.id === id ? null : shown)),
    [],
  );

  return { lookUp, start, close };
}

import { useCallback, useEffect, useRef, useState } from "react";
import { localTime } from "@/domain/common/time";
import type { GateAnswer } from "@/domain/gate/types";
import { problemText } from "@/src/api/errors";
import { useServices } from "@/src/context";

export type Wanted =
  | { via: "scan" | "typed"; code: string }
  /** `sought` holds the ids of the visitors whom a search matched. */
  | { via: "search" | "walk_in"; passId: string; sought?: string[] };

/** One question to the server. It is under way while it has neither an answer nor a problem. */
export interface LookUp {
  id: number;
  wanted: Wanted;
  /** It took the place of a card that the guard had not finished with. */
  interrupts: boolean;
  answer?: GateAnswer;
  problem?: string;
}

/** No code is nearly this long, so the rest of a stranger's QR need not leave the device. */
const LONGEST_SENT = 200;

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

  // The first time in a zone is slow to format, so one is formatted while the server is asked.
  const begun = lookUp !== null;
  useEffect(() => {
    if (begun) localTime(Date.now(), zone);
  }, [begun, zone]);

  const start = useCallback(
    (wanted: Wanted) => {
      const id = ++count.current;
      const finish = (outcome: Partial<LookUp>): void =>
        setLookUp((shown) => (shown?.id === id ? { ...shown, ...outcome } : shown));
      const asking =
        "code" in wanted
          ? api.verifyCode({ communityId, code: wanted.code.slice(0, LONGEST_SENT) })
          : api.verifyPass({ communityId, passId: wanted.passId });
      asking.then(
        (answer) => finish({ answer }),
        (error: unknown) => finish({ problem: problemText(error) }),
      );
      setLookUp((shown) => ({
        id,
        wanted,
        interrupts: shown?.answer ? !!shown.answer.pass : !!shown?.interrupts,
      }));
    },
    [api, communityId],
  );

  const close = useCallback(
    (id?: number) => setLookUp((shown) => (id === undefined || shown?.id === id ? null : shown)),
    [],
  );

  return { lookUp, start, close };
}

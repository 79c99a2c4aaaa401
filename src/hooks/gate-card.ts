import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { SECOND } from "@/domain/common/time";
import { isInside, verdictOn } from "@/domain/gate/card";
import type { GateAnswer } from "@/domain/gate/types";
import type { Pass, Visitor } from "@/domain/passes/types";
import { NoConnection } from "@/src/api/errors";
import { useServices } from "@/src/context";
import { useFeedback } from "@/src/context/feedback";
import { useCheckIn, useCheckOut } from "./gate";
import type { LookUp } from "./gate-look-up";
import { useReadSettings } from "./read";

export type PassAnswer = GateAnswer & { pass: Pass };

export interface Movement {
  way: "in" | "out";
  visitors: Visitor[];
}

export interface CardEvents {
  onAdmitted: (pass: Pass, visitors: Visitor[]) => void;
  onClose: (lookUpId: number) => void;
}

interface GateCard {
  answer: PassAnswer;
  move: (movement: Movement) => Promise<void>;
  /** The movement that is on its way to the server. */
  moving: Movement | null;
  /** The movement that got no reply. Sending it again is safe, whether or not it took effect. */
  unanswered: Movement | null;
}

/** Keeps an open card true to its pass, and moves its visitors. It closes when none is left. */
export function useGateCard(lookUp: LookUp, first: PassAnswer, events: CardEvents): GateCard {
  const { api } = useServices();
  const client = useQueryClient();
  const feedback = useFeedback();
  const checkIn = useCheckIn();
  const checkOut = useCheckOut();
  const [moving, setMoving] = useState<Movement | null>(null);
  const [unanswered, setUnanswered] = useState<Movement | null>(null);
  const passId = first.pass.id;

  // A key of its own, so that a screen that keeps its pass for offline use never keeps this.
  const queryKey = ["getPass", { passId }, "gate", lookUp.id];
  // Outside a regular's hours, the verdict is not that of any stored pass.
  const stored = !first.regular || first.verdict === "valid";
  const { data: answer = first } = useQuery<PassAnswer>({
    ...useReadSettings({
      enabled: stored && !moving && !unanswered,
      staleTime: Infinity,
      refetchInterval: 15 * SECOND,
    }),
    queryKey,
    gcTime: 0,
    initialData: first,
    async queryFn({ signal }) {
      const pass = await api.getPass({ passId }, { signal });
      return { ...first, pass, verdict: verdictOn(pass) };
    },
  });

  async function move(movement: Movement): Promise<void> {
    const { way, visitors } = movement;
    const input = { passId, visitorIds: visitors.map(({ id }) => id) };
    setMoving(movement);
    try {
      const pass = await (way === "in"
        ? checkIn.attempt({ ...input, via: lookUp.wanted.via })
        : checkOut.attempt(input));
      await client.cancelQueries({ queryKey });
      client.setQueryData<PassAnswer>(queryKey, (shown) => shown && { ...shown, pass });
      setUnanswered(null);
      if (way === "in") events.onAdmitted(pass, visitors);
      const more = pass.visitors.some(way === "in" ? ({ canEnter }) => canEnter : isInside);
      if (!more) events.onClose(lookUp.id);
    } catch (error) {
      setUnanswered(error instanceof NoConnection ? movement : null);
      feedback.failed(error);
    } finally {
      setMoving(null);
    }
  }

  return { answer, move, moving, unanswered };
}

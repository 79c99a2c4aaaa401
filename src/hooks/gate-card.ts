import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { SECOND } from "@/domain/common/time";
import { isInside, isStored, verdictOn } from "@/domain/gate/card";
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
  /** The card's pass, or the earlier day's pass on which a regular is still inside. */
  passId: string;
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

function withPass(answer: PassAnswer, pass: Pass): PassAnswer {
  if (pass.id === answer.pass.id) return { ...answer, pass, verdict: verdictOn(pass) };
  return { ...answer, regular: answer.regular && { ...answer.regular, openStay: undefined } };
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
  const { data: answer = first } = useQuery<PassAnswer>({
    ...useReadSettings({
      enabled: isStored(first.pass) && !moving && !unanswered,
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
    const input = { passId: movement.passId, visitorIds: visitors.map(({ id }) => id) };
    setMoving(movement);
    try {
      const pass = await (way === "in"
        ? checkIn.attempt({ ...input, via: lookUp.wanted.via })
        : checkOut.attempt(input));
      const next = withPass(answer, pass);
      await client.cancelQueries({ queryKey });
      client.setQueryData<PassAnswer>(queryKey, (stillShown) => stillShown && next);
      setUnanswered(null);
      if (way === "in") events.onAdmitted(pass, visitors);
      const leaving = way === "out" && pass.id === passId;
      const more = next.pass.visitors.some(leaving ? isInside : ({ canEnter }) => canEnter);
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

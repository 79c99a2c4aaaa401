import { isInside } from "@/domain/gate/card";
import type { Visitor } from "@/domain/passes/types";
import { visitorsTitle } from "@/domain/passes/wording";
import type { Movement, PassAnswer } from "@/src/hooks/gate-card";

/** About as many letters as the main button holds on one line. */
const LONGEST_CAPTION = 32;

/** The check-out that a regular still owes on an earlier day's pass. */
export function lateExit({ pass, regular }: PassAnswer): Movement | null {
  if (!regular?.openStay) return null;
  const { passId, visitorId: id } = regular.openStay;
  return { way: "out", passId, visitors: pass.visitors.map((visitor) => ({ ...visitor, id })) };
}

/** What the one tap does: it admits all who may enter, or else lets out all who are in. */
export function mainMovement(answer: PassAnswer): Movement | null {
  const { id: passId, visitors } = answer.pass;
  const arriving = visitors.filter(({ canEnter }) => canEnter);
  if (arriving.length > 0) return { way: "in", passId, visitors: arriving };
  const leaving = visitors.filter(isInside);
  return leaving.length > 0 ? { way: "out", passId, visitors: leaving } : lateExit(answer);
}

/** The main button's words. When it moves only some of a pass's visitors, the caption says which. */
export function wordsFor(
  { way, visitors }: Movement,
  onPass: Visitor[],
): { label: string; caption?: string } {
  const { length } = visitors;
  if (onPass.length === 1) return { label: `Check ${way}` };
  const others = onPass.filter(({ id }) => !visitors.some((visitor) => visitor.id === id));
  if (others.length === 0) {
    return { label: `Check ${way} ${length === 2 ? "both" : `all ${length}`}` };
  }
  const byName = [
    length <= 2 && visitorsTitle(visitors),
    others.length <= 2 && `All but ${visitorsTitle(others)}`,
  ].find((words) => words && words.length <= LONGEST_CAPTION);
  return {
    label: `Check ${way} ${length} of ${onPass.length}`,
    caption: byName || (way === "in" ? "All marked “Can enter”" : "All who are inside"),
  };
}

/**
 * The card's order: a ban, those whom the guard searched for, who can enter, who is inside, the
 * rest. It goes by how each stood when the card opened, so that no tap moves a row.
 */
export function lineUp(visitors: Visitor[], atFirst: Visitor[], sought: string[] = []): Visitor[] {
  function place(visitor: Visitor): number {
    const was = atFirst.find(({ id }) => id === visitor.id) ?? visitor;
    const standing = [was.canEnter, isInside(was), true].indexOf(true);
    return was.ban ? -1 : standing + (sought.includes(was.id) ? 0 : 3);
  }
  return [...visitors].sort((one, other) => place(one) - place(other));
}

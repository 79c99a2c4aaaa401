import { useCallback, useEffect, useState } from "react";
import { UNDO_WINDOW } from "@/domain/gate/entry";
import type { Pass, Visitor } from "@/domain/passes/types";
import { visitorsTitle } from "@/domain/passes/wording";

/** One tap's check-ins. */
export interface Admission {
  key: string;
  title: string;
  input: { passId: string; visitorIds: string[] };
  /** On the device's clock, counted from the reply, so that a wrong clock does no harm. */
  undoUntil: number;
}

/** The check-ins of this console that can still be undone, oldest first. */
export function useAdmissions(): {
  admissions: Admission[];
  add: (pass: Pass, visitors: Visitor[]) => void;
  drop: (admission: Admission) => void;
} {
  const [admissions, setAdmissions] = useState<Admission[]>([]);
  const drop = useCallback(
    (admission: Admission) => setAdmissions((all) => all.filter((other) => other !== admission)),
    [],
  );

  const [oldest] = admissions;
  useEffect(() => {
    if (!oldest) return;
    const timer = setTimeout(() => drop(oldest), oldest.undoUntil - Date.now());
    return () => clearTimeout(timer);
  }, [oldest, drop]);

  function add(pass: Pass, visitors: Visitor[]): void {
    const input = { passId: pass.id, visitorIds: visitors.map(({ id }) => id) };
    const key = JSON.stringify(input);
    const admission = {
      key,
      input,
      title: visitorsTitle(visitors),
      undoUntil: Date.now() + UNDO_WINDOW,
    };
    setAdmissions((all) => [...all.filter((other) => other.key !== key), admission]);
  }

  return { admissions, add, drop };
}

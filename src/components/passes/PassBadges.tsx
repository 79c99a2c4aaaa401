import type { ReactNode } from "react";
import { type Progress, progressOf } from "@/domain/passes/progress";
import type { Pass } from "@/domain/passes/types";
import { STATUS_LABELS, VISIT_TYPE_LABELS } from "@/domain/passes/wording";
import { Pill } from "@/src/components/Pill";
import { StatusBadge } from "@/src/components/StatusBadge";
import type { IconName, Tone } from "@/src/theme";

const LOOKS: Record<Progress, { tone: Tone; icon?: IconName }> = {
  pending: { tone: "warn" },
  approved: { tone: "good" },
  inside: { tone: "info", icon: "login" },
  visited: { tone: "quiet", icon: "check" },
  rejected: { tone: "danger" },
  cancelled: { tone: "quiet", icon: "cancel" },
  expired: { tone: "quiet", icon: "timer-off-outline" },
};

function kindOf({ origin, regularId, visitType }: Pass): { label: string; icon?: IconName } {
  if (origin === "walk_in") return { label: "Walk-in", icon: "walk" };
  if (regularId !== null) return { label: "Regular", icon: "calendar-sync-outline" };
  return { label: VISIT_TYPE_LABELS[visitType] };
}

interface Props {
  pass: Pass;
  status?: Progress;
}

/** How far a pass has got, and its kind of visit. */
export function PassBadges({ pass, status = progressOf(pass) }: Props): ReactNode {
  return (
    <>
      <StatusBadge label={STATUS_LABELS[status]} {...LOOKS[status]} />
      <Pill {...kindOf(pass)} />
    </>
  );
}

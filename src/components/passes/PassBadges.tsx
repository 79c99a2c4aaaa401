import type { ReactNode } from "react";
import type { Pass, PassStatus } from "@/domain/passes/types";
import { STATUS_LABELS, VISIT_TYPE_LABELS } from "@/domain/passes/wording";
import { Pill } from "@/src/components/Pill";
import { StatusBadge } from "@/src/components/StatusBadge";
import type { IconName, Tone } from "@/src/theme";

const LOOKS: Record<PassStatus, { tone: Tone; icon?: IconName }> = {
  pending: { tone: "warn" },
  approved: { tone: "good" },
  rejected: { tone: "danger" },
  cancelled: { tone: "quiet", icon: "cancel" },
  expired: { tone: "quiet", icon: "timer-off-outline" },
};

/** A pass's status, its kind of visit, and whether a lone visitor has come. */
export function PassBadges({
  pass,
  status = pass.status,
}: {
  pass: Pass;
  status?: PassStatus;
}): ReactNode {
  const only = pass.visitors.length === 1 ? pass.visitors[0] : undefined;
  return (
    <>
      <StatusBadge label={STATUS_LABELS[status]} {...LOOKS[status]} />
      {pass.origin === "walk_in" ? (
        <Pill label="Walk-in" icon="walk" />
      ) : (
        <Pill label={VISIT_TYPE_LABELS[pass.visitType]} />
      )}
      {pass.regularId !== null && <Pill label="Regular" icon="calendar-sync-outline" />}
      {!!only?.checkedInAt && (
        <Pill
          tone="good"
          icon={only.checkedOutAt ? "check" : "login"}
          label={only.checkedOutAt ? "Visited" : "Inside"}
        />
      )}
    </>
  );
}

import type { ReactNode } from "react";
import type { PassStatus } from "@/domain/passes/types";
import { VISIT_TYPE_LABELS } from "@/domain/passes/wording";
import type { Regular } from "@/domain/regulars/types";
import { Pill } from "@/src/components/Pill";
import { StatusBadge } from "@/src/components/StatusBadge";
import type { IconName, Tone } from "@/src/theme";

const LOOKS: Record<PassStatus | "paused", { label: string; tone: Tone; icon?: IconName }> = {
  pending: { label: "Pending", tone: "warn" },
  approved: { label: "Active", tone: "good" },
  paused: { label: "Paused", tone: "warn", icon: "pause" },
  rejected: { label: "Rejected", tone: "danger" },
  cancelled: { label: "Ended", tone: "quiet", icon: "cancel" },
  expired: { label: "Expired", tone: "quiet", icon: "timer-off-outline" },
};

export function RegularBadges({
  regular: { status, paused, visitType },
}: {
  regular: Regular;
}): ReactNode {
  return (
    <>
      <StatusBadge {...LOOKS[paused && status === "approved" ? "paused" : status]} />
      <Pill label={VISIT_TYPE_LABELS[visitType]} />
    </>
  );
}

import type { ReactNode } from "react";
import { StatTiles } from "@/src/components/StatTiles";
import { useGateCounts } from "@/src/hooks/gate";

interface Props {
  communityId: string;
  onOpenInside: () => void;
}

export function GateStats({ communityId, onOpenInside }: Props): ReactNode {
  const counts = useGateCounts(communityId);
  return (
    <StatTiles
      stats={[
        { label: "Expected today", value: counts?.expectedToday, icon: "calendar-today" },
        {
          label: "Inside now",
          value: counts?.inside,
          icon: counts?.overstays ? "clock-alert-outline" : "account-group-outline",
          tone: counts?.overstays ? "danger" : "good",
          onPress: onOpenInside,
        },
        { label: "Waiting", value: counts?.waiting, icon: "timer-sand", tone: "warn" },
      ]}
    />
  );
}

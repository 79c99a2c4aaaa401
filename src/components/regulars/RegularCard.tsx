import type { ReactNode } from "react";
import { formatDay } from "@/domain/common/time";
import { displayDays } from "@/domain/regulars/schedule";
import type { Regular } from "@/domain/regulars/types";
import { FactTiles } from "@/src/components/FactTiles";
import { PersonCard } from "@/src/components/PersonCard";
import { hoursOf } from "./facts";
import { RegularBadges } from "./RegularBadges";

export function RegularCard({
  regular,
  onPress,
}: {
  regular: Regular;
  onPress: () => void;
}): ReactNode {
  return (
    <PersonCard
      name={regular.visitor.name}
      line={regular.purpose}
      badges={<RegularBadges regular={regular} />}
      onPress={onPress}
    >
      <FactTiles
        facts={[
          {
            label: displayDays(regular.days),
            value: hoursOf(regular),
            icon: "calendar-sync-outline",
          },
          { label: "Last day", value: formatDay(regular.until), icon: "calendar-check-outline" },
        ]}
      />
    </PersonCard>
  );
}

import type { ReactNode } from "react";
import { countOf } from "@/domain/common/text";
import { formatInZone } from "@/domain/common/time";
import type { Ban } from "@/domain/gate/types";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { MemberRow } from "@/src/components/MemberRow";
import { Pill } from "@/src/components/Pill";
import { Text } from "@/src/components/Text";

interface Props {
  ban: Ban;
  zone: string;
  /** Absent for a guard, who only reads the list. */
  onLift?: () => void;
}

export const banTitle = (ban: Ban): string => ban.name ?? ban.vehiclePlate ?? "";

export function BanCard({ ban, zone, onLift }: Props): ReactNode {
  const title = banTitle(ban);
  const added = `Added by ${ban.createdByName} on ${formatInZone(ban.createdAt, zone, "dd MMM yyyy")}`;
  return (
    <Card aria-label={title}>
      <MemberRow
        name={title}
        icon={ban.name ? "account-cancel-outline" : "car-outline"}
        tone="danger"
        line={ban.reason}
        badges={
          ban.name &&
          ban.vehiclePlate && <Pill label={ban.vehiclePlate} icon="car-outline" tone="danger" />
        }
        right={
          onLift && (
            <Button
              label="Lift"
              aria-label={`Lift the ban on ${title}`}
              variant="outlined"
              size="small"
              onPress={onLift}
            />
          )
        }
      />
      <Text variant="caption" tone="soft">
        {added}
        {ban.namesakesCleared > 0 && ` · ${countOf(ban.namesakesCleared, "namesake")} cleared`}
      </Text>
    </Card>
  );
}

import type { ReactNode } from "react";
import { displayPhone } from "@/domain/common/phone";
import { dotted } from "@/domain/common/text";
import { displayMoment, type Instant } from "@/domain/common/time";
import type { Pass, Visitor } from "@/domain/passes/types";
import { BanNotice } from "@/src/components/gate/BanNotice";
import { MemberRow } from "@/src/components/MemberRow";
import { Pill } from "@/src/components/Pill";
import { SectionCard } from "@/src/components/SectionCard";
import { Stack } from "@/src/components/Stack";
import { useNow } from "@/src/hooks/time";
import { Arrivals } from "./Arrivals";

export function PassVisitors({ pass }: { pass: Pass }): ReactNode {
  const { visitors } = pass;
  return (
    <SectionCard
      title={visitors.length === 1 ? "Visitor" : "Visitors"}
      icon="account-multiple-outline"
    >
      <Arrivals pass={pass} />
      {visitors.map((visitor) => (
        <Stack key={visitor.id} gap="sm">
          <MemberRow
            name={visitor.name}
            line={dotted(visitor.vehiclePlate, visitor.phone && displayPhone(visitor.phone))}
            badges={<Whereabouts visitor={visitor} zone={pass.timeZone} />}
          />
          <BanNotice pass={pass} visitor={visitor} />
        </Stack>
      ))}
    </SectionCard>
  );
}

function Whereabouts({ visitor, zone }: { visitor: Visitor; zone: string }): ReactNode {
  const { checkedInAt, checkedOutAt } = visitor;
  const now = useNow();
  const time = (at: Instant): string => displayMoment(at, zone, now);
  if (checkedOutAt) return <Pill icon="logout" label={`Checked out · ${time(checkedOutAt)}`} />;
  if (checkedInAt)
    return <Pill tone="good" icon="login" label={`Checked in · ${time(checkedInAt)}`} />;
  return <Pill tone="quiet" icon="clock-outline" label="Not checked in" />;
}

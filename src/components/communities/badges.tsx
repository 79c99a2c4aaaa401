import type { ComponentProps, ReactNode } from "react";
import type { Place } from "@/domain/communities/membership";
import { ROLE_LABELS } from "@/domain/communities/roles";
import type { MembershipStatus, Role } from "@/domain/communities/types";
import type { Fact } from "@/src/components/FactTiles";
import { Pill } from "@/src/components/Pill";
import { StatusBadge } from "@/src/components/StatusBadge";
import type { IconName } from "@/src/theme";

export const ROLE_ICONS: Record<Role, IconName> = {
  resident: "account-outline",
  guard: "shield-account-outline",
  admin: "shield-crown-outline",
};

const STATUS_LOOKS: Record<MembershipStatus, ComponentProps<typeof StatusBadge>> = {
  approved: { label: "Approved", tone: "good" },
  pending: { label: "Pending", tone: "warn" },
  rejected: { label: "Rejected", tone: "danger" },
  removed: { label: "Removed", tone: "quiet" },
};

export function MembershipBadge({ status }: { status: MembershipStatus }): ReactNode {
  return <StatusBadge {...STATUS_LOOKS[status]} />;
}

export function PlacePills({ role, unitLabel }: Place): ReactNode {
  return (
    <>
      <Pill label={ROLE_LABELS[role]} icon={ROLE_ICONS[role]} />
      {!!unitLabel && <Pill label={`Unit ${unitLabel}`} icon="home-outline" tone="quiet" />}
    </>
  );
}

export function placeFacts({ role, unitLabel }: Place): Fact[] {
  return [
    { label: "Role", value: ROLE_LABELS[role], icon: ROLE_ICONS[role] },
    { label: "Unit", value: unitLabel || "None", icon: "home-outline" },
  ];
}

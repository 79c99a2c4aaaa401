import type { ReactNode } from "react";
import { useAppNavigation } from "@/app/navigation";
import { ROLE_LABELS } from "@/domain/communities/roles";
import type { MyMembership } from "@/domain/communities/types";
import { ScreenTop } from "@/src/components/shell/ScreenTop";
import { useActiveMembership, useChooseCommunity, useMemberships } from "@/src/hooks/memberships";
import { useMe } from "@/src/hooks/session";

function standing({ status, role, unitLabel }: MyMembership): string {
  if (status === "pending") return "Waiting for approval";
  return unitLabel ? `${ROLE_LABELS[role]} · ${unitLabel}` : ROLE_LABELS[role];
}

export function TabsHeader(): ReactNode {
  const navigation = useAppNavigation();
  const { current } = useMemberships();
  const active = useActiveMembership();
  const choose = useChooseCommunity();
  const profile = { name: useMe().fullName, onPress: () => navigation.navigate("Profile") };

  if (!active) return <ScreenTop profile={profile} title="Gatelight" />;
  return (
    <ScreenTop
      profile={profile}
      switcher={{
        items: current.map((mine) => ({
          id: mine.communityId,
          name: mine.community.name,
          line: standing(mine),
        })),
        activeId: active.communityId,
        onSelect: choose,
        actions: [
          {
            label: "Join or create",
            icon: "plus",
            onPress: () => navigation.navigate("Communities"),
          },
        ],
      }}
    />
  );
}
